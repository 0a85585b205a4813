import {listEntryMeanings} from '@phrasetrail/corpus';
import {skipToken, useMutation, useQuery} from '@tanstack/react-query';

import {type ContextMeaning, setContextMeaning} from '@core/corpus';
import {createLookupContext} from '@core/lexicon';
import {useAccount, useServices} from '@core/services';

import type {Entry} from './useEntry';

export type Meanings = ReturnType<typeof useMeanings>;

/** With a stored meaning, the server is asked only when the learner opens the list of senses. */
export function useMeanings(entry: Entry, isListOpen: boolean) {
  const {lookupService, platform} = useServices();
  const {database} = useAccount();
  const {context, match, storedMeaning, fields} = entry;

  const query = useQuery({
    queryKey: ['lookup', 'meanings', fields.lemma, context, match?.source],
    queryFn:
      match && context
        ? () =>
            lookupService.getContextMeanings(
              match.entry,
              createLookupContext(context),
            )
        : skipToken,
    enabled: !entry.isPhraseLoading && (isListOpen || !storedMeaning),
  });
  const selection = useMutation({
    async mutationFn(meaning: ContextMeaning) {
      platform.haptics.trigger('selection');
      if (context) {
        await setContextMeaning(database, fields.lemma, context, meaning);
      }
    },
  });

  const {status, meanings} = query.data ?? {};
  const selectedMeaning = selection.isError ? undefined : selection.variables;
  const rankedMeaning = status === 'ranked' ? meanings?.[0] : undefined;
  return {
    current: selectedMeaning ?? storedMeaning ?? rankedMeaning,
    options: meanings ?? (match ? listEntryMeanings(match.entry) : []),
    status: status ?? 'unranked',
    isLoading: entry.isPhraseLoading || query.isFetching,
    select: selection.mutate,
  };
}
