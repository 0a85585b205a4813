import {useEffect, useEffectEvent, useState} from 'react';

import {useAccount, useServices} from '@core/services';
import {
  createTranscriptTranslator,
  type TranscriptTranslationStatus,
} from '@core/translation';

import {usePlayerContext} from './playerContext';

/** Requests the translations around the playback position while the caller is mounted. */
export function useTranscriptTranslation(): TranscriptTranslationStatus {
  const {api, platform} = useServices();
  const {database, syncEngine} = useAccount();
  const {player, sourceId, sentences} = usePlayerContext();
  const [status, setStatus] = useState<TranscriptTranslationStatus>('idle');
  // It changes when the transcript is replaced.
  const firstSentenceId = sentences[0]?.id;
  const getSentenceIndex = useEffectEvent(() => {
    const rowIndex = player.listeningStore.getState().sentenceIndex;
    return sentences[rowIndex]?.sentenceIndex ?? 0;
  });

  useEffect(() => {
    const translator = createTranscriptTranslator({
      database,
      api,
      syncEngine,
      sourceId,
      getSentenceIndex: () => getSentenceIndex(),
      onStatusChange(newStatus) {
        setStatus(newStatus);
        if (newStatus === 'unavailable') {
          platform.crashReporter.recordJobFailure('translation', newStatus);
        }
      },
    });
    translator.start();
    translator.resume();
    const unsubscribeFromPlayer = player.listeningStore.subscribe(
      (state, previousState) => {
        if (state.sentenceIndex !== previousState.sentenceIndex) {
          translator.scheduleRun(0);
        }
      },
    );
    const unsubscribeFromConnectivity = platform.connectivity.subscribe(
      translator.resume,
    );
    return () => {
      unsubscribeFromPlayer();
      unsubscribeFromConnectivity();
      void translator.stop();
    };
  }, [api, database, firstSentenceId, platform, player, sourceId, syncEngine]);

  return status;
}
