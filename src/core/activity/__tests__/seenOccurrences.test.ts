import {deleteSource, savePhrase} from '@core/corpus';
import {insertRecords} from '@core/db';
import {buildContext, seedSource} from '@dev/testing/corpus';
import {openTestDatabase} from '@dev/testing/database';
import {createTestPlatform} from '@dev/testing/platform';
import {buildActivity} from '@dev/testing/records';

import {listSeenOccurrences} from '..';

const SENTENCES = Array.from({length: 5}, (_, index) => ({
  text: 'They set off.',
  startMs: index * 2000,
  endMs: index * 2000 + 1500,
}));
const POSITION = {sentenceIndex: 2, charOffset: 0, progress: 0.4, movedAt: 1};

async function setUp({rangesByDevice = [], ...sourceFields}) {
  const database = await openTestDatabase();
  const seed = await seedSource(database, {
    sentences: SENTENCES,
    phrases: [{lemma: 'set off'}],
    ...sourceFields,
  });
  const activities = rangesByDevice.map(seenRanges =>
    buildActivity({sourceId: seed.source.id, seenRanges}),
  );
  await database.write(transaction =>
    insertRecords(transaction, 'activity', activities),
  );
  const listIndexes = async () =>
    (await listSeenOccurrences(database, seed.phrases[0].id)).map(
      occurrence => occurrence.sentenceIndex,
    );
  return {...seed, database, listIndexes};
}

test.each([
  ['nothing in an unopened Source', {}, []],
  [
    'the ranges of all devices',
    {rangesByDevice: [[[0, 1]], [[3, 5]]]},
    [0, 3, 4],
  ],
  [
    'the text before the position if no range is recorded',
    {position: POSITION},
    [0, 1],
  ],
  [
    'all of a finished Source without ranges',
    {position: {...POSITION, progress: 1}},
    [0, 1, 2, 3, 4],
  ],
  [
    'nothing that a jump has skipped',
    {position: POSITION, rangesByDevice: [[[2, 3]]]},
    [2],
  ],
  [
    'what was played of an episode',
    {type: 'podcast', rangesByDevice: [[[1900, 6200]]]},
    [1, 2],
  ],
  [
    'what was played with a subtitle offset',
    {type: 'video', subtitleOffsetMs: 2000, rangesByDevice: [[[1900, 6200]]]},
    [0, 1],
  ],
])('lists %s', async (_, seed, expectedIndexes) => {
  const {listIndexes} = await setUp(seed);
  expect(await listIndexes()).toEqual(expectedIndexes);
});

test('omits the Sentence of the Card', async () => {
  const {database, phrases, sentences, listIndexes} = await setUp({
    position: POSITION,
  });
  await savePhrase(
    database,
    {...phrases[0], context: buildContext(sentences[0], 'set off')},
    1,
  );
  expect(await listIndexes()).toEqual([1]);
});

test('omits a deleted Source', async () => {
  const {database, source, listIndexes} = await setUp({
    rangesByDevice: [[[0, 5]]],
  });
  await deleteSource(database, createTestPlatform().files, source.id);
  expect(await listIndexes()).toEqual([]);
});
