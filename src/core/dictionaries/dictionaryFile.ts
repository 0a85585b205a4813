import {createLemmaKey} from '@phrasetrail/corpus';

import {createDictionaryDatabase} from '@core/lexicon';
import type {Platform} from '@core/platform';

import {getResourceDirectory} from './paths';
import {createResources} from './resources';

const KEYED_ENTRIES = 'keys JOIN entries ON entries.id = keys.entry_id';
/** A reverse index can give one key thousands of entries. */
const MAX_ARTICLE_ENTRY_COUNT = 30;

/** The plain text of one entry. Homographs have the same `key`. */
export type SenseRow = {
  key: string;
  headword: string;
  reading: string | null;
  sense: string;
};

/** All that a dictionary has under one word, with file URIs for its resources. */
export interface Article {
  html: string;
  stylesheet: string;
}

export type DictionaryFile = Awaited<ReturnType<typeof openDictionaryFile>>;

/** Rejects if the file at `path` is unreadable. */
export async function openDictionaryFile(
  {databases, files}: Pick<Platform, 'databases' | 'files'>,
  {id, name}: {id: string; name: string},
  path: string,
) {
  const database = createDictionaryDatabase(databases);
  await database.open(path);
  const {getResourceUri, resolveUrls} = createResources(
    database,
    files,
    getResourceDirectory(id),
  );

  async function selectArticleColumn(column: 'html' | 'sense', word: string) {
    const rows = await database.selectRows(
      `SELECT ${column} FROM ${KEYED_ENTRIES} WHERE key = ?
       ORDER BY is_alias, headword <> ?, entry_id LIMIT ${MAX_ARTICLE_ENTRY_COUNT}`,
      [createLemmaKey(word), word],
    );
    return rows.map(row => String(row[column]));
  }

  return {
    id,
    name,
    getResourceUri,
    close: database.close,
    /** A lowercase headword is first: "march" before "March". */
    async findSenses(keys: readonly string[]): Promise<SenseRow[]> {
      const rows = await database.selectRows(
        `SELECT key, headword, reading, sense FROM ${KEYED_ENTRIES}
         WHERE key IN (${keys.map(() => '?').join()}) AND NOT is_alias
         ORDER BY headword <> key, entry_id`,
        keys,
      );
      return rows as SenseRow[];
    },
    async findRedirects(key: string): Promise<string[]> {
      const rows = await database.selectRows(
        `SELECT headword FROM ${KEYED_ENTRIES} WHERE key = ? AND is_alias LIMIT 1`,
        [key],
      );
      return rows.map(({headword}) => createLemmaKey(String(headword)));
    },
    /** Resolves with the plain text of the article's first entry, or with null if there is no article. */
    async findSummary(word: string): Promise<string | null> {
      return (await selectArticleColumn('sense', word))[0] ?? null;
    },
    async loadArticle(word: string): Promise<Article> {
      const entries = await selectArticleColumn('html', word);
      const [metadata] = await database.selectRows(
        'SELECT stylesheet FROM metadata',
        [],
      );
      return {
        html: await resolveUrls(entries.join('<hr>')),
        stylesheet: await resolveUrls(String(metadata?.stylesheet ?? '')),
      };
    },
  };
}
