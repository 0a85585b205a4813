import {planOverlap} from '../overlap';

const SEGMENT_LENGTH = 313;
const VOCABULARY = ['.', ' one', ' two', ' three'];

function createWord(start, end, ...tokenIds) {
  return {text: '', start, end, tokenIds};
}

it('repeats the last complete word without its full stop, and omits a cut word', () => {
  const words = [
    createWord(200, 240, 1),
    createWord(240, 280, 2, 0),
    createWord(300, 313, 3),
  ];

  expect(planOverlap(words, SEGMENT_LENGTH, VOCABULARY)).toEqual({
    wordCount: 1,
    frameCount: 240,
    prefixTokenIds: [2],
  });
});

it('retries the rest of a segment in which the decoder stopped early', () => {
  const words = [createWord(0, 30, 1), createWord(30, 70, 2)];

  expect(planOverlap(words, SEGMENT_LENGTH, VOCABULARY)).toEqual({
    wordCount: 2,
    frameCount: 70,
    prefixTokenIds: [],
  });
});

it('keeps the audio of a first word that starts just before the cut', () => {
  const plan = planOverlap(
    [createWord(295, 313, 1)],
    SEGMENT_LENGTH,
    VOCABULARY,
  );

  expect(plan.wordCount).toBe(0);
  expect(plan.frameCount).toBeLessThan(295);
});
