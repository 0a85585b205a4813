import {createImporter} from '@core/corpus';
import {createSourceFormats} from '@core/formats';
import {
  createPodcasts,
  getPodcast,
  listEpisodes,
  listEpisodeSources,
  matchEpisodes,
} from '@core/podcasts';

import {openTestDatabase} from './database';
import {createTestPlatform} from './platform';

/** Runs the podcast service on a device. Each action resolves after its background work. */
export function openPodcasts({platform, database}) {
  const dependencies = {platform, database, getTime: () => 1000};
  const importer = createImporter({
    ...dependencies,
    files: platform.files,
    formats: createSourceFormats(platform),
  });
  const podcasts = createPodcasts({
    ...dependencies,
    importer,
    onError(error) {
      throw error;
    },
  });
  return {
    podcasts,
    async addFeed(input: string) {
      const urlKey = await podcasts.addPodcast(input);
      await podcasts.waitUntilIdle();
      return urlKey;
    },
    async pickEpisode(urlKey: string, index = 0) {
      const episodes = await listEpisodes(database, urlKey);
      const sourceId = await podcasts.importEpisode(
        await getPodcast(database, urlKey),
        episodes[index],
        null,
      );
      await podcasts.waitUntilIdle();
      return sourceId;
    },
    /** Resolves with the Source id, or null, of each episode. */
    async listSourceIds(urlKey: string) {
      const episodes = await listEpisodes(database, urlKey);
      const matches = matchEpisodes(
        episodes,
        await listEpisodeSources(database, urlKey),
      );
      return episodes.map(episode => matches.get(episode)?.id ?? null);
    },
  };
}

export async function createPodcastDevice() {
  const device = {
    platform: createTestPlatform(),
    database: await openTestDatabase(),
  };
  return {...device, ...openPodcasts(device)};
}
