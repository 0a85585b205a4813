import {DICTIONARY_ERROR_CODES} from '@phrasetrail/corpus';

import {buildMdx} from '../../../dev/testing/buildMdict';
import {decompressLzo} from '../mdict/lzo';
import {computeRipemd128} from '../mdict/ripemd128';
import {convertEntry, convertFiles, getErrorCode} from './convertFiles';

const convertMdx = (entries, options = {}, controls = {}) =>
  convertFiles({'港口.mdx': buildMdx(entries, options)}, controls);
const generateEntries = count =>
  Array.from({length: count}, (_, index) => [`w${index}`, `sense ${index}`]);

test('reads the entries of every block', async () => {
  const entries = generateEntries(450);
  expect(await convertMdx(entries)).toMatchObject({
    name: 'Harbor Dictionary',
    entryCount: 450,
    senses: Object.fromEntries(entries),
  });
});

test.each(['', 'Title (No HTML code allowed)'])(
  'the title "%s" gives way to the file name',
  async title => {
    expect((await convertMdx([['a', 'b']], {title})).name).toBe('港口');
  },
);

test('headwords that differ in case share a key', async () => {
  const {findEntries} = await convertMdx([
    ['Polish', '波兰的'],
    ['polish', '擦亮'],
  ]);
  expect(findEntries('POLISH')).toMatchObject([
    {headword: 'Polish'},
    {headword: 'polish'},
  ]);
});

test('a chain of links resolves to its entry', async () => {
  const {findEntries} = await convertMdx([
    ['flown', '@@@LINK=flew'],
    ['flew', '@@@LINK=Fly'],
    ['fly', '飞'],
  ]);
  expect(findEntries('flown')).toMatchObject([{headword: 'fly', is_alias: 1}]);
});

test('a cycle of links resolves to nothing', async () => {
  const {findEntries} = await convertMdx([
    ['a', '@@@LINK=b'],
    ['b', '@@@LINK=a'],
    ['c', 'sea'],
  ]);
  expect(findEntries('a')).toEqual([]);
});

test('expands the style markers of a compact file', async () => {
  const attributes = {StyleSheet: '1\r\n<b>\r\n</b>\r\n2\r\n<i>\r\n</i>\r\n'};
  const {html} = await convertEntry('`1`n.`2`潮 `9`', {}, {attributes});
  expect(html).toBe('<b>n.</b><i>潮 `9`</i>');
});

test('escapes the records of a plain-text file', async () => {
  const {html} = await convertEntry(
    '<formal> 潮\n汐',
    {},
    {attributes: {Format: 'Text'}},
  );
  expect(html).toBe('<div>&lt;formal&gt; 潮</div><div>汐</div>');
});

test.each([
  [{Encrypted: '1'}, 'registrationRequired'],
  [{GeneratedByEngineVersion: '3.0'}, 'unsupportedVersion'],
  [{Encoding: 'EBCDIC'}, 'unknownEncoding'],
])('a header with %o is refused with %s', async (attributes, code) => {
  const mdx = buildMdx([['a', 'b']], {attributes});
  expect(await getErrorCode({'a.mdx': mdx})).toBe(code);
});

test.each([0, 3, 100, -200, -1])(
  'a file cut at offset %i is damaged',
  async end => {
    const mdx = buildMdx(generateEntries(300) as any).subarray(0, end);
    expect(await getErrorCode({'a.mdx': mdx})).toBe('damaged');
  },
);

test.each([true, false])(
  'a changed record is detected when isCompressed is %s',
  async isCompressed => {
    const mdx = buildMdx([['tide', 'the rise and fall of the sea']], {
      isCompressed,
    });
    mdx[mdx.length - 10]++;
    expect(await getErrorCode({'a.mdx': mdx})).toBe('damaged');
  },
);

test('no changed byte after the header causes an error without a code', async () => {
  const original = buildMdx([
    ['ebb', '退潮'],
    ['tide', '潮'],
  ]);
  for (
    let index = original.readUInt32BE() + 8;
    index < original.length;
    index++
  ) {
    const mdx = Buffer.from(original).fill(0xff, index, index + 1);
    expect([null, ...DICTIONARY_ERROR_CODES]).toContain(
      await getErrorCode({'a.mdx': mdx}),
    );
  }
});

test('reports increasing progress', async () => {
  const values: number[] = [];
  await convertMdx(
    generateEntries(300),
    {},
    {reportProgress: value => values.push(value)},
  );
  expect(values.length).toBeGreaterThan(50);
  expect(values).toEqual(values.toSorted((left, right) => left - right));
});

test('stops when it is cancelled halfway', async () => {
  const controller = new AbortController();
  const conversion = convertMdx(
    generateEntries(300),
    {},
    {
      signal: controller.signal,
      reportProgress: value => value > 0.5 && controller.abort(),
    },
  );
  await expect(conversion).rejects.toMatchObject({name: 'AbortError'});
});

test('computes the published RIPEMD-128 of "abc"', () => {
  expect(computeRipemd128(Buffer.from('abc')).toString('hex')).toBe(
    'c14a12199c66e4ba84636b0f69144c77',
  );
});

test('decompresses LZO literals and an overlapping match', () => {
  const stream = Buffer.from([20, 97, 98, 99, 36, 9, 0, 33, 17, 0, 0]);
  expect(decompressLzo(stream, 10).toString()).toBe('abcabcabc!');
});

test('refuses an LZO match beyond the declared size', () => {
  const stream = Buffer.from([18, 97, 32, 0, 0, 255, 0, 0, 17, 0, 0]);
  expect(() => decompressLzo(stream, 10)).toThrow('outside the output');
});
