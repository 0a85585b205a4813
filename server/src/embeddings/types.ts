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
  findSimilarLemmas(term: Term): Promise<ScoredLemma[]>;
  /** Whether `findSimilarLemmas` considers `lemma`. */
  isIndexed(lemma: string): boolean;
  /** Returns 0 if the meaning of either term is unknown. */
  scoreTerms(left: Term, right: Term): number;
  /** Returns one embedding for each sense, and none if the meaning is unknown. */
  embedTerm(term: Term): Embedding[];
  /** It changes whenever a result of `embedTerm` can. */
  getVersion(): string;
  areOpposites(leftLemma: string, rightLemma: string): boolean;
  /** Reads the files now, which the first query otherwise does. */
  preload(): void;
  close(): void;
}

export interface Embedding {
  lemma: string;
  /** 0 for a word, and for the most frequent sense of a phrase. */
  senseIndex: number;
  vector: Float32Array;
  /** The weight of each Chinese gloss and synset, at most 1. */
  features: Map<string, number>;
  /** The weight of each character of the glosses, as a vector of length 1. */
  characters: Map<string, number>;
  /** The words in and around each sense, between tabs, and their weight. */
  mentions: [words: string, weight: number][];
}

export interface MatrixRow {
  lemma: string;
  embedding: Embedding;
}

/** Vectors in memory, row by row. The rest of an embedding is read only for a close vector. */
export interface EmbeddingMatrix {
  vectors: Float32Array;
  /** The lemma and the key filter of each row's embedding. They spare most calls of `readRow`. */
  summary?: {lemmas: string[]; keyFilters: Uint8Array};
  readRow(rowIndex: number): MatrixRow | null;
}
