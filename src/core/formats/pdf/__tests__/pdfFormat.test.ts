import {createTestPlatform} from '@dev/testing/platform';

import {createPdfFormat} from '../pdfFormat';

const {files} = createTestPlatform();
const format = createPdfFormat(files);

const HEAD = '%PDF-1.7\n1 0 obj <</Filter /FlateDecode>> endobj\n';
const END = 'startxref\r\n4711\r\n%%EOF';

async function prepareContent(content) {
  await files.writeText('book.pdf', content);
  return format.prepare({filePath: 'book.pdf', directory: 'source'});
}

function buildEncryptedContent(handler) {
  return `${HEAD}17 0 obj <</Filter/DCTDecode>> endobj\n7 0 obj <</Filter/${handler}/V 4>> endobj\ntrailer <</Encrypt 7 0 R>>\n${END}`;
}

test('recognizes a PDF after leading bytes', () => {
  expect(format.matches(`Warning: output started\r\n${HEAD}`)).toBe(true);
});

test('does not recognize a text about PDF', () => {
  expect(format.matches('Such a file starts with %PDF-1.7 or so.')).toBe(false);
});

test('accepts padding after the end of the file', async () => {
  expect(await prepareContent(HEAD + END + '\0'.repeat(8192))).toEqual({
    type: 'pdf',
  });
});

test('accepts a file with a password', async () => {
  expect(await prepareContent(buildEncryptedContent('Standard'))).toEqual({
    type: 'pdf',
  });
});

test.each([
  ['a truncated file', HEAD],
  ['a truncated linearized file', `${HEAD}startxref\n0\n%%EOF\n2 0 obj`],
  ['a web page with the extension', '<html>Please sign in</html>'],
])('refuses %s as damaged', async (_name, content) => {
  await expect(prepareContent(content)).rejects.toMatchObject({
    code: 'damaged',
  });
});

test.each(['EBX_HANDLER', 'Adobe.PubSec', 'FOPN_foweb'])(
  'refuses the security handler %s as DRM',
  async handler => {
    await expect(
      prepareContent(buildEncryptedContent(handler)),
    ).rejects.toMatchObject({code: 'drmProtected'});
  },
);
