import {
  getLemmas,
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
