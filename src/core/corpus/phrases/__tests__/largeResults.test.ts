import {countPhrases, createFolder, listPhrases} from '@core/corpus';
import {insertRecords} from '@core/db';
import {seedSource} from '@dev/testing/corpus';
import {openTestDatabase} from '@dev/testing/database';
import {buildOccurrence, buildPhrase} from '@dev/testing/records';

let database;
let folderId;

beforeAll(async () => {
  database = await openTestDatabase();
  folderId = await createFolder(database, 'Sea', 1);
  await seedSource(database, {phrases: [{lemma: 'harbor'}]});
  const {sentences} = await seedSource(database, {folderId});
  const phrases = Array.from({length: 1600}, (_, index) =>
    buildPhrase({lemma: `sail${1000 + index}`}),
  );
  const occurrences = phrases.map(({id}) =>
    buildOccurrence(id, sentences[0], [[0, 3]]),
  );
  await database.write(async transaction => {
    await insertRecords(transaction, 'phrase', phrases);
    await insertRecords(transaction, 'occurrence', occurrences);
  });
});

test.each([
  ['a search', () => ({searchText: 'sail'})],
  ['a Folder', () => ({folderId})],
])(
  '%s with too many Phrases to sort is still filtered and paged',
  async (_name, getFilter) => {
    const query = {sortMode: 'alphabetical', ...getFilter()};
    const {nextCursor} = await listPhrases(database, query);
    const {items} = await listPhrases(database, query, nextCursor);
    expect(items[0].lemma).toBe('sail1050');
    expect(await countPhrases(database, query)).toBe(1600);
  },
);
