import {
  getNextWord,
  getPreviousWord,
  isFollowedByObject,
  isGerund,
  isPassive,
} from './grammar';
import type {Pattern} from './pattern';
import type {Word} from './sentenceAnalyzer';
import {ADVERBIAL_PARTICLES, createWordSet} from './wordClasses';

/** Participles that keep their verb's sense before its preposition: "is related to". */
const STATIVE_PARTICIPLES = createWordSet(
  'adapted built centered centred concentrated engaged fixated met obsessed related',
);
/** After these a "to" is a preposition, unlike in "set out to" and "go on to". */
const PARTICLES_BEFORE_PREPOSITION = createWordSet('up down through');

/**
 * Accepts "was stopped by a guard" and "is seen to advantage". A prepositional
 * verb has one object, which is the subject of its passive: "was seen to".
 */
export function isPassiveWithObject(
  words: Word[],
  [verbIndex = 0, lastIndex = 0]: number[],
  pattern: Pattern,
): boolean {
  const {key = '', lemma} = words[verbIndex] ?? {};
  return (
    pattern.elements.length === 2 &&
    pattern.contentWordCount === 1 &&
    key !== lemma &&
    !STATIVE_PARTICIPLES.has(key) &&
    !ADVERBIAL_PARTICLES.has(words[lastIndex]?.key ?? '') &&
    isPassive(words, verbIndex) &&
    // The contraction can be "has": "she's run into trouble".
    !getPreviousWord(words, verbIndex)?.key.endsWith("'s") &&
    isFollowedByObject(words, lastIndex)
  );
}

/** Accepts the "to" of "stood up to leave" and "looked up to see". */
export function endsWithInfinitiveMarker(
  words: Word[],
  wordIndexes: number[],
): boolean {
  const [, particleIndex = 0, lastIndex = 0] = wordIndexes;
  const next = getNextWord(words, lastIndex);
  return (
    wordIndexes.length === 3 &&
    words[lastIndex]?.tag === 'PART' &&
    PARTICLES_BEFORE_PREPOSITION.has(words[particleIndex]?.key ?? '') &&
    next?.tag === 'VERB' &&
    !isGerund(next)
  );
}
