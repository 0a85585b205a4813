import type {DictionaryEntry, PartOfSpeech} from '@phrasetrail/corpus';

export interface EntryAttributes {
  /** The rank in COCA, or else in the BNC. 1 is the most frequent word. */
  frequencyRank: number | null;
  /** Any of zk, gk, cet4, cet6, ky, toefl, ielts and gre. */
  examTags: string[];
  /** From 0 (unmarked) to 5 (most common). */
  collinsStars: number;
  /** Whether the Oxford 3000 lists the entry. */
  isOxfordCore: boolean;
  isInWordNet: boolean;
  isProperName: boolean;
  /** Whether every Chinese sense has a domain label, such as medicine or law. */
  isTechnical: boolean;
}

export type LexiconEntry = DictionaryEntry & EntryAttributes;

export type MultiWordEntry = Pick<
  LexiconEntry,
  'lemma' | 'kind' | 'isInWordNet'
>;

/** A WordNet concept, or a sense of one of the project's own expressions. */
export interface Synset {
  partOfSpeech: PartOfSpeech | null;
  /** The synonyms, as lemma keys. */
  lemmas: string[];
  definition: string;
  /** The tab-separated content words of the synonyms, the definition and the examples. */
  keywords: string;
  /** The tab-separated content words of the synsets that this one links to. */
  relatedKeywords: string;
}

export interface WordSense {
  synset: Synset;
  /** How often the lemma has this sense in WordNet's tagged corpus. */
  tagCount: number;
  /** The one or two Chinese glosses that match the synset best. */
  meaningZh: string | null;
}

export interface CoreManifest {
  /** The version of the file's SQL schema. */
  version: number;
  /** In bytes. */
  size: number;
  sha256: string;
}

/**
 * The bundled dictionary. Every `lemma` and `form` is a result of
 * `createLemmaKey`. Results are cached, so callers must not modify them.
 */
export interface Lexicon {
  /** A form that is only an inflection, such as "went", has no entry. */
  findEntry(lemma: string): LexiconEntry | null;
  /** Returns the lemmas that `form` is an inflection of, the most frequent first. */
  findBaseForms(form: string): string[];
  /** Returns the inflections of all `lemmas`. Each call scans a table. */
  listInflections(lemmas: string[]): string[];
  /** Returns the WordNet senses, the most frequent first. */
  findWordSenses(lemma: string): WordSense[];
  /** Lists the entries of several words, without names and technical terms. */
  listMultiWordEntries(): MultiWordEntry[];
  /** The subset that phones download. */
  coreFile: {filePath: string; manifest: CoreManifest};
  close(): void;
}
