import {type ChildProcess, spawn} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:net';
import {setTimeout as sleep} from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;
const STOP_TIMEOUT_MS = 5000;

export interface ServiceOptions {
  name: string;
  /** The arguments to `node`. Without an npm wrapper, a signal reaches the service itself. */
  nodeArguments: string[];
  workingDirectory: string;
  environment?: Record<string, string>;
  /** Standard error is always inherited. */
  standardOutput: 'inherit' | 'ignore';
}

export interface Service {
  /** Resolves when the process ends, for any reason. */
  exit: Promise<{isSuccess: boolean; message: string}>;
  /** Resolves when `url` responds, and rejects if the process ends first. */
  waitUntilReady(url: string): Promise<void>;
  stop(): Promise<void>;
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

function isResponding(url: string): Promise<boolean> {
  return fetch(url, {method: 'HEAD'}).then(
    () => true,
    () => false,
  );
}

export function startService(options: ServiceOptions): Service {
  const child = spawn(process.execPath, options.nodeArguments, {
    cwd: options.workingDirectory,
    env: {...process.env, ...options.environment},
    // Vite exits at the end of its standard input, so that stays open.
    stdio: ['pipe', options.standardOutput, 'inherit'],
  });
  process.once('exit', () => child.kill());
  const exit = once(child, 'exit').then(([exitCode, signal]) => ({
    isSuccess: exitCode === 0,
    message: `${options.name} exited (${signal ?? `code ${exitCode}`}).`,
  }));

  return {
    exit,
    async waitUntilReady(url) {
      while (!(await isResponding(url))) {
        if (!isRunning(child)) {
          throw new Error((await exit).message);
        }
        await sleep(POLL_INTERVAL_MS);
      }
    },
    async stop() {
      child.kill();
      const timer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
      await exit;
      clearTimeout(timer);
    },
  };
}

export async function isPortFree(port: number): Promise<boolean> {
  const server = createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch {
    return false;
  }
  await once(server.close(), 'close');
  return true;
}
