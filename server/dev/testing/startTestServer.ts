import {randomBytes} from 'node:crypto';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import type {z} from 'zod';

import type {credentialsSchema} from '../../src/auth/schemas';
import {type Config, parseConfig} from '../../src/config';
import type {Mail} from '../../src/mail/mailer';
import {type ServerOptions, startServer} from '../../src/server';
import {FAKE_STORES} from '../fakes/store';
import {findCode} from '../findCode';

// Shared by all servers of a test file, so that tokens stay valid across a restart.
const TEST_CONFIG = parseConfig({
  AUTH_SECRET: randomBytes(32).toString('hex'),
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'sign-in@phrasetrail.test',
  PORT: '0',
  RATE_LIMIT_MULTIPLIER: '1000',
  MAX_SOURCES_PER_USER: '5000',
  MIN_PDF_WORKER_COUNT: '0',
  WORKER_NICE_INCREMENT: '0',
  LOG_LEVEL: 'error',
});

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts the real server on a free port, with a temporary database and mail kept in memory. */
export async function startTestServer({
  config,
  ...overrides
}: ServerOptions & {config?: Partial<Config>} = {}) {
  const dataDirectory = mkdtempSync(join(tmpdir(), 'phrasetrail-server-'));
  const mails: Mail[] = [];
  const mailer = {
    async send(mail: Mail) {
      mails.push(mail);
    },
  };
  const server = await startServer(
    {...TEST_CONFIG, dataDirectory, ...config},
    {mailer, stores: FAKE_STORES, ...overrides},
  );

  async function postJson(path: string, body: object): Promise<unknown> {
    const response = await fetch(server.url + path, {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(`POST ${path} failed: ${await response.text()}`);
    }
    return response.json();
  }

  function readCode(email: string): string {
    const mail = mails.findLast(({to}) => to === email.toLowerCase());
    const code = findCode(mail?.text ?? '');
    if (code === null) {
      throw new Error(`No sign-in code was sent to ${email}`);
    }
    return code;
  }

  return {
    ...server,
    mails,
    readCode,
    async signIn(email: string) {
      await postJson('/auth/code/request', {email});
      const code = readCode(email);
      const credentials = await postJson('/auth/code/verify', {email, code});
      return credentials as z.output<typeof credentialsSchema>;
    },
    async close() {
      await server.close();
      rmSync(dataDirectory, {recursive: true, force: true});
    },
  };
}
