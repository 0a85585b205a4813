import {
  isMediaSource,
  type SourceSummary,
  TRANSCRIPTION_ERROR_CODES,
  type TranscriptionErrorCode,
} from '@core/corpus';

/** An HLS stream has no file to transcribe. */
export function canTranscribe(source: SourceSummary): boolean {
  return (
    isMediaSource(source) &&
    !source.mediaLink?.isHls &&
    source.status !== 'transcribing'
  );
}

export function isTranscriptionErrorCode(
  errorCode: string | null,
): errorCode is TranscriptionErrorCode {
  return TRANSCRIPTION_ERROR_CODES.some(code => code === errorCode);
}

export function getTranscriptionError({
  errorCode,
}: SourceSummary): TranscriptionErrorCode | null {
  return isTranscriptionErrorCode(errorCode) ? errorCode : null;
}

/** A conversion replaces the file, so a transcription waits for it. */
export function isConverting({conversion}: SourceSummary): boolean {
  return conversion !== null && conversion.state !== 'failed';
}
