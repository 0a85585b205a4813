import {
  getLocalFile,
  getSourceFilePath,
  listSourcesWhere,
  type SourceSummary,
} from '@core/corpus';
import type {Queryable} from '@core/db';
import type {ArchiveReader, Platform} from '@core/platform';

export interface CachedSource {
  source: SourceSummary;
  size: number;
}

async function measureUnpackedBytes(
  archives: ArchiveReader,
  source: SourceSummary,
): Promise<number> {
  if (source.type !== 'epub' && source.type !== 'audiobook') {
    return 0;
  }
  // The file may have been removed since the query.
  const entries = await archives
    .listEntries(getSourceFilePath(source))
    .catch(() => []);
  return entries.reduce((sum, {size}) => sum + size, 0);
}

/** Lists the cached Sources, the largest first. A book counts with its unpacked content. */
export async function measureStorage(
  queryable: Queryable,
  {archives, files}: Pick<Platform, 'archives' | 'files'>,
) {
  const items: CachedSource[] = [];
  for (const source of await listSourcesWhere(
    queryable,
    "cache_state = 'cached'",
  )) {
    const unpackedBytes = await measureUnpackedBytes(archives, source);
    items.push({
      source,
      size: (getLocalFile(source)?.size ?? 0) + unpackedBytes,
    });
  }
  return {
    items: items.sort((a, b) => b.size - a.size),
    usedBytes: items.reduce((sum, {size}) => sum + size, 0),
    freeBytes: await files.getFreeBytes(),
  };
}

/** Counts the Sources that the server refused, or whose file only this phone has. */
export async function countUnsentSources(
  queryable: Queryable,
): Promise<number> {
  const sources = await listSourcesWhere(
    queryable,
    "is_refused OR (cache_state = 'cached' AND file IS NOT NULL AND media_link IS NULL AND NOT is_file_uploaded)",
  );
  return sources.length;
}
