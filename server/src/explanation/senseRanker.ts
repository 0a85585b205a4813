import {
  type ContextMeaning,
  joinLikelyMeanings,
  type Span,
} from '@phrasetrail/corpus';

import type {Word} from '../extraction/matching/sentenceAnalyzer';
import {memoize} from '../lexicon/memoize';
import type {Lexicon} from '../lexicon/types';
import {createPassageAnalyzer, type Passage} from './passage';
import {listSenseCandidates, type SenseCandidate} from './senseCandidates';
import {createSenseScorer} from './senseScores';
import {
  createSimilarityScorerFactory,
  type ScoreSimilarity,
} from './senseSimilarity';
import {createWordEmbedder} from './senseVectors';

/** The ranking is unsure if a different meaning scores within this of the best. */
const MIN_DECISIVE_MARGIN = 0.6;
/** A false suggestion costs more than a wrong gloss, so it needs a wider margin. */
const MIN_CLEAR_MARGIN = 3;
/** Word vectors seldom close a larger gap between two senses, and they are slow to load. */
const MAX_SIMILARITY_GAIN = 4;

export interface SenseQuery {
  lemma: string;
  /** The sentence, from `analyzeSentence`. */
  words: Word[];
  /** Where `lemma` occurs in the sentence. */
  spans: readonly Span[];
  /** From `createPassageAnalyzer`, if the surrounding sentences are known. */
  passage?: Passage;
}

export interface SenseRanker {
  /** Returns every sense of `lemma`, the best fit first. */
  rankSenses(query: SenseQuery): ContextMeaning[];
  /** Returns the best sense, joined with the next if the ranking is unsure. */
  selectMeaning(query: SenseQuery): ContextMeaning | undefined;
  /** Returns the best sense only if it leads every other by a wide margin. */
  selectClearMeaning(query: SenseQuery): ContextMeaning | undefined;
  /** Returns the result of `selectMeaning`, and then the other senses of `rankSenses`. */
  listMeanings(query: SenseQuery): ContextMeaning[];
  createPassageAnalyzer(texts: string[]): (textIndex: number) => Passage;
}

interface ScoredSense {
  candidate: SenseCandidate;
  /** By all evidence but word vectors. */
  baseScore: number;
  score: number;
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

function findWordIndexes({words, spans}: SenseQuery): number[] {
  const wordIndexes: number[] = [];
  words.forEach((word, index) => {
    if (spans.some(span => word.start < span[1] && span[0] < word.end)) {
      wordIndexes.push(index);
    }
  });
  return wordIndexes;
}

/** Keeps the senses that word vectors can make the best. */
function filterLikelySenses(senses: ScoredSense[]): ScoredSense[] {
  const minScore =
    Math.max(...senses.map(({baseScore}) => baseScore)) - MAX_SIMILARITY_GAIN;
  return senses.filter(({baseScore}) => baseScore >= minScore);
}

/** A best sense without a Chinese gloss takes the next one, from the ranked senses or else from `candidates`. */
function joinBestSenses(
  [best, ...others]: ScoredSense[],
  candidates: SenseCandidate[],
): ContextMeaning | undefined {
  if (!best) {
    return undefined;
  }
  const {meaning} = best.candidate;
  if (meaning.meaningZh === null) {
    const meaningZh = [...others.map(({candidate}) => candidate), ...candidates]
      .map(candidate => candidate.meaning.meaningZh)
      .find(Boolean);
    return meaningZh ? {...meaning, meaningZh} : meaning;
  }
  const alternative = others.find(
    ({candidate, score}) =>
      best.score - score < MIN_DECISIVE_MARGIN &&
      hasDifferentGloss(meaning, candidate.meaning),
  );
  return alternative
    ? joinLikelyMeanings(meaning, alternative.candidate.meaning)
    : meaning;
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
  const createSimilarityScorer = createSimilarityScorerFactory(embedWords);

  /** Returns a function that sorts senses, the best first. It analyzes the context once, and only if senses compete. */
  function createSenseSorter(query: SenseQuery) {
    const {lemma, words, passage} = query;
    let scorer: ReturnType<typeof createSenseScorer> | undefined;
    let scoreSimilarity: ScoreSimilarity | undefined;

    return function sortSenses(
      candidates: SenseCandidate[],
      filterSenses = (senses: ScoredSense[]) => senses,
    ): ScoredSense[] {
      if (candidates.length <= 1) {
        return candidates.map(candidate => ({
          candidate,
          baseScore: 0,
          score: 0,
        }));
      }
      scorer ??= createSenseScorer(
        lemma,
        words,
        findWordIndexes(query),
        passage,
      );
      const {contextWords, scoreSense} = scorer;
      const senses = filterSenses(
        candidates.map(candidate => {
          const baseScore = scoreSense(candidate);
          return {candidate, baseScore, score: baseScore};
        }),
      );
      if (senses.length === 1) {
        return senses;
      }
      scoreSimilarity ??= createSimilarityScorer(lemma, contextWords, passage);
      for (const sense of senses) {
        sense.score += scoreSimilarity(sense.candidate);
      }
      return senses.sort((left, right) => right.score - left.score);
    };
  }

  return {
    createPassageAnalyzer: texts => createPassageAnalyzer(texts, embedWords),
    rankSenses(query) {
      const {preferred, superseded} = getCandidates(query.lemma);
      const sortSenses = createSenseSorter(query);
      return [...sortSenses(preferred), ...sortSenses(superseded)].map(
        ({candidate}) => candidate.meaning,
      );
    },
    selectMeaning(query) {
      const {preferred} = getCandidates(query.lemma);
      const sortSenses = createSenseSorter(query);
      return joinBestSenses(
        sortSenses(preferred, filterLikelySenses),
        preferred,
      );
    },
    selectClearMeaning(query) {
      const {preferred} = getCandidates(query.lemma);
      const [best, next] = createSenseSorter(query)(
        preferred,
        filterLikelySenses,
      );
      return best && (!next || best.score - next.score >= MIN_CLEAR_MARGIN)
        ? best.candidate.meaning
        : undefined;
    },
    listMeanings(query) {
      const {preferred, superseded} = getCandidates(query.lemma);
      const sortSenses = createSenseSorter(query);
      const senses = sortSenses(preferred);
      const best = joinBestSenses(filterLikelySenses(senses), preferred);
      const meanings = [...senses, ...sortSenses(superseded)]
        .map(({candidate}) => candidate.meaning)
        .filter(meaning => meaning !== best);
      return best ? [best, ...meanings] : meanings;
    },
  };
}
