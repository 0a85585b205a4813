import {
  type ArchiveEntry,
  CorruptArchiveError,
  type ExtractRequest,
  type Platform,
} from '@core/platform';

import {ImportError} from '../importError';
import type {BookFiles} from './bookFiles';
import {CONTAINER_PATH} from './epubPackage';
import {resolveHref} from './href';
import {assertBookLimit, MAX_ENTRY_COUNT, MAX_UNPACKED_BYTES} from './limits';

const ENCRYPTION_PATH = 'META-INF/encryption.xml';
const FONT_OBFUSCATION_ALGORITHMS = [
  'http://www.idpf.org/2008/embedding',
  'http://ns.adobe.com/pdf/enc#RC',
];
/** An absolute path, or one with a ".." segment. */
const ESCAPING_PATH = /^(?:[a-z]:)?[/\\]|(?:^|[/\\])\.\.(?:[/\\]|$)/i;

function assertBookEntries(entries: ArchiveEntry[], freeBytes: number): void {
  if (!entries.some(({path}) => path === CONTAINER_PATH)) {
    const hasPackage = entries.some(({path}) => path.endsWith('.opf'));
    throw new ImportError(
      hasPackage ? 'damaged' : 'unsupportedFormat',
      `The ZIP archive has no ${CONTAINER_PATH}.`,
    );
  }
  assertBookLimit('The entry count', entries.length, MAX_ENTRY_COUNT);
  let unpackedBytes = 0;
  for (const {path, size, isEncrypted} of entries) {
    if (ESCAPING_PATH.test(path)) {
      throw new ImportError(
        'damaged',
        `The entry "${path}" is outside the book.`,
      );
    }
    if (isEncrypted) {
      throw new ImportError(
        'drmProtected',
        `The entry "${path}" has a password.`,
      );
    }
    unpackedBytes += size;
  }
  assertBookLimit('The unpacked size', unpackedBytes, MAX_UNPACKED_BYTES);
  if (unpackedBytes > freeBytes) {
    throw new ImportError(
      'diskFull',
      `The book needs ${unpackedBytes} bytes, and ${freeBytes} are free.`,
    );
  }
}

/** Checks the archive's entries, then replaces `request.directory` with them. */
export async function unpackEpub(
  {archives, files}: Pick<Platform, 'archives' | 'files'>,
  request: ExtractRequest,
): Promise<void> {
  try {
    const entries = await archives.listEntries(request.path);
    await files.delete(request.directory);
    assertBookEntries(entries, await files.getFreeBytes());
    await archives.extract(request);
  } catch (error) {
    throw error instanceof CorruptArchiveError
      ? new ImportError('damaged', error.message)
      : error;
  }
}

/** Some unprotected books list a file that they do not contain, so only existing files count. */
export async function assertNoDrm(book: BookFiles): Promise<void> {
  if (!(await book.hasFile(ENCRYPTION_PATH))) {
    return;
  }
  const {elements} = await book.readXml(ENCRYPTION_PATH);
  let algorithm = '';
  for (const {name, attributes, parent} of elements) {
    if (name === 'encrypteddata') {
      algorithm = '';
    } else if (
      name === 'encryptionmethod' &&
      parent?.name === 'encrypteddata'
    ) {
      algorithm = attributes.algorithm ?? '';
    } else if (
      name === 'cipherreference' &&
      !FONT_OBFUSCATION_ALGORITHMS.includes(algorithm)
    ) {
      const path = resolveHref('', attributes.uri)?.path;
      if (path && (await book.hasFile(path))) {
        throw new ImportError(
          'drmProtected',
          `The file "${path}" is encrypted with "${algorithm}".`,
        );
      }
    }
  }
}
