import {closeSync, openSync, readFileSync, readSync} from 'node:fs';

import {assertIntact, DictionaryError} from '../dictionaryError';
import {assertWithinLimit, MAX_BUFFER_BYTES} from '../limits';
import type {InputFile} from '../types';

export type ReadRange = (offset: number, size: number) => Buffer;

export function readWholeFile(
  {name, path, size}: InputFile,
  maxBytes = MAX_BUFFER_BYTES,
): Buffer {
  assertWithinLimit(`Size of ${name}`, size, maxBytes);
  return readFileSync(path);
}

/** Keeps `file` open while `work` reads ranges of it. */
export async function withOpenFile<Result>(
  file: InputFile,
  work: (readRange: ReadRange) => Promise<Result>,
): Promise<Result> {
  const descriptor = openSync(file.path, 'r');
  try {
    return await work((offset, size) => {
      if (offset + size > file.size) {
        throw new DictionaryError(
          'damaged',
          `${file.name} ends before offset ${offset + size}`,
        );
      }
      assertWithinLimit('Block size', size, MAX_BUFFER_BYTES);
      const bytes = Buffer.allocUnsafe(size);
      return bytes.subarray(0, readSync(descriptor, bytes, 0, size, offset));
    });
  } finally {
    closeSync(descriptor);
  }
}

export type Cursor = ReturnType<typeof createCursor>;

/** Reads consecutive fields of `bytes`. */
export function createCursor(bytes: Buffer) {
  let offset = 0;

  /** Returns the offset of the skipped bytes. */
  function skipBytes(size: number): number {
    assertIntact(offset + size <= bytes.length, 'A field is truncated');
    offset += size;
    return offset - size;
  }

  const readBytes = (size: number) => bytes.subarray(skipBytes(size), offset);

  return {
    skipBytes,
    readBytes,
    getOffset: () => offset,
    isAtEnd: () => offset === bytes.length,
    readRemainder: () => readBytes(bytes.length - offset),
    /** Reads an unsigned big-endian integer of `size` bytes. */
    readInteger: (size: number) =>
      size === 8
        ? Number(bytes.readBigUInt64BE(skipBytes(size)))
        : bytes.readUIntBE(skipBytes(size), size),
    /** Reads up to a NUL of `unitSize` bytes, and skips it. */
    readNullTerminated(unitSize = 1): Buffer {
      let end = offset;
      while (bytes[end] || bytes[end + unitSize - 1]) {
        end += unitSize;
      }
      return bytes.subarray(skipBytes(end + unitSize - offset), end);
    },
  };
}
