import {createHash} from 'node:crypto';

import {MODEL_FILE_NAMES} from '@phrasetrail/speech';

import {startTestServer} from '../../../dev/testing/startTestServer';

let server;

beforeAll(async () => {
  server = await startTestServer({startJobs: false});
  return server.close;
});

const fetchPath = path => fetch(`${server.url}/speech-model/${path}`);

test('serves each file as the manifest describes it, without sign-in', async () => {
  const {files} = await (await fetchPath('manifest')).json();
  const downloads = Object.values(MODEL_FILE_NAMES).map(async name => {
    const response = await fetchPath(`files/${name}`);
    const bytes = Buffer.from(await response.arrayBuffer());
    const sha256 = createHash('sha256').update(bytes).digest('hex');
    return {name, size: bytes.length, sha256};
  });

  expect(await Promise.all(downloads)).toEqual(files);
});

test('refuses a name that is not in the manifest', async () => {
  expect((await fetchPath('files/other.onnx')).status).toBe(400);
});
