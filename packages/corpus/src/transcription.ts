import type {SourceRecord, SourceStatus} from './records';

export const TRANSCRIPTION_MODELS = ['local', 'cloud'] as const;
export type TranscriptionModel = (typeof TRANSCRIPTION_MODELS)[number];

/** Returns the status after a cancelled transcription, which may have displaced the extraction of earlier Sentences. */
export function getStatusWithoutTranscription({
  sentenceCount,
}: Pick<SourceRecord, 'sentenceCount'>): SourceStatus {
  return sentenceCount > 0 ? 'queued' : 'ready';
}
