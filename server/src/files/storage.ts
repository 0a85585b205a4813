import {existsSync, renameSync, rmSync, statSync} from 'node:fs';
import {rm} from 'node:fs/promises';

import {decodeRow, type SourceRecord} from '@phrasetrail/corpus';

import type {Dependencies} from '../dependencies';
import {ApiError} from '../http/apiError';
import {updateRecord} from '../records/repository';
import {isStorageFull} from '../records/rowLimit';
import type {UserScope} from '../records/userScope';
import {
  type FileRole,
  getPartialDirectory,
  getReplacedFilePath,
  getSourceDirectory,
  getStoredFilePath,
} from './paths';

export type FileContext = UserScope & Dependencies;

type UploadFlags = Pick<SourceRecord, 'isFileUploaded' | 'isCoverUploaded'>;

/** Reads from the disk which of the Source's files the server has. */
export function readUploadFlags(
  {config, userId}: FileContext,
  source: SourceRecord,
): UploadFlags {
  function isStored(role: FileRole): boolean {
    const path = getStoredFilePath(
      config.dataDirectory,
      userId,
      source.id,
      role,
    );
    return (
      source[role] !== null &&
      statSync(path, {throwIfNoEntry: false})?.size === source[role].size
    );
  }
  return {isFileUploaded: isStored('file'), isCoverUploaded: isStored('cover')};
}

/** Makes the Source's flags match the disk. A device that pulls a cleared flag uploads again. */
export function refreshUploadFlags(
  context: FileContext,
  source: SourceRecord,
): UploadFlags {
  const flags = readUploadFlags(context, source);
  if (
    flags.isFileUploaded !== source.isFileUploaded ||
    flags.isCoverUploaded !== source.isCoverUploaded
  ) {
    context.database.write(() =>
      updateRecord(context, 'source', source.id, flags),
    );
  }
  return flags;
}

export function getStoredBytes({database, userId}: UserScope): number {
  const row = database.selectOne(
    `SELECT total(is_file_uploaded * (file ->> 'size'))
       + total(is_cover_uploaded * (cover ->> 'size'))
       + (SELECT total(stored_bytes) FROM dictionaries WHERE user_id = ?) AS stored_bytes
     FROM sources WHERE user_id = ?`,
    [userId, userId],
  );
  return Number(row?.stored_bytes);
}

/** Uploads in progress count with their full size. */
export function getRemainingBytes(context: FileContext): number {
  // The server derives rows from uploaded files.
  if (isStorageFull(context)) {
    return 0;
  }
  const {userId, config, activeUploads} = context;
  const usedBytes =
    getStoredBytes(context) + activeUploads.getReservedBytes(userId);
  return Math.max(0, config.maxStorageBytesPerUser - usedBytes);
}

export function assertStorageAvailable(
  context: FileContext,
  size: number,
): void {
  const remainingBytes = getRemainingBytes(context);
  if (size > remainingBytes) {
    throw new ApiError(
      403,
      'storage_limit',
      `File size ${size} exceeds the remaining ${remainingBytes} bytes`,
    );
  }
}

export async function deleteSourceFiles(
  {config, userId, activeUploads}: FileContext,
  sourceId: string,
): Promise<void> {
  activeUploads.abortUploads(userId, sourceId);
  await rm(getSourceDirectory(config.dataDirectory, userId, sourceId), {
    recursive: true,
    force: true,
  });
}

/** Keeps the file that the record describes, if a kill interrupted its replacement. */
function recoverReplacedFile(
  {config: {dataDirectory}, userId}: FileContext,
  {id, file}: SourceRecord,
): void {
  const path = getReplacedFilePath(dataDirectory, userId, id);
  if (!existsSync(path)) {
    return;
  }
  if (file?.name.endsWith('.mkv')) {
    renameSync(path, getStoredFilePath(dataDirectory, userId, id, 'file'));
  } else {
    rmSync(path);
  }
}

/** Deletes partial uploads and detects lost files. Call it before the server accepts requests. */
export async function reconcileStorage(
  dependencies: Dependencies,
): Promise<void> {
  const {config, database} = dependencies;
  await rm(getPartialDirectory(config.dataDirectory), {
    recursive: true,
    force: true,
  });
  const findNextRow = (rowId: number) =>
    database.selectOne(
      'SELECT rowid, * FROM sources WHERE rowid > ? AND coalesce(file, cover) IS NOT NULL ORDER BY rowid LIMIT 1',
      [rowId],
    );
  for (let row = findNextRow(0); row; row = findNextRow(Number(row.rowid))) {
    const context = {...dependencies, userId: String(row.user_id)};
    const source = decodeRow('source', row);
    recoverReplacedFile(context, source);
    refreshUploadFlags(context, source);
  }
}
