import {decodeRow, ENTITY_NAMES, TABLES} from '@phrasetrail/corpus';

import {findSpans} from '@dev/testing/corpus';
import {buildOccurrence, buildPhrase} from '@dev/testing/records';

import {startTestServer} from '../../../server/dev/testing/startTestServer';
import {resolveLemma} from '../../../server/src/records/lemmas';
import {
  findRecords,
  insertRecords,
} from '../../../server/src/records/repository';
import {createDevice, syncInOrder} from './device';

async function readRecords(database, condition = 'TRUE', parameters = []) {
  const records = {};
  for (const entity of ENTITY_NAMES) {
    const rows = await database.selectAll(
      `SELECT * FROM ${TABLES[entity].name} WHERE ${condition} ORDER BY id`,
      parameters,
    );
    records[entity] = rows.map(row => decodeRow(entity, row));
  }
  return records;
}

/** Stores `lemma` as extraction would, in each Sentence that contains it. */
function suggestPhrase(scope, lemma) {
  for (const sentence of findRecords(scope, 'sentence', {})) {
    const spans = findSpans(sentence.text, lemma);
    const resolution = resolveLemma(scope, lemma);
    if (spans.length === 0 || resolution.status === 'deleted') {
      continue;
    }
    const phrase = buildPhrase({lemma});
    if (resolution.status === 'new') {
      insertRecords(scope, 'phrase', [phrase]);
    }
    const phraseId = resolution.phraseId ?? phrase.id;
    if (
      findRecords(scope, 'occurrence', {phraseId, sentenceId: sentence.id})
        .length === 0
    ) {
      insertRecords(scope, 'occurrence', [
        buildOccurrence(phraseId, sentence, spans),
      ]);
    }
  }
}

/** Starts the real server, by default without its jobs, and two devices of one user. */
export async function createSyncFixture(serverOptions = {}) {
  const server = await startTestServer({startJobs: false, ...serverOptions});
  const devices = [];

  async function addGuestDevice(platformOverrides?) {
    const device = await createDevice(server, platformOverrides);
    devices.push(device);
    return device;
  }

  async function addDevice(platformOverrides?) {
    const device = await addGuestDevice(platformOverrides);
    await device.signIn();
    return device;
  }

  const phone = await addDevice();
  const tablet = await addDevice();
  const {database} = server.dependencies;
  const userId = phone.session.store.getState().user.id;
  const readServerRecords = () =>
    readRecords(database, 'user_id = ?', [userId]);

  return {
    server,
    phone,
    tablet,
    addDevice,
    addGuestDevice,
    readServerRecords,
    suggestPhrase: lemma =>
      database.write(() => suggestPhrase({database, userId}, lemma)),
    /** Syncs every device twice, expects each to equal the server, and returns the records. */
    async expectConvergence() {
      await syncInOrder(...devices, ...devices);
      const records = await readServerRecords();
      for (const device of devices) {
        expect(await readRecords(device.database)).toEqual(records);
        expect(device.getStatus()).toMatchObject({
          pendingChangeCount: 0,
          rejectedChangeCount: 0,
        });
      }
      return records;
    },
    async close() {
      await Promise.all(devices.map(device => device.close()));
      await server.close();
    },
  };
}

/** Creates a fixture that closes when the current test ends. */
export async function startSyncFixture(serverOptions?) {
  const fixture = await createSyncFixture(serverOptions);
  onTestFinished(fixture.close);
  return fixture;
}
