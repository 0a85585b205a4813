import {createHash} from 'node:crypto';
import {mkdirSync, writeFileSync} from 'node:fs';
import {dirname, join} from 'node:path';

import {CORE_LEXICON_VERSION} from '@phrasetrail/corpus';
import Sqlite from 'better-sqlite3';

import {createTestPlatform} from '@dev/testing/platform';

import {createCoreLexicon} from '..';

function createRelease(lemma) {
  const sqlite = new Sqlite(':memory:');
  sqlite.exec(
    `CREATE TABLE entries AS SELECT '${lemma}' AS lemma, '' AS senses_zh, '' AS senses_en`,
  );
  const bytes = sqlite.serialize();
  sqlite.close();
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  return {
    bytes,
    manifest: {version: CORE_LEXICON_VERSION, size: bytes.length, sha256},
  };
}

function createFixture() {
  const platform = createTestPlatform();
  const release = createRelease('harbor');
  const api = {requestPublic: jest.fn(async () => release.manifest)};
  platform.files.download = jest.fn(async ({path, onProgress}) => {
    const filePath = join(platform.documentDirectory, path);
    mkdirSync(dirname(filePath), {recursive: true});
    writeFileSync(filePath, release.bytes);
    onProgress(release.bytes.length / 2, null);
    return {statusCode: 200};
  });
  return {platform, release, api, lexicon: createCoreLexicon(platform, api)};
}

async function listLemmas(lexicon) {
  return (await lexicon.findEntries(['harbor', 'moss'])).map(
    ({lemma}) => lemma,
  );
}

function waitForStatus(lexicon, expected) {
  return new Promise(resolve =>
    lexicon.store.subscribe(({status}) => status === expected && resolve()),
  );
}

afterEach(() => jest.useRealTimers());

it('reports download progress and then readiness', async () => {
  const {lexicon} = createFixture();
  const states = [];
  lexicon.store.subscribe(state => states.push(state));
  await lexicon.update();
  expect(states).toEqual([
    {status: 'downloading', progress: 0},
    {status: 'downloading', progress: 0.5},
    {status: 'ready'},
  ]);
});

it('answers after a restart without a request', async () => {
  const {lexicon, platform} = createFixture();
  await lexicon.update();
  await lexicon.close();
  expect(await listLemmas(createCoreLexicon(platform, {}))).toEqual(['harbor']);
});

it.each([
  ['truncated', bytes => bytes.subarray(0, 5000)],
  ['altered', () => createRelease('moss').bytes],
])('discards a download that is %s', async (_, corruptBytes) => {
  const {lexicon, platform, release} = createFixture();
  release.bytes = corruptBytes(release.bytes);
  await lexicon.update();
  expect(lexicon.store.getState()).toEqual({status: 'failed'});
  expect(await platform.files.listDirectory('lexicon')).toEqual([]);
});

it('downloads an unchanged file once', async () => {
  const {lexicon, platform} = createFixture();
  await Promise.all([lexicon.update(), lexicon.update()]);
  await lexicon.update();
  expect(platform.files.download).toHaveBeenCalledTimes(1);
});

it('replaces the file when the manifest changes', async () => {
  const {lexicon, platform, release} = createFixture();
  await lexicon.update();
  Object.assign(release, createRelease('moss'));
  await lexicon.update();
  expect(await listLemmas(lexicon)).toEqual(['moss']);
  expect(await platform.files.listDirectory('lexicon')).toHaveLength(1);
});

it('keeps the old file when an update fails', async () => {
  const {lexicon, release} = createFixture();
  await lexicon.update();
  release.manifest = createRelease('moss').manifest;
  await lexicon.update();
  expect(await listLemmas(lexicon)).toEqual(['harbor']);
  expect(lexicon.store.getState()).toEqual({status: 'ready'});
});

it('replaces a stored file that is unreadable', async () => {
  const {lexicon, platform, api} = createFixture();
  await lexicon.update();
  await lexicon.close();
  const [name] = await platform.files.listDirectory('lexicon');
  await platform.files.writeText(`lexicon/${name}`, 'not a database');
  const restarted = createCoreLexicon(platform, api);
  await restarted.update();
  expect(await listLemmas(restarted)).toEqual(['harbor']);
});

it('does not download a file of another schema version', async () => {
  const {lexicon, platform, release} = createFixture();
  release.manifest.version += 1;
  await lexicon.update();
  expect(platform.files.download).not.toHaveBeenCalled();
});

it.each([
  [
    'the phone reconnects',
    platform => platform.connectivity.setConnected(true),
  ],
  ['the retry delay ends', () => jest.runOnlyPendingTimers()],
])('retries when %s', async (_, triggerRetry) => {
  jest.useFakeTimers({doNotFake: ['nextTick']});
  const {lexicon, platform, api} = createFixture();
  api.requestPublic.mockRejectedValueOnce(new Error('ECONNRESET'));
  lexicon.start();
  await waitForStatus(lexicon, 'failed');
  triggerRetry(platform);
  await waitForStatus(lexicon, 'ready');
  expect(await listLemmas(lexicon)).toEqual(['harbor']);
});
