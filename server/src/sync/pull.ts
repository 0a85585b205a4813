import {BATCH_SIZE, type PulledChange, type SqlRow} from '@phrasetrail/corpus';

import type {FileContext} from '../files/storage';
import {getRevision} from '../records/revisions';
import {yieldToRequests} from '../yieldToRequests';
import {advanceCursor, type Cursor} from './cursor';
import {readHistoryBatch, startHistory} from './history';
import {purgeDeletedSources} from './purge';
import {
  listUnchangedStreams,
  readStreamBatch,
  type StreamName,
  STREAMS,
} from './streams';

const MAX_PAGE_ROW_COUNT = 1000;
const MAX_PAGE_TEXT_LENGTH = 512 * 1024;
/** Ends a page whose batches have few rows. */
const MAX_PAGE_BATCH_COUNT = 20;

/** They fill the Library, and no tombstone affects how a device stores them. */
const STREAMS_BEFORE_HISTORY: StreamName[] = ['folder', 'source'];

export interface Page {
  changes: PulledChange[];
  cursor: Cursor;
  hasMore: boolean;
}

function getTextLength(rows: SqlRow[]): number {
  let length = 0;
  for (const row of rows) {
    for (const value of Object.values(row)) {
      length += typeof value === 'string' ? value.length : 0;
    }
  }
  return length;
}

/** Returns what the device lacks first, or undefined if it is up to date. */
function findPendingStream(
  streamNames: StreamName[],
  {revisions, historyRevision}: Cursor,
  latestRevision: number,
): StreamName | 'history' | undefined {
  const pendingNames = streamNames.filter(
    name => (revisions[name] ?? 0) < latestRevision,
  );
  return historyRevision
    ? (pendingNames.find(name => STREAMS_BEFORE_HISTORY.includes(name)) ??
        'history')
    : pendingNames[0];
}

/**
 * Reads the next page after `startCursor`. A batch is read only while the earlier
 * streams are drained, so no row precedes its parent.
 * The stream of an entity outside `entityNames` keeps its revision.
 */
export async function pullPage(
  scope: FileContext,
  startCursor: Cursor,
  entityNames: string[],
): Promise<Page> {
  const streamNames = (Object.keys(STREAMS) as StreamName[]).filter(name => {
    const {entity} = STREAMS[name];
    return !entity || entityNames.includes(entity);
  });
  let latestRevision = getRevision(scope);
  const changes: PulledChange[] = [];
  let cursor = streamNames.includes('reviewLog')
    ? startHistory(startCursor, latestRevision)
    : startCursor;
  let unchangedNames: string[] | undefined;
  let batchCount = 0;
  let rowCount = 0;
  let textLength = 0;

  while (true) {
    const name = findPendingStream(streamNames, cursor, latestRevision);
    if (
      !name ||
      rowCount >= MAX_PAGE_ROW_COUNT ||
      textLength >= MAX_PAGE_TEXT_LENGTH ||
      batchCount >= MAX_PAGE_BATCH_COUNT
    ) {
      return {changes, cursor, hasMore: name !== undefined};
    }
    unchangedNames ??= listUnchangedStreams(scope, cursor);
    if (unchangedNames.includes(name)) {
      cursor = advanceCursor(cursor, name, latestRevision);
      continue;
    }
    const batch =
      name === 'history'
        ? await readHistoryBatch(scope, cursor, scope.getTime())
        : readStreamBatch(scope, name, cursor, latestRevision);
    // Tombstones are of any entity.
    changes.push(
      ...batch.changes.filter(({entity}) => entityNames.includes(entity)),
    );
    cursor = batch.cursor;
    batchCount += 1;
    rowCount += batch.rows.length;
    textLength += getTextLength(batch.rows);
    if (name === 'history' || batch.rows.length === BATCH_SIZE) {
      await yieldToRequests();
      // Until its purge ends, a Source that was deleted meanwhile has Sentences without a parent.
      await purgeDeletedSources(scope);
      // Other requests may have written to the earlier streams meanwhile.
      latestRevision = getRevision(scope);
      unchangedNames = undefined;
    }
  }
}
