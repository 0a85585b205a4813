import {splitByLength, truncateText} from '../limitLength';

describe('splitByLength', () => {
  test('prefers the end of a clause to a later space', () => {
    expect(splitByLength('we waited there, and it rained', 24)).toEqual([
      'we waited there,',
      'and it rained',
    ]);
  });

  test('never splits a surrogate pair', () => {
    expect(splitByLength('😀😀😀', 5)).toEqual(['😀😀', '😀']);
  });
});

describe('truncateText', () => {
  test('keeps text that fits', () => {
    expect(truncateText('a calm sea', 10)).toBe('a calm sea');
  });

  test('ends after a whole word', () => {
    expect(truncateText('a calm sea, at last', 13)).toBe('a calm sea…');
  });
});
