import {
  createFolder,
  getContinueReading,
  getSource,
  listSources,
  markSourceOpened,
  renameSource,
  savePosition,
} from '@core/corpus';
import {countRows, seedSource} from '@dev/testing/corpus';
import {openTestDatabase} from '@dev/testing/database';

const POSITION = {sentenceIndex: 1, charOffset: 4, progress: 0.5};
let database;

beforeEach(async () => {
  database = await openTestDatabase();
});

const listTitles = async query =>
  (await listSources(database, query)).map(source => source.title);

test.each([
  ['added', ['Lesson 2', 'apples', 'Lesson 10']],
  ['title', ['apples', 'Lesson 2', 'Lesson 10']],
  ['lastOpened', ['Lesson 10', 'Lesson 2', 'apples']],
])('Sources sort by %s', async (sortMode, expectedTitles) => {
  await seedSource(database, {
    title: 'Lesson 10',
    createdAt: 1,
    lastOpenedAt: 9,
  });
  await seedSource(database, {
    title: 'Lesson 2',
    createdAt: 3,
    lastOpenedAt: 8,
  });
  await seedSource(database, {title: 'apples', createdAt: 2});
  expect(await listTitles({sortMode})).toEqual(expectedTitles);
});

test.each([
  ['added', ['Lesson 11', 'Lesson 10']],
  ['title', ['Lesson 9', 'Lesson 10']],
])(
  'a limit keeps the first Sources by %s',
  async (sortMode, expectedTitles) => {
    for (const number of [10, 9, 11]) {
      await seedSource(database, {
        title: `Lesson ${number}`,
        createdAt: number,
      });
    }
    expect(await listTitles({sortMode, limit: 2})).toEqual(expectedTitles);
  },
);

test('a Folder lists only its own Sources', async () => {
  const folderId = await createFolder(database, 'Novels', 1);
  await seedSource(database, {title: 'Inside', folderId});
  await seedSource(database, {title: 'Outside'});
  expect(await listTitles({folderId, sortMode: 'added'})).toEqual(['Inside']);
});

test('a Source counts each of its Phrases once', async () => {
  const {source} = await seedSource(database, {
    sentences: ['The tide rose.', 'The tide hid the keel.'],
    phrases: [{lemma: 'tide'}, {lemma: 'keel'}],
  });
  expect((await getSource(database, source.id)).phraseCount).toBe(2);
});

test('a Source is not readable before its last Sentence arrives', async () => {
  const {source} = await seedSource(database, {sentenceCount: 2});
  expect((await getSource(database, source.id)).isReadable).toBe(false);
});

test('an unrecognized error code is reported as unknown', async () => {
  const {source} = await seedSource(database, {
    status: 'failed',
    errorCode: 'addedInALaterVersion',
  });
  expect((await getSource(database, source.id)).errorCode).toBe('unknown');
});

test('a new title is trimmed', async () => {
  const {source} = await seedSource(database);
  await renameSource(database, source.id, ' Tides ');
  expect(await listTitles({sortMode: 'added'})).toEqual(['Tides']);
});

test('a blank title is refused', async () => {
  const {source} = await seedSource(database);
  await expect(renameSource(database, source.id, ' ')).rejects.toMatchObject({
    code: 'invalidTitle',
  });
});

test('opening a Source writes no position', async () => {
  const {source} = await seedSource(database);
  await markSourceOpened(database, source.id, 5);
  expect(await getSource(database, source.id)).toMatchObject({
    lastOpenedAt: 5,
    position: null,
  });
});

test('an unchanged position queues no change', async () => {
  const {source} = await seedSource(database, {
    position: {...POSITION, movedAt: 1},
  });
  await savePosition(database, source.id, POSITION, 2);
  expect(await countRows(database, 'changes')).toBe(0);
});

test('reading continues in the last opened Source that is not finished', async () => {
  await seedSource(database, {title: 'Unopened'});
  await seedSource(database, {title: 'Older', lastOpenedAt: 1});
  await seedSource(database, {title: 'Current', lastOpenedAt: 2});
  await seedSource(database, {
    title: 'Finished',
    lastOpenedAt: 3,
    position: {...POSITION, progress: 1, movedAt: 3},
  });
  expect((await getContinueReading(database)).source.title).toBe('Current');
});

test('the Source to continue counts the saved Phrases of its current Section', async () => {
  const {source} = await seedSource(database, {
    lastOpenedAt: 1,
    sentences: ['A mast fell.', 'The tide rose.', 'The tide hid the keel.'],
    sections: [
      {title: 'One', firstSentenceIndex: 0},
      {title: 'Two', firstSentenceIndex: 1},
    ],
    phrases: [
      {lemma: 'mast', state: 'saved'},
      {lemma: 'tide', state: 'saved'},
      {lemma: 'keel'},
    ],
  });
  await savePosition(database, source.id, POSITION, 2);
  expect(await getContinueReading(database)).toMatchObject({
    source: {progress: 0.5},
    sectionIndex: 1,
    savedPhraseCount: 1,
  });
});
