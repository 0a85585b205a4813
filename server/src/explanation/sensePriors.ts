import type {WordSense} from '../lexicon/types';

const DATA_ORDER_PENALTY = 0.3;
/** For the order among the senses of one part of speech. */
const WORD_GROUP_ORDER_PENALTY = 1;
const EXPRESSION_GROUP_ORDER_PENALTY = 0.6;
/** Later senses are about equally rare, and one grammar cue must suffice to select them. */
const MAX_GROUP_INDEX = 3;
const DATA_LEVEL_PENALTY = 0.2;
/** For a row whose equivalents have all of WordNet's counts. */
const COUNTED_SHARE_SCORE = 0.4;
/** Keeps the share of a word with few counts low. */
const TOTAL_PSEUDOCOUNT = 2;
const WORDNET_ORDER_PENALTY = 0.5;
const MISSING_CHINESE_PENALTY = 3;
/** The weight of a sense's estimated share against its share of WordNet's counts. */
const ESTIMATED_SHARE_WEIGHT = 0.72;

function filterByPartOfSpeech(
  senses: WordSense[],
  {synset}: WordSense,
): WordSense[] {
  return senses.filter(
    sense => sense.synset.partOfSpeech === synset.partOfSpeech,
  );
}

function sumTagCounts(senses: WordSense[]): number {
  return senses.reduce((sum, {tagCount}) => sum + tagCount, 0);
}

/** Returns the fraction of WordNet's counts that the equivalents of `dataSense` have. They share its gloss. */
function getCountedShare(
  dataSense: WordSense,
  wordNetSenses: WordSense[],
): number {
  const group = filterByPartOfSpeech(wordNetSenses, dataSense);
  const equivalents = group.filter(
    ({meaningZh}) => meaningZh === dataSense.meaningZh,
  );
  return sumTagCounts(equivalents) / (sumTagCounts(group) + TOTAL_PSEUDOCOUNT);
}

export function listDataPriorScores(
  lemma: string,
  dataSenses: WordSense[],
  wordNetSenses: WordSense[],
): number[] {
  const groupOrderPenalty = lemma.includes(' ')
    ? EXPRESSION_GROUP_ORDER_PENALTY
    : WORD_GROUP_ORDER_PENALTY;
  return dataSenses.map((sense, index) => {
    const groupIndex = filterByPartOfSpeech(dataSenses, sense).indexOf(sense);
    return (
      COUNTED_SHARE_SCORE * getCountedShare(sense, wordNetSenses) -
      DATA_ORDER_PENALTY * Math.log(index + 1) -
      groupOrderPenalty * Math.log(Math.min(groupIndex, MAX_GROUP_INDEX) + 1) -
      DATA_LEVEL_PENALTY * (sense.level ?? 0)
    );
  });
}

function estimateFrequency(
  {tagCount, meaningZh}: WordSense,
  index: number,
): number {
  return Math.exp(
    Math.log(tagCount + 1) -
      WORDNET_ORDER_PENALTY * Math.log(index + 1) -
      (meaningZh ? 0 : MISSING_CHINESE_PENALTY),
  );
}

/** Returns the priors of `senses`, after mixing the estimated shares into those of each part of speech that has any. */
export function listWordNetPriorScores(senses: WordSense[]): number[] {
  const weightedSenses = senses.map((sense, index) => ({
    partOfSpeech: sense.synset.partOfSpeech,
    share: sense.share ?? 0,
    frequency: estimateFrequency(sense, index),
  }));
  return weightedSenses.map(({partOfSpeech, share, frequency}) => {
    const group = weightedSenses.filter(
      other => other.partOfSpeech === partOfSpeech,
    );
    const weight = group.some(other => other.share > 0)
      ? ESTIMATED_SHARE_WEIGHT
      : 0;
    const totalFrequency = group.reduce(
      (sum, other) => sum + other.frequency,
      0,
    );
    return Math.log((1 - weight) * frequency + weight * share * totalFrequency);
  });
}
