import {type ChildProcess, spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import type {Readable} from 'node:stream';

import {getExecArgv} from '../../src/jobs/entryPoints';
import {SERVER_DIRECTORY} from '../../src/paths';

/** Its environment has only `PATH` and `variables`. */
export function spawnEntryPoint(path: string, variables: NodeJS.ProcessEnv) {
  return spawn(process.execPath, [...getExecArgv(path), path], {
    cwd: SERVER_DIRECTORY,
    env: {PATH: process.env.PATH, ...variables},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

/** Resolves when `child` prints a line with `text`, and rejects if it ends first. */
export function waitForOutput(
  child: ChildProcess & {stdout: Readable},
  text: string,
) {
  return new Promise<void>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      if (line.includes(text)) {
        resolve();
      }
    });
    child.on('error', reject);
    child.on('close', code =>
      reject(
        new Error(`${child.spawnfile} ended with ${code} before "${text}"`),
      ),
    );
  });
}

export async function stopProcess(child: ChildProcess, signal: NodeJS.Signals) {
  if (child.kill(signal)) {
    await once(child, 'exit');
  }
}
