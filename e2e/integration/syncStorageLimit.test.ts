import {countUnsentSources} from '@core/sourceFiles';

import {
  getLemmas,
  gradeLemma,
  importText,
  removeSource,
  saveLemma,
} from './support/actions';
import {startSyncFixture} from './support/syncFixture';

const MAX_ROW_BYTES = 10_000;

/** Fills the account with one Source, after which the phone tries to sync a new Phrase. */
async function startWithFullAccount() {
  const fixture = await startSyncFixture({
    config: {maxRowBytesPerUser: MAX_ROW_BYTES},
  });
  const {phone} = fixture;
  const sourceId = await importText(phone, 'The tide went out. '.repeat(100));
  await phone.sync();
  await saveLemma(phone, 'hold on');
  await phone.trySync();
  return {...fixture, sourceId};
}

test('the phone reports a full account and keeps its changes queued', async () => {
  const {phone, readServerRecords} = await startWithFullAccount();
  expect(phone.getStatus()).toMatchObject({
    phase: 'storageFull',
    rejectedChangeCount: 0,
  });
  expect(phone.getStatus().pendingChangeCount).toBeGreaterThan(0);
  expect(getLemmas(await readServerRecords())).toEqual([]);
});

test('another device still downloads a full account', async () => {
  const {tablet} = await startWithFullAccount();
  await tablet.sync();
  expect(
    await tablet.database.selectAll('SELECT id FROM sentences'),
  ).toHaveLength(100);
});

test('another account is not affected', async () => {
  const {addGuestDevice} = await startWithFullAccount();
  const device = await addGuestDevice();
  await device.signIn('other@example.com');
  await saveLemma(device, 'give in');
  await device.sync();
  expect(device.getStatus().pendingChangeCount).toBe(0);
});

test('deleting a Source lets the changes ahead of the delete through', async () => {
  const {phone, sourceId, expectConvergence} = await startWithFullAccount();
  await removeSource(phone, sourceId);
  expect(getLemmas(await expectConvergence())).toEqual(['hold on']);
});

test('the delete of a Source that never arrived blocks nothing', async () => {
  const {phone, sourceId, expectConvergence} = await startWithFullAccount();
  await removeSource(phone, await importText(phone, 'Never give in.'));
  await removeSource(phone, sourceId);
  expect((await expectConvergence()).source).toEqual([]);
});

test('a higher limit lets the queued changes through', async () => {
  const {server, expectConvergence} = await startWithFullAccount();
  server.dependencies.config.maxRowBytesPerUser = 10 * MAX_ROW_BYTES;
  expect(getLemmas(await expectConvergence())).toEqual(['hold on']);
});

describe('in the last tenth of the limit', () => {
  /** Leaves the phone with a new Source at the head of its change log. */
  async function startWithNearlyFullAccount() {
    const fixture = await startSyncFixture();
    const {phone, server, expectConvergence} = fixture;
    const sourceId = await importText(phone, 'The tide went out. '.repeat(400));
    await saveLemma(phone, 'hold on');
    await expectConvergence();
    const {config, database} = server.dependencies;
    const user = database.selectOne('SELECT row_bytes FROM users');
    config.maxRowBytesPerUser = Math.round(user.row_bytes / 0.91);
    const newSourceId = await importText(phone, 'Never give in.');
    return {...fixture, sourceId, newSourceId};
  }

  test('a new Source stays on the phone, which reports full storage', async () => {
    const {phone, readServerRecords} = await startWithNearlyFullAccount();
    await phone.sync();
    expect((await readServerRecords()).source).toHaveLength(1);
    expect(phone.getStatus().isStorageFull).toBe(true);
  });

  test('that Source counts as unsent for the sign-out warning', async () => {
    const {phone} = await startWithNearlyFullAccount();
    await phone.sync();
    expect(await countUnsentSources(phone.database)).toBe(1);
  });

  test('a grade behind that Source reaches the server', async () => {
    const {phone, readServerRecords} = await startWithNearlyFullAccount();
    await gradeLemma(phone, 'hold on');
    await phone.sync();
    expect((await readServerRecords()).reviewLog).toHaveLength(1);
  });

  test('the phone pulls the Phrases of another device', async () => {
    const {phone, tablet} = await startWithNearlyFullAccount();
    await saveLemma(tablet, 'call off');
    await tablet.sync();
    await phone.sync();
    expect(
      await phone.database.selectAll('SELECT lemma FROM phrases'),
    ).toContainEqual({lemma: 'call off'});
  });

  test('deleting a Source lets the new one through', async () => {
    const {phone, sourceId, newSourceId, expectConvergence} =
      await startWithNearlyFullAccount();
    await phone.sync();
    await removeSource(phone, sourceId);
    expect((await expectConvergence()).source).toMatchObject([
      {id: newSourceId},
    ]);
  });
});
