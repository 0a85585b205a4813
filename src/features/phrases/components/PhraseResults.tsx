import BookA from 'lucide-react-native/icons/book-a';
import {useTranslation} from 'react-i18next';
import {RefreshControl, View} from 'react-native';

import {getLookupText} from '@features/lookup';
import {
  ListGroup,
  ListRow,
  QueryFallback,
  ScreenScrollView,
} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {PhraseSortMode, SourceSummary} from '@core/corpus';
import {usePullToSync} from '@core/services';

import {useNextPage} from '../logic/useNextPage';
import {usePendingStatus} from '../logic/usePendingStatus';
import type {FilterControls} from '../logic/usePhraseFilter';
import {usePhraseList} from '../logic/usePhraseList';
import type {Selection} from '../logic/useSelection';
import {NoPhrases} from './NoPhrases';
import {PendingNotice} from './PendingPhrases';
import {PhraseList} from './PhraseList';

interface Props {
  controls: FilterControls;
  sortMode: PhraseSortMode;
  sources: SourceSummary[];
  selection: Selection;
  onLookUp(text: string): void;
}

/** The Phrases that match the search and the filters, or the reason why none do. */
export function PhraseResults({
  controls,
  sortMode,
  sources,
  selection,
  onLookUp,
}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('phrases');
  const {filter} = controls;
  const phraseQuery = {...filter, sortMode};
  const query = usePhraseList(phraseQuery);
  const requestNextPage = useNextPage(query);
  const pendingStatus = usePendingStatus(sources, filter);
  const pullToSync = usePullToSync();

  const lookupText = selection.phraseIds
    ? null
    : getLookupText(filter.searchText);
  const lookupRow = lookupText !== null && (
    <ListGroup>
      <ListRow
        testID="look-up-button"
        icon={BookA}
        tone="accent"
        label={t('lookUp', {text: lookupText})}
        onPress={() => onLookUp(lookupText)}
      />
    </ListGroup>
  );

  if (!query.data) {
    return <QueryFallback query={query} />;
  }
  if (query.data.length === 0) {
    return (
      <ScreenScrollView
        keyboardDismissMode="on-drag"
        refreshControl={<RefreshControl {...pullToSync} />}
        contentContainerStyle={tw`pt-0`}
      >
        {lookupRow}
        <NoPhrases
          controls={controls}
          pendingStatus={pendingStatus}
          isFetching={query.isFetching}
        />
      </ScreenScrollView>
    );
  }
  return (
    <PhraseList
      phrases={query.data}
      selection={selection}
      resetKey={JSON.stringify(phraseQuery)}
      header={
        <View
          style={tw.style(
            'gap-2',
            Boolean(lookupRow || pendingStatus) && 'pb-2',
          )}
        >
          {lookupRow}
          {pendingStatus && <PendingNotice status={pendingStatus} />}
        </View>
      }
      onEndReached={requestNextPage}
    />
  );
}
