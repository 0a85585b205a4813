import {randomUUID} from 'node:crypto';

import supertest from 'supertest';

import {describeFile} from '../../../dev/testing/libraryRecords';
import {encodeSilence} from '../../../dev/testing/mediaFiles';
import {
  createSeededAccount,
  DICTIONARY_TEXT,
  signInClient,
} from '../../../dev/testing/seededAccount';
import {startTestServer} from '../../../dev/testing/startTestServer';
import {DAY_MS} from '../../time';
import {PRIVATE_TEXT, readUserData} from './accessFixture';
import {OPERATIONS} from './apiDescription';

const AUDIO = encodeSilence(1);

/** Every operation that is not listed here must refuse a request without a token. */
const PUBLIC_OPERATION_IDS = [
  'getHealth',
  'requestCode',
  'verifyCode',
  'signInWithApple',
  'signInWithGoogle',
  'refreshSession',
  'signOut',
  'getDeletionStatus',
  'getCoreLexiconManifest',
  'downloadCoreLexicon',
  'getSpeechModelManifest',
  'downloadSpeechModelFile',
];

/** The stores authenticate these with their own signatures. */
const NOTIFICATION_BODIES = {
  receiveAppleNotification: {signedPayload: 'unsigned'},
  receiveGoogleNotification: {message: {data: ''}},
};

/** worker.test.ts covers these, which take a task id or a lease token. */
const WORKER_OPERATION_IDS = [
  'claimTask',
  'downloadTaskAudio',
  'reportTaskProgress',
];

/** These name nothing of a user. The values are their other parameters. */
const FIELDS_OF_OPERATIONS_WITHOUT_IDS = {
  getCurrentUser: [],
  updateSettings: [],
  deleteAccount: [],
  listStores: [],
  verifyPurchase: [],
  lookUpWord: ['word'],
  explainText: [],
  findLinks: [],
  translateText: [],
  parseArticle: [],
  listDictionaries: [],
};

const SOURCE_CASE = {
  getId: owner => owner.records.source.id,
  buildRequest: id => ({params: {id}}),
  expectedStatus: 404,
};
const UPLOAD_CASE = {
  ...SOURCE_CASE,
  buildRequest: id => ({params: {id}, bytes: AUDIO}),
};
const JOB_CASE = {...SOURCE_CASE, getId: owner => owner.jobId};
const DICTIONARY_CASE = {...SOURCE_CASE, getId: owner => owner.dictionaryId};

const ID_CASES = {
  uploadSourceFile: UPLOAD_CASE,
  uploadSourceCover: UPLOAD_CASE,
  downloadSourceFile: SOURCE_CASE,
  downloadSourceCover: SOURCE_CASE,
  getSourceFileStatus: SOURCE_CASE,
  getEmbeddedSubtitles: SOURCE_CASE,
  deleteSource: SOURCE_CASE,
  submitSourcePassword: {
    ...SOURCE_CASE,
    buildRequest: id => ({params: {id}, body: {password: 'secret'}}),
  },
  startTranscription: {
    ...SOURCE_CASE,
    buildRequest: sourceId => ({body: {sourceId, model: 'cloud'}}),
  },
  translateSentences: {
    getId: owner => owner.records.sentence.id,
    buildRequest: firstSentenceId => ({body: {firstSentenceId}}),
    expectedStatus: 404,
  },
  getJob: JOB_CASE,
  cancelJob: JOB_CASE,
  getDictionary: DICTIONARY_CASE,
  downloadDictionary: DICTIONARY_CASE,
  uploadDictionaryFile: {
    ...DICTIONARY_CASE,
    buildRequest: id => ({
      params: {id, index: 0},
      bytes: Buffer.from(DICTIONARY_TEXT),
    }),
  },
  // These two are idempotent, and act on the caller's own Dictionary with that id.
  deleteDictionary: {...DICTIONARY_CASE, expectedStatus: 200},
  createDictionary: {
    ...DICTIONARY_CASE,
    buildRequest: id => ({
      params: {id},
      body: {files: [describeFile('other.csv', DICTIONARY_TEXT)]},
    }),
    expectedStatus: 200,
  },
};

