import {TextDecoder} from '@exodus/bytes/encoding.js';

import {createTimeSlicer} from '@core/async';
import type {FileStore} from '@core/platform';

import {getMarkupEncoding} from '../epub/markup';
import {assertFeedLimit} from './limits';

const CHUNK_BYTES = 32 * 1024;

export interface MarkupFile {
  files: FileStore;
  path: string;
  signal?: AbortSignal;
}

/** Decodes the file in the encoding that it declares, one chunk at a time. */
export async function streamMarkup(
  {files, path, signal}: MarkupFile,
  onChunk: (text: string) => void,
): Promise<void> {
  const size = (await files.getSize(path)) ?? 0;
  assertFeedLimit('byteCount', size);
  const yieldIfDue = createTimeSlicer(signal);
  let decoder: InstanceType<typeof TextDecoder> | undefined;
  for (let offset = 0; offset < size; offset += CHUNK_BYTES) {
    const bytes = await files.readBytes(path, {offset, length: CHUNK_BYTES});
    decoder ??= new TextDecoder(getMarkupEncoding(bytes));
    onChunk(decoder.decode(bytes, {stream: true}));
    await yieldIfDue();
  }
}
