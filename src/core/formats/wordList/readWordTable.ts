import {ImportError} from '../importError';
import {assertPlainText} from '../plainText/assertPlainText';
import {removeTerminalCodes} from '../plainText/terminalCodes';
import {detectDelimiter, readDelimitedRows} from './delimitedRows';
import {guessColumns, type WordColumns} from './guessColumns';
import {findHeaderIndex, findNamedColumns} from './header';
import {expandSingleLine, readLineRows} from './lineRows';
import {type Preamble, readPreamble} from './preamble';
import {isYoudaoWordbook, readYoudaoRows} from './youdaoRows';

export const MAX_WORD_LIST_ROWS = 50_000;
/** An entry can span several lines. This limit is checked before any parsing. */
const MAX_LINE_COUNT = 10 * MAX_WORD_LIST_ROWS;
const MAX_COLUMN_COUNT = 50;
const JSON_START = /^\s*(?:\{\s*"|\[\s*["{])/;

export interface WordTable {
  /** The cells of the header row. Empty if there is none. */
  header: string[];
  /** The rows below the header, with their cells as written. */
  rows: string[][];
  /** The indexes of the columns that have content. */
  columnIndexes: number[];
  likelyColumns: WordColumns;
  /** False if the word column is a guess, which the learner must confirm. */
  hasWordHeader: boolean;
}

function assertCount(name: string, count: number, maxCount: number): void {
  if (count > maxCount) {
    throw new ImportError(
      'tooLarge',
      `The ${name} count ${count} exceeds the limit of ${maxCount}.`,
    );
  }
}

function readRows({body, delimiter: declaredDelimiter}: Preamble): string[][] {
  if (isYoudaoWordbook(body)) {
    return readYoudaoRows(body);
  }
  assertPlainText(body);
  if (JSON_START.test(body)) {
    throw new ImportError('unsupportedFormat', 'The content is JSON.');
  }
  const text = declaredDelimiter ? body : expandSingleLine(body);
  const delimiter = detectDelimiter(text, declaredDelimiter);
  return delimiter ? readDelimitedRows(text, delimiter) : readLineRows(text);
}

/** Reads a word list of any supported layout. Throws an `ImportError` for bad input. */
export function readWordTable(content: string): WordTable {
  const text = removeTerminalCodes(content).replace(/\r\n?/g, '\n');
  assertCount('line', text.split('\n').length, MAX_LINE_COUNT);
  const preamble = readPreamble(text);
  const allRows = readRows(preamble);
  const headerIndex = findHeaderIndex(allRows);
  const header = allRows[headerIndex] ?? [];
  const rows = allRows.slice(headerIndex + 1);
  assertCount('row', rows.length, MAX_WORD_LIST_ROWS);
  if (rows.length === 0) {
    throw new ImportError('empty', 'The word list has no rows.');
  }
  if (!rows.some(cells => /[a-z]/i.test(cells.join()))) {
    throw new ImportError('noEnglish', 'No row has an English word.');
  }

  const columnIndexes = [...Array(MAX_COLUMN_COUNT).keys()]
    .slice(
      0,
      rows.reduce((count, cells) => Math.max(count, cells.length), 0),
    )
    .filter(index => !preamble.metadataColumns.includes(index))
    .filter(index => rows.some(cells => cells[index]));
  const namedColumns = findNamedColumns(header);
  return {
    header,
    rows,
    columnIndexes,
    likelyColumns: guessColumns(rows, columnIndexes, namedColumns),
    hasWordHeader: namedColumns.word !== null,
  };
}
