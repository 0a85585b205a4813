export type CorpusErrorCode =
  | 'invalidFolderName'
  | 'invalidTitle'
  | 'invalidLemma'
  | 'invalidSnippet'
  | 'invalidSentence'
  | 'invalidDefinition'
  /** The record was deleted, possibly on another device. */
  | 'notFound'
  /** The input of an incomplete import is not on this device. */
  | 'inputMissing';

/** A refused write. The app translates `code` for display. */
export class CorpusError extends Error {
  readonly code: CorpusErrorCode;

  constructor(code: CorpusErrorCode, message: string) {
    super(message);
    this.name = 'CorpusError';
    this.code = code;
  }
}

/** Returns `value`, or throws `code` if its length is outside the inclusive range. */
export function requireLength(
  value: string,
  [minLength, maxLength]: [number, number],
  code: CorpusErrorCode,
): string {
  if (value.length < minLength || value.length > maxLength) {
    throw new CorpusError(
      code,
      `${code}: length ${value.length} is outside the range ${minLength} to ${maxLength}`,
    );
  }
  return value;
}

export function requireFound<Value>(value: Value | null, id: string): Value {
  if (value === null) {
    throw new CorpusError('notFound', `No record has the id ${id}`);
  }
  return value;
}
