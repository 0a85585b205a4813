import type {ApiClient} from '@core/api';
import type {FileDependencies} from '@core/corpus';
import type {LinkPlatform} from '@core/links';
import type {Settings} from '@core/settings';

export interface TransferDependencies extends FileDependencies {
  api: ApiClient;
  /** Called after each upload, which may have started a job on the server. */
  onUploaded(): void;
}

export interface TransferControls {
  signal: AbortSignal;
  onProgress(transferredBytes: number, totalBytes: number | null): void;
}

export interface SourceFilesOptions
  extends Omit<TransferDependencies, 'api'>, LinkPlatform {
  /** Null for a guest, whose files stay on the phone. */
  api: ApiClient | null;
  settings: Settings;
  onError(error: unknown): void;
}
