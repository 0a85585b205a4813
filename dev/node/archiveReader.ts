import {openAsBlob} from 'node:fs';
import {mkdir, open} from 'node:fs/promises';
import {dirname, join} from 'node:path';

import type {ArchiveReader} from '@core/platform';

import {createArchiveReader} from '../shared/archiveReader';

export function createNodeArchiveReader(
  documentDirectory: string,
): ArchiveReader {
  return createArchiveReader({
    openBlob: path => openAsBlob(join(documentDirectory, path)),
    async openWritableFile(path) {
      const filePath = join(documentDirectory, path);
      await mkdir(dirname(filePath), {recursive: true});
      return open(filePath, 'w');
    },
  });
}
