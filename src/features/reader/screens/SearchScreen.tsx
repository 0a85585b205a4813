import {useDeferredValue, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {QueryFallback, Screen, SearchInput, StackHeader} from '@ui/components';
import {useTheme} from '@ui/theme';
import {MAX_SENTENCE_SEARCH_LENGTH, type SentenceMatch} from '@core/corpus';
import type {ScreenProps} from '@core/navigation';

import {SearchResults} from '../components/SearchResults';
import {UnavailableSource} from '../components/UnavailableSource';
import {useSourceQuery} from '../logic/queries';

export function SearchScreen({navigation, route}: ScreenProps<'ReaderSearch'>) {
  const {tw} = useTheme();
  const {t} = useTranslation('reader');
  const {sourceId} = route.params;
  const [searchText, setSearchText] = useState(route.params.searchText ?? '');
  const deferredText = useDeferredValue(searchText.trim());
  const query = useSourceQuery(sourceId);
  const source = query.data;

  function openMatch({sentenceIndex, span}: SentenceMatch): void {
    Keyboard.dismiss();
    navigation.popTo(
      'Reader',
      {sourceId, searchText, selectedMatch: {sentenceIndex, span}},
      {merge: true},
    );
  }

  return (
    <Screen testID="reader-search-screen">
      <StackHeader title={t('search.title')} />
      <SearchInput
        autoFocus={!route.params.searchText}
        testID="reader-search-input"
        label={t('search.label')}
        maxLength={MAX_SENTENCE_SEARCH_LENGTH}
        value={searchText}
        containerStyle={tw`px-4 pb-3`}
        onChangeText={setSearchText}
      />
      {source === undefined && <QueryFallback query={query} />}
      {source === null && (
        <UnavailableSource sourceId={sourceId} source={null} />
      )}
      {source && (
        <SearchResults
          source={source}
          searchText={deferredText}
          onSelect={openMatch}
        />
      )}
    </Screen>
  );
}
