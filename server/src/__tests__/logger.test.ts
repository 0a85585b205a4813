import {spawnSync} from 'node:child_process';
import {readFile} from 'node:fs/promises';

import {serializeError} from '../logger';
import {SERVER_DIRECTORY} from '../paths';

function runScript(script) {
  const {status, stdout, stderr} = spawnSync(
    process.execPath,
    ['--import=tsx', '--input-type=module', '--eval', script],
    {cwd: SERVER_DIRECTORY, encoding: 'utf8'},
  );
  return {status, output: stdout + stderr};
}

test.each([
  ['a message', new SyntaxError('"confidential" is not valid JSON')],
  [
    'a line that looks like a frame',
    new Error('Near\n    at confidential 10:30:15'),
  ],
  ['a property', Object.assign(new Error(), {input: 'confidential'})],
  ['a cause', new Error('Failed', {cause: new Error('confidential')})],
  ['a thrown string', 'confidential'],
])('text in %s is not logged', (_name, error) => {
  expect(JSON.stringify(serializeError(error))).not.toContain('confidential');
});

test('a system error keeps its code and call', async () => {
  const error = await readFile(`${SERVER_DIRECTORY}/missing`).catch(
    reason => reason,
  );
  expect(serializeError(error)).toMatchObject({
    code: 'ENOENT',
    syscall: 'open',
  });
});

test('an unhandled rejection ends the process without its message', () => {
  const {status, output} = runScript(`
    import {createLogger, exitOnUncaughtError} from './src/logger.ts';
    exitOnUncaughtError(createLogger('info'));
    Promise.reject(new RangeError('confidential'));`);
  expect(status).toBe(1);
  expect(output).toContain('RangeError');
  expect(output).not.toContain('confidential');
});

test("a worker's console output is discarded", () => {
  const {output} = runScript(`
    import {createWorkerPool} from './src/jobs/workerPool.ts';
    const entryPointPath = process.cwd() + '/dev/testing/jobWorker.ts';
    const pool = createWorkerPool({entryPointPath, threadCount: 1, progressTimeoutMs: 60000});
    console.log(await pool.run('printInput', 'confidential'));
    await pool.run('returnInput', null);
    await pool.close();`);
  expect(output).toContain('printed');
  expect(output).not.toContain('confidential');
});
