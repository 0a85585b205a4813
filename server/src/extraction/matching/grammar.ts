import type {Word} from './sentenceAnalyzer';
import {
  ADVERBIAL_NOUNS,
  CALENDAR_NOUNS,
  DAY_ADVERBS,
  DETERMINERS,
  OBJECT_PRONOUNS,
  POSSESSIVES,
  SUBJECT_PRONOUNS,
} from './wordClasses';

const NOMINAL_TAGS = new Set(['DET', 'PRON', 'NOUN', 'PROPN', 'NUM']);

/** Returns the word before `index`, unless punctuation separates the two. */
export function getPreviousWord(words: Word[], index: number): Word | null {
  const word = words[index - 1];
  return word?.separator === '' ? word : null;
}

/** Returns the word after `index`, unless punctuation separates the two. */
export function getNextWord(words: Word[], index: number): Word | undefined {
  return words[index]?.separator === '' ? words[index + 1] : undefined;
}

/** Returns at most `count` words after `index`, up to the next punctuation. */
function getNextWords(words: Word[], index: number, count: number): Word[] {
  let lastIndex = index;
  while (lastIndex < index + count && words[lastIndex]?.separator === '') {
    lastIndex++;
  }
  return words.slice(index + 1, lastIndex + 1);
}

function isSubjectPronoun({key}: Word): boolean {
  return SUBJECT_PRONOUNS.has(key) || /'(m|re|ve|ll|d)$|^it's$/.test(key);
}

function isPossessive({key}: Word): boolean {
  return POSSESSIVES.has(key) || key.endsWith("'s");
}

export function isCapitalized({text}: Word): boolean {
  return /^\p{Lu}/u.test(text) && !/^I(['’]|$)/.test(text);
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

/** Accepts "today", "last Sunday", "a bit", "three weeks ago" and "one by one". */
function startsAdverbial(first: Word, second?: Word, third?: Word): boolean {
  const isDay = (word?: Word) => CALENDAR_NOUNS.has(word?.key ?? '');
  return (
    DAY_ADVERBS.has(first.key) ||
    isDay(first) ||
    (first.key === 'one' && second?.key === 'by') ||
    [second?.key, third?.key].includes('times') ||
    (first.key !== 'the' &&
      !POSSESSIVES.has(first.key) &&
      (ADVERBIAL_NOUNS.has(second?.lemma ?? '') || isDay(second)))
  );
}

/** Finds the next clause in unpunctuated text: "took it off it was tight". */
function startsClause(first: Word, second?: Word): boolean {
  return (
    isSubjectPronoun(first) ||
    (/^(it|you|this|that)$/.test(first.key) && second?.tag === 'AUX')
  );
}

export function isFollowedByObject(words: Word[], index: number): boolean {
  const [first, second, third] = getNextWords(words, index, 3);
  if (!first) {
    return /^[\d$£“‘]/.test(words[index]?.separator ?? '');
  }
  const isGerund = first.key.endsWith('ing') && first.baseForms.length > 0;
  if (
    isGerund ||
    startsAdverbial(first, second, third) ||
    startsClause(first, second)
  ) {
    return false;
  }
  return first.tag === 'ADJ'
    ? ['ADJ', 'NOUN', 'PROPN'].includes(second?.tag ?? '')
    : NOMINAL_TAGS.has(first.tag);
}

/** Tells whether a verb has an object before its particle, after it, or as its passive subject. */
export function hasObject(
  words: Word[],
  verbIndex: number,
  particleIndex: number,
): boolean {
  return (
    particleIndex > verbIndex + 1 ||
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
  let next = getNextWord(words, lastIndex);
  while (next && (NOMINAL_TAGS.has(next.tag) || next.tag === 'ADJ')) {
    next = getNextWord(words, ++lastIndex);
  }
  return isFollowedByObject(words, index) ? lastIndex + 1 : null;
}

function isSimpleNounPhrase(words: Word[]): boolean {
  return words.every((word, index) => {
    const previous = words[index - 1];
    const isLast = index === words.length - 1;
    if (isSubjectPronoun(word) || (isLast && DETERMINERS.has(word.key))) {
      return false;
    }
    if (!previous || ['of', 'all', 'both'].includes(previous.key)) {
      return NOMINAL_TAGS.has(word.tag) || (word.tag === 'ADJ' && !isLast);
    }
    if (OBJECT_PRONOUNS.has(previous.key)) {
      return word.key === 'all' || word.key === 'both';
    }
    if (word.key === 'of') {
      return !isLast;
    }
    return (
      DETERMINERS.has(previous.key) ||
      ['NOUN', 'PROPN', 'NUM'].includes(word.tag) ||
      (word.tag === 'ADJ' && !isLast)
    );
  });
}

/** Accepts one noun phrase, or two joined by "and". */
export function isNounPhrase(words: Word[]): boolean {
  const andIndex = words.findIndex(({key}) => key === 'and');
  return andIndex > 0 && andIndex < words.length - 1
    ? isSimpleNounPhrase(words.slice(0, andIndex)) &&
        isSimpleNounPhrase(words.slice(andIndex + 1))
    : isSimpleNounPhrase(words);
}

/** Accepts "my", "Tom's" and "her old friend's". */
export function isPossessorPhrase(words: Word[]): boolean {
  const lastWord = words.at(-1);
  return (
    lastWord !== undefined &&
    isPossessive(lastWord) &&
    (words.length === 1 || isNounPhrase(words))
  );
}
