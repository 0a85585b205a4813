import {createReadStream, createWriteStream} from 'node:fs';
import type {Readable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import {crc32, createGunzip} from 'node:zlib';

import yauzl, {type Entry, type ZipFile} from 'yauzl';

import {assertIntact, DictionaryError} from '../dictionaryError';
import {assertWithinLimit, MAX_ARCHIVE_FILES} from '../limits';
import {runStages} from '../progress';
import type {ConversionContext, InputFile} from '../types';
import {decodeText} from './decodeText';

const CHUNK_BYTES = 1024 ** 2;
/** Directories, and the metadata that macOS adds under the name of each file. */
const IGNORED_NAME = /\/$|(^|\/)(__MACOSX\/|\._)/;

/** Neither zlib nor yauzl has an error class, so an error with no other cause is the archive's. */
function mapArchiveError(error: unknown, {name}: InputFile): unknown {
  const isArchiveError =
    error instanceof Error &&
    !(error instanceof DictionaryError) &&
    !('syscall' in error) &&
    error.name !== 'AbortError';
  return isArchiveError
    ? new DictionaryError('damaged', `${name}: ${error.message}`)
    : error;
}

async function writeTemporaryFile(
  content: Readable,
  context: ConversionContext,
  onChunk: (chunk: Buffer, totalSize: number) => Promise<void>,
) {
  const path = context.createTemporaryPath();
  let size = 0;
  async function* observeChunks() {
    for await (const chunk of content) {
      size += chunk.length;
      await onChunk(chunk, size);
      yield chunk;
    }
  }
  await pipeline(observeChunks, createWriteStream(path));
  return {path, size};
}

/** Decompresses a gzip or dictzip file, and returns any other file as it is. */
export async function decompressFile(
  file: InputFile,
  context: ConversionContext,
): Promise<InputFile> {
  if (!/\.[dg]z$/i.test(file.name)) {
    return file;
  }
  const gunzip = createGunzip({chunkSize: CHUNK_BYTES});
  const input = createReadStream(file.path);
  input.on('error', error => gunzip.destroy(error)).pipe(gunzip);
  try {
    const output = await writeTemporaryFile(gunzip, context, chunk => {
      context.countExpandedBytes(chunk.length);
      return context.reportProgress(input.bytesRead / file.size);
    });
    return {name: file.name, ...output};
  } catch (error) {
    throw mapArchiveError(error, file);
  } finally {
    input.destroy();
  }
}

/** yauzl fails a stream that exceeds its declared size, so the declared sizes can be trusted. */
async function listMembers(zip: ZipFile, context: ConversionContext) {
  assertWithinLimit('ZIP file count', zip.entryCount, MAX_ARCHIVE_FILES);
  const members: {name: string; entry: Entry}[] = [];
  for await (const entry of zip.eachEntry()) {
    await context.reportProgress(0);
    const name = decodeText(entry.fileNameRaw).replaceAll('\\', '/');
    if (IGNORED_NAME.test(name)) {
      continue;
    }
    if (!entry.canDecodeFileData()) {
      throw new DictionaryError(
        entry.isEncrypted() ? 'passwordProtected' : 'unsupportedFormat',
        `${name} is encrypted, or its compression method is not Deflate`,
      );
    }
    context.countExpandedBytes(entry.uncompressedSize);
    members.push({name, entry});
  }
  return members;
}

async function extractMember(
  zip: ZipFile,
  entry: Entry,
  context: ConversionContext,
) {
  let checksum = 0;
  const content = await zip.openReadStreamPromise(entry);
  const output = await writeTemporaryFile(content, context, (chunk, size) => {
    checksum = crc32(chunk, checksum);
    return context.reportProgress(size / entry.uncompressedSize);
  });
  assertIntact(checksum === entry.crc32, 'A ZIP member has a wrong CRC-32');
  return output;
}

export async function extractZip(
  file: InputFile,
  context: ConversionContext,
): Promise<InputFile[]> {
  const files: InputFile[] = [];
  try {
    const zip = await yauzl.openPromise(file.path, {
      autoClose: false,
      // Chinese Windows writes names in GBK, which yauzl would read as CP437.
      decodeStrings: false,
    });
    try {
      const members = await listMembers(zip, context);
      await runStages(
        context,
        members.map(({name, entry}) => ({
          weight: entry.uncompressedSize,
          async run(stage) {
            files.push({name, ...(await extractMember(zip, entry, stage))});
          },
        })),
      );
    } finally {
      zip.close();
    }
  } catch (error) {
    throw mapArchiveError(error, file);
  }
  return files;
}
