import {normalizeText} from '@phrasetrail/text';
import {Parser} from 'htmlparser2';

/** Only known tags count, because dictionaries write labels such as "<formal>". */
const HTML =
  /<\/?(?:[abipu]|br|div|span|font|img|em|strong|[ou]l|li|h[1-6r]|su[bp]|mark|table|style|script)(?:\s[^<>]*)?\/?>|&#?\w+;/i;
const LINE_BREAK_TAG = /^(?:br|div|p|li|tr|h[1-6r])$/;
const HIDDEN_TAG = /^(?:style|script)$/;
/** Anki's sounds and Markdown's bold. */
const MARKUP = /\[sound:[^[\]]*\]|\*\*/g;
/** The apostrophe by which an export keeps a spreadsheet from running a cell. */
const FORMULA_ESCAPE = /^'(?=[=+\-@])/;

function convertHtmlToText(html: string): string {
  let text = '';
  let isHidden = false;
  function handleTag(name: string, isOpening: boolean) {
    isHidden = isOpening && HIDDEN_TAG.test(name);
    text += LINE_BREAK_TAG.test(name) ? '\n' : '';
  }
  new Parser({
    onopentagname: name => handleTag(name, true),
    onclosetag: name => handleTag(name, false),
    ontext(content) {
      text += isHidden ? '' : content;
    },
  }).end(html);
  return text;
}

/** Returns the visible text of `cell`, with its line breaks and without empty lines. */
export function cleanCell(cell = ''): string {
  const text = (HTML.test(cell) ? convertHtmlToText(cell) : cell)
    .replace(MARKUP, '')
    .replace(FORMULA_ESCAPE, '');
  return text.split('\n').map(normalizeText).filter(Boolean).join('\n');
}
