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
  word: Word,
): boolean {
  return (
    keys.includes(word.key) ||
    lemmas.some(lemma => word.baseForms.includes(lemma)) ||
    (isPossessive && word.key !== word.bareKey && word.tag !== 'PRON')
  );
}

/**
 * A match ends at a separator, except for a comma in a long fixed pattern ("so far,
 * so good"), scare quotes, and a number in an object ("laid 400 workers off").
 */
function getWord({pattern, words, startIndex}: Attempt, index: number) {
  const separator = words[index - 1]?.separator ?? '';
  if (index === startIndex || separator === '') {
    return words[index];
  }
  if (precedesQuantity(words[index - 1])) {
    const isInObject =
      pattern.isSeparable ||
      (pattern.startsWithVerb && DETERMINERS.has(words[index - 1]?.key ?? ''));
    return isInObject ? words[index] : undefined;
  }
  const isJoined =
    separator === ','
      ? !pattern.startsWithVerb &&
        !pattern.isPassive &&
        pattern.elements.length >= MIN_LENGTH_WITH_COMMA
      : pattern.contentWordCount > 1 && /^['"‘’“”]$/.test(separator);
  return isJoined ? words[index] : undefined;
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
    end <= maxEnd &&
    getWord(attempt, end - 1) &&
    isModifier(attempt, element, end - 1);
    end++
  ) {
    const indexes = matchWord(attempt, element, elementIndex, end);
    if (indexes) {
      return indexes;
    }
  }
  return null;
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
    if (indexes && canFillGap(element, attempt.words, index, end)) {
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
  const isOptional =
    element.isOptional || canOmitGap(attempt, elementIndex, index);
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
