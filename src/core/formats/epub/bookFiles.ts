import {TextDecoder} from '@exodus/bytes/encoding.js';
import {Parser} from 'htmlparser2';

import {createTimeSlicer} from '@core/async';
import type {FileStore} from '@core/platform';

import {ImportError} from '../importError';
import {MAX_TEXT_BYTES} from '../limits';
import {
  createDocumentBuilder,
  type MarkupDocument,
  type TextScope,
} from './elements';
import {assertBookLimit, MAX_TOTAL_MARKUP_BYTES} from './limits';
import {
  createMarkupParser,
  getMarkupEncoding,
  normalizeLineEndings,
} from './markup';

/** The most that one native call returns, because JavaScript decodes it from base64. */
const READ_BYTES = 256 * 1024;
/** The most that is decoded and parsed without yielding. */
const PARSE_BYTES = 4 * 1024;

export type BookFiles = ReturnType<typeof createBookFiles>;

type Decoder = InstanceType<typeof TextDecoder>;

function decodeChunk(decoder: Decoder, chunk: Uint8Array, path: string) {
  try {
    return decoder.decode(chunk, {stream: true});
  } catch {
    throw new ImportError(
      'unknownEncoding',
      `The file "${path}" is not valid ${decoder.encoding}.`,
    );
  }
}

/** Reads an unpacked book in short steps. Each `path` is a result of `resolveHref`. */
export function createBookFiles(
  files: FileStore,
  bookDirectory: string,
  signal?: AbortSignal,
) {
  const yieldIfDue = createTimeSlicer(signal);
  let totalMarkupBytes = 0;

  const getSize = (path: string) => files.getSize(`${bookDirectory}/${path}`);
  const readRange = (path: string, offset: number, length: number) =>
    files.readBytes(`${bookDirectory}/${path}`, {offset, length});

  async function getMarkupSize(path: string): Promise<number> {
    const size = await getSize(path);
    if (size === null) {
      throw new ImportError('damaged', `The book has no file "${path}".`);
    }
    totalMarkupBytes += size;
    assertBookLimit(`The size of "${path}"`, size, MAX_TEXT_BYTES);
    assertBookLimit(
      'The markup size',
      totalMarkupBytes,
      MAX_TOTAL_MARKUP_BYTES,
    );
    return size;
  }

  async function streamText(
    path: string,
    decoderOptions: {fatal: boolean},
    onText: (text: string) => void,
  ) {
    const size = await getMarkupSize(path);
    let decoder: Decoder | undefined;
    let isAfterCarriageReturn = false;
    for (let offset = 0; offset < size; offset += READ_BYTES) {
      const length = Math.min(READ_BYTES, size - offset);
      const bytes = await readRange(path, offset, length);
      decoder ??= new TextDecoder(getMarkupEncoding(bytes), decoderOptions);
      for (let start = 0; start < bytes.length; start += PARSE_BYTES) {
        const chunk = bytes.subarray(start, start + PARSE_BYTES);
        const text = decodeChunk(decoder, chunk, path);
        const isSplitCrlf = isAfterCarriageReturn && text.startsWith('\n');
        onText(normalizeLineEndings(isSplitCrlf ? text.slice(1) : text));
        isAfterCarriageReturn = text.endsWith('\r');
        await yieldIfDue();
      }
    }
  }

  async function runParser(path: string, parser: Parser) {
    await streamText(path, {fatal: true}, text => parser.write(text));
    parser.end();
  }

  return {
    yieldIfDue,
    getSize,
    readRange,
    writeBase64: (path: string, base64: string) =>
      files.writeBase64(`${bookDirectory}/${path}`, base64),
    hasFile: async (path: string) => (await getSize(path)) !== null,
    /** Replaces invalid bytes, so it is for files whose text is not displayed. */
    async readText(path: string): Promise<string> {
      const chunks: string[] = [];
      await streamText(path, {fatal: false}, text => chunks.push(text));
      return chunks.join('');
    },
    async readXhtml(
      path: string,
      textScope: TextScope = 'body',
    ): Promise<MarkupDocument> {
      const {handler, getDocument} = createDocumentBuilder(path, textScope);
      await runParser(path, createMarkupParser(handler));
      return getDocument();
    },
    async readXml(path: string): Promise<MarkupDocument> {
      const {handler, getDocument} = createDocumentBuilder(path, 'all');
      const parser = new Parser(
        {
          onopentag: handler.onOpenTag,
          ontext: handler.onText,
          onclosetag: handler.onCloseTag,
        },
        {xmlMode: true, lowerCaseTags: true, lowerCaseAttributeNames: true},
      );
      await runParser(path, parser);
      return getDocument();
    },
  };
}
