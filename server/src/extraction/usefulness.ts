import type {Level} from '@phrasetrail/corpus';

import type {Lexicon, LexiconEntry} from '../lexicon/types';
import {
  getExpressionLevel,
  getLevelNumber,
  getWordDifficulty,
  listRelatedLemmas,
} from './level';
import {getListWeight, GUESSABLE_WEIGHT} from './rankingLists';
import {isFormedFromKnownWords} from './wordFormation';
import {BASIC_EXPRESSIONS} from './wordLists';

/** For an item one level above the learner's. Each further level costs `FIT_POINTS_PER_LEVEL`. */
const MAX_FIT_POINTS = 30;
const FIT_POINTS_PER_LEVEL = 3;
/** The cost of each easier level, whose items may well be known already. */
const FIT_POINTS_PER_EASIER_LEVEL = 22;

/** Weights lower a suggestion's rank, but never withdraw it. */
const MIN_SUGGESTION_POINTS = 1;

const WORD_POINTS = 14;
const MAX_FREQUENCY_POINTS = 10;
const COMMON_WORD_RANK = 4000;
const RARE_WORD_RANK = 30_000;
const POINTS_PER_EXAM_TAG = 2;
/** For a headword that is also a form of another word ("editing"). */
const INFLECTION_PENALTY = 6;

const EXPRESSION_POINTS = 31;
/** For an idiom with a literal reading that its cues do not always reject ("break the ice"). */
const AMBIGUITY_PENALTY = 8;
/** The whole score of an expression without a level, whose match and gloss are less reliable. */
const LONG_TAIL_POINTS = 10;
/** The factor of a part's score that such an expression gets instead, if the result is higher. */
const LONG_TAIL_PART_WEIGHT = 0.5;

const IDIOMATIC_PARTICLE =
  / (up|down|off|out|over|across|through|forward|after|into)\b/;

export function getFitPoints(levelDistance: number): number {
  const pointsPerLevel =
    levelDistance > 0 ? FIT_POINTS_PER_LEVEL : FIT_POINTS_PER_EASIER_LEVEL;
  return MAX_FIT_POINTS - pointsPerLevel * Math.abs(levelDistance - 1);
}

function getFrequencyPoints(frequencyRank: number): number {
  const share =
    Math.log(RARE_WORD_RANK / frequencyRank) /
    Math.log(RARE_WORD_RANK / COMMON_WORD_RANK);
  return MAX_FREQUENCY_POINTS * Math.min(Math.max(share, 0), 1);
}

export function applyWeight(points: number, weight: number): number {
  return Math.max(Math.round(points * weight), MIN_SUGGESTION_POINTS);
}

function getWordWeight(
  lexicon: Lexicon,
  lemma: string,
  learnerLevelNumber: number,
): number {
  const isKnown = (word: string) =>
    getWordDifficulty(lexicon, word).levelNumber <= learnerLevelNumber;
  return isFormedFromKnownWords(lemma, isKnown)
    ? GUESSABLE_WEIGHT
    : Math.min(...listRelatedLemmas(lexicon, lemma).map(getListWeight));
}

function scoreWord(
  lexicon: Lexicon,
  {lemma, examTags}: LexiconEntry,
  learnerLevelNumber: number,
): number {
  const {levelNumber, frequencyRank} = getWordDifficulty(lexicon, lemma);
  if (levelNumber <= learnerLevelNumber) {
    return 0;
  }
  const points =
    getFitPoints(levelNumber - learnerLevelNumber) +
    WORD_POINTS +
    getFrequencyPoints(frequencyRank) +
    POINTS_PER_EXAM_TAG * examTags.length -
    (lexicon.findBaseForms(lemma).length > 0 ? INFLECTION_PENALTY : 0);
  return applyWeight(points, getWordWeight(lexicon, lemma, learnerLevelNumber));
}

/** Its match displaces those of its parts: "platter" in "on a platter", "from scratch" in "start from scratch". */
function scoreLongTailExpression(
  lexicon: Lexicon,
  {lemma, kind}: LexiconEntry,
  learnerLevelNumber: number,
): number {
  const words = lemma.split(' ').map(word => word.replace(/(n't|'s)$/, ''));
  const partScores = [...words, lemma.replace(/^\S+ /, '')].map(part =>
    scoreLemma(lexicon, part, learnerLevelNumber),
  );
  const points = Math.round(Math.max(...partScores) * LONG_TAIL_PART_WEIGHT);
  if (points > LONG_TAIL_POINTS) {
    return points;
  }
  const hasOnlyBasicWords = words.every(
    word => getWordDifficulty(lexicon, word).levelNumber === 1,
  );
  return kind === 'expression' && hasOnlyBasicWords ? 0 : LONG_TAIL_POINTS;
}

function isIdiomatic({kind, lemma}: LexiconEntry): boolean {
  return kind === 'phrasalVerb'
    ? IDIOMATIC_PARTICLE.test(lemma)
    : kind === 'idiom';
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
  const {lemma} = entry;
  if (BASIC_EXPRESSIONS.has(lemma)) {
    return 0;
  }
  const level = getExpressionLevel(entry);
  if (level === null) {
    return scoreLongTailExpression(lexicon, entry, learnerLevelNumber);
  }
  const levelDistance = level - learnerLevelNumber;
  // Learners master idiomatic expressions later than the words of the same exam.
  if (levelDistance < (isIdiomatic(entry) ? -1 : 1)) {
    return 0;
  }
  const points =
    getFitPoints(levelDistance) +
    EXPRESSION_POINTS -
    (isAmbiguousIdiom(lexicon, entry) ? AMBIGUITY_PENALTY : 0);
  return applyWeight(points, getListWeight(lemma));
}

function scoreLemma(
  lexicon: Lexicon,
  lemma: string,
  learnerLevelNumber: number,
): number {
  const entry = lexicon.findEntry(lemma);
  if (!entry) {
    return 0;
  }
  return lemma.includes(' ')
    ? scoreExpression(lexicon, entry, learnerLevelNumber)
    : scoreWord(lexicon, entry, learnerLevelNumber);
}

/** Returns 0 if `lemma` in its usual senses is not a suggestion at `level`. */
export function getUsefulness(
  lexicon: Lexicon,
  lemma: string,
  level: Level,
): number {
  return scoreLemma(lexicon, lemma, getLevelNumber(level));
}
