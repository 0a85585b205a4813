import {getPreviousWord, precedesQuantity} from './grammar';
import {canFillGap, canOmitGap, isModifier} from './insertions';
import type {GapElement, Pattern, WordElement} from './pattern';
import {type Attempt, canEndAt} from './patternEnd';
import type {Word} from './sentenceAnalyzer';
import {canBeVerb} from './verbContext';
import {DETERMINERS} from './wordClasses';

export const MAX_GAP_LENGTH = 5;
export const MAX_MODIFIER_COUNT = 3;
const MIN_LENGTH_WITH_COMMA = 4;

function matchesWord(
  {keys, lemmas, isPossessive}: WordElement,
  {key, bareKey, baseForms, tag}: Word,
): boolean {
  const isPossessiveNoun = tag !== 'PRON' && key !== bareKey;
  return (
    keys.includes(key) ||
    lemmas.some(lemma => baseForms.includes(lemma)) ||
    (isPossessive && isPossessiveNoun)
  );
}

/**
 * A match ends at a separator, except for a comma in a long fixed pattern ("so far,
 * so good"), scare quotes, and a number in an object ("laid 400 workers off").
 */
function canSpanSeparator(pattern: Pattern, word: Word): boolean {
  if (precedesQuantity(word)) {
    return (
      pattern.isSeparable ||
      (pattern.startsWithVerb && DETERMINERS.has(word.key))
    );
  }
  return word.separator === ','
    ? !pattern.startsWithVerb &&
        !pattern.isPassive &&
        pattern.elements.length >= MIN_LENGTH_WITH_COMMA
    : pattern.contentWordCount > 1 && /^['"‘’“”]$/.test(word.separator);
}

/** Returns the word at `index`, unless a separator ends the match before it. */
function getWord({pattern, words, startIndex}: Attempt, index: number) {
  const previous = index > startIndex ? words.at(index - 1) : undefined;
  return !previous?.separator || canSpanSeparator(pattern, previous)
    ? words.at(index)
    : undefined;
}

function matchModifiedWord(
  attempt: Attempt,
  element: WordElement,
  elementIndex: number,
  index: number,
) {
  for (let end = index + 1; end <= index + MAX_MODIFIER_COUNT; end++) {
    const word = getWord(attempt, end);
    if (!word || !isModifier(attempt, element, end - 1)) {
      break;
    }
    const laterIndexes =
      matchesWord(element, word) &&
      matchElements(attempt, elementIndex + 1, end + 1);
    if (laterIndexes) {
      return [end].concat(laterIndexes);
    }
  }
  return null;
}

function matchWord(attempt: Attempt, elementIndex: number, index: number) {
  const element = attempt.pattern.elements[elementIndex] as WordElement;
  const word = getWord(attempt, index);
  const laterIndexes =
    word &&
    matchesWord(element, word) &&
    matchElements(attempt, elementIndex + 1, index + 1);
  if (laterIndexes) {
    return [index].concat(laterIndexes);
  }
  const matchWithoutWord = element.isOptional
    ? matchElements(attempt, elementIndex + 1, index)
    : null;
  const canSkipWord = word && attempt.pattern.allowsModifiers;
  return (
    matchWithoutWord ??
    (canSkipWord
      ? matchModifiedWord(attempt, element, elementIndex, index)
      : null)
  );
}

function matchGap(attempt: Attempt, elementIndex: number, index: number) {
  const element = attempt.pattern.elements[elementIndex] as GapElement;
  for (let end = index; end <= index + MAX_GAP_LENGTH; end++) {
    const indexes = matchElements(attempt, elementIndex + 1, end);
    if (
      indexes &&
      (end === index
        ? element.isOptional || canOmitGap(attempt, elementIndex, index)
        : canFillGap(element, attempt.words, index, end))
    ) {
      return indexes;
    }
    if (!getWord(attempt, end)) {
      break;
    }
  }
  return null;
}

function matchEnd(attempt: Attempt, _elementIndex: number, index: number) {
  return canEndAt(attempt, index - 1) ? [] : null;
}

/** With direct calls V8 would compile each of these functions again inside the others. */
const MATCHERS_BY_TYPE = {
  word: matchWord,
  object: matchGap,
  possessor: matchGap,
  auxiliary: matchGap,
  end: matchEnd,
};

/** Matches the pattern from `elementIndex` against the words from `index`. */
function matchElements(
  attempt: Attempt,
  elementIndex: number,
  index: number,
): number[] | null {
  const type = attempt.pattern.elements[elementIndex]?.type ?? 'end';
  return MATCHERS_BY_TYPE[type](attempt, elementIndex, index);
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
