import {
  type ContextMeaning,
  joinLikelyMeanings,
  type Span,
} from '@phrasetrail/corpus';

import type {Word} from '../extraction/matching/sentenceAnalyzer';
import {memoize} from '../lexicon/memoize';
import type {Lexicon} from '../lexicon/types';
import {listSenseCandidates} from './senseCandidates';
import {createSenseScorer} from './senseScores';
import {createWordEmbedder} from './senseVectors';

/** The ranking is unsure if a different meaning scores within this of the best. */
const MIN_DECISIVE_MARGIN = 0.6;

export interface SenseQuery {
  lemma: string;
  /** The sentence, from `analyzeSentence`. */
  words: Word[];
  /** Where `lemma` occurs in the sentence. */
  spans: readonly Span[];
}

interface SenseRanker {
  /** Returns every sense of `lemma`, the best fit first. */
  rankSenses(query: SenseQuery): ContextMeaning[];
  /** Returns the best sense, joined with the next if the ranking is unsure. */
  selectMeaning(query: SenseQuery): ContextMeaning | undefined;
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
  const getCandidates = memoize(lemma => listSenseCandidates(lexicon, lemma));
  const embedWords = createWordEmbedder(lexicon);

  function scoreSenses({lemma, words, spans}: SenseQuery) {
    const candidates = getCandidates(lemma);
    if (candidates.length <= 1) {
      return candidates.map(({meaning}) => ({meaning, score: 0}));
    }
    const wordIndexes: number[] = [];
    words.forEach((word, index) => {
      if (spans.some(span => word.start < span[1] && span[0] < word.end)) {
        wordIndexes.push(index);
      }
    });
    const scoreSense = createSenseScorer(lemma, words, wordIndexes, embedWords);
    return candidates
      .map(candidate => ({
        meaning: candidate.meaning,
        score: scoreSense(candidate),
      }))
      .sort((left, right) => right.score - left.score);
  }

  return {
    rankSenses: query => scoreSenses(query).map(({meaning}) => meaning),
    selectMeaning(query) {
      const [best, ...others] = scoreSenses(query);
      const alternative =
        best &&
        others.find(
          ({meaning, score}) =>
            best.score - score < MIN_DECISIVE_MARGIN &&
            hasDifferentGloss(best.meaning, meaning),
        );
      return alternative
        ? joinLikelyMeanings(best.meaning, alternative.meaning)
        : best?.meaning;
    },
  };
}
