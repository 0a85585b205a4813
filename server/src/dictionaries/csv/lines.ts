import {TextDecoder} from '@exodus/bytes/encoding.js';

import {DictionaryError} from '../dictionaryError';
import type {ReadRange} from '../input/binaryFile';
import {detectEncoding} from '../input/decodeText';
import {assertWithinLimit, MAX_TEXT_LENGTH} from '../limits';

const SAMPLE_BYTES = 4 * 1024 ** 2;
const CHUNK_BYTES = 64 * 1024;
/** A final CR stays in the unfinished line, because the next chunk may start with its LF. */
const LINE_BREAK = /\r\n|\n|\r(?!$)/;

/** Reads a text file of `size` bytes line by line. */
export function createLineReader(readRange: ReadRange, size: number) {
  const encoding = detectEncoding(readRange(0, Math.min(size, SAMPLE_BYTES)));
  let offset = 0;

  function* readChunks() {
    const decoder = new TextDecoder(encoding, {fatal: true});
    for (offset = 0; offset < size;) {
      const bytes = readRange(offset, Math.min(size - offset, CHUNK_BYTES));
      offset += bytes.length;
      try {
        yield decoder.decode(bytes, {stream: offset < size});
      } catch {
        throw new DictionaryError(
          bytes.includes(0) ? 'notText' : 'unknownEncoding',
          `File is not valid ${encoding} before offset ${offset}`,
        );
      }
    }
  }

  /** Each call starts at the first line. */
  function* readLines() {
    let unfinishedLine = '';
    for (const chunk of readChunks()) {
      if (chunk.includes('\0')) {
        throw new DictionaryError('notText', 'File has NUL characters');
      }
      const lines = (unfinishedLine + chunk).split(LINE_BREAK);
      unfinishedLine = lines.pop() ?? '';
      assertWithinLimit('Line length', unfinishedLine.length, MAX_TEXT_LENGTH);
      yield* lines;
    }
    yield unfinishedLine.trimEnd();
  }

  return {readLines, getProgress: () => offset / size};
}
