import type {TranscriptionErrorCode} from '@core/corpus';
import {ImportError} from '@core/formats';

export class TranscriptionError extends Error {
  override readonly name = 'TranscriptionError';

  constructor(
    readonly code: TranscriptionErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** Returns null for an error whose cause is unknown. */
export function getErrorCode(error: unknown): TranscriptionErrorCode | null {
  if (error instanceof ImportError && error.code === 'diskFull') {
    return 'diskFull';
  }
  return error instanceof TranscriptionError ? error.code : null;
}

/** Reports a failure of `work` as `code`, unless its cause is already known. */
export async function attributeFailure<Result>(
  code: TranscriptionErrorCode,
  work: Promise<Result>,
): Promise<Result> {
  try {
    return await work;
  } catch (error) {
    throw new TranscriptionError(getErrorCode(error) ?? code, String(error));
  }
}
