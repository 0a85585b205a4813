import fc from 'fast-check';

import {deleteSource, purgeDeletedSources, undoGrade} from '@core/corpus';

import {
  deleteLemma,
  editLemma,
  findPhrase,
  gradeLemma,
  importText,
  saveLemma,
} from './support/actions';
import {dropRequest, dropResponse, runInFlight} from './support/device';
import {createSyncFixture} from './support/syncFixture';

const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 25);
const LEMMAS = ['give in', 'hold on', 'call off'];
const TEXTS = [
  'They give in and hold on.',
  'We hold on and call off the trip.',
];

async function findFirstId({database}, tableName) {
  const row = await database.selectOne(
    `SELECT id FROM ${tableName} ORDER BY id`,
  );
  return row?.id;
}

/** Each action does nothing if the device lacks its subject. `logIds` collects the grades. */
const CONSTRUCTIVE_ACTIONS = {
  import: (device, {text}) => importText(device, text),
  save: (device, {lemma, text}) =>
    saveLemma(device, lemma, text.includes(lemma) ? text : null),
  async rename(device, {lemma, otherLemma}) {
    if (await findPhrase(device, lemma)) {
      await editLemma(device, lemma, {lemma: otherLemma});
    }
  },
  async define(device, {lemma, text}) {
    if (await findPhrase(device, lemma)) {
      await editLemma(device, lemma, {definitionEn: text});
    }
  },
  async grade(device, {lemma, grade, now}, logIds) {
    if ((await findPhrase(device, lemma))?.card) {
      logIds.push(await gradeLemma(device, lemma, grade, now));
    }
  },
  // Deleting a Source never deletes the learner's own work.
  async deleteSource(device) {
    const sourceId = await findFirstId(device, 'sources');
    if (sourceId) {
      await deleteSource(device.database, device.platform.files, sourceId);
      await purgeDeletedSources(device.database, device.platform.files);
    }
  },
};

const ALL_ACTIONS = {
  ...CONSTRUCTIVE_ACTIONS,
  async deletePhrase(device, {lemma}) {
    if (await findPhrase(device, lemma)) {
      await deleteLemma(device, lemma);
    }
  },
  async undoGrade(device) {
    await undoGrade(
      device.database,
      (await findFirstId(device, 'review_logs')) ?? '',
    );
  },
};

function createStepsArbitrary(actions) {
  const step = fc.record(
    {
      deviceIndex: fc.nat(2),
      action: fc.constantFrom(...Object.keys(actions)),
      lemma: fc.constantFrom(...LEMMAS),
      otherLemma: fc.constantFrom(...LEMMAS),
      text: fc.constantFrom(...TEXTS),
      grade: fc.integer({min: 1, max: 4}),
      now: fc.integer({min: 1.7e12, max: 1.9e12}),
      network: fc.constantFrom(
        'offline',
        'offline',
        'online',
        'lostResponse',
        'inFlight',
      ),
      shouldExtract: fc.boolean(),
    },
    {noNullPrototype: true},
  );
  return fc.array(step, {maxLength: 60, size: 'max'});
}

async function runStep(device, step, logIds) {
  const runAction = () => ALL_ACTIONS[step.action](device, step, logIds);
  if (step.network === 'inFlight') {
    device.interceptOnce(runInFlight(runAction));
    device.interceptOnce(dropRequest);
  } else {
    await runAction();
  }
  if (step.network === 'lostResponse') {
    device.interceptOnce(dropResponse);
  }
  if (step.network !== 'offline') {
    await device.trySync();
    expect(device.getStatus().phase).not.toBe('failed');
  }
}

async function expectDerivedData(devices) {
  const readCards = ({database}) =>
    database.selectAll('SELECT * FROM cards ORDER BY id');
  for (const device of devices) {
    expect(await readCards(device)).toEqual(await readCards(devices[0]));
    const miscountedPhrases = await device.database.selectAll(
      `SELECT lemma FROM phrases
       WHERE occurrence_count <> (SELECT count(*) FROM occurrences WHERE phrase_id = phrases.id)`,
    );
    expect(miscountedPhrases).toEqual([]);
  }
}

/** Runs random steps on three devices, expects convergence and passes the outcome to `checkOutcome`. */
function checkSequences(actions, checkOutcome?) {
  const property = fc.asyncProperty(
    createStepsArbitrary(actions),
    async steps => {
      const fixture = await createSyncFixture();
      try {
        const devices = [
          fixture.phone,
          fixture.tablet,
          await fixture.addDevice(),
        ];
        const logIds = [];
        for (const step of steps) {
          await runStep(devices[step.deviceIndex], step, logIds);
          if (step.shouldExtract) {
            fixture.suggestPhrase(step.otherLemma);
          }
        }
        const records = await fixture.expectConvergence();
        await expectDerivedData(devices);
        checkOutcome?.(records, logIds);
      } finally {
        await fixture.close();
      }
    },
  );
  return fc.assert(property, {seed: 1, numRuns: RUN_COUNT});
}

describe(
  'three devices with random actions and network faults',
  {timeout: 60_000 + RUN_COUNT * 2000},
  () => {
    test('converge on the same records, counts and schedules', () =>
      checkSequences(ALL_ACTIONS));

    test('lose no ReviewLog unless a learner deletes it', () =>
      checkSequences(CONSTRUCTIVE_ACTIONS, (records, logIds) => {
        expect(records.reviewLog.map(log => log.id)).toEqual(logIds.sort());
      }));
  },
);
