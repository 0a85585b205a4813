import {savePhrase} from '@core/corpus';
import {insertRecords} from '@core/db';
import {getLocalTime, getStudyDay} from '@core/scheduler';
import {openTestDatabase} from '@dev/testing/database';
import {buildCard, buildPhrase} from '@dev/testing/records';

import {listSavedCounts} from '../savedCounts';

const TIME = getLocalTime(new Date(2027, 2, 10, 16, 0).getTime());
const TODAY = getStudyDay(TIME);
const DAYS = [TODAY - 1, TODAY, TODAY + 1];

test.each([-16, 16])(
  'a save stays on its day after a time zone change of %i hours',
  async hourCount => {
    const database = await openTestDatabase();
    await savePhrase(database, {lemma: 'tide'}, TIME.now);
    const utcOffsetMinutes = TIME.utcOffsetMinutes + hourCount * 60;

    expect(await listSavedCounts(database, DAYS, utcOffsetMinutes)).toEqual([
      0, 1, 0,
    ]);
  },
);

test("a word list's word counts on the day of its save, not of its import", async () => {
  const database = await openTestDatabase();
  const phrase = buildPhrase({lemma: 'tide', state: 'saved'});
  const card = buildCard({phraseId: phrase.id, isImported: true, createdAt: 1});
  await database.write(async transaction => {
    await insertRecords(transaction, 'phrase', [phrase]);
    await insertRecords(transaction, 'card', [card]);
  });

  await savePhrase(database, {lemma: 'tide'}, TIME.now);

  expect(await listSavedCounts(database, DAYS, TIME.utcOffsetMinutes)).toEqual([
    0, 1, 0,
  ]);
});
