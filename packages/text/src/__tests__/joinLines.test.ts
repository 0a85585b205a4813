import {joinLines} from '../joinLines';

const WORDS = ['co-op', 'goodness', 'moss', 'green', 'mcleod'];

test.each([
  ['separates lines with a space', ['one', 'two'], 'one two'],
  ['removes the hyphen of a split word', ['har-', 'bor'], 'harbor'],
  ['keeps the hyphen of a known compound', ['co-', 'op'], 'co-op'],
  ['keeps the hyphen between two words', ['moss-', 'green'], 'moss-green'],
  ['keeps the hyphen after a prefix', ['self-', 'taught'], 'self-taught'],
  ['prefers a known word to a prefix', ['good-', 'ness'], 'goodness'],
  ['keeps the hyphen before a name', ['mid-', 'June'], 'mid-June'],
  ['removes the hyphen inside a known name', ['Mc-', 'Leod'], 'McLeod'],
  ['keeps the hyphen after an inner prefix', ['a-half-', 'day'], 'a-half-day'],
  ['adds no space after an unspaced dash', ['wait—', 'no'], 'wait—no'],
  ['adds a space after a spaced dash', ['wait -', 'no'], 'wait - no'],
  ['adds no space in Chinese', ['我们，', '走吧'], '我们，走吧'],
])('%s', (_name, lines, expected) => {
  expect(joinLines(lines, word => WORDS.includes(word))).toBe(expected);
});
