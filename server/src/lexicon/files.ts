import {createHash} from 'node:crypto';
import {existsSync, readdirSync, readFileSync, statSync} from 'node:fs';
import {join, resolve} from 'node:path';

import {SERVER_DIRECTORY} from '../paths';

/** Raise it with each change to `buildBase`'s output or to a data package. */
const BASE_VERSION = 1;
/** Raise it with each change to `buildLexicon`'s output, and with `BASE_VERSION`. */
const BUILD_VERSION = 18;

const DATA_DIRECTORY = join(SERVER_DIRECTORY, 'data');

export const LEXICON_DIRECTORY = join(SERVER_DIRECTORY, '.data', 'lexicon');
export const BASE_DIRECTORY_PREFIX = 'lexicon-base-';
export const BUILD_DIRECTORY_PREFIX = 'lexicon-build-';
export const LEXICON_FILE_NAME = 'lexicon.sqlite';
export const CORE_FILE_NAME = 'core.sqlite';
export const MANIFEST_FILE_NAME = 'core.json';

const BUILD_NAME = new RegExp(
  `^${BUILD_DIRECTORY_PREFIX}${BUILD_VERSION}-[0-9a-f]+$`,
);

export function readGlossLines(): string[] {
  return readFileSync(join(DATA_DIRECTORY, 'glosses.tsv'), 'utf8')
    .split(/\r?\n/)
    .filter(line => line !== '' && !line.startsWith('#'));
}

export interface DataFile {
  name: string;
  text: string;
}

function readTables(directory: string, extension = '.tsv'): DataFile[] {
  return readdirSync(directory)
    .filter(name => name.endsWith(extension))
    .sort()
    .map(name => ({
      name,
      text: readFileSync(join(directory, name), 'utf8'),
    }));
}

export function readDataFiles(): DataFile[] {
  return readTables(join(DATA_DIRECTORY, 'lexicon'));
}

export function readAnnotationFiles(): DataFile[] {
  return readTables(join(DATA_DIRECTORY, 'wordNetSenses'));
}

function getLayerVersion(builderVersion: number, data: unknown): string {
  const hash = createHash('sha256').update(JSON.stringify(data)).digest('hex');
  return `${builderVersion}-${hash.slice(0, 8)}`;
}

/** Returns the subdirectory of `directory` for the dictionaries with the current glosses. */
export function getBaseDirectory(directory: string): string {
  const version = getLayerVersion(BASE_VERSION, readGlossLines());
  return resolve(directory, BASE_DIRECTORY_PREFIX + version);
}

/** Returns the subdirectory of `directory` for that base with the current data files. */
export function getBuildDirectory(directory: string): string {
  const version = getLayerVersion(BUILD_VERSION, [
    readTables(DATA_DIRECTORY),
    readTables(DATA_DIRECTORY, '.txt'),
    readDataFiles(),
    readAnnotationFiles(),
  ]);
  return resolve(directory, BUILD_DIRECTORY_PREFIX + version);
}

/**
 * Returns the current build, or else the newest one of this builder, so that
 * the workers of a running server still start after a data file is edited.
 */
export function findBuildDirectory(directory: string): string | null {
  const names = existsSync(directory) ? readdirSync(directory) : [];
  const builds = names
    .filter(name => BUILD_NAME.test(name))
    .map(name => resolve(directory, name))
    .sort((left, right) => statSync(right).mtimeMs - statSync(left).mtimeMs);
  // Hashing the data files takes longer than the rest of opening the lexicon.
  if (builds.length < 2) {
    return builds[0] ?? null;
  }
  const currentBuild = getBuildDirectory(directory);
  return builds.includes(currentBuild) ? currentBuild : (builds[0] ?? null);
}
