import {existsSync, writeFileSync} from 'node:fs';
import {resolve} from 'node:path';

import {SERVER_DIRECTORY, startDemoSeed} from '../node/projectServices';

/** Seeds the demo account unless the server's data directory has the marker of an earlier run. Resolves with false on failure. */
export async function seedDemoOnce(
  serverUrl: string,
  inboxUrl: string,
): Promise<boolean> {
  const dataDirectory = process.env.DATA_DIRECTORY || '.data';
  const markerPath = resolve(SERVER_DIRECTORY, dataDirectory, 'demo-seeded');
  if (existsSync(markerPath)) {
    return true;
  }
  console.log('Creating the demo account.');
  const {isSuccess} = await startDemoSeed(serverUrl, inboxUrl).exit;
  if (isSuccess) {
    writeFileSync(markerPath, '');
  }
  return isSuccess;
}
