import {MAX_TITLE_LENGTH, type SourceFile} from '@phrasetrail/corpus';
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
import type {PickedFile} from '@core/platform';

import {getSourceDirectory, getSourceFilePath} from '../sources/paths';
import {copyCover} from './copyCover';
import {
  assertNewText,
  DuplicateSourceError,
  findSourceByHash,
} from './duplicates';
import {getInputPath, INPUT_NAMES} from './inputFiles';
import {copyPickedFile, getStagedFilePath} from './restoreFile';
import {chooseConversion} from './stageMedia';
import type {StagedSource, StagingContext} from './types';

/** The share of the progress that `prepare` and `loadDocument` each take. */
const PHASE_RATIO = 0.45;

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
  context: StagingContext,
  {name, size}: Omit<SourceFile, 'sha256'>,
  format: SourceFormat,
): Promise<StagedSource> {
  const {database, files, id, signal, onReadProgress} = context;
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
  const {coverPath, title, ...metadata} = await format.prepare({
    ...input,
    onProgress: fraction => onReadProgress?.(fraction * PHASE_RATIO),
  });
  const conversion = await chooseConversion(context, filePath);
  const cover = coverPath ? await copyCover(files, id, coverPath) : null;
  const document =
    (await format.loadDocument?.({
      ...input,
      onProgress: fraction => onReadProgress?.((1 + fraction) * PHASE_RATIO),
    })) ?? null;
  if (document) {
    await files.writeText(getInputPath(id, INPUT_NAMES.sourceFile), '');
  }
  return {
    fields: {...metadata, title: title || baseName, file, cover, conversion},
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
