import {FlashList} from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Button,
  EmptyState,
  IconBadge,
  ListGroupItem,
  QueryFallback,
  RoundButton,
  Screen,
  ScreenScrollView,
  SOURCE_TYPE_ICONS,
  StackHeader,
} from '@ui/components';
import type {ScreenProps} from '@core/navigation';

import {AddPodcastDialog} from '../components/AddPodcastDialog';
import {
  FloatingMiniPlayer,
  useListContentStyle,
} from '../components/FloatingMiniPlayer';
import {PodcastRow} from '../components/PodcastRow';
import {usePodcasts} from '../logic/queries';
import {useRefreshPodcasts} from '../logic/refresh';

function NoPodcasts({onAdd}: {onAdd(): void}) {
  const {t} = useTranslation('podcasts');
  return (
    <ScreenScrollView>
      <EmptyState
        illustration={
          <IconBadge
            icon={SOURCE_TYPE_ICONS.podcast}
            tone="accent"
            size="large"
          />
        }
        title={t('empty.title')}
        message={t('empty.message')}
      >
        <Button icon={Plus} label={t('add.title')} onPress={onAdd} />
      </EmptyState>
    </ScreenScrollView>
  );
}

export function PodcastsScreen({navigation, route}: ScreenProps<'Podcasts'>) {
  const {t} = useTranslation('podcasts');
  const contentStyle = useListContentStyle();
  const query = usePodcasts();
  const pullToRefresh = useRefreshPodcasts();
  const [isAdding, setIsAdding] = useState(false);

  function openPodcast(urlKey: string) {
    setIsAdding(false);
    navigation.navigate('Podcast', {...route.params, urlKey});
  }

  function renderBody() {
    const podcasts = query.data;
    if (!podcasts) {
      return <QueryFallback query={query} />;
    }
    if (podcasts.length === 0) {
      return <NoPodcasts onAdd={() => setIsAdding(true)} />;
    }
    return (
      <FlashList
        data={podcasts}
        keyExtractor={podcast => podcast.urlKey}
        // The default would scroll a newly added first row out of view.
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={contentStyle}
        renderItem={({item, index}) => (
          <ListGroupItem
            isFirst={index === 0}
            isLast={index === podcasts.length - 1}
          >
            <PodcastRow
              podcast={item}
              onPress={() => openPodcast(item.urlKey)}
            />
          </ListGroupItem>
        )}
        {...pullToRefresh}
      />
    );
  }

  return (
    <Screen testID="podcasts-screen">
      <StackHeader title={t('title')}>
        <RoundButton
          testID="add-podcast-button"
          icon={Plus}
          tone="primary"
          label={t('add.title')}
          onPress={() => setIsAdding(true)}
        />
      </StackHeader>
      {renderBody()}
      <FloatingMiniPlayer />
      {isAdding && (
        <AddPodcastDialog
          onAdded={openPodcast}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}
