import {useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useCallback, useRef, useState} from 'react';
import {RefreshControl, View} from 'react-native';

import {
  ListGroupItem,
  ScreenScrollView,
  useBottomPadding,
} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {SourceSummary} from '@core/corpus';
import {usePullToSync} from '@core/services';

import type {Library} from '../logic/useLibrary';
import {useSyncSummary} from '../logic/useSyncSummary';
import {ContinueCard} from './ContinueCard';
import {EmptyFolder, EmptyLibrary, FirstDownload} from './EmptyStates';
import {FolderBar} from './FolderBar';
import {SourceOverlay, type SourceOverlayState} from './SourceOverlay';
import {SourceRow} from './SourceRow';
import {SyncNotice} from './SyncNotice';

interface Props {
  library: Library;
  onSelectFolder(folderId: string | null): void;
  onEndReached(): void;
}

export function SourceList({library, onSelectFolder, onEndReached}: Props) {
  const {sources, folders, selectedFolder, continueReading} = library;
  const {tw} = useTheme();
  const paddingBottom = useBottomPadding();
  const pullToSync = usePullToSync();
  const sync = useSyncSummary();
  const listRef = useRef<FlashListRef<SourceSummary>>(null);
  const [overlay, setOverlay] = useState<SourceOverlayState | null>(null);
  const openMenu = useCallback(
    (source: SourceSummary) => setOverlay({kind: 'menu', source}),
    [],
  );
  useScrollToTop(listRef);

  const isEmpty = library.totalSourceCount === 0;
  if (isEmpty && (sync.isFirstDownload || folders.length === 0)) {
    return (
      <ScreenScrollView refreshControl={<RefreshControl {...pullToSync} />}>
        {sync.isFirstDownload ? (
          <FirstDownload isInterrupted={sync.connection !== 'online'} />
        ) : (
          <>
            <SyncNotice {...sync} />
            <EmptyLibrary />
          </>
        )}
      </ScreenScrollView>
    );
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={sources}
        keyExtractor={source => source.id}
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
        // The default would scroll a newly imported first row out of view.
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={tw.style('px-4 pt-2', {paddingBottom})}
        ListHeaderComponent={
          <View style={tw`gap-2 pb-2`}>
            <SyncNotice {...sync} />
            {continueReading && <ContinueCard {...continueReading} />}
            <FolderBar library={library} onSelect={onSelectFolder} />
          </View>
        }
        ListEmptyComponent={
          selectedFolder ? (
            <EmptyFolder folderId={selectedFolder.id} />
          ) : (
            <EmptyLibrary />
          )
        }
        renderItem={({item, index}) => (
          <ListGroupItem
            isFirst={index === 0}
            isLast={index === sources.length - 1}
          >
            <SourceRow
              source={item}
              connection={sync.connection}
              onOpenMenu={openMenu}
            />
          </ListGroupItem>
        )}
        {...pullToSync}
      />
      {overlay && (
        <SourceOverlay {...overlay} folders={folders} onChange={setOverlay} />
      )}
    </>
  );
}
