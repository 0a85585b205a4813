import {MAX_DICTIONARY_ENTRIES} from '@phrasetrail/corpus';

import {createCursor, type Cursor, type ReadRange} from '../input/binaryFile';
import {assertWithinLimit} from '../limits';
import {decompressBlock, decryptKeyIndex} from './blocks';
import type {MdictHeader} from './header';

const MAX_BLOCK_COUNT = 1_000_000;

export interface BlockLocation {
  offset: number;
  compressedSize: number;
  size: number;
}

/** Reads an index whose rows end with a block's two sizes. The blocks start at `offset`. */
function listBlocks(
  index: Buffer,
  {
    offset,
    count,
    integerSize,
  }: Record<'offset' | 'count' | 'integerSize', number>,
  skipRowStart?: (cursor: Cursor) => void,
): BlockLocation[] {
  assertWithinLimit('Block count', count, MAX_BLOCK_COUNT);
  const cursor = createCursor(index);
  let endOffset = offset;
  return Array.from({length: count}, () => {
    skipRowStart?.(cursor);
    const block = {
      offset: endOffset,
      compressedSize: cursor.readInteger(integerSize),
      size: cursor.readInteger(integerSize),
    };
    endOffset += block.compressedSize;
    return block;
  });
}

/** Skips a key block's key count, first key and last key. */
function skipKeyRange(cursor: Cursor, header: MdictHeader): void {
  const skipKey = () => {
    // Only version 2 ends these keys with a NUL.
    const unitCount = header.isVersion2
      ? cursor.readInteger(2) + 1
      : cursor.readInteger(1);
    cursor.skipBytes(unitCount * header.codeUnitSize);
  };
  cursor.skipBytes(header.integerSize);
  skipKey();
  skipKey();
}

export function readKeySection(readRange: ReadRange, header: MdictHeader) {
  const {isVersion2, integerSize} = header;
  // Version 2 adds the index's decompressed size and a checksum.
  const fieldsSize = isVersion2 ? 5 * integerSize + 4 : 4 * integerSize;
  const fields = createCursor(readRange(header.endOffset, fieldsSize));
  const count = fields.readInteger(integerSize);
  const keyCount = fields.readInteger(integerSize);
  const indexContentSize = isVersion2 ? fields.readInteger(integerSize) : 0;
  const indexSize = fields.readInteger(integerSize);
  const blocksSize = fields.readInteger(integerSize);
  assertWithinLimit('Entry count', keyCount, MAX_DICTIONARY_ENTRIES);

  const indexOffset = header.endOffset + fieldsSize;
  const index = readRange(indexOffset, indexSize);
  if (isVersion2 && header.isKeyIndexEncrypted) {
    decryptKeyIndex(index);
  }
  const offset = indexOffset + indexSize;
  const keyBlocks = listBlocks(
    isVersion2 ? decompressBlock(index, indexContentSize) : index,
    {offset, count, integerSize},
    cursor => skipKeyRange(cursor, header),
  );
  return {keyCount, keyBlocks, endOffset: offset + blocksSize};
}

export function readRecordSection(
  readRange: ReadRange,
  {integerSize}: MdictHeader,
  sectionOffset: number,
): BlockLocation[] {
  const fieldsSize = 4 * integerSize;
  const fields = createCursor(readRange(sectionOffset, fieldsSize));
  const count = fields.readInteger(integerSize);
  const indexOffset = sectionOffset + fieldsSize;
  const index = readRange(indexOffset, count * 2 * integerSize);
  const offset = indexOffset + index.length;
  return listBlocks(index, {offset, count, integerSize});
}
