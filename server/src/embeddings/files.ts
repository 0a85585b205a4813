import {basename, resolve} from 'node:path';

/** Raise these with each change to the output of the layer's builder. */
const WORDS_VERSION = 1;
/** Raising it also renews the stored embeddings of Phrases. */
const INDEX_VERSION = 4;

export const WORDS_DIRECTORY_PREFIX = 'embedding-words-';
export const INDEX_DIRECTORY_PREFIX = 'embedding-index-';
export const WORDS_FILE_NAME = 'words.sqlite';
export const INDEX_FILE_NAME = 'index.sqlite';

/** Returns the subdirectory of `directory` for the layer that no data file affects. */
export function getWordsDirectory(directory: string): string {
  return resolve(directory, WORDS_DIRECTORY_PREFIX + WORDS_VERSION);
}

/** Returns the sibling of a lexicon's `buildDirectory` that holds its index. */
export function getIndexDirectory(buildDirectory: string): string {
  const version = `${WORDS_VERSION}.${INDEX_VERSION}`;
  return resolve(
    buildDirectory,
    `../${INDEX_DIRECTORY_PREFIX}${version}-${basename(buildDirectory)}`,
  );
}
