import {FUNCTION_WORDS} from '../wordLists';
import {
  canBeVerb,
  getNextWords,
  getPreviousWord,
  isFollowedByObject,
  isFollowedByPath,
  isNounPhrase,
  isPassive,
  isPossessorPhrase,
} from './grammar';
import type {GapElement, Pattern, WordElement} from './pattern';
import type {Word} from './sentenceAnalyzer';
import {
  AMBIGUOUS_PARTICLES,
  isParticle,
  OBJECT_PRONOUNS,
  PARTICLE_MODIFIERS,
} from './wordClasses';

const MAX_GAP_LENGTH = 5;

function matchesWord({keys, lemmas}: WordElement, word: Word): boolean {
  return (
    keys.includes(word.key) ||
    lemmas.some(lemma => word.baseForms.includes(lemma))
  );
}

/** Accepts "take good care of", "is not supposed to" and "pick it right up". */
function isModifier(previous: Word, word: Word, next: Word): boolean {
  if (isParticle(next.key)) {
    return PARTICLE_MODIFIERS.has(word.key);
  }
  if (previous.lemma === 'be' || previous.baseForms.includes('be')) {
    return word.tag === 'ADV' || word.key === 'not';
  }
  return word.tag === 'ADJ' && !FUNCTION_WORDS.has(next.key);
}

/** Tells whether the particle at `endIndex` starts a prepositional phrase instead. */
function isPreposition(
  {isSeparable}: Pattern,
  words: Word[],
  startIndex: number,
  endIndex: number,
): boolean {
  const particle = words[endIndex]?.key ?? '';
  const nextKey = getNextWords(words, endIndex, 1)[0]?.key ?? '';
  if (isFollowedByPath(words, endIndex)) {
    return true;
  }
  if (particle === 'out' && nextKey === 'of') {
    return true;
  }
  if (!isSeparable || !isFollowedByObject(words, endIndex)) {
    return false;
  }
  // A verb has one object, and a pronoun object precedes the particle.
  return (
    endIndex > startIndex + 1 ||
    (AMBIGUOUS_PARTICLES.has(particle) &&
      (OBJECT_PRONOUNS.has(nextKey) || isPassive(words, startIndex)))
  );
}

function canEndAt(
  pattern: Pattern,
  words: Word[],
  startIndex: number,
  endIndex: number,
): boolean {
  const [next] = getNextWords(words, endIndex, 1);
  if (next && pattern.mustEndClause) {
    return false;
  }
  if (next && pattern.forbiddenNextWords.includes(next.key)) {
    return false;
  }
  if (pattern.isIntransitive && isFollowedByObject(words, endIndex)) {
    return false;
  }
  const lastKey = words[endIndex]?.key ?? '';
  if (pattern.startsWithVerb && isParticle(lastKey)) {
    return !isPreposition(pattern, words, startIndex, endIndex);
  }
  // The last word must not modify a noun, as in "in public schools".
  return (
    FUNCTION_WORDS.has(lastKey) ||
    next?.tag !== 'NOUN' ||
    !isFollowedByObject(words, endIndex)
  );
}

/** Returns the indexes of the words that match `pattern` from `startIndex`, without its gaps. */
export function matchPattern(
  pattern: Pattern,
  words: Word[],
  startIndex: number,
): number[] | null {
  function getWord(index: number): Word | undefined {
    const isJoined = index === startIndex || words[index - 1]?.separator === '';
    return isJoined ? words[index] : undefined;
  }

  function matchWord(element: WordElement, position: number, index: number) {
    const word = getWord(index);
    if (!word || !matchesWord(element, word)) {
      return null;
    }
    const laterIndexes = matchElements(position + 1, index + 1);
    return laterIndexes && [index, ...laterIndexes];
  }

  function canSkipWord(index: number): boolean {
    const previous = words[index - 1];
    const word = getWord(index);
    const next = getWord(index + 1);
    return Boolean(
      pattern.startsWithVerb &&
      index > startIndex &&
      previous &&
      word &&
      next &&
      isModifier(previous, word, next),
    );
  }

  function matchGap({type}: GapElement, position: number, index: number) {
    const canFillGap = type === 'object' ? isNounPhrase : isPossessorPhrase;
    const maxEnd = index + MAX_GAP_LENGTH;
    for (let end = index + 1; end <= maxEnd && getWord(end - 1); end++) {
      const indexes = matchElements(position + 1, end);
      if (indexes && canFillGap(words.slice(index, end))) {
        return indexes;
      }
    }
    return null;
  }

  function matchElements(position: number, index: number): number[] | null {
    const element = pattern.elements[position];
    if (!element) {
      return canEndAt(pattern, words, startIndex, index - 1) ? [] : null;
    }
    const skipElement = () =>
      element.isOptional ? matchElements(position + 1, index) : null;
    if (element.type !== 'word') {
      return skipElement() ?? matchGap(element, position, index);
    }
    return (
      matchWord(element, position, index) ??
      skipElement() ??
      (canSkipWord(index) ? matchWord(element, position, index + 1) : null)
    );
  }

  if (pattern.mustStartClause && getPreviousWord(words, startIndex)) {
    return null;
  }
  if (pattern.startsWithVerb && !canBeVerb(words, startIndex)) {
    return null;
  }
  return matchElements(0, startIndex);
}
