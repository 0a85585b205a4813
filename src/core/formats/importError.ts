export type ImportErrorCode =
  /** The input has no visible characters. */
  | 'empty'
  /** The input has no English words, or almost none. */
  | 'noEnglish'
  /** The subtitles have a Chinese track and no English one. */
  | 'chineseOnly'
  /** The content has no cues of a supported subtitle format. */
  | 'notSubtitles'
  /** The content is binary data. */
  | 'notText'
  /** The text is garbled. Saving the file as UTF-8 solves it. */
  | 'unknownEncoding'
  /** The extension or the content belongs to a format that has no parser. */
  | 'unsupportedFormat'
  /** The phone cannot play the container, and the server does not convert it. */
  | 'unplayableMedia'
  /** The phone cannot play the Matroska file, and its conversion was declined. */
  | 'conversionRequired'
  /** Subtitles were picked with media files, and belong to none of them. */
  | 'unpairedSubtitles'
  /** The file is incomplete, or its structure is invalid. */
  | 'damaged'
  /** The book's content is encrypted. */
  | 'drmProtected'
  /** The book has only images. */
  | 'noText'
  /** The unpacked book exceeds a limit on its size or its number of files. */
  | 'archiveTooLarge'
  /** The input exceeds `MAX_TEXT_BYTES`. */
  | 'tooLarge'
  /** The file exceeds `MAX_FILE_BYTES`. */
  | 'fileTooLarge'
  /** A Source with the same content exists. */
  | 'duplicate'
  /** The file is not the one that its Source was imported from. */
  | 'differentFile'
  /** A free account has its maximum number of Sources. */
  | 'sourceLimit'
  /** The phone has too little free space. */
  | 'diskFull'
  /** The input exceeds `MAX_SENTENCES_PER_SOURCE`. */
  | 'tooManySentences';

/** Input that cannot be imported. The app translates `code` for display. */
export class ImportError extends Error {
  readonly code: ImportErrorCode;

  constructor(code: ImportErrorCode, message: string) {
    super(message);
    this.name = 'ImportError';
    this.code = code;
  }
}

export function isSourceLimitError(error: unknown): boolean {
  return error instanceof ImportError && error.code === 'sourceLimit';
}
