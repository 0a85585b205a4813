import {throwIfAborted} from '@core/async';
import {
  assertCapacity,
  assertFileSize,
  type FileDependencies,
  getSourceDirectory,
  getSourceFilePath,
  recordDownload,
  saveDuration,
} from '@core/corpus';
import {detectMediaExtension, ImportError, readFileHeader} from '@core/formats';
import {downloadLink, getTotalBytes, type LinkPlatform} from '@core/links';

import type {TransferControls} from './types';

/** Caches the media at `url` once it has arrived whole, and keeps its SHA-256. */
export async function fetchLinkedFile(
  dependencies: FileDependencies & LinkPlatform,
  {id, url}: {id: string; url: string},
  {signal, onProgress}: TransferControls,
): Promise<void> {
  const {database, files, formats} = dependencies;
  const directory = getSourceDirectory(id);
  const path = `${directory}/download`;
  const freeBytes = await files.getFreeBytes();
  const response = await downloadLink(dependencies, {
    url,
    path,
    signal,
    assertAcceptable(_response, byteCount) {
      assertFileSize(byteCount);
      assertCapacity(freeBytes, byteCount);
    },
    onProgress: ({receivedBytes, totalBytes}) =>
      onProgress(receivedBytes, totalBytes),
  });

  const size = (await files.getSize(path)) ?? 0;
  if (
    response.statusCode !== 200 ||
    size !== (getTotalBytes(response) ?? size)
  ) {
    throw new ImportError(
      'damaged',
      `The response of ${size} bytes is partial.`,
    );
  }
  const extension = detectMediaExtension(await readFileHeader(files, path));
  const format = formats.find(candidate => candidate.extension === extension);
  if (!format) {
    throw new ImportError('damaged', 'The response has no media signature.');
  }
  const {durationSec} = await format.prepare({
    filePath: path,
    directory,
    signal,
  });
  const file = {
    name: `media.${extension}`,
    size,
    sha256: await files.computeSha256(path),
  };
  throwIfAborted(signal);
  await files.move(path, getSourceFilePath({id, file}));
  if (durationSec) {
    await saveDuration(database, id, durationSec);
  }
  await recordDownload(database, id, file);
}
