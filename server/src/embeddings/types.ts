import type {PhraseFields} from '@phrasetrail/corpus';

/** A word or a phrase. Its definitions are used only if the lexicon lacks `lemma`. */
export type Term = Pick<
  PhraseFields,
  'lemma' | 'definitionZh' | 'definitionEn'
>;

export interface ScoredLemma {
  lemma: string;
  score: number;
}

/** Similarity of meaning. A score is between 0 and 1. */
export interface Embeddings {
  /** Returns the indexed lemmas that score at least `MIN_LINK_SCORE` against `term`. */
  findSimilarLemmas(term: Term): ScoredLemma[];
  /** Whether `findSimilarLemmas` considers `lemma`. */
  isIndexed(lemma: string): boolean;
  /** Returns 0 if the meaning of either term is unknown. */
  scoreTerms(left: Term, right: Term): number;
  areOpposites(leftLemma: string, rightLemma: string): boolean;
  close(): void;
}

export interface Embedding {
  vector: Float32Array;
  /** The weight of each Chinese gloss and synset, at most 1. */
  features: Map<string, number>;
}
