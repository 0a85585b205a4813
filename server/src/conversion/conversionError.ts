import type {ConversionErrorCode} from '@phrasetrail/corpus';

/** A file that another attempt would not convert either. */
export class ConversionError extends Error {
  override readonly name = 'ConversionError';
  readonly code: ConversionErrorCode;

  constructor(code: ConversionErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}
