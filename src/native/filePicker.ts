import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';

import {createLatchedEvent} from '@core/async';
import type {FileKind, FilePicker, PickedFile} from '@core/platform';

import {isAccessDenied} from './isAccessDenied';
import {createReceivedFile} from './receivedFiles';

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

const denialEvent = createLatchedEvent();

function reportIfDenied(error: Error): void {
  if (isAccessDenied(error)) {
    denialEvent.emit();
  }
}

function withDenialReport(file: PickedFile): PickedFile {
  return {
    ...file,
    copyTo: path =>
      file.copyTo(path).catch((error: Error) => {
        reportIfDenied(error);
        throw error;
      }),
  };
}

async function pickDocuments(
  kind: FileKind,
  options: {allowMultiSelection: boolean},
): Promise<PickedFile[]> {
  const {type, fallbackName} = FILE_KINDS[kind];
  try {
    const documents = await pick({mode: 'import', type, ...options});
    return documents
      .map(({uri, name, size}) =>
        createReceivedFile({
          uri,
          name: name ?? fallbackName,
          size: size ?? null,
        }),
      )
      .map(withDenialReport);
  } catch (error) {
    if (isErrorWithCode(error)) {
      if (error.code === errorCodes.OPERATION_CANCELED) {
        return [];
      }
      reportIfDenied(error);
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
