import {decodeText} from './decodeText';
import {getExtension} from './fileName';
import {ImportError} from './importError';
import {assertTextSize} from './limits';
import type {ParsedDocument} from './parsedDocument';
import {parseText} from './plainText/parseText';
import {parseSubtitles} from './subtitles/parseSubtitles';
import {hasSubtitleExtension} from './subtitles/subtitleFormat';

const TEXT_EXTENSIONS = ['txt', 'text', ''];

export function assertTextExtension(fileName: string): void {
  const extension = getExtension(fileName);
  if (!TEXT_EXTENSIONS.includes(extension) && !hasSubtitleExtension(fileName)) {
    throw new ImportError(
      'unsupportedFormat',
      `The file extension ".${extension}" is not supported.`,
    );
  }
}

/** Parses a text or subtitle file. Rejects with an `ImportError` for bad input. */
export async function parseFile(
  fileName: string,
  bytes: Uint8Array,
  signal?: AbortSignal,
): Promise<ParsedDocument> {
  assertTextExtension(fileName);
  assertTextSize(bytes.length);
  const text = decodeText(bytes);
  return hasSubtitleExtension(fileName)
    ? parseSubtitles(text, {fileName, signal})
    : parseText(text, {fileName, signal});
}
