import {unlink} from '@dr.pogodin/react-native-fs';
import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';

import {createLatchedEvent} from '@core/async';
import type {FileKind, FilePicker, PickedFile} from '@core/platform';

import {fileStore, moveIntoStore} from './fileStore';
import {parseFileUrl, splitPath} from './paths';

/** `fallbackName` is for an Android provider that reports no name. */
const FILE_KINDS: Record<FileKind, {type: string[]; fallbackName: string}> = {
  // A subtitle file is a text too, and neither platform labels it as one.
  text: {type: [types.allFiles], fallbackName: 'Text.txt'},
  // Android providers label an EPUB as a ZIP, as binary data or as nothing.
  epub: {type: [types.allFiles], fallbackName: 'Book.epub'},
  // iOS has no type for Matroska or for the subtitles that are picked with a video.
  media: {type: [types.allFiles], fallbackName: 'Video.mp4'},
  // Neither platform has a type for MDX or StarDict.
  dictionary: {type: [types.allFiles], fallbackName: 'Dictionary.mdx'},
  pdf: {type: [types.pdf], fallbackName: 'Document.pdf'},
  // Neither platform has a type for ASS or LRC.
  subtitles: {type: [types.allFiles], fallbackName: 'Subtitles.srt'},
  // Android providers give a CSV file any of several types.
  wordList: {type: [types.allFiles], fallbackName: 'Words.csv'},
};

/** The library passes on only the system's message, which iOS writes in the app's language. */
const ACCESS_DENIED_MESSAGE =
  /permission|not permitted|has no access|EACCES|EPERM|权限/i;

const denialEvent = createLatchedEvent();

function reportIfDenied(errorMessage: string): void {
  if (ACCESS_DENIED_MESSAGE.test(errorMessage)) {
    denialEvent.emit();
  }
}

async function copyDocument(
  document: DocumentPickerResponse,
  path: string,
): Promise<void> {
  const [copy] = await keepLocalCopy({
    files: [{uri: document.uri, fileName: 'document'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    // Android reports a copy of 0 bytes as an error.
    if (document.size === 0) {
      return fileStore.writeText(path, '');
    }
    reportIfDenied(copy.copyError);
    throw new Error(
      `Cannot copy the picked file to ${path}: ${copy.copyError}`,
    );
  }

  const copyPath = parseFileUrl(copy.localUri);
  try {
    await moveIntoStore(copyPath, path);
  } finally {
    // keepLocalCopy creates a directory for each call.
    await unlink(splitPath(copyPath).directory);
  }
}

async function pickDocuments(
  kind: FileKind,
  options: {allowMultiSelection: boolean},
): Promise<PickedFile[]> {
  const {type, fallbackName} = FILE_KINDS[kind];
  try {
    const documents = await pick({mode: 'import', type, ...options});
    return documents.map(document => ({
      name: document.name ?? fallbackName,
      size: document.size ?? null,
      copyTo: path => copyDocument(document, path),
    }));
  } catch (error) {
    if (isErrorWithCode(error)) {
      if (error.code === errorCodes.OPERATION_CANCELED) {
        return [];
      }
      reportIfDenied(error.message);
    }
    throw error;
  }
}

export const filePicker: FilePicker = {
  async pickFile(kind) {
    const [file] = await pickDocuments(kind, {allowMultiSelection: false});
    return file ?? null;
  },
  pickFiles: kind => pickDocuments(kind, {allowMultiSelection: true}),
  subscribeToDenials: denialEvent.subscribe,
};
