import type {Platform} from '@core/platform';

import type {SourceFormat} from '../sourceFormat';
import {hasNarration} from './audio/overlays';
import {createBookFiles} from './bookFiles';
import {findCoverPath} from './cover';
import {readPackage} from './epubPackage';
import {parseEpub} from './parseEpub';
import {assertNoDrm, unpackEpub} from './unpackEpub';

const ZIP_SIGNATURE = 'PK\x03\x04';

/** Returns the directory that holds the unpacked book of a Source. */
export function getBookDirectory(sourceDirectory: string): string {
  return `${sourceDirectory}/book`;
}

export function createEpubFormat(
  platform: Pick<Platform, 'archives' | 'files'>,
): Required<SourceFormat> {
  const {files} = platform;
  return {
    extension: 'epub',
    // Many books do not store `mimetype` first, as the standard requires.
    matches: header => header.startsWith(ZIP_SIGNATURE),
    async prepare({filePath, directory: sourceDirectory, signal, onProgress}) {
      const directory = getBookDirectory(sourceDirectory);
      await unpackEpub(platform, {
        path: filePath,
        directory,
        signal,
        onProgress,
      });
      const book = createBookFiles(files, directory, signal);
      await assertNoDrm(book);
      const epubPackage = await readPackage(book);
      const {title, author, spine} = epubPackage;
      const coverPath = await findCoverPath(book, epubPackage);
      return {
        type: (await hasNarration(book, spine)) ? 'audiobook' : 'epub',
        title,
        author,
        coverPath: coverPath && `${directory}/${coverPath}`,
      };
    },
    loadDocument: ({directory, signal, onProgress}) =>
      parseEpub(
        createBookFiles(files, getBookDirectory(directory), signal),
        onProgress,
      ),
  };
}
