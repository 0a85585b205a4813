import {FlashList} from '@shopify/flash-list';
import Captions from 'lucide-react-native/icons/captions';
import {useTranslation} from 'react-i18next';

import {
  Button,
  EmptyState,
  IconBadge,
  ListGroupItem,
  ListRow,
  QueryFallback,
  Screen,
  SOURCE_TYPE_ICONS,
  StackHeader,
  useBottomPadding,
} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {ScreenProps} from '@core/navigation';

import {useMediaSources} from '../logic/useMediaSources';

/** Asks which video or podcast receives subtitles. */
export function ChooseMediaScreen({
  navigation,
  route,
}: ScreenProps<'ChooseMedia'>) {
  const {tw} = useTheme();
  const {t} = useTranslation('import');
  const paddingBottom = useBottomPadding();
  const query = useMediaSources();
  const sources = query.data;

  function openSubtitles(sourceId: string) {
    if (route.params) {
      navigation.replace('Subtitles', {sourceId, ...route.params});
    } else {
      navigation.navigate('Subtitles', {sourceId});
    }
  }

  return (
    <Screen testID="choose-media-screen">
      <StackHeader title={t('chooseMedia.title')} />
      {sources ? (
        <FlashList
          data={sources}
          keyExtractor={source => source.id}
          contentContainerStyle={tw.style('px-4 pt-2', {paddingBottom})}
          ListEmptyComponent={
            <EmptyState
              illustration={
                <IconBadge icon={Captions} tone="coral" size="large" />
              }
              title={t('chooseMedia.emptyTitle')}
              message={t('chooseMedia.emptyMessage')}
            >
              <Button
                label={t('chooseMedia.emptyAction')}
                onPress={() => navigation.goBack()}
              />
            </EmptyState>
          }
          renderItem={({item, index}) => (
            <ListGroupItem
              isFirst={index === 0}
              isLast={index === sources.length - 1}
            >
              <ListRow
                role="button"
                icon={SOURCE_TYPE_ICONS[item.type]}
                tone={item.type === 'video' ? 'coral' : 'accent'}
                label={item.title}
                description={t(
                  item.sentenceCount > 0
                    ? 'chooseMedia.hasSubtitles'
                    : 'chooseMedia.noSubtitles',
                )}
                onPress={() => openSubtitles(item.id)}
              />
            </ListGroupItem>
          )}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
