import type {SqlRow} from '@phrasetrail/corpus';

import type {DatabaseDriver, SqlConnection} from '@core/platform';

import type {DatabaseCommand, WorkerMessage, WorkerRequest} from './protocol';
import SqliteWorker from './worker?worker';

interface PendingRequest {
  resolve(rows: SqlRow[]): void;
  reject(error: Error): void;
}

function setOtherTabNoticeVisible(isVisible: boolean) {
  document
    .getElementById('other-tab-notice')
    ?.toggleAttribute('hidden', !isVisible);
}

/** Runs SQLite in a worker, because only a worker has synchronous file access. */
export function createDatabaseDriver(): DatabaseDriver {
  const worker = new SqliteWorker();
  const pendingRequests = new Map<number, PendingRequest>();
  let nextId = 0;

  worker.onmessage = ({data}: MessageEvent<WorkerMessage>) => {
    if (data.type === 'lock') {
      setOtherTabNoticeVisible(data.isHeldByOtherTab);
      return;
    }
    const request = pendingRequests.get(data.requestId);
    pendingRequests.delete(data.requestId);
    if (data.type === 'result') {
      request?.resolve(data.rows);
    } else {
      request?.reject(new Error(data.message));
    }
  };

  function sendCommand(command: DatabaseCommand): Promise<SqlRow[]> {
    return new Promise((resolve, reject) => {
      const requestId = nextId++;
      worker.postMessage({requestId, command} satisfies WorkerRequest);
      pendingRequests.set(requestId, {resolve, reject});
    });
  }

  function createConnection(connectionId: number): SqlConnection {
    return {
      execute: (sql, parameters = []) =>
        sendCommand({type: 'execute', connectionId, sql, parameters}),
      async close() {
        await sendCommand({type: 'close', connectionId});
      },
    };
  }

  return {
    async open(name) {
      const connectionId = nextId++;
      await sendCommand({type: 'open', connectionId, name});
      return createConnection(connectionId);
    },
    async openReadOnly(path) {
      const connectionId = nextId++;
      await sendCommand({type: 'openReadOnly', connectionId, path});
      return createConnection(connectionId);
    },
    async delete(name) {
      await sendCommand({type: 'delete', name});
    },
  };
}
