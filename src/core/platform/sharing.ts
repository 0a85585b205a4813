export interface SharedFile {
  /** With its extension, and without a path separator. */
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** Opens the system's share sheet. It also resolves if the learner dismisses the sheet. */
export type ShareFile = (file: SharedFile) => Promise<void>;
