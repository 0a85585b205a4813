import {legacyHookDecode} from '@exodus/bytes/encoding.js';
import {chardet} from 'jschardet';

import {MAX_TEXT_BYTES} from './limits';

/** The WHATWG label of each supported encoding, by its name in jschardet. */
const ENCODING_LABELS: Record<string, string> = {
  ascii: 'utf-8',
  'utf-8': 'utf-8',
  'UTF-8-SIG': 'utf-8',
  'UTF-16': 'utf-16',
  'utf-16-le': 'utf-16le',
  'utf-16-be': 'utf-16be',
  GB18030: 'gb18030',
  Big5: 'big5',
  'Windows-1252': 'windows-1252',
};

const DETECTION_OPTIONS = {
  includeEncodings: Object.keys(ENCODING_LABELS),
  // The default is 200 KB, and a book's first non-ASCII byte can come later.
  maxBytes: MAX_TEXT_BYTES,
};

export function decodeText(bytes: Uint8Array): string {
  return legacyHookDecode(
    bytes,
    ENCODING_LABELS[
      chardet.detect(bytes, DETECTION_OPTIONS).encoding ?? 'utf-8'
    ],
  );
}
