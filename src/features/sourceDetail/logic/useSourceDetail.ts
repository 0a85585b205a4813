import {useIsFocused} from '@react-navigation/native';

import {
  getSource,
  getSourceVocabulary,
  listFolders,
  QUERY_TABLES,
} from '@core/corpus';
import {useDatabaseQuery} from '@core/query';

const TABLES = [...QUERY_TABLES.library, ...QUERY_TABLES.phrases];

/** The data is null once the Source is deleted. */
export function useSourceDetail(sourceId: string) {
  return useDatabaseQuery({
    queryKey: ['sourceDetail', sourceId],
    tables: TABLES,
    // Under the Reader, each page turn would reload it.
    enabled: useIsFocused(),
    async read(database) {
      const source = await getSource(database, sourceId);
      return (
        source && {
          source,
          folders: await listFolders(database),
          vocabulary: await getSourceVocabulary(database, source),
        }
      );
    },
  });
}
