export const CREATE_SYNC_STATE = [
  `CREATE TABLE changes (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    payload TEXT NOT NULL
  )`,
  // 1 while the server refuses the Source because the account is at its limit.
  'ALTER TABLE sources ADD COLUMN is_refused INTEGER NOT NULL DEFAULT 0',
  // 1 from the deletion of the Source until its Sentences have been purged in batches.
  'ALTER TABLE sources ADD COLUMN is_deleted INTEGER NOT NULL DEFAULT 0',
];
