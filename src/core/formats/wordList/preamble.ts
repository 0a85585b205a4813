/** Excel's "sep=;", or one of Anki's "#key:value" lines. A spreadsheet may have quoted or padded it. */
const DIRECTIVE =
  /^\s*"?(?:sep=(.)|#(separator|html|tags|columns|notetype|deck|if matches|\w+ column):(.*)).*\n?/i;

const SEPARATORS_BY_NAME = new Map([
  ['tab', '\t'],
  ['comma', ','],
  ['semicolon', ';'],
  ['pipe', '|'],
  ['colon', ':'],
  ['space', ' '],
]);

export interface Preamble {
  /** The text after the directives. Anki's column names become its first row. */
  body: string;
  delimiter: string | undefined;
  /** The indexes of the columns that hold Anki's note type, deck, tags and id. */
  metadataColumns: number[];
}

export function readPreamble(text: string): Preamble {
  const metadataColumns: number[] = [];
  let delimiter: string | undefined;
  let headerLine = '';
  let body = text;
  for (let match; (match = DIRECTIVE.exec(body));) {
    const [line, excelDelimiter, key = '', value = ''] = match;
    body = body.slice(line.length);
    if (excelDelimiter) {
      delimiter = excelDelimiter;
    } else if (key === 'separator') {
      const name = value.toLowerCase().replace(/\W/g, '');
      delimiter = SEPARATORS_BY_NAME.get(name) ?? value[0];
    } else if (key === 'columns') {
      headerLine = `${value}\n`;
    } else if (key.endsWith(' column')) {
      metadataColumns.push(parseInt(value, 10) - 1);
    }
  }
  return {body: headerLine + body, delimiter, metadataColumns};
}
