import {setTimeout as sleep} from 'node:timers/promises';

import {createAppServices} from '@app/services/createAppServices';
import {openAccountServices} from '@app/services/openAccountServices';
import {countSources, listSources} from '@core/corpus';
import type {AccountServices} from '@core/services';

import {createTestPlatform} from '../testing/platform';
import {curatePhrases} from './curatePhrases';
import {DEMO_EMAIL} from './demoEmail';
import {importDemoWordList, importLibrary} from './importLibrary';
import {createLibrary} from './library';
import {replayHistory} from './replayHistory';

const POLL_INTERVAL_MS = 250;
const EXTRACTION_TIMEOUT_MS = 60_000;

interface Server {
  url: string;
  readCode(email: string): Promise<string>;
}

async function syncAccount({syncEngine}: AccountServices) {
  await syncEngine.syncNow();
  const {phase, rejectedChangeCount} = syncEngine.store.getState();
  if (phase !== 'idle' || rejectedChangeCount > 0) {
    throw new Error(
      `Sync ended in phase ${phase} with ${rejectedChangeCount} rejected changes.`,
    );
  }
}

async function waitForExtraction(account: AccountServices) {
  const deadline = Date.now() + EXTRACTION_TIMEOUT_MS;
  while (Date.now() < deadline) {
    await syncAccount(account);
    const sources = await listSources(account.database, {sortMode: 'added'});
    if (sources.every(({status}) => status === 'ready')) {
      return;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Extraction did not end in ${EXTRACTION_TIMEOUT_MS} ms.`);
}

/** Fills the demo account from a temporary device, unless the account has a Source. */
export async function seedDemoAccount(server: Server, now: number) {
  const library = await createLibrary();
  const platform = createTestPlatform({apiBaseUrl: server.url});
  const services = createAppServices(platform);
  const {api, session} = services;
  await session.restore();
  await session.requestCode(DEMO_EMAIL, 'en');
  await session.verifyCode(DEMO_EMAIL, await server.readCode(DEMO_EMAIL));
  const user = await api.request('get', '/me', {});
  const account = await openAccountServices(services, user);
  const {database} = account;
  try {
    await syncAccount(account);
    if ((await countSources(database)) > 0) {
      return;
    }
    await api.request('patch', '/me', {body: {level: 'cet4'}});
    await importDemoWordList(database, now);
    const sources = await importLibrary(platform, database, library, now);
    await waitForExtraction(account);
    await account.sourceFiles.flush();
    await replayHistory({api, database}, sources, now);
    await curatePhrases(database, now);
    await syncAccount(account);
  } finally {
    await account.close();
  }
}
