import {countPhrases, countSources, QUERY_TABLES} from '@core/corpus';
import {useDatabaseQuery} from '@core/query';
import {countUnsentFiles} from '@core/sourceFiles';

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

export function useUnsentFileCount() {
  return useDatabaseQuery({
    queryKey: ['account', 'unsentFileCount'],
    tables: ['sources'],
    read: countUnsentFiles,
  });
}
