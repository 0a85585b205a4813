import {ApiError} from '@core/api';

import {createTaskLoop} from '../taskLoop';

beforeEach(() => {
  jest.useFakeTimers({now: 0});
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function startLoop(task = async _signal => undefined) {
  const runTimes = [];
  const loop = createTaskLoop(signal => {
    runTimes.push(Date.now());
    return task(signal);
  });
  loop.start();
  return {loop, runTimes};
}

test('concurrent calls share one run', async () => {
  const {loop, runTimes} = startLoop();

  await Promise.all([loop.runNow(), loop.runNow()]);

  expect(runTimes).toEqual([0]);
});

test('the earliest scheduled time wins', async () => {
  const {loop, runTimes} = startLoop();

  [500, 100, 300].forEach(loop.scheduleRun);
  await jest.advanceTimersByTimeAsync(1000);

  expect(runTimes).toEqual([100]);
});

test('the retry delay doubles after each failure', async () => {
  const {loop, runTimes} = startLoop(() => Promise.reject(new Error('Failed')));

  await loop.runNow();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(runTimes).toEqual([0, 1000, 3000, 7000]);
});

test('a scheduled run does not shorten Retry-After', async () => {
  const error = new ApiError(429, 'rate_limited', 'Rate limit exceeded', 30);
  const {loop, runTimes} = startLoop(() => Promise.reject(error));

  await loop.runNow();
  loop.scheduleRun(0);
  await jest.advanceTimersByTimeAsync(40_000);

  expect(runTimes).toEqual([0, 30_000]);
});

test('stop aborts the current run and leaves no timer', async () => {
  const {loop, runTimes} = startLoop(
    signal =>
      new Promise((_resolve, reject) =>
        signal.addEventListener('abort', reject),
      ),
  );
  loop.resume();
  await jest.advanceTimersByTimeAsync(0);

  await loop.stop();

  expect([runTimes.length, jest.getTimerCount()]).toEqual([1, 0]);
});

test('resume resets the retry delay', async () => {
  const {loop, runTimes} = startLoop(() => Promise.reject(new Error('Failed')));
  await loop.runNow();
  await jest.advanceTimersByTimeAsync(4000);

  loop.resume();
  await jest.advanceTimersByTimeAsync(1000);

  expect(runTimes).toEqual([0, 1000, 3000, 4000, 5000]);
});
