import {FUNCTION_WORDS} from '../wordLists';
import {
  getNextWord,
  isFollowedByNumber,
  isFollowedByObject,
  isPassive,
} from './grammar';
import type {Pattern} from './pattern';
import type {Word} from './sentenceAnalyzer';
import {
  AMBIGUOUS_PARTICLES,
  CALENDAR_NOUNS,
  DIRECTION_WORDS,
  isParticle,
  OBJECT_PRONOUNS,
} from './wordClasses';

/** A longer pattern is no chance combination, whatever follows it. */
const MAX_AMBIGUOUS_LENGTH = 3;

const OPPOSITE_PARTICLES = new Map([
  ['up', 'down'],
  ['in', 'out'],
  ['back', 'forth'],
]);

export interface Attempt {
  pattern: Pattern;
  words: Word[];
  startIndex: number;
}

/** Accepts the particle of "up to ten", "up and down" and "down south". */
function startsFixedAdverb(words: Word[], index: number): boolean {
  const next = getNextWord(words, index);
  const afterNext = getNextWord(words, index + 1);
  switch (next?.key) {
    case 'to':
      return words[index]?.key === 'up' && isFollowedByNumber(words, index + 1);
    case 'and':
      return (
        OPPOSITE_PARTICLES.get(words[index]?.key ?? '') ===
        (afterNext?.key ?? '')
      );
    default:
      return (
        words[index]?.key !== 'off' &&
        DIRECTION_WORDS.has(next?.key ?? '') &&
        afterNext?.tag !== 'NOUN'
      );
  }
}

/** Tells whether the particle at `endIndex` belongs to the noun phrase after it instead. */
function isPreposition(
  {pattern, words, startIndex}: Attempt,
  endIndex: number,
): boolean {
  const {key: particle = '', separator = ''} = words[endIndex] ?? {};
  const {key: nextKey = '', tag: nextTag} = getNextWord(words, endIndex) ?? {};
  const isAmbiguous = AMBIGUOUS_PARTICLES.has(particle);
  const isEstimate =
    pattern.isIntransitive &&
    /^(about|around|over)$/.test(particle) &&
    nextTag === 'NUM';
  if (
    isAmbiguous &&
    (/^[\d$£]/.test(separator) || CALENDAR_NOUNS.has(nextKey) || isEstimate)
  ) {
    return true;
  }
  if (!pattern.isSeparable || !isFollowedByObject(words, endIndex)) {
    return false;
  }
  // A verb has one object, and a pronoun object precedes the particle.
  const hasGap = endIndex > startIndex + 1;
  if (isAmbiguous || particle === 'off' || particle === 'down') {
    return (
      hasGap || isPassive(words, startIndex) || OBJECT_PRONOUNS.has(nextKey)
    );
  }
  // The particle of "drives a pick up truck" is part of a compound.
  return hasGap && nextTag === 'NOUN' && words[endIndex - 1]?.tag === 'NOUN';
}

/** Checks what follows a match whose last word is at `endIndex`. */
export function canEndAt(attempt: Attempt, endIndex: number): boolean {
  const {pattern, words} = attempt;
  const next = getNextWord(words, endIndex);
  if (
    next &&
    (pattern.mustEndClause || pattern.forbiddenNextWords.includes(next.key))
  ) {
    return false;
  }
  if (pattern.isIntransitive && isFollowedByObject(words, endIndex)) {
    return false;
  }
  const lastKey = words[endIndex]?.key ?? '';
  // The "to" of "it takes to train them" starts an infinitive.
  if (
    pattern.startsWithVerb &&
    pattern.elements.length === 2 &&
    words[endIndex]?.tag === 'PART' &&
    next?.tag === 'VERB'
  ) {
    return next.key.endsWith('ing');
  }
  if (pattern.startsWithVerb && isParticle(lastKey)) {
    return (
      !isPreposition(attempt, endIndex) && !startsFixedAdverb(words, endIndex)
    );
  }
  if (
    FUNCTION_WORDS.has(lastKey) ||
    pattern.elements.length > MAX_AMBIGUOUS_LENGTH
  ) {
    return true;
  }
  // The last word must not modify a noun, as in "in public schools".
  return next?.tag !== 'NOUN' || !isFollowedByObject(words, endIndex);
}
