import {createOldDataDirectory} from '../../../dev/testing/createOldDataDirectory';
import {signInClient} from '../../../dev/testing/seededAccount';
import {startTestServer} from '../../../dev/testing/startTestServer';

const VERSION_6_ACCOUNT = `
  INSERT INTO users (id, email, explanation_lang, auto_pronounce, voice, daily_new_limit, member_until, created_at)
  VALUES ('mei', 'mei@example.com', 'zh', 0, 'en-US', 20, ${Date.UTC(2999, 0)}, 0);
  INSERT INTO revisions VALUES ('mei', 7, 0);
  INSERT INTO folders VALUES ('mei', 1, 'folder', 'Sea', 'title', 0);
  INSERT INTO sources (user_id, revision, id, folder_id, type, title, status, sentence_count, word_count, sections, created_at, is_file_uploaded, is_cover_uploaded)
  VALUES ('mei', 2, 'source', 'folder', 'text', 'Tides', 'ready', 1, 3, '[]', 0, 0, 0);
  INSERT INTO sentences (user_id, revision, id, source_id, sentence_index, paragraph_index, is_heading, text)
  VALUES ('mei', 3, 'sentence', 'source', 0, 0, 0, 'A zorbic wave.');
  INSERT INTO phrases
  VALUES ('mei', 4, 'phrase', 'zorbic', 'zorbic', 'word', NULL, '巨大的；庞大的', 'enormous, vast, immense in size', 'saved', 'manual', 0, 0, 0, 0);
  INSERT INTO occurrences VALUES ('mei', 5, 'occurrence', 'phrase', 'sentence', 'source', 2, '[[2,8]]', NULL, NULL);
  INSERT INTO cards VALUES ('mei', 6, 'card', 'phrase', 'recall', '{"sourceId":"source","sentenceId":"sentence"}', 1, NULL, 0);
  INSERT INTO review_logs VALUES ('mei', 7, 'reviewLog', 'card', 3, 0, 0, 3000);`;

async function signInOldAccount() {
  const dataDirectory = createOldDataDirectory(6, VERSION_6_ACCOUNT);
  const server = await startTestServer({
    startJobs: false,
    config: {dataDirectory},
  });
  onTestFinished(server.close);
  return signInClient(server, 'mei@example.com');
}

test('a new device pulls each record of schema version 6', async () => {
  const {syncChanges} = await signInOldAccount();

  const {body} = await syncChanges([]);

  expect(
    Object.fromEntries(
      body.changes.map(({entity, records}) => [entity, records]),
    ),
  ).toMatchObject({
    folder: [{name: 'Sea'}],
    source: [{title: 'Tides', folderId: 'folder'}],
    sentence: [{text: 'A zorbic wave.'}],
    phrase: [{lemma: 'zorbic', state: 'saved'}],
    occurrence: [{spans: [[2, 8]]}],
    card: [
      {
        context: {sentenceId: 'sentence'},
        isSuspended: true,
        isImported: false,
        savedDay: null,
      },
    ],
    reviewLog: [{cardId: 'card', grade: 3}],
  });
});

test('a Phrase of schema version 6 is embedded at the first request for Links', async () => {
  const {client} = await signInOldAccount();

  const {body} = await client.post('/links').send({lemma: 'huge'}).expect(200);

  expect(body.neighbors[0].lemma).toBe('zorbic');
});
