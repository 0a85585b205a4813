import type {Episode} from '@core/formats';
import {importMediaLink} from '@core/media';

import {createEpisodeUri, getEpisodeKey} from './identity';
import type {Podcast} from './queries';
import {requestTranscript} from './transcripts';
import type {PodcastDependencies} from './types';

/** Returns a function that creates an episode's Source. Overlapping calls for one episode share it. */
export function createEpisodeImporter(
  dependencies: PodcastDependencies,
  signal: AbortSignal,
) {
  const importsByKey = new Map<string, Promise<string>>();

  async function createSource(
    podcast: Podcast,
    episode: Episode,
    folderId: string | null,
  ) {
    const sourceId = await importMediaLink(dependencies, {
      media: {
        mediaLink: {url: episode.url, isHls: episode.isHls},
        type: episode.isVideo ? 'video' : 'podcast',
        title: episode.title,
        author: podcast.title,
        durationSec: episode.durationSec,
        coverUrl: episode.artworkUrl ?? podcast.artworkUrl,
      },
      uri: createEpisodeUri(podcast.url, episode),
      folderId,
      signal,
    });
    await dependencies.database.write(transaction =>
      requestTranscript(transaction, sourceId, episode),
    );
    return sourceId;
  }

  const importEpisode: typeof createSource = (podcast, episode, folderId) => {
    const key = getEpisodeKey(episode);
    const result =
      importsByKey.get(key) ??
      createSource(podcast, episode, folderId).finally(() =>
        importsByKey.delete(key),
      );
    importsByKey.set(key, result);
    return result;
  };
  return importEpisode;
}
