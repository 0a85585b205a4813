import {getStreak} from '@core/activity';
import {countPhrases, getReviewSummary, listSources} from '@core/corpus';
import {getLocalTime, getStudyDay} from '@core/scheduler';
import {DEMO_EMAIL} from '@dev/demo/demoEmail';
import {seedDemoAccount} from '@dev/demo/seedDemoAccount';

import {startTestServer} from '../../server/dev/testing/startTestServer';
import {enableTestMembers} from '../../server/dev/testMembers';
import {createDevice} from './support/device';

test('a new device of the demo account has material, a history and due Cards', async () => {
  const server = await startTestServer({startJobs: true});
  onTestFinished(server.close);
  enableTestMembers(server.dependencies.database);
  const time = getLocalTime(Date.parse('2026-06-15T12:00'));
  await seedDemoAccount(server, time.now);

  const phone = await createDevice(server);
  onTestFinished(phone.close);
  await phone.signIn(DEMO_EMAIL);
  await phone.sync();

  const {database} = phone;
  expect(await listSources(database, {sortMode: 'added'})).toMatchObject([
    {type: 'video', isFileUploaded: true},
    {type: 'epub', isFileUploaded: true, isCoverUploaded: true},
    {type: 'podcast', isFileUploaded: true},
    {type: 'text'},
    {type: 'text'},
  ]);
  expect(await countPhrases(database, {state: 'saved'})).toBeGreaterThan(70);
  const {dueCount} = await getReviewSummary(database, time, 0);
  expect(dueCount).toBeGreaterThan(0);
  const streak = await getStreak(database, getStudyDay(time));
  expect(streak.includesToday).toBe(true);
});
