import {useQueryClient} from '@tanstack/react-query';

import {
  findPhraseByLemma,
  getPhrase,
  type PhraseDetail,
  QUERY_TABLES,
} from '@core/corpus';
import {useDatabaseQuery} from '@core/query';

/** Reads a Phrase, or null once it is deleted. After a merge, it reads the Phrase that took its lemma. */
export function usePhrase(phraseId: string) {
  const queryClient = useQueryClient();
  const queryKey = ['phrases', 'detail', phraseId];
  return useDatabaseQuery({
    queryKey,
    tables: QUERY_TABLES.phrases,
    async read(database) {
      const previous = queryClient.getQueryData<PhraseDetail | null>(queryKey);
      const phrase = await getPhrase(database, previous?.id ?? phraseId);
      return !phrase && previous
        ? findPhraseByLemma(database, previous.lemma)
        : phrase;
    },
  });
}
