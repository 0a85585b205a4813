import {
  type ContextMeaning,
  listEntryMeanings,
  type PartOfSpeech,
  type Span,
} from '@phrasetrail/corpus';

import {memoize} from '../lexicon/memoize';
import type {TaggedToken} from '../lexicon/tagger';
import type {Lexicon} from '../lexicon/types';

export interface SenseQuery {
  lemma: string;
  /** The sentence, from `tagSentence`. */
  tokens: readonly TaggedToken[];
  /** Where `lemma` occurs in the sentence. */
  spans: readonly Span[];
}

export interface SenseRanker {
  /** Returns every sense of `lemma`, the best fit first. */
  rankSenses(query: SenseQuery): ContextMeaning[];
}

interface Candidate {
  meaning: ContextMeaning;
  priorScore: number;
  keywords: string;
  relatedKeywords: string;
}

/** Scores are on the scale of the logarithm of a sense's frequency. */
const PART_OF_SPEECH_SCORE = 5;
const KEYWORD_SCORE = 5;
const RELATED_KEYWORD_SCORE = 2.5;
const SENSE_ORDER_PENALTY = 0.3;
const UNALIGNED_GLOSS_SCORE = -1.5;
const MISSING_CHINESE_PENALTY = 3;
/** A word this many tokens away counts half as much as an adjacent one. */
const HALF_WEIGHT_DISTANCE = 6;

const CONTENT_TAGS = new Set(['NOUN', 'PROPN', 'VERB', 'ADJ', 'ADV']);
const PARTS_OF_SPEECH_BY_TAG: Record<string, (PartOfSpeech | null)[]> = {
  NOUN: ['n'],
  PROPN: ['n'],
  VERB: ['v'],
  AUX: ['aux', 'v'],
  ADJ: ['adj'],
  ADV: ['adv'],
  PRON: ['pron'],
  DET: ['art', 'pron', 'adj'],
  ADP: ['prep'],
  CCONJ: ['conj'],
  SCONJ: ['conj'],
  NUM: ['num'],
  INTJ: ['interj'],
};

function listCandidates(lexicon: Lexicon, lemma: string): Candidate[] {
  const aligned = lexicon
    .findWordSenses(lemma)
    .map(({synset, tagCount, meaningZh}, index): Candidate => ({
      meaning: {
        partOfSpeech: synset.partOfSpeech,
        meaningZh,
        meaningEn: synset.definition,
      },
      priorScore:
        Math.log(tagCount + 1) -
        SENSE_ORDER_PENALTY * Math.log(index + 1) -
        (meaningZh ? 0 : MISSING_CHINESE_PENALTY),
      keywords: synset.keywords,
      relatedKeywords: synset.relatedKeywords,
    }));
  const alignedGlosses = new Set(
    aligned.flatMap(({meaning}) => [
      meaning.meaningEn,
      meaning.meaningZh,
      ...(meaning.meaningZh?.split(/[，；]/) ?? []),
    ]),
  );
  const entry = lexicon.findEntry(lemma);
  const unaligned = (entry ? listEntryMeanings(entry) : [])
    .filter(
      ({meaningZh, meaningEn}) => !alignedGlosses.has(meaningZh ?? meaningEn),
    )
    .map(meaning => ({
      meaning,
      priorScore: UNALIGNED_GLOSS_SCORE,
      keywords: '',
      relatedKeywords: '',
    }));
  return [...aligned, ...unaligned];
}

/** Most senses are scored only a few times, so a search is faster than building a Set. */
function hasKeyword(keywords: string, keyword: string): boolean {
  return (
    keywords.includes(keyword) && `\t${keywords}\t`.includes(`\t${keyword}\t`)
  );
}

function scoreKeyword(candidate: Candidate, keyword: string): number {
  if (hasKeyword(candidate.keywords, keyword)) {
    return KEYWORD_SCORE;
  }
  return hasKeyword(candidate.relatedKeywords, keyword)
    ? RELATED_KEYWORD_SCORE
    : 0;
}

function overlapsSpans(token: TaggedToken, spans: readonly Span[]): boolean {
  return spans.some(([start, end]) => token.start < end && start < token.end);
}

/** Weighs each other content word of the sentence by its distance from the target. */
function weighContext(
  {lemma, tokens, spans}: SenseQuery,
  targetIndex: number,
): Map<string, number> {
  const weights = new Map<string, number>();
  tokens.forEach((token, index) => {
    if (
      CONTENT_TAGS.has(token.tag) &&
      token.lemma !== lemma &&
      !overlapsSpans(token, spans)
    ) {
      const distance = Math.abs(index - targetIndex) - 1;
      const weight = 1 / (1 + distance / HALF_WEIGHT_DISTANCE);
      weights.set(token.lemma, Math.max(weight, weights.get(token.lemma) ?? 0));
    }
  });
  return weights;
}

export function createSenseRanker(lexicon: Lexicon): SenseRanker {
  const getCandidates = memoize(lemma => listCandidates(lexicon, lemma));
  return {
    rankSenses(query) {
      const {lemma, tokens, spans} = query;
      const candidates = getCandidates(lemma);
      if (candidates.length <= 1) {
        return candidates.map(({meaning}) => meaning);
      }
      const targetIndex = tokens.findIndex(token =>
        overlapsSpans(token, spans),
      );
      const tag = tokens[targetIndex]?.tag ?? '';
      // The first word of a compound tells its part of speech only if it is a verb.
      const isTagReliable = tag === 'VERB' || !/[ -]/.test(lemma);
      const partsOfSpeech =
        (isTagReliable && PARTS_OF_SPEECH_BY_TAG[tag]) || [];
      const contextWeights = weighContext(query, targetIndex);
      return candidates
        .map(candidate => {
          let score = candidate.priorScore;
          if (partsOfSpeech.includes(candidate.meaning.partOfSpeech)) {
            score += PART_OF_SPEECH_SCORE;
          }
          contextWeights.forEach((weight, keyword) => {
            score += weight * scoreKeyword(candidate, keyword);
          });
          return {meaning: candidate.meaning, score};
        })
        .sort((left, right) => right.score - left.score)
        .map(({meaning}) => meaning);
    },
  };
}
