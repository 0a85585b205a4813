import {getStats, getStreak, summarizeRange} from '@core/activity';
import {DAY_MS} from '@core/scheduler';

import {deleteLemma, GOOD, gradeLemma, saveLemma} from './support/actions';
import {createBackup} from './support/backup';
import {syncInOrder} from './support/device';
import {startSyncFixture} from './support/syncFixture';

const TODAY = 20_000;
const TIME = {now: (TODAY + 0.5) * DAY_MS, utcOffsetMinutes: 0};
const EXPECTED_TOTALS = {reviewCount: 2, newCount: 1, recallCount: 1};

async function gradeOnTwoDays(device) {
  await gradeLemma(device, 'tide', GOOD, TIME.now - DAY_MS);
  await gradeLemma(device, 'tide', GOOD, TIME.now);
}

async function getTotals({database}) {
  return summarizeRange(await getStats(database, TIME, 20), 'week').totals;
}

async function startWithSharedCard() {
  const fixture = await startSyncFixture();
  await saveLemma(fixture.phone, 'tide');
  await syncInOrder(fixture.phone, fixture.tablet);
  return fixture;
}

test('an offline delete keeps the streak', async () => {
  const {phone} = await startWithSharedCard();
  await gradeOnTwoDays(phone);

  await deleteLemma(phone, 'tide');

  expect((await getStreak(phone.database, TODAY)).dayCount).toBe(2);
});

test("a deleted Phrase's grades stay on another device", async () => {
  const {phone, tablet, expectConvergence} = await startWithSharedCard();
  await gradeOnTwoDays(phone);
  await syncInOrder(phone, tablet);

  await deleteLemma(phone, 'tide');
  await expectConvergence();

  expect(await getTotals(tablet)).toMatchObject(EXPECTED_TOTALS);
});

test.each([
  ['before', 'tablet'],
  ['after', 'phone'],
])(
  "another device's grades that reach the server %s the delete are kept",
  async (_, firstDeviceName) => {
    const fixture = await startWithSharedCard();
    await gradeOnTwoDays(fixture.tablet);
    await deleteLemma(fixture.phone, 'tide');

    await fixture[firstDeviceName].sync();
    await fixture.expectConvergence();

    expect(await getTotals(fixture.phone)).toMatchObject(EXPECTED_TOTALS);
    expect(await getTotals(fixture.tablet)).toMatchObject(EXPECTED_TOTALS);
  },
);

test('grades count once if a merge drops the delete', async () => {
  const {phone, tablet, expectConvergence} = await startSyncFixture();
  await saveLemma(tablet, 'tide');
  await tablet.sync();
  await saveLemma(phone, 'tide');
  await gradeOnTwoDays(phone);

  await deleteLemma(phone, 'tide');

  expect((await expectConvergence()).reviewLog).toHaveLength(2);
  expect(await getTotals(phone)).toMatchObject(EXPECTED_TOTALS);
});

test("a deleted Phrase's grades count once after the server is restored", async () => {
  const {server, phone, tablet, expectConvergence} =
    await startWithSharedCard();
  await gradeOnTwoDays(phone);
  await syncInOrder(phone, tablet);
  const restoreBackup = createBackup(server.dependencies.database);
  await deleteLemma(phone, 'tide');
  await syncInOrder(phone, tablet);

  restoreBackup();
  await tablet.sync();
  await expectConvergence();

  expect(await getTotals(tablet)).toMatchObject(EXPECTED_TOTALS);
});

test("the grades of a guest's deleted Phrase join the account", async () => {
  const {phone, addGuestDevice, expectConvergence} = await startSyncFixture();
  const guest = await addGuestDevice();
  await saveLemma(guest, 'tide');
  await gradeOnTwoDays(guest);
  await deleteLemma(guest, 'tide');

  await guest.signIn();
  await expectConvergence();

  expect(await getTotals(phone)).toMatchObject(EXPECTED_TOTALS);
});
