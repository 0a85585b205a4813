import {join} from 'node:path';

import pino from 'pino';

import {SERVER_DIRECTORY} from '../../paths';
import {createWorkerPool} from '../workerPool';

const {signal} = new AbortController();
let pool;

function createPool(overrides = {}) {
  return createWorkerPool({
    logger: pino({level: 'silent'}),
    entryPointPath: join(SERVER_DIRECTORY, 'dev/testing/jobWorker.ts'),
    workerData: null,
    threadCount: 1,
    progressTimeoutMs: 60_000,
    ...overrides,
  });
}

afterEach(() => pool.close());

test('replaces a worker that exits during a task', async () => {
  pool = createPool();
  await expect(pool.run('exitThread', null, signal)).rejects.toThrow('exited');
  expect(await pool.run('returnInput', 7, signal)).toBe(7);
});

test('passes an abort to the signal of the job function', async () => {
  pool = createPool();
  const controller = new AbortController();
  const result = pool.run('waitForAbort', null, controller.signal);
  controller.abort();
  expect(await result).toBe('aborted');
});

test('rejects a task that reports no progress', async () => {
  pool = createPool({progressTimeoutMs: 50});
  await expect(pool.run('blockThread', null, signal)).rejects.toThrow(
    'blockThread reported no progress for 50 ms',
  );
});

test('rejects a task that exceeds the memory limit', async () => {
  pool = createPool({maxMemoryGrowthBytes: 150e6});
  await expect(pool.run('holdMemory', 300e6, signal)).rejects.toThrow(
    'holdMemory allocated more than 150000000 bytes',
  );
});

describe('when the worker cannot initialize', () => {
  beforeEach(() => {
    pool = createPool({
      entryPointPath: join(SERVER_DIRECTORY, 'dev/testing/failingWorker.ts'),
    });
  });

  test('rejects with the error that the entry point throws', async () => {
    await expect(pool.run('returnInput', 1, signal)).rejects.toThrow(
      'Worker initialization failed',
    );
  });

  test('rejects every task', async () => {
    await expect(pool.run('returnInput', 1, signal)).rejects.toThrow(/worker/i);
    await expect(pool.run('returnInput', 2, signal)).rejects.toThrow(/worker/i);
  });
});
