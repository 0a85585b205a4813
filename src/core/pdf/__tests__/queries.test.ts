import {seedSource} from '@dev/testing/corpus';
import {openTestDatabase} from '@dev/testing/database';

import {
  findRefusedPdf,
  getFirstSentenceIndex,
  getPageSentenceRange,
  listSectionPages,
} from '..';

async function seedPdf(fields = {}) {
  const database = await openTestDatabase();
  const sentences = [2, 2, 5].map(page => ({text: 'It rained.', page}));
  const {source} = await seedSource(database, {
    type: 'pdf',
    sentences,
    ...fields,
  });
  return {database, id: source.id};
}

test.each([
  ['a page with text', 2, 0],
  ['a page without text', 3, 2],
  ['a page after the text', 9, 2],
])('finds the Sentence for %s', async (_name, page, expectedIndex) => {
  const {database, id} = await seedPdf();
  expect(await getFirstSentenceIndex(database, id, page)).toBe(expectedIndex);
});

test('lists the pages of the titled Sections', async () => {
  const {database, id} = await seedPdf({
    sections: [
      {title: null, firstSentenceIndex: 0},
      {title: 'Later', firstSentenceIndex: 2},
    ],
  });
  expect(await listSectionPages(database, id)).toEqual([
    {title: 'Later', page: 5, depth: 0},
  ]);
});

test('refuses a PDF that the server finds protected', async () => {
  const {database, id} = await seedPdf({
    status: 'failed',
    errorCode: 'drmProtected',
  });
  expect(await findRefusedPdf(database)).toMatchObject({
    sourceId: id,
    code: 'drmProtected',
  });
});

test('keeps a PDF whose failure a retry can fix', async () => {
  const {database} = await seedPdf({
    status: 'failed',
    errorCode: 'parsingFailed',
  });
  expect(await findRefusedPdf(database)).toBeNull();
});

test('keeps a PDF that the learner is reading, whatever the server finds', async () => {
  const position = {
    sentenceIndex: 0,
    charOffset: 0,
    page: 4,
    progress: 0.5,
    movedAt: 1,
  };
  const {database} = await seedPdf({
    status: 'failed',
    errorCode: 'damaged',
    position,
  });
  expect(await findRefusedPdf(database)).toBeNull();
});

test.each([
  ['a page with text', 2, [0, 2]],
  ['a page without text', 3, [0, 0]],
])('finds the Sentence range of %s', async (_name, page, expectedRange) => {
  const {database, id} = await seedPdf();
  expect(await getPageSentenceRange(database, id, page)).toEqual(expectedRange);
});
