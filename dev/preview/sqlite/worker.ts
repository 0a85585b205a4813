import type {SqlRow} from '@phrasetrail/corpus';

import {type CachingConnection, createCachingConnection} from './connection';
import {startSqliteEngine} from './engine';
import type {DatabaseCommand, WorkerMessage, WorkerRequest} from './protocol';

/** After a reload, the previous page's worker holds the lock for a moment. */
const LOCK_NOTICE_DELAY_MS = 1000;

const connections = new Map<number, CachingConnection>();

function sendMessage(message: WorkerMessage) {
  self.postMessage(message);
}

/**
 * Holds the lock until this worker ends. The pool must not be opened without
 * it: sqlite-wasm tries to delete a pool that it fails to open.
 */
function acquirePoolLock(): Promise<void> {
  const noticeTimer = setTimeout(
    () => sendMessage({type: 'lock', isHeldByOtherTab: true}),
    LOCK_NOTICE_DELAY_MS,
  );
  return new Promise(resolve => {
    void navigator.locks.request('sqlite-pool', () => {
      clearTimeout(noticeTimer);
      sendMessage({type: 'lock', isHeldByOtherTab: false});
      resolve();
      return new Promise(() => {});
    });
  });
}

const enginePromise = acquirePoolLock().then(startSqliteEngine);

function getConnection(connectionId: number): CachingConnection {
  const connection = connections.get(connectionId);
  if (!connection) {
    throw new Error(`Database connection ${connectionId} is closed`);
  }
  return connection;
}

async function runCommand(command: DatabaseCommand): Promise<SqlRow[]> {
  const engine = await enginePromise;
  switch (command.type) {
    case 'execute':
      return getConnection(command.connectionId).execute(
        command.sql,
        command.parameters,
      );
    case 'open':
      connections.set(
        command.connectionId,
        createCachingConnection(await engine.open(command.name)),
      );
      return [];
    case 'openReadOnly':
      connections.set(
        command.connectionId,
        createCachingConnection(await engine.openReadOnly(command.path)),
      );
      return [];
    case 'close':
      connections.get(command.connectionId)?.close();
      connections.delete(command.connectionId);
      return [];
    case 'delete':
      engine.delete(command.name);
      return [];
  }
}

self.onmessage = async ({data}: MessageEvent<WorkerRequest>) => {
  const {requestId, command} = data;
  try {
    sendMessage({type: 'result', requestId, rows: await runCommand(command)});
  } catch (error) {
    sendMessage({type: 'error', requestId, message: String(error)});
  }
};
