import {assertTextSize, decodeText} from '@core/formats';
import type {FileStore, PickedFile} from '@core/platform';

import {copyPickedFile} from './restoreFile';

/** Decodes `file` through a copy at `temporaryPath`, which it deletes afterwards. */
export async function readPickedText(
  files: FileStore,
  file: PickedFile,
  temporaryPath: string,
): Promise<string> {
  assertTextSize(file.size ?? 0);
  try {
    assertTextSize(await copyPickedFile(files, file, temporaryPath));
    return decodeText(await files.readBytes(temporaryPath));
  } finally {
    await files.delete(temporaryPath);
  }
}
