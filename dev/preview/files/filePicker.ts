import type {FileKind, FilePicker, PickedFile} from '@core/platform';

import {writeFile} from './opfs';

const ACCEPTED_TYPES: Record<FileKind, string> = {
  text: '.txt,text/plain,.srt,.vtt,.ass,.ssa,.lrc',
  epub: '.epub,application/epub+zip',
  media: 'video/*,audio/*,.mkv,.srt,.vtt,.ass,.ssa,.lrc',
  dictionary: '',
  pdf: '.pdf,application/pdf',
  subtitles: '.srt,.vtt,.ass,.ssa,.lrc,.json,.txt',
  wordList: '.csv,.tsv,.txt,.xml',
};

export function createPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    size: file.size,
    copyTo: path => writeFile(path, file),
  };
}

function openFileDialog(
  kind: FileKind,
  {multiple}: {multiple: boolean},
): Promise<PickedFile[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = ACCEPTED_TYPES[kind];
  input.multiple = multiple;
  input.hidden = true;
  document.body.append(input);
  return new Promise(resolve => {
    function handleClose() {
      input.remove();
      resolve(Array.from(input.files ?? [], createPickedFile));
    }
    input.addEventListener('change', handleClose);
    input.addEventListener('cancel', handleClose);
    input.click();
  });
}

export const filePicker: FilePicker = {
  pickFile: async kind =>
    (await openFileDialog(kind, {multiple: false}))[0] ?? null,
  pickFiles: kind => openFileDialog(kind, {multiple: true}),
  // A browser grants access to each file that the learner picks.
  subscribeToDenials: () => () => undefined,
};
