import {
  groupIntoRows,
  type Row,
  splitAtBoundaries,
  type TextBox,
} from './textBox';

/** Narrower fragments are table cells or labels, which are read row by row. */
const MIN_COLUMN_WIDTH_EM = 8;
const MIN_GUTTER_EM = 0.4;
/** Lets the lines of a column start slightly left of its edge. */
const EDGE_TOLERANCE_POINTS = 2;
const MIN_LEFT_LINE_COUNT = 2;
const MIN_TOTAL_LINE_COUNT = 4;
const MAX_DEPTH = 4;

/** Consecutive rows that all cross a gutter, or all leave it empty. */
interface Band {
  rows: Row[];
  /** The count of lines on both sides of the gutter, or 0 if there are no columns. */
  columnLineCount: number;
}

function hasColumnWidth({left, right, fontSize}: TextBox): boolean {
  return right - left >= MIN_COLUMN_WIDTH_EM * fontSize;
}

function listBoxes(rows: Row[]): TextBox[] {
  return rows.flatMap(row => row.boxes);
}

function crossesGutter(row: Row, gutterRight: number): boolean {
  return row.boxes.some(
    ({left, right, fontSize}) =>
      left < gutterRight && right > gutterRight - MIN_GUTTER_EM * fontSize,
  );
}

function countColumnLines(rows: Row[], gutterRight: number): number {
  const countLines = (isOnSide: (box: TextBox) => boolean) =>
    rows
      .map(row => row.boxes.filter(isOnSide))
      .filter(boxes => boxes.length > 0 && boxes.every(hasColumnWidth)).length;
  const leftCount = countLines(box => box.left < gutterRight);
  const rightCount = countLines(box => box.left >= gutterRight);
  const hasColumns =
    leftCount >= MIN_LEFT_LINE_COUNT &&
    rightCount > 0 &&
    leftCount + rightCount >= MIN_TOTAL_LINE_COUNT;
  return hasColumns ? leftCount + rightCount : 0;
}

function splitIntoBands(rows: Row[], gutterRight: number): Band[] {
  return splitAtBoundaries(
    rows,
    (a, b) => crossesGutter(a, gutterRight) !== crossesGutter(b, gutterRight),
  ).map(bandRows => ({
    rows: bandRows,
    columnLineCount: crossesGutter(bandRows[0], gutterRight)
      ? 0
      : countColumnLines(bandRows, gutterRight),
  }));
}

/** Returns the right edge of the gutter that separates the most lines. */
function findGutter(rows: Row[]): number | null {
  const candidates = listBoxes(rows)
    .filter(hasColumnWidth)
    .map(box => Math.floor(box.left) - EDGE_TOLERANCE_POINTS)
    .sort((a, b) => a - b);
  let gutterRight: number | null = null;
  let maxLineCount = 0;
  for (const candidate of new Set(candidates)) {
    const lineCount = splitIntoBands(rows, candidate).reduce(
      (sum, band) => sum + band.columnLineCount,
      0,
    );
    if (lineCount > maxLineCount) {
      gutterRight = candidate;
      maxLineCount = lineCount;
    }
  }
  return gutterRight;
}

/**
 * Returns the columns of a page in reading order. Full-width text above, between
 * or below columns counts as a column of its own.
 */
export function splitIntoColumns(rows: Row[], depth = 0): Row[][] {
  const gutterRight = depth < MAX_DEPTH ? findGutter(rows) : null;
  if (gutterRight === null) {
    return [rows];
  }
  return splitAtBoundaries(
    splitIntoBands(rows, gutterRight),
    (a, b) => a.columnLineCount > 0 || b.columnLineCount > 0,
  )
    .flatMap(bands => {
      const bandRows = bands.flatMap(band => band.rows);
      if (bands[0].columnLineCount === 0) {
        return [bandRows];
      }
      const boxes = listBoxes(bandRows);
      return [
        groupIntoRows(boxes.filter(box => box.left < gutterRight)),
        groupIntoRows(boxes.filter(box => box.left >= gutterRight)),
      ];
    })
    .flatMap(column => splitIntoColumns(column, depth + 1));
}
