import {useTranslation} from 'react-i18next';

import type {SourceSummary} from '@core/corpus';

/** Returns the page count or else the word count, or null while neither is known. */
export function useLengthLabel({
  pageCount,
  wordCount,
}: SourceSummary): string | null {
  const {t} = useTranslation('library');
  if (pageCount) {
    return t('source.pageCount', {count: pageCount});
  }
  return wordCount > 0 ? t('source.wordCount', {count: wordCount}) : null;
}
