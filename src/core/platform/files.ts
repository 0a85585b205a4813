export interface DownloadRequest {
  url: string;
  path: string;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  onProgress?(receivedBytes: number, totalBytes: number | null): void;
}

/**
 * The app's persistent files. Every `path` is relative to the document
 * directory, and parent directories are created on write.
 */
export interface FileStore {
  /** Resolves with the size in bytes, or with null if there is no such file. */
  getSize(path: string): Promise<number | null>;
  /** Resolves with the lowercase hexadecimal SHA-256 of the file. */
  computeSha256(path: string): Promise<string>;
  /** Resolves with the entry names, or with none if there is no such directory. */
  listDirectory(path: string): Promise<string[]>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Reads a UTF-8 file that `writeText` wrote. */
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  /** Replaces any file at `targetPath`. */
  move(sourcePath: string, targetPath: string): Promise<void>;
  /** Deletes a file or a directory tree, if it exists. */
  delete(path: string): Promise<void>;
  /** Rejects on a network error or an abort, and resolves for any HTTP status. */
  download(request: DownloadRequest): Promise<{statusCode: number}>;
}

export interface PickedFile {
  name: string;
  /** In bytes, or null if the provider does not report it. */
  size: number | null;
  /** Copies the file into the FileStore, because access to the original is temporary. */
  copyTo(path: string): Promise<void>;
}

export type FileKind = 'text';

export interface FilePicker {
  /** Resolves with null if the learner cancels. */
  pickFile(kind: FileKind): Promise<PickedFile | null>;
}
