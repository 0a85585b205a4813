/**
 * For each table, the tables that a write to it can also change, through a
 * foreign key or a trigger, without a statement of their own.
 */
const DEPENDENT_TABLES = {
  folders: ['sources'],
  sources: [],
  sentences: [],
  phrases: [
    'sources',
    'occurrences',
    'cards',
    'review_logs',
    'link_centers',
    'links',
  ],
  occurrences: ['sources', 'phrases'],
  cards: ['review_logs'],
  review_logs: ['archived_review_logs'],
  archived_review_logs: [],
  activities: [],
  feeds: [],
  episode_lists: [],
  transcript_requests: [],
  local_transcriptions: ['staged_sentences'],
  staged_sentences: [],
  cloud_transcriptions: [],
  link_centers: ['links'],
  links: [],
  word_lists: [],
  word_list_entries: [],
  changes: [],
  rejected_changes: [],
  deletions: [],
  sync_state: [],
} as const;

export type TableName = keyof typeof DEPENDENT_TABLES;

export function getAffectedTables(table: TableName): TableName[] {
  return [table, ...DEPENDENT_TABLES[table]];
}

/** A delete of a Source or a Sentence reaches tables that other writes to them do not. */
export function getTablesAffectedByDelete(table: TableName): TableName[] {
  return table === 'sources' || table === 'sentences'
    ? ['sources', 'sentences', 'occurrences']
    : [table];
}
