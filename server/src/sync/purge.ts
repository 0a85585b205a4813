import {deleteSourceFiles, type FileContext} from '../files/storage';
import {replaceWithTombstone} from '../records/tombstones';
import type {UserScope} from '../records/userScope';
import {yieldToRequests} from '../yieldToRequests';
import {IS_SUGGESTION} from './suggestions';

/** Other requests wait for a batch, which rewrites scattered pages of the Occurrences' indexes. */
const PURGE_BATCH_SIZE = 40;

/** Deletes those of `phraseIds` that are suggestions without an Occurrence. */
export function pruneSuggestions(scope: UserScope, phraseIds: string[]): void {
  const {database, userId} = scope;
  const orphans = database.selectAll<{id: string}>(
    `SELECT id FROM phrases
     WHERE user_id = ? AND id IN (SELECT value FROM json_each(?)) AND ${IS_SUGGESTION}
       AND NOT EXISTS (SELECT 1 FROM occurrences
         WHERE occurrences.user_id = phrases.user_id AND phrase_id = phrases.id)`,
    [userId, JSON.stringify(phraseIds)],
  );
  for (const {id} of orphans) {
    replaceWithTombstone(scope, 'phrase', id, {cause: 'pruned'});
  }
}

/** Deletes the Occurrences in `sentenceIds`, and the suggestions that have no other. */
export function deleteOccurrencesAndPrune(
  scope: UserScope,
  sentenceIds: string[],
): void {
  const {database, userId} = scope;
  const occurrences = database.selectAll<{phraseId: string}>(
    `DELETE FROM occurrences
     WHERE user_id = ? AND sentence_id IN (SELECT value FROM json_each(?))
     RETURNING phrase_id AS phraseId`,
    [userId, JSON.stringify(sentenceIds)],
  );
  pruneSuggestions(
    scope,
    occurrences.map(({phraseId}) => phraseId),
  );
}

export function enqueuePurge(
  {database, userId}: UserScope,
  sourceId: string,
): void {
  database.modify(
    'INSERT INTO source_purges (user_id, source_id) VALUES (?, ?)',
    [userId, sourceId],
  );
}

function purgeBatch(scope: UserScope, sourceId: string): void {
  const {database, userId} = scope;
  const sentenceIds = database
    .selectAll<{id: string}>(
      `SELECT id FROM sentences WHERE user_id = ? AND source_id = ? LIMIT ${PURGE_BATCH_SIZE}`,
      [userId, sourceId],
    )
    .map(({id}) => id);
  deleteOccurrencesAndPrune(scope, sentenceIds);
  database.modify(
    'DELETE FROM sentences WHERE user_id = ? AND id IN (SELECT value FROM json_each(?))',
    [userId, JSON.stringify(sentenceIds)],
  );
  if (sentenceIds.length < PURGE_BATCH_SIZE) {
    database.modify(
      'DELETE FROM source_purges WHERE user_id = ? AND source_id = ?',
      [userId, sourceId],
    );
  }
}

/** Removes the files and rows of the user's deleted Sources, also after an interrupted purge. */
export async function purgeDeletedSources(scope: FileContext): Promise<void> {
  while (true) {
    const purge = scope.database.selectOne<{sourceId: string}>(
      'SELECT source_id AS sourceId FROM source_purges WHERE user_id = ?',
      [scope.userId],
    );
    if (!purge) {
      return;
    }
    await deleteSourceFiles(scope, purge.sourceId);
    scope.database.write(() => purgeBatch(scope, purge.sourceId));
    await yieldToRequests();
  }
}
