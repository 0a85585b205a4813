/** What every format is reduced to before it is split into sentences. */
export interface Block {
  /** A `heading` starts a section. A `subheading` is only displayed as a heading. */
  kind: 'paragraph' | 'heading' | 'subheading';
  /** A result of `normalizeText`. */
  text: string;
}

export interface DocumentSentence {
  paragraphIndex: number;
  isHeading: boolean;
  text: string;
  translation: string | null;
  startMs: number | null;
  endMs: number | null;
  page: number | null;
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
