import {existsSync} from 'node:fs';
import {mkdtemp, rename, rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';

import {DATABASE_FILE_NAME, lockDataDirectory} from '../dataDirectory';
import {copyEntry, ignoreMissingFile} from './copyEntry';
import {type ManifestEntry, readManifest} from './manifest';
import {prepareDatabase} from './prepareDatabase';

const MARKER_FILE_NAME = 'restore-in-progress';
const REPLACED_NAMES = [
  DATABASE_FILE_NAME,
  `${DATABASE_FILE_NAME}-wal`,
  `${DATABASE_FILE_NAME}-shm`,
  'files',
];

/** Keeps a server from creating an empty database where a restore was interrupted. */
export function assertRestoreComplete(dataDirectory: string): void {
  if (existsSync(join(dataDirectory, MARKER_FILE_NAME))) {
    throw new Error(
      `A restore into DATA_DIRECTORY ${dataDirectory} was interrupted. Run it again.`,
    );
  }
}

async function copyVerifiedEntries(
  entries: ManifestEntry[],
  backupDirectory: string,
  outputDirectory: string,
): Promise<void> {
  for (const {path, sha256} of entries) {
    const copy = await ignoreMissingFile(
      copyEntry(backupDirectory, outputDirectory, path),
    );
    if (copy?.sha256 !== sha256) {
      const cause = copy ? 'does not match its SHA-256' : 'is missing';
      throw new Error(`Backup is damaged: ${path} ${cause}`);
    }
  }
}

async function moveData(
  inputDirectory: string,
  outputDirectory: string,
): Promise<void> {
  for (const name of REPLACED_NAMES) {
    await ignoreMissingFile(
      rename(join(inputDirectory, name), join(outputDirectory, name)),
    );
  }
}

/** Returns the directory that holds the previous data. */
async function replaceData(
  stagingDirectory: string,
  dataDirectory: string,
): Promise<string> {
  const markerPath = join(dataDirectory, MARKER_FILE_NAME);
  const replacedDirectory = await mkdtemp(join(dataDirectory, 'replaced-'));
  await writeFile(markerPath, '', {flush: true});
  await moveData(dataDirectory, replacedDirectory);
  await moveData(stagingDirectory, dataDirectory);
  await rm(markerPath);
  return replacedDirectory;
}

/** Leaves the current data as it is until all of the backup is copied and verified. */
export async function restoreBackup(
  backupDirectory: string,
  dataDirectory: string,
) {
  const {createdAt, files} = await readManifest(backupDirectory);
  const releaseLock = lockDataDirectory(dataDirectory);
  const stagingDirectory = join(dataDirectory, 'restore-staging');
  const deleteStagingDirectory = () =>
    rm(stagingDirectory, {recursive: true, force: true});
  try {
    await deleteStagingDirectory();
    await copyVerifiedEntries(files, backupDirectory, stagingDirectory);
    const keptState = prepareDatabase(
      join(stagingDirectory, DATABASE_FILE_NAME),
      join(dataDirectory, DATABASE_FILE_NAME),
    );
    const replacedDirectory = await replaceData(
      stagingDirectory,
      dataDirectory,
    );
    return {createdAt, replacedDirectory, ...keptState};
  } finally {
    await deleteStagingDirectory();
    releaseLock();
  }
}
