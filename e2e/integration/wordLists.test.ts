import {addToReviewNow, editPhrase, markKnown} from '@core/corpus';
import {updateSyncedRecord} from '@core/db';
import {listWordLists, undoWordList} from '@core/wordLists';
import {importList} from '@dev/testing/wordLists';

import {
  findPhrase,
  getLemmas,
  gradeLemma,
  importText,
  saveLemma,
} from './support/actions';
import {createBackup} from './support/backup';
import {startSyncFixture} from './support/syncFixture';

async function startFixtureWithJobs() {
  const fixture = await startSyncFixture({startJobs: true});
  async function runJobs() {
    await fixture.phone.sync();
    await fixture.server.dependencies.jobQueue.waitUntilIdle();
    return fixture.expectConvergence();
  }
  return {...fixture, runJobs};
}

/** Both devices get a list whose only word was a suggestion before. */
async function importOverSuggestion() {
  const fixture = await startFixtureWithJobs();
  await importText(fixture.phone, 'She was meticulous about the lamp.');
  await fixture.runJobs();
  const listId = await importList(fixture.phone.database, 'meticulous,仔细');
  await fixture.runJobs();
  return {...fixture, listId};
}

test('the server fills a missing definition and keeps a given one', async () => {
  const {phone, expectConvergence} = await startSyncFixture();
  await importList(phone.database, 'word,definition\nlighthouses,\nquay,埠头');

  expect((await expectConvergence()).phrase).toMatchObject([
    {definitionZh: expect.stringContaining('灯塔')},
    {definitionZh: '埠头'},
  ]);
});

test('imported words gain Occurrences, and a frequent one once it is saved', async () => {
  const {phone, runJobs} = await startFixtureWithJobs();
  await importText(phone, 'The house had two lamps.');
  await runJobs();
  await importList(phone.database, 'lamp\nhouse');
  await runJobs();
  expect((await findPhrase(phone, 'lamp')).occurrenceCount).toBe(1);
  expect((await findPhrase(phone, 'house')).occurrenceCount).toBe(0);

  await addToReviewNow(phone.database, {lemma: 'house'}, Date.now());
  await runJobs();

  expect((await findPhrase(phone, 'house')).occurrenceCount).toBe(1);
});

test('a word of an undone list is suggested from a Source imported meanwhile', async () => {
  const {phone, runJobs} = await startFixtureWithJobs();
  const listId = await importList(phone.database, 'meticulous\nlamp');
  await importText(phone, 'She was meticulous about the lamp.');
  await runJobs();

  await undoWordList(phone.database, listId);

  expect(await runJobs()).toMatchObject({
    phrase: [{lemma: 'meticulous', state: 'suggested'}],
    card: [],
  });
});

test('an undo keeps a word that another device has reviewed', async () => {
  const {phone, tablet, expectConvergence} = await startSyncFixture();
  const listId = await importList(phone.database, 'tide\nquay');
  await expectConvergence();
  await gradeLemma(tablet, 'tide');
  await tablet.sync();

  await undoWordList(phone.database, listId);

  const records = await expectConvergence();
  expect(getLemmas(records)).toEqual(['tide']);
  expect(records.reviewLog).toHaveLength(1);
});

test('an undo restores a suggestion on every device', async () => {
  const {phone, listId, runJobs} = await importOverSuggestion();

  await undoWordList(phone.database, listId);

  expect(await runJobs()).toMatchObject({
    phrase: [{state: 'suggested', origin: 'auto'}],
    card: [],
  });
});

test('an undo keeps a merged word that another device has reviewed', async () => {
  const {phone, tablet, listId, runJobs} = await importOverSuggestion();
  await gradeLemma(tablet, 'meticulous');
  await tablet.sync();

  await undoWordList(phone.database, listId);

  expect(await runJobs()).toMatchObject({
    phrase: [{state: 'saved', definitionZh: '仔细'}],
    reviewLog: [{}],
  });
});

