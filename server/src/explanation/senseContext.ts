import type {Word} from '../extraction/matching/sentenceAnalyzer';
import {createWordSet} from '../extraction/matching/wordClasses';
import {FUNCTION_WORDS} from '../extraction/wordLists';

/** A word with this many content words between it and the target counts half as much as an adjacent one. */
const HALF_WEIGHT_DISTANCE = 2;
const MAX_CONTEXT_DISTANCE = 25;
/** These occur near every sense, so they count only as the nearest content word, and with this weight. */
export const GENERAL_WORDS = createWordSet(
  'get go come make take give say tell know think see look want need like find use try feel put keep let ask thing time way day year people lot good great new big little first last next really well always still',
);
const GENERAL_WORD_WEIGHT = 0.5;

export interface ContextWord {
  word: Word;
  weight: number;
  isFunctionWord: boolean;
}

/** `gap` is the number of content words between `word` and the target. */
function getWeight(word: Word, gap: number): number {
  if (GENERAL_WORDS.has(word.lemma)) {
    return gap === 0 ? GENERAL_WORD_WEIGHT : 0;
  }
  return 1 / (1 + gap / HALF_WEIGHT_DISTANCE);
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
    const weight = getWeight(word, contentWordCount);
    if (weight > (context.get(word.lemma)?.weight ?? 0)) {
      context.set(word.lemma, {word, weight, isFunctionWord});
    }
  });
  return [...context.values()];
}
