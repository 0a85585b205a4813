import {startsEstimate, startsFixedPhrase} from './fixedPhrases';
import {
  getNextWord,
  getPreviousWord,
  getPreviousWords,
  hasGap,
  isFollowedByObject,
  isPassive,
} from './grammar';
import type {Pattern} from './pattern';
import type {Word} from './sentenceAnalyzer';
import {AMBIGUOUS_PARTICLES, OBJECT_PRONOUNS, TIME_NOUNS} from './wordClasses';

/** Enough for "what website did you" before a verb. */
const MAX_FRONTED_OBJECT_DISTANCE = 6;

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
