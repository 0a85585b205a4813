import {type DB, open} from '@op-engineering/op-sqlite';
import type {SqlRow} from '@phrasetrail/corpus';

import type {DatabaseDriver, SqlConnection} from '@core/platform';

import {getAbsolutePath, splitPath} from './paths';

// op-sqlite runs a connection's statements in order on one worker thread, so
// BEGIN and COMMIT work through `execute`.
function createConnection(database: DB): SqlConnection {
  return {
    async execute(sql, parameters = []) {
      const {rows} = await database.execute(sql, [...parameters]);
      return rows as SqlRow[];
    },
    close: async () => database.close(),
  };
}

export const databaseDriver: DatabaseDriver = {
  open: async name => createConnection(open({name})),
  // op-sqlite deletes only through a connection, which it closes first.
  delete: async name => open({name}).delete(),
  async openReadOnly(path) {
    const {directory, name} = splitPath(getAbsolutePath(path));
    return createConnection(open({name, location: directory, readOnly: true}));
  },
};
