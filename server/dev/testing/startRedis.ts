import {spawn} from 'node:child_process';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {findFreePort} from './findFreePort';
import {stopProcess, waitForOutput} from './processes';

/** Starts `redis-server` on a free loopback port. It loses its data when it stops. */
export async function startRedis() {
  const port = await findFreePort();
  const directory = mkdtempSync(join(tmpdir(), 'phrasetrail-redis-'));

  async function spawnServer() {
    const options = ['--bind', '127.0.0.1', '--port', `${port}`, '--save', ''];
    const child = spawn('redis-server', options, {cwd: directory});
    await waitForOutput(child, 'Ready to accept connections');
    return child;
  }

  let server = await spawnServer();
  return {
    url: `redis://127.0.0.1:${port}`,
    stop: () => stopProcess(server, 'SIGKILL'),
    async start() {
      server = await spawnServer();
    },
    async close() {
      await stopProcess(server, 'SIGKILL');
      rmSync(directory, {recursive: true});
    },
  };
}
