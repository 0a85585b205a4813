import {MAX_FILE_BYTES, MAX_SENTENCES_PER_SOURCE} from '@phrasetrail/corpus';
import type {TFunction} from 'i18next';

import {DuplicateSourceError} from '@core/corpus';
import {ImportError, MAX_TEXT_BYTES} from '@core/formats';
import {LinkError} from '@core/links';

const LIMITS = {
  maxGigabytes: MAX_FILE_BYTES / 1024 ** 3,
  maxMegabytes: MAX_TEXT_BYTES / 1024 ** 2,
  maxSentenceCount: MAX_SENTENCES_PER_SOURCE,
};

export function getImportErrorMessage(
  t: TFunction<'import'>,
  error: unknown,
): string {
  if (error instanceof LinkError) {
    return t(`link.errors.${error.code}`);
  }
  const code = error instanceof ImportError ? error.code : 'storage';
  const title = error instanceof DuplicateSourceError ? error.source.title : '';
  return t(`errors.${code}`, {...LIMITS, title});
}
