import {countRows} from '@dev/testing/corpus';

import {
  findPhrase,
  getLemmas,
  gradeLemma,
  importText,
  saveLemma,
} from './support/actions';
import {startSyncFixture} from './support/syncFixture';

const OTHER_EMAIL = 'jun@example.com';

describe('guest', () => {
  async function startWithGuest() {
    const fixture = await startSyncFixture();
    const guest = await fixture.addGuestDevice();
    await importText(guest, 'They give in easily.');
    await saveLemma(guest, 'give in', 'They give in easily.');
    await saveLemma(guest, 'call off');
    await gradeLemma(guest, 'give in');
    return {...fixture, guest};
  }

  test('sends nothing', async () => {
    const {guest} = await startWithGuest();

    await guest.sync();

    expect(guest.exchanges).toEqual([]);
  });

  test('work is in the account before the first sync', async () => {
    const {guest} = await startWithGuest();

    await guest.signIn();

    expect(await findPhrase(guest, 'give in')).toMatchObject({
      occurrenceCount: 1,
      card: {schedule: {reps: 1}},
    });
  });

  test('work merges with the Phrases that the account holds', async () => {
    const {phone, guest, expectConvergence} = await startWithGuest();
    await importText(phone, 'Never give in.');
    await saveLemma(phone, 'give in', 'Never give in.');
    await saveLemma(phone, 'hold on');
    await phone.sync();

    await guest.signIn();

    const records = await expectConvergence();
    expect(getLemmas(records)).toEqual(['call off', 'give in', 'hold on']);
    expect(records.card).toHaveLength(3);
    expect((await findPhrase(guest, 'give in')).occurrenceCount).toBe(2);
  });

  test('work joins an account that has unsent changes on the device', async () => {
    const {phone, expectConvergence} = await startSyncFixture();
    await saveLemma(phone, 'hold on');
    await phone.restart(phone.session.signOut);
    await saveLemma(phone, 'call off');

    await phone.signIn();

    expect(getLemmas(await expectConvergence())).toEqual([
      'call off',
      'hold on',
    ]);
  });

  test('an interrupted sign-in is completed at the next start', async () => {
    const {guest, expectConvergence} = await startWithGuest();
    const changeCount = await countRows(guest.database, 'changes');
    vi.spyOn(guest.platform.databases, 'delete').mockRejectedValueOnce(
      new Error('Interrupted'),
    );
    await expect(guest.signIn()).rejects.toThrow('Interrupted');

    await guest.restart();

    expect(guest.getStatus().pendingChangeCount).toBe(changeCount);
    expect(getLemmas(await expectConvergence())).toEqual([
      'call off',
      'give in',
    ]);
  });

  test('work joins only the first account', async () => {
    const {guest} = await startWithGuest();
    await guest.signIn();
    await guest.restart(guest.session.signOut);

    await guest.signIn(OTHER_EMAIL);

    expect(await countRows(guest.database, 'phrases')).toBe(0);
  });
});

describe('forced sign-out', () => {
  async function startSignedOut() {
    const fixture = await startSyncFixture();
    const {phone, server} = fixture;
    await saveLemma(phone, 'give in');
    await phone.sync();
    for (let reviewIndex = 0; reviewIndex < 30; reviewIndex++) {
      await gradeLemma(phone, 'give in');
    }
    server.dependencies.database.modify('DELETE FROM sessions');
    await phone.trySync();
    expect(phone.session.store.getState().status).toBe('signedOut');
    await phone.signIn(OTHER_EMAIL);
    await phone.sync();
    return fixture;
  }

  test('the next user neither sees nor uploads the unsent changes', async () => {
    const {phone, server} = await startSignedOut();

    expect(await countRows(phone.database, 'phrases')).toBe(0);
    expect(await countRows(server.dependencies.database, 'review_logs')).toBe(
      0,
    );
  });

  test('the unsent changes are sent when their user signs in again', async () => {
    const {phone, readServerRecords} = await startSignedOut();

    await phone.signIn();
    await phone.sync();

    expect((await readServerRecords()).reviewLog).toHaveLength(30);
  });
});
