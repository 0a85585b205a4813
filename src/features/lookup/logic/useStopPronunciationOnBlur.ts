import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';

import {useServices} from '@core/services';

/** Stops the current utterance when the screen loses focus or the component unmounts. */
export function useStopPronunciationOnBlur(): void {
  const {pronouncer} = useServices();
  useFocusEffect(
    useCallback(
      () => () => {
        void pronouncer.stop();
      },
      [pronouncer],
    ),
  );
}
