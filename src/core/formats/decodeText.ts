import {legacyHookDecode} from '@exodus/bytes/encoding.js';
import {ENCODING_LABELS} from '@phrasetrail/text';
import {chardet} from 'jschardet';

import {MAX_TEXT_BYTES} from './limits';

const DETECTION_OPTIONS = {
  includeEncodings: Object.keys(ENCODING_LABELS),
  // The default is 200 KB, and a book's first non-ASCII byte can come later.
  maxBytes: MAX_TEXT_BYTES,
  // The default is Windows-1252, which garbles all of a UTF-8 file that has one invalid byte.
  noMatchEncoding: 'utf-8',
};

export function decodeText(bytes: Uint8Array): string {
  return legacyHookDecode(
    bytes,
    ENCODING_LABELS[
      chardet.detect(bytes, DETECTION_OPTIONS).encoding ?? 'utf-8'
    ],
  );
}
