import {countPhrases, countSources, QUERY_TABLES} from '@core/corpus';
import {useDatabaseQuery} from '@core/query';
import {countUnsentSources} from '@core/sourceFiles';

export function useCorpusCounts() {
  return useDatabaseQuery({
    queryKey: ['account', 'corpusCounts'],
    tables: QUERY_TABLES.phrases,
    read: async database => ({
      sourceCount: await countSources(database),
      phraseCount: await countPhrases(database),
    }),
  });
}

export function useUnsentSourceCount() {
  return useDatabaseQuery({
    queryKey: ['account', 'unsentSourceCount'],
    tables: ['sources'],
    read: countUnsentSources,
  });
}
