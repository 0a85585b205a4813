import {MAX_COVER_BYTES} from '@phrasetrail/corpus';

import {createId} from '@core/db';
import {LinkError} from '@core/links';
import type {PublicResponse} from '@core/platform';

import {readLink} from './readLink';
import type {PodcastDependencies} from './types';

function assertArtwork({headers}: PublicResponse, byteCount: number): void {
  const contentType = headers['content-type'] ?? '';
  if (contentType.includes('html') || byteCount > MAX_COVER_BYTES) {
    throw new LinkError(
      'unsupported',
      `The artwork has type ${contentType} and ${byteCount} bytes.`,
    );
  }
}

/** Downloads the Feed's artwork unless this device has it. After a failed download, the next call tries again. */
export async function cacheArtwork(
  {platform, database}: PodcastDependencies,
  urlKey: string,
  signal: AbortSignal,
): Promise<void> {
  const artwork = await database.selectOne<{url: string; path: string | null}>(
    `SELECT artwork_url AS url, artwork_path AS path FROM feeds JOIN episode_lists USING (url_key)
    WHERE url_key = ? AND artwork_url <> coalesce(cached_artwork_url, '')`,
    [urlKey],
  );
  if (!artwork) {
    return;
  }
  // iOS needs an extension to load a file, but takes the format from the content.
  const newPath = `podcasts/${createId()}.jpg`;
  try {
    await readLink(
      platform,
      {url: artwork.url, signal, assertAcceptable: assertArtwork},
      path => platform.files.move(path, newPath),
    );
  } catch {
    return;
  }
  const updatedRows = await database.write(transaction =>
    transaction.modify(
      'episode_lists',
      `UPDATE episode_lists SET cached_artwork_url = ?, artwork_path = ?
      WHERE url_key = ? AND artwork_path IS ? RETURNING 1`,
      [artwork.url, newPath, urlKey, artwork.path],
    ),
  );
  const unusedPath = updatedRows.length > 0 ? artwork.path : newPath;
  if (unusedPath) {
    await platform.files.delete(unusedPath);
  }
}

/** Deletes the episode lists and artwork of Feeds that any device has removed. */
export async function purgeRemovedFeeds({
  platform,
  database,
}: PodcastDependencies): Promise<void> {
  const rows = await database.write(transaction =>
    transaction.modify<{path: string | null}>(
      'episode_lists',
      'DELETE FROM episode_lists WHERE url_key NOT IN (SELECT url_key FROM feeds) RETURNING artwork_path AS path',
    ),
  );
  for (const {path} of rows) {
    if (path) {
      await platform.files.delete(path);
    }
  }
}
