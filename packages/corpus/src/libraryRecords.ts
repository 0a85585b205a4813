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
