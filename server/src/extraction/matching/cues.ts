import {hasKeyword} from '../../lexicon/keywordList';
import {FUNCTION_WORDS} from '../wordLists';
import {findObjectEnd} from './grammar';
import type {Word} from './sentenceAnalyzer';
import {ADVERBIAL_PARTICLES, isAdposition, PLACE_NOUNS} from './wordClasses';

const MAX_CUE_DISTANCE = 5;

/** The half-open range of the words that can be cues. */
type Range = [start: number, end: number];

function getDistance(wordIndexes: number[], index: number): number {
  return Math.min(...wordIndexes.map(wordIndex => Math.abs(wordIndex - index)));
}

/** Returns the distance from the match to the nearest word in `range` that is a cue, or Infinity. */
function findCueDistance(
  words: Word[],
  wordIndexes: number[],
  [start, end]: Range,
  isCue: (word: Word) => boolean,
): number {
  let minDistance = Infinity;
  for (let index = start; index < end; index++) {
    const word = words[index];
    if (
      word &&
      !wordIndexes.includes(index) &&
      !FUNCTION_WORDS.has(word.key) &&
      isCue(word)
    ) {
      minDistance = Math.min(minDistance, getDistance(wordIndexes, index));
    }
  }
  return minDistance;
}

function getNeighborhood(wordIndexes: number[]): Range {
  return [
    Math.max(0, Math.min(...wordIndexes) - MAX_CUE_DISTANCE),
    Math.max(...wordIndexes) + MAX_CUE_DISTANCE + 1,
  ];
}

export function isKeyword(keywords: string, {key, lemma}: Word): boolean {
  return (
    hasKeyword(keywords, lemma) || (key !== lemma && hasKeyword(keywords, key))
  );
}

export function hasCue(
  cues: string,
  words: Word[],
  wordIndexes: number[],
): boolean {
  return (
    findCueDistance(words, wordIndexes, getNeighborhood(wordIndexes), word =>
      isKeyword(cues, word),
    ) < Infinity
  );
}

/**
 * Tells whether a literal cue is nearer than any of `cues`. After a preposition
 * only its object counts, so "ran into Tom in the street" is not literal.
 */
export function isLiteralUse(
  {cues, literalCues}: {cues: string; literalCues: string},
  words: Word[],
  wordIndexes: number[],
): boolean {
  if (literalCues === '') {
    return false;
  }
  const lastIndex = Math.max(...wordIndexes);
  const lastKey = words[lastIndex]?.key ?? '';
  const objectEnd = isAdposition(lastKey)
    ? findObjectEnd(words, lastIndex)
    : null;
  const range: Range = objectEnd
    ? [lastIndex + 1, objectEnd]
    : getNeighborhood(wordIndexes);
  // These two cues stand for any place.
  const hasPlaceCue =
    hasKeyword(literalCues, 'room') || hasKeyword(literalCues, 'street');
  // It must follow a preposition and a determiner, unlike in "the store ran out of water".
  const canHavePlace =
    objectEnd !== null &&
    !ADVERBIAL_PARTICLES.has(lastKey) &&
    words[lastIndex + 1]?.tag === 'DET';
  return (
    findCueDistance(words, wordIndexes, range, word =>
      hasPlaceCue && PLACE_NOUNS.has(word.lemma)
        ? canHavePlace
        : isKeyword(literalCues, word),
    ) <
    findCueDistance(
      words,
      wordIndexes,
      range,
      word => word.tag !== 'ADJ' && isKeyword(cues, word),
    )
  );
}
