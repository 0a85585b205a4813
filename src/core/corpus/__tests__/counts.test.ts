import fc from 'fast-check';

import {createId, deleteRecords, insertRecords} from '@core/db';
import {seedSource} from '@dev/testing/corpus';
import {openTestDatabase} from '@dev/testing/database';
import {buildCard, buildOccurrence, buildPhrase} from '@dev/testing/records';

async function pickRow(transaction, table, index) {
  const rows = await transaction.selectAll(`SELECT * FROM ${table}`);
  return rows[index % rows.length];
}

async function insertOccurrence(transaction, index, otherIndex) {
  const phrase = await pickRow(transaction, 'phrases', index);
  const row = await pickRow(transaction, 'sentences', otherIndex);
  if (phrase && row) {
    const sentence = {id: row.id, sourceId: row.source_id};
    const record = buildOccurrence(phrase.id, sentence, [[0, 1]]);
    await insertRecords(
      transaction,
      'occurrence',
      [record],
      'ON CONFLICT DO NOTHING',
    );
  }
}

async function moveOccurrences(transaction, index, otherIndex) {
  const origin = await pickRow(transaction, 'phrases', index);
  const target = await pickRow(transaction, 'phrases', otherIndex);
  await transaction.modify(
    'occurrences',
    'UPDATE OR IGNORE occurrences SET phrase_id = ? WHERE phrase_id = ?',
    [target?.id ?? null, origin?.id ?? null],
  );
}

async function insertCard(transaction, index) {
  const phrase = await pickRow(transaction, 'phrases', index);
  const cards = phrase ? [buildCard({phraseId: phrase.id})] : [];
  await insertRecords(transaction, 'card', cards);
}

/** Creates a Folder, and moves a Source into any Folder. */
async function moveSource(transaction, index, otherIndex) {
  await insertRecords(transaction, 'folder', [
    {id: createId(), name: 'Sea', sortMode: 'added', createdAt: 0},
  ]);
  const source = await pickRow(transaction, 'sources', index);
  const folder = await pickRow(transaction, 'folders', otherIndex);
  await transaction.modify(
    'sources',
    'UPDATE sources SET folder_id = ? WHERE id = ?',
    [folder.id, source.id],
  );
}

const createDeletion = entity => async (transaction, index) => {
  const row = await pickRow(transaction, `${entity}s`, index);
  await deleteRecords(transaction, entity, row ? [row.id] : []);
};

const operation = fc.oneof(
  {weight: 8, arbitrary: fc.constant(insertOccurrence)},
  {weight: 4, arbitrary: fc.constantFrom(insertCard, moveSource)},
  {weight: 1, arbitrary: fc.constant(moveOccurrences)},
  {
    weight: 2,
    arbitrary: fc
      .constantFrom(
        'occurrence',
        'sentence',
        'phrase',
        'source',
        'card',
        'folder',
      )
      .map(createDeletion),
  },
);

const selectMismatchedFolderRows = (item, phraseIdColumn) => `
  SELECT '${item}' FROM (
    SELECT folder_rowid, ${item}_rowid AS item_rowid, source_count FROM folder_${item}s
    UNION ALL
    SELECT folder_rowid, ${item}s.rowid, -1 FROM filed JOIN ${item}s ON ${phraseIdColumn} = filed.phrase_id
  ) GROUP BY folder_rowid, item_rowid HAVING sum(source_count) <> 0 OR count(*) = 1`;

const SELECT_MISMATCHED_COUNTS = `
  WITH counted AS (
    SELECT * FROM occurrences WHERE source_id IN (SELECT id FROM sources WHERE is_deleted = 0)
  ), filed AS (
    SELECT DISTINCT folders.rowid AS folder_rowid, source_id, phrase_id FROM counted
    JOIN sources ON sources.id = source_id JOIN folders ON folders.id = folder_id
  )
  SELECT id FROM phrases
  WHERE occurrence_count <> (SELECT count(*) FROM counted WHERE phrase_id = phrases.id)
  UNION ALL
  SELECT id FROM sources
  WHERE phrase_count <> (SELECT count(DISTINCT phrase_id) FROM counted WHERE source_id = sources.id)
  UNION ALL ${selectMismatchedFolderRows('phrase', 'phrases.id')}
  UNION ALL ${selectMismatchedFolderRows('card', 'cards.phrase_id')}`;

test('stored counts equal the Occurrences after any sequence of writes', async () => {
  const step = fc.tuple(operation, fc.nat(20), fc.nat(20));
  await fc.assert(
    fc.asyncProperty(fc.array(step, {minLength: 30}), async steps => {
      const database = await openTestDatabase();
      for (const lemma of ['tide', 'mast', 'keel']) {
        await seedSource(database, {sentences: ['One.', 'Two.', 'Three.']});
        await database.write(transaction =>
          insertRecords(transaction, 'phrase', [buildPhrase({lemma})]),
        );
      }
      for (const [applyOperation, ...indexes] of steps) {
        await database.write(transaction =>
          applyOperation(transaction, ...indexes),
        );
        expect(await database.selectAll(SELECT_MISMATCHED_COUNTS)).toEqual([]);
      }
    }),
    {seed: 1, numRuns: 25},
  );
});
