/**
 * The records that sync between the phone and the server. Timestamps are Unix
 * milliseconds, offsets count UTF-16 code units and ids are UUIDv7.
 */

export const SORT_MODES = ['added', 'title', 'lastOpened'] as const;
export type SortMode = (typeof SORT_MODES)[number];

export const SOURCE_TYPES = [
  'video',
  'podcast',
  'epub',
  'pdf',
  'text',
  'audiobook',
] as const;
export type SourceType = (typeof SOURCE_TYPES)[number];

export const SOURCE_STATUSES = [
  'queued',
  'transcribing',
  'extracting',
  'ready',
  'failed',
] as const;
export type SourceStatus = (typeof SOURCE_STATUSES)[number];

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

/** The half-open range [charStart, charEnd) in a Sentence's text. */
export type Span = [charStart: number, charEnd: number];

export interface FolderRecord {
  id: string;
  name: string;
  sortMode: SortMode;
  createdAt: number;
}

/** A chapter, or any run of Sentences that the Reader loads at once. */
export interface Section {
  title: string | null;
  firstSentenceIndex: number;
  /** In an EPUB, the index of the Section's document in the spine. */
  spineIndex?: number;
  /** In an EPUB, where it starts in the text that a `Locator` refers to. */
  textOffset?: number;
  /** The nesting level of its entry in the contents, from 0. */
  depth?: number;
}

/** A Sentence's location in an EPUB. */
export interface Locator {
  spineIndex: number;
  /** Offsets in the text of the document's body, without scripts and style sheets. */
  ranges: Span[];
}

export interface Position {
  sentenceIndex: number;
  /** The offset in the Sentence at which the page begins. */
  charOffset: number;
  /** The visible page of a PDF, from 1. Absent if the learner last read the reflowed text. */
  page?: number;
  /** The playback position of a video or a podcast. */
  timeMs?: number;
  /** From 0 to 1. */
  progress: number;
  movedAt: number;
}

/** Identifies a file that travels beside sync, by upload and download. */
export interface SourceFile {
  /** Ends in the extension of the content's format. */
  name: string;
  size: number;
  /** Lowercase hexadecimal. */
  sha256: string;
  /** That of the imported file, if the server converted it into this one. */
  originalSha256?: string;
}

/** The public address from which a video or a podcast streams and downloads. */
export interface MediaLink {
  url: string;
  /** An HLS stream is never cached, because AVPlayer cannot open a local playlist. */
  isHls: boolean;
}

export const CONVERSION_ERROR_CODES = [
  'damaged',
  'unsupportedVideo',
  'tooLarge',
  'storageLimit',
  'unknown',
] as const;
export type ConversionErrorCode = (typeof CONVERSION_ERROR_CODES)[number];

/** The server's conversion of a Matroska file. A phone only requests or cancels it. */
export type Conversion =
  | {state: 'requested'}
  | {state: 'running'; progress: number}
  | {state: 'failed'; errorCode: ConversionErrorCode};

export interface SourceRecord {
  id: string;
  folderId: string | null;
  type: SourceType;
  title: string;
  status: SourceStatus;
  /** The cause of status `failed`. The app translates it for display. */
  errorCode: string | null;
  /** Written after the last Sentence, so 0 means that the import is incomplete. */
  sentenceCount: number;
  wordCount: number;
  sections: Section[];
  position: Position | null;
  createdAt: number;
  lastOpenedAt: number | null;
  author: string | null;
  /** The web address that the Source was imported from. */
  uri: string | null;
  pageCount: number | null;
  durationSec: number | null;
  /** Added to each Sentence's times during playback. */
  subtitleOffsetMs: number;
  /** True from the upload of a changed download until the Sentences are timed for it. */
  isTranscriptOutdated: boolean;
  mediaLink: MediaLink | null;
  /** Null again once the converted file has replaced `file`. */
  conversion: Conversion | null;
  /** Null for a text, and for a `mediaLink` that no device has downloaded. */
  file: SourceFile | null;
  cover: SourceFile | null;
  /** Only the server writes these two fields. */
  isFileUploaded: boolean;
  isCoverUploaded: boolean;
}

export interface SentenceRecord {
  id: string;
  sourceId: string;
  sentenceIndex: number;
  /** Sentences of one paragraph share this index, which is unique in the Source. */
  paragraphIndex: number;
  isHeading: boolean;
  text: string;
  translation: string | null;
  startMs: number | null;
  /** Null with a `startMs` means the end of the audio file. */
  endMs: number | null;
  /** An audiobook's audio file, relative to the book's directory. */
  audioPath: string | null;
  page: number | null;
  locator: Locator | null;
}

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

/** A podcast that the learner has added. Each device fetches its episodes itself. */
export interface FeedRecord {
  id: string;
  url: string;
  /** The normalized `url`, unique in the account. */
  urlKey: string;
  title: string;
  author: string | null;
  description: string;
  artworkUrl: string | null;
  createdAt: number;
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

export interface RecordsByEntity {
  folder: FolderRecord;
  feed: FeedRecord;
  source: SourceRecord;
  phrase: PhraseRecord;
  card: CardRecord;
  reviewLog: ReviewLogRecord;
  /** The copy, under the same id, of a ReviewLog whose Card is deleted. It keeps the grade in Stats. */
  archivedReviewLog: ReviewLogRecord;
  activity: ActivityRecord;
  sentence: SentenceRecord;
  occurrence: OccurrenceRecord;
}

export type EntityName = keyof RecordsByEntity;

export type RecordFields<Entity extends EntityName> = Partial<
  Omit<RecordsByEntity[Entity], 'id'>
>;
