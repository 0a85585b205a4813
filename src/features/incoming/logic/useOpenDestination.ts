import {useNavigation} from '@react-navigation/native';

import {usePushScreen} from '@core/navigation';
import type {PickedFile} from '@core/platform';
import {useAccount, useServices, useSessionState} from '@core/services';

import type {Destination} from './destinations';

/** Hands a destination its files, and postpones the rest of `sharedFiles`. */
export function useOpenDestination(sharedFiles: PickedFile[]) {
  const navigation = useNavigation();
  const pushScreen = usePushScreen();
  const {shareInbox} = useServices().platform;
  const {dictionaries} = useAccount();
  const isSignedIn = useSessionState().status === 'signedIn';

  /** The server converts dictionaries. */
  function needsSignIn({name}: Destination<PickedFile>): boolean {
    return name === 'dictionary' && !isSignedIn;
  }

  function startImport({name, files}: Destination<PickedFile>): void {
    const filesHandle = shareInbox.registerFiles(files);
    switch (name) {
      case 'source':
        return pushScreen('Import', {folderId: null, filesHandle});
      case 'subtitles':
        return pushScreen('ChooseMedia', {filesHandle});
      case 'wordList':
        return pushScreen('WordLists', {filesHandle});
      case 'dictionary':
        dictionaries.importFiles(files);
        return navigation.navigate('Dictionaries');
    }
  }

  function openDestination(destination: Destination<PickedFile>): void {
    if (needsSignIn(destination)) {
      navigation.navigate('SignIn');
      shareInbox.postponeFiles(sharedFiles);
    } else {
      startImport(destination);
      shareInbox.postponeFiles(
        sharedFiles.filter(file => !destination.files.includes(file)),
      );
    }
  }

  return {needsSignIn, openDestination};
}
