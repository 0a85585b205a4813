import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {Piscina} from 'piscina';

import {buildMdx} from '../../../dev/testing/buildMdict';
import {getEntryPointPath, getExecArgv} from '../../jobs/entryPoints';

test('a worker with a 32 MB heap converts 70 MB of entries', async () => {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'phrasetrail-memory-'));
  const path = join(outputDirectory, 'input');
  const html = 'The tide came in. '.repeat(2000);
  const mdx = buildMdx(
    Array.from({length: 2000}, (_, index) => [`w${index}`, html]),
  );
  writeFileSync(path, mdx);
  const filename = getEntryPointPath('dictionaryWorker');
  const pool = new Piscina({
    filename,
    execArgv: getExecArgv(filename),
    maxThreads: 1,
    resourceLimits: {maxOldGenerationSizeMb: 32},
  });
  onTestFinished(async () => {
    await pool.destroy();
    rmSync(outputDirectory, {recursive: true});
  });

  const files = [{name: 'a.mdx', path, size: mdx.length}];
  const input = {files, outputDirectory, availableBytes: Infinity};
  const {port2: port} = new MessageChannel();
  const task = {functionName: 'convertDictionary', input, port};
  expect(await pool.run(task, {transferList: [port]})).toMatchObject({
    entryCount: 2000,
  });
});
