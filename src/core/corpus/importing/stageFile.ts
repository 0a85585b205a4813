import {
  MAX_COVER_BYTES,
  MAX_TITLE_LENGTH,
  type SourceFile,
} from '@phrasetrail/corpus';
import {truncateText} from '@phrasetrail/text';

import {
  assertTextExtension,
  assertTextSize,
  detectFormat,
  getExtension,
  ImportError,
  parseFile,
  removeExtension,
  type SourceFormat,
} from '@core/formats';
import type {FileStore, PickedFile} from '@core/platform';

import {
  getSourceCoverPath,
  getSourceDirectory,
  getSourceFilePath,
} from '../sources/paths';
import {
  assertNewText,
  DuplicateSourceError,
  findSourceByHash,
} from './duplicates';
import {getInputPath, INPUT_NAMES} from './inputFiles';
import {copyPickedFile, getStagedFilePath} from './restoreFile';
import type {StagedSource, StagingContext} from './types';

/** The formats that Image displays on both platforms. */
const COVER_EXTENSIONS = ['jpg', 'jpeg', 'png', 'gif', 'webp'];

/** Resolves with null if the image is missing, too large or of another format. */
async function copyCover(
  files: FileStore,
  id: string,
  imagePath: string,
): Promise<SourceFile | null> {
  const extension = getExtension(imagePath);
  const size = await files.getSize(imagePath);
  if (
    !COVER_EXTENSIONS.includes(extension) ||
    !size ||
    size > MAX_COVER_BYTES
  ) {
    return null;
  }
  const sha256 = await files.computeSha256(imagePath);
  const cover = {name: `cover.${extension}`, size, sha256};
  await files.copy(imagePath, getSourceCoverPath({id, cover}));
  return cover;
}

async function stageTextFile(
  {database, files, id, signal}: StagingContext,
  {name, size}: Omit<SourceFile, 'sha256'>,
): Promise<StagedSource> {
  const path = getStagedFilePath(id);
  assertTextExtension(name);
  assertTextSize(size);
  const document = await parseFile(name, await files.readBytes(path), signal);
  await assertNewText(database, document);
  await files.move(path, getInputPath(id, INPUT_NAMES.textFile));
  return {fields: {title: document.title}, document};
}

async function stageSourceFile(
  {database, files, id, signal}: StagingContext,
  {name, size}: Omit<SourceFile, 'sha256'>,
  format: SourceFormat,
): Promise<StagedSource> {
  const sha256 = await files.computeSha256(getStagedFilePath(id));
  const duplicate = await findSourceByHash(database, sha256);
  if (duplicate) {
    throw new DuplicateSourceError(duplicate);
  }

  const baseName = truncateText(
    removeExtension(name).trim() || name,
    MAX_TITLE_LENGTH,
  );
  const file = {name: `${baseName}.${format.extension}`, size, sha256};
  const filePath = getSourceFilePath({id, file});
  await files.move(getStagedFilePath(id), filePath);

  const input = {filePath, directory: getSourceDirectory(id), signal};
  const {coverPath, title, ...metadata} = await format.prepare(input);
  const cover = coverPath ? await copyCover(files, id, coverPath) : null;
  const document = (await format.loadDocument?.(input)) ?? null;
  if (document) {
    await files.writeText(getInputPath(id, INPUT_NAMES.sourceFile), '');
  }
  return {
    fields: {...metadata, title: title || baseName, file, cover},
    document,
  };
}

/** Copies `file` into the Source's directory and reads it with the format of its content. */
export async function stageFile(
  context: StagingContext,
  file: PickedFile,
): Promise<StagedSource> {
  const {name} = file;
  if (getExtension(name) === 'txt') {
    assertTextSize(file.size ?? 0);
  }
  const path = getStagedFilePath(context.id);
  const size = await copyPickedFile(context.files, file, path);
  if (size === 0) {
    throw new ImportError('empty', 'The file size is 0 bytes.');
  }
  const format = await detectFormat(context, path, name);
  return format
    ? stageSourceFile(context, {name, size}, format)
    : stageTextFile(context, {name, size});
}
