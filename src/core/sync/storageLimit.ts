import {type ApiClient, ApiError} from '@core/api';
import type {Database} from '@core/db';

const NOT_FOUND = 404;

export function isStorageLimitError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'storage_limit';
}

/**
 * Frees storage by sending the queued deletes of Sources ahead of the changes that
 * a full account refuses. They stay queued, and their replay has no effect.
 * Resolves with false if there is none.
 */
export async function sendSourceDeletes(
  {database, api}: {database: Database; api: ApiClient},
  signal: AbortSignal,
): Promise<boolean> {
  const sources = await database.selectAll<{id: string}>(
    `SELECT ids.value AS id FROM changes, json_each(payload, '$.ids') AS ids
     WHERE json_extract(payload, '$.entity') = 'source'`,
  );
  for (const params of sources) {
    try {
      await api.request('delete', '/sources/{id}', {params, signal});
    } catch (error) {
      // The Source's insert may be queued too.
      if (!(error instanceof ApiError && error.statusCode === NOT_FOUND)) {
        throw error;
      }
    }
  }
  return sources.length > 0;
}
