import type {SourceFile, SourceRecord} from '@phrasetrail/corpus';

import {getBookDirectory, getExtension} from '@core/formats';

/** These FileStore paths derive from a Source's id and extensions, so no row stores one. */

export function getSourceDirectory(sourceId: string): string {
  return `sources/${sourceId}`;
}

type FileFields = Pick<SourceRecord, 'id' | 'file'> & {
  downloadedFile?: SourceFile | null;
};

/** Describes the bytes that this device has while the Source is `cached`. */
export function getLocalFile(source: FileFields): SourceFile | null {
  return source.downloadedFile ?? source.file;
}

export function getSourceFilePath(source: FileFields): string {
  const {id} = source;
  const file = getLocalFile(source);
  if (!file) {
    throw new Error(`Source ${id} has no file`);
  }
  return `${getSourceDirectory(id)}/original.${getExtension(file.name)}`;
}

export function getSourceCoverPath({
  id,
  cover,
}: Pick<SourceRecord, 'id' | 'cover'>): string {
  if (!cover) {
    throw new Error(`Source ${id} has no cover`);
  }
  return `${getSourceDirectory(id)}/cover.${getExtension(cover.name)}`;
}

/** `audioPath` is a Sentence's, which is relative to the unpacked book. */
export function getAudioFilePath(sourceId: string, audioPath: string): string {
  return `${getBookDirectory(getSourceDirectory(sourceId))}/${audioPath}`;
}
