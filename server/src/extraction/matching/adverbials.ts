import type {Word} from './sentenceAnalyzer';
import {
  CALENDAR_NOUNS,
  createWordSet,
  POSSESSIVES,
  TIME_NOUNS,
} from './wordClasses';

/** Enough for "a couple of days" and the word after it. */
export const MAX_ADVERBIAL_LENGTH = 5;

const DAY_ADVERBS = createWordSet('today tonight tomorrow yesterday');
const DEGREE_NOUNS = createWordSet('bit lot little');
const MODIFIER_TAGS = createWordSet('DET ADJ ADV NUM');
const OTHER_MODIFIERS = createWordSet('this that all one couple of');
/** "The day" is an adverbial only with one of these: "the other day", "the day before". */
const RELATIVE_TIME_WORDS = createWordSet(
  'next other same whole entire before after moment minute',
);

function isDay({key}: Word): boolean {
  return DAY_ADVERBS.has(key) || CALENDAR_NOUNS.has(key);
}

function isAdverbialHead(word: Word): boolean {
  return (
    isDay(word) || TIME_NOUNS.has(word.lemma) || DEGREE_NOUNS.has(word.key)
  );
}

function isModifier({key, tag}: Word): boolean {
  return (
    OTHER_MODIFIERS.has(key) ||
    (MODIFIER_TAGS.has(tag) && !POSSESSIVES.has(key))
  );
}

/** Tells whether `words` start with a noun phrase that is no object: "last Sunday", "a bit", "years ago". */
export function startsAdverbial(words: Word[]): boolean {
  const [first, second] = words;
  if (!first) {
    return false;
  }
  if (
    isDay(first) ||
    second?.key === 'ago' ||
    first.key === 'mid' ||
    (first.key === 'right' && /^(ADV|ADP)$/.test(second?.tag ?? '')) ||
    (first.key === 'one' && second?.key === 'by') ||
    (first.key === 'first' && second?.key === 'thing')
  ) {
    return true;
  }
  if (!isModifier(first)) {
    return false;
  }
  const headIndex = words.findLastIndex(
    (word, index) =>
      isAdverbialHead(word) && words.slice(0, index).every(isModifier),
  );
  const next = words[headIndex + 1];
  // The noun must end its phrase, unlike in "a day trip" and "a lot of trips".
  if (headIndex < 1 || next?.tag === 'NOUN' || next?.key === 'of') {
    return false;
  }
  return (
    first.key !== 'the' ||
    words.slice(1, headIndex + 2).some(({key}) => RELATIVE_TIME_WORDS.has(key))
  );
}
