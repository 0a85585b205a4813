import type {Checkpoint, TimedText} from '@phrasetrail/speech';

import type {UserScope} from '../records/userScope';

const COLUMNS = `id, source_id AS sourceId, file_sha256 AS fileSha256, status,
  error_code AS errorCode, duration_ms AS durationMs, position_ms AS positionMs`;
const IS_ACTIVE = "status IN ('queued', 'transcribing')";

export interface Transcription {
  id: string;
  sourceId: string;
  fileSha256: string;
  status: 'queued' | 'transcribing' | 'ready' | 'failed' | 'cancelled';
  errorCode: string | null;
  durationMs: number;
  positionMs: number;
}

interface RecognitionState {
  checkpoint?: Checkpoint;
  sentences: TimedText[];
}

export function isActive({status}: Transcription): boolean {
  return status === 'queued' || status === 'transcribing';
}

export function listTranscriptions({
  database,
  userId,
}: UserScope): Transcription[] {
  return database.selectAll(
    `SELECT ${COLUMNS} FROM transcriptions WHERE user_id = ?`,
    [userId],
  );
}

export function findTranscription(
  {database, userId}: UserScope,
  id: string,
): Transcription | null {
  return database.selectOne(
    `SELECT ${COLUMNS} FROM transcriptions WHERE user_id = ? AND id = ?`,
    [userId, id],
  );
}

export function findTranscriptionOfFile(
  {database, userId}: UserScope,
  sourceId: string,
  fileSha256: string,
): Transcription | null {
  return database.selectOne(
    `SELECT ${COLUMNS} FROM transcriptions
     WHERE user_id = ? AND source_id = ? AND file_sha256 = ?`,
    [userId, sourceId, fileSha256],
  );
}

/** An existing row keeps its checkpoint. */
export function queueTranscription(
  {database, userId}: UserScope,
  {
    id,
    sourceId,
    fileSha256,
    durationMs,
  }: Pick<Transcription, 'id' | 'sourceId' | 'fileSha256' | 'durationMs'>,
): void {
  database.modify(
    `INSERT INTO transcriptions (id, user_id, source_id, file_sha256, duration_ms, status)
     VALUES (?, ?, ?, ?, ?, 'queued')
     ON CONFLICT DO UPDATE SET status = 'queued', error_code = NULL`,
    [id, userId, sourceId, fileSha256, durationMs],
  );
}

export function updateStatus(
  {database, userId}: UserScope,
  id: string,
  status: Transcription['status'],
  errorCode: string | null = null,
): void {
  database.modify(
    'UPDATE transcriptions SET status = ?, error_code = ? WHERE user_id = ? AND id = ?',
    [status, errorCode, userId, id],
  );
}

export function readRecognitionState(
  {database, userId}: UserScope,
  id: string,
): RecognitionState {
  const row = database.selectOne<{
    checkpoint: string | null;
    sentences: string;
  }>(
    'SELECT checkpoint, sentences FROM transcriptions WHERE user_id = ? AND id = ?',
    [userId, id],
  );
  return {
    checkpoint: row?.checkpoint ? JSON.parse(row.checkpoint) : undefined,
    sentences: JSON.parse(row?.sentences ?? '[]'),
  };
}

/**
 * A state without a checkpoint is complete. Returns false, without writing, if
 * the status is no longer `transcribing`.
 */
export function storeRecognitionState(
  {database, userId}: UserScope,
  id: string,
  {checkpoint, sentences}: RecognitionState,
): boolean {
  const changedRowCount = database.modify(
    `UPDATE transcriptions
     SET position_ms = coalesce(round(?), duration_ms), checkpoint = ?, sentences = ?
     WHERE user_id = ? AND id = ? AND status = 'transcribing'`,
    [
      checkpoint?.positionMs ?? null,
      checkpoint ? JSON.stringify(checkpoint) : null,
      JSON.stringify(sentences),
      userId,
      id,
    ],
  );
  return changedRowCount === 1;
}

/** A running job stops at its next checkpoint. */
export function cancelTranscriptions(
  {database, userId}: UserScope,
  sourceId: string,
): void {
  database.modify(
    `UPDATE transcriptions SET status = 'cancelled'
     WHERE user_id = ? AND source_id = ? AND ${IS_ACTIVE}`,
    [userId, sourceId],
  );
}

/** Cancels the jobs of a deleted Source and deletes their text. The rows stay for the allowance. */
export function eraseTranscriptions(scope: UserScope, sourceId: string): void {
  cancelTranscriptions(scope, sourceId);
  scope.database.modify(
    `UPDATE transcriptions SET checkpoint = NULL, sentences = '[]'
     WHERE user_id = ? AND source_id = ?`,
    [scope.userId, sourceId],
  );
}
