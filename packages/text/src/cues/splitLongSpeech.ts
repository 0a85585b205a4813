import type {TimedText} from './types';

export interface TimedWord extends TimedText {
  /** True if `startMs` is a cue's own, and not interpolated. */
  isCueStart: boolean;
}

const MIN_WORD_COUNT = 4;
const MAX_SCORED_PAUSE_MS = 1000;
const TERMINATED_WORD = /[a-z]{4}[.!?;:]$/;
const CLAUSE_END = /(?:[,—…]|--|\.\.\.)["”]?$/;
const CLAUSE_START =
  /^(?:and|but|so|because|then|which|when|while|if|although|though|unless|until|whether|now|okay)$/i;
/** Words that need a following word. */
const DEPENDENT_WORD =
  /^(?:an?|the|my|your|our|their|his|its|of|to|in|on|at|for|from|with|by|into|and|but|or|so|because|then|which|that|when|if|i|we|they|he|she|is|are|was|were|has|had|have|been|very|mr\.|mrs\.|dr\.)$/i;

function scoreBreak(previous: TimedWord, next: TimedWord): number {
  const pauseMs = Math.min(next.startMs - previous.endMs, MAX_SCORED_PAUSE_MS);
  return (
    (4 * pauseMs) / MAX_SCORED_PAUSE_MS +
    5 * Number(TERMINATED_WORD.test(previous.text)) +
    3 * Number(CLAUSE_END.test(previous.text)) +
    2 * Number(CLAUSE_START.test(next.text)) +
    1.5 * Number(next.isCueStart) -
    4 * Number(DEPENDENT_WORD.test(previous.text))
  );
}

/** Returns the index of the word after the best break. The later one wins a tie. */
function findBreak(words: TimedWord[], minIndex: number, maxIndex: number) {
  let best = {index: maxIndex, score: -Infinity};
  for (let index = minIndex; index <= maxIndex; index++) {
    const [previous, next] = [words[index - 1], words[index]];
    const score = previous && next ? scoreBreak(previous, next) : -Infinity;
    if (score >= best.score) {
      best = {index, score};
    }
  }
  return best.index;
}

/** Splits `words` at pauses and clause boundaries into parts of at most `maxWordCount`. */
export function splitLongSpeech(
  words: TimedWord[],
  maxWordCount: number,
): TimedWord[][] {
  const parts: TimedWord[][] = [];
  let start = 0;
  while (words.length - start > maxWordCount) {
    const end = findBreak(
      words,
      start + MIN_WORD_COUNT,
      Math.min(start + maxWordCount, words.length - MIN_WORD_COUNT),
    );
    parts.push(words.slice(start, end));
    start = end;
  }
  return [...parts, words.slice(start)];
}
