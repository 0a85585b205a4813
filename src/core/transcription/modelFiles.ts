import {MODEL_FILE_NAMES, MODEL_FORMAT_VERSION} from '@phrasetrail/speech';
import {createStore, type StoreApi} from 'zustand/vanilla';

import {type ApiClient, downloadVerifiedFile} from '@core/api';
import {createSerialQueue} from '@core/async';
import {assertFreeSpace} from '@core/corpus';
import type {Platform} from '@core/platform';

/** The approximate size of the download, for display before the manifest is known. */
export const SPEECH_MODEL_BYTES = 30_800_000;

const ROOT_DIRECTORY = 'speechModel';
/** Only a verified file gets its name in this directory. */
export const MODEL_DIRECTORY = `${ROOT_DIRECTORY}/${MODEL_FORMAT_VERSION}`;

type SpeechModelState =
  | {status: 'absent'}
  | {status: 'downloading'; /** From 0 to 1. */ progress: number}
  | {status: 'ready'; sizeBytes: number};

/** The local speech model's files. A device has one copy, for guests and all accounts. */
export interface SpeechModelFiles {
  store: StoreApi<SpeechModelState>;
  /** Resolves once `store` reflects the disk. */
  whenLoaded: Promise<void>;
  /** Downloads the files that are not stored. With all of them, it makes no request. */
  ensureDownloaded(signal: AbortSignal): Promise<void>;
  remove(): Promise<void>;
}

export function createSpeechModelFiles(
  platform: Pick<Platform, 'apiBaseUrl' | 'files'>,
  api: Pick<ApiClient, 'requestPublic'>,
): SpeechModelFiles {
  const {files} = platform;
  const store = createStore<SpeechModelState>(() => ({status: 'absent'}));
  const enqueueTask = createSerialQueue();

  function getFileSize(name: string): Promise<number | null> {
    return files.getSize(`${MODEL_DIRECTORY}/${name}`).catch(() => null);
  }

  async function refreshState(): Promise<void> {
    let sizeBytes = 0;
    for (const name of Object.values(MODEL_FILE_NAMES)) {
      const size = await getFileSize(name);
      if (size === null) {
        return store.setState({status: 'absent'}, true);
      }
      sizeBytes += size;
    }
    store.setState({status: 'ready', sizeBytes}, true);
  }

  async function isStored(file: {name: string; sha256: string}) {
    return (
      (await getFileSize(file.name)) !== null &&
      (await files.computeSha256(`${MODEL_DIRECTORY}/${file.name}`)) ===
        file.sha256
    );
  }

  async function deleteOtherFormats(): Promise<void> {
    for (const name of await files.listDirectory(ROOT_DIRECTORY)) {
      if (name !== String(MODEL_FORMAT_VERSION)) {
        await files.delete(`${ROOT_DIRECTORY}/${name}`);
      }
    }
  }

  async function downloadFiles(signal: AbortSignal): Promise<void> {
    const reportProgress = (progress: number) =>
      store.setState({status: 'downloading', progress}, true);
    reportProgress(0);
    const manifest = await api.requestPublic('get', '/speech-model/manifest', {
      signal,
    });
    if (manifest.formatVersion !== MODEL_FORMAT_VERSION) {
      throw new Error(
        `The server's speech model has formatVersion ${manifest.formatVersion}, not ${MODEL_FORMAT_VERSION}`,
      );
    }
    await deleteOtherFormats();
    const totalBytes = manifest.files.reduce((sum, {size}) => sum + size, 0);
    await assertFreeSpace(files, totalBytes);
    let storedBytes = 0;
    for (const file of manifest.files) {
      const offset = storedBytes;
      if (!(await isStored(file))) {
        await downloadVerifiedFile(platform, {
          route: `/speech-model/files/${file.name}`,
          directory: MODEL_DIRECTORY,
          file,
          signal,
          onProgress: bytes => reportProgress((offset + bytes) / totalBytes),
        });
      }
      storedBytes += file.size;
    }
  }

  return {
    store,
    whenLoaded: enqueueTask(refreshState),
    ensureDownloaded: signal =>
      enqueueTask(async () => {
        await refreshState();
        if (store.getState().status !== 'ready') {
          await downloadFiles(signal).finally(refreshState);
        }
      }),
    remove: () =>
      enqueueTask(() => files.delete(ROOT_DIRECTORY).finally(refreshState)),
  };
}
