import {
  decodeRow,
  type FolderRecord,
  MAX_FOLDER_NAME_LENGTH,
  type SortMode,
} from '@phrasetrail/corpus';

import {
  createId,
  type Database,
  deleteSyncedRecord,
  insertSyncedRecords,
  type Queryable,
  updateSyncedRecord,
} from '@core/db';

import {requireLength} from '../corpusError';

export interface Folder extends FolderRecord {
  sourceCount: number;
}

function parseFolderName(name: string): string {
  return requireLength(
    name.trim(),
    [1, MAX_FOLDER_NAME_LENGTH],
    'invalidFolderName',
  );
}

/** Lists the Folders, oldest first. */
export async function listFolders(queryable: Queryable): Promise<Folder[]> {
  const rows = await queryable.selectAll(
    `SELECT folders.*, count(sources.id) AS source_count FROM folders
    LEFT JOIN sources ON sources.folder_id = folders.id AND sources.is_deleted = 0
    GROUP BY folders.id ORDER BY folders.created_at, folders.id`,
  );
  return rows.map(row => ({
    ...decodeRow('folder', row),
    sourceCount: Number(row.source_count),
  }));
}

/** Resolves with the id of the new Folder. */
export async function createFolder(
  database: Database,
  name: string,
  now: number,
): Promise<string> {
  const folder: FolderRecord = {
    id: createId(),
    name: parseFolderName(name),
    sortMode: 'added',
    createdAt: now,
  };
  await database.write(transaction =>
    insertSyncedRecords(transaction, 'folder', [folder]),
  );
  return folder.id;
}

export async function renameFolder(
  database: Database,
  folderId: string,
  name: string,
): Promise<void> {
  const fields = {name: parseFolderName(name)};
  await database.write(transaction =>
    updateSyncedRecord(transaction, 'folder', folderId, fields),
  );
}

export function setFolderSortMode(
  database: Database,
  folderId: string,
  sortMode: SortMode,
): Promise<void> {
  return database.write(transaction =>
    updateSyncedRecord(transaction, 'folder', folderId, {sortMode}),
  );
}

/** The Folder's Sources stay in the Library, with no Folder. */
export function deleteFolder(
  database: Database,
  folderId: string,
): Promise<void> {
  return database.write(transaction =>
    deleteSyncedRecord(transaction, 'folder', folderId),
  );
}
