import type {SortMode} from '@phrasetrail/corpus';
import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';

import {
  countSources,
  getContinueReading,
  LIBRARY_PAGE_SIZE,
  listFolders,
  listSources,
  QUERY_TABLES,
} from '@core/corpus';
import type {Database} from '@core/db';
import {useDatabaseQuery} from '@core/query';
import {useSetting} from '@core/services';

export type Library = Awaited<ReturnType<typeof readLibrary>>;

async function readLibrary(
  database: Database,
  folderId: string | null,
  librarySortMode: SortMode,
  limit: number,
) {
  const folders = await listFolders(database);
  const selectedFolder = folders.find(({id}) => id === folderId) ?? null;
  const sortMode = selectedFolder?.sortMode ?? librarySortMode;
  const [sources, totalSourceCount, continueReading] = await Promise.all([
    listSources(database, {folderId: selectedFolder?.id, sortMode, limit}),
    countSources(database),
    getContinueReading(database),
  ]);
  return {
    folders,
    selectedFolder,
    sortMode,
    sources,
    totalSourceCount,
    continueReading,
  };
}

/** Lists every Source if `folderId` is null or its Folder was deleted. */
export function useLibrary(folderId: string | null) {
  const librarySortMode = useSetting('librarySortMode');
  const [limit, setLimit] = useState(LIBRARY_PAGE_SIZE);
  const library = useDatabaseQuery({
    queryKey: ['library', folderId, librarySortMode, limit],
    tables: QUERY_TABLES.library,
    // Under the Reader, each page turn and each save would reload the list.
    enabled: useIsFocused(),
    keepsPreviousData: true,
    read: database => readLibrary(database, folderId, librarySortMode, limit),
  });
  function loadMoreSources() {
    if (library.data?.sources.length === limit) {
      setLimit(limit * 2);
    }
  }
  return {library, loadMoreSources};
}
