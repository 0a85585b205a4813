import {MAX_USEFULNESS} from '@phrasetrail/corpus';

import {createExtractionFixture} from '../../../dev/testing/extractionFixture';
import {buildCardRecord} from '../../../dev/testing/studyRecords';
import {findPhraseByLemma} from '../../records/lemmas';
import {insertRecords, updateRecord} from '../../records/repository';
import {changeSettings} from '../../users/service';

const {jobQueue, createAccount, close} = createExtractionFixture(':memory:');
let account;

beforeEach(async () => {
  account = createAccount();
  const sourceId = account.insertSource([
    'She was meticulous, reluctant and obstreperous.',
    'Of course, her neighbour cheerfully made an offer.',
    'They could not make ends meet.',
  ]);
  jobQueue.enqueue(account.userId, 'extraction', sourceId);
  await jobQueue.waitUntilIdle();
});
afterAll(close);

const findPhrase = lemma => findPhraseByLemma(account, lemma);
const getUsefulness = lemma => findPhrase(lemma).usefulness;

function changeLevel(level) {
  changeSettings(account, jobQueue, {level});
  return jobQueue.waitUntilIdle();
}

test.each(['reluctant', 'cheerfully', 'neighbour', 'of course'])(
  '"%s" is within the default level',
  lemma => {
    expect(findPhrase(lemma)).toBeNull();
  },
);

test('an idiom is more useful than a rare word', () => {
  expect(getUsefulness('make ends meet')).toBeGreaterThan(
    getUsefulness('obstreperous'),
  );
});

test('an exam word is more useful than a rare word', () => {
  expect(getUsefulness('meticulous')).toBeGreaterThan(
    getUsefulness('obstreperous'),
  );
});

test('skipping the level question starts no job', () => {
  changeSettings(account, jobQueue, {level: 'cet4'});
  expect(jobQueue.hasPendingJobs(account.userId)).toBe(false);
});

test('a lower level adds suggestions to an existing Source', async () => {
  await changeLevel('gaokao');
  expect(findPhrase('reluctant')).toMatchObject({state: 'suggested'});
});

test('a higher level withdraws the suggestions within it', async () => {
  await changeLevel('gre');
  expect(findPhrase('meticulous')).toBeNull();
});

test('a suggestion gains usefulness at a level closer to its own', async () => {
  const previousUsefulness = getUsefulness('meticulous');
  await changeLevel('kaoyan');
  expect(getUsefulness('meticulous')).toBeGreaterThan(previousUsefulness);
});

test('returning to a level restores its Occurrences', async () => {
  const occurrenceCount = account.listRecords('occurrence').length;
  await changeLevel('gre');
  await changeLevel('cet4');
  expect(account.listRecords('occurrence')).toHaveLength(occurrenceCount);
});

test.each([{state: 'saved'}, {state: 'known'}, {origin: 'manual'}])(
  'a higher level keeps a Phrase with %j',
  async fields => {
    updateRecord(account, 'phrase', findPhrase('meticulous').id, fields);
    await changeLevel('gre');
    expect(findPhrase('meticulous')).toMatchObject(fields);
  },
);

test('a level change keeps the score of a saved Phrase that is marked known', async () => {
  const phrase = account.insertPhrase('tide', {
    state: 'known',
    usefulness: MAX_USEFULNESS,
  });
  insertRecords(account, 'card', [buildCardRecord(phrase.id)]);
  await changeLevel('gre');
  expect(getUsefulness('tide')).toBe(MAX_USEFULNESS);
});

test("a level change leaves another account's suggestions", async () => {
  changeSettings(createAccount(), jobQueue, {level: 'gre'});
  await jobQueue.waitUntilIdle();
  expect(findPhrase('meticulous')).toMatchObject({state: 'suggested'});
});
