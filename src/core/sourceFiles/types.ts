import type {ApiClient} from '@core/api';
import type {FileDependencies} from '@core/corpus';

export interface TransferDependencies extends FileDependencies {
  api: ApiClient;
  /** Called after each upload, which may have started a job on the server. */
  onUploaded(): void;
}

export interface TransferControls {
  signal: AbortSignal;
  onProgress(transferredBytes: number): void;
}
