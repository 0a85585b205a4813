import {type ContextMeaning, listEntryMeanings} from '@phrasetrail/corpus';

import {
  listSenseRules,
  type SenseRule,
} from '../extraction/matching/senseRules';
import type {Lexicon, WordSense} from '../lexicon/types';
import {type Collocation, parseCollocations} from './collocations';
import {findParticipleVerb} from './participles';
import {listDataPriorScores, listWordNetPriorScores} from './sensePriors';

export interface SenseCandidate {
  meaning: ContextMeaning;
  /** On the scale of the logarithm of the sense's frequency. */
  priorScore: number;
  isWordNetSense: boolean;
  /** Whether it follows the senses of the data files whatever the context. */
  isSuperseded: boolean;
  cues: string;
  /** The number of `cues` that are plain words. */
  wordCueCount: number;
  collocations: Collocation[];
  keywords: string;
  relatedKeywords: string;
  complements: string;
  /** The result of `embedSense`, once it is needed. */
  vector?: Float32Array;
  /** Empty unless this is a sense of an expression of the data files. */
  rules: SenseRule[];
}

const UNALIGNED_GLOSS_SCORE = -2.5;
/** For a dictionary's sense with a part of speech that the data files omit. */
const RARE_PART_OF_SPEECH_PENALTY = 7;

/** Lowers a dictionary's `candidate` if the data files have senses of the same lemma. */
function demoteCandidate(
  candidate: SenseCandidate,
  dataSenses: WordSense[],
): SenseCandidate {
  return {
    ...candidate,
    priorScore:
      candidate.priorScore -
      (dataSenses.length > 0 ? RARE_PART_OF_SPEECH_PENALTY : 0),
    isSuperseded: dataSenses.some(
      ({synset}) =>
        !synset.partOfSpeech ||
        synset.partOfSpeech === candidate.meaning.partOfSpeech,
    ),
  };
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

function listOwnCandidates(lexicon: Lexicon, lemma: string): SenseCandidate[] {
  const senses = lexicon.findWordSenses(lemma);
  const dataSenses = senses.filter(({level}) => level !== null);
  const rules = lemma.includes(' ') ? listSenseRules(lexicon, lemma) : [];
  const wordNetSenses = senses.slice(dataSenses.length);
  const priorScores = [
    ...listDataPriorScores(lemma, dataSenses, wordNetSenses),
    ...listWordNetPriorScores(wordNetSenses),
  ];
  const aligned = senses.map((sense, index): SenseCandidate => {
    const {partOfSpeech, definition, keywords, relatedKeywords, complements} =
      sense.synset;
    return {
      meaning: {
        partOfSpeech,
        meaningZh: sense.meaningZh,
        meaningEn: definition,
      },
      priorScore: priorScores[index] ?? 0,
      isWordNetSense: sense.level === null,
      isSuperseded: false,
      cues: sense.cues,
      wordCueCount: sense.cues.split('\t').filter(cue => /^[a-z]+$/.test(cue))
        .length,
      collocations: parseCollocations(sense.cues),
      keywords,
      relatedKeywords,
      complements,
      rules: rules.filter(({record}) => record.senseIndex === index),
    };
  });
  const unaligned = listUnalignedMeanings(lexicon, lemma, aligned).map(
    meaning => ({
      meaning,
      priorScore: UNALIGNED_GLOSS_SCORE,
      isWordNetSense: false,
      isSuperseded: false,
      cues: '',
      wordCueCount: 0,
      collocations: [],
      keywords: '',
      relatedKeywords: '',
      complements: '',
      rules: [],
    }),
  );
  return [...aligned, ...unaligned].map((candidate, index) =>
    index < dataSenses.length
      ? candidate
      : demoteCandidate(candidate, dataSenses),
  );
}

/** The senses of a rare participle, such as "planted", follow those of its verb. */
export function listSenseCandidates(
  lexicon: Lexicon,
  lemma: string,
): SenseCandidate[] {
  const candidates = listOwnCandidates(lexicon, lemma);
  const verb = findParticipleVerb(lexicon, lemma);
  return verb
    ? [
        ...listOwnCandidates(lexicon, verb).filter(
          ({meaning, isSuperseded}) =>
            meaning.partOfSpeech === 'v' && !isSuperseded,
        ),
        ...candidates.map(candidate => ({...candidate, isSuperseded: true})),
      ]
    : candidates;
}
