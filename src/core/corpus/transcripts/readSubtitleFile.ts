import {ChineseOnlyError, parseSubtitles} from '@core/formats';
import type {FileStore, PickedFile} from '@core/platform';

import {readPickedText} from '../importing/readPickedText';
import {getSourceDirectory} from '../sources/paths';

export interface Subtitles {
  fileName: string;
  /** The input of `attachSubtitles`. */
  text: string;
  /** 0 if the file is only Chinese. */
  sentenceCount: number;
}

async function countSentences(text: string): Promise<number> {
  try {
    return (await parseSubtitles(text)).sentences.length;
  } catch (error) {
    if (error instanceof ChineseOnlyError) {
      return 0;
    }
    throw error;
  }
}

/** Reads and validates a picked file, without changing the Source. */
export async function readSubtitleFile(
  files: FileStore,
  sourceId: string,
  file: PickedFile,
): Promise<Subtitles> {
  const path = `${getSourceDirectory(sourceId)}/pickedSubtitles`;
  const text = await readPickedText(files, file, path);
  return {fileName: file.name, text, sentenceCount: await countSentences(text)};
}
