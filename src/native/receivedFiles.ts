import {Platform} from 'react-native';
import {v4 as createUuid} from 'uuid';

import {type PickedFile, RECEIVED_FILES_DIRECTORY} from '@core/platform';

import {createParentDirectory, fileStore, moveIntoStore} from './fileStore';
import {getAbsolutePath, getFileUrl, parseFileUrl} from './paths';
import IncomingShares from './specs/NativeIncomingShares';

const LAUNCH_ID = createUuid();

/** iOS gives the app a copy in a directory that the system may empty at any time. */
async function retainCopy(url: string): Promise<string> {
  const path = `${RECEIVED_FILES_DIRECTORY}/${LAUNCH_ID}/${createUuid()}`;
  await moveIntoStore(parseFileUrl(url), path);
  return getFileUrl(path);
}

/** Wraps a document from the picker or from another app. */
export function createReceivedFile({
  uri,
  name,
  size,
}: Omit<PickedFile, 'copyTo'> & {uri: string}): PickedFile {
  const readableUri =
    Platform.OS === 'ios' ? retainCopy(uri) : Promise.resolve(uri);
  // `copyTo` reports the failure.
  readableUri.catch(() => {});
  return {
    name,
    size,
    async copyTo(path) {
      await createParentDirectory(path);
      await fileStore.delete(path);
      await IncomingShares.copyDocument(
        await readableUri,
        getAbsolutePath(path),
      );
    },
  };
}

/** Deletes the files that earlier launches received. */
export async function deleteStaleFiles(): Promise<void> {
  for (const name of await fileStore.listDirectory(RECEIVED_FILES_DIRECTORY)) {
    if (name !== LAUNCH_ID) {
      await fileStore.delete(`${RECEIVED_FILES_DIRECTORY}/${name}`);
    }
  }
}
