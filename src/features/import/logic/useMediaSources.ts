import {isMediaSource, listSources, QUERY_TABLES} from '@core/corpus';
import {useDatabaseQuery} from '@core/query';

export function useMediaSources() {
  return useDatabaseQuery({
    queryKey: ['import', 'mediaSources'],
    tables: QUERY_TABLES.library,
    read: async database =>
      (await listSources(database, {sortMode: 'added'})).filter(isMediaSource),
  });
}
