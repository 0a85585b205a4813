import {randomUUID} from 'node:crypto';

import {
  buildInserts,
  buildRecords,
  createSeededAccount,
  signInClient,
} from '../../../dev/testing/seededAccount';
import {startTestServer} from '../../../dev/testing/startTestServer';
import {findRecord} from '../../records/repository';
import {PRIVATE_TEXT, readUserData} from './accessFixture';
import {ID_FIELDS_BY_ENTITY, OPERATIONS} from './apiDescription';

const FILE_CONTENT = Buffer.from('audio');

/**
 * What a reference to an unknown record does to an insert: the record is dropped,
 * the field is cleared, or the id is kept because it may outlive its target.
 */
const REFERENCES = {
  folder: {},
  feed: {},
  source: {folderId: 'cleared'},
  phrase: {},
  card: {
    phraseId: 'dropped',
    'context.sourceId': 'kept',
    'context.sentenceId': 'kept',
  },
  reviewLog: {cardId: 'dropped'},
  archivedReviewLog: {cardId: 'kept'},
  activity: {sourceId: 'kept'},
  sentence: {sourceId: 'dropped'},
  occurrence: {phraseId: 'dropped', sentenceId: 'dropped', sourceId: 'dropped'},
};

let server;
let owner;
let ownerData;
let caller;
let records;

beforeAll(async () => {
  server = await startTestServer({startJobs: false});
  owner = await createSeededAccount(server, PRIVATE_TEXT, FILE_CONTENT);
});
afterAll(() => server.close());

beforeEach(async () => {
  ownerData = readUserData(server, owner.userId);
  caller = await signInClient(server);
  records = buildRecords('own text', FILE_CONTENT);
});

function getField(record, field) {
  return field.split('.').reduce((value, name) => value?.[name], record);
}

function replaceField(record, field, value) {
  const [name, ...rest] = field.split('.');
  return {
    ...record,
    [name]:
      rest.length > 0
        ? replaceField(record[name], rest.join('.'), value)
        : value,
  };
}

function findStoredRecord({userId}, entity, id) {
  return findRecord(
    {database: server.dependencies.database, userId},
    entity,
    id,
  );
}

/** Sends `changes` as the caller, and expects them neither to read nor to write the owner's data. */
async function expectIsolation(changes) {
  const response = await caller.syncChanges(changes).expect(200);
  expect(response.body.rejectedChangeIds).toEqual([]);
  expect(response.text).not.toContain(PRIVATE_TEXT);
  expect(readUserData(server, owner.userId)).toEqual(ownerData);
}

test('every entity and each of its ids has a case', () => {
  const coveredFields = Object.entries(REFERENCES).map(
    ([entity, references]) => [entity, ['id', ...Object.keys(references)]],
  );
  expect(ID_FIELDS_BY_ENTITY).toEqual(Object.fromEntries(coveredFields));
});

test('every id outside the records has a case', () => {
  const {inputFields} = OPERATIONS.find(
    ({operationId}) => operationId === 'sync',
  );
  expect(
    inputFields.filter(field => !/\.(records|fields)\./.test(field)),
  ).toEqual(['changes.changeId', 'changes.change.id', 'changes.change.ids']);
});

test("another user's changeId does not count as a replay", async () => {
  const changeId = randomUUID();
  const buildRename = ({id}, name) => [
    {operation: 'update', entity: 'folder', id, fields: {name}},
  ];
  await owner.syncChanges(
    buildRename(owner.records.folder, PRIVATE_TEXT),
    changeId,
  );
  await caller.syncChanges(buildInserts(records));
  await caller.syncChanges(buildRename(records.folder, 'Renamed'), changeId);
  expect(findStoredRecord(caller, 'folder', records.folder.id).name).toBe(
    'Renamed',
  );
});

describe.each(Object.keys(ID_FIELDS_BY_ENTITY))('%s', entity => {
  const getOwnerId = (field = 'id') => getField(owner.records[entity], field);

  test('the owner has a record', () => {
    expect(findStoredRecord(owner, entity, getOwnerId())).not.toBeNull();
  });

  test.each(['insert', 'upsert'])(
    "an %s with another user's id creates the caller's own record",
    async operation => {
      const id = getOwnerId();
      await expectIsolation(
        buildInserts(
          {...records, [entity]: {...records[entity], id}},
          operation,
        ),
      );
      expect(findStoredRecord(caller, entity, id)).not.toBeNull();
    },
  );

  test("an update of another user's id is dropped", async () => {
    const id = getOwnerId();
    await expectIsolation([
      {operation: 'update', entity, id, fields: records[entity]},
    ]);
    expect(findStoredRecord(caller, entity, id)).toBeNull();
  });

  test.each([false, true])(
    "a delete of another user's id with isUndo %s deletes nothing",
    async isUndo => {
      await expectIsolation([
        {operation: 'delete', entity, ids: [getOwnerId()], isUndo},
      ]);
    },
  );

  test("a delete of the caller's record spares another user's with the same id", async () => {
    const copies = JSON.parse(
      JSON.stringify(owner.records).replaceAll(PRIVATE_TEXT, 'own text'),
    );
    await expectIsolation([
      ...buildInserts(copies),
      {operation: 'delete', entity, ids: [getOwnerId()]},
    ]);
  });

  describe.each(Object.entries(REFERENCES[entity] ?? {}))(
    "with another user's id in %s",
    (field, outcome) => {
      const buildRecord = () =>
        replaceField(records[entity], field, getOwnerId(field));
      const readStoredValue = () =>
        getField(findStoredRecord(caller, entity, records[entity].id), field);

      test.each(['insert', 'upsert'])(
        `in an %s it is ${outcome}`,
        async operation => {
          await expectIsolation(
            buildInserts({...records, [entity]: buildRecord()}, operation),
          );
          const expectedValues = {
            dropped: undefined,
            cleared: null,
            kept: getOwnerId(field),
          };
          expect(readStoredValue()).toBe(expectedValues[outcome]);
        },
      );

      test.each(['update', 'upsert'])(
        `in an %s of a stored record it is ${outcome}`,
        async operation => {
          const record = buildRecord();
          const payload =
            operation === 'update'
              ? {id: record.id, fields: record}
              : {records: [record]};
          await expectIsolation([
            ...buildInserts(records),
            {operation, entity, ...payload},
          ]);
          const expectedValues = {
            dropped: getField(records[entity], field),
            cleared: null,
            kept: getOwnerId(field),
          };
          expect(readStoredValue()).toBe(expectedValues[outcome]);
        },
      );
    },
  );
});
