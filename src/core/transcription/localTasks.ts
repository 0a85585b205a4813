import {getStatusWithoutTranscription} from '@phrasetrail/corpus';
import type {Checkpoint} from '@phrasetrail/speech';

import {
  getSource,
  type SourceSummary,
  type TranscriptionErrorCode,
} from '@core/corpus';
import {type Queryable, type Transaction, updateSyncedRecord} from '@core/db';

/** This device's transcription of one Source. It outlives a cancellation and a failure, so that it can continue. */
export interface LocalTask {
  sourceId: string;
  isQueued: boolean;
  /** True once another writer has changed the transcript, as attaching subtitles does. */
  isSuperseded: boolean;
  /** Identifies the bytes that `checkpoint` refers to. */
  fileSha256: string | null;
  /** True if the Sentences are staged, to replace an existing transcript at the end. */
  isReplacement: boolean;
  checkpoint: Checkpoint | null;
  /** The number of runs that have started from `checkpoint`. */
  attemptCount: number;
}

const LAST_SENTENCE_ID = `(
  SELECT id FROM sentences WHERE sentences.source_id = local_transcriptions.source_id
  ORDER BY sentence_index DESC LIMIT 1
)`;

function updateTask(
  transaction: Transaction,
  sourceId: string,
  assignments: string,
  parameters: string[] = [],
) {
  return transaction.modify(
    'local_transcriptions',
    `UPDATE local_transcriptions SET ${assignments} WHERE source_id = ?`,
    [...parameters, sourceId],
  );
}

export async function findTask(
  queryable: Queryable,
  sourceId: string,
): Promise<LocalTask | null> {
  const row = await queryable.selectOne(
    `SELECT *, last_sentence_id IS NOT ${LAST_SENTENCE_ID} AS is_superseded
    FROM local_transcriptions WHERE source_id = ?`,
    [sourceId],
  );
  return (
    row && {
      sourceId,
      isQueued: row.queue_index !== null,
      isSuperseded: row.is_superseded === 1,
      fileSha256: row.file_sha256 as string | null,
      isReplacement: row.is_replacement === 1,
      checkpoint: JSON.parse(String(row.checkpoint)),
      attemptCount: Number(row.attempt_count),
    }
  );
}

export function isActive(task: LocalTask | null): task is LocalTask {
  return task !== null && task.isQueued && !task.isSuperseded;
}

/** Lists the Sources of the active tasks, in the order of their requests. */
export async function listQueuedSources(
  queryable: Queryable,
): Promise<SourceSummary[]> {
  const rows = await queryable.selectAll<{source_id: string}>(
    `SELECT source_id FROM local_transcriptions
    WHERE queue_index IS NOT NULL AND last_sentence_id IS ${LAST_SENTENCE_ID} ORDER BY queue_index`,
  );
  const sources = await Promise.all(
    rows.map(row => getSource(queryable, row.source_id)),
  );
  return sources.filter(source => source !== null);
}

/** True if the Source's Sentences are the beginning of a local transcription that has stopped. */
export async function isTranscriptPartial(
  queryable: Queryable,
  sourceId: string,
): Promise<boolean> {
  const row = await queryable.selectOne(
    `SELECT 1 FROM local_transcriptions WHERE source_id = ?
      AND queue_index IS NULL AND is_replacement = 0 AND last_sentence_id = ${LAST_SENTENCE_ID}`,
    [sourceId],
  );
  return row !== null;
}

export async function deleteTask(
  transaction: Transaction,
  sourceId: string,
): Promise<void> {
  await transaction.modify(
    'local_transcriptions',
    'DELETE FROM local_transcriptions WHERE source_id = ?',
    [sourceId],
  );
}

export async function enqueueTask(
  transaction: Transaction,
  sourceId: string,
): Promise<void> {
  if (!(await getSource(transaction, sourceId))) {
    return;
  }
  if ((await findTask(transaction, sourceId))?.isSuperseded) {
    await deleteTask(transaction, sourceId);
  }
  await transaction.modify(
    'local_transcriptions',
    'INSERT OR IGNORE INTO local_transcriptions (source_id) VALUES (?)',
    [sourceId],
  );
  await updateTask(
    transaction,
    sourceId,
    `attempt_count = 0, last_sentence_id = ${LAST_SENTENCE_ID},
    queue_index = coalesce(queue_index, (SELECT max(queue_index) + 1 FROM local_transcriptions), 0)`,
  );
  await updateSyncedRecord(transaction, 'source', sourceId, {
    status: 'transcribing',
    errorCode: null,
  });
}

/** Stops an active task as `failed` or, without an `errorCode`, as cancelled. Its Sentences stay. */
export async function dequeueTask(
  transaction: Transaction,
  sourceId: string,
  errorCode: TranscriptionErrorCode | null,
): Promise<void> {
  const source = await getSource(transaction, sourceId);
  if (!source || !isActive(await findTask(transaction, sourceId))) {
    return;
  }
  await updateTask(transaction, sourceId, 'queue_index = NULL');
  await updateSyncedRecord(transaction, 'source', sourceId, {
    status: errorCode ? 'failed' : getStatusWithoutTranscription(source),
    errorCode,
  });
}

/** Stops the tasks whose Source another device has taken out of the status `transcribing`. */
export async function dequeueWithdrawnTasks(
  transaction: Transaction,
): Promise<void> {
  await transaction.modify(
    'local_transcriptions',
    `UPDATE local_transcriptions SET queue_index = NULL
    WHERE source_id NOT IN (SELECT id FROM sources WHERE status = 'transcribing')`,
  );
}

/** Counts a run on the file `fileSha256`. A task whose checkpoint refers to other bytes starts over. */
export async function startAttempt(
  transaction: Transaction,
  sourceId: string,
  fileSha256: string,
): Promise<LocalTask | null> {
  if ((await findTask(transaction, sourceId))?.fileSha256 !== fileSha256) {
    await transaction.modify(
      'staged_sentences',
      'DELETE FROM staged_sentences WHERE source_id = ?',
      [sourceId],
    );
    await updateTask(
      transaction,
      sourceId,
      'file_sha256 = ?, checkpoint = NULL, attempt_count = 0, is_replacement = last_sentence_id IS NOT NULL',
      [fileSha256],
    );
  }
  await updateTask(transaction, sourceId, 'attempt_count = attempt_count + 1');
  return findTask(transaction, sourceId);
}

/** Call it in the transaction that stores the Sentences before `checkpoint`. */
export async function saveCheckpoint(
  transaction: Transaction,
  sourceId: string,
  checkpoint: Checkpoint,
): Promise<void> {
  await updateTask(
    transaction,
    sourceId,
    `checkpoint = ?, attempt_count = 0, last_sentence_id = ${LAST_SENTENCE_ID}`,
    [JSON.stringify(checkpoint)],
  );
}
