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

interface Attempt {
  pattern: Pattern;
  words: Word[];
  startIndex: number;
}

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
  {pattern, words, startIndex}: Attempt,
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
  if (!pattern.isSeparable || !isFollowedByObject(words, endIndex)) {
    return false;
  }
  // A verb has one object, and a pronoun object precedes the particle.
  return (
    endIndex > startIndex + 1 ||
    (AMBIGUOUS_PARTICLES.has(particle) &&
      (OBJECT_PRONOUNS.has(nextKey) ||
        /^\d/.test(words[endIndex]?.separator ?? '') ||
        isPassive(words, startIndex)))
  );
}

function canEndAt(attempt: Attempt, endIndex: number): boolean {
  const {pattern, words} = attempt;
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
    return !isPreposition(attempt, endIndex);
  }
  // The last word must not modify a noun, as in "in public schools".
  return (
    FUNCTION_WORDS.has(lastKey) ||
    next?.tag !== 'NOUN' ||
    !isFollowedByObject(words, endIndex)
  );
}

/** A match cannot cross punctuation, so there is no word after it. */
function getWord({words, startIndex}: Attempt, index: number) {
  const isJoined = index === startIndex || words[index - 1]?.separator === '';
  return isJoined ? words[index] : undefined;
}

function canSkipWord(attempt: Attempt, index: number): boolean {
  if (!attempt.pattern.startsWithVerb || index === attempt.startIndex) {
    return false;
  }
  const previous = getWord(attempt, index - 1);
  const word = getWord(attempt, index);
  const next = getWord(attempt, index + 1);
  return Boolean(previous && word && next && isModifier(previous, word, next));
}

function matchWord(
  attempt: Attempt,
  element: WordElement,
  elementIndex: number,
  index: number,
) {
  const word = getWord(attempt, index);
  if (!word || !matchesWord(element, word)) {
    return null;
  }
  const laterIndexes = matchElements(attempt, elementIndex + 1, index + 1);
  return laterIndexes && [index, ...laterIndexes];
}

function matchGap(
  attempt: Attempt,
  {type}: GapElement,
  elementIndex: number,
  index: number,
) {
  const canFillGap = type === 'object' ? isNounPhrase : isPossessorPhrase;
  const maxEnd = index + MAX_GAP_LENGTH;
  for (let end = index + 1; end <= maxEnd && getWord(attempt, end - 1); end++) {
    const indexes = matchElements(attempt, elementIndex + 1, end);
    if (indexes && canFillGap(attempt.words.slice(index, end))) {
      return indexes;
    }
  }
  return null;
}

function matchElements(
  attempt: Attempt,
  elementIndex: number,
  index: number,
): number[] | null {
  const element = attempt.pattern.elements[elementIndex];
  if (!element) {
    return canEndAt(attempt, index - 1) ? [] : null;
  }
  const matchWithoutElement = element.isOptional
    ? matchElements(attempt, elementIndex + 1, index)
    : null;
  if (element.type !== 'word') {
    return (
      matchWithoutElement ?? matchGap(attempt, element, elementIndex, index)
    );
  }
  return (
    matchWord(attempt, element, elementIndex, index) ??
    matchWithoutElement ??
    (canSkipWord(attempt, index)
      ? matchWord(attempt, element, elementIndex, index + 1)
      : null)
  );
}

/** Returns the indexes of the words that match `pattern` from `startIndex`, without its gaps. */
export function matchPattern(
  pattern: Pattern,
  words: Word[],
  startIndex: number,
): number[] | null {
  if (pattern.mustStartClause && getPreviousWord(words, startIndex)) {
    return null;
  }
  if (pattern.startsWithVerb && !canBeVerb(words, startIndex)) {
    return null;
  }
  return matchElements({pattern, words, startIndex}, 0, startIndex);
}
