import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {useEffect, useState} from 'react';

import type {PhraseFilter} from '@core/corpus';
import type {TabRoutes} from '@core/navigation';

import type {Library} from './useLibrary';

export type PhrasesScreenProps = BottomTabScreenProps<TabRoutes, 'Phrases'>;
export type FilterControls = ReturnType<typeof usePhraseFilter>;

/** Holds the search text and the filters. The route's `sourceId` replaces all of them. */
export function usePhraseFilter(
  {route, navigation}: PhrasesScreenProps,
  library: Library | undefined,
) {
  const presetSourceId = route.params?.sourceId;
  const [selection, setSelection] = useState<PhraseFilter>({});

  useEffect(() => {
    if (presetSourceId) {
      setSelection({sourceId: presetSourceId});
      // Clearing the param lets a later navigation preset the same Source again.
      navigation.setParams({sourceId: undefined});
    }
  }, [navigation, presetSourceId]);

  // A Source or Folder that has been deleted no longer filters.
  const source = library?.sources.find(({id}) => id === selection.sourceId);
  const folder = library?.folders.find(({id}) => id === selection.folderId);
  const scopeName = source?.title ?? folder?.name;
  const hasAttributeFilter = Boolean(
    selection.state || selection.isFavorite || selection.isSnippet,
  );
  return {
    filter: {
      ...selection,
      searchText: selection.searchText ?? '',
      sourceId: source?.id,
      folderId: folder?.id,
    },
    /** The name of the selected Source or Folder. */
    scopeName,
    hasAttributeFilter,
    hasFilter: hasAttributeFilter || scopeName !== undefined,
    updateFilter: (changes: PhraseFilter) =>
      setSelection(current => ({...current, ...changes})),
    clearFilters: () => setSelection(({searchText}) => ({searchText})),
  };
}
