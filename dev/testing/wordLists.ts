import type {Database} from '@core/db';
import {listWords, readWordTable} from '@core/formats';
import {importWordList} from '@core/wordLists';

/** Imports `text` with its likely columns, by default to learn and with an empty lexicon. */
export async function importList(
  database: Database,
  text: string,
  {lexicon = {findEntries: async () => []}, ...request} = {},
) {
  const table = readWordTable(text);
  return importWordList(database, lexicon, {
    ...(await listWords(table, table.likelyColumns)),
    name: 'Sea words',
    state: 'saved',
    explanationLanguage: 'zh',
    now: 5000,
    ...request,
  });
}
