import {
  decodeRow,
  type SortMode,
  type SourceFile,
  type SourceRecord,
  type SqlRow,
  TABLES,
} from '@phrasetrail/corpus';

import type {Queryable} from '@core/db';

import {selectCount} from '../selectCount';
import type {CacheState, TransferError} from './cacheState';
import {SOURCE_ERROR_CODES, type SourceErrorCode} from './errorCodes';

export interface Source extends SourceRecord {
  /** Null unless `status` is `failed`. */
  errorCode: SourceErrorCode | null;
  phraseCount: number;
  /** The reading progress, from 0 to 1. */
  progress: number;
  /** True while the server refuses the Source because the account is at its limit. */
  isRefused: boolean;
  /** True while rows of a Source from another device may still arrive, whatever its `status`. */
  isDownloading: boolean;
  /** True once this device has all Sentences. Reading does not wait for extraction. */
  isReadable: boolean;
  cacheState: CacheState;
  transferError: TransferError | null;
  isCoverCached: boolean;
  /** What this device last downloaded from `mediaLink`. It outlives the cached file. */
  downloadedFile: SourceFile | null;
  /** True if this device's file is not the one that the Sentences were timed for. */
  areTimingsStale: boolean;
}

export type SourceSummary = Omit<Source, 'sections'>;

export type FileSource = SourceSummary & {file: SourceFile};

export function hasFile(source: SourceSummary): source is FileSource {
  return source.file !== null;
}

export interface SourceQuery {
  /** Without a Folder, the list has every Source. */
  folderId?: string | null;
  sortMode: SortMode;
  /** The maximum number of Sources. */
  limit?: number;
}

export const LIBRARY_PAGE_SIZE = 30;

/** Sentences are stored in order, so the last one implies the others. */
export const IS_READABLE = `EXISTS (
  SELECT 1 FROM sentences WHERE source_id = sources.id AND sentence_index = sentence_count - 1
)`;

const SUMMARY_COLUMNS = `
  ${TABLES.source.columns
    .map(column => column.name)
    .filter(name => name !== 'sections')
    .join(', ')},
  cache_state, transfer_error, is_cover_cached, downloaded_file,
  is_refused, is_downloading, ${IS_READABLE} AS is_readable,
  phrase_count - (
    SELECT count(*) FROM source_phrases
    WHERE source_id = sources.id
      AND phrase_rowid IN (SELECT rowid FROM phrases WHERE is_pending_deletion = 1)
  ) AS phrase_count`;

function decodeSource(row: SqlRow): Source {
  const record = decodeRow('source', row);
  const errorCode = SOURCE_ERROR_CODES.find(code => code === record.errorCode);
  const downloadedFile: SourceFile | null = JSON.parse(
    String(row.downloaded_file),
  );
  // Copying `record` with a spread takes longer than the query.
  return Object.assign(record, {
    errorCode: record.status === 'failed' ? (errorCode ?? 'unknown') : null,
    phraseCount: Number(row.phrase_count),
    progress: record.position?.progress ?? 0,
    isRefused: row.is_refused === 1,
    isDownloading: row.is_downloading === 1,
    isReadable: row.is_readable === 1,
    cacheState: row.cache_state as CacheState,
    transferError: row.transfer_error as TransferError | null,
    isCoverCached: row.is_cover_cached === 1,
    downloadedFile,
    areTimingsStale:
      record.sentenceCount > 0 &&
      (record.isTranscriptOutdated ||
        (downloadedFile !== null &&
          downloadedFile.sha256 !== record.file?.sha256)),
  } as const);
}

async function listSourceIds(
  queryable: Queryable,
  {folderId, sortMode, limit}: SourceQuery,
): Promise<string[]> {
  const isSortedByTitle = sortMode === 'title';
  const rows = await queryable.selectAll<{id: string; title: string}>(
    `SELECT id, title FROM sources
    WHERE is_deleted = 0 ${folderId ? 'AND folder_id = ?' : ''}
    ORDER BY ${sortMode === 'lastOpened' ? 'last_opened_at DESC,' : ''} created_at DESC, id DESC
    ${limit && !isSortedByTitle ? `LIMIT ${limit}` : ''}`,
    folderId ? [folderId] : [],
  );
  if (isSortedByTitle) {
    // SQLite has no collation that puts "Lesson 2" before "Lesson 10".
    const collator = new Intl.Collator(undefined, {numeric: true});
    rows.sort((a, b) => collator.compare(a.title, b.title));
  }
  return rows.slice(0, limit).map(row => row.id);
}

/** Keeps the order of `sourceIds`, and leaves out deleted Sources. */
export async function listSourcesByIds(
  queryable: Queryable,
  sourceIds: string[],
): Promise<SourceSummary[]> {
  const rows = await queryable.selectAll(
    `SELECT ${SUMMARY_COLUMNS} FROM (SELECT key, value FROM json_each(?)) AS ids
    CROSS JOIN sources ON sources.id = ids.value
    WHERE is_deleted = 0 ORDER BY ids.key`,
    [JSON.stringify(sourceIds)],
  );
  return rows.map(decodeSource);
}

export async function listSources(
  queryable: Queryable,
  query: SourceQuery,
): Promise<SourceSummary[]> {
  return listSourcesByIds(queryable, await listSourceIds(queryable, query));
}

/** Lists the Sources for which the SQL `condition` holds, the smallest file first. */
export async function listSourcesWhere(
  queryable: Queryable,
  condition: string,
): Promise<SourceSummary[]> {
  const rows = await queryable.selectAll(
    `SELECT ${SUMMARY_COLUMNS} FROM sources
    WHERE is_deleted = 0 AND (${condition}) ORDER BY file ->> 'size'`,
  );
  return rows.map(decodeSource);
}

export async function listSourcesWithFiles(
  queryable: Queryable,
  condition: string,
): Promise<FileSource[]> {
  return (await listSourcesWhere(queryable, condition)).filter(hasFile);
}

export function countSources(queryable: Queryable): Promise<number> {
  return selectCount(queryable, 'sources WHERE is_deleted = 0');
}

export async function getSource(
  queryable: Queryable,
  sourceId: string,
): Promise<Source | null> {
  const row = await queryable.selectOne(
    `SELECT ${SUMMARY_COLUMNS}, sections FROM sources WHERE id = ? AND is_deleted = 0`,
    [sourceId],
  );
  return row && decodeSource(row);
}
