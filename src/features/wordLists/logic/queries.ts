import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useId} from 'react';

import {listWords, type WordColumns, type WordTable} from '@core/formats';
import {useDatabaseQuery} from '@core/query';
import {listWordLists} from '@core/wordLists';

export function useWordLists() {
  return useDatabaseQuery({
    queryKey: ['wordLists'],
    tables: ['word_lists'],
    read: listWordLists,
  });
}

/** `table` must not change while the component is mounted: it is too large for a query key. */
export function useParsedWords(table: WordTable, columns: WordColumns) {
  return useQuery({
    queryKey: ['wordListPreview', useId(), columns],
    queryFn: ({signal}) => listWords(table, columns, signal),
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
}
