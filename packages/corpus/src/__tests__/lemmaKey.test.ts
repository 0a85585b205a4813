import {createLemmaKey} from '../lemmaKey';

test.each([
  ['trims and lowercases', ' Give  Up ', 'give up'],
  ['removes soft hyphens', 're\u00admark\u00adable', 'remarkable'],
  ['converts curly apostrophes', 'o\u2019clock', "o'clock"],
  ['converts non-breaking hyphens', 'well\u2011known', 'well-known'],
  ['expands ligatures', 'signi\ufb01cant', 'significant'],
])('createLemmaKey %s', (_behavior, text, expected) => {
  expect(createLemmaKey(text)).toBe(expected);
});
