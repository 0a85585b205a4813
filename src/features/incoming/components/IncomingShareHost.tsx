import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useStore} from 'zustand';

import {useServices} from '@core/services';

import {SharedFilesSheet} from './SharedFilesSheet';
import {SharedTextOpener} from './SharedTextOpener';

/** Offers what other apps send, above whichever screen is open. */
export function IncomingShareHost() {
  const navigation = useNavigation();
  const {shareInbox} = useServices().platform;
  const {files, texts} = useStore(shareInbox.store);
  const [sharedText] = texts;

  // Postponed files return after sign-in, which remounts this host, or back on the tabs.
  useEffect(() => {
    shareInbox.resumeFiles();
    return navigation.addListener('state', ({data}) => {
      if (data.state?.index === 0) {
        shareInbox.resumeFiles();
      }
    });
  }, [navigation, shareInbox]);

  if (sharedText) {
    return <SharedTextOpener key={sharedText.text} sharedText={sharedText} />;
  }
  return files.length > 0 ? <SharedFilesSheet files={files} /> : null;
}
