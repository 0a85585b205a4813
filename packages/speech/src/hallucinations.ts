import {SAMPLE_RATE} from './model';

/** Fast speech stays below this rate, so a decoder that exceeds it is inventing text. */
const MAX_TOKENS_PER_SECOND = 9;
const MIN_TOKEN_LIMIT = 10;
/** A loop is a token sequence that occurs this often in a row, and covers this many tokens. */
const MIN_LOOP_REPETITIONS = 4;
const MIN_LOOP_LENGTH = 16;
const UNCERTAIN_LOG_PROBABILITY = -1;
/** In encoder steps of 24 ms. */
const END_REGION_LENGTH = 42;
const MAX_BACKWARD_STEPS = 12;

export function getTokenLimit(sampleCount: number): number {
  return MIN_TOKEN_LIMIT + (sampleCount / SAMPLE_RATE) * MAX_TOKENS_PER_SECOND;
}

export function endsInLoop(tokenIds: number[]): boolean {
  for (let period = 1; ; period++) {
    const loopLength = Math.max(period * MIN_LOOP_REPETITIONS, MIN_LOOP_LENGTH);
    if (loopLength > tokenIds.length) {
      return false;
    }
    const tail = tokenIds.slice(-loopLength);
    if (tail.every((tokenId, index) => tokenId === tail[index % period])) {
      return true;
    }
  }
}

function findMedianStep(weights: Float32Array): number {
  let sum = 0;
  return weights.findIndex(weight => (sum += weight) >= 0.5);
}

/**
 * Moonshine tends to complete a sentence that the audio breaks off. Its attention,
 * having reached the end, then moves back, and its last token is uncertain.
 */
export function isPastAudioEnd(
  attention: Float32Array[],
  logProbability: number,
): boolean {
  if (logProbability > UNCERTAIN_LOG_PROBABILITY) {
    return false;
  }
  const stepCount = attention[0]?.length ?? 0;
  const steps = attention.map(findMedianStep);
  const maxStep = Math.max(...steps);
  return (
    maxStep >= stepCount - END_REGION_LENGTH &&
    (steps.at(-1) ?? 0) < maxStep - MAX_BACKWARD_STEPS
  );
}
