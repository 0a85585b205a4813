import {BLOCK_ELEMENTS} from './elements';

/** An entry's text by role, with a line break between blocks. `body` includes the definitions. */
export type EntryText = Record<'body' | 'definition' | 'reading', string>;

type Role = keyof EntryText | 'ignored';

/** The tag and class names by which dictionaries commonly mark each role. */
const MARKERS: [Role, string][] = [
  ['reading', 'phon phonetic pron ipa transcription'],
  [
    'definition',
    'def deft def_cn dcn definition meaning tran trans translation',
  ],
  ['ignored', 'x x-g ex eg exa examp example examples hw hwd headword'],
];
const ROLES_BY_MARKER = new Map(
  MARKERS.flatMap(([role, names]) =>
    names.split(' ').map(name => [name, role] as const),
  ),
);
const MARKER_CLASS = new RegExp(
  `(?:^| )(${[...ROLES_BY_MARKER.keys()].join('|')})(?: |$)`,
  'i',
);
const HIDDEN_STYLE = /display\s*:\s*none/i;

function findRole(name: string, attributes: Record<string, string>) {
  const {class: classNames, style, hidden} = attributes;
  if (hidden !== undefined || (style && HIDDEN_STYLE.test(style))) {
    return 'ignored';
  }
  const className = classNames && MARKER_CLASS.exec(classNames)?.[1];
  return ROLES_BY_MARKER.get(className ? className.toLowerCase() : name);
}

const createEmptyText = (): EntryText => ({
  body: '',
  definition: '',
  reading: '',
});

/** Takes the events of an HTML parser. */
export function createTextCollector() {
  let text = createEmptyText();
  const outerRoles: Role[] = [];
  let role: Role = 'body';

  function appendText(value: string): void {
    if (role === 'reading') {
      text.reading += value;
    } else if (role !== 'ignored') {
      text.body += value;
      text.definition += role === 'definition' ? value : '';
    }
  }

  return {
    appendText,
    /** Returns the text since the previous call. */
    takeText(): EntryText {
      const collectedText = text;
      text = createEmptyText();
      return collectedText;
    },
    openElement(name: string, attributes: Record<string, string>): void {
      if (BLOCK_ELEMENTS.has(name)) {
        appendText('\n');
      }
      outerRoles.push(role);
      if (role !== 'ignored') {
        role = findRole(name, attributes) ?? role;
      }
    },
    closeElement(name: string): void {
      const outerRole = outerRoles.pop() ?? 'body';
      if (role !== outerRole || BLOCK_ELEMENTS.has(name)) {
        appendText('\n');
      }
      role = outerRole;
    },
  };
}
