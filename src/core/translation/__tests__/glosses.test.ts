import {seedSource} from '@dev/testing/corpus';
import {openTestDatabase} from '@dev/testing/database';

import {listGlosses} from '..';

const TEXT = 'They set off through the drizzle.';
const SET_OFF = {lemma: 'set off', definitionZh: '出发\n引爆'};
const DRIZZLE = {lemma: 'drizzle', definitionZh: '细雨'};

async function readGlosses(phrases, span = [0, TEXT.length]) {
  const database = await openTestDatabase();
  const {sentences} = await seedSource(database, {sentences: [TEXT], phrases});
  return listGlosses(database, [
    {sentenceId: sentences[0].id, text: TEXT, span},
  ]);
}

it('lists the Phrases in reading order, with one line of each definition', async () => {
  expect(await readGlosses([DRIZZLE, SET_OFF])).toEqual([
    {lemma: 'set off', meaning: '出发'},
    {lemma: 'drizzle', meaning: '细雨'},
  ]);
});

it('omits a known Phrase', async () => {
  expect(await readGlosses([{...DRIZZLE, state: 'known'}])).toEqual([]);
});

it('omits a Phrase outside the selection', async () => {
  expect(await readGlosses([DRIZZLE], [0, 12])).toEqual([]);
});
