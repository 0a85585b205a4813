import {startsEstimate, startsFixedPhrase} from './fixedPhrases';
import {
  getNextWord,
  getNextWords,
  getPreviousWord,
  getPreviousWords,
  hasGap,
  isFollowedByObject,
  isPassive,
} from './grammar';
import type {Pattern} from './pattern';
import type {Word} from './sentenceAnalyzer';
import {
  AMBIGUOUS_PARTICLES,
  createWordSet,
  OBJECT_PRONOUNS,
  TIME_NOUNS,
} from './wordClasses';

/** Enough for "what website did you" before a verb. */
const MAX_FRONTED_OBJECT_DISTANCE = 6;

const QUESTION_WORDS = createWordSet(
  'what which whose whom who how whether where why',
);
const DEGREE_ADVERBS = createWordSet('very more most less really');
const IRREGULAR_PARTICIPLE = /(en|wn)$/;

/** Tells whether an object precedes the verb's subject: "the trip we went on", "which site did you go on". */
function hasFrontedObject(words: Word[], verbIndex: number): boolean {
  const [subject, ...earlierWords] = getPreviousWords(
    words,
    verbIndex,
    MAX_FRONTED_OBJECT_DISTANCE,
  ).filter(({tag, key}) => tag !== 'AUX' && key !== 'that');
  const [noun, ...modifiers] = earlierWords;
  return (
    /^(i|you|he|she|we|they)$/.test(subject?.key ?? '') &&
    noun?.tag === 'NOUN' &&
    !TIME_NOUNS.has(noun.lemma) &&
    !/^(way|reason|fact|end)$/.test(noun.key) &&
    modifiers.slice(0, 2).some(({key}) => /^(the|what|which)$/.test(key))
  );
}

/** Tells whether a pronoun before the verb is its object: "what can I take", "nothing to add". */
function hasFrontedPronoun(words: Word[], verbIndex: number): boolean {
  const [first, second] = getPreviousWords(
    words,
    verbIndex,
    MAX_FRONTED_OBJECT_DISTANCE,
  ).filter(({tag}) => tag !== 'AUX');
  return first?.key === 'to'
    ? /^(what|(some|any|no)thing)$/.test(second?.key ?? '')
    : first?.tag === 'PRON' && second?.key === 'what';
}

/** Accepts a passive without its auxiliary: "pictures taken on my phone". */
function isReducedPassive(words: Word[], verbIndex: number): boolean {
  const {key = '', lemma} = words[verbIndex] ?? {};
  return (
    key !== lemma &&
    IRREGULAR_PARTICIPLE.test(key) &&
    getPreviousWord(words, verbIndex)?.tag === 'NOUN'
  );
}

/** Accepts the objects of a preposition that start with no noun or determiner: "on building it", "on how", "in very cold water". */
function precedesClausalObject(words: Word[], index: number): boolean {
  const [first, second] = getNextWords(words, index, 2);
  if (!first) {
    return false;
  }
  return (
    QUESTION_WORDS.has(first.key) ||
    (first.key.endsWith('ing') &&
      first.baseForms.length > 0 &&
      first.key !== 'using') ||
    (first.tag === 'VERB' &&
      first.key.endsWith('ed') &&
      second?.tag === 'NOUN') ||
    (DEGREE_ADVERBS.has(first.key) && second?.tag === 'ADJ')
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
  const [first, second] = getPreviousWords(
    words,
    verbIndex,
    MAX_FRONTED_OBJECT_DISTANCE,
  ).filter(({tag, key}) => tag !== 'AUX' && tag !== 'ADV' && key !== 'that');
  switch (first?.tag) {
    case 'PART':
      return second?.tag === 'VERB';
    case 'PRON':
      return second?.tag !== 'NOUN';
    case 'NOUN':
    case 'PROPN':
      return true;
    default:
      return words[verbIndex]?.key.endsWith('ing') ?? false;
  }
}

/** Tells whether the word at `index` belongs to a noun phrase, and not to the verb at `verbIndex`. */
export function isPreposition(
  pattern: Pattern,
  words: Word[],
  verbIndex: number,
  index: number,
): boolean {
  const particle = words[index]?.key ?? '';
  const {key: nextKey = '', tag: nextTag} = getNextWord(words, index) ?? {};
  const isAmbiguous = AMBIGUOUS_PARTICLES.has(particle);
  const isSeparated = hasGap(words, verbIndex, index);
  if (
    isAmbiguous &&
    (startsEstimate(pattern, words, index) ||
      startsFixedPhrase(pattern, words, index))
  ) {
    return true;
  }
  if (
    isAmbiguous &&
    pattern.isSeparable &&
    (isSeparated || isPassive(words, verbIndex)) &&
    precedesClausalObject(words, index)
  ) {
    return true;
  }
  if (!isFollowedByObject(words, index)) {
    return (
      (particle === 'on' || particle === 'in') &&
      (pattern.isSeparable ? isSeparated : pattern.isIntransitive) &&
      hasFrontedObject(words, verbIndex)
    );
  }
  if (!pattern.isSeparable) {
    return false;
  }
  // A verb has one object, and a pronoun object precedes the particle.
  if (isAmbiguous || particle === 'off' || particle === 'down') {
    return (
      isSeparated ||
      isPassive(words, verbIndex) ||
      isReducedPassive(words, verbIndex) ||
      OBJECT_PRONOUNS.has(nextKey) ||
      (isAmbiguous && hasFrontedPronoun(words, verbIndex))
    );
  }
  // The particle of "drives a pick up truck" is part of a compound.
  return isSeparated && nextTag === 'NOUN' && words[index - 1]?.tag === 'NOUN';
}
