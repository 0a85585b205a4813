import {MAX_SENTENCES_PER_SOURCE} from '@phrasetrail/corpus';
import type {TFunction} from 'i18next';

import {ImportError, MAX_TEXT_BYTES} from '@core/formats';

const LIMITS = {
  maxMegabytes: MAX_TEXT_BYTES / 1024 ** 2,
  maxSentenceCount: MAX_SENTENCES_PER_SOURCE,
};

export function getImportErrorMessage(
  t: TFunction<'import'>,
  error: Error,
): string {
  const code = error instanceof ImportError ? error.code : 'storage';
  return t(`errors.${code}`, LIMITS);
}
