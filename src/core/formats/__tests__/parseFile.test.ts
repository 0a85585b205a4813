import {createMultibyteEncoder} from '@exodus/bytes/multi-byte.js';

import {decodeText, MAX_TEXT_BYTES, parseFile} from '..';

const TEXT = 'Hang in there.\n别放弃，我们快到了。';
const encodeGbk = createMultibyteEncoder('gbk');

describe('decodeText', () => {
  test.each([
    ['UTF-8', Buffer.from(TEXT)],
    ['UTF-8 with a BOM', Buffer.from(`\uFEFF${TEXT}`)],
    ['UTF-16LE', Buffer.from(TEXT, 'utf16le')],
    ['UTF-16BE', Buffer.from(TEXT, 'utf16le').swap16()],
    ['UTF-16LE with a BOM', Buffer.from(`\uFEFF${TEXT}`, 'utf16le')],
    ['UTF-16BE with a BOM', Buffer.from(`\uFEFF${TEXT}`, 'utf16le').swap16()],
    ['GBK', encodeGbk(TEXT)],
  ])('reads %s', (_name, bytes) => {
    expect(decodeText(bytes)).toBe(TEXT);
  });

  test('reads Big5', () => {
    const text = 'Hang in there.\n別放棄，我們快到了。';
    expect(decodeText(createMultibyteEncoder('big5')(text))).toBe(text);
  });

  test('reads Windows-1252', () => {
    expect(decodeText(Buffer.from('It\x92s a caf\xE9.', 'latin1'))).toBe(
      'It’s a café.',
    );
  });

  test('reads a file whose only non-ASCII byte is at the end', () => {
    const bytes = Buffer.from(
      `${'We sat. '.repeat(40_000)}A caf\xE9.`,
      'latin1',
    );
    expect(decodeText(bytes).slice(-5)).toBe('café.');
  });
});

describe('parseFile', () => {
  test.each(['notes.txt', 'notes.TXT', 'notes'])(
    'reads %s as text',
    async fileName => {
      expect(await parseFile(fileName, Buffer.from(TEXT))).toMatchObject({
        title: 'notes',
        sentences: [
          {text: 'Hang in there.', translation: '别放弃，我们快到了。'},
        ],
      });
    },
  );

  test('reads text that starts like the signature of an image', async () => {
    const {sentences} = await parseFile(
      'a.txt',
      Buffer.from('BMW’s cars sell well.'),
    );
    expect(sentences[0].text).toBe('BMW’s cars sell well.');
  });

  test.each([
    ['an empty file', 'empty', 'a.txt', new Uint8Array()],
    ['another extension', 'unsupportedFormat', 'a.docx', Buffer.from(TEXT)],
    [
      'renamed RTF',
      'unsupportedFormat',
      'a.txt',
      Buffer.from('{\\rtf1 Hello}'),
    ],
    [
      'binary data',
      'notText',
      'a.txt',
      Uint8Array.from({length: 999}, (_, index) => index * 7),
    ],
    [
      'text whose encoding is misdetected',
      'unknownEncoding',
      'a.txt',
      encodeGbk('“It’s late,” he said. '.repeat(20)),
    ],
    [
      'a file over the size limit',
      'tooLarge',
      'a.txt',
      new Uint8Array(MAX_TEXT_BYTES + 1),
    ],
  ])('rejects %s as %s', async (_name, code, fileName, bytes) => {
    await expect(parseFile(fileName, bytes)).rejects.toMatchObject({code});
  });
});
