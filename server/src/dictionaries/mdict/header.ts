import {normalizeEncoding, TextDecoder} from '@exodus/bytes/encoding.js';
import {Parser} from 'htmlparser2';

import {assertIntact, DictionaryError} from '../dictionaryError';
import type {ReadRange} from '../input/binaryFile';
import {MAX_TEXT_LENGTH} from '../limits';

const ENCRYPTION_FLAGS = {registration: 1, keyIndex: 2};
/** MdxBuilder writes this if its Title field is left as it is. */
const PLACEHOLDER_TITLE = 'Title (No HTML code allowed)';

export type MdictHeader = ReturnType<typeof readHeader>;

function parseRootElement(xml: string) {
  const elements: {name: string; attributes: Record<string, string>}[] = [];
  new Parser(
    {onopentag: (name, attributes) => (elements[0] ??= {name, attributes})},
    {xmlMode: true},
  ).end(xml);
  return elements[0];
}

function createDecoder(label: string) {
  const encoding = normalizeEncoding(label);
  if (!encoding || encoding === 'replacement') {
    throw new DictionaryError('unknownEncoding', `Unknown encoding ${label}`);
  }
  return new TextDecoder(encoding);
}

export function readHeader(readRange: ReadRange) {
  const size = readRange(0, 4).readUInt32BE();
  assertIntact(size <= MAX_TEXT_LENGTH, 'File has no MDict header');
  const bytes = readRange(4, size);
  // Version 3 writes its header in UTF-8.
  const root = parseRootElement(bytes.toString(bytes[1] ? 'utf8' : 'utf16le'));
  const version = parseFloat(root?.attributes.GeneratedByEngineVersion ?? '');
  assertIntact(root && version > 0, 'File has no MDict header');
  if (version >= 3) {
    throw new DictionaryError(
      'unsupportedVersion',
      `MDict version ${version} is not supported`,
    );
  }
  const {Encrypted, Encoding, Format, StyleSheet, Title} = root.attributes;
  const flags =
    Encrypted === 'Yes' ? ENCRYPTION_FLAGS.registration : Number(Encrypted);
  if (flags & ENCRYPTION_FLAGS.registration) {
    throw new DictionaryError(
      'registrationRequired',
      'File is encrypted and needs a registration key',
    );
  }
  const decoder = createDecoder(
    root.name === 'Library_Data' ? 'utf-16' : Encoding || 'utf-8',
  );
  return {
    title: Title === PLACEHOLDER_TITLE ? undefined : Title,
    isVersion2: version >= 2,
    isKeyIndexEncrypted: (flags & ENCRYPTION_FLAGS.keyIndex) !== 0,
    isPlainText: Format === 'Text',
    styleTable: StyleSheet ?? '',
    integerSize: version >= 2 ? 8 : 4,
    codeUnitSize: decoder.encoding.startsWith('utf-16') ? 2 : 1,
    decodeText: (text: Buffer) => decoder.decode(text),
    /** The header's size precedes it, and its checksum follows. */
    endOffset: size + 8,
  };
}
