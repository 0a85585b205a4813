import {cpSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {buildMdx} from '../../../dev/testing/buildMdict';
import {convertDictionary} from '../convertDictionary';
import {createDictionaryJobHandler} from '../dictionaryJob';
import {deleteDictionary} from '../service';
import {startDictionaryServer} from './dictionaryFixture';

const FILES = {
  'harbor.mdx': buildMdx(
    Array.from({length: 8000}, (_, index) => [`w${index}`, '潮']),
  ),
};

/** Imports FILES and runs the job on this thread, so that `onHalfway` runs at entry 4,000. */
async function runImport(server, onHalfway) {
  const id = await server.importFiles(FILES);
  const {config, database, logger} = server.dependencies;
  const context = {
    ...server.dependencies,
    userId: database.selectOne('SELECT id FROM users').id,
    subjectIds: [id],
    signal: new AbortController().signal,
  };
  let lastProgress = 0;
  await createDictionaryJobHandler({...config, logger}).run(
    context,
    (_name, input, signal: any, onProgress: any): any =>
      convertDictionary(input, {
        signal,
        reportProgress(progress) {
          if (lastProgress < 0.5 && progress >= 0.5) {
            onHalfway(context, id);
          }
          lastProgress = progress;
          onProgress(progress);
        },
      }),
  );
  return {id, lastProgress};
}

/** Starts a server on the files that a process leaves when it is killed during a conversion. */
async function restartAfterKill() {
  const dataDirectory = mkdtempSync(join(tmpdir(), 'phrasetrail-killed-'));
  onTestFinished(() => rmSync(dataDirectory, {recursive: true}));
  const firstServer = await startDictionaryServer();
  const {id} = await runImport(firstServer, ({config}) =>
    cpSync(config.dataDirectory, dataDirectory, {recursive: true}),
  );
  return {id, server: await startDictionaryServer({config: {dataDirectory}})};
}

test('a cancellation stops the conversion and leaves no file', async () => {
  const server = await startDictionaryServer();
  let deletion;
  const {lastProgress} = await runImport(server, (context, id) => {
    deletion = deleteDictionary(context, id);
  });
  await deletion;
  expect(lastProgress).toBeLessThan(0.52);
  expect(server.listFiles()).toEqual([]);
});

test('after a kill, no partial dictionary is available', async () => {
  const {id, server} = await restartAfterKill();
  expect((await server.getDictionary(id)).progress).toBeCloseTo(0.5, 1);
  expect(await server.listDictionaries()).toEqual([]);
  expect((await server.sendRequest('GET', `/${id}/file`)).status).toBe(404);
});

test('after a kill, a second import leaves one complete Dictionary', async () => {
  const {server} = await restartAfterKill();
  await server.importFiles(FILES);
  await server.runJobs();
  expect(await server.listDictionaries()).toMatchObject([{entryCount: 8000}]);
  expect(server.listFiles()).toEqual(['dictionary.sqlite']);
});
