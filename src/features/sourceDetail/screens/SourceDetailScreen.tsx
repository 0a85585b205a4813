import {useFocusEffect} from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  SourceOverlay,
  type SourceOverlayState,
  SourceStatus,
} from '@features/library';
import {SourceReviewEntry} from '@features/review';
import {
  QueryFallback,
  RoundButton,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  StackHeader,
} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {ScreenProps} from '@core/navigation';
import {useConnectionState} from '@core/services';

import {ContinueButton} from '../components/ContinueButton';
import {SourceHeading} from '../components/SourceHeading';
import {VocabularyLists} from '../components/VocabularyLists';
import {VocabularyStats} from '../components/VocabularyStats';
import {useSourceDetail} from '../logic/useSourceDetail';

/** The scroll offset at which the heading's first line is out of view. */
const HEADING_HIDDEN_OFFSET = 40;

export function SourceDetailScreen({
  route,
  navigation,
}: ScreenProps<'SourceDetail'>) {
  const {tw} = useTheme();
  const {t} = useTranslation('library');
  const connection = useConnectionState();
  const query = useSourceDetail(route.params.sourceId);
  const [overlay, setOverlay] = useState<SourceOverlayState | null>(null);
  const [isHeadingHidden, setIsHeadingHidden] = useState(false);

  const isDeleted = query.data === null;
  useFocusEffect(
    useCallback(() => {
      if (isDeleted) {
        navigation.goBack();
      }
    }, [isDeleted, navigation]),
  );

  if (!query.data) {
    return (
      <Screen testID="source-detail-screen">
        <StackHeader />
        <QueryFallback query={query} />
      </Screen>
    );
  }
  const {source, folders, vocabulary} = query.data;
  // The figures would be wrong while Occurrences are still arriving.
  const isComplete =
    source.status === 'ready' && !source.isDownloading && !source.isRefused;
  return (
    <Screen testID="source-detail-screen">
      <StackHeader title={isHeadingHidden ? source.title : undefined}>
        <RoundButton
          icon={EllipsisVertical}
          label={t('source.menu')}
          onPress={() => setOverlay({kind: 'menu', source})}
        />
      </StackHeader>
      <ScreenScrollView
        contentContainerStyle={tw`pb-3 pt-1`}
        scrollEventThrottle={100}
        onScroll={({nativeEvent}) =>
          setIsHeadingHidden(
            nativeEvent.contentOffset.y > HEADING_HIDDEN_OFFSET,
          )
        }
      >
        <SourceHeading source={source} folders={folders} />
        {!isComplete && (
          <SourceStatus source={source} connection={connection} />
        )}
        {isComplete && source.wordCount > 0 && (
          <VocabularyStats
            vocabulary={vocabulary}
            phraseCount={source.phraseCount}
          />
        )}
        <SourceReviewEntry sourceId={source.id} />
        <VocabularyLists source={source} vocabulary={vocabulary} />
      </ScreenScrollView>
      <ScreenFooter>
        <ContinueButton source={source} />
      </ScreenFooter>
      {overlay && (
        <SourceOverlay {...overlay} folders={folders} onChange={setOverlay} />
      )}
    </Screen>
  );
}
