import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

import {listUserTables} from '../../accountDeletion/repository';
import {getUserDirectory} from '../../files/paths';

export const PRIVATE_TEXT = 'confidential';

/** Returns every row and file of the user. */
export function readUserData({dependencies: {config, database}}, userId) {
  const tableNames = [...listUserTables(database), 'subscriptions'];
  return {
    user: database.selectOne('SELECT * FROM users WHERE id = ?', [userId]),
    rows: tableNames.map(name =>
      database.selectAll(`SELECT * FROM ${name} WHERE user_id = ?`, [userId]),
    ),
    files: readdirSync(getUserDirectory(config.dataDirectory, userId), {
      recursive: true,
      withFileTypes: true,
    })
      .filter(entry => entry.isFile())
      .map(entry => join(entry.parentPath, entry.name))
      .map(path => [path, readFileSync(path, 'base64')]),
  };
}
