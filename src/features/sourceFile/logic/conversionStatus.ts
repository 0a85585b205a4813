import type {SourceSummary} from '@core/corpus';
import {getExtension, MATROSKA_EXTENSION} from '@core/formats';

const RETRYABLE_STATUSES = ['none', 'storageLimit', 'unknown'];

/** A failed conversion's status is its cause. */
export function getConversionStatus({
  conversion,
  file,
  mediaLink,
}: SourceSummary) {
  if (mediaLink || getExtension(file?.name ?? '') !== MATROSKA_EXTENSION) {
    return 'unsupportedVideo';
  }
  return conversion?.state === 'failed'
    ? conversion.errorCode
    : (conversion?.state ?? 'none');
}

export function canRequestConversion(source: SourceSummary): boolean {
  return RETRYABLE_STATUSES.includes(getConversionStatus(source));
}
