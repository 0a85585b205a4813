import type {
  DictionaryEntry,
  PartOfSpeech,
  Register,
} from '@phrasetrail/corpus';

import type {Pattern} from '../extraction/matching/pattern';
import type {Analysis} from '../extraction/tagging/tags';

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

/** An entry as the base layer has it. */
export type BaseEntry = DictionaryEntry & EntryAttributes;

export interface LexiconEntry extends BaseEntry {
  /**
   * 1 高考, 2 CET-4, 3 CET-6, 4 考研, 5 IELTS/TOEFL or 6 GRE. Like `register`, it
   * describes the commonest extracted sense, and is null outside data/lexicon.
   */
  level: number | null;
  register: Register | null;
  /** How often the lemma has each part of speech in WordNet's tagged corpus. */
  tagCounts: Partial<Record<PartOfSpeech, number>>;
}

/** What the entries say about a word in any letter case. */
export interface FormRecord {
  /** The word's key without a possessive ending. */
  bareKey: string;
  /** Every lemma that `bareKey` can be an inflection of. */
  baseForms: string[];
  /** The key, and then `bareKey` and `baseForms`, without repeats. */
  forms: string[];
  /** The IDs of those `forms` that are in the expression index. */
  formIds: number[];
  /** The likeliest lemma without context. */
  defaultLemma: string;
  /** Its lemmas that can become Phrases, unless a word list excludes them. */
  contentLemmas: string[];
  /** The idiom that the word spells with hyphens: "off-the-cuff", "jack-of-all-trades". */
  hyphenatedIdiom: string | null;
  analyses: Analysis[];
  /** Whether none of its entries is an ordinary word. */
  isProperName: boolean;
}

/**
 * Necessary conditions of the patterns. Every match has the pattern's first word
 * and a later word, its anchor. A row belongs to the rarer of the two, and the
 * other is its partner. All arrays but `rowStarts` are columns of the rows.
 */
export interface ExpressionIndex {
  /** The first row of each word ID, and then the number of rows. A rarer word has a higher ID. */
  rowStarts: number[];
  partnerIds: number[];
  /** In words. Negative if the partner is the first word. */
  maxPartnerOffsets: number[];
  /** A third word that every match has, or else the anchor again. */
  secondAnchorIds: number[];
  /** In words, from the first word. */
  maxSecondAnchorDistances: number[];
  patternIds: number[];
}

export interface PatternRecord {
  lemma: string;
  source: string;
  /** The index in `findWordSenses`, or null for a pattern derived from a dictionary. */
  senseIndex: number | null;
  /** Decides between overlapping matches of equal length. */
  priority: number;
  /** The tab-separated words that occur near this sense. */
  cues: string;
  /** The tab-separated words that occur near a literal use of the same words. */
  literalCues: string;
}

/** A WordNet concept, or a sense of data/lexicon. */
export interface Synset {
  partOfSpeech: PartOfSpeech | null;
  /** The synonyms, as lemma keys. */
  lemmas: string[];
  definition: string;
  /** The tab-separated content words of the synonyms, the definition and the examples. */
  keywords: string;
  /** The tab-separated content words of the synsets that this one links to. */
  relatedKeywords: string;
  /** The tab-separated grammar cues and prepositions that WordNet shows after its words. */
  complements: string;
}

/** A `clear` sense must win the ranking by a wide margin. A `cued` one also needs one of its cues nearby. */
export type SecondaryCondition = 'clear' | 'cued';

export interface WordSense {
  synset: Synset;
  /** How often the lemma has this sense in WordNet's tagged corpus. */
  tagCount: number;
  /** Its estimated fraction of today's uses with this part of speech, or null outside data/wordNetSenses. */
  share: number | null;
  /** The one or two Chinese glosses that match the synset best. */
  meaningZh: string | null;
  /** Like `register`, it is null for a sense of WordNet. */
  level: number | null;
  register: Register | null;
  /** When the sense is suggested to a learner who knows its lemma, or null for never. */
  secondary: SecondaryCondition | null;
  /** The tab-separated words and grammar cues that occur near this sense and not near the others. */
  cues: string;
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
export interface LexiconReader {
  /** A form that is only an inflection, such as "went", has no entry. */
  findEntry(lemma: string): LexiconEntry | null;
  /** Returns the lemmas that `form` is an inflection of, the most frequent first. */
  findBaseForms(form: string): string[];
  /** Returns the inflections of all `lemmas`. Each call scans a table. */
  listInflections(lemmas: string[]): string[];
  /** Returns the senses of data/lexicon and then WordNet's, each with the most frequent first. */
  findWordSenses(lemma: string): WordSense[];
  /** Returns nothing for a word, and for an entry that is a free combination. */
  findPatterns(lemma: string): PatternRecord[];
}

export interface FormTable {
  /** Returns the stored result of `createFormRecord`, or null for an unlisted word or a possessive. */
  findFormRecord(form: string): FormRecord | null;
  /** Works for any form, but reads its entries. */
  computeFormRecord(form: string): FormRecord;
}

/** The senses of one expression that have the same pattern and priority. */
export interface ExpressionRule {
  pattern: Pattern;
  records: PatternRecord[];
}

export interface RuleTable {
  index: ExpressionIndex;
  /** `patternId` is one of the index's `patternIds`. The result is cached, so callers must not modify it. */
  readRule(patternId: number): ExpressionRule;
}

export interface Lexicon extends LexiconReader {
  /** The first call loads the table into memory. */
  getFormTable(): FormTable;
  /** The first call loads the table into memory. */
  getRuleTable(): RuleTable;
  /** The subset that phones download. */
  coreFile: {filePath: string; manifest: CoreManifest};
  close(): void;
}
