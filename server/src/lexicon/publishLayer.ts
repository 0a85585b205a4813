import {randomUUID} from 'node:crypto';
import {existsSync, readdirSync, rmSync, statSync} from 'node:fs';
import {mkdir, rename, rm} from 'node:fs/promises';
import {join} from 'node:path';

const PARTIAL_INFIX = '.partial-';
/** A newer partial directory may belong to a build that is still running. */
const MAX_PARTIAL_AGE_MS = 60 * 60 * 1000;
/** A running server still serves the core file of the previous version. */
const RETAINED_VERSION_COUNT = 2;

/**
 * Runs `writeFiles` in a temporary directory and renames that to `layerDirectory`,
 * unless it exists. Of concurrent calls, the first to end wins.
 */
export async function publishLayer(
  layerDirectory: string,
  writeFiles: (outputDirectory: string) => Promise<void>,
): Promise<void> {
  if (existsSync(layerDirectory)) {
    return;
  }
  const temporaryDirectory = layerDirectory + PARTIAL_INFIX + randomUUID();
  await mkdir(temporaryDirectory, {recursive: true});
  try {
    await writeFiles(temporaryDirectory);
    await rename(temporaryDirectory, layerDirectory);
  } catch (error) {
    await rm(temporaryDirectory, {recursive: true, force: true});
    if (!existsSync(layerDirectory)) {
      throw error;
    }
  }
}

/** Deletes the superseded and the abandoned subdirectories whose names start with `prefix`. */
export function deleteOldLayers(directory: string, prefix: string): void {
  const entries = readdirSync(directory)
    .filter(name => name.startsWith(prefix))
    .flatMap(name => {
      // Another process can rename or delete the entry meanwhile.
      const stats = statSync(join(directory, name), {throwIfNoEntry: false});
      return stats ? {name, modifiedAt: stats.mtimeMs} : [];
    })
    .sort((left, right) => right.modifiedAt - left.modifiedAt);
  const superseded = entries
    .filter(({name}) => !name.includes(PARTIAL_INFIX))
    .slice(RETAINED_VERSION_COUNT);
  const abandoned = entries.filter(
    ({name, modifiedAt}) =>
      name.includes(PARTIAL_INFIX) &&
      Date.now() - modifiedAt > MAX_PARTIAL_AGE_MS,
  );
  for (const {name} of [...superseded, ...abandoned]) {
    rmSync(join(directory, name), {recursive: true, force: true});
  }
}
