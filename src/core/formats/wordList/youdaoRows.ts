import {DomUtils, parseDocument} from 'htmlparser2';

const FIELD_NAMES = ['word', 'phonetic', 'trans'];
const WORDBOOK_START = /^\s*(?:<\?xml[^>]*>\s*)?<wordbook>/;

export function isYoudaoWordbook(text: string): boolean {
  return WORDBOOK_START.test(text);
}

/** Reads the XML export of Youdao's wordbook into a header and its rows. */
export function readYoudaoRows(xml: string): string[][] {
  const {getElementsByTagName, textContent} = DomUtils;
  const document = parseDocument(xml, {xmlMode: true});
  const rows = getElementsByTagName('item', document).map(item =>
    FIELD_NAMES.map(name =>
      textContent(getElementsByTagName(name, item.children, false)),
    ),
  );
  return [FIELD_NAMES, ...rows];
}
