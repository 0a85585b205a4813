import {
  type ContextMeaning,
  listEntryMeanings,
  type PartOfSpeech,
} from '@phrasetrail/corpus';

import {
  listSenseRules,
  type SenseRule,
} from '../extraction/matching/senseRules';
import type {Lexicon, WordSense} from '../lexicon/types';

export interface SenseCandidate {
  meaning: ContextMeaning;
  /** On the scale of the logarithm of the sense's frequency. */
  priorScore: number;
  isWordNetSense: boolean;
  cues: string;
  keywords: string;
  relatedKeywords: string;
  /** The result of `embedSense`, once it is needed. */
  vector?: Float32Array;
  /** Empty unless this is a sense of an expression of the data files. */
  rules: SenseRule[];
}

const DATA_ORDER_PENALTY = 0.3;
/** For the order among the senses of one part of speech. */
const DATA_GROUP_ORDER_PENALTY = 1.1;
const DATA_LEVEL_PENALTY = 0.3;
const WORDNET_ORDER_PENALTY = 0.5;
const MISSING_CHINESE_PENALTY = 3;
const UNALIGNED_GLOSS_SCORE = -1.5;
/** Puts a dictionary's senses behind those of the data files whatever the context. */
const SUPERSEDED_PENALTY = 1000;
/** For a dictionary's sense with a part of speech that the data files omit. */
const RARE_PART_OF_SPEECH_PENALTY = 4;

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
      DATA_GROUP_ORDER_PENALTY * Math.log(groupIndex + 1) -
      DATA_LEVEL_PENALTY * level
    );
  }
  return (
    Math.log(tagCount + 1) -
    WORDNET_ORDER_PENALTY * order -
    (meaningZh ? 0 : MISSING_CHINESE_PENALTY)
  );
}

function getDictionaryPenalty(
  dataSenses: WordSense[],
  partOfSpeech: PartOfSpeech | null,
): number {
  const isSuperseded = dataSenses.some(
    ({synset}) => !synset.partOfSpeech || synset.partOfSpeech === partOfSpeech,
  );
  if (isSuperseded) {
    return SUPERSEDED_PENALTY;
  }
  return dataSenses.length > 0 ? RARE_PART_OF_SPEECH_PENALTY : 0;
}

/** Lists the glosses of `lemma` that none of `candidates` has. */
function listUnalignedMeanings(
  lexicon: Lexicon,
  lemma: string,
  candidates: SenseCandidate[],
): ContextMeaning[] {
  const alignedGlosses = new Set(
    candidates.flatMap(({meaning}) => [
      meaning.meaningEn,
      meaning.meaningZh,
      ...(meaning.meaningZh?.split(/[，；]/) ?? []),
    ]),
  );
  const entry = lexicon.findEntry(lemma);
  return (entry ? listEntryMeanings(entry) : []).filter(
    ({meaningZh, meaningEn}) => !alignedGlosses.has(meaningZh ?? meaningEn),
  );
}

export function listSenseCandidates(
  lexicon: Lexicon,
  lemma: string,
): SenseCandidate[] {
  const senses = lexicon.findWordSenses(lemma);
  const dataSenses = senses.filter(({level}) => level !== null);
  const rules = lemma.includes(' ') ? listSenseRules(lexicon, lemma) : [];
  const aligned = senses.map((sense, index): SenseCandidate => {
    const {partOfSpeech, definition, keywords, relatedKeywords} = sense.synset;
    return {
      meaning: {
        partOfSpeech,
        meaningZh: sense.meaningZh,
        meaningEn: definition,
      },
      priorScore:
        index < dataSenses.length
          ? getPriorScore(sense, senses.slice(0, index))
          : getPriorScore(sense, senses.slice(dataSenses.length, index)) -
            getDictionaryPenalty(dataSenses, partOfSpeech),
      isWordNetSense: sense.level === null,
      cues: sense.cues,
      keywords,
      relatedKeywords,
      rules: rules.filter(({record}) => record.senseIndex === index),
    };
  });
  const unaligned = listUnalignedMeanings(lexicon, lemma, aligned).map(
    meaning => ({
      meaning,
      priorScore:
        UNALIGNED_GLOSS_SCORE -
        getDictionaryPenalty(dataSenses, meaning.partOfSpeech),
      isWordNetSense: false,
      cues: '',
      keywords: '',
      relatedKeywords: '',
      rules: [],
    }),
  );
  return [...aligned, ...unaligned];
}
