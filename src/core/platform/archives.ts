export interface ArchiveEntry {
  /** As the archive states it, so it can lead out of the target directory. */
  path: string;
  /** The unpacked size in bytes, as the archive states it. */
  size: number;
  isEncrypted: boolean;
}

export interface ExtractRequest {
  path: string;
  directory: string;
  signal?: AbortSignal;
}

/** The file is not a ZIP archive, is incomplete or fails a checksum. */
export class CorruptArchiveError extends Error {
  constructor(cause: unknown) {
    super(`The ZIP archive cannot be read: ${String(cause)}`);
    this.name = 'CorruptArchiveError';
  }
}

/** Reads ZIP archives in the FileStore without holding them in memory. */
export interface ArchiveReader {
  listEntries(path: string): Promise<ArchiveEntry[]>;
  /** Skips symbolic links. It has stopped writing by the time it rejects. */
  extract(request: ExtractRequest): Promise<void>;
}
