import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {showSnackbar} from '@ui/overlays';
import {useServices} from '@core/services';

/** Its vowels and its "r" differ between the two accents. */
const SAMPLE_TEXT = 'Can I have a glass of water?';

/** Returns a function that speaks a sample in the current voice. */
export function useVoiceSample() {
  const {t} = useTranslation('settings');
  const {pronouncer} = useServices();

  useEffect(
    () => () => {
      void pronouncer.stop();
    },
    [pronouncer],
  );

  return async () => {
    await pronouncer.speak(SAMPLE_TEXT);
    if (pronouncer.store.getState().isUnavailable) {
      showSnackbar({message: t('voice.unavailable')});
    }
  };
}
