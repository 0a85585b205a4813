import {type ContextMeaning, listEntryMeanings} from '@phrasetrail/corpus';

import {
  listSenseRules,
  type SenseRule,
} from '../extraction/matching/senseRules';
import type {Lexicon, WordSense} from '../lexicon/types';

export interface SenseCandidate {
  meaning: ContextMeaning;
  /** On the scale of the logarithm of the sense's frequency. */
  priorScore: number;
  cues: string;
  keywords: string;
  relatedKeywords: string;
  /** Empty unless this is a sense of an expression of the data files. */
  rules: SenseRule[];
}

const DATA_ORDER_PENALTY = 1;
const DATA_LEVEL_PENALTY = 0.3;
const WORDNET_ORDER_PENALTY = 0.3;
const MISSING_CHINESE_PENALTY = 3;
const UNALIGNED_GLOSS_SCORE = -1.5;
/** Puts a dictionary's senses behind those of the data files whatever the context. */
const SUPERSEDED_PENALTY = 1000;

function getPriorScore(
  {level, tagCount, meaningZh}: WordSense,
  position: number,
): number {
  const order = Math.log(position + 1);
  if (level !== null) {
    return -DATA_ORDER_PENALTY * order - DATA_LEVEL_PENALTY * level;
  }
  return (
    Math.log(tagCount + 1) -
    WORDNET_ORDER_PENALTY * order -
    (meaningZh ? 0 : MISSING_CHINESE_PENALTY)
  );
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
  const dataSenseCount = senses.filter(({level}) => level !== null).length;
  const rules = lemma.includes(' ') ? listSenseRules(lexicon, lemma) : [];
  const penalty = dataSenseCount > 0 ? SUPERSEDED_PENALTY : 0;
  const aligned = senses.map((sense, index): SenseCandidate => {
    const {partOfSpeech, definition, keywords, relatedKeywords} = sense.synset;
    return {
      meaning: {
        partOfSpeech,
        meaningZh: sense.meaningZh,
        meaningEn: definition,
      },
      priorScore:
        index < dataSenseCount
          ? getPriorScore(sense, index)
          : getPriorScore(sense, index - dataSenseCount) - penalty,
      cues: sense.cues,
      keywords,
      relatedKeywords,
      rules: rules.filter(({record}) => record.senseIndex === index),
    };
  });
  const unaligned = listUnalignedMeanings(lexicon, lemma, aligned).map(
    meaning => ({
      meaning,
      priorScore: UNALIGNED_GLOSS_SCORE - penalty,
      cues: '',
      keywords: '',
      relatedKeywords: '',
      rules: [],
    }),
  );
  return [...aligned, ...unaligned];
}
