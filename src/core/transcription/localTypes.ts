import type {Database} from '@core/db';
import type {Platform} from '@core/platform';
import type {SourceFiles} from '@core/sourceFiles';

import type {SpeechModelFiles} from './modelFiles';

export interface LocalProgress {
  phase:
    | 'waiting'
    | 'needsConnection'
    | 'downloadingModel'
    | 'downloadingMedia'
    | 'transcribing';
  /** The finished part of the phase, from 0 to 1. */
  progress: number;
}

export interface LocalDependencies {
  platform: Pick<
    Platform,
    'audioDecoder' | 'connectivity' | 'files' | 'loadInferenceEngine'
  >;
  database: Database;
  speechModel: SpeechModelFiles;
  sourceFiles: SourceFiles;
  onError(error: unknown): void;
}

export interface RunControls {
  signal: AbortSignal;
  onProgress(progress: LocalProgress): void;
}
