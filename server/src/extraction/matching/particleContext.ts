import {startsEstimate, startsFixedPhrase} from './fixedPhrases';
import {
  hasFrontedNoun,
  hasFrontedPronoun,
  isReducedPassive,
} from './frontedObject';
import {
  getNextWord,
  getNextWords,
  hasGap,
  isFollowedByObject,
  isGerund,
  isPassive,
} from './grammar';
import {startsAdjunct} from './location';
import type {Pattern} from './pattern';
import type {Word} from './sentenceAnalyzer';
import {
  AMBIGUOUS_PARTICLES,
  createWordSet,
  OBJECT_PRONOUNS,
  POSSESSIVES,
  REFLEXIVES,
  VOCATIVES,
} from './wordClasses';

const QUESTION_WORDS = createWordSet(
  'what which whose whom who how whether where why',
);
const DEGREE_ADVERBS = createWordSet('very more most less really');
/** Verbs whose object often precedes a place with "in" or "on". */
const PLACEMENT_VERBS = createWordSet(
  'add bring carry put send take throw try type',
);

/** Accepts the objects of a preposition that start with no noun or determiner: "on building it", "on how", "in very cold water". */
function precedesClausalObject(words: Word[], index: number): boolean {
  const [first, second] = getNextWords(words, index, 2);
  if (!first) {
    return false;
  }
  return (
    QUESTION_WORDS.has(first.key) ||
    (isGerund(first) && first.key !== 'using') ||
    (first.tag === 'VERB' &&
      first.key.endsWith('ed') &&
      second?.tag === 'NOUN') ||
    (DEGREE_ADVERBS.has(first.key) && second?.tag === 'ADJ')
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
      hasFrontedNoun(words, verbIndex)
    );
  }
  if (!pattern.isSeparable) {
    return false;
  }
  if (
    isAmbiguous &&
    (startsAdjunct(words, index) ||
      (PLACEMENT_VERBS.has(words[verbIndex]?.lemma ?? '') &&
        (hasFrontedPronoun(words, verbIndex) ||
          hasFrontedNoun(words, verbIndex))))
  ) {
    return true;
  }
  // No object follows in "drop it off myself" and "turn it off guys".
  if (!isAmbiguous && (REFLEXIVES.has(nextKey) || VOCATIVES.has(nextKey))) {
    return false;
  }
  // A verb has one object, and a pronoun object precedes the particle.
  if (isAmbiguous || particle === 'off' || particle === 'down') {
    return (
      isSeparated ||
      isPassive(words, verbIndex) ||
      isReducedPassive(words, verbIndex) ||
      OBJECT_PRONOUNS.has(nextKey)
    );
  }
  // It starts a path in "threw it out the window", and continues a compound in "drives a pick up truck".
  return (
    isSeparated &&
    (nextTag === 'NOUN'
      ? words[index - 1]?.tag === 'NOUN'
      : nextKey === 'the' || POSSESSIVES.has(nextKey))
  );
}
