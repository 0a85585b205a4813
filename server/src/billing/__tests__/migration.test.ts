import {createOldDataDirectory} from '../../../dev/testing/createOldDataDirectory';
import {getDayTime, startBillingServer} from './billingFixture';

test('a member of schema version 6 keeps the membership', async () => {
  const dataDirectory = createOldDataDirectory(
    6,
    `INSERT INTO users (id, email, explanation_lang, auto_pronounce, voice, daily_new_limit, member_until, created_at)
     VALUES ('mei', 'mei@example.com', 'zh', 1, 'en-US', 20, ${getDayTime(9)}, 0)`,
  );
  const server = await startBillingServer({config: {dataDirectory}});
  onTestFinished(server.close);

  expect((await server.signIn('mei@example.com')).user).toMatchObject({
    id: 'mei',
    memberUntil: getDayTime(9),
    subscription: null,
  });
});
