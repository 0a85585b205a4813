import {decodeRow, ENTITY_NAMES, TABLES} from '@phrasetrail/corpus';

import {findSpans} from '@dev/testing/corpus';
import {buildOccurrence, buildPhrase} from '@dev/testing/records';

import {startTestServer} from '../../../server/dev/testing/startTestServer';
import {resolveLemma} from '../../../server/src/records/lemmas';
import {
  findRecords,
  insertRecords,
} from '../../../server/src/records/repository';
import {createDevice, EMAIL, syncInOrder} from './device';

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

/** Stores `lemma` as extraction would, in each Sentence that contains it, and returns the new Phrases. */
function suggestPhrase(scope, lemma) {
  const newPhrases = [];
  for (const sentence of findRecords(scope, 'sentence', {})) {
    const spans = findSpans(sentence.text, lemma);
    const resolution = resolveLemma(scope, lemma);
    if (spans.length === 0 || resolution.status === 'deleted') {
      continue;
    }
    const phrase = buildPhrase({lemma});
    if (resolution.status === 'new') {
      insertRecords(scope, 'phrase', [phrase]);
      newPhrases.push(phrase);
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
  return newPhrases;
}

/** Signs in two devices of the user `email`. */
export async function createSyncFixture(
  server,
  {email = EMAIL, createPlatformOverrides = () => ({})} = {},
) {
  const devices = [];

  async function addGuestDevice(platformOverrides = createPlatformOverrides()) {
    const device = await createDevice(server, platformOverrides);
    devices.push(device);
    return device;
  }

  async function addDevice(platformOverrides?) {
    const device = await addGuestDevice(platformOverrides);
    await device.signIn(email);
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
    userId,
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
    closeDevices: () => Promise.all(devices.map(device => device.close())),
  };
}

/** Runs the real server, by default without its jobs, and two devices of one user until the test ends. */
export async function startSyncFixture(serverOptions?) {
  const server = await startTestServer({startJobs: false, ...serverOptions});
  const fixture = await createSyncFixture(server);
  onTestFinished(async () => {
    await fixture.closeDevices();
    await server.close();
  });
  return fixture;
}
