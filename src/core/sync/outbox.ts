import {type Change, MAX_CHANGES_PER_REQUEST} from '@phrasetrail/corpus';

import type {Database, Queryable} from '@core/db';

/** In UTF-16 code units of JSON. Compressing a request blocks the JavaScript thread. */
const MAX_REQUEST_LENGTH = 128 * 1024;
/** A shorter request, such as a grade, fits in about one packet. */
export const MIN_COMPRESSED_LENGTH = 1024;

export interface OutboxPage {
  changes: {changeId: string; change: Change}[];
  lastSequence: number;
  hasMore: boolean;
  shouldCompress: boolean;
}

/** Reads the oldest changes that fit in one request, and at least one. */
export async function readOutboxPage(database: Queryable): Promise<OutboxPage> {
  const candidates = await database.selectAll<{
    sequence: number;
    length: number;
  }>(
    'SELECT sequence, payload_length AS length FROM changes ORDER BY sequence LIMIT ?',
    [MAX_CHANGES_PER_REQUEST + 1],
  );
  let lastSequence = candidates[0]?.sequence ?? 0;
  let totalLength = 0;
  for (const {sequence, length} of candidates.slice(
    0,
    MAX_CHANGES_PER_REQUEST,
  )) {
    totalLength += length;
    if (totalLength <= MAX_REQUEST_LENGTH) {
      lastSequence = sequence;
    }
  }
  const rows = await database.selectAll<{changeId: string; payload: string}>(
    'SELECT change_id AS changeId, payload FROM changes WHERE sequence <= ? ORDER BY sequence',
    [lastSequence],
  );
  return {
    changes: rows.map(({changeId, payload}) => ({
      changeId,
      change: JSON.parse(payload),
    })),
    lastSequence,
    hasMore: rows.length < candidates.length,
    shouldCompress: totalLength >= MIN_COMPRESSED_LENGTH,
  };
}

/** Removes `page` from the change log and records what the server did not accept. */
export async function acknowledgePage(
  database: Database,
  page: OutboxPage,
  {
    rejectedChangeIds,
    refusedSourceIds,
  }: {rejectedChangeIds: string[]; refusedSourceIds: string[]},
): Promise<void> {
  if (page.changes.length === 0) {
    return;
  }
  await database.write(async transaction => {
    if (rejectedChangeIds.length > 0) {
      await transaction.modify(
        'rejected_changes',
        `INSERT OR IGNORE INTO rejected_changes (change_id, payload)
         SELECT change_id, payload FROM changes WHERE change_id IN (SELECT value FROM json_each(?))`,
        [JSON.stringify(rejectedChangeIds)],
      );
    }
    for (const sourceId of refusedSourceIds) {
      await transaction.modify(
        'sources',
        'UPDATE sources SET is_refused = 1 WHERE id = ?',
        [sourceId],
      );
    }
    await transaction.modify(
      'changes',
      'DELETE FROM changes WHERE sequence <= ?',
      [page.lastSequence],
    );
  });
}
