import initializeSqlite, {type Database} from '@sqlite.org/sqlite-wasm';

import {readFileBytes} from '../files/opfs';

/** A database, its write-ahead log and its rollback journal. */
const FILE_SUFFIXES = ['', '-wal', '-journal'];

export interface SqliteEngine {
  open(name: string): Promise<Database>;
  openReadOnly(path: string): Promise<Database>;
  delete(name: string): void;
}

export async function startSqliteEngine(): Promise<SqliteEngine> {
  const sqlite = await initializeSqlite();
  const pool = await sqlite.installOpfsSAHPoolVfs({directory: 'databases'});

  return {
    async open(name) {
      await pool.reserveMinimumCapacity(
        (pool.getFileCount() + 1) * FILE_SUFFIXES.length,
      );
      const database = new pool.OpfsSAHPoolDb(`/${name}`);
      // The pool has no shared memory, so WAL works only with exclusive locking.
      // Without syncs, a commit survives a reload or a browser crash, but not a power cut.
      // Each OPFS write has a high fixed cost, so large pages make commits cheaper.
      database.exec(`
        PRAGMA locking_mode = EXCLUSIVE;
        PRAGMA synchronous = OFF;
        PRAGMA page_size = 32768;
        PRAGMA temp_store = MEMORY;
      `);
      return database;
    },
    async openReadOnly(path) {
      const {capi, oo1, wasm} = sqlite;
      const bytes = await readFileBytes(path);
      // An in-memory database cannot be in WAL mode, which header bytes 18 and 19 select.
      bytes.fill(1, 18, 20);
      const database = new oo1.DB();
      database.checkRc(
        capi.sqlite3_deserialize(
          database,
          'main',
          wasm.allocFromTypedArray(bytes),
          bytes.length,
          bytes.length,
          capi.SQLITE_DESERIALIZE_FREEONCLOSE +
            capi.SQLITE_DESERIALIZE_READONLY,
        ),
      );
      return database;
    },
    delete(name) {
      FILE_SUFFIXES.forEach(suffix => pool.unlink(`/${name}${suffix}`));
    },
  };
}
