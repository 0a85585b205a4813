import {FlashList} from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import {type ReactNode, useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  EmptyState,
  IconBadge,
  ListGroupItem,
  SearchInput,
} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {SourceSummary} from '@core/corpus';
import type {Episode} from '@core/formats';
import {createEpisodeSearch, getEpisodeKey, type Podcast} from '@core/podcasts';

import {
  useEpisodeActions,
  useImportingEpisodeKeys,
} from '../logic/useEpisodeActions';
import {EpisodeRow} from './EpisodeRow';
import {EpisodeSheet} from './EpisodeSheet';
import {useListContentStyle} from './FloatingMiniPlayer';
import {PodcastCard} from './PodcastCard';

interface Props {
  podcast: Podcast;
  episodes: Episode[];
  sourcesByEpisode: Map<Episode, SourceSummary>;
  folderId: string | null;
  notice: ReactNode;
  isRefreshing: boolean;
  onRefresh(): void;
}

export function EpisodeList({
  podcast,
  episodes,
  sourcesByEpisode,
  folderId,
  notice,
  isRefreshing,
  onRefresh,
}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('podcasts');
  const contentStyle = useListContentStyle();
  const actions = useEpisodeActions(podcast, folderId);
  const importingKeys = useImportingEpisodeKeys();
  const [selectedEpisode, setSelectedEpisode] = useState<Episode | null>(null);
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText);
  const searchEpisodes = useMemo(
    () => createEpisodeSearch(episodes),
    [episodes],
  );
  const results = useMemo(() => searchEpisodes(query), [searchEpisodes, query]);

  return (
    <>
      <FlashList
        testID="episode-list"
        data={results}
        keyExtractor={getEpisodeKey}
        // The default would scroll new episodes and search results out of view.
        maintainVisibleContentPosition={{disabled: true}}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={contentStyle}
        refreshing={isRefreshing}
        onRefresh={onRefresh}
        ListHeaderComponent={
          <View style={tw`gap-3 pb-3`}>
            {/* The card makes room for results above the keyboard. */}
            {searchText === '' && <PodcastCard podcast={podcast} />}
            {notice}
            <SearchInput
              testID="episode-search"
              label={t('search.label')}
              value={searchText}
              onChangeText={setSearchText}
            />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            illustration={<IconBadge icon={SearchX} size="large" />}
            title={t('search.emptyTitle')}
            message={t('search.emptyMessage')}
          />
        }
        renderItem={({item, index}) => (
          <ListGroupItem
            isFirst={index === 0}
            isLast={index === results.length - 1}
          >
            <EpisodeRow
              episode={item}
              source={sourcesByEpisode.get(item)}
              isImporting={importingKeys.includes(getEpisodeKey(item))}
              actions={actions}
              onOpenDetails={setSelectedEpisode}
            />
          </ListGroupItem>
        )}
      />
      {selectedEpisode && (
        <EpisodeSheet
          episode={selectedEpisode}
          actions={actions}
          onClose={() => setSelectedEpisode(null)}
        />
      )}
    </>
  );
}
