import type {ElementRules} from './elements';
import {memoize} from './memoize';

/** An entry's text by role, with a line break between blocks. `body` includes the definitions. */
export type EntryText = Record<'body' | 'definition' | 'reading', string>;

type Role = keyof EntryText | 'ignored';

/** The tag and class names by which dictionaries commonly mark each role. */
const MARKERS: [Role, string][] = [
  ['reading', 'ei-g phon phon-gb phon-us phonetic pron ipa transcription'],
  [
    'definition',
    'd ud def def-g deft def_cn dcn definition meaning tran trans translation',
  ],
  [
    'ignored',
    'x x-g ex eg exa examp example examples hw hwd headword infl z_phon-us extra-columns',
  ],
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

const findClassRole = memoize(classNames => {
  const className = MARKER_CLASS.exec(classNames)?.[1] ?? '';
  return ROLES_BY_MARKER.get(className.toLowerCase()) ?? null;
});

function findRole(name: string, attributes: Record<string, string>) {
  const {class: classNames, style, hidden} = attributes;
  if (hidden !== undefined || (style && HIDDEN_STYLE.test(style))) {
    return 'ignored';
  }
  const classRole = classNames ? findClassRole(classNames) : null;
  return classRole ?? ROLES_BY_MARKER.get(name);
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
    openElement(
      {name, isBlock}: ElementRules,
      attributes: Record<string, string>,
    ): void {
      if (isBlock) {
        appendText('\n');
      }
      outerRoles.push(role);
      if (role !== 'ignored') {
        role = findRole(name, attributes) ?? role;
      }
    },
    closeElement({isBlock}: ElementRules): void {
      const outerRole = outerRoles.pop() ?? 'body';
      if (role !== outerRole || isBlock) {
        appendText('\n');
      }
      role = outerRole;
    },
  };
}
