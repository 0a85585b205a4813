import {
  changePhrases,
  markKnown,
  undoBulkSave,
  undoGrade,
  unmarkKnown,
} from '@core/corpus';
import {undoWordList} from '@core/wordLists';
import {importList} from '@dev/testing/wordLists';

import {syncRequestSchema} from '../../server/src/sync/schemas';
import {exchangeChanges} from '../../server/src/sync/service';
import {
  deleteLemma,
  findPhrase,
  getLemmas,
  gradeLemma,
  importText,
  removeSource,
  saveLemma,
} from './support/actions';
import {dropResponse, syncInOrder} from './support/device';
import {startSyncFixture} from './support/syncFixture';

async function startWithSuggestion() {
  const fixture = await startSyncFixture();
  const sourceId = await importText(fixture.phone, 'We watch the tide.');
  await fixture.phone.sync();
  fixture.suggestPhrase('tide');
  await fixture.phone.sync();
  return {...fixture, sourceId};
}

async function undoGradeOfDeletedPhrase() {
  const fixture = await startSyncFixture();
  const {phone, tablet} = fixture;
  await saveLemma(phone, 'tide');
  const logId = await gradeLemma(phone, 'tide');
  await syncInOrder(phone, tablet);
  await undoGrade(phone.database, logId);
  await deleteLemma(tablet, 'tide');
  return fixture;
}

test.each([
  ['before', 'phone'],
  ['after', 'tablet'],
])(
  'a grade whose undo reaches the server %s the delete of its Phrase is not archived',
  async (_, firstDeviceName) => {
    const fixture = await undoGradeOfDeletedPhrase();

    await fixture[firstDeviceName].sync();

    expect((await fixture.expectConvergence()).archivedReviewLog).toEqual([]);
  },
);

test('an app without ArchivedReviewLogs pulls none of their tombstones', async () => {
  const {server, userId, expectConvergence} = await undoGradeOfDeletedPhrase();
  await expectConvergence();
  const request = syncRequestSchema.parse({
    cursor: null,
    changes: [],
    shouldPull: true,
  });

  const {changes} = await exchangeChanges(server.dependencies, userId, request);

  expect(changes.map(({entity}) => entity)).toContain('reviewLog');
  expect(changes.map(({entity}) => entity)).not.toContain('archivedReviewLog');
});

test('undoing a list keeps a word that a device with a slow clock has marked known', async () => {
  const {phone, tablet, expectConvergence} = await startSyncFixture();
  const listId = await importList(phone.database, 'tide', {now: 5000});
  await expectConvergence();
  await markKnown(tablet.database, {lemma: 'tide'}, 1000);
  await tablet.sync();

  await undoWordList(phone.database, listId);

  expect(getLemmas(await expectConvergence())).toEqual(['tide']);
});

test('undoing both lists of a word deletes it after the clock was set back', async () => {
  const {phone, expectConvergence} = await startSyncFixture();
  const listIds = [
    await importList(phone.database, 'tide', {now: 5000}),
    await importList(phone.database, 'tide', {now: 1000, state: 'known'}),
  ];

  for (const listId of listIds) {
    await undoWordList(phone.database, listId);
  }

  expect(getLemmas(await expectConvergence())).toEqual([]);
});

test('undoing a bulk save keeps a Phrase that an offline device saved earlier', async () => {
  const {phone, tablet, expectConvergence} = await startWithSuggestion();
  await tablet.sync();
  const change = {action: 'save', phraseIds: [await saveLemma(tablet, 'tide')]};
  const result = await changePhrases(phone.database, change, Date.now());
  await syncInOrder(phone, tablet);

  await undoBulkSave(phone.database, result);

  expect(await expectConvergence()).toMatchObject({
    phrase: [{state: 'saved'}],
    card: [{}],
  });
});

async function saveThroughList({database}) {
  const listId = await importList(database, 'tide');
  return () => undoWordList(database, listId);
}

async function saveInBulk(device) {
  const {id} = await findPhrase(device, 'tide');
  const change = {action: 'save', phraseIds: [id]};
  const result = await changePhrases(device.database, change, Date.now());
  return () => undoBulkSave(device.database, result);
}

test.each([
  ['list', saveThroughList],
  ['bulk save', saveInBulk],
])(
  'an offline unmark leaves a suggestion if the undo of a %s has deleted the Card',
  async (_, saveSuggestion) => {
    const {phone, tablet, expectConvergence} = await startWithSuggestion();
    const undoSave = await saveSuggestion(phone);
    await expectConvergence();
    await markKnown(tablet.database, {lemma: 'tide'}, 1);
    await unmarkKnown(tablet.database, 'tide', 2);

    await undoSave();
    await phone.sync();

    expect(await expectConvergence()).toMatchObject({
      phrase: [{state: 'suggested'}],
      card: [],
    });
  },
);

test('a list saves an imported suggestion that another device has since marked known', async () => {
  const {phone, tablet, expectConvergence} = await startWithSuggestion();
  await importList(phone.database, 'tide', {state: 'known'});
  await unmarkKnown(phone.database, 'tide', 1);
  await expectConvergence();
  await markKnown(tablet.database, {lemma: 'tide'}, 2);
  await tablet.sync();

  await importList(phone.database, 'tide');

  expect(await expectConvergence()).toMatchObject({
    phrase: [{state: 'saved'}],
    card: [{}],
  });
});

test('a save restores a Phrase that was merged into a suggestion before its pruning', async () => {
  const {phone, tablet, sourceId, expectConvergence} =
    await startWithSuggestion();
  await markKnown(tablet.database, {lemma: 'tide'}, 1);
  await unmarkKnown(tablet.database, 'tide', 2);
  tablet.interceptOnce(dropResponse);
  await tablet.trySync();
  await removeSource(phone, sourceId);
  await phone.sync();

  await saveLemma(tablet, 'tide');
  await expectConvergence();

  expect(await findPhrase(phone, 'tide')).toMatchObject({state: 'saved'});
});
