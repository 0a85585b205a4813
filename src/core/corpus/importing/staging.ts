import {findRecord} from '@core/db';
import {parseText} from '@core/formats';

import {getSourceDirectory} from '../sources/paths';
import {detectFullDisk} from './diskSpace';
import {assertNewText} from './duplicates';
import {getInputPath, INPUT_NAMES} from './inputFiles';
import {stageFile} from './stageFile';
import {stageMediaLink} from './stageMedia';
import type {
  FileDependencies,
  ImportRequest,
  StagedSource,
  StagingContext,
} from './types';

/**
 * Has one empty file, named by id, for each Source directory that may have no
 * Source. All accounts share the FileStore, so a missing row alone proves nothing.
 */
const MARKER_DIRECTORY = 'imports';

export async function stageInput(
  context: StagingContext,
  input: ImportRequest['input'],
): Promise<StagedSource> {
  const {database, files, id, signal} = context;
  if (typeof input === 'string') {
    const document = await parseText(input, {signal});
    await files.writeText(getInputPath(id, INPUT_NAMES.pastedText), input);
    return {fields: {title: document.title}, document};
  }
  if ('document' in input) {
    const {document, author} = input;
    await assertNewText(database, document);
    await files.writeText(
      getInputPath(id, INPUT_NAMES.parsedDocument),
      JSON.stringify(document),
    );
    return {fields: {title: document.title, author}, document};
  }
  return 'mediaLink' in input
    ? stageMediaLink(context, input)
    : stageFile(context, input);
}

async function finishStaging(
  {database, files}: FileDependencies,
  id: string,
): Promise<void> {
  if (!(await findRecord(database, 'source', id))) {
    await files.delete(getSourceDirectory(id));
  }
  await files.delete(`${MARKER_DIRECTORY}/${id}`);
}

/** Runs `work`, and then deletes the directory of the Source `id` unless `work` inserted it. */
export async function runStaging<Result>(
  context: StagingContext,
  work: () => Promise<Result>,
): Promise<Result> {
  const {files, id} = context;
  try {
    return await detectFullDisk(
      files,
      files.writeText(`${MARKER_DIRECTORY}/${id}`, '').then(work),
    );
  } finally {
    await finishStaging(context, id);
  }
}

export async function deleteAbandonedInputs(
  dependencies: FileDependencies,
  runningIds: ReadonlySet<string>,
): Promise<void> {
  for (const id of await dependencies.files.listDirectory(MARKER_DIRECTORY)) {
    if (!runningIds.has(id)) {
      await finishStaging(dependencies, id);
    }
  }
}
