import {listPhraseIds, listPhrases} from '@core/corpus';
import {insertRecords} from '@core/db';
import {openTestDatabase} from '@dev/testing/database';
import {buildPhrase} from '@dev/testing/records';

/** A third match "sail" in the lemma, a third only in the definition, and a third do not match. */
const PHRASES = Array.from({length: 4530}, (_, index) =>
  buildPhrase({
    lemma: `${['sail', 'jib', 'oar'][index % 3]}${index}`,
    definitionEn: index % 3 === 2 ? 'a pole' : 'a sail',
    definitionZh: '',
    origin: 'manual',
    usefulness: index % 70,
    updatedAt: index % 11,
  }),
);
const HEADWORD_IDS = new Set(
  PHRASES.filter(({lemma}) => lemma.startsWith('sail')).map(({id}) => id),
);

let database;

beforeAll(async () => {
  database = await openTestDatabase();
  await database.write(transaction =>
    insertRecords(transaction, 'phrase', PHRASES),
  );
});

afterAll(() => database.close());

async function listIdsOfAllPages(query) {
  const ids = [];
  let cursor = null;
  do {
    const page = await listPhrases(database, query, cursor);
    ids.push(...page.items.map(({id}) => id));
    cursor = page.nextCursor;
  } while (cursor);
  return ids;
}

test.each(['usefulness', 'alphabetical'])(
  'a search with thousands of matches lists them by relevance, then by %s',
  async sortMode => {
    const query = {searchText: 'sail', sortMode};
    const sortedIds = await listPhraseIds(database, query);

    expect(sortedIds).toHaveLength(3020);
    expect(await listIdsOfAllPages(query)).toEqual([
      ...sortedIds.filter(id => HEADWORD_IDS.has(id)),
      ...sortedIds.filter(id => !HEADWORD_IDS.has(id)),
    ]);
  },
  30_000,
);
