import {mkdirSync} from 'node:fs';
import {join} from 'node:path';

import {type Logger, pino} from 'pino';

import type {Config} from './config';
import type {Database} from './database/database';
import {openDatabase} from './database/openDatabase';
import {createSmtpMailer, type Mailer} from './mail/mailer';

/** What the routes need. */
export interface Dependencies {
  config: Config;
  database: Database;
  logger: Logger;
  mailer: Mailer;
  /** Returns the current time in Unix milliseconds. */
  getTime(): number;
}

export type DependencyOverrides = Partial<Omit<Dependencies, 'config'>>;

/** Creates the real implementation of each dependency that `overrides` lacks. */
export function createDependencies(
  config: Config,
  overrides: DependencyOverrides,
): Dependencies {
  mkdirSync(config.dataDirectory, {recursive: true, mode: 0o700});
  const {
    getTime = Date.now,
    logger = pino({level: config.logLevel}),
    database = openDatabase(join(config.dataDirectory, 'phrasetrail.sqlite')),
    mailer = createSmtpMailer(config),
  } = overrides;
  return {config, database, logger, mailer, getTime};
}
