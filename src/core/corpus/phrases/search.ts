import {createLemmaKey, MAX_LEMMA_LENGTH} from '@phrasetrail/corpus';

import type {Queryable} from '@core/db';

import {
  combineConditions,
  type Condition,
  createFilterConditions,
  createRowidCondition,
  type PhraseFilter,
} from './conditions';

/** The same range that the search index splits into one token per character. */
const HAN_CHARACTER = /[\u3400-\u9fff]/g;
const SEARCHABLE_CHARACTER = /[\p{L}\p{N}]/u;
/** One or two letters begin a word in nearly every English definition. */
const SHORT_ENGLISH_PREFIX = /^[a-z]{1,2}$/;

export const SELECT_SEARCH_ROWIDS =
  'SELECT rowid AS phrase_rowid FROM phrase_search WHERE phrase_search MATCH ?';
const SELECT_HEADWORD_ROWIDS =
  'SELECT rowid AS phrase_rowid FROM headword_search WHERE headword_search MATCH ?';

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

export function createFtsCondition(
  queryable: Queryable,
  ftsQuery: string,
): Promise<Condition> {
  return createRowidCondition(queryable, SELECT_SEARCH_ROWIDS, ftsQuery);
}

/** Returns the FTS5 query for all matches of `searchText`, or null if that is blank. */
export function createSearchQuery(filter: PhraseFilter): string | null {
  const searchKey = createSearchKey(filter);
  return searchKey === '' ? null : createFtsQueries(searchKey).fullQuery;
}

/** Returns one condition for every criterion, without regard to relevance. */
export async function createMatchCondition(
  queryable: Queryable,
  filter: PhraseFilter,
): Promise<Required<Condition>> {
  const ftsQuery = createSearchQuery(filter);
  return combineConditions([
    ...(await createFilterConditions(queryable, filter)),
    ...(ftsQuery ? [await createFtsCondition(queryable, ftsQuery)] : []),
  ]);
}

export interface SearchTier {
  conditions: Condition[];
  /** An FTS5 query that the Phrases must also match. It can match most of the corpus. */
  ftsQuery?: string;
}

/**
 * Partitions the matches of `searchText` by relevance: the exact lemma, other
 * matches in the lemma or text, and matches in the definitions. Each tier is a
 * function, so that one past the end of the page costs nothing.
 */
export function createSearchTiers(
  queryable: Queryable,
  filter: PhraseFilter,
): (() => Promise<SearchTier>)[] {
  const searchKey = createSearchKey(filter);
  if (searchKey === '') {
    return [async () => ({conditions: []})];
  }
  const {headwordQuery, fullQuery} = createFtsQueries(searchKey);
  let headwordCondition: Promise<Condition> | undefined;
  const getHeadwordCondition = () =>
    (headwordCondition ??= createRowidCondition(
      queryable,
      SELECT_HEADWORD_ROWIDS,
      headwordQuery,
    ));
  const headwordTiers = [
    async () => ({conditions: [{sql: 'lemma = ?', parameters: [searchKey]}]}),
    async () => ({
      conditions: [
        await getHeadwordCondition(),
        {sql: 'lemma <> ?', parameters: [searchKey]},
      ],
    }),
  ];
  async function createDefinitionTier() {
    const {sql, parameters} = await getHeadwordCondition();
    return {
      conditions: [{sql: `NOT (${sql})`, parameters}],
      ftsQuery: fullQuery,
    };
  }
  return fullQuery === headwordQuery
    ? headwordTiers
    : [...headwordTiers, createDefinitionTier];
}
