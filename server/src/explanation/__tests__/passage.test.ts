import {createVector} from '../../embeddings/vectors';
import {createPassageAnalyzer} from '../passage';

const MATH_SENTENCE = 'Multiply both vectors by the inverse matrix.';

/** Returns the weight of `@math` at `textIndex`, in a text that has it only in its first sentence. */
function getMathWeight(textIndex) {
  const texts = [MATH_SENTENCE, ...Array(600).fill('Go on.')];
  const getPassage = createPassageAnalyzer(texts, createVector);
  return getPassage(textIndex).topicWeights.get('@math') ?? 0;
}

it('keeps a topic throughout its section', () => {
  expect(getMathWeight(400)).toBeGreaterThan(0);
});

it('weighs a topic more near its words', () => {
  expect(getMathWeight(20)).toBeGreaterThan(2 * getMathWeight(400));
});

it('drops a topic in the next section', () => {
  expect(getMathWeight(590)).toBe(0);
});
