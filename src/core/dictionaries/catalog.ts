import {createStore} from 'zustand/vanilla';

import {createSerialQueue} from '@core/async';
import type {KeyValueStore} from '@core/platform';

import type {ConvertedDictionary} from './download';

export interface Dictionary {
  id: string;
  name: string;
  entryCount: number;
  /** Of the converted file, in bytes. */
  size: number;
  /** The `.css` and `.mdd` files that its entries need and that were not imported. */
  missingFileNames: string[];
  /** The rows of a table that lack a word or a definition. */
  skippedRowCount: number;
  isEnabled: boolean;
  isOnPhone: boolean;
  isInAccount: boolean;
}

/** An import that the server may have. It resumes when the account opens again. */
export type PendingImport = Pick<Dictionary, 'id' | 'name'>;

interface CatalogState {
  /** In lookup order. */
  dictionaries: Dictionary[];
  pendingImports: PendingImport[];
}

export type Catalog = Awaited<ReturnType<typeof loadCatalog>>;

function createDictionary(remote: ConvertedDictionary): Dictionary {
  return {
    id: remote.id,
    name: remote.name,
    entryCount: remote.entryCount,
    size: remote.file.size,
    missingFileNames: remote.missingFileNames,
    skippedRowCount: remote.skippedRowCount,
    isEnabled: true,
    isOnPhone: false,
    isInAccount: true,
  };
}

function excludeId<Item extends {id: string}>(items: Item[], id: string) {
  return items.filter(item => item.id !== id);
}

function includesId(items: {id: string}[], id: string): boolean {
  return items.some(item => item.id === id);
}

/** The list of an account's dictionaries on one phone. A change shows after it is stored. */
export async function loadCatalog(storage: KeyValueStore, key: string) {
  const json = await storage.getItem(key);
  const store = createStore<CatalogState>(() =>
    json ? JSON.parse(json) : {dictionaries: [], pendingImports: []},
  );
  const enqueueUpdate = createSerialQueue();

  function updateState(
    getChanges: (state: CatalogState) => Partial<CatalogState>,
  ): Promise<void> {
    return enqueueUpdate(async () => {
      const state = {...store.getState(), ...getChanges(store.getState())};
      state.dictionaries = state.dictionaries.filter(
        ({isOnPhone, isInAccount}) => isOnPhone || isInAccount,
      );
      await storage.setItem(key, JSON.stringify(state));
      store.setState(state);
    });
  }

  return {
    store,
    addPendingImport: (item: PendingImport) =>
      updateState(({pendingImports}) => ({
        pendingImports: [...excludeId(pendingImports, item.id), item],
      })),
    addDownloaded: (remote: ConvertedDictionary) =>
      updateState(({dictionaries, pendingImports}) => ({
        dictionaries: [
          ...excludeId(dictionaries, remote.id),
          {...createDictionary(remote), isOnPhone: true},
        ],
        pendingImports: excludeId(pendingImports, remote.id),
      })),
    /** A file on the phone stays even if the account has lost its dictionary. */
    mergeAccountList: (remotes: ConvertedDictionary[]) =>
      updateState(({dictionaries}) => ({
        dictionaries: [
          ...dictionaries.map(dictionary => ({
            ...dictionary,
            isInAccount: includesId(remotes, dictionary.id),
          })),
          ...remotes
            .filter(({id}) => !includesId(dictionaries, id))
            .map(createDictionary),
        ],
      })),
    updateDictionary: (id: string, changes: Partial<Dictionary>) =>
      updateState(({dictionaries}) => ({
        dictionaries: dictionaries.map(dictionary =>
          dictionary.id === id ? {...dictionary, ...changes} : dictionary,
        ),
      })),
    /** Gives the dictionary `id` the index of the dictionary `targetId`. */
    moveDictionary: (id: string, targetId: string) =>
      updateState(({dictionaries}) => {
        const index = dictionaries.findIndex(item => item.id === targetId);
        const moved = dictionaries.filter(item => item.id === id);
        const reordered = excludeId(dictionaries, id);
        reordered.splice(index, 0, ...moved);
        return {dictionaries: reordered};
      }),
    removeDictionary: (id: string) =>
      updateState(({dictionaries, pendingImports}) => ({
        dictionaries: excludeId(dictionaries, id),
        pendingImports: excludeId(pendingImports, id),
      })),
  };
}
