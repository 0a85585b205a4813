import {createHmac} from 'node:crypto';

import {v4 as formatUuid} from 'uuid';

import {isUserDeleted} from '../accountDeletion/repository';
import type {Database} from '../database/database';

/**
 * Returns the id for a new account of `email`. A database that was restored from
 * before the account existed derives the same id, so its devices send their rows
 * again. The id of a deleted account is never reused.
 */
export function deriveUserId(database: Database, email: string): string {
  const key = String(database.selectOne('SELECT key FROM user_id_key')?.key);
  for (let generation = 0; ; generation++) {
    const userId = formatUuid({
      random: createHmac('sha256', key)
        .update(`${generation}:${email}`)
        .digest(),
    });
    if (!isUserDeleted({database, userId})) {
      return userId;
    }
  }
}
