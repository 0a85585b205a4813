import type {SeenRange} from '@phrasetrail/corpus';
import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useStore} from 'zustand';

import {useAccount, useServices} from '@core/services';

/**
 * Records reading while the Sentences of `pageRange` are on the screen. Returns
 * the function that reports an interaction other than a page turn.
 */
export function useReadingActivity(
  sourceId: string,
  pageRange: SeenRange | null,
): () => void {
  const {activityRecorder} = useAccount();
  const {playback} = useServices();
  const isInBackground = useStore(
    playback.store,
    state => state.isInBackground,
  );
  const isVisible = useIsFocused() && !isInBackground && pageRange !== null;
  const [start, end] = pageRange ?? [0, 0];

  useEffect(() => {
    if (isVisible) {
      activityRecorder.startReading(sourceId);
      return () => {
        void activityRecorder.stopReading();
      };
    }
  }, [activityRecorder, isVisible, sourceId]);

  useEffect(() => {
    if (isVisible) {
      activityRecorder.setVisiblePage({sourceId, seenRange: [start, end]});
    }
  }, [activityRecorder, end, isVisible, sourceId, start]);

  return activityRecorder.recordInteraction;
}
