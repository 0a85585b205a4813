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

/** Returns the main files of the dictionaries that `file` belongs to. */
function findMainFiles(file: PickedFile, files: PickedFile[]): PickedFile[] {
  if (MAIN_FILE.test(file.name)) {
    return [file];
  }
  const isCompanion = COMPANION_FILE.test(file.name);
  const companionPattern = /\.mdd$/i.test(file.name) ? /\.mdx$/i : /\.ifo$/i;
  const pattern = isCompanion ? companionPattern : /\.(mdx|ifo)$/i;
  const candidates = files.filter(({name}) => pattern.test(name));
  const [namedFile] = candidates
    .filter(({name}) =>
      file.name.toLowerCase().startsWith(`${getBaseName(name).toLowerCase()}.`),
    )
    .sort((left, right) => right.name.length - left.name.length);
  if (namedFile) {
    return [namedFile];
  }
  // A stylesheet or a picture often has a name of its own.
  return isCompanion && candidates.length > 1 ? [] : candidates;
}

/** Sorts a selection into dictionaries. The files that belong to none form the last group. */
export function groupDictionaryFiles(files: PickedFile[]): FileGroup[] {
  const groups = new Map<PickedFile, PickedFile[]>();
  const unmatchedFiles: PickedFile[] = [];
  for (const file of files) {
    const mainFiles = findMainFiles(file, files);
    for (const mainFile of mainFiles) {
      groups.set(mainFile, [...(groups.get(mainFile) ?? []), file]);
    }
    if (mainFiles.length === 0) {
      unmatchedFiles.push(file);
    }
  }
  return [...groups.values(), unmatchedFiles]
    .filter(group => group.length > 0)
    .map(createGroup);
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
