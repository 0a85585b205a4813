import type {DictionaryErrorCode} from '@phrasetrail/corpus';

/** Files that another attempt would not convert either. */
export class DictionaryError extends Error {
  constructor(
    readonly code: DictionaryErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function assertIntact(
  condition: unknown,
  message: string,
): asserts condition {
  if (!condition) {
    throw new DictionaryError('damaged', message);
  }
}
