export {appendChange} from './changeLog';
export {
  BULK_INSERT_ROW_COUNT,
  type Database,
  type Queryable,
  type Transaction,
} from './database';
export {createIdSequence} from './idSequence';
export {openDatabase} from './openDatabase';
export * from './records';
export {moveOccurrences, renameSyncedPhrase} from './renamePhrase';
export * from './syncedWrites';
export type {TableName} from './tableNames';
export {v7 as createId} from 'uuid';
export {createRankScoreSql} from './rankScore';
