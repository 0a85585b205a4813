import {getExtension} from '@core/formats';
import {createShareInbox, type ShareInbox} from '@core/platform';

import {createReceivedFile, deleteStaleFiles} from './receivedFiles';
import IncomingShares, {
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

async function receiveShares(inbox: ShareInbox): Promise<never> {
  for (;;) {
    const {documents, text, title} = await IncomingShares.waitForShare();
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
}

export function createNativeShareInbox(): ShareInbox {
  const inbox = createShareInbox();
  void deleteStaleFiles();
  void receiveShares(inbox);
  return inbox;
}
