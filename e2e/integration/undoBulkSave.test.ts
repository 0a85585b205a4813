import {changePhrases, undoBulkSave} from '@core/corpus';

import {findPhrase, gradeLemma, importText} from './support/actions';
import {startSyncFixture} from './support/syncFixture';

/** Both devices get a suggestion that the phone has saved. */
async function startWithBulkSave() {
  const {server, phone, tablet, expectConvergence} = await startSyncFixture({
    startJobs: true,
  });
  async function runJobs() {
    await phone.sync();
    await server.dependencies.jobQueue.waitUntilIdle();
    return expectConvergence();
  }
  await importText(phone, 'She was meticulous about the lamp.');
  await runJobs();
  const {id} = await findPhrase(phone, 'meticulous');
  const change = {action: 'save', phraseIds: [id]};
  const result = await changePhrases(phone.database, change, Date.now());
  await runJobs();
  return {
    tablet,
    runJobs,
    undoSave: () => undoBulkSave(phone.database, result),
  };
}

test('undoing a synced save restores the suggestion on every device', async () => {
  const {runJobs, undoSave} = await startWithBulkSave();

  await undoSave();

  expect(await runJobs()).toMatchObject({
    phrase: [{state: 'suggested', origin: 'auto'}],
    card: [],
  });
});

test('undoing a save keeps a Card that another device has graded', async () => {
  const {tablet, runJobs, undoSave} = await startWithBulkSave();
  await gradeLemma(tablet, 'meticulous');
  await tablet.sync();

  await undoSave();

  expect(await runJobs()).toMatchObject({
    phrase: [{state: 'saved'}],
    reviewLog: [{}],
  });
});
