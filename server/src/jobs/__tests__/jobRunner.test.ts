import pino from 'pino';

import {openDatabase} from '../../database/openDatabase';
import {findOrCreateUser} from '../../users/repository';
import {createJobRunner, MAX_ATTEMPTS} from '../jobRunner';
import {hasJobs, insertJob} from '../repository';

let database;
let userId;
let batches;

beforeEach(() => {
  database = openDatabase(':memory:');
  userId = findOrCreateUser(database, 'first@phrasetrail.test', 0).id;
  batches = [];
});
afterEach(() => database.close());

function insertJobs(ownerId, ...subjectIds) {
  subjectIds.forEach(id => insertJob(database, ownerId, 'extraction', id));
}

function startRunner({run = () => {}, ...overrides} = {}) {
  const handler = {
    kind: 'extraction',
    maxBatchSize: 1,
    async run(context) {
      batches.push(context.subjectIds);
      await run(context);
    },
    ...overrides,
  };
  const runner = createJobRunner({
    database,
    logger: pino({level: 'silent'}),
    getTime: () => 0,
    pool: {start() {}, close() {}},
    handlers: [handler],
    maxConcurrentUsers: 1,
  });
  runner.start();
  return runner;
}

test('runs the jobs that were stored before it started', async () => {
  insertJobs(userId, 'a', 'b');
  await startRunner().waitUntilIdle();
  expect(batches).toEqual([['a'], ['b']]);
  expect(hasJobs(database, userId)).toBe(false);
});

test('does not run a job whose transaction rolls back', async () => {
  const runner = startRunner();
  const enqueueAndFail = () => {
    insertJobs(userId, 'a');
    runner.scheduleUser(userId);
    throw new Error('Rollback');
  };
  expect(() => database.write(enqueueAndFail)).toThrow('Rollback');
  await runner.waitUntilIdle();
  expect(batches).toEqual([]);
});

test('runs a job once when it is queued twice', async () => {
  insertJobs(userId, 'a', 'a');
  await startRunner().waitUntilIdle();
  expect(batches).toEqual([['a']]);
});

test('runs a job again when it is queued while running', async () => {
  insertJobs(userId, 'a');
  const run = vi.fn().mockImplementationOnce(() => insertJobs(userId, 'a'));
  await startRunner({run}).waitUntilIdle();
  expect(batches).toEqual([['a'], ['a']]);
});

test('coalesces jobs up to maxBatchSize', async () => {
  insertJobs(userId, 'a', 'b', 'c');
  await startRunner({maxBatchSize: 2}).waitUntilIdle();
  expect(batches).toEqual([['a', 'b'], ['c']]);
});

test('alternates between users', async () => {
  insertJobs(userId, 'a1', 'a2', 'a3');
  insertJobs(findOrCreateUser(database, 'b@phrasetrail.test', 0).id, 'b1');
  await startRunner().waitUntilIdle();
  expect(batches.flat()).toEqual(['a1', 'b1', 'a2', 'a3']);
});

test('records one failure after the last attempt', async () => {
  insertJobs(userId, 'a');
  const recordFailure = vi.fn();
  const run = () => Promise.reject(new Error('Worker exited'));
  await startRunner({run, recordFailure}).waitUntilIdle();
  expect(batches).toHaveLength(MAX_ATTEMPTS);
  expect(recordFailure).toHaveBeenCalledOnce();
  expect(hasJobs(database, userId)).toBe(false);
});

test('does not count a full disk as an attempt', async () => {
  insertJobs(userId, 'a');
  const recordFailure = vi.fn();
  function run() {
    if (batches.length <= MAX_ATTEMPTS) {
      throw new Error('ENOSPC: no space left on device, write');
    }
  }
  await startRunner({run, recordFailure}).waitUntilIdle();
  expect(batches).toHaveLength(MAX_ATTEMPTS + 1);
  expect(recordFailure).not.toHaveBeenCalled();
});

test('keeps a job that waits for disk space at shutdown', async () => {
  insertJobs(userId, 'a');
  const runner = startRunner({
    run: () => Promise.reject({code: 'SQLITE_FULL'}),
  });
  await expect.poll(() => batches.length).toBeGreaterThan(0);
  await runner.close();
  expect(hasJobs(database, userId)).toBe(true);
});

test('does not rerun a job whose attempts all crashed the process', async () => {
  insertJobs(userId, 'a');
  database.modify('UPDATE jobs SET attempt_count = ?', [MAX_ATTEMPTS]);
  const recordFailure = vi.fn();
  await startRunner({recordFailure}).waitUntilIdle();
  expect(batches).toEqual([]);
  expect(recordFailure).toHaveBeenCalledOnce();
});

test('does not count a shutdown as an attempt', async () => {
  insertJobs(userId, 'a');
  const runner = startRunner({
    async run({signal}) {
      void runner.close();
      signal.throwIfAborted();
    },
  });
  await runner.waitUntilIdle();
  expect(database.selectAll('SELECT attempt_count FROM jobs')).toEqual([
    {attempt_count: 0},
  ]);
});
