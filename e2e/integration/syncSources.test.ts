import {getSource} from '@core/corpus';
import {
  deleteSyncedSentences,
  insertSyncedRecords,
  updateSyncedRecord,
} from '@core/db';
import {countRows} from '@dev/testing/corpus';
import {buildSentence, buildSource} from '@dev/testing/records';

import {
  deleteLemma,
  findPhrase,
  getLemmas,
  gradeLemma,
  importText,
  removeSource,
  saveLemma,
} from './support/actions';
import {dropRequest, forwardRequest, syncInOrder} from './support/device';
import {startSyncFixture} from './support/syncFixture';

const LONG_TEXT = 'The harbor was calm.\n\n'.repeat(1500);

describe('import', () => {
  test('a text becomes ready with extracted Phrases on every device', async () => {
    const {server, phone, expectConvergence} = await startSyncFixture({
      startJobs: true,
    });
    await importText(phone, 'She turned the offer down.');
    await phone.sync();

    await server.dependencies.jobQueue.waitUntilIdle();

    const records = await expectConvergence();
    expect(records.source).toMatchObject([{status: 'ready'}]);
    expect(getLemmas(records)).toContain('turn down');
  });

  test('extraction waits for the last Sentence', async () => {
    const {phone} = await startSyncFixture();
    const source = buildSource({status: 'queued', sentenceCount: 2});
    await phone.database.write(async transaction => {
      await insertSyncedRecords(transaction, 'source', [source]);
      await insertSyncedRecords(transaction, 'sentence', [
        buildSentence({sourceId: source.id, text: 'Wait.'}),
      ]);
    });

    await phone.sync();

    expect(phone.exchanges.at(-1).response.hasPendingJobs).toBe(false);
  });

  test('setting a failed Source to queued starts its extraction', async () => {
    const {phone} = await startSyncFixture();
    const sourceId = await importText(phone, 'Never give in.');
    const setStatus = status =>
      phone.database.write(transaction =>
        updateSyncedRecord(transaction, 'source', sourceId, {status}),
      );
    await setStatus('failed');
    await phone.sync();

    await setStatus('queued');
    await phone.sync();

    expect(
      phone.exchanges.map(({response}) => response.hasPendingJobs),
    ).toEqual([false, true]);
  });

  test('a device does not receive its own Sentences', async () => {
    const {phone} = await startSyncFixture();
    await importText(phone, LONG_TEXT);

    await phone.sync();

    const pulledChanges = phone.exchanges.flatMap(
      ({response}) => response.changes,
    );
    expect(pulledChanges.map(change => change.entity)).toEqual(['source']);
  });

  test('a new device gets Cards and ReviewLogs before the Sentences', async () => {
    const {phone, tablet} = await startSyncFixture();
    const sourceId = await importText(phone, LONG_TEXT);
    await saveLemma(phone, 'harbor', 'The harbor was calm.');
    await gradeLemma(phone, 'harbor');
    await phone.sync();
    tablet.interceptOnce(forwardRequest);
    tablet.interceptOnce(dropRequest);

    await tablet.trySync();

    expect((await findPhrase(tablet, 'harbor')).card.schedule.reps).toBe(1);
    expect(await getSource(tablet.database, sourceId)).toMatchObject({
      isDownloading: true,
      isReadable: false,
    });
  });

  test('an interrupted download completes after a restart', async () => {
    const {phone, tablet} = await startSyncFixture();
    const sourceId = await importText(phone, LONG_TEXT);
    await phone.sync();
    tablet.interceptOnce(forwardRequest);
    tablet.interceptOnce(dropRequest);
    await tablet.trySync();

    await tablet.restart();
    await tablet.sync();

    expect(await countRows(tablet.database, 'sentences')).toBe(1500);
    expect(await getSource(tablet.database, sourceId)).toMatchObject({
      isDownloading: false,
      isReadable: true,
    });
  });
});

describe('deletion', () => {
  async function startWithSuggestion() {
    const fixture = await startSyncFixture();
    const sourceId = await importText(fixture.phone, 'Never give in.');
    await fixture.phone.sync();
    fixture.suggestPhrase('give in');
    await syncInOrder(fixture.phone, fixture.tablet);
    return {...fixture, sourceId};
  }

  test('removes a suggestion that occurs only in that Source', async () => {
    const {phone, sourceId, expectConvergence} = await startWithSuggestion();

    await removeSource(phone, sourceId);

    expect(await expectConvergence()).toMatchObject({
      source: [],
      sentence: [],
      occurrence: [],
      phrase: [],
    });
  });

  test('keeps a suggestion that another Source has', async () => {
    const {phone, tablet, sourceId, suggestPhrase, expectConvergence} =
      await startWithSuggestion();
    await importText(tablet, 'They give in easily.');
    await tablet.sync();
    suggestPhrase('give in');

    await removeSource(phone, sourceId);

    expect(getLemmas(await expectConvergence())).toEqual(['give in']);
  });

  test('removes the files of the Source on other devices', async () => {
    const {phone, tablet, sourceId} = await startWithSuggestion();
    const path = `sources/${sourceId}/cache`;
    await tablet.platform.files.writeText(path, 'cached');

    await removeSource(phone, sourceId);
    await syncInOrder(phone, tablet);

    expect(await tablet.platform.files.getSize(path)).toBeNull();
  });

  test('a save from another device restores a pruned suggestion', async () => {
    const {phone, tablet, sourceId, expectConvergence} =
      await startWithSuggestion();
    await removeSource(phone, sourceId);
    await phone.sync();

    await saveLemma(tablet, 'give in', 'Never give in.');

    expect(await expectConvergence()).toMatchObject({
      phrase: [{state: 'saved'}],
      card: [{context: {text: 'Never give in.'}}],
    });
  });

  test.each([{isPruned: false}, {isPruned: true}])(
    'a deleted Phrase is not suggested again (isPruned: $isPruned)',
    async ({isPruned}) => {
      const {phone, tablet, sourceId, suggestPhrase, expectConvergence} =
        await startWithSuggestion();
      if (isPruned) {
        await removeSource(phone, sourceId);
      }
      await deleteLemma(tablet, 'give in');
      await importText(tablet, 'They give in easily.');
      await syncInOrder(phone, tablet);

      suggestPhrase('give in');

      expect(getLemmas(await expectConvergence())).toEqual([]);
    },
  );

  test('discarded Sentences leave every device, and their Source stays', async () => {
    const {phone, sourceId, expectConvergence} = await startWithSuggestion();

    await deleteSyncedSentences(phone.database, sourceId);

    expect(await expectConvergence()).toMatchObject({
      source: [{id: sourceId}],
      sentence: [],
      phrase: [],
    });
  });
});
