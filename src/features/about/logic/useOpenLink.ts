import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';

import {showSnackbar} from '@ui/overlays';
import {useServices} from '@core/services';

/** Returns a function that opens `url`, or copies its address if no app handles it. */
export function useOpenLink() {
  const {t} = useTranslation('about');
  const {clipboard} = useServices().platform;
  return (url: string) =>
    Linking.openURL(url).catch(() => {
      clipboard.setText(url.replace(/^mailto:/, ''));
      showSnackbar({message: t('addressCopied')});
    });
}
