import {type Level, LEVELS, splitLikelyMeanings} from '@phrasetrail/corpus';

import {findDataSenses} from '../lexicon/dataSenses';
import {memoize} from '../lexicon/memoize';
import type {Lexicon, WordSense} from '../lexicon/types';
import {getLevelNumber} from './level';
import {applyWeight, getFitPoints, getUsefulness} from './usefulness';

export type UsefulnessScorer = ReturnType<typeof createUsefulnessScorer>;

/** A lemma with the meaning that an Occurrence stores for it. */
export interface LemmaUse {
  lemma: string;
  meaningEn: string | null;
}

const SECONDARY_SENSE_POINTS = 24;
const LITERARY_SENSE_WEIGHT = 0.6;
const KNOWN_SENSE_WEIGHT = 0.3;
/** Enough to favor surer entries in a long text, and not weaker ones in a short text. */
const UNCERTAIN_SENSE_WEIGHT = 0.85;

export function createUsefulnessScorer(lexicon: Lexicon) {
  const lemmaScorers = new Map(
    LEVELS.map(level => [
      level,
      memoize(lemma => getUsefulness(lexicon, lemma, level)),
    ]),
  );
  const listDataSenses = memoize(lemma => findDataSenses(lexicon, lemma));

  function getLevelDistance(sense: WordSense, level: Level): number {
    return (sense.level ?? 0) - getLevelNumber(level);
  }

  function scoreLemma(lemma: string, level: Level): number {
    return lemmaScorers.get(level)?.(lemma) ?? 0;
  }

  /** Returns the secondary senses of `lemma` that are above `level`. */
  function listSecondarySenses(lemma: string, level: Level): WordSense[] {
    return listDataSenses(lemma).filter(
      sense => sense.secondary && getLevelDistance(sense, level) > 0,
    );
  }

  /** A meaning that joins two likely senses has none. */
  function findSecondarySense({lemma, meaningEn}: LemmaUse, level: Level) {
    return listSecondarySenses(lemma, level).find(
      ({synset}) => synset.definition === meaningEn,
    );
  }

  function isLiterary({lemma, meaningEn}: LemmaUse): boolean {
    const definitions = splitLikelyMeanings(meaningEn ?? '');
    return listDataSenses(lemma).some(
      ({register, synset}) =>
        register === 'literary' && definitions.includes(synset.definition),
    );
  }

  /** Tells whether the likeliest sense of `use` is within `level`, and easier than the sense that gives its entry a level. */
  function isKnownSense({lemma, meaningEn}: LemmaUse, level: Level): boolean {
    const [definition] = splitLikelyMeanings(meaningEn ?? '');
    const sense = listDataSenses(lemma).find(
      ({synset}) => synset.definition === definition,
    );
    return (
      sense !== undefined &&
      getLevelDistance(sense, level) <= 0 &&
      (sense.level ?? 0) < (lexicon.findEntry(lemma)?.level ?? 0)
    );
  }

  /** The ranker can miss a literary sense, because it is rare and has few cues. */
  function isUncertain({lemma, meaningEn}: LemmaUse): boolean {
    return (
      splitLikelyMeanings(meaningEn ?? '').length > 1 ||
      listDataSenses(lemma).some(({register}) => register === 'literary')
    );
  }

  function getSenseWeight(use: LemmaUse, level: Level): number {
    if (isKnownSense(use, level)) {
      return KNOWN_SENSE_WEIGHT;
    }
    if (isLiterary(use)) {
      return LITERARY_SENSE_WEIGHT;
    }
    return isUncertain(use) ? UNCERTAIN_SENSE_WEIGHT : 1;
  }

  /** Returns 0 if `use` is not a suggestion at `level`. The phone adds points for its count. */
  function scoreUse(use: LemmaUse, level: Level): number {
    const sense = findSecondarySense(use, level);
    const points = Math.max(
      scoreLemma(use.lemma, level),
      sense
        ? getFitPoints(getLevelDistance(sense, level)) + SECONDARY_SENSE_POINTS
        : 0,
    );
    return points > 0 ? applyWeight(points, getSenseWeight(use, level)) : 0;
  }

  return {scoreLemma, listSecondarySenses, findSecondarySense, scoreUse};
}
