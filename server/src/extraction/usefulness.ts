import type {Level} from '@phrasetrail/corpus';

import type {Lexicon, LexiconEntry} from '../lexicon/types';
import {getLevelNumber, getWordDifficulty} from './level';
import {BASIC_EXPRESSIONS} from './wordLists';

/** For an item one level above the learner's. Each further level costs `FIT_POINTS_PER_LEVEL`. */
const MAX_FIT_POINTS = 30;
const FIT_POINTS_PER_LEVEL = 4;
/** An item at or below the learner's level may well be known already. */
const EASY_PENALTY = 8;

const MAX_FREQUENCY_POINTS = 16;
const COMMON_WORD_RANK = 4000;
const RARE_WORD_RANK = 30_000;
const POINTS_PER_EXAM_TAG = 3;

const EXPRESSION_POINTS = 28;
const LITERARY_PENALTY = 10;
/** The whole score of an expression without a level, whose match and gloss are less reliable. */
const LONG_TAIL_POINTS = 12;

const PARTICLE =
  / (up|down|off|out|over|away|back|across|through|forward|after|into|in)\b/;

function getFitPoints(levelDistance: number): number {
  const points =
    MAX_FIT_POINTS - FIT_POINTS_PER_LEVEL * Math.abs(levelDistance - 1);
  return levelDistance > 0 ? points : points - EASY_PENALTY;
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
    POINTS_PER_EXAM_TAG * entry.examTags.length
  );
}

/** Learners master idioms and verbs with a particle later than the words of the same exam. */
function getMinLevelDistance({kind, lemma}: LexiconEntry): number {
  if (kind === 'idiom' || (kind === 'phrasalVerb' && PARTICLE.test(lemma))) {
    return -1;
  }
  return 0;
}

function scoreExpression(
  entry: LexiconEntry,
  learnerLevelNumber: number,
): number {
  if (BASIC_EXPRESSIONS.has(entry.lemma)) {
    return 0;
  }
  if (!entry.level) {
    return LONG_TAIL_POINTS;
  }
  const levelDistance = entry.level - learnerLevelNumber;
  if (levelDistance < getMinLevelDistance(entry)) {
    return 0;
  }
  const penalty = entry.register === 'literary' ? LITERARY_PENALTY : 0;
  return getFitPoints(levelDistance) + EXPRESSION_POINTS - penalty;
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
    ? scoreExpression(entry, getLevelNumber(level))
    : scoreWord(lexicon, entry, getLevelNumber(level));
}
