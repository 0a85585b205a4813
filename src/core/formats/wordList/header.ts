import {hasChinese, isDetail, isEnglish} from './entry';

const MAX_TITLE_ROW_COUNT = 10;

/** For each role, the names of its column, the most specific first. */
const COLUMN_NAMES = {
  word: 'word 单词 單詞 單字 headword 生词 词汇 词条 英文 英语 短语 词组 表达 lemma vocabulary vocab term phrase expression english front 正面',
  definition:
    'definition 释义 釋義 解释 解釋 中文释义 词义 意思 含义 翻译 中文 meaning translation trans chinese back 背面',
  reading: 'phonetic pronunciation reading ipa 音标 音標 美音 英音 发音 读音',
  partOfSpeech: 'pos partofspeech 词性 詞性',
};
const SINGLE_WORD = /^[a-z][a-z-]*$/;

/** The index of the column for each role, or null if there is none. */
export type NamedColumns = Record<keyof typeof COLUMN_NAMES, number | null>;

function normalizeName(cell: string): string {
  return cell
    .toLowerCase()
    .replace(/[^a-z\u3400-\u9fff]/g, '')
    .replace(/(?<=...)s$/, '');
}

export function findNamedColumns(cells: string[]): NamedColumns {
  const names = cells.map(normalizeName);
  const findColumn = (role: keyof NamedColumns) =>
    COLUMN_NAMES[role]
      .split(' ')
      .map(name => names.indexOf(name))
      .find(index => index >= 0) ?? null;
  return {
    word: findColumn('word'),
    definition: findColumn('definition'),
    reading: findColumn('reading'),
    partOfSpeech: findColumn('partOfSpeech'),
  };
}

/** Column names are words too, so "front,前面" and "explain,解释" are entries. */
function isHeader(cells: string[], previousRows: string[][]): boolean {
  const {word, definition, reading} = findNamedColumns(cells);
  if (word !== null && (definition ?? reading) !== null) {
    return true;
  }
  if (
    cells.some(isDetail) ||
    previousRows.flat().some(cell => SINGLE_WORD.test(cell))
  ) {
    return false;
  }
  const isBilingual = cells.some(hasChinese) && cells.some(isEnglish);
  if (word === null) {
    return definition !== null && !isBilingual;
  }
  const name = normalizeName(cells[word] ?? '');
  const otherCells = cells.filter((_, index) => index !== word);
  return hasChinese(name)
    ? !isBilingual || name === '单词'
    : name.endsWith('word') &&
        !(isBilingual && findNamedColumns(otherCells).word !== null);
}

/** Returns the index of the header row, which titles may precede, or -1. */
export function findHeaderIndex(rows: string[][]): number {
  return rows
    .slice(0, MAX_TITLE_ROW_COUNT + 1)
    .findIndex((cells, index) => isHeader(cells, rows.slice(0, index)));
}
