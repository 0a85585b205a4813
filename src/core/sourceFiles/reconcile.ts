import {
  type FileDependencies,
  type FileSource,
  getSource,
  getSourceCoverPath,
  getSourceDirectory,
  getSourceFilePath,
  listSourcesWithFiles,
  setCacheState,
} from '@core/corpus';
import type {Database} from '@core/db';

export async function setCoverCached(
  database: Database,
  sourceId: string,
  isCached: boolean,
): Promise<void> {
  await database.write(transaction =>
    transaction.modify(
      'sources',
      'UPDATE sources SET is_cover_cached = ? WHERE id = ?',
      [Number(isCached), sourceId],
    ),
  );
}

/** Makes `cacheState` match the disk, and resolves with true if the file is there. */
export async function reconcileFile(
  {database, files}: FileDependencies,
  source: FileSource,
): Promise<boolean> {
  const size = await files.getSize(getSourceFilePath(source));
  const isPresent = size === source.file.size;
  if (isPresent !== (source.cacheState === 'cached')) {
    await setCacheState(database, source.id, isPresent ? 'cached' : 'none');
  }
  return isPresent;
}

/** Detects lost files, and the files of a guest's Sources that have joined the account. */
export async function reconcileFiles(
  dependencies: FileDependencies,
): Promise<void> {
  const {database, files} = dependencies;
  for (const source of await listSourcesWithFiles(database, 'TRUE')) {
    await reconcileFile(dependencies, source);
    const isCoverPresent =
      source.cover !== null &&
      (await files.getSize(getSourceCoverPath(source))) === source.cover.size;
    if (isCoverPresent !== source.isCoverCached) {
      await setCoverCached(database, source.id, isCoverPresent);
    }
  }
}

/** A download can write to the directory after the deletion of its Source has purged it. */
export async function deleteOrphanedDirectory(
  {database, files}: FileDependencies,
  sourceId: string,
): Promise<void> {
  if (!(await getSource(database, sourceId))) {
    await files.delete(getSourceDirectory(sourceId));
  }
}
