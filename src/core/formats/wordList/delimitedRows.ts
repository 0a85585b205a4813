import Papa from 'papaparse';

import {cleanCell} from './cleanCell';
import {isDetail, isHeadword} from './entry';
import {findHeaderIndex} from './header';

const DELIMITERS = ['\t', ',', ';', '|', '@', '，'];
const LETTER = /\p{L}/u;
const SAMPLE_ROW_COUNT = 100;
const SAMPLE_LENGTH = 100_000;
const MIN_DELIMITED_RATIO = 0.6;

function parseCells(text: string, delimiter: string, maxRowCount = 0) {
  return Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    preview: maxRowCount,
    skipEmptyLines: 'greedy',
  });
}

/** False if the delimiter belongs to the entry: "tide n. ebb, flow", "sink (sank, sunk)". */
function hasHeadwordCell(cells: string[]): boolean {
  const text = cells
    .map(cell => cleanCell(cell))
    .find(cell => /^[^\u3400-\u9fff]*[a-z]/i.test(cell) && !isDetail(cell));
  return (
    text !== undefined &&
    isHeadword(text) &&
    text.includes('(') === text.includes(')')
  );
}

/** Returns the ratio of rows in which `delimiter` sets a headword apart, or 2 if it reveals a header. */
function scoreDelimiter(sample: string, delimiter: string): number {
  const rows = parseCells(sample, delimiter, SAMPLE_ROW_COUNT).data.filter(
    cells => LETTER.test(cells.join()),
  );
  if ((rows[findHeaderIndex(rows)]?.length ?? 0) > 1) {
    return 2;
  }
  const delimitedRows = rows.filter(
    cells => cells.length > 1 && (delimiter === '\t' || hasHeadwordCell(cells)),
  );
  return delimitedRows.length / rows.length;
}

/**
 * Returns null for a list of free-form lines. Papa Parse's own guess counts
 * cells only, so the commas and semicolons inside definitions mislead it.
 */
export function detectDelimiter(
  text: string,
  declaredDelimiter: string | undefined,
): string | null {
  const sample = text.slice(0, SAMPLE_LENGTH);
  if (declaredDelimiter && sample.includes(declaredDelimiter)) {
    return declaredDelimiter;
  }
  const [best] = DELIMITERS.filter(delimiter => sample.includes(delimiter))
    .map(delimiter => ({
      delimiter,
      score: scoreDelimiter(sample, delimiter),
      offset: delimiter === '\t' ? -1 : sample.indexOf(delimiter),
    }))
    .filter(({score}) => score >= MIN_DELIMITED_RATIO)
    .sort(
      (left, right) => right.score - left.score || left.offset - right.offset,
    );
  return best?.delimiter ?? null;
}

/** Keeps an unbalanced quote from swallowing the rows after it. */
function parseEachLine(text: string, delimiter: string): string[][] {
  return text.split('\n').flatMap(line => {
    const {data, errors} = parseCells(line, delimiter);
    return errors.length > 0 ? [line.split(delimiter)] : data;
  });
}

/** Returns the header's cell count, or else the count that nine in ten delimited rows reach. */
function countColumns(rows: string[][]): number {
  const counts = rows
    .map(cells => cells.length)
    .filter(count => count > 1)
    .sort((left, right) => left - right);
  return (
    rows[findHeaderIndex(rows)]?.length ??
    counts[Math.floor(counts.length / 10)] ??
    1
  );
}

export function readDelimitedRows(text: string, delimiter: string): string[][] {
  const {data, errors} = parseCells(text, delimiter);
  const rows = errors.length > 0 ? parseEachLine(text, delimiter) : data;
  if (delimiter === '\t') {
    return rows;
  }
  // Quizlet and typed lists do not quote a definition that contains the delimiter.
  const lastIndex = countColumns(rows) - 1;
  return rows.map(cells =>
    cells.length > lastIndex + 1
      ? [
          ...cells.slice(0, lastIndex),
          cells.slice(lastIndex).filter(Boolean).join(delimiter),
        ]
      : cells,
  );
}
