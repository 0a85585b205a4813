import {Parser} from 'htmlparser2';

const FIELD_NAMES = ['word', 'phonetic', 'trans'];
const WORDBOOK_START = /^\s*(?:<\?xml[^>]*>\s*)?<wordbook>/;

export function isYoudaoWordbook(text: string): boolean {
  return WORDBOOK_START.test(text);
}

/** Reads the XML export of Youdao's wordbook into a header and its rows. */
export function readYoudaoRows(xml: string): string[][] {
  const rows: string[][] = [];
  let fieldIndex = -1;
  new Parser(
    {
      onopentagname(name) {
        if (name === 'item') {
          rows.push(FIELD_NAMES.map(() => ''));
          fieldIndex = -1;
        } else if (FIELD_NAMES.includes(name)) {
          fieldIndex = FIELD_NAMES.indexOf(name);
        }
      },
      ontext(text) {
        const cells = rows.at(-1);
        if (cells && fieldIndex >= 0) {
          cells[fieldIndex] += text;
        }
      },
      onclosetag(name) {
        if (FIELD_NAMES.includes(name)) {
          fieldIndex = -1;
        }
      },
    },
    {xmlMode: true},
  ).end(xml);
  return [FIELD_NAMES, ...rows];
}
