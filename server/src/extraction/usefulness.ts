import type {Level} from '@phrasetrail/corpus';

import type {Lexicon, LexiconEntry} from '../lexicon/types';
import {getLevelNumber, getWordDifficulty} from './level';
import {BASIC_EXPRESSIONS} from './wordLists';

/** For an item one level above the learner's. Each further level costs `FIT_POINTS_PER_LEVEL`. */
const MAX_FIT_POINTS = 30;
const FIT_POINTS_PER_LEVEL = 4;
/** The cost of each easier level, whose items may well be known already. */
const FIT_POINTS_PER_EASIER_LEVEL = 14;

const MAX_FREQUENCY_POINTS = 16;
const COMMON_WORD_RANK = 4000;
const RARE_WORD_RANK = 30_000;
const POINTS_PER_EXAM_TAG = 3;
/** For a headword that is also a form of another word ("editing"). */
const INFLECTION_PENALTY = 12;

const EXPRESSION_POINTS = 28;
const LITERARY_PENALTY = 10;
/** The whole score of an expression without a level, whose match and gloss are less reliable. */
const LONG_TAIL_POINTS = 12;

/** For a basic verb with a preposition or a direction, which is often literal ("speak of"). */
const TRANSPARENT_VERB_PENALTY = 16;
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

function scoreWord(
  lexicon: Lexicon,
  entry: LexiconEntry,
  learnerLevelNumber: number,
): number {
  const {levelNumber, frequencyRank} = getWordDifficulty(lexicon, entry.lemma);
  if (levelNumber <= learnerLevelNumber) {
    return 0;
  }
  return (
    getFitPoints(levelNumber - learnerLevelNumber) +
    getFrequencyPoints(frequencyRank) +
    POINTS_PER_EXAM_TAG * entry.examTags.length -
    (lexicon.findBaseForms(entry.lemma).length > 0 ? INFLECTION_PENALTY : 0)
  );
}

function isBasicWord(lexicon: Lexicon, word: string): boolean {
  return getWordDifficulty(lexicon, word.replace(/'s$/, '')).levelNumber === 1;
}

function scoreExpression(
  lexicon: Lexicon,
  {lemma, kind, level, register}: LexiconEntry,
  learnerLevelNumber: number,
): number {
  if (BASIC_EXPRESSIONS.has(lemma)) {
    return 0;
  }
  const areWordsBasic = lemma
    .split(' ')
    .map(word => isBasicWord(lexicon, word));
  if (level === null) {
    const isPlain = kind === 'expression' && areWordsBasic.every(Boolean);
    return isPlain ? 0 : LONG_TAIL_POINTS;
  }
  const isVerb = kind === 'phrasalVerb';
  const isIdiomatic = isVerb
    ? IDIOMATIC_PARTICLE.test(lemma)
    : kind === 'idiom';
  const levelDistance = level - learnerLevelNumber;
  // Learners master idiomatic expressions later than the words of the same exam.
  if (levelDistance < (isIdiomatic ? -1 : 1)) {
    return 0;
  }
  const isTransparent = isVerb && !isIdiomatic && areWordsBasic[0];
  return (
    getFitPoints(levelDistance) +
    EXPRESSION_POINTS -
    (isTransparent ? TRANSPARENT_VERB_PENALTY : 0) -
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
