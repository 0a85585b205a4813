import {
  type ContextMeaning,
  joinLikelyMeanings,
  type Span,
} from '@phrasetrail/corpus';

import type {Word} from '../extraction/matching/sentenceAnalyzer';
import {memoize} from '../lexicon/memoize';
import type {Lexicon} from '../lexicon/types';
import {listSenseCandidates, type SenseCandidate} from './senseCandidates';
import {createSenseScorer} from './senseScores';
import {createSimilarityScorer} from './senseSimilarity';
import {createTopicEmbedder, createWordEmbedder} from './senseVectors';

/** The ranking is unsure if a different meaning scores within this of the best. */
const MIN_DECISIVE_MARGIN = 0.6;
/** Word vectors seldom close a larger gap between two senses, and they are slow to load. */
const MAX_SIMILARITY_GAIN = 4;

export interface SenseQuery {
  lemma: string;
  /** The sentence, from `analyzeSentence`. */
  words: Word[];
  /** Where `lemma` occurs in the sentence. */
  spans: readonly Span[];
  /** From `createTopicEmbedder`, if the surrounding sentences are known. */
  topicVector?: Float32Array;
}

interface SenseRanker {
  /** Returns every sense of `lemma`, the best fit first. */
  rankSenses(query: SenseQuery): ContextMeaning[];
  /** Returns the best sense, joined with the next if the ranking is unsure. */
  selectMeaning(query: SenseQuery): ContextMeaning | undefined;
  createTopicEmbedder(texts: string[]): (textIndex: number) => Float32Array;
}

/** WordNet's senses are finer than a learner needs, so glosses that share a character count as one. */
function hasDifferentGloss(
  left: ContextMeaning,
  right: ContextMeaning,
): boolean {
  const characters =
    right.meaningZh?.match(/(?![的地使])\p{Script=Han}/gu) ?? [];
  return (
    characters.length > 0 &&
    right.meaningEn !== null &&
    !characters.some(character => left.meaningZh?.includes(character))
  );
}

export function createSenseRanker(lexicon: Lexicon): SenseRanker {
  const getCandidates = memoize(lemma => {
    const candidates = listSenseCandidates(lexicon, lemma);
    return {
      preferred: candidates.filter(({isSuperseded}) => !isSuperseded),
      superseded: candidates.filter(({isSuperseded}) => isSuperseded),
    };
  });
  const embedWords = createWordEmbedder(lexicon);

  function scoreSenses(
    candidates: SenseCandidate[],
    {lemma, words, spans, topicVector}: SenseQuery,
    maxScoreGap = Infinity,
  ) {
    if (candidates.length <= 1) {
      return candidates.map(({meaning}) => ({meaning, score: 0}));
    }
    const wordIndexes: number[] = [];
    words.forEach((word, index) => {
      if (spans.some(span => word.start < span[1] && span[0] < word.end)) {
        wordIndexes.push(index);
      }
    });
    const {contextWords, scoreSense} = createSenseScorer(
      lemma,
      words,
      wordIndexes,
    );
    const scored = candidates.map(candidate => ({
      candidate,
      score: scoreSense(candidate),
    }));
    const minScore = Math.max(...scored.map(({score}) => score)) - maxScoreGap;
    const remaining = scored.filter(({score}) => score >= minScore);
    const scoreSimilarity =
      remaining.length > 1
        ? createSimilarityScorer(lemma, contextWords, embedWords, topicVector)
        : () => 0;
    return remaining
      .map(({candidate, score}) => ({
        meaning: candidate.meaning,
        score: score + scoreSimilarity(candidate),
      }))
      .sort((left, right) => right.score - left.score);
  }

  return {
    createTopicEmbedder: texts => createTopicEmbedder(texts, embedWords),
    rankSenses(query) {
      const {preferred, superseded} = getCandidates(query.lemma);
      return [preferred, superseded]
        .flatMap(candidates => scoreSenses(candidates, query))
        .map(({meaning}) => meaning);
    },
    selectMeaning(query) {
      const {preferred} = getCandidates(query.lemma);
      const [best, ...others] = scoreSenses(
        preferred,
        query,
        MAX_SIMILARITY_GAIN,
      );
      if (!best) {
        return undefined;
      }
      if (best.meaning.meaningZh === null) {
        const translated = [...others, ...preferred].find(
          ({meaning}) => meaning.meaningZh,
        );
        return translated
          ? {...best.meaning, meaningZh: translated.meaning.meaningZh}
          : best.meaning;
      }
      const alternative = others.find(
        ({meaning, score}) =>
          best.score - score < MIN_DECISIVE_MARGIN &&
          hasDifferentGloss(best.meaning, meaning),
      );
      return alternative
        ? joinLikelyMeanings(best.meaning, alternative.meaning)
        : best.meaning;
    },
  };
}
