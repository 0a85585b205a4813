import {
  commitPhraseDeletion,
  createFolder,
  deletePhrase,
  editPhrase,
  getNextCard,
  getReviewSummary,
  gradeCard,
  listReviewScopes,
  moveSource,
  savePhrase,
  saveSnippet,
} from '@core/corpus';
import {deleteSyncedRecord, insertRecords, openDatabase} from '@core/db';
import {MIGRATIONS} from '@core/db/migrations';
import {GRADES} from '@core/scheduler';
import {parseLocalTime, seedSource} from '@dev/testing/corpus';
import {openTestDatabase} from '@dev/testing/database';
import {createTestPlatform} from '@dev/testing/platform';
import {buildCard, buildPhrase} from '@dev/testing/records';

const TIME = parseLocalTime('2027-03-04T12:00+08:00');
const RELEASED_MIGRATION_COUNT = 6;

let database;
let dailyNewLimit;

beforeEach(async () => {
  database = await openTestDatabase();
  dailyNewLimit = 20;
});

/** Stores a Source in which each of `lemmas` occurs, and returns its scope. */
async function seedScope(lemmas, folderId = null) {
  const {source} = await seedSource(database, {
    folderId,
    sentences: lemmas.map(lemma => `We saw the ${lemma}.`),
    phrases: lemmas.map(lemma => ({lemma})),
  });
  return {kind: 'source', id: source.id};
}

const saveLemma = lemma => savePhrase(database, {lemma}, TIME.now);
const getCard = scope => getNextCard(database, TIME, dailyNewLimit, scope);
const getSummary = scope =>
  getReviewSummary(database, TIME, dailyNewLimit, scope);
const getNextLemma = async scope =>
  (await getCard(scope))?.phrase.lemma ?? null;

async function gradeNextCard(scope, grade = GRADES.good) {
  await gradeCard(
    database,
    {card: await getCard(scope), grade, durationMs: 0},
    TIME,
  );
}

describe('with one Card in each of two Sources', () => {
  let tideScope;
  let reefScope;
  let reefId;

  beforeEach(async () => {
    tideScope = await seedScope(['tide']);
    reefScope = await seedScope(['reef']);
    await saveLemma('tide');
    reefId = await saveLemma('reef');
  });

  test("the queue of a Source skips the other Source's Card", async () => {
    expect(await getNextLemma(reefScope)).toBe('reef');
  });

  test('the summary counts only the Cards and grades of its scope', async () => {
    await gradeNextCard(tideScope, GRADES.again);
    expect(await getSummary(reefScope)).toMatchObject({
      newCount: 1,
      relearningCount: 0,
      reviewedCount: 0,
    });
  });

  test('the next due day is that of the scope', async () => {
    await gradeNextCard(tideScope);
    await gradeNextCard(reefScope, GRADES.easy);
    expect((await getSummary(reefScope)).daysUntilNextCard).toBe(4);
  });

  test('all scopes share the daily limit', async () => {
    dailyNewLimit = 1;
    await gradeNextCard(reefScope);
    expect(await getNextLemma(tideScope)).toBeNull();
    expect(await getNextLemma(undefined)).toBeNull();
  });

  test('a Source that is imported later includes the Cards of its Phrases', async () => {
    expect(await getNextLemma(await seedScope(['reef']))).toBe('reef');
  });

  test('a Card keeps its original context in the queue of another Source', async () => {
    const card = await getCard(await seedScope(['reef']));
    expect(card.context.sourceId).toBe(reefScope.id);
  });

  test('a Folder includes the Cards of a Source that moves into it', async () => {
    const id = await createFolder(database, 'Sea', 1);
    await moveSource(database, reefScope.id, id);
    expect(await getNextLemma({kind: 'folder', id})).toBe('reef');
  });

  test('a Folder loses the Cards of a Source that leaves it', async () => {
    const id = await createFolder(database, 'Sea', 1);
    const scope = await seedScope(['reef'], id);
    await moveSource(database, scope.id, null);
    expect(await getNextLemma({kind: 'folder', id})).toBeNull();
  });

  test('a Card in two Sources of a Folder counts once', async () => {
    const id = await createFolder(database, 'Sea', 1);
    await seedScope(['reef'], id);
    await seedScope(['reef'], id);
    expect((await getSummary({kind: 'folder', id})).remainingCount).toBe(1);
  });

  test('a merged Card belongs to the Sources of both Phrases', async () => {
    await editPhrase(database, reefId, {lemma: 'tide'}, TIME.now);
    expect(await getNextLemma(reefScope)).toBe('tide');
    expect(await getNextLemma(tideScope)).toBe('tide');
  });

  test('a new Card does not inherit the Source of a deleted one', async () => {
    await deletePhrase(database, reefId);
    await commitPhraseDeletion(database, reefId);
    await saveLemma('dune');
    expect(await getNextLemma(reefScope)).toBeNull();
  });

  test('a deleted Source has no queue', async () => {
    await database.write(transaction =>
      deleteSyncedRecord(transaction, 'source', reefScope.id),
    );
    expect(await getNextLemma(reefScope)).toBeNull();
  });

  test('a Source or a Folder without Cards is not offered', async () => {
    await seedScope(['dune'], await createFolder(database, 'Desert', 1));
    const {folders, sources} = await listReviewScopes(database);
    expect(folders).toEqual([]);
    expect(sources.map(({id}) => id)).toEqual([reefScope.id, tideScope.id]);
  });
});

test('a snippet belongs to its Source', async () => {
  const {source, sentences} = await seedSource(database);
  const [start, end] = [0, 10].map(charOffset => ({
    sentenceId: sentences[0].id,
    charOffset,
  }));
  const phraseId = await saveSnippet(database, {start, end}, 1);
  expect(await getCard({kind: 'source', id: source.id})).toMatchObject({
    phraseId,
  });
});

test('a Card from a Source precedes an older Card from a word list', async () => {
  const phrase = buildPhrase({
    lemma: 'abacus',
    state: 'saved',
    origin: 'imported',
  });
  await database.write(async transaction => {
    await insertRecords(transaction, 'phrase', [phrase]);
    await insertRecords(transaction, 'card', [
      buildCard({phraseId: phrase.id, isImported: true, createdAt: 1}),
    ]);
  });
  await seedScope(['reef']);
  await saveLemma('reef');
  expect(await getNextLemma(undefined)).toBe('reef');
});

test('a Card of the released schema belongs to its Source after the upgrade', async () => {
  const {databases} = createTestPlatform();
  database = await openDatabase(
    databases,
    'account',
    MIGRATIONS.slice(0, RELEASED_MIGRATION_COUNT),
  );
  const scope = await seedScope(['reef']);
  await database.write(transaction =>
    transaction.modify(
      'cards',
      "INSERT INTO cards (id, phrase_id, mode, is_suspended, created_at) SELECT 'card', id, 'recall', 0, 1 FROM phrases",
    ),
  );
  await database.close();

  database = await openDatabase(databases, 'account');
  expect(await getNextLemma(scope)).toBe('reef');
});
