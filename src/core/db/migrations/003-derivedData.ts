/** Counts, schedules and the search index: stored for speed and never synced. */
export const CREATE_DERIVED_DATA = [
  'ALTER TABLE phrases ADD COLUMN occurrence_count INTEGER NOT NULL DEFAULT 0',
];
