export {
  createSyncEngine,
  type SyncEngine,
  type SyncEngineOptions,
} from './syncEngine';
export type {SyncStatus} from './syncStatus';
export {createTaskLoop} from './taskLoop';
