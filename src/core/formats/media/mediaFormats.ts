import type {FileStore} from '@core/platform';

import {readAudioDuration} from '../epub/audio/audioDuration';
import {readFileHeader} from '../fileHeader';
import {ImportError} from '../importError';
import type {SourceFormat} from '../sourceFormat';
import {
  detectMediaExtension,
  MATROSKA_EXTENSION,
  MEDIA_EXTENSIONS,
} from './containers';
import {inspectMatroska} from './matroska';
import {inspectMp4} from './mp4';

/** `path` can hold only the start of a file of `size` bytes. Resolves with null if the headers do not tell. */
export async function readDurationSec(
  files: FileStore,
  path: string,
  size: number,
): Promise<number | null> {
  const durationMs = await readAudioDuration(size, (offset, length) =>
    files.readBytes(path, {offset, length}),
  );
  return durationMs && Math.floor(durationMs / 1000);
}

async function detectVideo(
  files: FileStore,
  path: string,
  extension: string,
): Promise<boolean> {
  switch (extension) {
    case MATROSKA_EXTENSION:
      return (await inspectMatroska(files, path)).hasVideo;
    case 'm4a':
    case 'mov':
    case 'mp4':
      // The video track of an M4A file holds chapter pictures.
      return (await inspectMp4(files, path)).hasVideo && extension !== 'm4a';
    default:
      return false;
  }
}

export function createMediaFormats(files: FileStore): SourceFormat[] {
  return MEDIA_EXTENSIONS.map(extension => ({
    extension,
    matches: header => detectMediaExtension(header) === extension,
    async prepare({filePath}) {
      if (!detectMediaExtension(await readFileHeader(files, filePath))) {
        throw new ImportError(
          'damaged',
          `The file has no ${extension} signature.`,
        );
      }
      const size = (await files.getSize(filePath)) ?? 0;
      return {
        type: (await detectVideo(files, filePath, extension))
          ? 'video'
          : 'podcast',
        durationSec: await readDurationSec(files, filePath, size),
      };
    },
  }));
}
