import {decodeRow, type FeedRecord, type SqlRow} from '@phrasetrail/corpus';

import {listSourcesByIds, type SourceSummary} from '@core/corpus';
import type {Queryable} from '@core/db';
import type {Episode} from '@core/formats';

import {getUrlKey} from './feedLink';

/** A Feed with what this device has fetched of it. */
export interface Podcast extends FeedRecord {
  /** Null until this device has the episodes. */
  refreshedAt: number | null;
  episodeCount: number;
  lastPublishedAt: number | null;
  /** A FileStore path. */
  artworkPath: string | null;
}

const SELECT_PODCASTS = `
  SELECT feeds.*, refreshed_at, episode_count, last_published_at, artwork_path
  FROM feeds LEFT JOIN episode_lists USING (url_key)`;

function decodePodcast(row: SqlRow): Podcast {
  return {
    ...decodeRow('feed', row),
    refreshedAt: row.refreshed_at as number | null,
    episodeCount: Number(row.episode_count),
    lastPublishedAt: row.last_published_at as number | null,
    artworkPath: row.artwork_path as string | null,
  };
}

/** Lists the most recently added first. */
export async function listPodcasts(queryable: Queryable): Promise<Podcast[]> {
  const rows = await queryable.selectAll(
    `${SELECT_PODCASTS} GROUP BY url_key ORDER BY created_at DESC, id DESC`,
  );
  return rows.map(decodePodcast);
}

/** A podcast is named by its `urlKey`, because its id changes when the server merges two Feeds. */
export async function getPodcast(
  queryable: Queryable,
  urlKey: string,
): Promise<Podcast | null> {
  const row = await queryable.selectOne(
    `${SELECT_PODCASTS} WHERE url_key = ?`,
    [urlKey],
  );
  return row && decodePodcast(row);
}

/** Lists the newest first. */
export async function listEpisodes(
  queryable: Queryable,
  urlKey: string,
): Promise<Episode[]> {
  const row = await queryable.selectOne<{episodes: string}>(
    'SELECT episodes FROM episode_lists WHERE url_key = ?',
    [urlKey],
  );
  return row ? JSON.parse(row.episodes) : [];
}

/** Lists the last opened first. */
export async function listEpisodeSources(
  queryable: Queryable,
  urlKey: string,
): Promise<SourceSummary[]> {
  const rows = await queryable.selectAll<{id: string; uri: string}>(
    `SELECT id, uri FROM sources WHERE uri <> '' AND media_link IS NOT NULL
    ORDER BY last_opened_at DESC, created_at DESC, id DESC`,
  );
  return listSourcesByIds(
    queryable,
    rows.filter(({uri}) => getUrlKey(uri) === urlKey).map(({id}) => id),
  );
}
