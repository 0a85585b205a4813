import {assertIntact} from '../dictionaryError';
import {createCursor, type ReadRange} from '../input/binaryFile';
import {assertWithinLimit, MAX_BUFFER_BYTES} from '../limits';
import type {ConversionContext} from '../types';
import {decompressBlock} from './blocks';
import type {MdictHeader} from './header';
import {
  type BlockLocation,
  readKeySection,
  readRecordSection,
} from './sections';

const MAX_KEY_BYTES = 65_536;

interface Key {
  text: string;
  /** Where its record starts in the concatenated record blocks. */
  offset: number;
}

function sumSizes(blocks: BlockLocation[]): number {
  return blocks.reduce((sum, {size}) => sum + size, 0);
}

function* readBlocks(readRange: ReadRange, blocks: BlockLocation[]) {
  for (const {offset, compressedSize, size} of blocks) {
    yield decompressBlock(readRange(offset, compressedSize), size);
  }
}

function* readKeys(blocks: Iterable<Buffer>, header: MdictHeader) {
  for (const block of blocks) {
    const cursor = createCursor(block);
    while (!cursor.isAtEnd()) {
      const offset = cursor.readInteger(header.integerSize);
      const bytes = cursor.readNullTerminated(header.codeUnitSize);
      assertWithinLimit('Key size', bytes.length, MAX_KEY_BYTES);
      yield {offset, text: header.decodeText(bytes)};
    }
  }
}

/** Returns a function that reads the next `size` bytes, across block boundaries. */
function createBlockReader(blocks: Iterator<Buffer>) {
  let unread: Buffer = Buffer.alloc(0);
  return (size: number): Buffer => {
    assertIntact(size >= 0, 'Record offsets are not ascending');
    assertWithinLimit('Record size', size, MAX_BUFFER_BYTES);
    const parts = [unread];
    for (let byteCount = unread.length; byteCount < size;) {
      const block = blocks.next();
      assertIntact(!block.done, 'A record ends after the last block');
      parts.push(block.value);
      byteCount += block.value.length;
    }
    const bytes = parts.length > 1 ? Buffer.concat(parts) : unread;
    unread = bytes.subarray(size);
    return bytes.subarray(0, size);
  };
}

/** Calls `onRecord` for each record of an MDX or MDD file, with one block in memory at a time. */
export async function readRecords(
  readRange: ReadRange,
  header: MdictHeader,
  context: ConversionContext,
  onRecord: (key: string, content: Buffer) => void | Promise<void>,
): Promise<void> {
  const {keyCount, keyBlocks, endOffset} = readKeySection(readRange, header);
  const recordBlocks = readRecordSection(readRange, header, endOffset);
  const recordsSize = sumSizes(recordBlocks);
  context.countExpandedBytes(sumSizes(keyBlocks) + recordsSize);

  const keys = readKeys(readBlocks(readRange, keyBlocks), header);
  const readContent = createBlockReader(readBlocks(readRange, recordBlocks));
  const mismatchMessage = `Key count differs from the declared ${keyCount}`;
  let key: Key | void = keys.next().value;
  for (let index = 0; index < keyCount; index++) {
    assertIntact(key, mismatchMessage);
    const nextKey = keys.next().value;
    const size = (nextKey?.offset ?? recordsSize) - key.offset;
    await onRecord(key.text, readContent(size));
    await context.reportProgress(index / keyCount);
    key = nextKey;
  }
  assertIntact(!key, mismatchMessage);
}
