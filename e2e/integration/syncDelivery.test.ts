import {cpSync, rmSync} from 'node:fs';
import {join} from 'node:path';

import {createFolder, getSource, renameFolder} from '@core/corpus';
import {insertSyncedRecords} from '@core/db';
import {createMemoryKeyValueStore} from '@dev/testing/platformFakes';
import {buildPhrase} from '@dev/testing/records';

import {
  EASY,
  findPhrase,
  getLemmas,
  GOOD,
  gradeLemma,
  importText,
  saveLemma,
} from './support/actions';
import {dropRequest, dropResponse, EMAIL, syncInOrder} from './support/device';
import {startSyncFixture} from './support/syncFixture';

describe('delivery', () => {
  test('a lost response duplicates nothing', async () => {
    const {phone, expectConvergence} = await startSyncFixture();
    await importText(phone, 'Never give in. Please hold on.');
    await saveLemma(phone, 'give in', 'Never give in.');
    await gradeLemma(phone, 'give in', EASY, Date.parse('2026-03-06T09:00Z'));
    await gradeLemma(phone, 'give in', GOOD, Date.parse('2026-03-10T09:00Z'));
    phone.interceptOnce(dropResponse);
    await phone.trySync();

    await phone.restart();
    await saveLemma(phone, 'hold on', 'Please hold on.');

    const {phrase, occurrence, reviewLog} = await expectConvergence();
    expect([phrase.length, occurrence.length, reviewLog.length]).toEqual([
      2, 2, 2,
    ]);
    expect(
      (await findPhrase(phone, 'give in')).card.schedule.intervalDays,
    ).toBe(10);
  });

  test('a replayed edit does not overwrite a later one', async () => {
    const {phone, tablet, expectConvergence} = await startSyncFixture();
    const folderId = await createFolder(phone.database, 'First', 0);
    await renameFolder(phone.database, folderId, 'Second');
    phone.interceptOnce(dropResponse);
    await phone.trySync();
    await tablet.sync();
    await renameFolder(tablet.database, folderId, 'Third');

    await syncInOrder(tablet, phone);

    expect((await expectConvergence()).folder).toMatchObject([{name: 'Third'}]);
  });

  test('a phone restored from a backup regains its later work and sends new work', async () => {
    const {phone, expectConvergence} = await startSyncFixture();
    const directory = join(phone.platform.documentDirectory, 'databases');
    const backupDirectory = `${directory}-backup`;
    await phone.restart(() =>
      cpSync(directory, backupDirectory, {recursive: true}),
    );
    await importText(phone, 'Never give in.');
    await saveLemma(phone, 'give in', 'Never give in.');
    await phone.sync();

    await phone.restart(() => {
      rmSync(directory, {recursive: true});
      cpSync(backupDirectory, directory, {recursive: true});
    });
    await saveLemma(phone, 'hold on');

    expect(getLemmas(await expectConvergence())).toEqual([
      'give in',
      'hold on',
    ]);
  });

  test('10 MB of offline changes arrive once, in order and without key-value storage', async () => {
    const {addDevice, readServerRecords} = await startSyncFixture();
    const storage = createMemoryKeyValueStore();
    const device = await addDevice({storage});
    storage.setItem = () => Promise.reject(new Error('Storage is full'));
    const book = `The ${'very '.repeat(60)}calm harbor slept. `.repeat(7000);
    for (let bookIndex = 0; bookIndex < 3; bookIndex++) {
      await importText(device, book);
    }
    const queued = await device.database.selectAll(
      'SELECT change_id AS changeId, payload_length AS length FROM changes ORDER BY sequence',
    );

    await device.restart();
    await device.sync();

    const sent = device.exchanges.flatMap(({request}) => request.changes);
    expect(queued.reduce((sum, {length}) => sum + length, 0)).toBeGreaterThan(
      10_000_000,
    );
    expect(sent.map(({changeId}) => changeId)).toEqual(
      queued.map(({changeId}) => changeId),
    );
    expect((await readServerRecords()).sentence).toHaveLength(21_000);
    expect(device.getStatus().pendingChangeCount).toBe(0);
  });

  test.each([
    ['an invalid', {kind: 'unknown'}],
    ['an oversized', {text: 'a'.repeat(9_000_000)}],
  ])(
    '%s change is rejected and blocks no other',
    async (_description, fields) => {
      const {phone, readServerRecords} = await startSyncFixture();
      await phone.database.write(transaction =>
        insertSyncedRecords(transaction, 'phrase', [
          buildPhrase({lemma: 'invalid', ...fields}),
        ]),
      );
      await saveLemma(phone, 'hold on');

      await phone.sync();

      expect(getLemmas(await readServerRecords())).toEqual(['hold on']);
      expect(phone.getStatus()).toMatchObject({
        pendingChangeCount: 0,
        rejectedChangeCount: 1,
      });
    },
  );
});

describe('engine', () => {
  test('reports unsent changes while the server is unreachable', async () => {
    const {phone} = await startSyncFixture();
    await createFolder(phone.database, '美剧', 0);
    phone.interceptOnce(dropRequest);

    await phone.trySync();

    expect(phone.getStatus()).toMatchObject({
      phase: 'offline',
      pendingChangeCount: 1,
      isFirstDownload: true,
    });
  });

  test('keeps the time of the last sync across a restart', async () => {
    const {phone} = await startSyncFixture();
    await phone.sync();

    await phone.restart();

    expect(phone.getStatus()).toMatchObject({
      lastSyncedAt: expect.any(Number),
      isFirstDownload: false,
    });
  });

  test('passes on the user of the response', async () => {
    const {phone} = await startSyncFixture();

    await phone.sync();

    expect(phone.receivedUsers).toMatchObject([{email: EMAIL}]);
  });

  test('pushes an import and polls until it is ready', async () => {
    const {phone} = await startSyncFixture({startJobs: true});
    phone.syncEngine.setActive(true);
    await phone.sync();

    const sourceId = await importText(phone, 'She turned the offer down.');

    await expect
      .poll(() => getSource(phone.database, sourceId))
      .toMatchObject({status: 'ready', isDownloading: false});
  });

  test('syncs when the connection returns', async () => {
    const {phone, tablet} = await startSyncFixture();
    phone.syncEngine.setActive(false);
    await phone.sync();
    phone.platform.connectivity.setConnected(false);
    await saveLemma(tablet, 'give in');
    await tablet.sync();

    phone.platform.connectivity.setConnected(true);

    await expect.poll(() => findPhrase(phone, 'give in')).not.toBeNull();
  });

  test('sends nothing after it is stopped', async () => {
    const {phone} = await startSyncFixture();
    await phone.syncEngine.stop();

    await phone.trySync();

    expect(phone.exchanges).toEqual([]);
  });
});
