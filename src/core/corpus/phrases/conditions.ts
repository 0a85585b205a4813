import {
  createLemmaKey,
  MAX_LEMMA_LENGTH,
  type PhraseState,
  type SqlValue,
} from '@phrasetrail/corpus';

/** The criteria combine with AND. One that is absent, null or false does not filter. */
export interface PhraseFilter {
  searchText?: string;
  sourceId?: string | null;
  folderId?: string | null;
  state?: PhraseState | null;
  isFavorite?: boolean;
  isSnippet?: boolean;
}

/** A condition on the table `phrases`. */
export interface Condition {
  sql: string;
  parameters?: SqlValue[];
}

/** The same range that the search index splits into one token per character. */
const HAN_CHARACTER = /[\u3400-\u9fff]/g;
const SEARCHABLE_CHARACTER = /[\p{L}\p{N}]/u;
/** One or two letters begin a word in nearly every English definition. */
const SHORT_ENGLISH_PREFIX = /^[a-z]{1,2}$/;

export function combineConditions(
  conditions: Condition[],
): Required<Condition> {
  return {
    sql: conditions.map(condition => condition.sql).join(' AND '),
    parameters: conditions.flatMap(condition => condition.parameters ?? []),
  };
}

/**
 * The unary plus makes SQLite scan the sort index and stop at the end of the
 * page, instead of reading and sorting every row that `subquery` selects.
 */
function createRowidCondition(subquery: string, parameter: string): Condition {
  return {sql: `+phrases.rowid IN (${subquery})`, parameters: [parameter]};
}

function createMatchCondition(ftsQuery: string): Condition {
  return createRowidCondition(
    'SELECT rowid FROM phrase_search WHERE phrase_search MATCH ?',
    ftsQuery,
  );
}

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

/** Returns the conditions for every criterion except `searchText`. */
export function createFilterConditions(filter: PhraseFilter): Condition[] {
  const conditions: Condition[] = [{sql: 'is_visible = 1'}];
  if (filter.sourceId) {
    conditions.push(
      createRowidCondition(
        'SELECT phrase_rowid FROM source_phrases WHERE source_id = ?',
        filter.sourceId,
      ),
    );
  }
  if (filter.folderId) {
    conditions.push(
      createRowidCondition(
        `SELECT phrase_rowid FROM source_phrases
        WHERE source_id IN (SELECT id FROM sources WHERE folder_id = ?)`,
        filter.folderId,
      ),
    );
  }
  if (filter.state) {
    conditions.push({sql: 'state = ?', parameters: [filter.state]});
  }
  if (filter.isFavorite) {
    conditions.push({sql: 'is_favorite = 1'});
  }
  if (filter.isSnippet) {
    conditions.push({sql: "kind = 'snippet'"});
  }
  return conditions;
}

export function createSearchConditions(filter: PhraseFilter): Condition[] {
  const searchKey = createSearchKey(filter);
  return searchKey === ''
    ? []
    : [createMatchCondition(createFtsQueries(searchKey).fullQuery)];
}

/**
 * Partitions the matches of `searchText` by relevance: the exact lemma, other
 * matches in the lemma or text, and matches in the definitions.
 */
export function createSearchTiers(filter: PhraseFilter): Condition[][] {
  const searchKey = createSearchKey(filter);
  if (searchKey === '') {
    return [[]];
  }
  const {headwordQuery, fullQuery} = createFtsQueries(searchKey);
  return [
    [{sql: 'lemma = ?', parameters: [searchKey]}],
    [
      createMatchCondition(headwordQuery),
      {sql: 'lemma <> ?', parameters: [searchKey]},
    ],
    [createMatchCondition(`${fullQuery} NOT ${headwordQuery}`)],
  ];
}
