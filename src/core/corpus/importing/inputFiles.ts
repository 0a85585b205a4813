import {
  getExtension,
  type ParsedDocument,
  parseFile,
  parseText,
} from '@core/formats';
import type {FileStore} from '@core/platform';

import {getSourceDirectory} from '../sources/deletion';

/** Holds inputs that have no Source yet. Whatever an interrupted run leaves here is garbage. */
export const STAGING_DIRECTORY = 'imports';

export const PASTED_TEXT_NAME = 'pasted';

/** Keeps only the extension, because a provider's file name can contain any character. */
export function getInputName(fileName: string): string {
  return `picked.${getExtension(fileName)}`;
}

/** Returns the directory that holds a Source's input until its Sentences are stored. */
export function getInputDirectory(sourceId: string): string {
  return `${getSourceDirectory(sourceId)}/input`;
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
  files: FileStore,
  sourceId: string,
  inputName: string,
): Promise<ParsedDocument> {
  const path = `${getInputDirectory(sourceId)}/${inputName}`;
  return inputName === PASTED_TEXT_NAME
    ? parseText(await files.readText(path))
    : parseFile(inputName, await files.readBytes(path));
}
