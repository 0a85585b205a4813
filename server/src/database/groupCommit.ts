import type Sqlite from 'better-sqlite3';

import type {Database} from './database';

interface PendingWrite {
  /** Returns the function that reports its result. */
  runWork(): () => void;
  reject(error: unknown): void;
}

/** Commits the writes of one turn of the event loop together, so that they share one wait for the disk. */
export function createGroupWriter(
  connection: Sqlite.Database,
  write: Database['write'],
): Database['writeInGroup'] {
  const pendingWrites: PendingWrite[] = [];

  function runInSavepoint({runWork, reject}: PendingWrite): () => void {
    try {
      return write(runWork);
    } catch (error) {
      // A full disk can roll back the whole transaction.
      if (!connection.inTransaction) {
        throw error;
      }
      return () => reject(error);
    }
  }

  function commitGroup(): void {
    const group = pendingWrites.splice(0);
    try {
      write(() => group.map(runInSavepoint)).forEach(settle => settle());
    } catch (error) {
      group.forEach(({reject}) => reject(error));
    }
  }

  return work =>
    new Promise((resolve, reject) => {
      if (pendingWrites.length === 0) {
        setImmediate(commitGroup);
      }
      pendingWrites.push({
        runWork() {
          const result = work();
          return () => resolve(result);
        },
        reject,
      });
    });
}
