import {createLemmaKey, MAX_LEMMA_LENGTH} from '@phrasetrail/corpus';

import type {Queryable} from '@core/db';

import {
  type Condition,
  createRowidCondition,
  type PhraseFilter,
} from './conditions';

/** The same range that the search index splits into one token per character. */
const HAN_CHARACTER = /[\u3400-\u9fff]/g;
const SEARCHABLE_CHARACTER = /[\p{L}\p{N}]/u;
/** One or two letters begin a word in nearly every English definition. */
const SHORT_ENGLISH_PREFIX = /^[a-z]{1,2}$/;

/** Quotes each word as an FTS5 prefix phrase, so that no input is read as query syntax. */
function createFtsQueries(searchKey: string) {
  const terms = searchKey
    .split(/[ \0]/)
    .filter(word => SEARCHABLE_CHARACTER.test(word))
    .map(word => word.replace(/"/g, ' ').replace(HAN_CHARACTER, ' $& '));
  const allColumns = `("${terms.join('"* "')}"*)`;
  const headwordQuery = `({lemma text}: ${allColumns})`;
  return {
    headwordQuery,
    fullQuery: SHORT_ENGLISH_PREFIX.test(searchKey)
      ? headwordQuery
      : allColumns,
  };
}

function createSearchKey({searchText = ''}: PhraseFilter): string {
  return createLemmaKey(searchText).slice(0, MAX_LEMMA_LENGTH);
}

function createMatchCondition(
  queryable: Queryable,
  ftsQuery: string,
): Promise<Condition> {
  return createRowidCondition(
    queryable,
    'SELECT rowid FROM phrase_search WHERE phrase_search MATCH ?',
    ftsQuery,
  );
}

export async function createSearchConditions(
  queryable: Queryable,
  filter: PhraseFilter,
): Promise<Condition[]> {
  const searchKey = createSearchKey(filter);
  const {fullQuery} = createFtsQueries(searchKey);
  return searchKey === ''
    ? []
    : [await createMatchCondition(queryable, fullQuery)];
}

/**
 * Partitions the matches of `searchText` by relevance: the exact lemma, other
 * matches in the lemma or text, and matches in the definitions. Each tier is a
 * function, so that one past the end of the page costs nothing.
 */
export function createSearchTiers(
  queryable: Queryable,
  filter: PhraseFilter,
): (() => Promise<Condition[]>)[] {
  const searchKey = createSearchKey(filter);
  if (searchKey === '') {
    return [async () => []];
  }
  const {headwordQuery, fullQuery} = createFtsQueries(searchKey);
  const definitionQuery = `${fullQuery} NOT ${headwordQuery}`;
  return [
    async () => [{sql: 'lemma = ?', parameters: [searchKey]}],
    async () => [
      await createMatchCondition(queryable, headwordQuery),
      {sql: 'lemma <> ?', parameters: [searchKey]},
    ],
    async () => [await createMatchCondition(queryable, definitionQuery)],
  ];
}
