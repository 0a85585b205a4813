import {type ApiClient, type ApiSchemas, storeVerifiedFile} from '@core/api';
import {assertFreeSpace, detectFullDisk} from '@core/corpus';
import type {FileStore} from '@core/platform';

import {DictionaryError} from './failures';
import {getDictionaryFileName} from './paths';
import type {TaskControls} from './tasks';

const POLL_INTERVAL_MS = 300;

type RemoteDictionary = ApiSchemas['Dictionary'];
export type ConvertedDictionary = RemoteDictionary & {
  file: NonNullable<RemoteDictionary['file']>;
};

export function isConverted(
  dictionary: RemoteDictionary,
): dictionary is ConvertedDictionary {
  return dictionary.state === 'ready';
}

export async function waitForConversion(
  api: ApiClient,
  id: string,
  {signal, reportProgress}: TaskControls,
): Promise<ConvertedDictionary> {
  while (true) {
    const dictionary = await api.request('get', '/dictionaries/{id}', {
      params: {id},
      signal,
    });
    if (isConverted(dictionary)) {
      return dictionary;
    }
    if (dictionary.state !== 'converting') {
      throw new DictionaryError(dictionary.errorCode ?? 'interrupted');
    }
    reportProgress('converting', dictionary.progress);
    await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}

/** The file gets its name in `directory` only after it has been verified. */
export async function downloadConvertedFile(
  {api, files}: {api: ApiClient; files: FileStore},
  {id, file}: ConvertedDictionary,
  directory: string,
  {signal, reportProgress}: TaskControls,
): Promise<void> {
  reportProgress('downloading', 0);
  await assertFreeSpace(files, file.size);
  const downloadTo = (path: string) =>
    api.transferFile({
      route: '/dictionaries/{id}/file',
      params: {id},
      path,
      transfer: files.download,
      signal,
      onProgress: bytes => reportProgress('downloading', bytes / file.size),
    });
  const name = getDictionaryFileName(id);
  await detectFullDisk(
    files,
    storeVerifiedFile(files, directory, {...file, name}, downloadTo),
  );
}
