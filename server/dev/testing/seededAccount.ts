import {randomUUID} from 'node:crypto';

import {ENTITY_NAMES} from '@phrasetrail/corpus';
import supertest from 'supertest';

import {createDictionaryClient} from './dictionaryClient';
import {
  buildSentenceRecord,
  buildSourceRecord,
  describeFile,
} from './libraryRecords';
import {buildCardRecord, buildPhraseRecord} from './studyRecords';

export const SENTENCE_TEXT = 'The tide went out.';
export const DICTIONARY_TEXT = 'tide,潮';

/** Returns one record of each entity, parents first, with `privateText` in their text fields. */
export function buildRecords(privateText, fileContent) {
  const [folderId, sourceId, sentenceId, phraseId, cardId] = Array.from(
    {length: 5},
    () => randomUUID(),
  );
  const spans = [[4, 8]];
  const meanings = {meaningZh: privateText, meaningEn: null};
  return {
    folder: {id: folderId, name: privateText, sortMode: 'title', createdAt: 0},
    feed: {
      id: randomUUID(),
      url: 'https://feeds.test/tides',
      urlKey: 'feeds.test/tides',
      title: privateText,
      author: null,
      description: '',
      artworkUrl: null,
      createdAt: 0,
    },
    source: buildSourceRecord({
      id: sourceId,
      folderId,
      type: 'podcast',
      title: privateText,
      status: 'ready',
      sentenceCount: 1,
      file: describeFile('tides.mp3', fileContent),
      cover: describeFile('cover.png', fileContent),
    }),
    sentence: buildSentenceRecord({
      id: sentenceId,
      sourceId,
      text: SENTENCE_TEXT,
      translation: privateText,
    }),
    phrase: buildPhraseRecord('tide', {
      id: phraseId,
      definitionZh: privateText,
      origin: 'auto',
    }),
    card: buildCardRecord(phraseId, {
      id: cardId,
      context: {
        sourceId,
        sourceTitle: privateText,
        sentenceId,
        sentenceIndex: 0,
        previousText: null,
        text: SENTENCE_TEXT,
        nextText: null,
        translation: null,
        spans,
        ...meanings,
      },
    }),
    occurrence: {
      id: randomUUID(),
      phraseId,
      sentenceId,
      sourceId,
      charStart: 4,
      spans,
      ...meanings,
    },
    reviewLog: {
      id: randomUUID(),
      cardId,
      grade: 3,
      reviewedAt: 0,
      studyDay: 0,
      durationMs: 1,
    },
    archivedReviewLog: {
      id: randomUUID(),
      cardId,
      grade: 3,
      reviewedAt: 0,
      studyDay: 0,
      durationMs: 1,
    },
    activity: {
      id: randomUUID(),
      sourceId,
      studyDay: 0,
      readingMs: 1,
      listeningMs: 0,
      seenRanges: [],
    },
  };
}

export function buildInserts(records, operation = 'insert') {
  return Object.entries(records).map(([entity, record]) => ({
    operation,
    entity,
    records: [record],
  }));
}

/** Signs in and returns a client of the account. */
export async function signInClient(
  server,
  email = `${randomUUID()}@example.com`,
) {
  const {accessToken, user} = await server.signIn(email);
  const client = supertest
    .agent(server.url)
    .auth(accessToken, {type: 'bearer'});
  const syncChanges = (changes, changeId?) =>
    client.post('/sync').send({
      cursor: null,
      shouldPull: true,
      entityNames: ENTITY_NAMES,
      changes: changes.map(change => ({
        changeId: changeId ?? randomUUID(),
        change,
      })),
    });
  return {userId: user.id, email, accessToken, client, syncChanges};
}

/** Creates an account with one record of each entity, an uploaded file and cover, and a Dictionary. */
export async function createSeededAccount(server, privateText, fileContent) {
  const account = await signInClient(server);
  const records = buildRecords(privateText, fileContent);
  const {body} = await account.syncChanges(buildInserts(records));
  expect(body.rejectedChangeIds).toEqual([]);
  for (const role of ['file', 'cover']) {
    await account.client
      .put(`/sources/${records.source.id}/${role}`)
      .send(fileContent)
      .expect(200);
  }
  const dictionaryId = await createDictionaryClient(
    server.url,
    account.accessToken,
  ).importFiles({'tides.csv': DICTIONARY_TEXT});
  return {...account, records, dictionaryId};
}
