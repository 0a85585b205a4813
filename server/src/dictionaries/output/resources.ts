import type {Database} from '../../database/database';
import type {ConversionContext} from '../types';
import {detectResourceFormat} from './mediaTypes';
import type {Stylesheets} from './stylesheets';
import {type Recording, transcodeRecordings} from './transcodeRecordings';
import {type FindResource, listCandidatePaths, normalizePath} from './urls';

/** ffmpeg opens two files for each recording, and macOS allows a process 256. */
const MAX_BATCH_SIZE = 100;
const MAX_BATCH_BYTES = 4 * 1024 ** 2;

/** Stores pictures, fonts and recordings. The first file of a path is kept. */
export function createResources(
  database: Database,
  stylesheets: Stylesheets,
  context: ConversionContext,
) {
  let pendingRecordings: Recording[] = [];
  let pendingBytes = 0;
  let hasMissingFiles = false;

  function insertResource(path: string, mediaType: string, content: Buffer) {
    database.modify(
      'INSERT OR IGNORE INTO resources (path, media_type, data) VALUES (?, ?, ?)',
      [path, mediaType, content],
    );
  }

  async function flushRecordings(): Promise<void> {
    const recordings = await transcodeRecordings(pendingRecordings, context);
    for (const {path, content} of recordings) {
      insertResource(path, 'audio/mpeg', content);
    }
    pendingRecordings = [];
    pendingBytes = 0;
  }

  async function addFile(name: string, content: Buffer): Promise<void> {
    const path = normalizePath(name);
    const format = detectResourceFormat(path, content);
    if (path.endsWith('.css')) {
      stylesheets.addFile(path, content);
    } else if (format && 'mediaType' in format) {
      insertResource(path, format.mediaType, content);
    } else if (format) {
      pendingRecordings.push({path, content: Buffer.from(content), ...format});
      pendingBytes += content.length;
    }
    if (
      pendingRecordings.length >= MAX_BATCH_SIZE ||
      pendingBytes >= MAX_BATCH_BYTES
    ) {
      await flushRecordings();
    }
  }

  function createFinder(mediaTypePrefix: string): FindResource {
    return (url, baseDirectory) => {
      const paths = listCandidatePaths(url, baseDirectory);
      const storedPath = paths.find(path =>
        database
          .selectOne<{mediaType: string}>(
            'SELECT media_type AS mediaType FROM resources WHERE path = ?',
            [path],
          )
          ?.mediaType.startsWith(mediaTypePrefix),
      );
      hasMissingFiles ||= paths.length > 0 && !storedPath;
      return storedPath ?? null;
    };
  }

  return {
    addFile,
    /** Until it resolves, a recording that needs transcoding may not be found. */
    flushRecordings,
    findResource: createFinder(''),
    findRecording: createFinder('audio/'),
    hasMissingFiles: () => hasMissingFiles,
  };
}
