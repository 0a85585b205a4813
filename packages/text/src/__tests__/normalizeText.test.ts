import {normalizeText} from '../normalizeText';

test.each([
  ['collapses whitespace', ' a \t\u00A0b\n\u3000c ', 'a b c'],
  ['removes invisible characters', '\uFEFFre\u00ADma\u200Brk\u001A', 'remark'],
  ['expands ligatures', 'o\uFB03ce', 'office'],
  ['narrows full-width letters', 'Ｒｏｏｍ ４', 'Room 4'],
  ['composes accents', 'cafe\u0301', 'café'],
  ['keeps Chinese punctuation', '好，走吧！', '好，走吧！'],
  ['keeps joined emoji', '👩\u200D🍳', '👩\u200D🍳'],
])('%s', (_name, text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});
