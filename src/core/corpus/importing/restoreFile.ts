import {MAX_FILE_BYTES, type SourceFile} from '@phrasetrail/corpus';

import {throwIfAborted} from '@core/async';
import {findFormatByName, ImportError} from '@core/formats';
import type {FileStore, PickedFile} from '@core/platform';

import {getSourceDirectory, getSourceFilePath} from '../sources/paths';
import type {SourceSummary} from '../sources/queries';
import {assertFreeSpace} from './diskSpace';
import type {FileDependencies} from './types';

export function assertFileSize(size: number): void {
  if (size > MAX_FILE_BYTES) {
    throw new ImportError(
      'fileTooLarge',
      `The file size ${size} exceeds the limit of ${MAX_FILE_BYTES} bytes.`,
    );
  }
}

/** Returns the path of a picked file that is not validated yet. */
export function getStagedFilePath(sourceId: string): string {
  return `${getSourceDirectory(sourceId)}/staged`;
}

/** Resolves with the size of the copy. */
export async function copyPickedFile(
  files: FileStore,
  file: PickedFile,
  path: string,
): Promise<number> {
  assertFileSize(file.size ?? 0);
  await assertFreeSpace(files, file.size ?? 0);
  await file.copyTo(path);
  // A provider can report no size, or a wrong one.
  const size = (await files.getSize(path)) ?? 0;
  assertFileSize(size);
  return size;
}

export async function assertSameFile(
  files: FileStore,
  path: string,
  expected: SourceFile | null,
): Promise<void> {
  if (
    (await files.getSize(path)) !== expected?.size ||
    (await files.computeSha256(path)) !== expected.sha256
  ) {
    throw new ImportError(
      'differentFile',
      `The size or SHA-256 of ${path} differs from that of the Source's file.`,
    );
  }
}

/**
 * Verifies and prepares the file at `path`, and makes it the cached file of
 * `source`. The move comes last, so a file at the final path is always prepared.
 */
export async function restoreSourceFile(
  {database, files, formats}: FileDependencies,
  source: SourceSummary,
  path: string,
  signal?: AbortSignal,
): Promise<void> {
  await assertSameFile(files, path, source.file);
  throwIfAborted(signal);
  const format = source.file && findFormatByName(formats, source.file.name);
  await format?.prepare({
    filePath: path,
    directory: getSourceDirectory(source.id),
    signal,
  });
  await files.move(path, getSourceFilePath({...source, downloadedFile: null}));
  await database.write(transaction =>
    transaction.modify(
      'sources',
      "UPDATE sources SET cache_state = 'cached', transfer_error = NULL, downloaded_file = NULL WHERE id = ?",
      [source.id],
    ),
  );
}
