import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {AppState} from 'react-native';

import {getLocalTime, getStudyDay} from '@core/scheduler';

/** Polling also detects a change of the clock or of the time zone. */
const POLL_INTERVAL_MS = 10_000;

function getCurrentStudyDay(): number {
  return getStudyDay(getLocalTime(Date.now()));
}

/** Returns the study day, which stays current while the screen is focused. */
export function useStudyDay(): number {
  const [studyDay, setStudyDay] = useState(getCurrentStudyDay);

  useFocusEffect(
    useCallback(() => {
      const refreshStudyDay = () => setStudyDay(getCurrentStudyDay());
      refreshStudyDay();
      const timer = setInterval(refreshStudyDay, POLL_INTERVAL_MS);
      const subscription = AppState.addEventListener('change', refreshStudyDay);
      return () => {
        clearInterval(timer);
        subscription.remove();
      };
    }, []),
  );

  return studyDay;
}
