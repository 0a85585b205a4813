import type {SourceRecord} from '@phrasetrail/corpus';

import {
  findFormatByName,
  type ParsedDocument,
  parseFile,
  parseText,
} from '@core/formats';
import type {FileStore} from '@core/platform';

import {getSourceDirectory, getSourceFilePath} from '../sources/paths';
import type {FileDependencies} from './types';

/** The file in the input directory. Its name selects the parser. */
export const INPUT_NAMES = {
  pastedText: 'pasted',
  textFile: 'picked.txt',
  parsedDocument: 'document.json',
  /** An empty marker: the input is the Source's own file. */
  sourceFile: 'file',
};

/** Returns the directory that holds a Source's input until its Sentences are stored. */
export function getInputDirectory(sourceId: string): string {
  return `${getSourceDirectory(sourceId)}/input`;
}

export function getInputPath(sourceId: string, inputName: string): string {
  return `${getInputDirectory(sourceId)}/${inputName}`;
}

/** Resolves with null if this device has no input for the Source. */
export async function findInputName(
  files: FileStore,
  sourceId: string,
): Promise<string | null> {
  const [inputName] = await files.listDirectory(getInputDirectory(sourceId));
  return inputName ?? null;
}

export async function parseInput(
  {files, formats}: FileDependencies,
  source: SourceRecord,
  inputName: string,
): Promise<ParsedDocument> {
  const format = source.file && findFormatByName(formats, source.file.name);
  if (format?.loadDocument) {
    return format.loadDocument({
      filePath: getSourceFilePath(source),
      directory: getSourceDirectory(source.id),
    });
  }
  const path = getInputPath(source.id, inputName);
  switch (inputName) {
    case INPUT_NAMES.pastedText:
      return parseText(await files.readText(path));
    case INPUT_NAMES.parsedDocument:
      return JSON.parse(await files.readText(path));
    default:
      return parseFile(inputName, await files.readBytes(path));
  }
}
