import {MAX_TITLE_LENGTH, type Position} from '@phrasetrail/corpus';

import {type Database, findRecord, updateSyncedRecord} from '@core/db';

import {requireFound, requireLength} from '../corpusError';
import {getSource} from './queries';

export function parseTitle(title: string): string {
  return requireLength(title.trim(), [1, MAX_TITLE_LENGTH], 'invalidTitle');
}

export async function renameSource(
  database: Database,
  sourceId: string,
  title: string,
): Promise<void> {
  const fields = {title: parseTitle(title)};
  await database.write(transaction =>
    updateSyncedRecord(transaction, 'source', sourceId, fields),
  );
}

/** A `folderId` of null takes the Source out of its Folder. */
export function moveSource(
  database: Database,
  sourceId: string,
  folderId: string | null,
): Promise<void> {
  return database.write(async transaction => {
    if (folderId !== null) {
      requireFound(await findRecord(transaction, 'folder', folderId), folderId);
    }
    await updateSyncedRecord(transaction, 'source', sourceId, {folderId});
  });
}

export function markSourceOpened(
  database: Database,
  sourceId: string,
  now: number,
): Promise<void> {
  return database.write(transaction =>
    updateSyncedRecord(transaction, 'source', sourceId, {lastOpenedAt: now}),
  );
}

/** Stores a movement of the learner. An unchanged position is not written. */
export function savePosition(
  database: Database,
  sourceId: string,
  {
    sentenceIndex,
    charOffset,
    page,
    timeMs,
    progress,
  }: Omit<Position, 'movedAt'>,
  now: number,
): Promise<void> {
  const position = {
    sentenceIndex,
    charOffset,
    page,
    timeMs: timeMs && Math.max(Math.round(timeMs), 0),
    progress: Math.min(Math.max(progress, 0), 1),
    movedAt: now,
  };
  return database.write(async transaction => {
    const source = await getSource(transaction, sourceId);
    const isUnchanged =
      source?.position?.sentenceIndex === position.sentenceIndex &&
      source.position.charOffset === position.charOffset &&
      source.position.page === position.page &&
      source.position.timeMs === position.timeMs &&
      source.position.progress === position.progress;
    if (source && !isUnchanged) {
      await updateSyncedRecord(transaction, 'source', sourceId, {position});
    }
  });
}
