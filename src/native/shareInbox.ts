import {getExtension} from '@core/formats';
import {createShareInbox, type ShareInbox} from '@core/platform';

import {createReceivedFile, deleteStaleFiles} from './receivedFiles';
import IncomingShares, {
  type Share,
  type SharedDocument,
} from './specs/NativeIncomingShares';

/** Android's extension for application/octet-stream. */
const UNKNOWN_TYPE_EXTENSION = 'bin';

function getFileName({name, typeExtension}: SharedDocument): string {
  const isTypeKnown = typeExtension && typeExtension !== UNKNOWN_TYPE_EXTENSION;
  return getExtension(name) === '' && isTypeKnown
    ? `${name}.${typeExtension}`
    : name;
}

function addShare(inbox: ShareInbox, {documents, text, title}: Share): void {
  // Text that accompanies a file is the sending app's caption.
  if (documents.length > 0) {
    inbox.addFiles(
      documents.map(document =>
        createReceivedFile({...document, name: getFileName(document)}),
      ),
    );
  } else if (text.trim() !== '') {
    inbox.addText({text, title});
  }
}

async function receiveShares(inbox: ShareInbox): Promise<never> {
  for (;;) {
    // Android rejects for an intent whose extras it cannot read. Later shares still arrive.
    await IncomingShares.waitForShare().then(
      share => addShare(inbox, share),
      console.error,
    );
  }
}

export function createNativeShareInbox(): ShareInbox {
  const inbox = createShareInbox();
  void deleteStaleFiles();
  void receiveShares(inbox);
  return inbox;
}
