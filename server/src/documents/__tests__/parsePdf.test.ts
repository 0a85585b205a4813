import {buildPdf, layOutLines} from '../../../dev/testing/buildPdf';
import {parsePages, parsePdfBytes} from '../../../dev/testing/pdfFixture';
import {MAX_PAGE_COUNT} from '../pdf/parsePdf';

const pages = [
  [
    {text: 'Departure', x: 72, y: 60, size: 16},
    ...layOutLines(['The harbor was calm.']),
  ],
  [
    {text: 'Arrival', x: 72, y: 60, size: 16},
    ...layOutLines(['The pier was empty.']),
  ],
];

test('starts a section at each heading', async () => {
  expect((await parsePages(...pages)).sections).toEqual([
    {title: 'Departure', firstSentenceIndex: 0},
    {title: 'Arrival', firstSentenceIndex: 2},
  ]);
});

test('prefers the outline to the headings', async () => {
  const outline = [
    {title: '第一章', page: 1},
    {title: '2. Arrival', page: 2},
  ];
  const {sections} = await parsePdfBytes(await buildPdf({pages, outline}));
  expect(sections).toEqual([
    {title: '第一章', firstSentenceIndex: 0},
    {title: '2. Arrival', firstSentenceIndex: 2},
  ]);
});

test.each([
  ['Mara Lindqvist', 'Mara Lindqvist'],
  ['Administrator', null],
  ['Microsoft Office User', null],
  ['微软用户', null],
])('reads the author %s as %s', async (author, expected) => {
  expect((await parsePdfBytes(await buildPdf({pages, author}))).author).toBe(
    expected,
  );
});

test('opens an encrypted file whose user password is empty', async () => {
  const {sentences} = await parsePdfBytes(
    await buildPdf({pages, password: ''}),
  );
  expect(sentences).toHaveLength(4);
});

test('rejects an unknown security handler as DRM', async () => {
  const text = Buffer.from(await buildPdf({pages, password: 'x'})).toString(
    'latin1',
  );
  const bytes = Buffer.from(text.replace('/Standard', '/EBX_HAND'), 'latin1');
  await expect(parsePdfBytes(bytes)).rejects.toMatchObject({
    code: 'drmProtected',
  });
});

test.each([0, 300])(
  'rejects a file truncated to %i bytes as damaged',
  async length => {
    const bytes = (await buildPdf({pages})).slice(0, length);
    await expect(parsePdfBytes(bytes)).rejects.toMatchObject({code: 'damaged'});
  },
);

test('rejects a file over the page limit', async () => {
  const bytes = await buildPdf({pages: Array(MAX_PAGE_COUNT + 1).fill([])});
  await expect(parsePdfBytes(bytes)).rejects.toMatchObject({
    code: 'tooManyPages',
  });
});
