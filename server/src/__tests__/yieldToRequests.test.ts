import {setImmediate} from 'node:timers/promises';

import {yieldToRequests} from '../yieldToRequests';

/** Returns how many of `turnCount` turns of 1 ms pass before long work resumes. */
async function countTurnsBeforeResuming(turnCount: number) {
  let passedCount = 0;
  const clock = vi
    .spyOn(performance, 'now')
    .mockImplementation(() => passedCount);
  async function serveRequests() {
    while (passedCount < turnCount) {
      await setImmediate();
      passedCount++;
    }
  }
  const [, countAtResume] = await Promise.all([
    serveRequests(),
    yieldToRequests().then(() => passedCount),
  ]);
  clock.mockRestore();
  return countAtResume;
}

test('long work waits until the event loop is idle', async () => {
  expect(await countTurnsBeforeResuming(10)).toBe(10);
});

test('long work resumes on an event loop that stays busy', async () => {
  expect(await countTurnsBeforeResuming(1000)).toBeLessThan(100);
});
