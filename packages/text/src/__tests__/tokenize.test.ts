import fc from 'fast-check';

import {countWords, splitAtWords, tokenize} from '../tokenize';

describe('tokenize', () => {
  test.each([
    ['keeps inner apostrophes', "don't o’clock", ["don't", 'o’clock']],
    ['excludes quotation marks', `‘go’ 'on' "now"`, ['go', 'on', 'now']],
    [
      'keeps inner hyphens',
      'a-b c\u2010d e\u2011f',
      ['a-b', 'c\u2010d', 'e\u2011f'],
    ],
    ['excludes outer hyphens', 'pre- -ish', ['pre', 'ish']],
    ['separates at dashes', 'a—b–c--d', ['a', 'b', 'c', 'd']],
    [
      'keeps soft hyphens',
      're\u00ADmark\u00ADable.',
      ['re\u00ADmark\u00ADable'],
    ],
    ['keeps accented letters', 'naïve cafe\u0301', ['naïve', 'cafe\u0301']],
    ['skips Chinese and emoji', '打开Excel吧😀', ['Excel']],
    ['skips numbers without letters', '1999 3rd COVID-19', ['3rd', 'COVID-19']],
  ])('%s', (_name, text, expected) => {
    expect(tokenize(text).map(token => token.text)).toEqual(expected);
  });

  test('counts offsets in UTF-16 code units', () => {
    expect(tokenize('😀 ran')).toEqual([{text: 'ran', start: 3, end: 6}]);
  });

  test('locates a word that an earlier word contains', () => {
    expect(tokenize('13rd 3 3rd, 3rd').map(token => token.start)).toEqual([
      0, 7, 12,
    ]);
  });
});

describe('splitAtWords', () => {
  test('alternates gaps and words', () => {
    expect(splitAtWords('Go on!')).toEqual(['', 'Go', ' ', 'on', '!']);
  });

  test('leaves numbers in the gaps', () => {
    expect(splitAtWords('7 or 8, 9')).toEqual(['7 ', 'or', ' 8, 9']);
  });
});

test('countWords equals the number of tokens', () => {
  const unit = fc.constantFrom(..."ab1é-'’ —好\u00AD\u0301");
  fc.assert(
    fc.property(fc.string({unit, maxLength: 30}), text => {
      expect(countWords(text)).toBe(tokenize(text).length);
    }),
    {seed: 1},
  );
});
