import {splitIntoBatches} from '@phrasetrail/corpus';
import {expect, type Request} from '@playwright/test';

import {
  computeSchedule,
  DAY_MS,
  getStudyDay,
  GRADES,
  MINUTE_MS,
} from '@core/scheduler';
import {
  buildActivity,
  buildCard,
  buildPhrase,
  buildReviewLog,
} from '@dev/testing/records';

const DAY_COUNT = 300;
const STREAK_DAY_COUNT = 12;

/** Returns a repeatable whole number below `limit`. */
function getNoise(seed: number, limit: number) {
  return Math.floor((Math.abs(Math.sin(seed + 1) * 10_000) % 1) * limit);
}

function buildHistory(now: number) {
  const today = getStudyDay({now, utcOffsetMinutes: 480});
  const records = {phrase: [], card: [], reviewLog: [], activity: []};
  const isRestDay = age =>
    age === STREAK_DAY_COUNT ||
    (age > STREAK_DAY_COUNT && getNoise(age, 4) === 0);

  function addCard(age) {
    const createdAt = now - age * DAY_MS;
    const phrase = buildPhrase({
      lemma: `word${records.phrase.length}`,
      kind: 'snippet',
      state: 'saved',
      origin: 'manual',
    });
    const card = buildCard({phraseId: phrase.id, createdAt});
    records.phrase.push(phrase);
    records.card.push(card);
    const logs = [];
    for (let reviewAge = age; reviewAge >= 0; reviewAge--) {
      const studyDay = today - reviewAge;
      const isDue = (computeSchedule(logs).dueDay ?? studyDay) <= studyDay;
      const isLeftForToday = reviewAge === 0 && age % 2 === 1;
      if (isDue && !isRestDay(reviewAge) && !isLeftForToday) {
        const isForgotten =
          getNoise(records.reviewLog.length + logs.length, 12) === 0;
        logs.push(
          buildReviewLog({
            cardId: card.id,
            grade: isForgotten ? GRADES.again : GRADES.good,
            reviewedAt: now - reviewAge * DAY_MS,
            studyDay,
          }),
        );
      }
    }
    records.reviewLog.push(...logs);
  }

  for (let age = 0; age < DAY_COUNT; age++) {
    if (!isRestDay(age)) {
      Array.from({length: 1 + getNoise(age * 3, 4)}, () => addCard(age));
      records.activity.push(
        buildActivity({
          studyDay: today - age,
          readingMs: getNoise(age * 5, 40) * MINUTE_MS,
          listeningMs: getNoise(age * 7, 30) * MINUTE_MS,
        }),
      );
    }
  }
  return records;
}

/** Sends ten months of study to the account of `syncRequest`, as another device would. */
export async function pushStudyHistory(syncRequest: Request) {
  const changes = Object.entries(buildHistory(Date.now())).flatMap(
    ([entity, allRecords]) =>
      splitIntoBatches(allRecords).map(records => ({
        changeId: crypto.randomUUID(),
        change: {operation: 'insert', entity, records},
      })),
  );
  const response = await fetch(syncRequest.url(), {
    method: 'POST',
    headers: {
      Authorization: await syncRequest.headerValue('authorization'),
      'Content-Type': 'application/json',
    },
    body: JSON.stringify({cursor: null, shouldPull: false, changes}),
  });
  expect(await response.json()).toMatchObject({rejectedChangeIds: []});
}
