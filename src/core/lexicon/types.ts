import type {ContextMeaning, DictionaryEntry, Span} from '@phrasetrail/corpus';

export type LookupSource =
  'imported' | 'core' | 'server' | 'explanation' | 'model';

/** A dictionary on the phone. */
export interface DictionaryProvider {
  source: LookupSource;
  /** Resolves with the entries that exist, in any order. */
  findEntries(lemmas: readonly string[]): Promise<DictionaryEntry[]>;
  /**
   * Resolves with the lemmas of an inflected form, the most likely first.
   * Without it, inflections resolve by rule.
   */
  findLemmas?(form: string): Promise<string[]>;
}

/** A sentence, and the range in it of the text that is looked up. */
export interface LookupContext {
  sentence: string;
  span: Span;
}

export interface LookupRequest {
  /** A token, a selection or typed words. */
  text: string;
  /** The tapped position in `text`. */
  offset?: number;
  context?: LookupContext;
}

export interface LookupAnswer {
  source: LookupSource;
  entries: DictionaryEntry[];
}

export interface LookupMatch {
  entry: DictionaryEntry;
  source: LookupSource;
  /** The words that `entry` explains: in the sentence, or without one in `text`. */
  span: Span;
}

/** Why the server gave no answer. */
export type UnavailableStatus = 'needsConnection' | 'needsSignIn';

export interface LookupResult {
  status: 'found' | 'notFound' | UnavailableStatus;
  /** In the order to offer them. Empty unless `status` is `found`. */
  matches: LookupMatch[];
}

export interface ContextMeanings {
  /** Only with `ranked` is the first meaning the one that fits the sentence. */
  status: 'ranked' | 'unranked' | UnavailableStatus;
  meanings: ContextMeaning[];
}
