import type {Word} from '../extraction/matching/sentenceAnalyzer';
import {FUNCTION_WORDS} from '../extraction/wordLists';

/** A word with this many content words between it and the target counts half as much as an adjacent one. */
const HALF_WEIGHT_DISTANCE = 2;
const MAX_CONTEXT_DISTANCE = 25;

export interface ContextWord {
  word: Word;
  weight: number;
  isFunctionWord: boolean;
}

/** Weighs each other lemma by its distance from the target. A function word counts only beside it or at `linkedIndex`. */
export function weighContext(
  lemma: string,
  words: Word[],
  wordIndexes: number[],
  linkedIndex: number | null,
): ContextWord[] {
  const firstIndex = Math.min(...wordIndexes);
  const lastIndex = Math.max(...wordIndexes);
  const context = new Map<string, ContextWord>();
  const isFunctionWordAt = words.map(({key}) => FUNCTION_WORDS.has(key));

  function countContentWords(start: number, end: number): number {
    let count = 0;
    for (let index = start; index < end; index++) {
      count += isFunctionWordAt[index] ? 0 : 1;
    }
    return count;
  }

  words.forEach((word, index) => {
    const distance = Math.max(firstIndex - index, index - lastIndex, 1) - 1;
    const isFunctionWord = isFunctionWordAt[index] ?? false;
    const isInRange =
      index === linkedIndex ||
      distance <= (isFunctionWord ? 0 : MAX_CONTEXT_DISTANCE);
    if (!isInRange || word.lemma === lemma || wordIndexes.includes(index)) {
      return;
    }
    const contentWordCount =
      index < firstIndex
        ? countContentWords(index + 1, firstIndex)
        : countContentWords(lastIndex + 1, index);
    const weight = 1 / (1 + contentWordCount / HALF_WEIGHT_DISTANCE);
    if (weight > (context.get(word.lemma)?.weight ?? 0)) {
      context.set(word.lemma, {word, weight, isFunctionWord});
    }
  });
  return [...context.values()];
}
