import {alignText} from '../alignText';
import {normalizeText} from '../normalizeText';

test('unchanged text is one run', () => {
  expect(alignText('We left.', 'xxWe\nleft.', [[2, 10]])).toEqual([
    {textSpan: [0, 8], rawSpan: [2, 10]},
  ]);
});

test.each([
  ['collapsed whitespace', ' a \n\t b '],
  ['a soft hyphen', 'har\u00ADbour '],
  ['an invisible character between spaces', 'a \u200B '],
  ['a ligature', 'o\uFB03ce '],
  ['a decomposed accent', 'cafe\u0301 '],
  ['an accent that has no composed form', 'q\u0301 '],
  ['full-width letters', 'Ｈｉ '],
  ['an emoji', '😀 '],
])('a word after %s maps to itself', (_name, prefix) => {
  const rawText = `${prefix}end`;
  const text = normalizeText(rawText);
  const {textSpan, rawSpan} = alignText(text, rawText, [
    [0, rawText.length],
  ]).pop();
  expect(rawSpan[0] + text.indexOf('end') - textSpan[0]).toBe(prefix.length);
});

test('a ligature is a run of its own', () => {
  expect(alignText('fit', '\uFB01t', [[0, 2]])).toEqual([
    {textSpan: [0, 2], rawSpan: [0, 1]},
    {textSpan: [2, 3], rawSpan: [1, 2]},
  ]);
});

test('the space for a line break is in no run', () => {
  expect(
    alignText('up down', 'updown', [
      [0, 2],
      [2, 6],
    ]),
  ).toEqual([
    {textSpan: [0, 2], rawSpan: [0, 2]},
    {textSpan: [3, 7], rawSpan: [2, 6]},
  ]);
});
