import {splitExcerpt} from '../logic/excerpt';

const TEXT =
  'Nobody in the village thought that she could pull it off in time.';

function findSpan(word: string): [number, number] {
  const start = TEXT.indexOf(word);
  return [start, start + word.length];
}

function formatExcerpt(
  selectedWords: [string, ...string[]],
  maxLength: number,
) {
  const target = {text: TEXT, span: findSpan(selectedWords[0])};
  return splitExcerpt(target, selectedWords.map(findSpan), maxLength)
    .map(({text, isSelected}) => (isSelected ? `[${text}]` : text))
    .join('');
}

it('keeps a sentence that fits', () => {
  expect(formatExcerpt(['time'], TEXT.length)).toBe(
    'Nobody in the village thought that she could pull it off in [time].',
  );
});

it('starts at a whole word shortly before a late selection', () => {
  expect(formatExcerpt(['time'], 18)).toBe('…it off in [time].');
});

it('selects each word of a split expression in a shortened sentence', () => {
  expect(formatExcerpt(['pull', 'off'], 32)).toBe(
    '…she could [pull] it [off] in time.',
  );
});
