import {useNavigation} from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Share from 'lucide-react-native/icons/share';
import {useLayoutEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {LookupSheet} from '@features/lookup';
import {
  QueryFallback,
  RoundButton,
  Screen,
  SearchInput,
  TabHeader,
  Text,
} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {PhraseSortMode} from '@core/corpus';

import {FilterBar} from '../components/FilterBar';
import {PhraseResults} from '../components/PhraseResults';
import {SelectionBar} from '../components/SelectionBar';
import {SelectionHeader} from '../components/SelectionHeader';
import {SortButton} from '../components/SortButton';
import {useLibrary} from '../logic/useLibrary';
import {
  type PhrasesScreenProps,
  usePhraseFilter,
} from '../logic/usePhraseFilter';
import {usePhraseCount} from '../logic/usePhraseList';
import {useSelection} from '../logic/useSelection';

/** In points at the default text size. A narrower header has no room for the count. */
const MIN_COUNT_WINDOW_WIDTH = 300;

export function PhrasesScreen(props: PhrasesScreenProps) {
  const {tw} = useTheme();
  const {t} = useTranslation(['phrases', 'export']);
  const navigation = useNavigation();
  const {width, fontScale} = useWindowDimensions();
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
  const selection = useSelection({...filter, sortMode});
  const isSelecting = selection.phraseIds !== null;

  useLayoutEffect(() => {
    navigation.setOptions({
      tabBarStyle: {display: isSelecting ? 'none' : 'flex'},
    });
  }, [navigation, isSelecting]);

  const openExport = () =>
    navigation.navigate('Export', {
      filter: isFiltered ? filter : undefined,
      title: controls.scopeName,
      sortMode,
    });

  return (
    <Screen testID="phrases-screen">
      {isSelecting ? (
        <SelectionHeader selection={selection} />
      ) : (
        <TabHeader title={t('title')}>
          {totalCount > 0 && (
            <>
              {width / fontScale >= MIN_COUNT_WINDOW_WIDTH && (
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
              )}
              <RoundButton
                icon={Share}
                tone="neutral"
                label={t('export:title')}
                onPress={openExport}
              />
              <RoundButton
                icon={ListChecks}
                tone="neutral"
                label={t('selection.start')}
                onPress={selection.selectNone}
              />
            </>
          )}
        </TabHeader>
      )}
      <View style={tw`gap-2 pb-2 pt-1`}>
        <SearchInput
          testID="phrase-search-input"
          label={t('search')}
          value={filter.searchText}
          containerStyle={tw`px-4`}
          onChangeText={searchText => updateFilter({searchText})}
        />
        {library && (totalCount > 0 || hasFilter) && (
          <FilterBar controls={controls} library={library}>
            <SortButton sortMode={sortMode} onChange={setSortMode} />
          </FilterBar>
        )}
      </View>
      {library ? (
        <PhraseResults
          controls={controls}
          sortMode={sortMode}
          sources={library.sources}
          selection={selection}
          onLookUp={setLookupText}
        />
      ) : (
        <QueryFallback query={libraryQuery} />
      )}
      {selection.phraseIds && (
        <SelectionBar
          phraseIds={selection.phraseIds}
          sortMode={sortMode}
          onFinish={selection.stopSelecting}
        />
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
