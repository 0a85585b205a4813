import {randomUUID} from 'node:crypto';
import {rmSync} from 'node:fs';

import fc from 'fast-check';

import {DAY_MS, MINUTE_MS} from '@core/scheduler';

import {startTestServer} from '../../server/dev/testing/startTestServer';
import {ACTIONS, LEMMAS, TEXTS} from './simulation/actions';
import {
  expectCountsMatch,
  expectEqualSchedules,
  expectNoPhraseLost,
  expectNoReviewLogLost,
  expectNoSourceOrActivityLost,
  expectNothingDeletedReturned,
} from './simulation/invariants';
import {
  createDatabaseTemplate,
  createMemoryDriver,
} from './simulation/memoryDatabases';
import {createModel} from './simulation/model';
import {createSimulatedDevice, FAULTS} from './simulation/simulatedDevice';
import {createSyncFixture} from './support/syncFixture';

const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 25);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const START_TIME = Date.UTC(2027, 0, 1);
const CLOCK_ERRORS_MS = [0, -1, 1, -3650, 3650].map(days => days * DAY_MS);

// A repeated value is drawn more often.
const stepArbitrary = fc.record(
  {
    deviceIndex: fc.nat(2),
    action: fc.constantFrom(
      ...Object.keys(ACTIONS),
      'savePhrase',
      'renamePhrase',
      'gradeCard',
      'gradeCard',
    ),
    fault: fc.constantFrom(...FAULTS, 'offline', 'none', 'none'),
    lemma: fc.constantFrom(...LEMMAS),
    otherLemma: fc.constantFrom(...LEMMAS),
    text: fc.constantFrom(...TEXTS),
    grade: fc.integer({min: 1, max: 4}),
    listState: fc.constantFrom('saved', 'saved', 'known'),
    clockErrorMs: fc.constantFrom(...CLOCK_ERRORS_MS),
    requestIndex: fc.constantFrom(0, 0, 1),
    writeCount: fc.nat(3),
    isDelayOver: fc.constantFrom(false, false, true),
    shouldExtract: fc.boolean(),
  },
  {noNullPrototype: true},
);

/** Runs `steps`, sends what is left in each change log, and returns the model's state. */
async function runSteps({server, userId, suggestPhrase}, devices, steps) {
  const listTombstones = () =>
    server.dependencies.database.selectAll(
      'SELECT id, cause FROM tombstones WHERE user_id = ?',
      [userId],
    );
  const model = createModel();
  const simulatedDevices = devices.map(device =>
    createSimulatedDevice(device, operations =>
      model.applyRequest(operations, listTombstones()),
    ),
  );
  for (const [index, step] of steps.entries()) {
    const now = START_TIME + index * MINUTE_MS + step.clockErrorMs;
    await simulatedDevices[step.deviceIndex].runStep({...step, now});
    if (step.shouldExtract) {
      suggestPhrase(step.otherLemma).forEach(model.addSuggestion);
    }
  }
  for (const simulatedDevice of simulatedDevices) {
    await simulatedDevice.trySync();
  }
  return model.getExpectedState();
}

async function checkSequence(server, template, steps) {
  const fixture = await createSyncFixture(server, {
    email: `${randomUUID()}@example.com`,
    createPlatformOverrides: () => ({databases: createMemoryDriver(template)}),
  });
  const devices = [fixture.phone, fixture.tablet, await fixture.addDevice()];
  try {
    const expectedState = await runSteps(fixture, devices, steps);
    const records = await fixture.expectConvergence();
    await expectEqualSchedules(devices);
    expectNothingDeletedReturned(records, expectedState);
    expectNoPhraseLost(records, expectedState);
    expectNoReviewLogLost(records, expectedState);
    expectNoSourceOrActivityLost(records, expectedState);
    for (const device of devices) {
      await expectCountsMatch(records, device);
    }
  } finally {
    await fixture.closeDevices();
    for (const {platform} of devices) {
      platform.databases.closeAll();
      rmSync(platform.documentDirectory, {recursive: true});
    }
  }
}

test(
  'three devices with random actions and faults converge on the state of the model',
  {timeout: 300_000 + RUN_COUNT * 2000},
  async () => {
    const server = await startTestServer({startJobs: false});
    onTestFinished(server.close);
    const template = await createDatabaseTemplate();
    await fc.assert(
      fc.asyncProperty(
        fc.noBias(fc.array(stepArbitrary, {maxLength: 80, size: 'max'})),
        steps => checkSequence(server, template, steps),
      ),
      {seed: SEED, numRuns: RUN_COUNT},
    );
  },
);
