import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {LookupSheet} from '@features/lookup';
import {
  QueryFallback,
  Screen,
  SearchInput,
  TabHeader,
  Text,
} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {PhraseSortMode} from '@core/corpus';

import {FilterBar} from '../components/FilterBar';
import {PhraseResults} from '../components/PhraseResults';
import {SortButton} from '../components/SortButton';
import {useLibrary} from '../logic/useLibrary';
import {
  type PhrasesScreenProps,
  usePhraseFilter,
} from '../logic/usePhraseFilter';
import {usePhraseCount} from '../logic/usePhraseList';

export function PhrasesScreen(props: PhrasesScreenProps) {
  const {tw} = useTheme();
  const {t} = useTranslation('phrases');
  const libraryQuery = useLibrary();
  const library = libraryQuery.data;
  const controls = usePhraseFilter(props, library);
  const {filter, hasFilter, updateFilter} = controls;
  const [selectedSortMode, setSortMode] = useState<PhraseSortMode>();
  const hasSuggestions = !filter.state || filter.state === 'suggested';
  const sortMode =
    selectedSortMode ?? (hasSuggestions ? 'usefulness' : 'count');
  const [lookupText, setLookupText] = useState<string | null>(null);
  const totalCount = usePhraseCount({}) ?? 0;
  const isFiltered = hasFilter || filter.searchText !== '';
  const matchCount = usePhraseCount(isFiltered ? filter : {}) ?? totalCount;

  return (
    <Screen testID="phrases-screen">
      <TabHeader title={t('title')}>
        {totalCount > 0 && (
          <>
            <Text
              testID="phrase-total"
              variant="caption"
              color="text-muted"
              style={tw`max-w-[28%] pr-1 text-right`}
            >
              {isFiltered
                ? t('matches', {matchCount, totalCount})
                : t('totalCaption', {totalCount})}
            </Text>
            <SortButton sortMode={sortMode} onChange={setSortMode} />
          </>
        )}
      </TabHeader>
      <View style={tw`gap-2 pb-2 pt-1`}>
        <SearchInput
          testID="phrase-search-input"
          label={t('search')}
          value={filter.searchText}
          containerStyle={tw`px-4`}
          onChangeText={searchText => updateFilter({searchText})}
        />
        {library && (totalCount > 0 || hasFilter) && (
          <FilterBar controls={controls} library={library} />
        )}
      </View>
      {library ? (
        <PhraseResults
          controls={controls}
          sortMode={sortMode}
          sources={library.sources}
          onLookUp={setLookupText}
        />
      ) : (
        <QueryFallback query={libraryQuery} />
      )}
      {lookupText !== null && (
        <LookupSheet
          target={{text: lookupText, span: [0, lookupText.length]}}
          onClose={() => setLookupText(null)}
        />
      )}
    </Screen>
  );
}
