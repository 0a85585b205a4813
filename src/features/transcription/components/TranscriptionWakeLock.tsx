import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useStore} from 'zustand';

import {useAccount, useServices} from '@core/services';

import {isRunning} from '../logic/useTranscriptionState';

/** Keeps the screen on while a local transcription runs, because a locked phone suspends the app. */
export function TranscriptionWakeLock() {
  const {screenWakeLock} = useServices().platform;
  const isRequired = useStore(useAccount().localTranscriber.store, states =>
    Object.values(states).some(state => state && isRunning(state)),
  );

  useEffect(() => {
    if (!isRequired) {
      return undefined;
    }
    screenWakeLock.acquire();
    // Android sets the lock on the Activity, which it can destroy in the background.
    const subscription = AppState.addEventListener('change', () =>
      screenWakeLock.acquire(),
    );
    return () => {
      subscription.remove();
      screenWakeLock.release();
    };
  }, [isRequired, screenWakeLock]);

  return null;
}
