import {getPreviousWord, getPreviousWords, isFollowedByObject} from './grammar';
import type {Word} from './sentenceAnalyzer';
import {createWordSet, TIME_NOUNS} from './wordClasses';

/** Enough for "what kind of motor oil should I really" before a verb. */
const MAX_FRONTED_OBJECT_DISTANCE = 10;

const PERSONAL_SUBJECTS = createWordSet('i you he she we they');
const INTERROGATIVE_DETERMINERS = createWordSet('what which many much');
const FRONTED_PRONOUNS = createWordSet(
  'what whatever something anything everything nothing',
);
/** Nouns that a clause can follow without lacking its object: "the way we moved on". */
const ADVERBIAL_NOUNS = createWordSet('way reason fact end');
const SUBORDINATORS = createWordSet(
  'after as because before if once since until when whenever while',
);
const IRREGULAR_PARTICIPLE = /(en|wn)$/;
/** Forms that cannot be a passive or an imperative. */
const ACTIVE_FORM = /(ing|s|^took|^threw)$/;
/** Words that start an object more often than a place: "put in some salt", "put in a new pump". */
const ADDITION_WORDS = createWordSet('some more few new extra another couple');

/** Returns the words before a verb, the nearest first, without auxiliaries, adverbs and "that". */
function listEarlierWords(words: Word[], verbIndex: number): Word[] {
  return getPreviousWords(words, verbIndex, MAX_FRONTED_OBJECT_DISTANCE).filter(
    ({tag, key}) =>
      tag !== 'AUX' && tag !== 'ADV' && key !== 'that' && key !== 'else',
  );
}

/** Tells whether the verb's clause follows an introductory phrase without a comma: "at the hotel we checked in". */
function followsIntroduction(words: Word[], verbIndex: number): boolean {
  const earlierWords = getPreviousWords(
    words,
    verbIndex,
    MAX_FRONTED_OBJECT_DISTANCE,
  );
  return (
    earlierWords.at(-1)?.tag === 'ADP' ||
    earlierWords.some(({key}) => SUBORDINATORS.has(key))
  );
}

/** Tells whether an object precedes the verb's subject: "the trip we went on", "what kind of oil do I put on". */
export function hasFrontedNoun(words: Word[], verbIndex: number): boolean {
  const [subject, noun, ...earlierWords] = listEarlierWords(words, verbIndex);
  if (
    !PERSONAL_SUBJECTS.has(subject?.key ?? '') ||
    noun?.tag !== 'NOUN' ||
    TIME_NOUNS.has(noun.lemma) ||
    ADVERBIAL_NOUNS.has(noun.key) ||
    followsIntroduction(words, verbIndex)
  ) {
    return false;
  }
  return (
    earlierWords.slice(0, 2).some(({key}) => key === 'the') ||
    earlierWords.slice(0, 4).some(({key}) => INTERROGATIVE_DETERMINERS.has(key))
  );
}

/** Tells whether a pronoun before the verb is its object: "what can I take", "nothing to add". */
export function hasFrontedPronoun(words: Word[], verbIndex: number): boolean {
  const [first, second] = listEarlierWords(words, verbIndex);
  return first?.key === 'to'
    ? FRONTED_PRONOUNS.has(second?.key ?? '')
    : first?.tag === 'PRON' && FRONTED_PRONOUNS.has(second?.key ?? '');
}

/** Accepts a passive without its auxiliary ("pictures taken on my phone"), but not "has the firm taken over". */
export function isReducedPassive(words: Word[], verbIndex: number): boolean {
  const {key = '', lemma} = words[verbIndex] ?? {};
  return (
    key !== lemma &&
    IRREGULAR_PARTICIPLE.test(key) &&
    /^(NOUN|PROPN)$/.test(getPreviousWord(words, verbIndex)?.tag ?? '') &&
    getPreviousWords(words, verbIndex, MAX_FRONTED_OBJECT_DISTANCE).at(-1)
      ?.lemma !== 'have'
  );
}

/** Tells whether the noun phrase after a verb and its particle must be the verb's object, unlike in "fish to put in a tank". */
export function needsFollowingObject(
  words: Word[],
  [verbIndex = 0, particleIndex = 0]: number[],
): boolean {
  if (
    particleIndex > verbIndex + 1 ||
    !isFollowedByObject(words, particleIndex)
  ) {
    return false;
  }
  const [first, second] = listEarlierWords(words, verbIndex);
  switch (first?.tag) {
    case 'PART':
      return second?.tag === 'VERB';
    case 'PRON':
      return second?.tag !== 'NOUN' || TIME_NOUNS.has(second.lemma);
    case 'NOUN':
    case 'PROPN':
      return true;
    default:
      return (
        ACTIVE_FORM.test(words[verbIndex]?.key ?? '') ||
        words
          .slice(particleIndex + 1, particleIndex + 3)
          .some(({key}) => ADDITION_WORDS.has(key))
      );
  }
}