const USER_OPERATIONS = OPERATIONS.filter(
  ({operationId}) =>
    ![...PUBLIC_OPERATION_IDS, ...WORKER_OPERATION_IDS].includes(operationId),
);

const now = Date.now();
let server;

beforeAll(async () => {
  server = await startTestServer({startJobs: false, getTime: () => now});
});
afterAll(() => server.close());

async function createOwner() {
  const owner = await createSeededAccount(server, PRIVATE_TEXT, AUDIO);
  const {body} = await owner.client
    .post('/transcribe')
    .send({sourceId: owner.records.source.id, model: 'cloud'})
    .expect(200);
  return {...owner, jobId: body.jobId};
}

function listCoveredFields({buildRequest}) {
  const id = randomUUID();
  const {params = {}, body = {}} = buildRequest(id);
  return [
    ...Object.keys(params),
    ...Object.keys(body).filter(name => body[name] === id),
  ];
}

test('every operation and each of its ids has a case', () => {
  const operations = USER_OPERATIONS.filter(
    // sync.test.ts covers `sync`.
    ({operationId}) =>
      operationId !== 'sync' && !NOTIFICATION_BODIES[operationId],
  );
  const coveredFields = Object.entries(ID_CASES).map(
    ([operationId, idCase]) => [operationId, listCoveredFields(idCase)],
  );
  expect(
    Object.fromEntries(
      operations.map(({operationId, inputFields}) => [
        operationId,
        inputFields,
      ]),
    ),
  ).toEqual({
    ...FIELDS_OF_OPERATIONS_WITHOUT_IDS,
    ...Object.fromEntries(coveredFields),
  });
});

test.each(USER_OPERATIONS)(
  '$operationId refuses a missing token',
  async ({operationId, method, path}) => {
    const url = path.replaceAll(/\{\w+\}/g, randomUUID());
    const client = supertest(server.url);
    const response = await client[method](url).send(
      NOTIFICATION_BODIES[operationId],
    );
    expect(response.status).toBe(401);
  },
);

describe.each(OPERATIONS.filter(({operationId}) => ID_CASES[operationId]))(
  "$operationId with another user's id",
  ({operationId, method, path}) => {
    const {getId, buildRequest, expectedStatus} = ID_CASES[operationId];
    let owner;
    let originalData;
    let result;

    /** Returns the response, without `id`, and the owner's data after it. */
    async function sendRequest({client}, id) {
      const {params, body, bytes} = buildRequest(id);
      const url = path.replaceAll(/\{(\w+)\}/g, (_match, name) => params[name]);
      const {status, text = ''} = await client[method](url).send(bytes ?? body);
      return {
        status,
        text: text.replaceAll(id, ''),
        ownerData: readUserData(server, owner.userId),
      };
    }

    beforeAll(async () => {
      owner = await createOwner();
      originalData = readUserData(server, owner.userId);
      result = await sendRequest(await signInClient(server), getId(owner));
    });

    test('answers as for an id that does not exist', async () => {
      const expected = await sendRequest(
        await signInClient(server),
        randomUUID(),
      );
      expect(result).toMatchObject({
        status: expectedStatus,
        text: expected.text,
      });
    });

    test("leaves the owner's rows and files as they were", () => {
      expect(result.ownerData).toEqual(originalData);
    });

    test('differs from the same request of the owner', async () => {
      expect(await sendRequest(owner, getId(owner))).not.toEqual(result);
    });
  },
);

test("verifyPurchase refuses another user's receipt", async () => {
  const owner = await signInClient(server);
  const receipt = JSON.stringify({
    subscriptionId: '1',
    productId: 'phrasetrail.membership.yearly',
    accountToken: owner.userId,
    purchasedAt: now,
    expiresAt: now + DAY_MS,
  });
  const sendReceipt = ({client}) =>
    client.post('/billing/purchases').send({store: 'apple', receipt});
  await sendReceipt(owner).expect(200);
  expect((await sendReceipt(await signInClient(server))).status).toBe(409);
});
