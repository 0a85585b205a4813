import {useMemo} from 'react';

import {QUERY_TABLES} from '@core/corpus';
import {
  getPodcast,
  listEpisodes,
  listEpisodeSources,
  listPodcasts,
  listTranscriptRequests,
  matchEpisodes,
} from '@core/podcasts';
import {useDatabaseQuery} from '@core/query';

const PODCAST_TABLES = ['feeds', 'episode_lists'] as const;

export function usePodcasts() {
  return useDatabaseQuery({
    queryKey: ['podcasts'],
    tables: PODCAST_TABLES,
    read: listPodcasts,
  });
}

export function usePodcast(urlKey: string) {
  return useDatabaseQuery({
    queryKey: ['podcast', urlKey],
    tables: PODCAST_TABLES,
    read: database => getPodcast(database, urlKey),
  });
}

/** Two queries, so that a Source's progress does not reload the long episode list. */
export function useEpisodes(urlKey: string) {
  const episodesQuery = useDatabaseQuery({
    queryKey: ['episodes', urlKey],
    tables: ['episode_lists'],
    read: database => listEpisodes(database, urlKey),
  });
  const sourcesQuery = useDatabaseQuery({
    queryKey: ['episodeSources', urlKey],
    tables: QUERY_TABLES.library,
    read: database => listEpisodeSources(database, urlKey),
  });
  const episodes = episodesQuery.data;
  const sources = sourcesQuery.data;
  const data = useMemo(
    () =>
      episodes &&
      sources && {episodes, sourcesByEpisode: matchEpisodes(episodes, sources)},
    [episodes, sources],
  );
  return {
    data,
    isError: episodesQuery.isError || sourcesQuery.isError,
    refetch: () =>
      Promise.all([episodesQuery.refetch(), sourcesQuery.refetch()]),
  };
}

export function useTranscriptRequest(sourceId: string) {
  return useDatabaseQuery({
    queryKey: ['transcriptRequests'],
    tables: ['transcript_requests'],
    read: listTranscriptRequests,
  }).data?.find(request => request.sourceId === sourceId);
}
