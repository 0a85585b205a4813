import {useIsFocused} from '@react-navigation/native';

import {
  type Folder,
  listFolders,
  listSources,
  QUERY_TABLES,
  type SourceSummary,
} from '@core/corpus';
import {useDatabaseQuery} from '@core/query';

export interface Library {
  folders: Folder[];
  sources: SourceSummary[];
}

/** Reads the Folders and Sources that can filter the list. */
export function useLibrary() {
  return useDatabaseQuery<Library>({
    queryKey: ['phrases', 'library'],
    tables: QUERY_TABLES.library,
    enabled: useIsFocused(),
    read: async database => ({
      folders: await listFolders(database),
      sources: await listSources(database, {sortMode: 'lastOpened'}),
    }),
  });
}
