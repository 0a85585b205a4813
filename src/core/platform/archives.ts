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
  /** Receives a value from 0 to 1 after each entry. */
  onProgress?(fraction: number): void;
}

/** The file is not a ZIP archive, is incomplete, fails a checksum or understates a size. */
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
