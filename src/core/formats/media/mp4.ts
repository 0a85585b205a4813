import type {FileStore} from '@core/platform';

import {ImportError} from '../importError';

/** A fragmented file has two boxes for each fragment, and its `moov` comes first. */
const MAX_BOX_COUNT = 64;
const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
const HANDLER_TYPE_OFFSET = 8;

/** `start` and `end` are the file offsets of the box's content. */
interface Box {
  type: string;
  start: number;
  end: number;
}

type RangeReader = (offset: number, length: number) => Promise<Uint8Array>;

async function readBox(
  readRange: RangeReader,
  offset: number,
  parent: Box,
): Promise<Box> {
  const bytes = new Uint8Array(LARGE_HEADER_BYTES);
  bytes.set(await readRange(offset, LARGE_HEADER_BYTES));
  const view = new DataView(bytes.buffer);
  const type = String.fromCharCode(...bytes.subarray(4, HEADER_BYTES));
  const size = view.getUint32(0);
  // The size 1 announces a 64-bit size, and 0 means the rest of the file.
  if (size === 1) {
    const largeSize = view.getUint32(8) * 2 ** 32 + view.getUint32(12);
    return {type, start: offset + LARGE_HEADER_BYTES, end: offset + largeSize};
  }
  return {
    type,
    start: offset + HEADER_BYTES,
    end: size === 0 ? parent.end : offset + size,
  };
}

async function listChildren(
  readRange: RangeReader,
  parent: Box,
): Promise<Box[]> {
  const boxes: Box[] = [];
  let offset = parent.start;
  while (offset + HEADER_BYTES <= parent.end && boxes.length < MAX_BOX_COUNT) {
    const box = await readBox(readRange, offset, parent);
    boxes.push(box);
    offset = box.end;
  }
  return boxes;
}

async function findChild(readRange: RangeReader, parent: Box, type: string) {
  return (await listChildren(readRange, parent)).find(box => box.type === type);
}

async function isVideoTrack(
  readRange: RangeReader,
  track: Box,
): Promise<boolean> {
  const media = await findChild(readRange, track, 'mdia');
  const handler = media && (await findChild(readRange, media, 'hdlr'));
  if (!handler) {
    return false;
  }
  const handlerType = await readRange(handler.start + HANDLER_TYPE_OFFSET, 4);
  return String.fromCharCode(...handlerType) === 'vide';
}

/** Rejects an incomplete MP4 or QuickTime file as `damaged`. */
export async function inspectMp4(
  files: FileStore,
  path: string,
): Promise<{hasVideo: boolean}> {
  const size = (await files.getSize(path)) ?? 0;
  const readRange: RangeReader = async (offset, length) =>
    offset < size ? files.readBytes(path, {offset, length}) : new Uint8Array();
  const boxes = await listChildren(readRange, {type: '', start: 0, end: size});
  const movie = boxes.find(({type}) => type === 'moov');
  // Other bytes after the last box, such as a camera's trailer, do no harm.
  const isTruncated = boxes.some(
    ({type, end}) => end > size && (type === 'moov' || type === 'mdat'),
  );
  if (!movie || isTruncated) {
    throw new ImportError(
      'damaged',
      'The moov or mdat box is missing or ends after the file.',
    );
  }
  for (const box of await listChildren(readRange, movie)) {
    if (box.type === 'trak' && (await isVideoTrack(readRange, box))) {
      return {hasVideo: true};
    }
  }
  return {hasVideo: false};
}
