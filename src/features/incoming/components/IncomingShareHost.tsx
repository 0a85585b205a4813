import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {showSnackbar} from '@ui/overlays';
import {useServices} from '@core/services';

import {SharedFilesSheet} from './SharedFilesSheet';
import {SharedTextOpener} from './SharedTextOpener';

interface Props {
  hasAccount: boolean;
  /** False until the navigator has the import screens. */
  canImport: boolean;
}

/** Offers what other apps send, above whichever screen is open. */
export function IncomingShareHost({hasAccount, canImport}: Props) {
  const {t} = useTranslation('incoming');
  const navigation = useNavigation();
  const {shareInbox} = useServices().platform;
  const {files, texts} = useStore(shareInbox.store);
  const [sharedText] = texts;
  const itemCount = files.length + texts.length;

  useEffect(() => {
    if (!hasAccount && itemCount > 0) {
      showSnackbar({message: t('signInFirst')});
    }
  }, [hasAccount, itemCount, t]);

  // Postponed files return after sign-in, which remounts this host, or back on the tabs.
  useEffect(() => {
    shareInbox.resumeFiles();
    return navigation.addListener('state', ({data}) => {
      if (data.state?.index === 0) {
        shareInbox.resumeFiles();
      }
    });
  }, [navigation, shareInbox]);

  if (!canImport) {
    return null;
  }
  if (sharedText) {
    return <SharedTextOpener key={sharedText.text} sharedText={sharedText} />;
  }
  return files.length > 0 ? <SharedFilesSheet files={files} /> : null;
}
