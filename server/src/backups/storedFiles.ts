import {readdir, rm} from 'node:fs/promises';
import {join, relative} from 'node:path';

import type {Database} from '../database/database';
import {getDictionaryPaths} from '../dictionaries/paths';
import {getSourceDirectory, getStoredFilePath} from '../files/paths';
import {copyEntry, ignoreMissingFile} from './copyEntry';
import type {ManifestEntry} from './manifest';

interface Owner {
  userId: string;
  id: string;
}

/** Returns the directories that the rows of `database` own, and the sizes of the Sources' files, by relative path. */
function readReferences(database: Database, dataDirectory: string) {
  const sources = database.selectAll<Owner & {size: number | null}>(
    `SELECT user_id AS userId, id, file ->> 'size' AS size FROM sources
     WHERE coalesce(file, cover) IS NOT NULL`,
  );
  const dictionaries = database.selectAll<Owner>(
    'SELECT user_id AS userId, id FROM dictionaries',
  );
  const directories = [
    ...sources.map(({userId, id}) =>
      getSourceDirectory(dataDirectory, userId, id),
    ),
    ...dictionaries.map(
      ({userId, id}) => getDictionaryPaths(dataDirectory, userId, id).directory,
    ),
  ].map(directory => relative(dataDirectory, directory));
  const sizesByPath = new Map(
    sources.map(({userId, id, size}) => {
      const path = getStoredFilePath(dataDirectory, userId, id, 'file');
      return [relative(dataDirectory, path), size];
    }),
  );
  return {directories, sizesByPath};
}

async function listFiles(root: string, directory: string): Promise<string[]> {
  const entries = await ignoreMissingFile(
    readdir(join(root, directory), {recursive: true, withFileTypes: true}),
  );
  return (entries ?? [])
    .filter(entry => entry.isFile())
    .map(entry => relative(root, join(entry.parentPath, entry.name)));
}

/**
 * Makes `outputDirectory` hold the files that `database` refers to. It keeps
 * those of `previousEntries`, unless a conversion has replaced them or their owner is gone.
 */
export async function copyStoredFiles(
  database: Database,
  dataDirectory: string,
  outputDirectory: string,
  previousEntries: ManifestEntry[] = [],
): Promise<ManifestEntry[]> {
  const {directories, sizesByPath} = readReferences(database, dataDirectory);
  const unusedEntries = new Map(
    previousEntries.map(entry => [entry.path, entry]),
  );

  async function ensureCopied(path: string): Promise<ManifestEntry | null> {
    const previous = unusedEntries.get(path);
    const expectedSize = sizesByPath.get(path) ?? previous?.size;
    return previous && previous.size === expectedSize
      ? previous
      : ignoreMissingFile(copyEntry(dataDirectory, outputDirectory, path));
  }

  const entries: ManifestEntry[] = [];
  for (const directory of directories) {
    const paths = new Set([
      ...(await listFiles(dataDirectory, directory)),
      ...(await listFiles(outputDirectory, directory)),
    ]);
    for (const path of paths) {
      const entry = await ensureCopied(path);
      if (entry) {
        entries.push(entry);
        unusedEntries.delete(path);
      }
    }
  }
  for (const path of unusedEntries.keys()) {
    await rm(join(outputDirectory, path), {force: true});
  }
  return entries;
}
