import {createHash} from 'node:crypto';
import {existsSync} from 'node:fs';
import {rm} from 'node:fs/promises';

import {
  classifyDictionaryFiles,
  MAX_DICTIONARIES_PER_USER,
  type SourceFile,
} from '@phrasetrail/corpus';

import type {Dependencies} from '../dependencies';
import {assertStorageAvailable, type FileContext} from '../files/storage';
import {ApiError} from '../http/apiError';
import type {FileResponse} from '../http/route';
import {DAY_MS} from '../time';
import {getDictionaryPaths} from './paths';
import {
  deleteDictionaryRow,
  findDictionary,
  getDictionaryBytes,
  listAbandonedImports,
  listDictionaries,
  saveDictionary,
  type StoredDictionary,
} from './repository';

function getPaths({config, userId}: FileContext, id: string) {
  return getDictionaryPaths(config.dataDirectory, userId, id);
}

/** False also if the file is lost, as after a restore of the database alone. */
function isDownloadable(context: FileContext, {id, state}: StoredDictionary) {
  return state === 'ready' && existsSync(getPaths(context, id).convertedPath);
}

export function requireDictionary(
  context: FileContext,
  id: string,
): StoredDictionary {
  const dictionary = findDictionary(context, id);
  if (!dictionary) {
    throw new ApiError(
      404,
      'dictionary_not_found',
      'User has no Dictionary with id',
    );
  }
  return dictionary;
}

export function listReadyDictionaries(
  context: FileContext,
): StoredDictionary[] {
  return listDictionaries(context).filter(dictionary =>
    isDownloadable(context, dictionary),
  );
}

export function getConvertedFile(
  context: FileContext,
  id: string,
): FileResponse {
  if (!isDownloadable(context, requireDictionary(context, id))) {
    throw new ApiError(
      404,
      'file_not_found',
      'Dictionary has no converted file',
    );
  }
  return {
    filePath: getPaths(context, id).convertedPath,
    contentType: 'application/octet-stream',
    isCompressible: false,
  };
}

/** A running conversion stops at its next progress report. */
export async function deleteDictionary(
  context: FileContext,
  id: string,
): Promise<void> {
  if (findDictionary(context, id)) {
    context.activeUploads.abortUploads(context.userId, id);
    deleteDictionaryRow(context, id);
  }
  await rm(getPaths(context, id).directory, {recursive: true, force: true});
}

export async function deleteAbandonedImports(
  dependencies: Dependencies,
): Promise<void> {
  const {database, getTime} = dependencies;
  for (const {userId, id} of listAbandonedImports(
    database,
    getTime() - DAY_MS,
  )) {
    await deleteDictionary({...dependencies, userId}, id);
  }
}

function buildDictionary(
  id: string,
  inputFiles: SourceFile[],
  createdAt: number,
): StoredDictionary {
  const classified = classifyDictionaryFiles(inputFiles);
  const errorCode = 'errorCode' in classified ? classified.errorCode : null;
  const hashes = inputFiles.map(({sha256}) => sha256).sort();
  return {
    id,
    state: errorCode ? 'failed' : 'uploading',
    progress: 0,
    errorCode,
    name: inputFiles[0]?.name ?? '',
    entryCount: 0,
    skippedRowCount: 0,
    missingFileNames: [],
    file: null,
    inputFiles,
    fingerprint: createHash('sha256').update(hashes.join()).digest('hex'),
    createdAt,
  };
}

/** Returns the user's Dictionary with `id` or with the same content, or else a new one. */
export async function createDictionary(
  context: FileContext,
  id: string,
  inputFiles: SourceFile[],
): Promise<StoredDictionary> {
  const dictionary = buildDictionary(id, inputFiles, context.getTime());
  const findDuplicate = () =>
    listDictionaries(context).find(
      other => other.id !== id && other.fingerprint === dictionary.fingerprint,
    );
  await deleteAbandonedImports(context);
  const duplicate = findDuplicate();
  if (
    duplicate &&
    duplicate.state !== 'converting' &&
    !isDownloadable(context, duplicate)
  ) {
    await deleteDictionary(context, duplicate.id);
  }

  // Synchronous from here, so that concurrent requests cannot pass the limits together.
  const existing = findDictionary(context, id) ?? findDuplicate();
  if (existing) {
    return existing;
  }
  if (listDictionaries(context).length >= MAX_DICTIONARIES_PER_USER) {
    throw new ApiError(
      403,
      'dictionary_limit',
      `User already has ${MAX_DICTIONARIES_PER_USER} dictionaries`,
    );
  }
  assertStorageAvailable(context, getDictionaryBytes(dictionary));
  saveDictionary(context, dictionary);
  return dictionary;
}
