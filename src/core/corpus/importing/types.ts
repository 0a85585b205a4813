import type {SourceRecord} from '@phrasetrail/corpus';

import type {Database} from '@core/db';
import type {ParsedDocument, SourceFormat} from '@core/formats';
import type {FileStore, PickedFile} from '@core/platform';

/** A text that the server has parsed, such as a web article. */
export interface ParsedInput {
  document: ParsedDocument;
  author: string | null;
}

export interface ImportRequest {
  /** A string is pasted text. */
  input: string | PickedFile | ParsedInput;
  /** If it is blank, the title comes from the input. */
  title?: string;
  /** The web address that the input came from. */
  uri?: string;
  folderId?: string | null;
  /** Cancels the import until its Source exists. */
  signal?: AbortSignal;
}

export interface FileDependencies {
  database: Database;
  files: FileStore;
  formats: readonly SourceFormat[];
}

export interface StagingContext extends FileDependencies {
  /** The id of the Source that the import creates. */
  id: string;
  signal?: AbortSignal;
}

/** A validated input whose files are in its Source's directory. */
export interface StagedSource {
  fields: Pick<SourceRecord, 'title'> &
    Partial<
      Pick<SourceRecord, 'type' | 'author' | 'pageCount' | 'file' | 'cover'>
    >;
  /** Null if the server parses the file. */
  document: ParsedDocument | null;
}
