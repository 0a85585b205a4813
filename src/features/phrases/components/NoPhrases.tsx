import {useNavigation} from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import Heart from 'lucide-react-native/icons/heart';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Plus from 'lucide-react-native/icons/plus';
import Quote from 'lucide-react-native/icons/quote';
import SearchX from 'lucide-react-native/icons/search-x';
import {useTranslation} from 'react-i18next';

import {Button, EmptyState, IconBadge, TrailIllustration} from '@ui/components';

import type {PendingStatus} from '../logic/usePendingStatus';
import type {FilterControls} from '../logic/usePhraseFilter';
import {PendingState} from './PendingPhrases';

const FILTER_APPEARANCES = {
  saved: {icon: Bookmark, tone: 'accent'},
  known: {icon: Check, tone: 'accent'},
  favorites: {icon: Heart, tone: 'coral'},
  snippets: {icon: Quote, tone: 'yellow'},
  filters: {icon: ListFilter, tone: 'neutral'},
} as const;

/** A single filter has its own explanation. Any combination shares the general one. */
function getFilterName({filter, scopeName}: FilterControls) {
  const {state, isFavorite, isSnippet} = filter;
  if ([state, isFavorite, isSnippet, scopeName].filter(Boolean).length > 1) {
    return 'filters';
  }
  if (isFavorite) {
    return 'favorites';
  }
  if (isSnippet) {
    return 'snippets';
  }
  return state === 'saved' || state === 'known' ? state : 'filters';
}

interface Props {
  controls: FilterControls;
  pendingStatus: PendingStatus | null;
  isFetching: boolean;
}

/** Says why the list is empty, and offers a way out. */
export function NoPhrases({controls, pendingStatus, isFetching}: Props) {
  const {t} = useTranslation(['phrases', 'common']);
  const navigation = useNavigation();
  const {filter, hasFilter, hasAttributeFilter} = controls;
  const clearFiltersButton = (
    <Button
      variant="secondary"
      label={t('empty.clearFilters')}
      onPress={controls.clearFilters}
    />
  );

  if (filter.searchText.trim() !== '') {
    return (
      <EmptyState
        illustration={<IconBadge icon={SearchX} size="large" />}
        title={t('empty.search.title')}
        message={t(`empty.search.${hasFilter ? 'filteredMessage' : 'message'}`)}
      >
        {hasFilter ? (
          clearFiltersButton
        ) : (
          <Button
            variant="secondary"
            label={t('empty.showAll')}
            onPress={() => controls.updateFilter({searchText: ''})}
          />
        )}
      </EmptyState>
    );
  }
  if (pendingStatus && !hasAttributeFilter) {
    return <PendingState status={pendingStatus} />;
  }
  if (hasFilter) {
    const name = getFilterName(controls);
    return (
      <EmptyState
        illustration={<IconBadge {...FILTER_APPEARANCES[name]} size="large" />}
        title={t(`empty.${name}.title`)}
        message={t(`empty.${name}.message`)}
      >
        {clearFiltersButton}
      </EmptyState>
    );
  }
  // An outdated empty result must not appear as an empty corpus.
  return isFetching ? null : (
    <EmptyState
      illustration={<TrailIllustration />}
      title={t('empty.corpus.title')}
      message={t('empty.corpus.message')}
    >
      <Button
        icon={Plus}
        label={t('common:importMaterial')}
        onPress={() => navigation.navigate('Import', {folderId: null})}
      />
    </EmptyState>
  );
}
