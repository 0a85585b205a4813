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
const NUMBER_OR_DATE = /^[\d\s.,:/-]*$/;

export interface Columns {
  /** The number of rows up to and including the header. */
  skippedRowCount: number;
  wordIndex: number;
  /** -1 if there is no such column. */
  readingIndex: number;
  definitionIndexes: number[];
  exampleIndexes: number[];
  /** Cells from this index on belong to the last column, whose delimiters were not quoted. */
  columnCount: number;
}

function findIndexes(names: string[], pattern: RegExp): number[] {
  return names.flatMap((name, index) => (pattern.test(name) ? [index] : []));
}

/** Lists the columns that hold more than row numbers, counts or dates. */
function listTextIndexes(rows: string[][], columnCount: number): number[] {
  return Array.from({length: columnCount}, (_, index) => index).filter(
    index => {
      const cells = rows.flatMap(row => row[index] || []);
      const numberCount = cells.filter(cell =>
        NUMBER_OR_DATE.test(cell),
      ).length;
      return numberCount * 2 < cells.length;
    },
  );
}

function readHeader(rows: string[][], rowIndex: number): Columns | null {
  const names = (rows[rowIndex] ?? []).map(createLemmaKey);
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
  return {
    skippedRowCount: rowIndex + 1,
    wordIndex,
    readingIndex,
    definitionIndexes: namedIndexes.length > 0 ? namedIndexes : otherIndexes,
    exampleIndexes,
    columnCount: names.length,
  };
}

/** Without a header, the first column of text has the words, and the others define them. */
export function detectColumns(rows: string[][]): Columns {
  for (let rowIndex = 0; rowIndex <= MAX_HEADER_ROW_INDEX; rowIndex++) {
    const columns = readHeader(rows, rowIndex);
    if (columns) {
      return columns;
    }
  }
  const dataRows = rows.filter(row => row.filter(Boolean).length > 1);
  const cellCounts = dataRows.map(row => row.length);
  const columnCount = cellCounts.length > 0 ? Math.min(...cellCounts) : 1;
  const [wordIndex = 0] = listTextIndexes(dataRows, columnCount);
  const isNumberColumn = (index: number) =>
    dataRows.some(row => row[index]) &&
    dataRows.every(row => NUMBER_OR_DATE.test(row[index] ?? ''));
  return {
    skippedRowCount: 0,
    wordIndex,
    readingIndex: -1,
    definitionIndexes: Array.from(
      {length: columnCount},
      (_, index) => index,
    ).filter(index => index > wordIndex && !isNumberColumn(index)),
    exampleIndexes: [],
    columnCount,
  };
}
