import {MIN_LINK_SCORE} from '@phrasetrail/corpus';

import type {Embeddings} from '../../src/embeddings/types';

/** Gives each lemma of `scores` that score against every term. */
export function createFakeEmbeddings(
  scores: Record<string, number>,
  opposites: string[] = [],
): Embeddings {
  const scoresByLemma = new Map(Object.entries(scores));
  return {
    findSimilarLemmas: async () =>
      [...scoresByLemma]
        .map(([lemma, score]) => ({lemma, score}))
        .filter(({score}) => score >= MIN_LINK_SCORE),
    isIndexed: lemma => scoresByLemma.has(lemma),
    scoreTerms: (_, {lemma}) => scoresByLemma.get(lemma) ?? 0,
    embedTerm: () => [],
    getVersion: () => 'fake',
    areOpposites: (_, lemma) => opposites.includes(lemma),
    preload() {},
    close() {},
  };
}
