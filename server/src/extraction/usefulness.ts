import type {Level} from '@phrasetrail/corpus';

import type {Lexicon, LexiconEntry} from '../lexicon/types';
import {getLevelNumber, getWordDifficulty} from './level';
import {BASIC_EXPRESSIONS} from './wordLists';

/** For an item one level above the learner's. Each further level costs `FIT_POINTS_PER_LEVEL`. */
const MAX_FIT_POINTS = 30;
const FIT_POINTS_PER_LEVEL = 4;
/** The cost of each easier level, whose items may well be known already. */
const FIT_POINTS_PER_EASIER_LEVEL = 21;

/** Penalties lower a suggestion's rank, but never withdraw it. */
const MIN_SUGGESTION_POINTS = 1;

const MAX_FREQUENCY_POINTS = 16;
const COMMON_WORD_RANK = 4000;
const RARE_WORD_RANK = 30_000;
const POINTS_PER_EXAM_TAG = 3;
/** For a headword that is also a form of another word ("editing"). */
const INFLECTION_PENALTY = 9;
/** For a word that the learner can guess from a known one ("flexibility"). */
const DERIVATION_PENALTY = 18;
/** Regular affixes, each with its replacement. Short stems match by chance ("entity", "banner"). */
const DERIVATIONS: [RegExp, string][] = [
  [/(?<=.{5})(ity|ment|er|ful|less|ion|al)$/, ''],
  [/(?<=.{5})(ity|er|ion|ation|al)$/, 'e'],
  [/bility$/, 'ble'],
  [/(?<=.{5})ication$/, 'y'],
  [/(?<=.{4})(worthy|like|hood|ship)$/, ''],
  [/^(un|non)(?=.{5})/, ''],
];

const EXPRESSION_POINTS = 28;
const LITERARY_PENALTY = 10;
/** The whole score of an expression without a level, whose match and gloss are less reliable. */
const LONG_TAIL_POINTS = 12;

const LITERAL_USE_PENALTY = 20;
/** For an idiom with a literal reading that its cues do not always reject ("up in the air"). */
const AMBIGUITY_PENALTY = 8;
const MAX_AMBIGUOUS_WORD_RANK = 300;
const IDIOMATIC_PARTICLE =
  / (up|down|off|out|over|across|through|forward|after|into)\b/;

function getFitPoints(levelDistance: number): number {
  const pointsPerLevel =
    levelDistance > 0 ? FIT_POINTS_PER_LEVEL : FIT_POINTS_PER_EASIER_LEVEL;
  return MAX_FIT_POINTS - pointsPerLevel * Math.abs(levelDistance - 1);
}

function getFrequencyPoints(frequencyRank: number): number {
  const share =
    Math.log(RARE_WORD_RANK / frequencyRank) /
    Math.log(RARE_WORD_RANK / COMMON_WORD_RANK);
  return Math.round(MAX_FREQUENCY_POINTS * Math.min(Math.max(share, 0), 1));
}

function isDerivedFromKnownWord(
  lexicon: Lexicon,
  lemma: string,
  learnerLevelNumber: number,
): boolean {
  return DERIVATIONS.some(
    ([affix, text]) =>
      affix.test(lemma) &&
      getWordDifficulty(lexicon, lemma.replace(affix, text)).levelNumber <=
        learnerLevelNumber,
  );
}

function scoreWord(
  lexicon: Lexicon,
  entry: LexiconEntry,
  learnerLevelNumber: number,
): number {
  const {levelNumber, frequencyRank} = getWordDifficulty(lexicon, entry.lemma);
  if (levelNumber <= learnerLevelNumber) {
    return 0;
  }
  const points =
    getFitPoints(levelNumber - learnerLevelNumber) +
    getFrequencyPoints(frequencyRank) +
    POINTS_PER_EXAM_TAG * entry.examTags.length -
    (lexicon.findBaseForms(entry.lemma).length > 0 ? INFLECTION_PENALTY : 0) -
    (isDerivedFromKnownWord(lexicon, entry.lemma, learnerLevelNumber)
      ? DERIVATION_PENALTY
      : 0);
  return Math.max(points, MIN_SUGGESTION_POINTS);
}

function listWordDifficulties(lexicon: Lexicon, lemma: string) {
  return lemma
    .split(' ')
    .map(word => getWordDifficulty(lexicon, word.replace(/(n't|'s)$/, '')));
}

function isIdiomatic({kind, lemma}: LexiconEntry): boolean {
  return kind === 'phrasalVerb'
    ? IDIOMATIC_PARTICLE.test(lemma)
    : kind === 'idiom';
}

/** True for a basic verb with a preposition ("speak of"), and for very common words ("have a point"). */
function isOftenLiteral(lexicon: Lexicon, entry: LexiconEntry): boolean {
  if (isIdiomatic(entry)) {
    return false;
  }
  const words = listWordDifficulties(lexicon, entry.lemma);
  return entry.kind === 'phrasalVerb'
    ? words[0]?.levelNumber === 1
    : words.every(word => word.frequencyRank <= MAX_AMBIGUOUS_WORD_RANK);
}

function isAmbiguousIdiom(
  lexicon: Lexicon,
  {kind, lemma}: LexiconEntry,
): boolean {
  return (
    kind === 'idiom' &&
    lexicon.findPatterns(lemma).some(({literalCues}) => literalCues !== '')
  );
}

function scoreExpression(
  lexicon: Lexicon,
  entry: LexiconEntry,
  learnerLevelNumber: number,
): number {
  const {lemma, kind, level, register} = entry;
  if (BASIC_EXPRESSIONS.has(lemma)) {
    return 0;
  }
  if (level === null) {
    const hasOnlyBasicWords = listWordDifficulties(lexicon, lemma).every(
      word => word.levelNumber === 1,
    );
    return kind === 'expression' && hasOnlyBasicWords ? 0 : LONG_TAIL_POINTS;
  }
  const levelDistance = level - learnerLevelNumber;
  // Learners master idiomatic expressions later than the words of the same exam.
  if (levelDistance < (isIdiomatic(entry) ? -1 : 1)) {
    return 0;
  }
  return (
    getFitPoints(levelDistance) +
    EXPRESSION_POINTS -
    (isOftenLiteral(lexicon, entry) ? LITERAL_USE_PENALTY : 0) -
    (isAmbiguousIdiom(lexicon, entry) ? AMBIGUITY_PENALTY : 0) -
    (register === 'literary' ? LITERARY_PENALTY : 0)
  );
}

/** Returns 0 if `lemma` is not a suggestion at `level`. The phone adds points for its count. */
export function getUsefulness(
  lexicon: Lexicon,
  lemma: string,
  level: Level,
): number {
  const entry = lexicon.findEntry(lemma);
  if (!entry) {
    return 0;
  }
  return lemma.includes(' ')
    ? scoreExpression(lexicon, entry, getLevelNumber(level))
    : scoreWord(lexicon, entry, getLevelNumber(level));
}
