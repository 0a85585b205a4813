import type {SourceRecord, SourceType} from '@phrasetrail/corpus';

import type {FileStore} from '@core/platform';

import {getExtension} from './fileName';
import type {ParsedDocument} from './parsedDocument';

const HEADER_LENGTH = 1024;

/** Both paths are FileStore paths. */
export interface FormatInput {
  filePath: string;
  /** The Source's directory. A format writes only to subdirectories of it. */
  directory: string;
  signal?: AbortSignal;
}

export interface SourceMetadata {
  type: SourceType;
  /** Defaults to the file's name. */
  title?: string | null;
  author?: string | null;
  pageCount?: number | null;
  /** The FileStore path of an image, which the importer copies. */
  coverPath?: string | null;
}

/** A kind of file that its Source keeps. Its functions reject bad input with an `ImportError`. */
export interface SourceFormat {
  /** Lowercase, without a period. */
  extension: string;
  /** `header` has one character for each of the file's first 1024 bytes. */
  matches(header: string): boolean;
  /** Validates and unpacks the file. It runs again after each download or re-import. */
  prepare(input: FormatInput): Promise<SourceMetadata>;
  /** Parses a prepared file. Without this function, the server parses the upload. */
  loadDocument?(input: FormatInput): Promise<ParsedDocument>;
}

export function findFormatByName(
  formats: readonly SourceFormat[],
  fileName: string,
): SourceFormat | undefined {
  return formats.find(format => format.extension === getExtension(fileName));
}

export async function detectFormat(
  {files, formats}: {files: FileStore; formats: readonly SourceFormat[]},
  filePath: string,
  fileName: string,
): Promise<SourceFormat | undefined> {
  const header = String.fromCharCode(
    ...(await files.readBytes(filePath, {offset: 0, length: HEADER_LENGTH})),
  );
  // The format of the extension can name the cause if the header is damaged.
  return (
    formats.find(format => format.matches(header)) ??
    findFormatByName(formats, fileName)
  );
}

export function isParsedOnServer(
  formats: readonly SourceFormat[],
  {file}: Pick<SourceRecord, 'file'>,
): boolean {
  return file !== null && !findFormatByName(formats, file.name)?.loadDocument;
}
