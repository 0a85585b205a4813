import {expect, onTestFinished, test} from 'vitest';

import {createSandbox} from './sandbox';

function runFaultyParser(parserName, limits?) {
  const sandbox = createSandbox('faultyWorker.ts', limits);
  onTestFinished(sandbox.stopWorker);
  return sandbox.parseFiles(parserName, {});
}

test('a TypeError fails the run', async () => {
  await expect(runFaultyParser('throwTypeError')).rejects.toThrow('TypeError');
});

test('an endless loop fails the run', async () => {
  await expect(
    runFaultyParser('loopForever', {progressTimeoutMs: 1000}),
  ).rejects.toThrow('no progress for 1000 ms');
});

test('unbounded allocation fails the run', async () => {
  await expect(runFaultyParser('exhaustHeap')).rejects.toThrow('memory limit');
});
