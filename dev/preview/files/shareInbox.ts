import {createShareInbox, type ShareInbox} from '@core/platform';

import {createPickedFile} from './filePicker';

/** Files or text that are dropped on the page stand for a share from another app. */
export function createDropInbox(): ShareInbox {
  const inbox = createShareInbox();
  window.addEventListener('dragover', event => event.preventDefault());
  window.addEventListener('drop', event => {
    event.preventDefault();
    const files = Array.from(event.dataTransfer?.files ?? [], createPickedFile);
    const text = event.dataTransfer?.getData('text/plain');
    if (files.length > 0) {
      inbox.addFiles(files);
    } else if (text) {
      inbox.addText({text, title: ''});
    }
  });
  return inbox;
}
