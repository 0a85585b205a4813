export interface InputFile {
  /** The name that the learner or an archive gave. It is never used as a path. */
  name: string;
  path: string;
  size: number;
}

export interface ConversionContext {
  signal: AbortSignal;
  /** Returns an unused path in a directory that is deleted after the conversion. */
  createTemporaryPath(): string;
  /** Throws once the files have expanded to more than their limit. */
  countExpandedBytes(byteCount: number): void;
  /** Takes the completed fraction of the current stage, and rejects after a cancellation. */
  reportProgress(fraction: number): Promise<void>;
}

export interface RawEntry {
  headword: string;
  /** Not sanitized yet. */
  html: string;
}
