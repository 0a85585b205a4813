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
  /**
   * Resolves with the lemmas to which the dictionary refers `form`. They answer
   * only if no provider has `form`, since an idiom can refer to one of its words.
   */
  findRedirects?(form: string): Promise<string[]>;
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

export interface LookupHit {
  entry: DictionaryEntry;
  source: LookupSource;
  /** The built-in entry that an imported one precedes. */
  coreEntry?: DictionaryEntry;
}

export interface LookupMatch extends LookupHit {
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
