import {
  getPreviousWord,
  isNounPhrase,
  isPassive,
  isPossessorPhrase,
} from './grammar';
import type {GapElement, Pattern, WordElement} from './pattern';
import {type Attempt, canEndAt} from './patternEnd';
import type {Word} from './sentenceAnalyzer';
import {canBeVerb} from './verbContext';
import {
  DETERMINERS,
  isContentWord,
  isParticle,
  PARTICLE_MODIFIERS,
  PREPOSITIONS,
} from './wordClasses';

const MAX_GAP_LENGTH = 5;
const MAX_MODIFIER_COUNT = 2;
const MAX_AUXILIARY_COUNT = 4;
const MIN_LENGTH_WITH_COMMA = 4;

function matchesWord(
  {keys, lemmas, isPossessive}: WordElement,
  word: Word,
): boolean {
  return (
    keys.includes(word.key) ||
    lemmas.some(lemma => word.baseForms.includes(lemma)) ||
    (isPossessive && word.key !== word.bareKey && word.tag !== 'PRON')
  );
}

/** A match ends at punctuation, except for a comma in a long fixed pattern ("so far, so good") and for scare quotes. */
function getWord({pattern, words, startIndex}: Attempt, index: number) {
  const separator = words[index - 1]?.separator ?? '';
  if (index === startIndex || separator === '') {
    return words[index];
  }
  const isJoined =
    separator === ','
      ? !pattern.startsWithVerb &&
        !pattern.isPassive &&
        pattern.elements.length >= MIN_LENGTH_WITH_COMMA
      : pattern.contentWordCount > 1 && /^['"‘’“”]$/.test(separator);
  return isJoined ? words[index] : undefined;
}

/** Accepts "take good care of", "rely heavily on", "is not supposed to" and "pick it right up". */
function isModifier(
  attempt: Attempt,
  {keys: [nextKey = '']}: WordElement,
  index: number,
): boolean {
  const {pattern, words, startIndex} = attempt;
  const previous = words[index - 1];
  const word = getWord(attempt, index);
  if (!word || !previous || index === startIndex || !pattern.allowsModifiers) {
    return false;
  }
  if (isParticle(nextKey) || PREPOSITIONS.has(nextKey)) {
    return (
      (isParticle(nextKey) &&
        PARTICLE_MODIFIERS.has(word.key) &&
        (word.key !== 'back' || pattern.isSeparable)) ||
      (!pattern.isSeparable && word.tag === 'ADV' && word.key.endsWith('ly'))
    );
  }
  if (previous.forms.includes('be')) {
    return word.tag === 'ADV';
  }
  const followsDeterminer =
    DETERMINERS.has(previous.key) || previous.key === 'her';
  return (
    isContentWord(nextKey) &&
    (word.tag === 'ADJ' ||
      word.tag === 'ADV' ||
      (followsDeterminer &&
        isContentWord(word.key) &&
        pattern.elements.length > 3))
  );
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

function matchModifiedWord(
  attempt: Attempt,
  element: WordElement,
  elementIndex: number,
  index: number,
) {
  const maxEnd = index + MAX_MODIFIER_COUNT;
  for (
    let end = index + 1;
    end <= maxEnd && isModifier(attempt, element, end - 1);
    end++
  ) {
    const indexes = matchWord(attempt, element, elementIndex, end);
    if (indexes) {
      return indexes;
    }
  }
  return null;
}

function canFillGap(
  {words}: Attempt,
  {type}: GapElement,
  start: number,
  end: number,
): boolean {
  const gapWords = words.slice(start, end);
  if (type === 'auxiliary') {
    return (
      gapWords.length <= MAX_AUXILIARY_COUNT &&
      isPassive(words, end) &&
      gapWords.every(
        ({tag, lemma}) =>
          ['AUX', 'ADV', 'PART'].includes(tag) || lemma === 'have',
      )
    );
  }
  return type === 'object'
    ? isNounPhrase(gapWords)
    : isPossessorPhrase(gapWords);
}

function matchGap(
  attempt: Attempt,
  element: GapElement,
  elementIndex: number,
  index: number,
) {
  const maxEnd = index + MAX_GAP_LENGTH;
  for (let end = index + 1; end <= maxEnd && getWord(attempt, end - 1); end++) {
    const indexes = matchElements(attempt, elementIndex + 1, end);
    if (indexes && canFillGap(attempt, element, index, end)) {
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
  // The object of a passive verb is its subject: "I was talked into it".
  const isOptional =
    element.isOptional ||
    (element.type === 'object' &&
      elementIndex === 1 &&
      isPassive(attempt.words, attempt.startIndex));
  const matchWithoutElement = isOptional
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
    matchModifiedWord(attempt, element, elementIndex, index)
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
  const wordIndexes = matchElements(
    {pattern, words, startIndex},
    0,
    startIndex,
  );
  return wordIndexes &&
    pattern.startsWithVerb &&
    !canBeVerb(words, startIndex, pattern.contentWordCount > 1)
    ? null
    : wordIndexes;
}
