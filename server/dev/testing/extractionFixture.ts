import {dirname} from 'node:path';

import type {EntityName, PhraseRecord} from '@phrasetrail/corpus';
import pino from 'pino';
import {v7 as createId} from 'uuid';

import {openDatabase} from '../../src/database/openDatabase';
import {createJobQueue} from '../../src/jobs';
import {LEXICON_DIRECTORY} from '../../src/lexicon/files';
import {findRecords, insertRecords} from '../../src/records/repository';
import {findOrCreateUser} from '../../src/users/repository';
import {createFakeTranscriber} from '../fakes/transcriber';
import {buildSentenceRecord, buildSourceRecord} from './libraryRecords';
import {buildPhraseRecord} from './studyRecords';

/** Starts the real job queue on the database at `filePath`, without an HTTP server. */
export function createExtractionFixture(filePath: string) {
  const database = openDatabase(filePath);
  const jobQueue = createJobQueue({
    database,
    logger: pino({level: 'error'}),
    getTime: Date.now,
    dataDirectory: dirname(filePath),
    lexiconDirectory: LEXICON_DIRECTORY,
    maxStorageBytesPerUser: 0,
    transcriber: createFakeTranscriber(),
  });
  jobQueue.start();

  function createAccount() {
    const email = `${createId()}@phrasetrail.test`;
    const scope = {database, userId: findOrCreateUser(database, email, 0).id};

    function insertSource(texts: string[]): string {
      const sourceId = createId();
      insertRecords(scope, 'source', [
        buildSourceRecord({id: sourceId, sentenceCount: texts.length}),
      ]);
      const sentences = texts.map((text, sentenceIndex) =>
        buildSentenceRecord({sourceId, sentenceIndex, text}),
      );
      database.write(() => insertRecords(scope, 'sentence', sentences));
      return sourceId;
    }

    function insertPhrase(lemma: string, fields: Partial<PhraseRecord> = {}) {
      const phrase = buildPhraseRecord(lemma, fields);
      insertRecords(scope, 'phrase', [phrase]);
      return phrase;
    }

    const listRecords = <Entity extends EntityName>(entity: Entity) =>
      findRecords(scope, entity, {});
    return {...scope, insertSource, insertPhrase, listRecords};
  }

  async function close() {
    await jobQueue.close();
    database.close();
  }

  return {jobQueue, createAccount, close};
}
