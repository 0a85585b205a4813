import type {Unsubscribe} from './device';

export interface TransferRequest {
  url: string;
  path: string;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  onProgress?(transferredBytes: number, totalBytes: number | null): void;
}

export interface ByteRange {
  offset: number;
  length: number;
}

/**
 * The app's persistent files. Every `path` is relative to the document
 * directory, and parent directories are created on write.
 */
export interface FileStore {
  /** Returns the address for a native view. It can change at each start, so never store it. */
  getUri(path: string): string;
  getFreeBytes(): Promise<number>;
  /** Resolves with the size in bytes, or with null if there is no such file. */
  getSize(path: string): Promise<number | null>;
  /** Resolves with the lowercase hexadecimal SHA-256 of the file. */
  computeSha256(path: string): Promise<string>;
  /** Resolves with the entry names, or with none if there is no such directory. */
  listDirectory(path: string): Promise<string[]>;
  /** A `range` that passes the end of the file gives fewer bytes. */
  readBytes(path: string, range?: ByteRange): Promise<Uint8Array>;
  /** Reads a UTF-8 file that `writeText` wrote. */
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  /** Writes the bytes that `base64` encodes. */
  writeBase64(path: string, base64: string): Promise<void>;
  /** Replaces any file at `targetPath`. */
  move(sourcePath: string, targetPath: string): Promise<void>;
  /** Replaces any file at `targetPath`. */
  copy(sourcePath: string, targetPath: string): Promise<void>;
  /** Deletes a file or a directory tree, if it exists. */
  delete(path: string): Promise<void>;
  /** Rejects on a network error or an abort, and resolves for any HTTP status. */
  download(request: TransferRequest): Promise<{statusCode: number}>;
  /** Streams the file as the body of a PUT request. It settles as `download` does. */
  upload(request: TransferRequest): Promise<{statusCode: number}>;
}

export interface PickedFile {
  name: string;
  /** In bytes, or null if the provider does not report it. */
  size: number | null;
  /** Copies the file into the FileStore, because access to the original ends with the app. It can be called again. */
  copyTo(path: string): Promise<void>;
}

export type FileKind =
  'text' | 'epub' | 'pdf' | 'subtitles' | 'media' | 'dictionary' | 'wordList';

export interface FilePicker {
  /** Resolves with null if the learner cancels. */
  pickFile(kind: FileKind): Promise<PickedFile | null>;
  /** Lets the learner select several files. Resolves with none if they cancel. */
  pickFiles(kind: FileKind): Promise<PickedFile[]>;
  /** Calls `listener` when a pick or a copy rejects because the system denies access. */
  subscribeToDenials(listener: () => void): Unsubscribe;
}
