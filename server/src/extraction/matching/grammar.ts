import {MAX_ADVERBIAL_LENGTH, startsAdverbial} from './adverbials';
import type {Word} from './sentenceAnalyzer';
import {NOMINAL_TAGS, SUBJECT_PRONOUNS, TIME_NOUNS} from './wordClasses';

const QUANTITY = /^[$£€]?\d+([.,]\d+)*%?$/;
const DATE_OR_TIME = /^\d\d?[/:]\d/;

/** Returns the word before `index`, unless punctuation separates the two. */
export function getPreviousWord(words: Word[], index: number): Word | null {
  const word = words[index - 1];
  return word?.separator === '' ? word : null;
}

/** Returns the word after `index`, unless punctuation separates the two. */
export function getNextWord(words: Word[], index: number): Word | undefined {
  return words[index]?.separator === '' ? words[index + 1] : undefined;
}

/** Tells whether only a number in digits, which is no word, is between `word` and the next one. */
export function precedesQuantity(word?: Word): boolean {
  return QUANTITY.test(word?.separator ?? '');
}

/** Returns at most `count` words after `index`, up to the next punctuation. */
export function getNextWords(
  words: Word[],
  index: number,
  count: number,
): Word[] {
  let lastIndex = index;
  while (
    lastIndex < index + count &&
    (words[lastIndex]?.separator === '' || precedesQuantity(words[lastIndex]))
  ) {
    lastIndex++;
  }
  return words.slice(index + 1, lastIndex + 1);
}

/** Returns the words between the previous punctuation and `index`, at most `count` and the nearest first. */
export function getPreviousWords(
  words: Word[],
  index: number,
  count: number,
): Word[] {
  let firstIndex = index;
  while (firstIndex > index - count && getPreviousWord(words, firstIndex)) {
    firstIndex--;
  }
  return words.slice(firstIndex, index).reverse();
}

export function isSubjectPronoun({key}: Word): boolean {
  return (
    SUBJECT_PRONOUNS.has(key) ||
    /'(m|re|ve|ll|d)$|^(it|that|there|he|she)'s$/.test(key)
  );
}

/** Accepts a plural noun or a verb in the third person singular. */
export function isSForm({key, baseForms}: Word): boolean {
  return key.endsWith('s') && baseForms.some(form => form !== key);
}

export function isGerund({key, baseForms}: Word): boolean {
  return key.endsWith('ing') && baseForms.length > 0;
}

export function isCapitalized({text, startsUppercase}: Word): boolean {
  return startsUppercase && !/^I(['’]|$)/.test(text);
}

export function isName(words: Word[], index: number): boolean {
  const word = words[index];
  if (!word || !isCapitalized(word)) {
    return false;
  }
  const previous = words[index - 1];
  const startsSentence =
    !previous ||
    (/[.!?:"“‘]/.test(previous.separator) && !isCapitalized(previous));
  const next = getNextWord(words, index);
  if (!startsSentence || (next && isCapitalized(next))) {
    return true;
  }
  // The tagger can mark rare words as names here, as in "Meticulous planning".
  return word.tag === 'PROPN' && next?.tag !== 'NOUN' && next?.tag !== 'DET';
}

export function isPassive(words: Word[], index: number): boolean {
  let auxiliaryIndex = index;
  while (getPreviousWord(words, auxiliaryIndex)?.tag === 'ADV') {
    auxiliaryIndex--;
  }
  const forms = getPreviousWord(words, auxiliaryIndex)?.forms ?? [];
  return (
    (forms.includes('be') || forms.includes('get')) &&
    !words[index]?.key.endsWith('ing')
  );
}

/** Finds the next clause in unpunctuated text: "took it off it was tight". */
function startsClause(first: Word, second?: Word): boolean {
  return (
    isSubjectPronoun(first) ||
    (/^(it|you|this|that)$/.test(first.key) && second?.tag === 'AUX') ||
    (first.key === 'you' && second?.key === 'know')
  );
}

export function isFollowedByObject(words: Word[], index: number): boolean {
  const separator = words[index]?.separator ?? '';
  const nextWords = getNextWords(words, index, MAX_ADVERBIAL_LENGTH);
  const [first, second] = nextWords;
  if (!first) {
    return /^[\d$£“‘]/.test(separator) && !DATE_OR_TIME.test(separator);
  }
  if (separator !== '') {
    return !TIME_NOUNS.has(first.lemma);
  }
  const startsNounPhrase =
    first.tag === 'ADJ'
      ? ['ADJ', 'NOUN', 'PROPN'].includes(second?.tag ?? '') &&
        second?.key !== 'enough'
      : NOMINAL_TAGS.has(first.tag);
  return (
    startsNounPhrase &&
    !isGerund(first) &&
    !startsAdverbial(nextWords) &&
    !startsClause(first, second)
  );
}

/** Tells whether words or digits separate a verb from its particle. */
export function hasGap(
  words: Word[],
  verbIndex: number,
  particleIndex: number,
): boolean {
  return particleIndex > verbIndex + 1 || precedesQuantity(words[verbIndex]);
}

/** Tells whether a verb has an object before its particle, after it, or as its passive subject. */
export function hasObject(
  words: Word[],
  verbIndex: number,
  particleIndex: number,
): boolean {
  return (
    hasGap(words, verbIndex, particleIndex) ||
    isFollowedByObject(words, particleIndex) ||
    isPassive(words, verbIndex)
  );
}

export function isFollowedByNumber(words: Word[], index: number): boolean {
  return (
    /^[\d$£]/.test(words[index]?.separator ?? '') ||
    getNextWord(words, index)?.tag === 'NUM'
  );
}

/** Returns the index after the noun phrase that follows `index`, or null without one. */
export function findObjectEnd(words: Word[], index: number): number | null {
  let lastIndex = index;
  let [next] = getNextWords(words, index, 1);
  while (next && (NOMINAL_TAGS.has(next.tag) || next.tag === 'ADJ')) {
    next = getNextWord(words, ++lastIndex);
  }
  return isFollowedByObject(words, index) ? lastIndex + 1 : null;
}

/** Returns the noun phrase that follows `index`, which is empty without one. */
export function listObjectWords(words: Word[], index: number): Word[] {
  return words.slice(index + 1, findObjectEnd(words, index) ?? 0);
}
