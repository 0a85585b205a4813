import {
  countPhrases,
  deletePhrase,
  editPhrase,
  getPhrase,
  listOccurrences,
  savePhrase,
  setContextMeaning,
} from '@core/corpus';
import {insertRecords} from '@core/db';
import {countRows, seedSource} from '@dev/testing/corpus';
import {openTestDatabase} from '@dev/testing/database';
import {buildReviewLog} from '@dev/testing/records';

let database;
let phrase;
let otherPhrase;

beforeEach(async () => {
  database = await openTestDatabase();
  const {phrases} = await seedSource(database, {
    sentences: ['He gave up.', 'Never give up.', 'They give up early.'],
    phrases: [{lemma: 'gave up'}, {lemma: 'give up', definitionZh: '放弃'}],
  });
  [phrase, otherPhrase] = phrases;
});

async function saveWithLogs(input, logCount) {
  const {card} = await getPhrase(
    database,
    await savePhrase(database, input, 1),
  );
  const logs = Array.from({length: logCount}, () =>
    buildReviewLog({cardId: card.id}),
  );
  await database.write(transaction =>
    insertRecords(transaction, 'reviewLog', logs),
  );
}

test('an edited lemma is stored and found by search', async () => {
  await savePhrase(database, phrase, 1);
  await editPhrase(database, phrase.id, {lemma: 'Surrender'}, 2);
  expect((await getPhrase(database, phrase.id)).lemma).toBe('surrender');
  expect(await countPhrases(database, {searchText: 'surr'})).toBe(1);
});

test('an edited lemma loses the pronunciation of the old one', async () => {
  await savePhrase(database, {...phrase, reading: 'ɡeɪv ʌp'}, 1);
  await editPhrase(database, phrase.id, {lemma: 'surrender'}, 2);
  expect((await getPhrase(database, phrase.id)).reading).toBeNull();
});

test('search finds the edited definition and not the old one', async () => {
  await editPhrase(database, otherPhrase.id, {definitionZh: '认输'}, 2);
  expect(await countPhrases(database, {searchText: '认输'})).toBe(1);
  expect(await countPhrases(database, {searchText: '放弃'})).toBe(0);
});

test('editing a lemma to an existing one merges Occurrences and ReviewLogs', async () => {
  await saveWithLogs(phrase, 2);
  await saveWithLogs(otherPhrase, 3);
  await editPhrase(database, phrase.id, {lemma: ' Give Up '}, 2);
  expect(await getPhrase(database, phrase.id)).toMatchObject({
    lemma: 'give up',
    occurrenceCount: 3,
    card: {schedule: {reps: 5}},
  });
  expect(await countPhrases(database)).toBe(1);
  expect(await countRows(database, 'cards')).toBe(1);
});

test('editing a lemma to that of a deleted Phrase merges nothing', async () => {
  await deletePhrase(database, otherPhrase.id);
  await editPhrase(database, phrase.id, {lemma: 'give up'}, 2);
  expect((await getPhrase(database, phrase.id)).occurrenceCount).toBe(1);
});

test('an edit that changes nothing writes nothing', async () => {
  await editPhrase(database, otherPhrase.id, otherPhrase, 2);
  expect(await countRows(database, 'changes')).toBe(0);
});

test.each([
  ['invalidLemma', {lemma: ' ', definitionZh: '认输'}],
  ['invalidDefinition', {lemma: 'quit', definitionEn: 'x'.repeat(4001)}],
])('an edit refused as %s changes no field', async (code, edit) => {
  await expect(editPhrase(database, phrase.id, edit, 2)).rejects.toMatchObject({
    code,
  });
  expect(await getPhrase(database, phrase.id)).toMatchObject(phrase);
});

test("a Card's meaning follows only its own Occurrence", async () => {
  await savePhrase(database, otherPhrase, 1);
  const {items} = await listOccurrences(database, otherPhrase.id);
  await setContextMeaning(database, otherPhrase.lemma, items[0], {
    meaningZh: '放弃',
    meaningEn: null,
  });
  await setContextMeaning(database, otherPhrase.lemma, items[1], {
    meaningZh: '认输',
    meaningEn: null,
  });
  const {card} = await getPhrase(database, otherPhrase.id);
  expect(card.context.meaningZh).toBe('放弃');
  expect((await listOccurrences(database, otherPhrase.id)).items).toMatchObject(
    [{meaningZh: '放弃'}, {meaningZh: '认输'}],
  );
});
