import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';

import {listContextOccurrences} from '@core/corpus';
import {useDatabaseQuery} from '@core/query';
import {useServices} from '@core/services';

import {createContext, listCandidates, type LookupTarget} from './candidates';

/** The Occurrences are offered without waiting for the dictionaries, which may ask the server. */
export function useCandidates(target: LookupTarget) {
  const {lookupService, coreLexicon} = useServices();
  const {text, span, offset = span[0]} = target;
  const context = createContext(target, [span]);

  const occurrencesQuery = useDatabaseQuery({
    queryKey: ['lookup', 'occurrences', context],
    // A save adds an Occurrence, and refetching would reorder the candidates.
    tables: [],
    read: async database =>
      context ? listContextOccurrences(database, context) : [],
  });
  const textQuery = useQuery({
    queryKey: ['lookup', 'text', target],
    queryFn: () =>
      lookupService.lookUpText({
        text: text.slice(...span),
        offset: offset - span[0],
        context: context ? {sentence: text, span} : undefined,
      }),
  });

  const {refetch} = textQuery;
  useEffect(
    () =>
      coreLexicon.store.subscribe(({status}) => {
        if (status === 'ready') {
          void refetch();
        }
      }),
    [coreLexicon, refetch],
  );

  return {
    occurrencesQuery,
    textQuery,
    candidates:
      occurrencesQuery.data &&
      listCandidates(
        target,
        occurrencesQuery.data,
        textQuery.data?.matches ?? [],
      ),
  };
}
