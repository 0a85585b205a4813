import {
  BlobReader,
  type FileEntry,
  type GetEntriesOptions,
  ZipReader,
} from '@zip.js/zip.js';

import {throwIfAborted} from '@core/async';
import {type ArchiveReader, CorruptArchiveError} from '@core/platform';

import type {WritableFile} from './downloadFile';

interface ArchiveStorage {
  openBlob(path: string): Promise<Blob>;
  openWritableFile(path: string): Promise<WritableFile>;
}

async function readEntries(blob: Blob, options?: GetEntriesOptions) {
  const reader = new ZipReader(new BlobReader(blob), {
    useWebWorkers: false,
    // Streaming writers such as fflate give an entry's two headers different flags.
    checkLocalDirectory: false,
  });
  try {
    return await reader.getEntries(options);
  } catch (error) {
    throw new CorruptArchiveError(error);
  }
}

async function extractEntry(entry: FileEntry, file: WritableFile) {
  let writeError: unknown;
  const stream = new WritableStream<Uint8Array<ArrayBuffer>>({
    async write(chunk) {
      await file.write(chunk).catch((error: unknown) => {
        writeError = error;
        throw error;
      });
    },
  });
  try {
    await entry.getData(stream, {checkCrc32: true});
  } catch (error) {
    throw writeError ?? new CorruptArchiveError(error);
  } finally {
    await file.close();
  }
}

/** Implements `ArchiveReader` with zip.js, for Node and the browser. */
export function createArchiveReader({
  openBlob,
  openWritableFile,
}: ArchiveStorage): ArchiveReader {
  return {
    async listEntries(path) {
      // As on a phone, a path with ".." is listed, and only its extraction fails.
      const entries = await readEntries(await openBlob(path), {
        filenameValidation: 'tolerant',
      });
      return entries.map(entry => ({
        path: entry.filename,
        size: entry.uncompressedSize,
        isEncrypted: entry.encrypted,
      }));
    },
    async extract({path, directory, signal, onProgress}) {
      const entries = await readEntries(await openBlob(path));
      for (const [index, entry] of entries.entries()) {
        throwIfAborted(signal);
        if (!entry.directory && !entry.symlink) {
          await extractEntry(
            entry,
            await openWritableFile(`${directory}/${entry.filename}`),
          );
        }
        onProgress?.((index + 1) / entries.length);
      }
    },
  };
}
