import {FUNCTION_WORDS} from '../wordLists';
import {
  getNextWord,
  isFollowedByObject,
  isFollowedByPath,
  isPassive,
} from './grammar';
import type {Pattern} from './pattern';
import type {Word} from './sentenceAnalyzer';
import {
  AMBIGUOUS_PARTICLES,
  CALENDAR_NOUNS,
  isParticle,
  OBJECT_PRONOUNS,
} from './wordClasses';

/** A longer pattern is no chance combination, whatever follows it. */
const MAX_AMBIGUOUS_LENGTH = 3;

export interface Attempt {
  pattern: Pattern;
  words: Word[];
  startIndex: number;
}

/** Tells whether the particle at `endIndex` starts a prepositional phrase instead. */
function isPreposition(
  {pattern, words, startIndex}: Attempt,
  endIndex: number,
): boolean {
  const {key: particle = '', separator = ''} = words[endIndex] ?? {};
  const nextKey = getNextWord(words, endIndex)?.key ?? '';
  const isAmbiguous = AMBIGUOUS_PARTICLES.has(particle);
  if (
    isFollowedByPath(words, endIndex) ||
    (particle === 'out' && nextKey === 'of') ||
    (isAmbiguous && (/^[\d$£]/.test(separator) || CALENDAR_NOUNS.has(nextKey)))
  ) {
    return true;
  }
  if (!pattern.isSeparable || !isFollowedByObject(words, endIndex)) {
    return false;
  }
  // A verb has one object, and a pronoun object precedes the particle.
  const hasObject = endIndex > startIndex + 1 || isPassive(words, startIndex);
  return (
    (isAmbiguous || particle === 'off' || particle === 'down') &&
    (hasObject || OBJECT_PRONOUNS.has(nextKey))
  );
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
    return !isPreposition(attempt, endIndex);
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
