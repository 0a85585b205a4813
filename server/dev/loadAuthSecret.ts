import {randomBytes} from 'node:crypto';
import {existsSync, mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

/** Creates a random secret on first use and stores it, so that sign-ins survive a restart. */
export function loadAuthSecret(dataDirectory: string): string {
  const filePath = join(dataDirectory, 'development-secret');
  if (!existsSync(filePath)) {
    mkdirSync(dataDirectory, {recursive: true});
    writeFileSync(filePath, randomBytes(32).toString('hex'), {mode: 0o600});
  }
  return readFileSync(filePath, 'utf8');
}
