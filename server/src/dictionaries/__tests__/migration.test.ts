import {createOldDataDirectory} from '../../../dev/testing/createOldDataDirectory';
import {startDictionaryServer} from './dictionaryFixture';

test('a user of schema version 6 can import a dictionary', async () => {
  const dataDirectory = createOldDataDirectory(
    6,
    `INSERT INTO users (id, email, explanation_lang, auto_pronounce, voice, daily_new_limit, created_at)
     VALUES ('mei', 'mei@example.com', 'zh', 1, 'en-US', 20, 0)`,
  );

  const server = await startDictionaryServer({config: {dataDirectory}});
  await server.importFiles({'harbor.csv': 'tide,潮'});
  expect(
    server.dependencies.database.selectAll('SELECT * FROM dictionaries'),
  ).toMatchObject([{user_id: 'mei', state: 'converting'}]);
});
