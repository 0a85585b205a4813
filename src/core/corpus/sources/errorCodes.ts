export const TRANSCRIPTION_ERROR_CODES = [
  'noSpeech',
  'noAudio',
  'unreadableAudio',
  'mediaUnavailable',
  'modelDownloadFailed',
  'diskFull',
  'uploadFailed',
  'storageLimit',
  'transcriptionLimit',
  'transcriptionFailed',
] as const;

export type TranscriptionErrorCode = (typeof TRANSCRIPTION_ERROR_CODES)[number];

export const SOURCE_ERROR_CODES = [
  ...TRANSCRIPTION_ERROR_CODES,
  'importFailed',
  'extractionFailed',
  'parsingFailed',
  'passwordRequired',
  'passwordIncorrect',
  'damaged',
  'drmProtected',
  'tooManyPages',
  'tooManySentences',
] as const;

/** `unknown` stands for any code that only a newer app or server writes. */
export type SourceErrorCode = (typeof SOURCE_ERROR_CODES)[number] | 'unknown';
