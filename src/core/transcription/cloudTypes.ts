import type {ApiClient} from '@core/api';
import type {Database} from '@core/db';
import type {SourceFiles} from '@core/sourceFiles';
import type {SyncEngine} from '@core/sync';

export interface CloudContext {
  api: ApiClient;
  database: Database;
  syncEngine: SyncEngine;
  sourceFiles: SourceFiles;
  signal: AbortSignal;
  onError(error: unknown): void;
}
