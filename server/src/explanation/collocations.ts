import {getNextWords, getPreviousWords} from '../extraction/matching/grammar';
import type {Word} from '../extraction/matching/sentenceAnalyzer';
import {FUNCTION_WORDS} from '../extraction/wordLists';

/** A cue such as `at+the_of`, in which `_` is the word itself and `+` joins its neighbors. */
export interface Collocation {
  /** The nearest is first. */
  previousWords: string[];
  nextWords: string[];
  /** The number of its words, and one more if any is a content word. */
  specificity: number;
}

/** Returns the collocations among the tab-separated `cues`, the most specific first. */
export function parseCollocations(cues: string): Collocation[] {
  return cues
    .split('\t')
    .filter(cue => cue.includes('_'))
    .map(cue => {
      const [previousWords = [], nextWords = []] = cue
        .split('_')
        .map(side => side.split('+').filter(Boolean));
      const neighbors = [...previousWords, ...nextWords];
      return {
        previousWords: previousWords.reverse(),
        nextWords,
        specificity:
          neighbors.length +
          Number(neighbors.some(word => !FUNCTION_WORDS.has(word))),
      };
    })
    .sort((left, right) => right.specificity - left.specificity);
}

function matchWords(expectedWords: string[], words: Word[]): boolean {
  return expectedWords.every(
    (expected, index) =>
      words[index]?.key === expected || words[index]?.lemma === expected,
  );
}

export function matchCollocation(
  {previousWords, nextWords}: Collocation,
  words: Word[],
  index: number,
): boolean {
  return (
    matchWords(
      previousWords,
      getPreviousWords(words, index, previousWords.length),
    ) && matchWords(nextWords, getNextWords(words, index, nextWords.length))
  );
}

/** Tells whether the word at `index` is in a collocation of `cues` that has a content word or two words. */
export function hasCollocation(
  cues: string,
  words: Word[],
  index: number,
): boolean {
  return parseCollocations(cues).some(
    collocation =>
      collocation.specificity > 1 &&
      matchCollocation(collocation, words, index),
  );
}
