import type {CardContext} from '@phrasetrail/corpus';

import {
  getPhrase,
  getSource,
  listOccurrences,
  type OccurrenceCursor,
  type Page,
  type PhraseOccurrence,
  QUERY_TABLES,
} from '@core/corpus';
import type {Database} from '@core/db';
import {usePagedDatabaseQuery} from '@core/query';

/** The Card's copy of a context for which this device has no Occurrence. */
interface ContextCopy extends CardContext {
  id: string;
  isCardContext: true;
  isSourceDeleted: boolean;
}

export type ContextItem = PhraseOccurrence | ContextCopy;

async function findContextCopy(
  database: Database,
  phraseId: string,
): Promise<ContextCopy | null> {
  const card = (await getPhrase(database, phraseId))?.card;
  if (!card?.context) {
    return null;
  }
  const {sourceId} = card.context;
  return {
    ...card.context,
    id: card.id,
    isCardContext: true,
    isSourceDeleted:
      sourceId !== null && (await getSource(database, sourceId)) === null,
  };
}

async function listContexts(
  database: Database,
  phraseId: string,
  cursor: OccurrenceCursor | null,
): Promise<Page<ContextItem, OccurrenceCursor>> {
  const page = await listOccurrences(database, phraseId, cursor);
  if (cursor || page.items[0]?.isCardContext) {
    return page;
  }
  const copy = await findContextCopy(database, phraseId);
  return copy ? {...page, items: [copy, ...page.items]} : page;
}

/** Reads the sentences of a Phrase: the one on its Card, and then its other Occurrences. */
export function useContexts(phraseId: string) {
  return usePagedDatabaseQuery<ContextItem, OccurrenceCursor>({
    queryKey: ['phrases', 'contexts', phraseId],
    tables: QUERY_TABLES.phrases,
    readPage: (database, cursor) => listContexts(database, phraseId, cursor),
  });
}
