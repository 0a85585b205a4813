import {assertIntact} from '../dictionaryError';

const END_OF_STREAM_DISTANCE = 0x4000;

/**
 * Decompresses an LZO1X stream whose content has `size` bytes. An instruction
 * copies either a run of literals, or a match and then up to three literals.
 */
export function decompressLzo(input: Buffer, size: number): Buffer {
  const output = Buffer.alloc(size);
  let inputOffset = 0;
  let outputOffset = 0;
  /** The meaning of the opcodes below 16 depends on it. */
  let lastLiteralCount = 0;

  function readByte(): number {
    const byte = input[inputOffset++];
    assertIntact(byte !== undefined, 'LZO stream is truncated');
    return byte;
  }

  /** A field of 0 continues in the next bytes, where each zero byte adds 255. */
  function readLength(opcode: number, mask: number): number {
    if (opcode & mask) {
      return opcode & mask;
    }
    let length = mask;
    let byte = readByte();
    for (; byte === 0; byte = readByte()) {
      length += 255;
    }
    return length + byte;
  }

  function copyLiterals(count: number): void {
    assertIntact(outputOffset + count <= size, 'LZO literals exceed size');
    for (let index = 0; index < count; index++) {
      output[outputOffset++] = readByte();
    }
    lastLiteralCount = count;
  }

  function copyMatch(distance: number, length: number): void {
    const end = outputOffset + length;
    assertIntact(
      distance <= outputOffset && end <= size,
      'LZO match is outside the output',
    );
    for (; outputOffset < end; outputOffset++) {
      output[outputOffset] = output[outputOffset - distance] ?? 0;
    }
  }

  if ((input[0] ?? 0) > 17) {
    copyLiterals(readByte() - 17);
  }
  while (true) {
    const opcode = readByte();
    if (opcode >= 64) {
      copyMatch((readByte() << 3) + ((opcode >> 2) & 7) + 1, (opcode >> 5) + 1);
      copyLiterals(opcode & 3);
    } else if (opcode >= 16) {
      const isFar = opcode < 32;
      const length = readLength(opcode, isFar ? 7 : 31) + 2;
      const operand = readByte() | (readByte() << 8);
      const minDistance = isFar ? 0x4000 + ((opcode & 8) << 11) : 1;
      const distance = minDistance + (operand >> 2);
      if (isFar && distance === END_OF_STREAM_DISTANCE) {
        return output.subarray(0, outputOffset);
      }
      copyMatch(distance, length);
      copyLiterals(operand & 3);
    } else if (lastLiteralCount === 0) {
      copyLiterals(readLength(opcode, 15) + 3);
    } else {
      const [minDistance, length] = lastLiteralCount > 3 ? [2049, 3] : [1, 2];
      copyMatch(minDistance + (readByte() << 2) + (opcode >> 2), length);
      copyLiterals(opcode & 3);
    }
  }
}
