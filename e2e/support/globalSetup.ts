import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {getLocalUrl, startServer, startVite} from '@dev/node/projectServices';
import type {Service} from '@dev/node/services';

import {findFreePort} from '../../server/dev/testing/findFreePort';

async function startServices(runDirectory: string, services: Service[]) {
  const [serverPort, inboxPort, previewPort] = await Promise.all([
    findFreePort(),
    findFreePort(),
    findFreePort(),
  ]);
  const serverUrl = getLocalUrl(serverPort);
  // Vite allows one process per project by default. Concurrent runs share no directory or port.
  const runArguments = [
    `--outDir=${join(runDirectory, 'preview')}`,
    '--bypass-lock',
  ];

  const server = startServer({
    environment: {
      PORT: String(serverPort),
      INBOX_PORT: String(inboxPort),
      DATA_DIRECTORY: join(runDirectory, 'data'),
    },
    standardOutput: 'ignore',
  });
  const build = startVite(
    ['build', ...runArguments, '--emptyOutDir'],
    serverUrl,
  );
  services.push(server, build);
  const buildResult = await build.exit;
  if (!buildResult.isSuccess) {
    throw new Error(`The preview failed to build. ${buildResult.message}`);
  }

  const preview = startVite(
    ['preview', ...runArguments, `--port=${previewPort}`],
    serverUrl,
  );
  services.push(preview);
  await preview.waitUntilReady(getLocalUrl(previewPort));
  await server.waitUntilReady(`${serverUrl}/health`);

  process.env.E2E_PREVIEW_URL = getLocalUrl(previewPort);
  process.env.E2E_INBOX_URL = getLocalUrl(inboxPort);
}

/** Gives this run its own build of the preview, its own server and its own data. */
export default async function setUpRun() {
  const runDirectory = await mkdtemp(join(tmpdir(), 'phrasetrail-e2e-'));
  const services: Service[] = [];

  async function tearDownRun() {
    await Promise.all(services.map(service => service.stop()));
    await rm(runDirectory, {recursive: true, force: true});
  }

  try {
    await startServices(runDirectory, services);
  } catch (error) {
    await tearDownRun();
    throw error;
  }
  return tearDownRun;
}
