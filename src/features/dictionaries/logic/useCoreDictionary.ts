import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {useServices} from '@core/services';

/** The built-in dictionary's download state, with its label. */
export function useCoreDictionary() {
  const {t} = useTranslation('dictionaries');
  const state = useStore(useServices().coreLexicon.store);
  const progress = state.status === 'downloading' ? state.progress : 0;
  const percent = Math.floor(progress * 100);
  return {state, label: t(`core.state.${state.status}`, {percent})};
}
