import {hasHeadingSize, hasSentenceEnd, type Row} from './textBox';

const MAX_MARGIN_ROW_COUNT = 3;
const MIN_MARGIN_GAP_EM = 1.7;
const MIN_REPEAT_COUNT = 3;
const POSITION_STEP_POINTS = 4;
const PAGE_NUMBER =
  /^[-–—[( ]*(?:[Pp]age |第 ?)?(?:\d{1,4}|(?=[ivx])x{0,3}(?:i[xv]|v?i{0,3}))(?: ?(?:of|\/) ?\d+| ?页)?[-–—\]) ]*$/;

interface MarginRow {
  row: Row;
  position: number;
  /** Rows on different pages that share a key are the same running row. */
  keys: string[];
}

/** Returns the first of `rows`, ordered from a page edge inward, up to a wide gap. */
function listSeparatedRows(rows: Row[], bodyFontSize: number): Row[] {
  const outerRows = rows.slice(0, MAX_MARGIN_ROW_COUNT);
  const lastIndex = outerRows.findLastIndex(
    (row, index) =>
      Math.abs((rows[index + 1]?.baseline ?? Infinity) - row.baseline) >
      MIN_MARGIN_GAP_EM * Math.min(row.fontSize, bodyFontSize),
  );
  return outerRows.slice(0, lastIndex + 1);
}

function createMarginRow(row: Row, pageIndex: number): MarginRow {
  const position = Math.round(row.baseline / POSITION_STEP_POINTS);
  // A page number keeps its offset from the page index. So can a footnote's number.
  const numbers = hasSentenceEnd(row) ? [] : (row.text.match(/\d+/g) ?? []);
  const offsets = new Set(numbers.map(number => Number(number) - pageIndex));
  const keys = [
    `${position} text ${row.text}`,
    ...[...offsets].map(offset => `${position} offset ${offset}`),
  ];
  return {row, position, keys};
}

function createCounter<Key>(keys: Key[]): (key: Key) => number {
  const counts = new Map<Key, number>();
  const getCount = (key: Key) => counts.get(key) ?? 0;
  keys.forEach(key => counts.set(key, getCount(key) + 1));
  return getCount;
}

function findRunningRows(pages: Row[][], bodyFontSize: number): Set<Row> {
  const marginRows = pages.flatMap((rows, pageIndex) => {
    const separatedRows = new Set([
      ...listSeparatedRows(rows, bodyFontSize),
      ...listSeparatedRows(rows.toReversed(), bodyFontSize),
    ]);
    return [...separatedRows]
      .filter(row => !hasHeadingSize(row, bodyFontSize))
      .map(row => createMarginRow(row, pageIndex));
  });

  const minCount = Math.max(2, Math.min(MIN_REPEAT_COUNT, pages.length - 1));
  const countKey = createCounter(marginRows.flatMap(({keys}) => keys));
  const isRepeated = ({keys}: MarginRow) =>
    keys.some(key => countKey(key) >= minCount);
  // The header of a short chapter does not repeat, but it is where the others are.
  const countRepeatedAt = createCounter(
    marginRows.filter(isRepeated).map(({position}) => position),
  );
  const hasRunningPosition = ({row, position}: MarginRow) =>
    !hasSentenceEnd(row) && countRepeatedAt(position) > pages.length / 2;

  return new Set(
    marginRows
      .filter(row => isRepeated(row) || hasRunningPosition(row))
      .map(({row}) => row),
  );
}

function removePageNumbers(rows: Row[]): Row[] {
  return rows.filter(
    (row, index) =>
      (index > 0 && index < rows.length - 1) || !PAGE_NUMBER.test(row.text),
  );
}

/** Removes running headers, running footers and page numbers from each page. */
export function removeRunningRows(
  pages: Row[][],
  bodyFontSize: number,
): Row[][] {
  const runningRows = findRunningRows(pages, bodyFontSize);
  const bodies = pages.map(rows => rows.filter(row => !runningRows.has(row)));
  // If everything repeats, the document consists of copies of one short page.
  const hasBody = bodies.some(rows => rows.length > 0);
  return (hasBody ? bodies : pages).map(removePageNumbers);
}
