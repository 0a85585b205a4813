import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';

import {showSnackbar} from '@ui/overlays';
import {useServices, useSetting} from '@core/services';

/** Returns a function that speaks `text`, and with `reportsFailure` explains a missing speech engine. */
export function usePronounce() {
  const {pronouncer} = useServices();
  const {t} = useTranslation('lookup');
  return async (text: string, reportsFailure = true) => {
    await pronouncer.speak(text);
    if (reportsFailure && pronouncer.store.getState().isUnavailable) {
      showSnackbar({message: t('speechUnavailable')});
    }
  };
}

/** Speaks each new `text` if auto-pronounce is on. Only its first failure is reported. */
export function useAutoPronounce(text: string | undefined): void {
  const {pronouncer} = useServices();
  const isEnabled = useSetting('autoPronounce');
  const pronounceText = useEffectEvent(usePronounce());

  useEffect(() => {
    if (isEnabled && text) {
      void pronounceText(text, !pronouncer.store.getState().isUnavailable);
    }
  }, [isEnabled, pronouncer, text]);

  useEffect(
    () => () => {
      void pronouncer.stop();
    },
    [pronouncer],
  );
}
