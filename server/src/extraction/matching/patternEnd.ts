import {preventInlining} from '../../preventInlining';
import {FUNCTION_WORDS} from '../wordLists';
import {endsFixedPhrase, startsFixedAdverb} from './fixedPhrases';
import {getNextWord, isFollowedByObject} from './grammar';
import {isPreposition} from './particleContext';
import type {Pattern} from './pattern';
import type {Word} from './sentenceAnalyzer';
import {
  ADVERBIAL_PARTICLES,
  isParticle,
  PHRASE_BOUNDARY_TAGS,
  VOCATIVES,
} from './wordClasses';

/** A longer pattern is no chance combination, whatever follows it. */
const MAX_AMBIGUOUS_LENGTH = 3;

const GRAMMAR = {
  endsFixedPhrase: preventInlining(endsFixedPhrase),
  isFollowedByObject: preventInlining(isFollowedByObject),
  isPreposition: preventInlining(isPreposition),
  startsFixedAdverb: preventInlining(startsFixedAdverb),
};

export interface Attempt {
  pattern: Pattern;
  words: Word[];
  startIndex: number;
}

/** Accepts the last word of "in the red again" and "saw red and". A whole clause or a bare verb takes none. */
function canFollowClause(pattern: Pattern, {key, tag}: Word): boolean {
  const lastElement = pattern.elements.at(-1);
  return (
    !pattern.mustStartClause &&
    lastElement?.type === 'word' &&
    lastElement.isContentWord &&
    PHRASE_BOUNDARY_TAGS.has(tag) &&
    key !== 'of'
  );
}

/** A compound keeps its meaning before a noun: "a real estate agent". */
function isCompound(pattern: Pattern): boolean {
  return (
    !pattern.startsWithVerb &&
    pattern.contentWordCount === pattern.elements.length
  );
}

/** Checks what follows a match whose last word is at `endIndex`. */
export function canEndAt(
  {pattern, words, startIndex}: Attempt,
  endIndex: number,
): boolean {
  const next = getNextWord(words, endIndex);
  if (
    next &&
    ((pattern.mustEndClause && !canFollowClause(pattern, next)) ||
      pattern.forbiddenNextWords.includes(next.key))
  ) {
    return false;
  }
  if (
    pattern.isIntransitive &&
    !pattern.isSeparable &&
    GRAMMAR.isFollowedByObject(words, endIndex) &&
    !VOCATIVES.has(next?.key ?? '')
  ) {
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
      !GRAMMAR.isPreposition(pattern, words, startIndex, endIndex) &&
      !GRAMMAR.startsFixedAdverb(pattern, words, endIndex) &&
      !(
        pattern.isSeparable &&
        endIndex > startIndex + 1 &&
        GRAMMAR.endsFixedPhrase(words, endIndex)
      )
    );
  }
  // An infinitive and its particle follow "going" in "going to work out".
  if (
    words[endIndex - 1]?.tag === 'PART' &&
    ADVERBIAL_PARTICLES.has(next?.key ?? '') &&
    pattern.startsWithVerb
  ) {
    return false;
  }
  if (
    FUNCTION_WORDS.has(lastKey) ||
    pattern.elements.length > MAX_AMBIGUOUS_LENGTH ||
    isCompound(pattern)
  ) {
    return true;
  }
  // The last word must not modify a noun, as in "in public schools".
  return next?.tag !== 'NOUN' || !GRAMMAR.isFollowedByObject(words, endIndex);
}
