import {existsSync} from 'node:fs';
import {mkdir, rm} from 'node:fs/promises';
import {dirname, join} from 'node:path';

import Sqlite from 'better-sqlite3';

import {createDatabase} from '../database/database';
import {DATABASE_FILE_NAME} from '../dataDirectory';
import {flushAndHashFile} from '../files/flushAndHashFile';
import {type Manifest, writeManifest} from './manifest';
import {copyStoredFiles} from './storedFiles';

/** A backup in several steps restarts whenever the server writes between two of them. */
const PAGE_COUNT_PER_STEP = 2 ** 31 - 1;

/** Turns the copy into a single file, and checks that the original was not corrupt. */
function finalizeSnapshot(snapshot: Sqlite.Database): void {
  snapshot.pragma('journal_mode = DELETE');
  const result = snapshot.pragma('quick_check', {simple: true});
  if (result !== 'ok') {
    throw new Error(`Database is corrupt: ${result}`);
  }
}

/**
 * Copies the files both before and after the snapshot of the database, so that
 * one that the server adds, replaces or deletes meanwhile matches its row.
 */
async function writeBackup(
  connection: Sqlite.Database,
  dataDirectory: string,
  outputDirectory: string,
): Promise<Manifest> {
  let entries = await copyStoredFiles(
    createDatabase(connection),
    dataDirectory,
    outputDirectory,
  );
  const createdAt = new Date().toISOString();
  const snapshotPath = join(outputDirectory, DATABASE_FILE_NAME);
  await connection.backup(snapshotPath, {progress: () => PAGE_COUNT_PER_STEP});
  const snapshot = new Sqlite(snapshotPath);
  try {
    entries = await copyStoredFiles(
      createDatabase(snapshot),
      dataDirectory,
      outputDirectory,
      entries,
    );
    finalizeSnapshot(snapshot);
  } finally {
    snapshot.close();
  }
  return writeManifest(outputDirectory, createdAt, [
    {path: DATABASE_FILE_NAME, ...(await flushAndHashFile(snapshotPath))},
    ...entries,
  ]);
}

/** Writes a backup to the new `outputDirectory`. The server may be running. */
export async function createBackup(
  dataDirectory: string,
  outputDirectory: string,
): Promise<Manifest> {
  const databasePath = join(dataDirectory, DATABASE_FILE_NAME);
  if (!existsSync(databasePath)) {
    throw new Error(`DATA_DIRECTORY ${dataDirectory} has no database`);
  }
  if (existsSync(outputDirectory)) {
    throw new Error(`Output directory ${outputDirectory} already exists`);
  }
  await mkdir(dirname(outputDirectory), {recursive: true});
  await mkdir(outputDirectory, {mode: 0o700});
  const connection = new Sqlite(databasePath, {readonly: true});
  try {
    return await writeBackup(connection, dataDirectory, outputDirectory);
  } catch (error) {
    await rm(outputDirectory, {recursive: true, force: true});
    throw error;
  } finally {
    connection.close();
  }
}
