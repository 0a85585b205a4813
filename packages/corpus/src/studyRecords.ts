import type {Span} from './libraryRecords';

export const PHRASE_KINDS = [
  'word',
  'phrasalVerb',
  'idiom',
  'expression',
  'snippet',
] as const;
export type PhraseKind = (typeof PHRASE_KINDS)[number];

export const PHRASE_STATES = ['suggested', 'saved', 'known'] as const;
export type PhraseState = (typeof PHRASE_STATES)[number];

export const PHRASE_ORIGINS = ['auto', 'manual', 'imported'] as const;
export type PhraseOrigin = (typeof PHRASE_ORIGINS)[number];

export const CARD_MODES = ['recall', 'cloze'] as const;
export type CardMode = (typeof CARD_MODES)[number];

export const EXPLANATION_LANGUAGES = ['zh', 'en'] as const;
export type ExplanationLanguage = (typeof EXPLANATION_LANGUAGES)[number];

/** 1 is Again, 2 is Hard, 3 is Good and 4 is Easy. */
export type Grade = 1 | 2 | 3 | 4;

export interface PhraseRecord {
  id: string;
  /** The form in which it was first met, or the full text of a snippet. */
  text: string;
  /** A result of `createLemmaKey`, unique in the account. */
  lemma: string;
  kind: PhraseKind;
  /** IPA, without slashes. */
  reading: string | null;
  definitionZh: string;
  definitionEn: string;
  state: PhraseState;
  origin: PhraseOrigin;
  isFavorite: boolean;
  /** The server's score at the learner's level, from 0 to `MAX_USEFULNESS`. */
  usefulness: number;
  createdAt: number;
  updatedAt: number;
}

/** Unique by `phraseId`, `sentenceId` and `charStart`. */
export interface OccurrenceRecord {
  id: string;
  phraseId: string;
  sentenceId: string;
  sourceId: string;
  charStart: number;
  /** One span, or several when other words separate the Phrase's words. */
  spans: Span[];
  meaningZh: string | null;
  meaningEn: string | null;
}

/** A Card's copy of the Occurrence that it was saved from. It outlives the Source. */
export interface CardContext {
  /** This and the next three fields are null if `text` is not a stored Sentence. */
  sourceId: string | null;
  sourceTitle: string | null;
  sentenceId: string | null;
  sentenceIndex: number | null;
  previousText: string | null;
  text: string;
  nextText: string | null;
  translation: string | null;
  spans: Span[];
  meaningZh: string | null;
  meaningEn: string | null;
}

/** A Phrase has at most one Card. Its schedule is derived from its ReviewLogs. */
export interface CardRecord {
  id: string;
  phraseId: string;
  mode: CardMode;
  context: CardContext | null;
  isSuspended: boolean;
  /** True for a Card from a word list, until the learner saves its Phrase elsewhere. */
  isImported: boolean;
  /** The study day on which the learner saved the Phrase. Null for an imported Card, or if it was not recorded. */
  savedDay: number | null;
  /** The time of "Add to review now". A later ReviewLog ends its effect. */
  prioritizedAt: number | null;
  createdAt: number;
}

export interface ReviewLogRecord {
  id: string;
  cardId: string;
  grade: Grade;
  reviewedAt: number;
  /** The local date of the review, in days since 1970-01-01. It turns at 04:00. */
  studyDay: number;
  durationMs: number;
}

/** A half-open range of Sentence indexes, or of milliseconds in a video or an episode. */
export type SeenRange = [start: number, end: number];

/** Study of one Source on one day. Only the app launch that created it writes it, so it has no conflicts. */
export interface ActivityRecord {
  id: string;
  /** The Source may be deleted. */
  sourceId: string;
  studyDay: number;
  readingMs: number;
  listeningMs: number;
  seenRanges: SeenRange[];
}
