import {BATCH_SIZE} from '@phrasetrail/corpus';

import {createTimeSlicer} from '@core/async';
import {type Database, deleteSyncedRecord} from '@core/db';
import type {FileStore} from '@core/platform';

import {getSourceDirectory} from './paths';

async function purgeSentences(
  database: Database,
  sourceId: string,
): Promise<void> {
  const yieldIfDue = createTimeSlicer();
  let deletedRows;
  do {
    deletedRows = await database.write(transaction =>
      transaction.modify(
        'sentences',
        `DELETE FROM sentences
        WHERE rowid IN (SELECT rowid FROM sentences WHERE source_id = ? LIMIT ${BATCH_SIZE})
        RETURNING 1`,
        [sourceId],
      ),
    );
    await yieldIfDue();
  } while (deletedRows.length === BATCH_SIZE);
}

/**
 * Removes the files and rows of every Source that is marked as deleted. The
 * Source's own row goes last, so the next call resumes an interrupted purge.
 */
export async function purgeDeletedSources(
  database: Database,
  files: FileStore,
): Promise<void> {
  const sources = await database.selectAll<{id: string}>(
    'SELECT id FROM sources WHERE is_deleted = 1',
  );
  for (const {id} of sources) {
    await files.delete(getSourceDirectory(id));
    await purgeSentences(database, id);
    await database.write(transaction =>
      transaction.modify('sources', 'DELETE FROM sources WHERE id = ?', [id]),
    );
  }
}

/**
 * Resolves once no query returns the Source or counts its Occurrences. Its rows
 * and files are then purged in the background, and its import stops.
 */
export async function deleteSource(
  database: Database,
  files: FileStore,
  sourceId: string,
): Promise<void> {
  await database.write(transaction =>
    deleteSyncedRecord(transaction, 'source', sourceId),
  );
  // The Source stays marked after a failure, so the next start purges it.
  purgeDeletedSources(database, files).catch(() => undefined);
}
