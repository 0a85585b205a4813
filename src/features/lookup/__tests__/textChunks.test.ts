import {splitByMarks, splitIntoChunks} from '../logic/textChunks';

function listChunkTexts(text) {
  return splitIntoChunks(text).map(({span}) => text.slice(...span));
}

it.each([
  [
    'punctuation stays with its word',
    '“Wait,” I said.',
    ['“Wait,” ', 'I ', 'said.'],
  ],
  [
    'a line can break after a hyphen or a dash',
    'sea-green—yes',
    ['sea-', 'green—', 'yes'],
  ],
  ['words around a slash are separate', 'and/or', ['and/', 'or']],
  ['a line break is a chunk', 'Go.\n\nNow', ['Go.', '\n', '\n', 'Now']],
  ['a line can break between Chinese characters', '说hi吧', ['说', 'hi', '吧']],
  [
    'leading spaces, numbers and emoji are kept',
    ' 42 🙂 ok',
    [' ', '42 ', '🙂 ', 'ok'],
  ],
])('%s', (_, text, expectedChunks) => {
  expect(listChunkTexts(text)).toEqual(expectedChunks);
});

it('gives each part of a hyphenated word the whole token and its own offset', () => {
  expect(splitIntoChunks('(sea-green)').map(({word}) => word)).toEqual([
    {span: [1, 10], offset: 1},
    {span: [1, 10], offset: 5},
  ]);
});

it('prefers the first of two overlapping marks', () => {
  const selection = {kind: 'selection', span: [2, 4]};
  const highlight = {kind: 'highlight', span: [0, 4]};

  expect(splitByMarks([0, 5], [selection, highlight])).toEqual([
    {span: [0, 2], mark: highlight},
    {span: [2, 4], mark: selection},
    {span: [4, 5], mark: undefined},
  ]);
});
