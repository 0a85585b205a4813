import type {CardContext} from '@phrasetrail/corpus';

import type {Queryable} from '@core/db';

import {resolveContext} from './context';
import {listOccurrences} from './occurrences';

export async function copyFirstOccurrence(
  queryable: Queryable,
  phraseId: string,
): Promise<CardContext | null> {
  const [occurrence] = (await listOccurrences(queryable, phraseId)).items;
  return occurrence
    ? (await resolveContext(queryable, occurrence)).cardContext
    : null;
}
