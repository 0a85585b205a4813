import {mergeLineRects} from '../geometry';
import {listSelectableSpans} from '../hitTesting';
import {mergeSpans} from '../marks';
import {findExpansion, listRangeParts} from '../textRange';

const SENTENCES = [
  {sentenceIndex: 4, paragraphIndex: 1, text: 'The fog lifted.'},
  {sentenceIndex: 5, paragraphIndex: 1, text: 'We set off.'},
  {sentenceIndex: 6, paragraphIndex: 2, text: 'Night fell.'},
];

function buildRange([startIndex, startOffset], [endIndex, endOffset]) {
  return {
    start: {sentenceIndex: startIndex, charOffset: startOffset},
    end: {sentenceIndex: endIndex, charOffset: endOffset},
  };
}

test('overlapping marks are drawn once', () => {
  expect(
    mergeSpans([
      [5, 12],
      [0, 8],
      [6, 7],
      [13, 15],
    ]),
  ).toEqual([
    [0, 12],
    [13, 15],
  ]);
});

test('the rectangles of inline elements merge into one for each line', () => {
  const firstLine = {top: 0, bottom: 28};
  const secondLine = {left: 0, right: 50, top: 32, bottom: 60};
  expect(
    mergeLineRects([
      {...firstLine, left: 0, right: 40},
      {...firstLine, left: 44, right: 90},
      secondLine,
    ]),
  ).toEqual([{...firstLine, left: 0, right: 90}, secondLine]);
});

test('a selection never splits a word, a number or a surrogate pair', () => {
  const text = 'Well-known, isn’t 1999 你好😀';
  const steps = listSelectableSpans(text).map(span => text.slice(...span));
  expect(steps.join('|')).toBe('Well-known|,|isn’t|1999|你|好|😀');
});

test('a range omits the white space and the empty parts at its ends', () => {
  expect(listRangeParts(SENTENCES, buildRange([4, 15], [5, 3]))).toEqual([
    {sentence: SENTENCES[1], span: [0, 2]},
  ]);
});

test('a range across sentences expands to all of them', () => {
  expect(findExpansion(SENTENCES, buildRange([5, 3], [6, 5]))).toEqual({
    unit: 'sentence',
    range: buildRange([5, 0], [6, 11]),
  });
});

test('a whole paragraph does not expand', () => {
  expect(findExpansion(SENTENCES, buildRange([4, 0], [5, 11]))).toBeNull();
});
