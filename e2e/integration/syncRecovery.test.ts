import {
  deleteLemma,
  editLemma,
  getLemmas,
  gradeLemma,
  importText,
  saveLemma,
} from './support/actions';
import {createBackup} from './support/backup';
import {syncInOrder} from './support/device';
import {startSyncFixture} from './support/syncFixture';

async function startWithBackup() {
  const fixture = await startSyncFixture();
  await saveLemma(fixture.phone, 'hold on');
  await syncInOrder(fixture.phone, fixture.tablet);
  return {
    ...fixture,
    restoreBackup: createBackup(fixture.server.dependencies.database),
  };
}

test('rows created after the backup return to the server', async () => {
  const {phone, restoreBackup, suggestPhrase, expectConvergence} =
    await startWithBackup();
  await importText(phone, 'Never give in.');
  await gradeLemma(phone, 'hold on');
  await phone.sync();
  suggestPhrase('give in');
  const expectedRecords = await expectConvergence();

  restoreBackup();

  expect(await expectConvergence()).toEqual(expectedRecords);
});

test('an unsent change to a row that the backup lacks is kept', async () => {
  const {phone, restoreBackup, expectConvergence} = await startWithBackup();
  await saveLemma(phone, 'give in');
  await phone.sync();
  await gradeLemma(phone, 'give in');

  restoreBackup();

  expect((await expectConvergence()).reviewLog).toHaveLength(1);
});

describe.each(['phone', 'tablet'])(
  'when the %s recovers first',
  firstDevice => {
    test('an edit made after the backup wins over an outdated device', async () => {
      const fixture = await startWithBackup();
      await editLemma(fixture.phone, 'hold on', {definitionZh: '稍等'});
      await fixture.phone.sync();

      fixture.restoreBackup();
      await fixture[firstDevice].sync();

      expect((await fixture.expectConvergence()).phrase).toMatchObject([
        {definitionZh: '稍等'},
      ]);
    });

    test('an edit that was unsent at the restore is kept', async () => {
      const fixture = await startWithBackup();
      await editLemma(fixture.phone, 'hold on', {definitionZh: '稍等'});

      fixture.restoreBackup();
      await fixture[firstDevice].sync();

      expect((await fixture.expectConvergence()).phrase).toMatchObject([
        {definitionZh: '稍等'},
      ]);
    });

    test('Phrases deleted after the backup do not return', async () => {
      const fixture = await startWithBackup();
      const {phone, tablet} = fixture;
      await saveLemma(phone, 'give in');
      await syncInOrder(phone, tablet);
      await deleteLemma(phone, 'give in');
      await deleteLemma(phone, 'hold on');
      await phone.sync();

      fixture.restoreBackup();
      await fixture[firstDevice].sync();

      expect(getLemmas(await fixture.expectConvergence())).toEqual([]);
    });
  },
);
