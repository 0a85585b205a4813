import {preventInlining} from '../../preventInlining';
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

const GRAMMAR = {
  canBeVerb: preventInlining(canBeVerb),
  canFillGap: preventInlining(canFillGap),
  canOmitGap: preventInlining(canOmitGap),
  isModifier: preventInlining(isModifier),
};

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

function areModifiers(
  attempt: Attempt,
  element: WordElement,
  start: number,
  end: number,
): boolean {
  let index = start;
  while (index < end && GRAMMAR.isModifier(attempt, element, index)) {
    index++;
  }
  return index === end;
}

/** Matches the element at `index`, or else omits it, or else matches it after modifiers. */
function matchWord(attempt: Attempt, elementIndex: number, index: number) {
  const {elements, allowsModifiers} = attempt.pattern;
  const element = elements[elementIndex] as WordElement;
  const maxIndex = allowsModifiers ? index + MAX_MODIFIER_COUNT : index;
  for (let wordIndex = index; wordIndex <= maxIndex; wordIndex++) {
    const word = getWord(attempt, wordIndex);
    if (
      word &&
      matchesWord(element, word) &&
      (wordIndex === index || areModifiers(attempt, element, index, wordIndex))
    ) {
      const indexes = matchElements(attempt, elementIndex + 1, wordIndex + 1);
      if (indexes) {
        indexes.push(wordIndex);
        return indexes;
      }
    }
    const indexesWithoutWord =
      wordIndex === index && element.isOptional
        ? matchElements(attempt, elementIndex + 1, index)
        : null;
    if (indexesWithoutWord || !word) {
      return indexesWithoutWord;
    }
  }
  return null;
}

function matchGap(attempt: Attempt, elementIndex: number, index: number) {
  const element = attempt.pattern.elements[elementIndex] as GapElement;
  for (let end = index; end <= index + MAX_GAP_LENGTH; end++) {
    const indexes = matchElements(attempt, elementIndex + 1, end);
    if (
      indexes &&
      (end === index
        ? element.isOptional || GRAMMAR.canOmitGap(attempt, elementIndex, index)
        : GRAMMAR.canFillGap(element, attempt.words, index, end))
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

/** Matches the pattern from `elementIndex` against the words from `index`. Returns the matched indexes in reverse order. */
function matchElements(
  attempt: Attempt,
  elementIndex: number,
  index: number,
): number[] | null {
  const type = attempt.pattern.elements[elementIndex]?.type ?? 'end';
  return MATCHERS_BY_TYPE[type](attempt, elementIndex, index);
}

/** Returns the indexes of the words that match `pattern` from `startIndex`, without its gaps. */
export const matchPattern = preventInlining(
  (pattern: Pattern, words: Word[], startIndex: number): number[] | null => {
    if (pattern.mustStartClause && getPreviousWord(words, startIndex)) {
      return null;
    }
    const wordIndexes =
      matchElements({pattern, words, startIndex}, 0, startIndex)?.reverse() ??
      null;
    return wordIndexes &&
      pattern.startsWithVerb &&
      !GRAMMAR.canBeVerb(words, startIndex, pattern.contentWordCount > 1)
      ? null
      : wordIndexes;
  },
);
