export interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface TimedText extends TimeRange {
  /** A result of `normalizeText`, and not empty. */
  text: string;
}

/** A word, a line or several sentences of speech. */
export interface SpeechCue extends TimedText {
  /** What starts with this cue, whatever the punctuation. A new speaker starts a paragraph. */
  boundary?: 'sentence' | 'paragraph';
}
