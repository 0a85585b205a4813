import {randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {mkdir, readdir, rename, rm, stat} from 'node:fs/promises';
import {join} from 'node:path';

import type {BuildProgress} from './builder/buildLexicon';
import {BUILD_DIRECTORY_PREFIX, getBuildDirectory} from './files';

/** A newer directory may belong to a build that is still running. */
const STALE_BUILD_AGE_MS = 60 * 60 * 1000;

async function deleteStaleBuilds(directory: string): Promise<void> {
  for (const name of await readdir(directory)) {
    const path = join(directory, name);
    // Another process can rename or delete the entry meanwhile.
    const stats = await stat(path).catch(() => null);
    if (
      name.startsWith(BUILD_DIRECTORY_PREFIX) &&
      stats &&
      Date.now() - stats.mtimeMs > STALE_BUILD_AGE_MS
    ) {
      await rm(path, {recursive: true, force: true});
    }
  }
}

/**
 * Runs `writeFiles` in a temporary directory and publishes it with one rename,
 * unless the current build exists. Of concurrent builds, the first to end stays.
 */
export async function publishBuild(
  directory: string,
  writeFiles: (outputDirectory: string) => Promise<void>,
): Promise<void> {
  const buildDirectory = getBuildDirectory(directory);
  if (existsSync(buildDirectory)) {
    return;
  }
  const temporaryDirectory = `${buildDirectory}.partial-${randomUUID()}`;
  await mkdir(temporaryDirectory, {recursive: true});
  try {
    await writeFiles(temporaryDirectory);
    await rename(temporaryDirectory, buildDirectory);
  } catch (error) {
    await rm(temporaryDirectory, {recursive: true, force: true});
    if (!existsSync(buildDirectory)) {
      throw error;
    }
  }
  await deleteStaleBuilds(directory);
}

/** Builds the lexicon under `directory`, unless it is current. */
export function ensureLexiconBuilt(
  directory: string,
  onProgress: (progress: BuildProgress) => void = () => {},
): Promise<void> {
  return publishBuild(directory, async outputDirectory => {
    // The builder imports megabytes of data that a normal start does not need.
    const {buildLexicon} = await import('./builder/buildLexicon');
    await buildLexicon(outputDirectory, onProgress);
  });
}
