import {
  attachSubtitles,
  getSource,
  listSourcesWhere,
  setConversionRequester,
} from '@core/corpus';
import {ImportError, MATROSKA_EXTENSION} from '@core/formats';

import type {TransferDependencies} from './types';

async function importEmbeddedSubtitles(
  {api, database}: TransferDependencies,
  id: string,
  signal: AbortSignal,
): Promise<void> {
  const {texts} = await api.request('get', '/sources/{id}/embedded-subtitles', {
    params: {id},
    signal,
  });
  // Subtitles that the learner has attached take precedence.
  if ((await getSource(database, id))?.sentenceCount !== 0) {
    return;
  }
  for (const text of texts) {
    await attachSubtitles(database, id, text).catch(error => {
      // The video is playable without a track that has no English.
      if (!(error instanceof ImportError)) {
        throw error;
      }
    });
  }
}

/** Returns a task that completes each conversion that this device requested and the server has finished. */
export function createConversionTask(
  dependencies: TransferDependencies,
  onConverted: (sourceId: string) => Promise<void>,
) {
  const {database} = dependencies;
  return async function completeConversions(
    signal: AbortSignal,
  ): Promise<void> {
    const sources = await listSourcesWhere(
      database,
      `is_conversion_requester AND file ->> 'name' NOT LIKE '%.${MATROSKA_EXTENSION}'`,
    );
    for (const {id} of sources) {
      await importEmbeddedSubtitles(dependencies, id, signal);
      await database.write(transaction =>
        setConversionRequester(transaction, id, false),
      );
      await onConverted(id);
    }
  };
}
