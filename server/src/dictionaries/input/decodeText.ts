import {legacyHookDecode} from '@exodus/bytes/encoding.js';
import {ENCODING_LABELS} from '@phrasetrail/text';
import {chardet} from 'jschardet';

/** Returns a WHATWG encoding label. */
export function detectEncoding(bytes: Uint8Array): string | undefined {
  const {encoding} = chardet.detect(bytes, {
    includeEncodings: Object.keys(ENCODING_LABELS),
    maxBytes: Math.max(bytes.length, 1),
    // The default is Windows-1252, which garbles all of a UTF-8 file that has one invalid byte.
    noMatchEncoding: 'utf-8',
  });
  return ENCODING_LABELS[encoding ?? 'utf-8'];
}

export function decodeText(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, detectEncoding(bytes));
}
