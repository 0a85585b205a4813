import {execFile, spawn} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';

import {startInbox} from '../../../server/dev/inbox/inbox';
import {findFreePort} from '../../../server/dev/testing/findFreePort';
import {SERVER_DIRECTORY} from '../../../server/src/paths';

/** The variable selects another built copy of `server/`, such as one without dev dependencies. */
const cwd = process.env.BUILT_SERVER_DIRECTORY ?? SERVER_DIRECTORY;

/** Runs `dist/main.js` in a process with production settings, until the test ends. */
export async function startBuiltServer(settings = {}) {
  const rootDirectory = mkdtempSync(join(tmpdir(), 'phrasetrail-built-'));
  const codesByEmail = new Map();
  const inbox = await startInbox({
    port: 0,
    onMessage: ({to, code}) => codesByEmail.set(to, code),
  });
  const env = {
    PATH: process.env.PATH,
    AUTH_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'sign-in@phrasetrail.test',
    // The inbox answers 404, as an unavailable model does.
    LANGUAGE_MODEL_URL: inbox.url,
    LANGUAGE_MODEL_NAME: 'unavailable',
    DATA_DIRECTORY: join(rootDirectory, 'data'),
    MIN_PDF_WORKER_COUNT: '0',
    WORKER_NICE_INCREMENT: '0',
    PORT: String(await findFreePort()),
    ...settings,
  };
  let child;
  let exit;

  const server = {
    url: `http://127.0.0.1:${env.PORT}`,
    output: '',
    dataDirectory: env.DATA_DIRECTORY,
    backupDirectory: join(rootDirectory, 'backup'),
    getProcessId: () => child.pid,
    readCode: email => codesByEmail.get(email),
    runEntryPoint: (name, parameters = [], variables = {}) =>
      promisify(execFile)(
        process.execPath,
        [`dist/${name}.js`, ...parameters],
        {cwd, env: {...env, ...variables}},
      ),
    /** A restart keeps the port. */
    async start() {
      child = spawn(process.execPath, ['dist/main.js'], {cwd, env});
      exit = once(child, 'close');
      for (const stream of [child.stdout, child.stderr]) {
        stream.on('data', chunk => (server.output += chunk));
      }
      server.output = '';
      await Promise.race([once(child.stdout, 'data'), exit]);
      expect(server.output).toContain('Server ready');
    },
    /** Resolves with the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exit)[0];
    },
  };
  onTestFinished(async () => {
    await server.stop();
    await inbox.close();
    rmSync(rootDirectory, {recursive: true});
  });
  await server.start();
  return server;
}
