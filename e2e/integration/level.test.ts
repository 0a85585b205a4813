import {markKnown, unmarkKnown} from '@core/corpus';

import {changeSettings} from '../../server/src/users/service';
import {getLemmas, importText, saveLemma} from './support/actions';
import {startSyncFixture} from './support/syncFixture';

test('work on an offline device outlives the withdrawal of its suggestions', async () => {
  const {server, phone, tablet, expectConvergence} = await startSyncFixture({
    startJobs: true,
  });
  const {database, jobQueue} = server.dependencies;
  const userId = phone.session.store.getState().user.id;
  await importText(phone, 'She was meticulous, amiable and frugal.');
  await phone.sync();
  await jobQueue.waitUntilIdle();
  expect(getLemmas(await expectConvergence())).toHaveLength(3);

  await saveLemma(tablet, 'meticulous');
  await markKnown(tablet.database, {lemma: 'amiable'}, Date.now());
  changeSettings({database, userId}, jobQueue, {level: 'gre'});
  await jobQueue.waitUntilIdle();
  await tablet.sync();
  await jobQueue.waitUntilIdle();

  expect(getLemmas(await expectConvergence())).toEqual([
    'amiable',
    'meticulous',
  ]);
});

test('undoing "known" keeps a save from another device', async () => {
  const {phone, tablet, expectConvergence} = await startSyncFixture();
  await saveLemma(phone, 'tide');
  await markKnown(tablet.database, {lemma: 'tide'}, Date.now());
  await unmarkKnown(tablet.database, 'tide', Date.now());

  expect((await expectConvergence()).phrase).toMatchObject([{state: 'saved'}]);
});