test('an undo keeps a merged word that another device has edited', async () => {
  const {phone, tablet, listId, runJobs} = await importOverSuggestion();
  const {id} = await findPhrase(tablet, 'meticulous');
  await editPhrase(tablet.database, id, {definitionZh: '严谨'}, Date.now());
  await tablet.sync();

  await undoWordList(phone.database, listId);

  expect(await runJobs()).toMatchObject({
    phrase: [{state: 'saved', definitionZh: '严谨'}],
    card: [{}],
  });
});

test('an undo keeps a word that another device has marked known', async () => {
  const {phone, tablet, expectConvergence} = await startSyncFixture();
  const listId = await importList(phone.database, 'tide\nquay');
  await expectConvergence();
  await markKnown(tablet.database, {lemma: 'tide'}, Date.now());
  await tablet.sync();

  await undoWordList(phone.database, listId);

  expect(getLemmas(await expectConvergence())).toEqual(['tide']);
});

test('undoing both lists of a word deletes it on every device', async () => {
  const {phone, expectConvergence} = await startSyncFixture();
  const listIds = [
    await importList(phone.database, 'tide'),
    await importList(phone.database, 'tide', {state: 'known', now: 6000}),
  ];
  await expectConvergence();

  for (const listId of listIds) {
    await undoWordList(phone.database, listId);
  }

  expect(getLemmas(await expectConvergence())).toEqual([]);
});

test('after a restore, a word of an undone list can still be suggested', async () => {
  const {phone, server, runJobs} = await startFixtureWithJobs();
  const listId = await importList(phone.database, 'meticulous');
  await runJobs();
  const restoreBackup = createBackup(server.dependencies.database);
  await undoWordList(phone.database, listId);
  await runJobs();

  restoreBackup();
  await runJobs();
  await importText(phone, 'She was meticulous about the lamp.');

  expect((await runJobs()).phrase).toMatchObject([
    {lemma: 'meticulous', state: 'suggested'},
  ]);
});

test('a restore does not delete a word that an undo has kept', async () => {
  const {phone, tablet, server, expectConvergence} = await startSyncFixture();
  const listId = await importList(phone.database, 'tide\nquay');
  await expectConvergence();
  const restoreBackup = createBackup(server.dependencies.database);
  await gradeLemma(tablet, 'tide');
  await tablet.sync();
  await undoWordList(phone.database, listId);
  await expectConvergence();

  restoreBackup();

  expect(await expectConvergence()).toMatchObject({
    phrase: [{lemma: 'tide'}],
    reviewLog: [{}],
  });
});

test('undoing the list of a guest after sign-in keeps the words of the account', async () => {
  const {phone, addGuestDevice, expectConvergence} = await startSyncFixture();
  await saveLemma(phone, 'tide');
  await importList(phone.database, 'keel', {now: 2000});
  await phone.sync();
  const guest = await addGuestDevice();
  await importList(guest.database, 'tide\nquay\nkeel');
  await guest.signIn();
  await expectConvergence();

  const [list] = await listWordLists(guest.database);
  await undoWordList(guest.database, list.id);

  expect(getLemmas(await expectConvergence())).toEqual(['keel', 'tide']);
});

test('an update of another field leaves a Card imported', async () => {
  const {phone, expectConvergence} = await startSyncFixture();
  await importList(phone.database, 'tide');
  const {card} = await findPhrase(phone, 'tide');

  await phone.database.write(transaction =>
    updateSyncedRecord(transaction, 'card', card.id, {isSuspended: true}),
  );

  expect((await expectConvergence()).card).toMatchObject([{isImported: true}]);
});

test('a Card queued without isImported is accepted', async () => {
  const {phone, expectConvergence} = await startSyncFixture();
  await saveLemma(phone, 'tide');

  await phone.database.write(transaction =>
    transaction.modify(
      'changes',
      "UPDATE changes SET payload = json_remove(payload, '$.records[0].isImported')",
    ),
  );

  expect((await expectConvergence()).card).toMatchObject([{isImported: false}]);
});
