import type {Logger} from 'pino';

import type {Database} from './database/database';

/** What the routes need. Each entry point builds one and passes it to `createApp`. */
export interface Dependencies {
  database: Database;
  logger: Logger;
  /** Returns the current time in Unix milliseconds. */
  getTime(): number;
}
