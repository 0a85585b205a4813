import {
  attachSubtitles,
  DuplicateSourceError,
  getSource,
  type Importer,
  type ImportRequest,
  isMediaSource,
  readSubtitleFile,
} from '@core/corpus';
import type {Database} from '@core/db';
import {ImportError} from '@core/formats';
import type {FileStore, PickedFile} from '@core/platform';

import type {FileGroup} from './pairFiles';

export interface FileRefusal {
  fileName: string;
  error: unknown;
}

/** Imports a file and attaches its subtitles. It rejects for the file, and resolves with the refused subtitles. */
export async function importFileGroup(
  {
    database,
    files,
    importer,
  }: {database: Database; files: FileStore; importer: Importer},
  {file, subtitles}: FileGroup<PickedFile>,
  options: Omit<ImportRequest, 'input'>,
): Promise<FileRefusal[]> {
  const sourceId = await importer
    .importSource({...options, input: file})
    .catch(error => {
      // Media that is picked again with subtitles receives them, unless it has a transcript.
      if (
        error instanceof DuplicateSourceError &&
        error.source.sentenceCount === 0 &&
        subtitles.length > 0
      ) {
        return error.source.id;
      }
      throw error;
    });
  const source = await getSource(database, sourceId);
  const refusals: FileRefusal[] = [];
  for (const subtitleFile of subtitles) {
    try {
      if (!source || !isMediaSource(source)) {
        throw new ImportError(
          'unpairedSubtitles',
          `Source ${sourceId} is not media.`,
        );
      }
      const {text} = await readSubtitleFile(files, sourceId, subtitleFile);
      await attachSubtitles(database, sourceId, text);
    } catch (error) {
      refusals.push({fileName: subtitleFile.name, error});
    }
  }
  return refusals;
}
