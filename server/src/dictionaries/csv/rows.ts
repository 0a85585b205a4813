import Papa from 'papaparse';

import {MAX_TEXT_LENGTH} from '../limits';

const DELIMITERS = ['\t', ',', ';', '|', '，'];
const ANY_DELIMITER = new RegExp(`[${DELIMITERS.join('')}]`);
/** A quote that is still open after this many lines is a literal one. */
const MAX_LINES_PER_ROW = 1000;

/** Definitions are full of commas and semicolons, so only each line's first delimiter counts. */
export function detectDelimiter(lines: string[]): string {
  const firstDelimiters = lines
    .join('\n')
    .replace(/"[^"]*"/g, '')
    .split('\n')
    .map(line => ANY_DELIMITER.exec(line)?.[0]);
  const countLines = (delimiter: string) =>
    firstDelimiters.filter(candidate => candidate === delimiter).length;
  return DELIMITERS.reduce((best, delimiter) =>
    countLines(delimiter) > countLines(best) ? delimiter : best,
  );
}

/**
 * Parses one row at a time, so that a stray quote affects only its own line.
 * Tab-separated dictionaries in particular do not escape their quotes.
 */
export function* parseRows(lines: Iterator<string, void>, delimiter: string) {
  const parser = new Papa.Parser({delimiter, newline: '\n'});
  const lookahead: string[] = [];

  function peekLine(index: number): string | undefined {
    if (index === lookahead.length) {
      const {done, value} = lines.next();
      if (!done) {
        lookahead.push(value);
      }
    }
    return lookahead[index];
  }

  /** Returns null if the quotes of the row at the start of `lookahead` are malformed. */
  function parseQuotedRow() {
    let text = '';
    for (let index = 0; index < MAX_LINES_PER_ROW; index++) {
      const line = peekLine(index);
      if (line === undefined || text.length > MAX_TEXT_LENGTH) {
        break;
      }
      text += `${line}\n`;
      if (line.includes('"')) {
        const {data, errors}: Papa.ParseResult<string[]> = parser.parse(
          text,
          0,
          false,
        );
        if (errors.length === 0) {
          return {cells: data[0] ?? [], lineCount: index + 1};
        }
        if (errors.some(({code}) => code !== 'MissingQuotes')) {
          break;
        }
      }
    }
    return null;
  }

  for (let line = peekLine(0); line !== undefined; line = peekLine(0)) {
    const hasQuotedCell =
      line.startsWith('"') || line.includes(`${delimiter}"`);
    const quotedRow = hasQuotedCell ? parseQuotedRow() : null;
    lookahead.splice(0, quotedRow?.lineCount ?? 1);
    yield (quotedRow?.cells ?? line.split(delimiter)).map(cell => cell.trim());
  }
}
