import {deflateSync} from 'node:zlib';

const RECORDS_PER_BLOCK = 200;

interface MdictOptions {
  title?: string;
  /** Header attributes that replace the defaults. */
  attributes?: Record<string, string>;
  isCompressed?: boolean;
}

function encodeIntegers(byteCount: number, ...values: number[]): Buffer {
  const digits = values.map(value =>
    value.toString(16).padStart(byteCount * 2, '0'),
  );
  return Buffer.from(digits.join(''), 'hex');
}

/** A zlib stream ends with the Adler-32 of its content. */
function computeChecksum(bytes: Buffer): Buffer {
  return deflateSync(bytes, {level: 0}).subarray(-4);
}

function encodeBlock(parts: Buffer[], isCompressed = true) {
  const content = Buffer.concat(parts);
  const bytes = Buffer.concat([
    Buffer.from([isCompressed ? 2 : 0, 0, 0, 0]),
    computeChecksum(content),
    isCompressed ? deflateSync(content) : content,
  ]);
  const sizes = encodeIntegers(8, bytes.length, content.length);
  return {bytes, sizes, contentSize: content.length};
}

function encodeHeader(tagName: string, attributes: Record<string, string>) {
  const pairs = Object.entries(attributes).map(
    ([name, value]) =>
      `${name}="${value.replace(/[&<>"]/g, match => `&#${match.charCodeAt(0)};`)}"`,
  );
  const text = Buffer.from(`<${tagName} ${pairs.join(' ')}/>\r\n\0`, 'utf16le');
  return [
    encodeIntegers(4, text.length),
    text,
    computeChecksum(text).reverse(),
  ];
}

/** Writes version 2.0 of the container that MDX and MDD files share. */
function buildMdict(
  records: [key: string, content: Buffer][],
  header: Buffer[],
  encoding: 'utf8' | 'utf16le',
  isCompressed?: boolean,
): Buffer {
  const unitSize = encoding === 'utf8' ? 1 : 2;
  const encodeKey = (key: string) => Buffer.from(`${key}\0`, encoding);
  const encodeIndexKey = (key = '') => [
    encodeIntegers(2, encodeKey(key).length / unitSize - 1),
    encodeKey(key),
  ];
  const indexParts: Buffer[] = [];
  const keyBlocks: Buffer[] = [];
  const recordSizes: Buffer[] = [];
  const recordBlocks: Buffer[] = [];
  let offset = 0;
  for (let start = 0; start < records.length; start += RECORDS_PER_BLOCK) {
    const batch = records.slice(start, start + RECORDS_PER_BLOCK);
    const keyBlock = encodeBlock(
      batch.flatMap(([key, content]) => {
        offset += content.length;
        return [encodeIntegers(8, offset - content.length), encodeKey(key)];
      }),
    );
    const contents = batch.map(([, content]) => content);
    const recordBlock = encodeBlock(contents, isCompressed);
    indexParts.push(
      encodeIntegers(8, batch.length),
      ...encodeIndexKey(batch[0]?.[0]),
      ...encodeIndexKey(batch.at(-1)?.[0]),
      keyBlock.sizes,
    );
    keyBlocks.push(keyBlock.bytes);
    recordSizes.push(recordBlock.sizes);
    recordBlocks.push(recordBlock.bytes);
  }
  const sumSizes = (parts: Buffer[]) =>
    parts.reduce((sum, part) => sum + part.length, 0);
  const index = encodeBlock(indexParts);
  const counts = [keyBlocks.length, records.length];
  const keySizes = [index.contentSize, index.bytes.length, sumSizes(keyBlocks)];
  const keyHeader = encodeIntegers(8, ...counts, ...keySizes);
  return Buffer.concat([
    ...header,
    keyHeader,
    computeChecksum(keyHeader),
    index.bytes,
    ...keyBlocks,
    encodeIntegers(8, ...counts, sumSizes(recordSizes), sumSizes(recordBlocks)),
    ...recordSizes,
    ...recordBlocks,
  ]);
}

export function buildMdx(
  entries: [headword: string, html: string][],
  {title = 'Harbor Dictionary', attributes, isCompressed}: MdictOptions = {},
): Buffer {
  return buildMdict(
    entries.map(([headword, html]) => [headword, Buffer.from(`${html}\r\n\0`)]),
    encodeHeader('Dictionary', {
      GeneratedByEngineVersion: '2.0',
      Encrypted: '0',
      Encoding: 'UTF-8',
      Format: 'Html',
      Title: title,
      ...attributes,
    }),
    'utf8',
    isCompressed,
  );
}

export function buildMdd(files: [path: string, content: Buffer][]): Buffer {
  return buildMdict(
    files.map(([path, content]) => [
      `/${path}`.replace(/[/\\]+/g, '\\'),
      content,
    ]),
    encodeHeader('Library_Data', {GeneratedByEngineVersion: '2.0'}),
    'utf16le',
  );
}
