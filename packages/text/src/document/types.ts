import type {Span} from '../alignText';

interface Locator {
  spineIndex: number;
  ranges: Span[];
}

/** What every format is reduced to before it is split into sentences. */
export interface Block {
  /** A `heading` starts a section. A `subheading` is only displayed as a heading. */
  kind: 'paragraph' | 'heading' | 'subheading';
  /** A result of `normalizeText`. */
  text: string;
  /** If any block has one, these blocks start the sections, and headings do not. */
  sectionTitle?: string;
  /** The page on which the block starts. */
  page?: number;
  /** The offsets in `text` at which later pages start, in ascending order. */
  pageBreaks?: {offset: number; page: number}[];
  /** Returns the location in a book of the characters `span` of `text`. */
  getLocator?(span: Span): Locator;
}

export interface DocumentSentence {
  paragraphIndex: number;
  isHeading: boolean;
  text: string;
  translation: string | null;
  startMs: number | null;
  endMs: number | null;
  audioPath: string | null;
  page: number | null;
  locator: Locator | null;
}

export interface DocumentSection {
  title: string | null;
  firstSentenceIndex: number;
}

export interface DocumentContent {
  sections: DocumentSection[];
  sentences: DocumentSentence[];
  wordCount: number;
}

export interface DocumentOptions {
  maxSentenceCount: number;
  maxSentenceLength: number;
  maxSectionCount: number;
  maxTitleLength: number;
  /** Awaited between steps, so that the caller can yield to the event loop. */
  yieldIfDue: () => Promise<void>;
}
