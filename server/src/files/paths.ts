import {join, resolve} from 'node:path';

/** The field of a Source that describes a stored file. */
export type FileRole = 'file' | 'cover';

/** Holds the uploads that are in progress. */
export function getPartialDirectory(dataDirectory: string): string {
  return join(dataDirectory, 'uploads');
}

/** Holds every stored file of the user. */
export function getUserDirectory(
  dataDirectory: string,
  userId: string,
): string {
  return resolve(dataDirectory, 'files', userId);
}

/** Both ids must be validated UUIDs. No part of a path comes from a file's name. */
export function getSourceDirectory(
  dataDirectory: string,
  userId: string,
  sourceId: string,
): string {
  return join(getUserDirectory(dataDirectory, userId), sourceId);
}

export function getStoredFilePath(
  dataDirectory: string,
  userId: string,
  sourceId: string,
  role: FileRole,
): string {
  return join(getSourceDirectory(dataDirectory, userId, sourceId), role);
}

/** Holds the subtitle tracks that a conversion extracted, as a JSON array. */
export function getSubtitlesPath(
  dataDirectory: string,
  userId: string,
  sourceId: string,
): string {
  return join(
    getSourceDirectory(dataDirectory, userId, sourceId),
    'subtitles.json',
  );
}

/** Holds a conversion's input from the moment it is replaced until the record is committed. */
export function getReplacedFilePath(
  dataDirectory: string,
  userId: string,
  sourceId: string,
): string {
  return join(getSourceDirectory(dataDirectory, userId, sourceId), 'replaced');
}
