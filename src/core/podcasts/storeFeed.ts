import {type FeedRecord, MAX_TITLE_LENGTH} from '@phrasetrail/corpus';

import {
  createId,
  deleteSyncedRecords,
  insertSyncedRecords,
  type Transaction,
  updateSyncedRecord,
} from '@core/db';
import type {Episode} from '@core/formats';
import {getLinkHost} from '@core/links';

import {getUrlKey} from './feedLink';
import type {FetchedFeed} from './fetchFeed';
import {createEpisodeUri, getEpisodeKey, matchEpisodes} from './identity';
import {getPodcast, listEpisodeSources} from './queries';
import {needsTranscript, requestTranscript} from './transcripts';

type FeedFields = Omit<FeedRecord, 'id' | 'createdAt'>;

async function upsertFeed(
  transaction: Transaction,
  fields: FeedFields,
  now: number,
): Promise<void> {
  const stored = await getPodcast(transaction, fields.urlKey);
  if (!stored) {
    await insertSyncedRecords(transaction, 'feed', [
      {...fields, id: createId(), createdAt: now},
    ]);
  } else if (
    Object.entries(fields).some(
      ([name, value]) => Reflect.get(stored, name) !== value,
    )
  ) {
    await updateSyncedRecord(transaction, 'feed', stored.id, fields);
  }
}

/** Gives each Source its episode's current GUID and URL, and requests a transcript that was published late. */
async function updateEpisodeSources(
  transaction: Transaction,
  feedUrl: string,
  episodes: Episode[],
): Promise<void> {
  const sources = await listEpisodeSources(transaction, getUrlKey(feedUrl));
  for (const [episode, source] of matchEpisodes(episodes, sources)) {
    const {url, isHls} = episode;
    const uri = createEpisodeUri(feedUrl, episode);
    if (uri !== source.uri || url !== source.mediaLink?.url) {
      await updateSyncedRecord(transaction, 'source', source.id, {
        uri,
        mediaLink: {url, isHls},
      });
    }
    if (needsTranscript(source)) {
      await requestTranscript(transaction, source.id, episode);
    }
  }
}

/** Adds or updates the Feed, and replaces its episode list. */
export async function storeFeed(
  transaction: Transaction,
  {episodes: items, ...feed}: FetchedFeed,
  now: number,
): Promise<void> {
  const urlKey = getUrlKey(feed.url);
  const title = feed.title || getLinkHost(feed.url).slice(0, MAX_TITLE_LENGTH);
  const itemsByKey = new Map(items.map(item => [getEpisodeKey(item), item]));
  const episodes = [...itemsByKey.values()]
    .map(item => (item.title ? item : {...item, title}))
    .sort((a, b) => (b.publishedAt ?? 0) - (a.publishedAt ?? 0));
  await upsertFeed(transaction, {...feed, urlKey, title}, now);
  await transaction.modify(
    'episode_lists',
    `INSERT INTO episode_lists (url_key, refreshed_at, episode_count, last_published_at, episodes)
    VALUES (?, ?, ?, ?, ?)
    ON CONFLICT DO UPDATE SET refreshed_at = excluded.refreshed_at, episode_count = excluded.episode_count,
      last_published_at = excluded.last_published_at, episodes = excluded.episodes`,
    [
      urlKey,
      now,
      episodes.length,
      episodes[0]?.publishedAt ?? null,
      JSON.stringify(episodes),
    ],
  );
  await updateEpisodeSources(transaction, feed.url, episodes);
}

export async function deleteFeed(
  transaction: Transaction,
  urlKey: string,
): Promise<void> {
  const rows = await transaction.selectAll<{id: string}>(
    'SELECT id FROM feeds WHERE url_key = ?',
    [urlKey],
  );
  await deleteSyncedRecords(
    transaction,
    'feed',
    rows.map(({id}) => id),
  );
}
