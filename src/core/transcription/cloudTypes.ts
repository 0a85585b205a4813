import type {ApiClient} from '@core/api';
import type {SourceSummary} from '@core/corpus';
import type {Database} from '@core/db';
import type {SourceFiles} from '@core/sourceFiles';
import type {SyncEngine} from '@core/sync';

export interface CloudContext {
  api: ApiClient;
  database: Database;
  syncEngine: SyncEngine;
  sourceFiles: SourceFiles;
  signal: AbortSignal;
  /** The server answered 402, and the failure is stored. */
  onLimitReached(source: SourceSummary): void;
  onError(error: unknown): void;
}
