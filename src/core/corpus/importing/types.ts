import type {MediaLink, SourceRecord} from '@phrasetrail/corpus';

import type {Database} from '@core/db';
import type {ParsedDocument, SourceFormat} from '@core/formats';
import type {FileStore, PickedFile} from '@core/platform';

/** A text that the server has parsed, such as a web article. */
export interface ParsedInput {
  document: ParsedDocument;
  author: string | null;
}

/** A video or a podcast that stays at its address until it is downloaded. */
export interface MediaLinkInput {
  mediaLink: MediaLink;
  type: 'video' | 'podcast';
  title: string;
  author?: string | null;
  durationSec?: number | null;
  /** The FileStore path of an image, which the importer copies. */
  coverPath?: string | null;
  transcript?: ParsedDocument | null;
}

/** Decides whether the server converts a Matroska file. Declining a required conversion refuses the file. */
type ConfirmConversion = (offer: {isRequired: boolean}) => Promise<boolean>;

export interface ImportRequest {
  /** A string is pasted text. */
  input: string | PickedFile | ParsedInput | MediaLinkInput;
  /** If it is blank, the title comes from the input. */
  title?: string;
  /** The web address that the input came from. */
  uri?: string;
  folderId?: string | null;
  confirmConversion?: ConfirmConversion;
  /** Receives a value from 0 to 1 while a book is unpacked and parsed. */
  onReadProgress?(fraction: number): void;
  /** Cancels the import until its Source exists. */
  signal?: AbortSignal;
}

export interface FileDependencies {
  database: Database;
  files: FileStore;
  formats: readonly SourceFormat[];
}

export interface ImportDependencies extends FileDependencies {
  unplayableExtensions?: readonly string[];
}

export interface StagingContext extends ImportDependencies {
  /** The id of the Source that the import creates. */
  id: string;
  confirmConversion?: ConfirmConversion;
  onReadProgress?: ImportRequest['onReadProgress'];
  signal?: AbortSignal;
}

/** A validated input whose files are in its Source's directory. */
export interface StagedSource {
  fields: Pick<SourceRecord, 'title'> &
    Partial<
      Pick<
        SourceRecord,
        | 'type'
        | 'author'
        | 'pageCount'
        | 'file'
        | 'cover'
        | 'durationSec'
        | 'mediaLink'
        | 'conversion'
      >
    >;
  /** Null if the server parses the file, and for media without a transcript. */
  document: ParsedDocument | null;
}
