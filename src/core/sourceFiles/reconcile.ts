import {
  type FileDependencies,
  getInputDirectory,
  getLocalFile,
  getSource,
  getSourceCoverPath,
  getSourceDirectory,
  getSourceFilePath,
  isMediaSource,
  listSourcesWhere,
  setCacheState,
  type SourceSummary,
} from '@core/corpus';
import type {Database} from '@core/db';
import {MATROSKA_EXTENSION} from '@core/formats';
import type {FileStore} from '@core/platform';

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

/** Deletes the Source's file, a partial download and whatever was unpacked. The cover stays. */
export async function deleteCachedFiles(
  files: FileStore,
  source: SourceSummary,
): Promise<void> {
  const directory = getSourceDirectory(source.id);
  const keptPaths = [
    source.cover && getSourceCoverPath(source),
    getInputDirectory(source.id),
  ];
  for (const name of await files.listDirectory(directory)) {
    if (!keptPaths.includes(`${directory}/${name}`)) {
      await files.delete(`${directory}/${name}`);
    }
  }
}

/** Makes `cacheState` match the disk, and resolves with true if the file is there. */
export async function reconcileFile(
  {database, files}: FileDependencies,
  source: SourceSummary,
): Promise<boolean> {
  const file = getLocalFile(source);
  const isPresent =
    file !== null &&
    (await files.getSize(getSourceFilePath(source))) === file.size;
  if (file && !isPresent && isMediaSource(source) && source.isFileUploaded) {
    // The input of a finished conversion may remain.
    const input = {...file, name: `input.${MATROSKA_EXTENSION}`};
    await files.delete(getSourceFilePath({id: source.id, file: input}));
  }
  if (isPresent !== (source.cacheState === 'cached')) {
    await (isPresent
      ? setCacheState(database, source.id, 'cached')
      : setCacheState(database, source.id, 'none', 'lost'));
  }
  return isPresent;
}

/** Detects lost files, and the files of a guest's Sources that have joined the account. */
export async function reconcileFiles(
  dependencies: FileDependencies,
): Promise<void> {
  const {database, files} = dependencies;
  for (const source of await listSourcesWhere(
    database,
    'coalesce(file, cover) IS NOT NULL',
  )) {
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
