import {countPhrases, type PhraseFilter, QUERY_TABLES} from '@core/corpus';
import type {Queryable} from '@core/db';
import type {StackRoutes} from '@core/navigation';
import {useDatabaseQuery} from '@core/query';

/** A set of Phrases that the learner can export. */
export interface Scope {
  name: 'selected' | 'filtered' | 'saved' | 'favorites' | 'all';
  filter: PhraseFilter;
  phraseIds?: string[];
  /** The name of the filter's Source or Folder. */
  title?: string;
  count: number;
}

async function listScopes(
  queryable: Queryable,
  {phraseIds, filter, title}: StackRoutes['Export'],
): Promise<Scope[]> {
  const candidates: Omit<Scope, 'count'>[] = [
    {name: 'saved', filter: {state: 'saved'}},
    {name: 'favorites', filter: {isFavorite: true}},
    {name: 'all', filter: {}},
  ];
  if (phraseIds) {
    candidates.unshift({name: 'selected', filter: {}, phraseIds});
  } else if (filter) {
    candidates.unshift({name: 'filtered', filter, title});
  }
  const scopes = await Promise.all(
    candidates.map(async scope => ({
      ...scope,
      count:
        scope.phraseIds?.length ??
        (await countPhrases(queryable, scope.filter)),
    })),
  );
  return scopes.filter(scope => scope.count > 0);
}

/** Reads the scopes that are not empty. The first is the default. */
export function useScopes(routeKey: string, params: StackRoutes['Export']) {
  return useDatabaseQuery({
    // `params` can hold thousands of ids, which a query key would serialize at each render.
    queryKey: ['export', 'scopes', routeKey],
    tables: QUERY_TABLES.phrases,
    read: database => listScopes(database, params),
  });
}
