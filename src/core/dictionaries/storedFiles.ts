import type {Platform} from '@core/platform';

import type {Catalog} from './catalog';
import {type DictionaryFile, openDictionaryFile} from './dictionaryFile';
import type {ImportedLexicon} from './importedLexicon';
import {getDictionaryFileName, TEMPORARY_DIRECTORY} from './paths';

interface Dependencies {
  platform: Pick<Platform, 'databases' | 'files'>;
  directory: string;
  catalog: Catalog;
  lexicon: ImportedLexicon;
  onError(error: unknown): void;
}

/** Opens the catalog's files, deletes all others, and keeps `lexicon` current. */
export async function openStoredFiles({
  platform,
  directory,
  catalog,
  lexicon,
  onError,
}: Dependencies) {
  const {files} = platform;
  const openFiles = new Map<string, DictionaryFile>();
  const getPath = (id: string) => `${directory}/${getDictionaryFileName(id)}`;
  const listStored = () =>
    catalog.store.getState().dictionaries.filter(({isOnPhone}) => isOnPhone);

  async function openFile(dictionary: {id: string; name: string}) {
    const {id} = dictionary;
    const file = await openDictionaryFile(platform, dictionary, getPath(id));
    await openFiles.get(id)?.close();
    openFiles.set(id, file);
  }

  function publishEnabledFiles(): void {
    const dictionaries = listStored()
      .filter(({isEnabled}) => isEnabled)
      .flatMap(({id}) => openFiles.get(id) ?? []);
    lexicon.store.setState({dictionaries});
  }

  async function deleteUnlistedFiles(): Promise<void> {
    const listedNames = listStored().map(({id}) => getDictionaryFileName(id));
    await files.delete(TEMPORARY_DIRECTORY);
    for (const name of await files.listDirectory(directory)) {
      if (!listedNames.includes(name)) {
        await files.delete(`${directory}/${name}`);
      }
    }
  }

  await deleteUnlistedFiles().catch(onError);
  // A phone that was restored from a backup has the catalog, but not the files.
  await Promise.all(
    listStored().map(dictionary =>
      openFile(dictionary)
        .catch(() =>
          catalog.updateDictionary(dictionary.id, {isOnPhone: false}),
        )
        .catch(onError),
    ),
  );
  publishEnabledFiles();
  const unsubscribe = catalog.store.subscribe(publishEnabledFiles);

  return {
    openFile,
    async deleteFile(id: string): Promise<void> {
      await openFiles.get(id)?.close();
      openFiles.delete(id);
      await files.delete(getPath(id));
    },
    async close(): Promise<void> {
      unsubscribe();
      lexicon.store.setState({dictionaries: []});
      await Promise.all([...openFiles.values()].map(file => file.close()));
    },
  };
}
