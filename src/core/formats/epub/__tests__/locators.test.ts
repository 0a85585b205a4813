import {buildXhtml} from '@dev/testing/epub';
import {importEpub} from '@dev/testing/importEpub';

async function readSentences(content: string | Uint8Array) {
  const {sentences} = await importEpub({
    chapters: [{body: ''}],
    files: {'OPS/chapter1.xhtml': content},
  });
  return sentences;
}

function declareEncoding(encoding: string, body: string) {
  return buildXhtml(body).replace('UTF-8', encoding);
}

describe('offsets', () => {
  test.each([
    ['entities', '<p>A&amp;B&nbsp;&#x1F600;</p>', 'A&B\u00A0😀'],
    ['CRLF and CR', '<p>A\r\nB\rC</p>\r\n', 'A\nB\nC\n'],
    ['CDATA', '<p><![CDATA[A<b>&amp;]]></p>', 'A<b>&amp;'],
    ['a line break', '<p>A<br/>B</p>', 'AB'],
    [
      'self-closing tags',
      '<script src="a.js"/><title/><p>A<a id="x"/></p>',
      'A',
    ],
    ['a comment and an instruction', '<p>A<!-- note --><?page 3?></p>', 'A'],
    ['a script and a style sheet', '<script>x</script><style>p{}</style>', ''],
    ['hidden text', '<p hidden="">AB</p>', 'AB'],
  ])('a locator counts %s as the DOM does', async (_name, markup, domText) => {
    const sentences = await readSentences(
      buildXhtml(`${markup}<p>We left.</p>`),
    );
    expect(sentences.at(-1).locator).toEqual({
      spineIndex: 0,
      ranges: [[domText.length, domText.length + 8]],
    });
  });

  test('a locator leaves out a note reference', async () => {
    const [{locator}] = await readSentences(
      buildXhtml('<p>The tide<sup>12</sup> rose.</p>'),
    );
    expect(locator.ranges).toEqual([
      [0, 8],
      [10, 16],
    ]);
  });

  test('a locator covers the whitespace that its sentence collapses', async () => {
    const sentences = await readSentences(
      buildXhtml('<p>\n  It\n  rose.  We left. </p>'),
    );
    expect(sentences.map(({locator}) => locator.ranges)).toEqual([
      [[3, 13]],
      [[15, 23]],
    ]);
  });

  test('a character or a CRLF that two reads divide counts once', async () => {
    // The paragraph's 25 bytes share no factor with the size of a read.
    const sentences = await readSentences(
      buildXhtml('<p>It’s high now.</p>\r\n'.repeat(12_000)),
    );
    expect(sentences.at(-1).locator.ranges).toEqual([
      [11_999 * 15, 11_999 * 15 + 14],
    ]);
  });
});

describe('encodings', () => {
  const encodeUtf16 = () =>
    Buffer.from(
      `\uFEFF${declareEncoding('UTF-16', '<p>It’s high.</p>')}`,
      'utf16le',
    );

  test.each([
    [
      'UTF-8 with a byte order mark',
      `\uFEFF${buildXhtml('<p>It’s high.</p>')}`,
    ],
    [
      'UTF-8 that claims to be UTF-16',
      declareEncoding('UTF-16', '<p>It’s high.</p>'),
    ],
    [
      'UTF-8 with a stale meta charset',
      '<html xmlns="http://www.w3.org/1999/xhtml"><meta charset="gb2312"/><p>It’s high.</p>',
    ],
    ['UTF-16LE', encodeUtf16()],
    ['UTF-16BE', encodeUtf16().swap16()],
    [
      'GBK',
      Buffer.from(
        declareEncoding('GB2312', '<p>It\xA1\xAFs high.</p>'),
        'latin1',
      ),
    ],
    [
      'Windows-1252',
      Buffer.from(
        '<meta charset="windows-1252"><p>It\x92s high.</p>',
        'latin1',
      ),
    ],
  ])('a document in %s is decoded', async (_name, content) => {
    expect(await readSentences(content)).toMatchObject([{text: 'It’s high.'}]);
  });

  test.each([
    ['GBK', '<p>It\xA1\xAFs high.</p>'],
    ['Windows-1252', '<p>It\x92s high.</p>'],
  ])('a document in undeclared %s is refused', async (_name, body) => {
    await expect(
      readSentences(Buffer.from(buildXhtml(body), 'latin1')),
    ).rejects.toMatchObject({code: 'unknownEncoding'});
  });

  test('a style sheet in an undeclared encoding is accepted', async () => {
    const head = '<link rel="stylesheet" href="style.css"/>';
    const {sentences} = await importEpub({
      chapters: [{head, body: '<p>We left.</p>'}],
      files: {'OPS/style.css': Buffer.from('/* \xCB\xCE */', 'latin1')},
    });
    expect(sentences).toHaveLength(1);
  });
});

test.each([
  [
    'unclosed tags',
    '<html><head><title>Page</title><body><p>Fish & chips<p>We <b>left.',
  ],
  [
    'uppercase tags',
    '<HTML><BODY><P CLASS=a>Fish & chips</P><P>We left.</P></BODY></HTML>',
  ],
  [
    'no body',
    '<html><head><title>Page</title></head><p>Fish & chips</p><p>We left.</p></html>',
  ],
])('a document with %s is read', async (_name, content) => {
  expect(await readSentences(content)).toMatchObject([
    {text: 'Fish & chips', locator: {ranges: [[0, 12]]}},
    {text: 'We left.', locator: {ranges: [[12, 20]]}},
  ]);
});
