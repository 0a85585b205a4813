import type {SourceRecord, SourceType} from '@phrasetrail/corpus';

import type {FileStore} from '@core/platform';

import {getExtension} from './fileName';
import {ImportError} from './importError';
import {isUnsupportedMedia} from './media/containers';
import type {ParsedDocument} from './parsedDocument';

const HEADER_LENGTH = 1024;

/** Both paths are FileStore paths. */
export interface FormatInput {
  filePath: string;
  /** The Source's directory. A format writes only to subdirectories of it. */
  directory: string;
  signal?: AbortSignal;
  /** Receives the completed share of the call, from 0 to 1. A fast format never calls it. */
  onProgress?(fraction: number): void;
}

export interface SourceMetadata {
  type: SourceType;
  /** Defaults to the file's name. */
  title?: string | null;
  author?: string | null;
  pageCount?: number | null;
  durationSec?: number | null;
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
  /** Parses a prepared file. A PDF is parsed on the server instead, and media has no text. */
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
  if (isUnsupportedMedia(header)) {
    throw new ImportError('unplayableMedia', 'The container is not supported.');
  }
  // The format of the extension can name the cause if the header is damaged.
  return (
    formats.find(format => format.matches(header)) ??
    findFormatByName(formats, fileName)
  );
}

export function isParsedOnServer({type}: Pick<SourceRecord, 'type'>): boolean {
  return type === 'pdf';
}
