import type {SqlRow, SqlValue} from '@phrasetrail/corpus';

export type DatabaseCommand =
  | {type: 'open'; connectionId: number; name: string}
  | {type: 'openReadOnly'; connectionId: number; path: string}
  | {type: 'close'; connectionId: number}
  | {type: 'delete'; name: string}
  | {
      type: 'execute';
      connectionId: number;
      sql: string;
      parameters: readonly SqlValue[];
    };

export interface WorkerRequest {
  requestId: number;
  command: DatabaseCommand;
}

export type WorkerMessage =
  | {type: 'result'; requestId: number; rows: SqlRow[]}
  | {type: 'error'; requestId: number; message: string}
  | {type: 'lock'; isHeldByOtherTab: boolean};
