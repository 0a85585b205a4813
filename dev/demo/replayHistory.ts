import {DEFAULT_DAILY_NEW_LIMIT, type Grade} from '@phrasetrail/corpus';

import {getNextCard, gradeCard} from '@core/corpus';
import type {Database} from '@core/db';
import {
  DAY_MS,
  getLocalTime,
  GRADES,
  type LocalTime,
  MINUTE_MS,
} from '@core/scheduler';

import type {ImportedSource} from './importLibrary';
import {createStudyPlan, type Learner, studySource} from './studySource';

const SKIPPED_DAYS_AGO = [54, 47, 46, 38, 31, 23];
/** Today's review is unfinished, so that Cards are due. */
const TODAY_GRADE_COUNT = 3;

/** A Lehmer generator with a fixed seed, so that each run gives the same history. */
function createRandom(): () => number {
  const modulus = 2 ** 31 - 1;
  let state = 20_270;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

function chooseGrade(randomValue: number): Grade {
  if (randomValue < 0.11) {
    return GRADES.again;
  }
  if (randomValue < 0.25) {
    return GRADES.hard;
  }
  return randomValue < 0.93 ? GRADES.good : GRADES.easy;
}

async function reviewCards(
  database: Database,
  time: LocalTime,
  maxGradeCount: number,
  getRandom: () => number,
) {
  for (let gradeCount = 0; gradeCount < maxGradeCount; gradeCount++) {
    const card = await getNextCard(database, time, DEFAULT_DAILY_NEW_LIMIT);
    if (!card) {
      return;
    }
    const grade = chooseGrade(getRandom());
    const durationMs = 3000 + 9000 * getRandom();
    await gradeCard(database, {card, grade, durationMs}, time);
  }
}

/** Reviews and studies day by day, from the first import until `now`. */
export async function replayHistory(
  learner: Learner,
  sources: ImportedSource[],
  now: number,
) {
  const {database} = learner;
  const getRandom = createRandom();
  const plans = await Promise.all(
    sources.map(source => createStudyPlan(database, source)),
  );
  const firstDaysAgo = Math.max(...plans.map(plan => plan.firstDaysAgo));
  for (let daysAgo = firstDaysAgo; daysAgo >= 0; daysAgo--) {
    // The part of a skipped day is studied on the next one.
    const isSkipped = SKIPPED_DAYS_AGO.includes(daysAgo);
    const time = getLocalTime(
      now - (isSkipped ? daysAgo - 1 : daysAgo) * DAY_MS,
    );
    const maxGradeCount = daysAgo === 0 ? TODAY_GRADE_COUNT : Infinity;
    await reviewCards(database, time, maxGradeCount, getRandom);
    for (const plan of plans) {
      if (daysAgo <= plan.firstDaysAgo && daysAgo >= plan.lastDaysAgo) {
        const durationMs = Math.round((3 + 11 * getRandom()) * MINUTE_MS);
        await studySource(learner, plan, {daysAgo, time, durationMs});
      }
    }
  }
}
