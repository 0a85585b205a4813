import {createLemmaKey} from '@phrasetrail/corpus';

const MAX_HEADER_ROW_INDEX = 20;

const WORD_HEADER =
  /^((head)?words?|terms?|entry|phrase|expression|vocabulary|lemma|english|front|(英[文语語])?([单單生][词詞字]|[词詞][条條汇彙语語头]?)|英[文语語])$/;
const READING_HEADER =
  /^(phonetics?|pronunciation|ipa|reading|[英美]?式?音[标標]|[发發读讀英美]音)$/;
/** In the order in which an entry shows them. */
const DEFINITION_HEADERS = [
  /^(translations?|chinese|(中文)?([释釋词詞含][义義]|解[释釋]|翻[译譯]|意思)|中文)$/,
  /^(definitions?|def|meanings?|explanation|description|gloss|sense|back|英[文英][释釋][义義])$/,
];
const EXAMPLE_HEADER =
  /^(examples?|sentences?|notes?|例句|[备備][注註]|[笔筆][记記])$/;
const ROW_NUMBER_HEADER = /^(#|id|no\.?|index|序[号號]|[编編][号號])$/;
const ANKI_METADATA_COLUMN = /^#(?:guid|notetype|deck|tags) column:(\d+)$/;
/** Excludes the start of a line such as "box [bɒks] n. 盒子, 箱子", which has a comma but no columns. */
const HEADWORD = /^[^[\u3400-\u9fff]+$/;
const NUMBER_OR_DATE = /^[\d\s.,:/-]*$/;

export interface Columns {
  /** The number of rows up to and including the header. */
  headerRowCount: number;
  wordIndex: number;
  /** -1 if there is no such column. */
  readingIndex: number;
  definitionIndexes: number[];
  exampleIndexes: number[];
  /** The columns without a role, which an entry shows last, each with its name. */
  extraColumns: {index: number; name: string}[];
  columnCount: number;
}

function findIndexes(names: string[], pattern: RegExp): number[] {
  return names.flatMap((name, index) => (pattern.test(name) ? [index] : []));
}

/** Lists all columns except those that mostly hold row numbers, counts or dates. */
function listTextIndexes(rows: string[][], columnCount: number): number[] {
  return Array.from({length: columnCount}, (_, index) => index).filter(
    index => {
      const cells = rows.flatMap(row => row[index] || []);
      const numberCount = cells.filter(cell =>
        NUMBER_OR_DATE.test(cell),
      ).length;
      return numberCount * 2 <= cells.length;
    },
  );
}

function readHeader(rows: string[][], rowIndex: number): Columns | null {
  const header = rows[rowIndex] ?? [];
  const names = header.map(createLemmaKey);
  const [wordIndex] = findIndexes(names, WORD_HEADER);
  const [readingIndex = -1] = findIndexes(names, READING_HEADER);
  const namedIndexes = DEFINITION_HEADERS.flatMap(pattern =>
    findIndexes(names, pattern),
  );
  // One name is not enough: "word" and "term" are also headwords.
  if (
    wordIndex === undefined ||
    (namedIndexes.length === 0 && readingIndex < 0)
  ) {
    return null;
  }
  const exampleIndexes = findIndexes(names, EXAMPLE_HEADER);
  const otherIndexes = listTextIndexes(
    rows.slice(rowIndex + 1),
    names.length,
  ).filter(
    index => ![wordIndex, readingIndex, ...exampleIndexes].includes(index),
  );
  const definitionIndexes =
    namedIndexes.length > 0 ? namedIndexes : otherIndexes;
  const usedIndexes = [
    wordIndex,
    readingIndex,
    ...definitionIndexes,
    ...exampleIndexes,
    ...findIndexes(names, ROW_NUMBER_HEADER),
  ];
  return {
    headerRowCount: rowIndex + 1,
    wordIndex,
    readingIndex,
    definitionIndexes,
    exampleIndexes,
    extraColumns: header
      .map((name, index) => ({index, name}))
      .filter(({index}) => !usedIndexes.includes(index)),
    columnCount: names.length,
  };
}

/** The first column without Chinese has the words, and the others define them. */
function inferColumns(rows: string[][]): Columns {
  const dataRows = rows.filter(row => row.filter(Boolean).length > 1);
  const cellCounts = dataRows.map(row => row.length);
  const columnCount = cellCounts.length > 0 ? Math.min(...cellCounts) : 1;
  const metadataIndexes = rows.map(
    ([cell = '']) => Number(ANKI_METADATA_COLUMN.exec(cell)?.[1]) - 1,
  );
  const indexes = listTextIndexes(dataRows, columnCount).filter(
    index => !metadataIndexes.includes(index),
  );
  const countHeadwords = (index: number) =>
    dataRows.filter(row => HEADWORD.test(row[index] ?? '')).length;
  const wordIndex =
    indexes.find(index => countHeadwords(index) * 2 > dataRows.length) ?? -1;
  return {
    headerRowCount: 0,
    wordIndex,
    readingIndex: -1,
    definitionIndexes:
      wordIndex < 0 ? [] : indexes.filter(index => index !== wordIndex),
    exampleIndexes: [],
    extraColumns: [],
    columnCount,
  };
}

export function detectColumns(rows: string[][]): Columns {
  for (let rowIndex = 0; rowIndex <= MAX_HEADER_ROW_INDEX; rowIndex++) {
    const columns = readHeader(rows, rowIndex);
    if (columns) {
      return columns;
    }
  }
  return inferColumns(rows);
}
