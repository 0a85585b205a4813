import {
  classifyDictionaryFiles,
  MAX_DICTIONARY_FILES,
} from '@phrasetrail/corpus';

import type {PickedFile} from '@core/platform';

import {DictionaryError} from './failures';

const MAIN_FILE = /\.(mdx|ifo|zip|csv|tsv|tab)$/i;
const COMPANION_FILE = /((\.\d+)?\.mdd|\.(idx|dict|syn)(\.[dg]z)?)$/i;
const STARDICT_EXTENSIONS = ['ifo', 'idx', 'dict'];

/** The files of one dictionary. */
export interface FileGroup {
  /** The name of the file that identifies it. */
  name: string;
  files: PickedFile[];
}

function getBaseName(name: string): string {
  return name.replace(
    COMPANION_FILE.test(name) ? COMPANION_FILE : /\.\w+$/,
    '',
  );
}

function createGroup(files: PickedFile[]): FileGroup {
  const names = files.map(({name}) => name);
  const findName = (pattern: RegExp) => names.find(name => pattern.test(name));
  return {
    name: findName(MAIN_FILE) ?? findName(COMPANION_FILE) ?? names[0] ?? '',
    files,
  };
}

/**
 * Sorts a selection into dictionaries by base name. A stylesheet or a picture
 * with a name of its own joins each of them.
 */
export function groupDictionaryFiles(files: PickedFile[]): FileGroup[] {
  const mainFiles = files.filter(({name}) => MAIN_FILE.test(name));
  if (mainFiles.length <= 1) {
    return files.length > 0 ? [createGroup(files)] : [];
  }
  const longestFirst = [...mainFiles].sort(
    (left, right) => right.name.length - left.name.length,
  );
  const findMainFile = (file: PickedFile) =>
    mainFiles.includes(file)
      ? file
      : longestFirst.find(({name}) =>
          file.name
            .toLowerCase()
            .startsWith(`${getBaseName(name).toLowerCase()}.`),
        );
  const unmatchedFiles = files.filter(file => !findMainFile(file));
  const orphans = unmatchedFiles.filter(({name}) => COMPANION_FILE.test(name));
  const sharedFiles = unmatchedFiles.filter(file => !orphans.includes(file));
  const groups = mainFiles.map(mainFile =>
    createGroup([
      ...files.filter(file => findMainFile(file) === mainFile),
      ...sharedFiles,
    ]),
  );
  return orphans.length > 0 ? [...groups, createGroup(orphans)] : groups;
}

function listMissingStarDictFiles({name, files}: FileGroup): string[] {
  return STARDICT_EXTENSIONS.filter(extension => {
    const pattern = new RegExp(`\\.${extension}(\\.[dg]z)?$`, 'i');
    return !files.some(file => pattern.test(file.name));
  }).map(extension => `${getBaseName(name)}.${extension}`);
}

/** Applies the server's check of the file names, so that it needs no upload. */
export function assertCompleteGroup(group: FileGroup): void {
  const result = classifyDictionaryFiles(group.files);
  if (group.files.length > MAX_DICTIONARY_FILES) {
    throw new DictionaryError('tooManyFiles');
  }
  if (!('errorCode' in result)) {
    return;
  }
  const {errorCode} = result;
  if (errorCode === 'missingStarDictFile') {
    throw new DictionaryError(errorCode, listMissingStarDictFiles(group));
  }
  throw new DictionaryError(
    errorCode,
    errorCode === 'missingMdx' ? [`${getBaseName(group.name)}.mdx`] : [],
  );
}
