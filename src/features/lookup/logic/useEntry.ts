import {createPhraseFields} from '@phrasetrail/corpus';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import {
  findPhraseInContext,
  type PhraseContext,
  QUERY_TABLES,
} from '@core/corpus';
import {createLookupContext, type LookupResult} from '@core/lexicon';
import {useDatabaseQuery} from '@core/query';
import {useServices} from '@core/services';

import type {Candidate} from './candidates';

export type EntryStatus =
  LookupResult['status'] | 'loading' | 'generating' | 'failed';
export type Entry = ReturnType<typeof useEntry>;

function getStatus(query: UseQueryResult<LookupResult>): EntryStatus {
  if (query.isFetching) {
    return 'loading';
  }
  return query.isError ? 'failed' : (query.data?.status ?? 'loading');
}

/** Combines a candidate's Phrase with its dictionary entry. The Phrase's fields win. */
export function useEntry(
  candidate: Candidate,
  context: PhraseContext | null,
  textQuery: UseQueryResult<LookupResult>,
) {
  const {lookupService} = useServices();
  const {lemma} = candidate;
  const needsLemmaLookup =
    candidate.origin === 'occurrence' && !candidate.match;
  const lemmaQuery = useQuery({
    queryKey: ['lookup', 'lemma', lemma],
    queryFn: () => lookupService.lookUpLemma(lemma),
    enabled: needsLemmaLookup,
  });
  const phraseQuery = useDatabaseQuery({
    queryKey: ['lookup', 'phrase', lemma, context],
    tables: QUERY_TABLES.phrases,
    read: database => findPhraseInContext(database, lemma, context),
  });

  const dictionaryQuery = needsLemmaLookup ? lemmaQuery : textQuery;
  const dictionaryStatus = getStatus(dictionaryQuery);
  const dictionaryMatch = candidate.match ?? lemmaQuery.data?.matches[0];
  const source = dictionaryMatch?.source;
  const modelQuery = useQuery({
    queryKey: ['lookup', 'model', lemma, context],
    queryFn: () =>
      lookupService.generateMatch({
        text: lemma,
        context: context ? createLookupContext(context) : undefined,
      }),
    enabled: source === 'explanation' || dictionaryStatus === 'notFound',
  });
  const match = modelQuery.data ?? dictionaryMatch;
  const status: EntryStatus = modelQuery.isFetching
    ? 'generating'
    : dictionaryStatus;
  const dictionaryFields = match && createPhraseFields(match.entry);
  const {phrase, meaning, isContextStored} = phraseQuery.data ?? {};
  return {
    context,
    match,
    phrase,
    isPhraseLoading: phraseQuery.isPending,
    headword: match?.entry.headword ?? lemma,
    fields: {
      lemma,
      kind:
        phrase && phrase.kind !== 'snippet' ? phrase.kind : match?.entry.kind,
      reading: phrase?.reading ?? dictionaryFields?.reading,
      definitionZh:
        phrase?.definitionZh || dictionaryFields?.definitionZh || '',
      definitionEn:
        phrase?.definitionEn || dictionaryFields?.definitionEn || '',
    },
    storedMeaning: meaning,
    isSaved:
      phrase?.state === 'saved' && (!context || Boolean(isContextStored)),
    /** True if no available dictionary has the entry. */
    isUnlisted: source
      ? source === 'explanation' || source === 'model'
      : dictionaryStatus !== 'loading',
    status,
    retry: () => dictionaryQuery.refetch(),
  };
}
