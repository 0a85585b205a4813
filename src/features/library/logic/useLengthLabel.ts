import {useTranslation} from 'react-i18next';

import {formatTimestamp} from '@core/audio';
import type {SourceSummary} from '@core/corpus';

/** Returns the duration, the page count or the word count, or null while none is known. */
export function useLengthLabel({
  durationSec,
  pageCount,
  wordCount,
}: SourceSummary): string | null {
  const {t} = useTranslation('library');
  if (durationSec) {
    return formatTimestamp(durationSec * 1000);
  }
  if (pageCount) {
    return t('source.pageCount', {count: pageCount});
  }
  return wordCount > 0 ? t('source.wordCount', {count: wordCount}) : null;
}
