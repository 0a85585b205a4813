import type {CardContext} from '@phrasetrail/corpus';

import type {Queryable} from '@core/db';

export interface SourceCard {
  id: string;
  phraseId: string;
  context: CardContext;
  isSnippet: boolean;
}

interface CardRow {
  id: string;
  phrase_id: string;
  context: string;
  kind: string;
}

/** Lists the Cards whose context is a copy from the Source. */
export async function listSourceCards(
  queryable: Queryable,
  sourceId: string,
): Promise<SourceCard[]> {
  const rows = await queryable.selectAll<CardRow>(
    `SELECT cards.id, phrase_id, context, kind FROM cards
    JOIN phrases ON phrases.id = phrase_id WHERE context ->> 'sourceId' = ?`,
    [sourceId],
  );
  return rows.map(row => ({
    id: row.id,
    phraseId: row.phrase_id,
    context: JSON.parse(row.context),
    isSnippet: row.kind === 'snippet',
  }));
}
