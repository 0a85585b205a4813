import type {TableName} from '@core/db';

/** For each group of reads in `index.ts`, the tables whose commits can change a result. */
export const QUERY_TABLES = {
  library: ['folders', 'sources', 'sentences'],
  reading: ['sentences', 'occurrences', 'phrases'],
  phrases: ['sources', 'phrases', 'occurrences', 'cards'],
  review: ['sources', 'sentences', 'phrases', 'cards', 'review_logs'],
} as const satisfies Record<string, readonly TableName[]>;
