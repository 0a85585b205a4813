import type {Episode} from '@core/formats';
import {subscribeToReconnection} from '@core/sourceFiles';
import {createTaskLoop} from '@core/sync';

import {createEpisodeImporter} from './episodeImporter';
import {cacheArtwork, purgeRemovedFeeds} from './feedCache';
import {getUrlKey, parseFeedLink} from './feedLink';
import {discoverFeed, fetchFeed} from './fetchFeed';
import {getPodcast, type Podcast} from './queries';
import {deleteFeed, storeFeed} from './storeFeed';
import {
  clearTranscriptFailures,
  fetchRequestedTranscripts,
} from './transcripts';
import type {PodcastDependencies} from './types';

export interface Podcasts {
  /**
   * Adds the feed that `input` leads to, or refreshes it if it exists, and resolves
   * with its `urlKey`. Bad input rejects with a `FeedError` or a `LinkError`.
   */
  addPodcast(input: string, signal?: AbortSignal): Promise<string>;
  /** Rejects as `addPodcast` does, and then leaves the stored episodes unchanged. */
  refreshPodcast(podcast: Pick<Podcast, 'url'>): Promise<void>;
  /** The Sources of its episodes stay. */
  removePodcast(urlKey: string): Promise<void>;
  /** Resolves with the id of a new Source, whose transcript is then fetched in the background. */
  importEpisode(
    podcast: Podcast,
    episode: Episode,
    folderId: string | null,
  ): Promise<string>;
  /** Resolves after one attempt at each missing transcript. */
  retryTranscripts(): Promise<void>;
  waitUntilIdle(): Promise<void>;
  close(): Promise<void>;
}

export function createPodcasts({
  onError,
  ...dependencies
}: PodcastDependencies & {onError(error: unknown): void}): Podcasts {
  const {platform, database, getTime} = dependencies;
  const controller = new AbortController();
  const transcriptLoop = createTaskLoop(signal =>
    fetchRequestedTranscripts(dependencies, signal),
  );
  const importEpisode = createEpisodeImporter(dependencies, controller.signal);
  let backgroundWork: Promise<void> = Promise.resolve();

  function trackWork(work: Promise<void>): void {
    const settledWork = work.catch(onError);
    backgroundWork = backgroundWork.then(() => settledWork);
  }

  function startFeedDownloads(urlKey: string): void {
    trackWork(cacheArtwork(dependencies, urlKey, controller.signal));
    trackWork(transcriptLoop.runNow());
  }

  async function retryTranscripts(): Promise<void> {
    await database.write(clearTranscriptFailures);
    await transcriptLoop.runNow();
  }

  trackWork(purgeRemovedFeeds(dependencies));
  trackWork(retryTranscripts());
  const unsubscribe = subscribeToReconnection(platform.connectivity, () =>
    trackWork(retryTranscripts()),
  );

  return {
    async addPodcast(input, signal) {
      const feed = await discoverFeed(platform, parseFeedLink(input), signal);
      const urlKey = getUrlKey(feed.url);
      await database.write(transaction =>
        storeFeed(transaction, feed, getTime()),
      );
      startFeedDownloads(urlKey);
      return urlKey;
    },
    async refreshPodcast({url}) {
      const feed = await fetchFeed(platform, url, controller.signal);
      const urlKey = getUrlKey(url);
      await database.write(async transaction => {
        // The learner may have removed it during the download.
        if (await getPodcast(transaction, urlKey)) {
          await storeFeed(transaction, feed, getTime());
        }
      });
      startFeedDownloads(urlKey);
    },
    async removePodcast(urlKey) {
      await database.write(transaction => deleteFeed(transaction, urlKey));
      trackWork(purgeRemovedFeeds(dependencies));
    },
    async importEpisode(podcast, episode, folderId) {
      const sourceId = await importEpisode(podcast, episode, folderId);
      trackWork(transcriptLoop.runNow());
      return sourceId;
    },
    retryTranscripts,
    waitUntilIdle: () => backgroundWork,
    async close() {
      unsubscribe();
      controller.abort();
      await Promise.all([transcriptLoop.stop(), backgroundWork]);
    },
  };
}
