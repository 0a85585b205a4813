export type JobKind =
  | 'accountOpening'
  | 'action'
  | 'activityRecording'
  | 'cleanup'
  | 'cloudTranscription'
  | 'dictionary'
  | 'download'
  | 'export'
  | 'import'
  | 'lexiconDownload'
  | 'localTranscription'
  | 'mediaConversion'
  | 'podcast'
  | 'purchase'
  | 'query'
  | 'sourceProcessing'
  | 'sync'
  | 'transcriptDownload'
  | 'transfer'
  | 'translation'
  | 'upload'
  | 'wordList';

export interface CrashReporter {
  /** Nothing is recorded or sent while it is disabled, which it is at first. */
  setEnabled(isEnabled: boolean): void;
  /** Sends the type and the stack of `error`, without its message. */
  captureError(error: unknown): void;
  /** Adds a breadcrumb to later reports. `cause` is sent unchanged, so it must be an error code. */
  recordJobFailure(job: JobKind, cause: string): void;
}
