import {getStats, summarizeRange} from '@core/activity';
import {createId} from '@core/db';
import {createTestRecorder} from '@dev/testing/activity';
import {countRows} from '@dev/testing/corpus';

import {decodeCursor, encodeCursor} from '../../server/src/sync/cursor';
import {syncRequestSchema} from '../../server/src/sync/schemas';
import {exchangeChanges} from '../../server/src/sync/service';
import {saveLemma} from './support/actions';
import {createBackup} from './support/backup';
import {syncInOrder} from './support/device';
import {startSyncFixture} from './support/syncFixture';

const SOURCE_ID = createId();

/** Returns the reading of one app launch on `device`. */
function createReader({database}) {
  const {readPage, recorder, time} = createTestRecorder(database, SOURCE_ID);
  return {
    readFor(durationMs) {
      readPage([0, 10], durationMs);
      return recorder.stopReading();
    },
    getTotalMs: async () =>
      summarizeRange(await getStats(database, time, 20), 'week').totals
        .readingMs,
  };
}

test('the time of two devices adds up', async () => {
  const {phone, tablet, expectConvergence} = await startSyncFixture();
  const reader = createReader(phone);
  await reader.readFor(10_000);
  await createReader(tablet).readFor(20_000);
  await expectConvergence();
  await reader.readFor(5000);

  await expectConvergence();

  expect(await reader.getTotalMs()).toBe(35_000);
});

test('the time of a guest joins that of the account', async () => {
  const {phone, addGuestDevice, expectConvergence} = await startSyncFixture();
  const guest = await addGuestDevice();
  const reader = createReader(phone);
  await reader.readFor(10_000);
  await createReader(guest).readFor(20_000);

  await guest.signIn();
  await expectConvergence();

  expect(await reader.getTotalMs()).toBe(30_000);
});

test('the time after a backup returns to the restored server', async () => {
  const {server, phone, tablet, expectConvergence} = await startSyncFixture();
  const reader = createReader(phone);
  await reader.readFor(10_000);
  await syncInOrder(phone, tablet);
  const restoreBackup = createBackup(server.dependencies.database);
  await reader.readFor(5000);
  await createReader(phone).readFor(20_000);
  await phone.sync();

  restoreBackup();
  await tablet.sync();
  await expectConvergence();

  expect(await reader.getTotalMs()).toBe(35_000);
});

test('a cursor without the Activity stream pulls only that stream', async () => {
  const {phone, tablet} = await startSyncFixture();
  await saveLemma(phone, 'hold on');
  await syncInOrder(phone, tablet);
  const cursor = decodeCursor(tablet.exchanges.at(-1).response.cursor);
  delete cursor.revisions.activity;
  await tablet.database.selectAll('UPDATE sync_state SET cursor = ?', [
    encodeCursor(cursor),
  ]);
  await createReader(phone).readFor(10_000);

  await syncInOrder(phone, tablet);

  expect(tablet.exchanges.at(-1).response).toMatchObject({
    recovery: null,
    changes: [{entity: 'activity'}],
  });
});

describe('an app that names no entities', () => {
  async function pullWithoutEntityNames() {
    const {server, phone, tablet} = await startSyncFixture();
    await createReader(phone).readFor(10_000);
    await saveLemma(phone, 'hold on');
    await phone.sync();
    const response = await exchangeChanges(
      server.dependencies,
      phone.session.store.getState().user.id,
      syncRequestSchema.parse({cursor: null, changes: [], shouldPull: true}),
    );
    return {response, tablet};
  }

  test('is sent no Activity', async () => {
    const {response} = await pullWithoutEntityNames();

    expect(new Set(response.changes.map(change => change.entity))).toEqual(
      new Set(['phrase', 'card']),
    );
  });

  test('pulls the earlier Activities after its update', async () => {
    const {response, tablet} = await pullWithoutEntityNames();
    await tablet.database.selectAll('UPDATE sync_state SET cursor = ?', [
      response.cursor,
    ]);

    await tablet.sync();

    expect(await countRows(tablet.database, 'activities')).toBe(1);
  });
});
