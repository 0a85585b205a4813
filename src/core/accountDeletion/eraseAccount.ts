import {getDatabaseName, getRequestQueueKey} from '@core/account';
import {getSourceDirectory} from '@core/corpus';
import {openDatabase} from '@core/db';
import {getDictionaryDirectory} from '@core/dictionaries';
import {getPasswordsKey} from '@core/pdf';
import {type Platform, RECEIVED_FILES_DIRECTORY} from '@core/platform';

/** Work in progress of whichever account is open, which an interruption leaves behind. */
const TEMPORARY_DIRECTORIES = [
  'dictionaries/temporary',
  'downloads',
  'links',
  'wordLists',
  RECEIVED_FILES_DIRECTORY,
];

/** All accounts share the FileStore, so only an account's rows tell which files it owns. */
async function listOwnedPaths(
  {databases}: Platform,
  userId: string,
): Promise<string[]> {
  const database = await openDatabase(databases, getDatabaseName(userId));
  try {
    const sources = await database.selectAll<{id: string}>(
      'SELECT id FROM sources',
    );
    const artworks = await database.selectAll<{path: string}>(
      'SELECT artwork_path AS path FROM episode_lists WHERE artwork_path IS NOT NULL',
    );
    return [
      ...sources.map(({id}) => getSourceDirectory(id)),
      ...artworks.map(({path}) => path),
      getDictionaryDirectory(userId),
    ];
  } finally {
    await database.close();
  }
}

/** Erases a closed account. Its database is deleted last, so a repeat completes an interrupted call. */
export async function eraseAccount(
  platform: Platform,
  userId: string,
): Promise<void> {
  for (const path of await listOwnedPaths(platform, userId)) {
    await platform.files.delete(path);
  }
  await platform.deleteSharedFiles();
  await platform.secureStorage.removeItem(getPasswordsKey(userId));
  await platform.storage.removeItem(getRequestQueueKey(userId));
  // The directory's path is also the key of its catalog.
  await platform.storage.removeItem(getDictionaryDirectory(userId));
  await platform.databases.delete(getDatabaseName(userId));
}

/** No account may be open. */
export async function eraseTemporaryFiles({files}: Platform): Promise<void> {
  for (const directory of TEMPORARY_DIRECTORIES) {
    await files.delete(directory);
  }
}
