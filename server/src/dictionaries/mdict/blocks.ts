import {constants, inflateSync} from 'node:zlib';

import {assertIntact, DictionaryError} from '../dictionaryError';
import {assertWithinLimit, MAX_BUFFER_BYTES} from '../limits';
import {decompressLzo} from './lzo';
import {computeRipemd128} from './ripemd128';

/** A block starts with its compression type and the Adler-32 of its content. */
const BLOCK_HEADER_SIZE = 8;
const COMPRESSION = {none: 0, lzo: 1, zlib: 2};
const KEY_SUFFIX = Buffer.from([0x95, 0x36, 0, 0]);
const ADLER_MODULUS = 65521;

function computeAdler32(bytes: Buffer): number {
  let [low, high] = [1, 0];
  for (let index = 0; index < bytes.length; index++) {
    low = (low + (bytes[index] ?? 0)) % ADLER_MODULUS;
    high = (high + low) % ADLER_MODULUS;
  }
  return high * 0x10000 + low;
}

function inflateBlock(payload: Buffer, size: number): Buffer {
  const chunkSize = Math.max(size, constants.Z_MIN_CHUNK);
  try {
    return inflateSync(payload, {chunkSize, maxOutputLength: chunkSize});
  } catch (error) {
    throw new DictionaryError('damaged', `Block does not inflate: ${error}`);
  }
}

export function decompressBlock(block: Buffer, size: number): Buffer {
  assertWithinLimit('Decompressed block size', size, MAX_BUFFER_BYTES);
  assertIntact(block.length >= BLOCK_HEADER_SIZE, 'Block has no header');
  const type = block.readUInt32LE(0);
  let content = block.subarray(BLOCK_HEADER_SIZE);
  if (type === COMPRESSION.zlib) {
    content = inflateBlock(content, size);
  } else if (type === COMPRESSION.lzo) {
    content = decompressLzo(content, size);
  } else {
    assertIntact(type === COMPRESSION.none, `Unknown compression type ${type}`);
  }
  assertIntact(content.length === size, `Block size is not ${size}`);
  assertIntact(
    // zlib has verified its own copy of the checksum.
    type === COMPRESSION.zlib ||
      computeAdler32(content) === block.readUInt32BE(4),
    'Block has a wrong checksum',
  );
  return content;
}

/** Decrypts a key index in place. Its key derives from the block's own checksum. */
export function decryptKeyIndex(block: Buffer): void {
  const key = computeRipemd128(
    Buffer.concat([block.subarray(4, BLOCK_HEADER_SIZE), KEY_SUFFIX]),
  );
  const payload = block.subarray(BLOCK_HEADER_SIZE);
  let previousByte = 0x36;
  payload.forEach((byte, index) => {
    const swappedByte = (byte >> 4) | (byte << 4);
    payload[index] =
      swappedByte ^ previousByte ^ index ^ key.readUInt8(index % 16);
    previousByte = byte;
  });
}
