import type {PhraseRecord} from '@phrasetrail/corpus';

import type {SkippedRow} from '@core/formats';

/** `saved` imports a list to learn, and `known` one that the learner already knows. */
export const WORD_LIST_STATES = ['saved', 'known'] as const;
export type WordListState = (typeof WORD_LIST_STATES)[number];

/** What an import did with one row. */
export type RowOutcome =
  | 'added'
  /** The corpus had the lemma, as a suggestion or in the list's state. */
  | 'existing'
  /** An earlier row has the lemma. */
  | 'repeated'
  /** These two keep the state that the learner gave the Phrase. */
  | 'alreadyKnown'
  | 'stillLearning'
  | SkippedRow['reason'];

/** The counts add up to the list's rows. `examples` holds the first few of each. */
export type WordListResult = Partial<
  Record<RowOutcome, {count: number; examples: string[]}>
>;

export interface WordList {
  id: string;
  name: string;
  state: WordListState;
  createdAt: number;
  result: WordListResult;
}

/** The fields of an existing Phrase that an import can change. */
export const MERGED_FIELDS = [
  'state',
  'origin',
  'reading',
  'definitionZh',
  'definitionEn',
  'updatedAt',
] as const;

export type MergedFields = Pick<PhraseRecord, (typeof MERGED_FIELDS)[number]>;

export interface PhraseSnapshot extends MergedFields {
  hasCard: boolean;
}

/** A row of `word_list_entries`. */
export interface UndoEntry {
  lemma: string;
  /** Null if the import created the Phrase. */
  snapshot: PhraseSnapshot | null;
  updatedAt: number;
}
