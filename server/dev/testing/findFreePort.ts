import {randomInt} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:net';

const MIN_PORT = 20_000;
const FIRST_EPHEMERAL_PORT = 32_768;

/**
 * Returns a port for a server that binds it later or restarts on it. The port is
 * below the ephemeral range, so the system assigns it to no other socket meanwhile.
 */
export async function findFreePort(): Promise<number> {
  const port = randomInt(MIN_PORT, FIRST_EPHEMERAL_PORT);
  const server = createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') {
      return findFreePort();
    }
    throw error;
  }
  await once(server.close(), 'close');
  return port;
}
