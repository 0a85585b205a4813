import type {PartOfSpeech, SenseGroup} from '@phrasetrail/corpus';

export interface Translation {
  senses: SenseGroup[];
  /** The words in notes such as "go的过去式". */
  baseForms: string[];
  isTechnical: boolean;
  isName: boolean;
}

const PARTS_OF_SPEECH_BY_LABEL: Record<string, PartOfSpeech | null> = {
  n: 'n',
  pl: 'n',
  v: 'v',
  vt: 'v',
  vi: 'v',
  vbl: 'v',
  a: 'adj',
  adj: 'adj',
  ad: 'adv',
  adv: 'adv',
  pron: 'pron',
  prep: 'prep',
  conj: 'conj',
  art: 'art',
  num: 'num',
  int: 'interj',
  interj: 'interj',
  aux: 'aux',
  abbr: 'abbr',
  un: null,
  na: null,
  phr: null,
  pref: null,
  suf: null,
  suff: null,
  comb: null,
};

const LABEL = Object.keys(PARTS_OF_SPEECH_BY_LABEL).join('|');
const LEADING_LABELS = new RegExp(
  `^(${LABEL})\\.(?:[\\s&,/]*(?:${LABEL})\\.)*\\s*`,
);
export const DOMAIN_LABEL = /^\[(?![俚口美英古谚喻贬俗方罕])[^\]]*\]\s*/;
const NAME_NOTE = /人名|地名|姓氏|[男女]子?名|\(姓\)/;
const GRAMMAR_TERM =
  '(?:过去式|过去时|过去分词|现在分词|现在[式时]|第[一二三]人称|[单复]数|名词复数|比较级|最高级|ing形式)';
const INFLECTION_NOTE = new RegExp(
  `([a-zA-Z][a-zA-Z'-]*)\\s*的${GRAMMAR_TERM}[^,;()\\n]*`,
  'g',
);
/** A comma or semicolon that is not inside brackets. */
const GLOSS_SEPARATOR = /[,;。](?![^([]*[)\]])/;
const CHINESE_CHARACTER = /[\u4e00-\u9fff]/;
const ASCII_PUNCTUATION: Record<string, string> = {
  '（': '(',
  '）': ')',
  '，': ',',
  '；': ';',
  '【': '[',
  '】': ']',
};
const MAX_GLOSSES_PER_GROUP = 12;

function formatGloss(gloss: string): string {
  const text = gloss.trim();
  if (!/[ -~]/.test(text)) {
    return text;
  }
  return text
    .replace(/\(\s*(?:=|等于)[^)]*\)|\([\s,;]*\)/g, '')
    .replace(/(?<=^[^(]+)：.*/, '')
    .replace(/\.{2,}|…+/g, '…')
    .replace(/<<(.*?)>>/g, '《$1》')
    .replace(/[<[]([^>\]]*)[>\]]\s*/g, '〈$1〉')
    .replace(/\s*\(\s*/g, '（')
    .replace(/\s*\)\s*/g, '）')
    .replace(/\s*[,;]\s*/g, '，')
    .replace(/\s+/g, ' ')
    .replace(/^\d\. ?(?!\d)|[.:\s]+$/g, '')
    .trim();
}

function parseLine(line: string): SenseGroup {
  const text = line.replace(DOMAIN_LABEL, '');
  const [labels = '', firstLabel = ''] = LEADING_LABELS.exec(text) ?? [];
  return {
    partOfSpeech: PARTS_OF_SPEECH_BY_LABEL[firstLabel] ?? null,
    glosses: text
      .slice(labels.length)
      .split(GLOSS_SEPARATOR)
      .map(formatGloss)
      .filter(gloss => CHINESE_CHARACTER.test(gloss.replace(/〈.*?〉/g, ''))),
  };
}

/** Merges the lines of one part of speech, such as "vt." and "vi.". */
function parseLines(lines: string[]): SenseGroup[] {
  const glossesByLabel = new Map<PartOfSpeech | null, string[]>();
  for (const {partOfSpeech, glosses} of lines.map(parseLine)) {
    if (glosses.length > 0) {
      const previous = glossesByLabel.get(partOfSpeech) ?? [];
      glossesByLabel.set(partOfSpeech, [...previous, ...glosses]);
    }
  }
  return [...glossesByLabel].map(([partOfSpeech, glosses]) => ({
    partOfSpeech,
    glosses: [...new Set(glosses)].slice(0, MAX_GLOSSES_PER_GROUP),
  }));
}

/**
 * Parses ECDICT's `translation` column. Lines with a domain label, such as
 * [医] or [网络], count only when there is no general line.
 */
export function parseTranslation(column: string): Translation {
  const baseForms: string[] = [];
  const lines = column
    .replace(/(?:\\[rn])+/g, '\n')
    .replace(/[（），；【】]/g, mark => ASCII_PUNCTUATION[mark] ?? mark)
    .replace(INFLECTION_NOTE, (_, baseForm: string) => {
      baseForms.push(baseForm.toLowerCase());
      return '';
    })
    .split('\n')
    .map(line => line.replace(/^\s*\(\s*\)/, '').trim());
  const domainStart = lines.findIndex(line => DOMAIN_LABEL.test(line));
  // An unlabelled line after a domain line continues it.
  const generalSenses = parseLines(
    lines.filter(
      (line, index) =>
        domainStart === -1 || index < domainStart || LEADING_LABELS.test(line),
    ),
  );
  const hasGeneralSenses = generalSenses.length > 0;
  const [firstLine = ''] = lines;
  return {
    senses: hasGeneralSenses ? generalSenses : parseLines(lines),
    baseForms,
    isTechnical: !hasGeneralSenses,
    isName: NAME_NOTE.test(firstLine.split(GLOSS_SEPARATOR, 1).join()),
  };
}
