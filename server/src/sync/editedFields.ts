import type {UserScope} from '../records/userScope';

/** A device that recovers late must not overwrite what was edited in the current epoch. */

export function markFieldsEdited(
  {database, userId}: UserScope,
  recordId: string,
  fields: string[],
): void {
  database.modify(
    'INSERT OR IGNORE INTO edited_fields (user_id, record_id, field) SELECT ?, ?, value FROM json_each(?)',
    [userId, recordId, JSON.stringify(fields)],
  );
}

export function getEditedFields(
  {database, userId}: UserScope,
  recordId: string,
): string[] {
  return database
    .selectAll<{field: string}>(
      'SELECT field FROM edited_fields WHERE user_id = ? AND record_id = ?',
      [userId, recordId],
    )
    .map(row => row.field);
}
