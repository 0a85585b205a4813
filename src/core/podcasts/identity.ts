import type {SourceSummary} from '@core/corpus';
import type {Episode} from '@core/formats';

type Identity = Pick<Episode, 'guid' | 'url' | 'publishedAt' | 'title'>;

const EPISODE_FRAGMENT = /#date=(-?\d*)&guid=([^]*)$/;

/**
 * No one of GUID, URL and date identifies an episode: hosts change each of them,
 * and repeat each of them. Any two do. The title stands in for a missing date.
 */
const KEY_BUILDERS: ((identity: Identity) => string)[] = [
  getEpisodeKey,
  ({url, publishedAt, title}) => `${url} ${publishedAt ?? title}`,
  ({guid, publishedAt, title}) => `${guid} ${publishedAt ?? title}`,
  ({guid, url}) => `${guid} ${url}`,
];

/** Is unique in a stored episode list. */
export function getEpisodeKey({guid, url, publishedAt}: Identity): string {
  return `${guid} ${url} ${publishedAt}`;
}

/** Returns the `uri` of an episode's Source. It syncs, so every device can find the episode. */
export function createEpisodeUri(
  feedUrl: string,
  {guid, publishedAt}: Episode,
): string {
  return `${feedUrl}#date=${publishedAt ?? ''}&guid=${guid ?? ''}`;
}

function getSourceIdentity({uri, mediaLink, title}: SourceSummary): Identity {
  const [, date, guid] = EPISODE_FRAGMENT.exec(uri ?? '') ?? [];
  return {
    guid: guid || null,
    url: mediaLink?.url ?? '',
    publishedAt: date ? Number(date) : null,
    title,
  };
}

/** Pairs one feed's episodes with its Sources. A key that several episodes share matches none. */
export function matchEpisodes(
  episodes: Episode[],
  sources: SourceSummary[],
): Map<Episode, SourceSummary> {
  const matches = new Map<Episode, SourceSummary>();
  const unmatchedSources = new Set(sources);
  for (const buildKey of KEY_BUILDERS) {
    if (unmatchedSources.size === 0) {
      break;
    }
    const episodesByKey = new Map<string, Episode | null>();
    for (const episode of episodes) {
      const key = buildKey(episode);
      episodesByKey.set(key, episodesByKey.has(key) ? null : episode);
    }
    for (const source of unmatchedSources) {
      const episode = episodesByKey.get(buildKey(getSourceIdentity(source)));
      if (episode && !matches.has(episode)) {
        matches.set(episode, source);
        unmatchedSources.delete(source);
      }
    }
  }
  return matches;
}
