import {strToU8, unzipSync, zipSync} from 'fflate';

import {buildEpub} from '@dev/testing/epub';
import {importEpub} from '@dev/testing/importEpub';
import {createTestPlatform} from '@dev/testing/platform';

const CHAPTERS = [{body: '<p>We sailed at dawn.</p>'}];
const AES = 'http://www.w3.org/2001/04/xmlenc#aes128-cbc';

function buildBook(files = {}) {
  return Buffer.from(buildEpub({chapters: CHAPTERS, files}));
}

function buildEncryptedBook(algorithm: string, path: string) {
  return buildBook({
    'OPS/font.otf': 'font',
    'META-INF/encryption.xml': `<encryption><enc:EncryptedData><enc:EncryptionMethod Algorithm="${algorithm}"/><enc:CipherData><enc:CipherReference URI="${path}"/></enc:CipherData></enc:EncryptedData></encryption>`,
  });
}

/** Returns the bytes from the central directory's record of the last entry. */
function getLastEntryRecord(book: Buffer) {
  return book.subarray(book.lastIndexOf('PK\x01\x02'));
}

function expectRefusal(book, code: string, platform?) {
  return expect(importEpub(book, platform)).rejects.toMatchObject({
    name: 'ImportError',
    code,
  });
}

describe('encryption', () => {
  test('a book with an encrypted chapter is DRM-protected', () =>
    expectRefusal(
      buildEncryptedBook(AES, 'OPS/chapter1.xhtml'),
      'drmProtected',
    ));

  test('a book with a password is DRM-protected', () => {
    const book = buildBook();
    getLastEntryRecord(book).writeUInt16LE(1, 8);
    return expectRefusal(book, 'drmProtected');
  });

  test.each([
    [
      'IDPF font obfuscation',
      'http://www.idpf.org/2008/embedding',
      'OPS/font.otf',
    ],
    [
      'Adobe font obfuscation',
      'http://ns.adobe.com/pdf/enc#RC',
      'OPS/font.otf',
    ],
    ['the encryption of a file that does not exist', AES, 'OPS/agent.css'],
  ])('%s is not DRM', async (_name, algorithm, path) => {
    const {sentences} = await importEpub(buildEncryptedBook(algorithm, path));
    expect(sentences).toHaveLength(1);
  });
});

describe('damage', () => {
  test.each([
    ['an empty file', new Uint8Array()],
    ['an incomplete download', buildBook().subarray(0, 900)],
    ['a book without a container', buildBook({'META-INF/container.xml': null})],
    ['a book without its package', buildBook({'OPS/package.opf': null})],
    [
      'a book with an empty spine',
      buildBook({'OPS/package.opf': '<package/>'}),
    ],
    [
      'a book without one of its chapters',
      buildBook({'OPS/chapter1.xhtml': null}),
    ],
    [
      'a book whose package is outside it',
      buildBook({
        'META-INF/container.xml': '<rootfile full-path="../package.opf"/>',
      }),
    ],
  ])('%s is damaged', (_name, book) => expectRefusal(book, 'damaged'));

  test('a book that fails a checksum is damaged', () => {
    const book = buildBook();
    book.write('failed', book.indexOf('sailed'));
    return expectRefusal(book, 'damaged');
  });
});

describe('content', () => {
  test('another kind of ZIP archive is an unsupported format', () =>
    expectRefusal(
      zipSync({'word/document.xml': strToU8('<document/>')}),
      'unsupportedFormat',
    ));

  test('a book of images has no text', () =>
    expectRefusal(
      {chapters: [{body: '<img src="1.jpg" alt="Page one"/>'}]},
      'noText',
    ));

  test('a Chinese book has no English', () =>
    expectRefusal(
      {chapters: [{body: '<p>我们在黎明启航。</p>'}]},
      'noEnglish',
    ));
});

describe('containment', () => {
  test.each([
    '../outside.txt',
    'OPS/../../outside.txt',
    '..\\outside.txt',
    '/outside.txt',
  ])(
    'the entry %s stops the import before anything is unpacked',
    async path => {
      const platform = createTestPlatform();
      await expectRefusal(buildBook({[path]: 'text'}), 'damaged', platform);
      expect(await platform.files.listDirectory('source')).toEqual([]);
    },
  );

  test('a symbolic link is not unpacked', async () => {
    const platform = createTestPlatform();
    const link = [
      strToU8('../../book.epub'),
      {os: 3, attrs: 0o120777 * 2 ** 16},
    ];
    await importEpub(zipSync({...unzipSync(buildBook()), link}), platform);
    expect(await platform.files.listDirectory('source/book')).toEqual([
      'META-INF',
      'OPS',
      'mimetype',
    ]);
  });
});

describe('limits', () => {
  test('a book that unpacks to more than 3 GB is too large', () => {
    const book = buildBook();
    getLastEntryRecord(book).writeUInt32LE(3 * 1024 ** 3, 24);
    return expectRefusal(book, 'archiveTooLarge');
  });

  test('an entry that understates its size is not unpacked past it', async () => {
    const platform = createTestPlatform();
    const padding = new Uint8Array(1024 ** 2);
    const book = Buffer.from(zipSync({...unzipSync(buildBook()), padding}));
    getLastEntryRecord(book).writeUInt32LE(10, 24);
    book.writeUInt32LE(10, book.lastIndexOf('PK\x03\x04') + 22);
    await expectRefusal(book, 'damaged', platform);
    expect(
      await platform.files.getSize('source/book/padding'),
    ).toBeLessThanOrEqual(10);
  });

  test('a book with more than 20,000 entries is too large', () => {
    const entries = Array.from({length: 20_000}, (_, index) => [
      `OPS/${index}`,
      '',
    ]);
    return expectRefusal(
      buildBook(Object.fromEntries(entries)),
      'archiveTooLarge',
    );
  });

  test('a document of more than 10 MB is too large', () =>
    expectRefusal(
      buildBook({'OPS/chapter1.xhtml': new Uint8Array(10 * 1024 ** 2 + 1)}),
      'archiveTooLarge',
    ));

  test('a book that exceeds the free space is refused', () => {
    const platform = createTestPlatform();
    platform.files.getFreeBytes = async () => 100;
    return expectRefusal(buildBook(), 'diskFull', platform);
  });
});
