import type {FileKind, FilePicker} from '@core/platform';

import {writeFile} from './opfs';

const ACCEPTED_TYPES: Record<FileKind, string> = {text: '.txt,text/plain'};

function openFileDialog(kind: FileKind): Promise<File | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = ACCEPTED_TYPES[kind];
  input.hidden = true;
  document.body.append(input);
  return new Promise(resolve => {
    function handleClose() {
      input.remove();
      resolve(input.files?.[0] ?? null);
    }
    input.addEventListener('change', handleClose);
    input.addEventListener('cancel', handleClose);
    input.click();
  });
}

export const filePicker: FilePicker = {
  async pickFile(kind) {
    const file = await openFileDialog(kind);
    return (
      file && {
        name: file.name,
        size: file.size,
        copyTo: path => writeFile(path, file),
      }
    );
  },
};
