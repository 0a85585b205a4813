import {chmod, constants, copyFile, mkdir} from 'node:fs/promises';
import {dirname, join} from 'node:path';

import {flushAndHashFile} from '../files/flushAndHashFile';
import type {ManifestEntry} from './manifest';

/** Resolves with null if `operation` fails because its file does not exist. */
export function ignoreMissingFile<Result>(
  operation: Promise<Result>,
): Promise<Result | null> {
  return operation.catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT') {
      return null;
    }
    throw error;
  });
}

/** Copies the file at the relative `path`, and describes the copy. */
export async function copyEntry(
  inputDirectory: string,
  outputDirectory: string,
  path: string,
): Promise<ManifestEntry> {
  const outputPath = join(outputDirectory, path);
  await mkdir(dirname(outputPath), {recursive: true});
  await copyFile(
    join(inputDirectory, path),
    outputPath,
    constants.COPYFILE_FICLONE,
  );
  // The input may be read-only.
  await chmod(outputPath, 0o600);
  return {path, ...(await flushAndHashFile(outputPath))};
}
