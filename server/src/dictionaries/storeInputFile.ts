import {existsSync} from 'node:fs';
import type {IncomingMessage} from 'node:http';

import type {FileContext} from '../files/storage';
import {assertContentLength, storeUpload} from '../files/storeUpload';
import {ApiError} from '../http/apiError';
import {getDictionaryPaths} from './paths';
import {saveDictionary} from './repository';
import {requireDictionary} from './service';

/** Stores one of a Dictionary's declared files. The last one to arrive starts the conversion. */
export async function storeInputFile(
  context: FileContext,
  {id, index}: {id: string; index: number},
  body: IncomingMessage,
): Promise<void> {
  const {config, database, jobQueue, userId} = context;
  const {getInputPath} = getDictionaryPaths(config.dataDirectory, userId, id);
  const dictionary = requireDictionary(context, id);
  const expected = dictionary.inputFiles[index];
  if (!expected) {
    throw new ApiError(
      409,
      'file_not_declared',
      `Dictionary has no file at index ${index}`,
    );
  }
  assertContentLength(body, expected);
  if (dictionary.state !== 'uploading') {
    return;
  }

  function startConversionIfComplete(): void {
    const isComplete = dictionary.inputFiles.every((_file, fileIndex) =>
      existsSync(getInputPath(fileIndex)),
    );
    if (isComplete && requireDictionary(context, id).state === 'uploading') {
      saveDictionary(context, {...dictionary, state: 'converting'});
      jobQueue.enqueue(userId, 'dictionaryConversion', id);
    }
  }

  const role = `input-${index}`;
  // The Dictionary reserves storage for one copy of each file, so a retry replaces its predecessor.
  context.activeUploads.abortUploads(userId, id, role);
  await storeUpload(context, body, {
    subjectId: id,
    role,
    expected,
    reservedBytes: 0,
    path: getInputPath(index),
    assertSubjectExists: () => requireDictionary(context, id),
    onStored: () => database.write(startConversionIfComplete),
  });
}
