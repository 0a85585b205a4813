import {gzipSync} from 'node:zlib';

interface StarDictOptions {
  name?: string;
  /** If empty, each field of a record starts with its type. */
  typeSequence?: string;
  synonyms?: [synonym: string, word: string][];
  offsetBits?: 32 | 64;
  isCompressed?: boolean;
}

function encodeRow(word: string, integers: number[]): Buffer {
  const bytes = Buffer.alloc(integers.length * 4);
  integers.forEach((value, index) => bytes.writeUInt32BE(value, index * 4));
  return Buffer.concat([Buffer.from(`${word}\0`), bytes]);
}

/** Returns the content of each file by its name. */
export function buildStarDict(
  entries: [word: string, record: string | Buffer][],
  {
    name = 'Harbor Dictionary',
    typeSequence = 'm',
    synonyms = [],
    offsetBits = 32,
    isCompressed = false,
  }: StarDictOptions = {},
): Record<string, Buffer> {
  let offset = 0;
  const idx = Buffer.concat(
    entries.map(([word, record]) => {
      const size = Buffer.byteLength(record);
      const location = offsetBits === 64 ? [0, offset, size] : [offset, size];
      offset += size;
      return encodeRow(word, location);
    }),
  );
  const dict = Buffer.concat(entries.map(([, record]) => Buffer.from(record)));
  const syn = Buffer.concat(
    synonyms.map(([synonym, target]) =>
      encodeRow(synonym, [entries.findIndex(([word]) => word === target)]),
    ),
  );
  const lines = [
    "StarDict's dict ifo file",
    'version=3.0.0',
    `bookname=${name}`,
    `wordcount=${entries.length}`,
    `idxfilesize=${idx.length}`,
    `idxoffsetbits=${offsetBits}`,
    typeSequence && `sametypesequence=${typeSequence}`,
  ];
  return {
    'harbor.ifo': Buffer.from(lines.join('\n')),
    ...(isCompressed
      ? {'harbor.idx.gz': gzipSync(idx), 'harbor.dict.dz': gzipSync(dict)}
      : {'harbor.idx': idx, 'harbor.dict': dict}),
    ...(synonyms.length > 0 && {'harbor.syn': syn}),
  };
}
