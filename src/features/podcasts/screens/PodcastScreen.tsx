import {useNavigation} from '@react-navigation/native';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';

import {
  EmptyState,
  IconBadge,
  LoadingState,
  QueryFallback,
  RoundButton,
  Screen,
  ScreenScrollView,
  SOURCE_TYPE_ICONS,
  StackHeader,
} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {ScreenProps} from '@core/navigation';
import type {Podcast} from '@core/podcasts';

import {EpisodeList} from '../components/EpisodeList';
import {FloatingMiniPlayer} from '../components/FloatingMiniPlayer';
import {PodcastCard} from '../components/PodcastCard';
import {RefreshFailure} from '../components/RefreshFailure';
import {RemovePodcastDialog} from '../components/RemovePodcastDialog';
import {useEpisodes, usePodcast} from '../logic/queries';
import {useRefreshPodcast} from '../logic/refresh';

interface ContentProps {
  podcast: Podcast;
  folderId: string | null;
}

function PodcastContent({podcast, folderId}: ContentProps) {
  const {tw, colors} = useTheme();
  const {t} = useTranslation('podcasts');
  const navigation = useNavigation();
  const episodesQuery = useEpisodes(podcast.urlKey);
  const {startRefresh, error, isPending, isPulled} = useRefreshPodcast(podcast);
  const [isRemoving, setIsRemoving] = useState(false);
  const notice = error && (
    <RefreshFailure error={error} onRetry={startRefresh} />
  );

  function renderBody() {
    if (!episodesQuery.data) {
      return <QueryFallback query={episodesQuery} />;
    }
    if (episodesQuery.data.episodes.length === 0) {
      return (
        <ScreenScrollView>
          <PodcastCard podcast={podcast} />
          {notice ?? <LoadingState />}
        </ScreenScrollView>
      );
    }
    return (
      <EpisodeList
        {...episodesQuery.data}
        podcast={podcast}
        folderId={folderId}
        notice={notice}
        isRefreshing={isPulled}
        onRefresh={() => startRefresh('pull')}
      />
    );
  }

  return (
    <>
      <StackHeader title={podcast.title}>
        {isPending ? (
          <ActivityIndicator
            aria-label={t('refreshing')}
            color={colors.primary}
            style={tw`size-12`}
          />
        ) : (
          <RoundButton
            icon={RotateCw}
            tone="neutral"
            label={t('refresh')}
            onPress={() => startRefresh()}
          />
        )}
        <RoundButton
          icon={Trash}
          tone="neutral"
          label={t('remove.action')}
          onPress={() => setIsRemoving(true)}
        />
      </StackHeader>
      {renderBody()}
      {isRemoving && (
        <RemovePodcastDialog
          podcast={podcast}
          onRemoved={navigation.goBack}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </>
  );
}

function RemovedPodcast() {
  const {t} = useTranslation('podcasts');
  return (
    <ScreenScrollView>
      <EmptyState
        illustration={
          <IconBadge icon={SOURCE_TYPE_ICONS.podcast} size="large" />
        }
        title={t('removed.title')}
        message={t('removed.message')}
      />
    </ScreenScrollView>
  );
}

export function PodcastScreen({route}: ScreenProps<'Podcast'>) {
  const {urlKey, folderId} = route.params;
  const query = usePodcast(urlKey);
  return (
    <Screen testID="podcast-screen">
      {query.data ? (
        <PodcastContent podcast={query.data} folderId={folderId} />
      ) : (
        <>
          <StackHeader />
          {query.data === null ? (
            <RemovedPodcast />
          ) : (
            <QueryFallback query={query} />
          )}
        </>
      )}
      <FloatingMiniPlayer />
    </Screen>
  );
}
