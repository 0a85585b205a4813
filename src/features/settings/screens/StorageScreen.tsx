import {FlashList} from '@shopify/flash-list';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {formatFileSize, RemoveFileDialog} from '@features/sourceFile';
import {
  EmptyState,
  IconBadge,
  ListGroupItem,
  QueryFallback,
  RoundButton,
  Screen,
  SourceTypeIcon,
  StackHeader,
  Text,
  useBottomPadding,
} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {SourceSummary} from '@core/corpus';
import {type CachedSource, getFileStatus} from '@core/sourceFiles';

import {StorageSummary} from '../components/StorageSummary';
import {useDictionaryUsage, useStorageUsage} from '../logic/useStorageUsage';

function CachedSourceRow({
  source,
  size,
  onRemove,
}: CachedSource & {onRemove(): void}) {
  const {tw} = useTheme();
  const {t} = useTranslation('settings');
  const isOnlyCopy = getFileStatus(source, false) !== 'cached';
  return (
    <View style={tw`flex-row items-center gap-3 py-2 pl-3.5 pr-1`}>
      <SourceTypeIcon type={source.type} />
      <View style={tw`flex-1`}>
        <Text numberOfLines={2}>{source.title}</Text>
        <Text variant="caption" color="text-muted">
          {formatFileSize(size)}
          {isOnlyCopy && ` · ${t('storage.onlyCopy')}`}
        </Text>
      </View>
      <RoundButton
        icon={Trash}
        iconColor="text-muted"
        label={t('storage.remove', {title: source.title})}
        onPress={onRemove}
      />
    </View>
  );
}

export function StorageScreen() {
  const {tw} = useTheme();
  const {t} = useTranslation('settings');
  const paddingBottom = useBottomPadding();
  const query = useStorageUsage();
  const usage = query.data;
  const {dictionaryBytes} = useDictionaryUsage();
  const [selectedSource, setSelectedSource] = useState<SourceSummary | null>(
    null,
  );
  return (
    <Screen testID="storage-screen">
      <StackHeader title={t('storage.title')} />
      {usage ? (
        <FlashList
          data={usage.items}
          keyExtractor={({source}) => source.id}
          contentContainerStyle={tw.style('px-4 pt-2', {paddingBottom})}
          ListHeaderComponent={
            <StorageSummary
              usedBytes={usage.usedBytes + dictionaryBytes}
              freeBytes={usage.freeBytes}
            />
          }
          ListEmptyComponent={
            <EmptyState
              illustration={
                <IconBadge icon={HardDrive} tone="yellow" size="large" />
              }
              title={t('storage.emptyTitle')}
              message={t('storage.emptyMessage')}
            />
          }
          renderItem={({item, index}) => (
            <ListGroupItem
              isFirst={index === 0}
              isLast={index === usage.items.length - 1}
            >
              <CachedSourceRow
                {...item}
                onRemove={() => setSelectedSource(item.source)}
              />
            </ListGroupItem>
          )}
        />
      ) : (
        <QueryFallback query={query} />
      )}
      {selectedSource && (
        <RemoveFileDialog
          source={selectedSource}
          onClose={() => setSelectedSource(null)}
        />
      )}
    </Screen>
  );
}
