import {mapSpans} from '../mapSpans';

const TEXT = 'She turned the offer down.';
const SPANS = [
  [4, 10],
  [21, 25],
];

test.each([
  ['a longer gap', 'She turned their best offer down.', ['turned', 'down']],
  ['changes on both sides', '😀 He turned it down flat!', ['turned', 'down']],
  ['a change of case', 'Turned the offer DOWN.', ['Turned', 'DOWN']],
])('follows the words through %s', (_name, newText, expected) => {
  const spans = mapSpans(SPANS, TEXT, newText, false);
  expect(spans.map(span => newText.slice(...span))).toEqual(expected);
});

test('returns null if a word became part of another', () => {
  expect(
    mapSpans(SPANS, TEXT, 'She returned the offer down.', false),
  ).toBeNull();
});

test('returns null if a word was inserted into a span', () => {
  expect(mapSpans([[0, 7]], 'set off', 'set it off', false)).toBeNull();
});

test('a snippet of a whole sentence covers its rewrite', () => {
  expect(mapSpans([[0, 26]], TEXT, 'No way!', true)).toEqual([[0, 7]]);
});
