import {useLayoutEffect} from 'react';

import {SourceFileGate} from '@features/sourceFile';
import {
  QueryFallback,
  Screen,
  ScreenScrollView,
  StackHeader,
} from '@ui/components';
import type {ScreenProps} from '@core/navigation';

import {SourcePlayer} from '../components/SourcePlayer';
import {useMediaSourceQuery, useTranscriptQuery} from '../logic/queries';
import {StateMessage} from '../transcriptEditing/components/StateMessage';

export function PlayerScreen({navigation, route}: ScreenProps<'Player'>) {
  const {sourceId, sentenceId} = route.params;
  const sourceQuery = useMediaSourceQuery(sourceId);
  const transcriptQuery = useTranscriptQuery(sourceId);
  const source = sourceQuery.data;

  useLayoutEffect(() => {
    // From iOS 26, a right swipe anywhere would go back instead of moving the seek bar.
    navigation.setOptions({fullScreenGestureEnabled: false});
  }, [navigation]);

  if (source && transcriptQuery.data) {
    return (
      <SourceFileGate source={source}>
        <SourcePlayer
          key={sentenceId ?? sourceId}
          source={source}
          sentences={transcriptQuery.data}
          linkedSentenceId={sentenceId}
        />
      </SourceFileGate>
    );
  }
  return (
    <Screen testID="player-fallback">
      <StackHeader title={source?.title} />
      {source === null ? (
        <ScreenScrollView>
          <StateMessage state="missingSource" />
        </ScreenScrollView>
      ) : (
        <QueryFallback query={source ? transcriptQuery : sourceQuery} />
      )}
    </Screen>
  );
}
