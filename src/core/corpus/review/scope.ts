import type {Queryable} from '@core/db';

import {type Folder, listFolders} from '../folders/folders';
import {combineConditions, type Condition} from '../phrases/conditions';
import {listSources, type SourceSummary} from '../sources/queries';

/** The Cards whose Phrase occurs in one Source, or in any Source of one Folder. */
export interface ReviewScope {
  kind: 'source' | 'folder';
  id: string;
}

/** The unary plus makes SQLite scan the queue's index, which is already in order. */
const SCOPE_CONDITIONS: Record<ReviewScope['kind'], string> = {
  source:
    '+cards.rowid IN (SELECT card_rowid FROM source_cards WHERE source_id = ?)',
  folder: `EXISTS (SELECT 1 FROM folder_cards
    WHERE folder_rowid = (SELECT rowid FROM folders WHERE id = ?) AND card_rowid = +cards.rowid)`,
};

/** SQLite evaluates the first operand once, and it usually spares each Card the second. */
const IS_NOT_PENDING_DELETION = `(
  NOT EXISTS (SELECT 1 FROM phrases WHERE is_pending_deletion = 1) OR cards.rowid NOT IN (
    SELECT rowid FROM cards WHERE phrase_id IN (SELECT id FROM phrases WHERE is_pending_deletion = 1)
  )
)`;

/** Returns the condition on `cards` for `scope`, or for the whole corpus without one. */
export function createScopeCondition(scope?: ReviewScope): Required<Condition> {
  return combineConditions([
    {sql: IS_NOT_PENDING_DELETION},
    ...(scope
      ? [{sql: SCOPE_CONDITIONS[scope.kind], parameters: [scope.id]}]
      : []),
  ]);
}

/** Lists the Folders and Sources that have a Card, the last opened Source first. */
export async function listReviewScopes(
  queryable: Queryable,
): Promise<{folders: Folder[]; sources: SourceSummary[]}> {
  const rows = await queryable.selectAll<{id: string}>(
    'SELECT id FROM sources WHERE EXISTS (SELECT 1 FROM source_cards WHERE source_id = sources.id)',
  );
  const sourceIds = new Set(rows.map(row => row.id));
  const allSources = await listSources(queryable, {sortMode: 'lastOpened'});
  const sources = allSources.filter(source => sourceIds.has(source.id));
  const folderIds = new Set(sources.map(source => source.folderId));
  const allFolders = await listFolders(queryable);
  return {
    folders: allFolders.filter(folder => folderIds.has(folder.id)),
    sources,
  };
}
