import type {RequestQueue} from '@core/account';
import type {ApiClient} from '@core/api';
import {createId} from '@core/db';
import type {PickedFile, Platform} from '@core/platform';
import type {Settings} from '@core/settings';

import {type Dictionary, loadCatalog} from './catalog';
import {createConnectionWatcher} from './connectionWatcher';
import {
  downloadConvertedFile,
  isConverted,
  waitForConversion,
} from './download';
import {DictionaryError} from './failures';
import {
  assertCompleteGroup,
  type FileGroup,
  groupDictionaryFiles,
} from './fileGroups';
import type {ImportedLexicon} from './importedLexicon';
import {getDictionaryDirectory, getUploadDirectory} from './paths';
import {openStoredFiles} from './storedFiles';
import {createTaskQueue, type TaskControls} from './tasks';
import {createUpload} from './upload';

interface Dependencies {
  platform: Pick<Platform, 'connectivity' | 'databases' | 'files' | 'storage'>;
  /** Null for a guest, who cannot import. */
  userId: string | null;
  api: ApiClient;
  requestQueue: RequestQueue<{deleteDictionary: {id: string}}>;
  settings: Settings;
  lexicon: ImportedLexicon;
  onError(error: unknown): void;
}

export type Dictionaries = Awaited<ReturnType<typeof openDictionaries>>;

export async function handleDeleteDictionaryRequest(
  params: {id: string},
  {api, signal}: {api: ApiClient; signal: AbortSignal},
): Promise<void> {
  await api.request('delete', '/dictionaries/{id}', {params, signal});
}

/** Opens an account's dictionaries, and resumes its interrupted imports. */
export async function openDictionaries(dependencies: Dependencies) {
  const {platform, userId, requestQueue, settings, onError} = dependencies;
  const {files} = platform;
  const api = userId ? dependencies.api.forUser(userId) : dependencies.api;
  const directory = getDictionaryDirectory(userId);
  const catalog = await loadCatalog(platform.storage, directory);
  const storedFiles = await openStoredFiles({
    ...dependencies,
    directory,
    catalog,
  });
  const tasks = createTaskQueue(onError);
  const connection = createConnectionWatcher(
    platform.connectivity,
    settings,
    tasks,
  );
  /** The server can still list these. */
  const deletedIds = new Set(
    requestQueue.listPending('deleteDictionary').map(({id}) => id),
  );

  async function installDictionary(id: string, controls: TaskControls) {
    const dictionary = await waitForConversion(api, id, controls);
    connection.assertTransferAllowed(id, dictionary.file.size);
    await downloadConvertedFile({api, files}, dictionary, directory, controls);
    await storedFiles.openFile(dictionary);
    await catalog.addDownloaded(dictionary);
  }

  async function deleteDictionary(id: string): Promise<void> {
    const {dictionaries, pendingImports} = catalog.store.getState();
    if ([...dictionaries, ...pendingImports].some(item => item.id === id)) {
      await requestQueue.enqueue('deleteDictionary', {id});
      deletedIds.add(id);
      await catalog.removeDictionary(id);
    }
    await storedFiles.deleteFile(id);
    await files.delete(getUploadDirectory(id));
  }

  function downloadDictionary({id, name}: Pick<Dictionary, 'id' | 'name'>) {
    tasks.addTask({id, name, run: controls => installDictionary(id, controls)});
  }

  function importGroup(group: FileGroup): void {
    const id = createId();
    const {name} = group;
    const upload = createUpload({api, files}, id, group.files);
    async function runImport(controls: TaskControls): Promise<void> {
      if (userId === null) {
        throw new DictionaryError('needsSignIn');
      }
      assertCompleteGroup(group);
      await upload.stageFiles(controls);
      connection.assertTransferAllowed(id, upload.getRemainingBytes());
      // Otherwise the server could answer with a dictionary whose deletion is queued.
      if (requestQueue.listPending('deleteDictionary').length > 0) {
        await requestQueue.flush();
      }
      await catalog.addPendingImport({id, name});
      const remoteId = await upload.sendFiles(controls);
      if (remoteId === id) {
        return installDictionary(id, controls);
      }
      const {dictionaries} = catalog.store.getState();
      if (dictionaries.some(item => item.id === remoteId && item.isOnPhone)) {
        throw new DictionaryError('duplicate');
      }
      await deleteDictionary(id);
      downloadDictionary({id: remoteId, name});
    }
    tasks.addTask({
      id,
      name,
      run: runImport,
      rollBack: () => deleteDictionary(id),
    });
  }

  for (const {id, name} of catalog.store.getState().pendingImports) {
    tasks.addTask({
      id,
      name,
      run: controls => installDictionary(id, controls),
      rollBack: () => deleteDictionary(id),
    });
  }

  return {
    store: catalog.store,
    taskStore: tasks.store,
    retryTask: tasks.retryTask,
    allowMobileData: connection.allowMobileData,
    cancelTask: tasks.cancelTask,
    moveDictionary: catalog.moveDictionary,
    /** Deletes it from the phone now, and from the account once there is a connection. */
    deleteDictionary,
    /** Starts a task for each dictionary among `pickedFiles`. */
    importFiles: (pickedFiles: PickedFile[]) =>
      groupDictionaryFiles(pickedFiles).forEach(importGroup),
    downloadDictionary,
    setEnabled: (id: string, isEnabled: boolean) =>
      catalog.updateDictionary(id, {isEnabled}),
    dismissImportNotice: (id: string) =>
      catalog.updateDictionary(id, {missingFileNames: [], skippedRowCount: 0}),
    async removeDownload(id: string): Promise<void> {
      await catalog.updateDictionary(id, {isOnPhone: false});
      await storedFiles.deleteFile(id);
    },
    async refreshList(): Promise<void> {
      const {dictionaries} = await api.request('get', '/dictionaries');
      await catalog.mergeAccountList(
        dictionaries.filter(isConverted).filter(({id}) => !deletedIds.has(id)),
      );
    },
    async close(): Promise<void> {
      connection.close();
      await tasks.close();
      await storedFiles.close();
    },
  };
}
