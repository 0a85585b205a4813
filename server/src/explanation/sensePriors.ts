import type {WordSense} from '../lexicon/types';

const DATA_ORDER_PENALTY = 0.3;
/** For the order among the senses of one part of speech. */
const DATA_GROUP_ORDER_PENALTY = 1;
/** Later senses are about equally rare, and one grammar cue must suffice to select them. */
const MAX_GROUP_INDEX = 3;
const DATA_LEVEL_PENALTY = 0.2;
const WORDNET_ORDER_PENALTY = 0.5;
const MISSING_CHINESE_PENALTY = 3;
/** The weight of a sense's estimated share against its share of WordNet's counts. */
const ESTIMATED_SHARE_WEIGHT = 0.72;

/** `earlierSenses` are those before the sense in its own source: the data files or WordNet. */
function getPriorScore(
  {level, tagCount, meaningZh, synset}: WordSense,
  earlierSenses: WordSense[],
): number {
  const order = Math.log(earlierSenses.length + 1);
  if (level !== null) {
    const groupIndex = earlierSenses.filter(
      earlier => earlier.synset.partOfSpeech === synset.partOfSpeech,
    ).length;
    return (
      -DATA_ORDER_PENALTY * order -
      DATA_GROUP_ORDER_PENALTY *
        Math.log(Math.min(groupIndex, MAX_GROUP_INDEX) + 1) -
      DATA_LEVEL_PENALTY * level
    );
  }
  return (
    Math.log(tagCount + 1) -
    WORDNET_ORDER_PENALTY * order -
    (meaningZh ? 0 : MISSING_CHINESE_PENALTY)
  );
}

/** Returns the priors of `senses`, after mixing the estimated shares into those of each part of speech that has any. */
export function listPriorScores(senses: WordSense[]): number[] {
  const weightedSenses = senses.map((sense, index) => ({
    partOfSpeech: sense.synset.partOfSpeech,
    share: sense.share ?? 0,
    frequency: Math.exp(getPriorScore(sense, senses.slice(0, index))),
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
