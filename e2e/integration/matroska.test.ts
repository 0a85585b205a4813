import {cpSync, mkdtempSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {
  attachSubtitles,
  cancelConversion,
  countSources,
  requestConversion,
} from '@core/corpus';

import {startTestServer} from '../../server/dev/testing/startTestServer';
import {getPartialDirectory} from '../../server/src/files/paths';
import {startFileFixture} from './support/fileFixture';
import {
  createMatroskaFile,
  createSubtitleFile,
  getMedia,
  listSentences,
  startGuestDevice,
} from './support/mediaFixture';

const LESSON = createMatroskaFile('lesson.mkv', {
  audioCodec: 'ac3',
  subtitles: [
    {language: 'fre', text: 'Nous partons.'},
    {language: 'chi', text: '我们出发了。', codec: 'ass'},
    {language: 'eng', text: 'We set off.'},
  ],
});

async function importMatroska(
  device,
  file,
  confirmConversion = async () => true,
) {
  return device.account.importer.importSource({
    input: await device.pickFile(file),
    confirmConversion,
  });
}

async function switchToAndroid(device) {
  device.platform.unplayableExtensions = [];
  await device.restart();
}

async function runJobs({dependencies: {jobQueue}}, device) {
  await device.syncFiles();
  jobQueue.start();
  await jobQueue.waitUntilIdle();
  await device.syncFiles();
}

test.each(['lesson.mkv', 'lesson.mp4'])(
  'declining the conversion of %s leaves nothing',
  async name => {
    const phone = await startGuestDevice();
    const decline = vi.fn(async () => false);
    await expect(
      importMatroska(phone, {...LESSON, name}, decline),
    ).rejects.toMatchObject({code: 'conversionRequired'});
    expect(decline).toHaveBeenCalledWith({isRequired: true});
    expect(await countSources(phone.account.database)).toBe(0);
    expect(await phone.files.listDirectory('sources')).toEqual([]);
  },
);

test('Android plays the file if the optional conversion is declined', async () => {
  const phone = await startGuestDevice();
  await switchToAndroid(phone);
  const decline = vi.fn(async () => false);
  const id = await importMatroska(phone, LESSON, decline);
  expect(decline).toHaveBeenCalledWith({isRequired: false});
  expect(await getMedia(phone, id)).toMatchObject({isLocal: true});
});

test('the converted MP4 replaces the Matroska file on the phone', async () => {
  const {server, phone} = await startFileFixture();
  const id = await importMatroska(phone, LESSON);
  expect(await getMedia(phone, id)).toEqual({reason: 'unplayable'});
  await runJobs(server, phone);
  expect(await phone.getSource(id)).toMatchObject({
    conversion: null,
    cacheState: 'cached',
    isFileUploaded: true,
    durationSec: 2,
  });
  expect(await phone.files.listDirectory(`sources/${id}`)).toEqual([
    'original.mp4',
  ]);
});

test('the embedded English and Chinese tracks become text and translation', async () => {
  const {server, phone} = await startFileFixture();
  await importMatroska(phone, LESSON);
  await runJobs(server, phone);
  expect(await listSentences(phone)).toEqual([
    {text: 'We set off.', translation: '我们出发了。'},
  ]);
});

test('attached subtitles are not replaced by embedded ones', async () => {
  const {server, phone} = await startFileFixture();
  const id = await importMatroska(phone, LESSON);
  await attachSubtitles(
    phone.account.database,
    id,
    createSubtitleFile('', [[0, 1, 'Hold on.']]).content,
  );
  await runJobs(server, phone);
  expect(await listSentences(phone)).toMatchObject([{text: 'Hold on.'}]);
});

test('an iPhone converts a file that Android imported', async () => {
  const {server, phone, tablet} = await startFileFixture();
  await switchToAndroid(tablet);
  const id = await tablet.importFile(LESSON);
  await tablet.syncFiles();
  await phone.sync();
  await requestConversion(phone.account.database, id);
  await runJobs(server, phone);
  expect(await getMedia(phone, id)).toMatchObject({isLocal: true});
});

test("another device's Matroska copy is not cached after the conversion", async () => {
  const {server, phone, tablet} = await startFileFixture();
  await switchToAndroid(tablet);
  const id = await tablet.importFile(LESSON);
  await tablet.syncFiles();
  await phone.sync();
  await requestConversion(phone.account.database, id);
  await runJobs(server, phone);
  await tablet.sync();
  expect(await tablet.getFileStatus(id)).toBe('remote');
});

test('video that an iPhone cannot decode fails with that cause', async () => {
  const {server, phone} = await startFileFixture();
  const id = await importMatroska(
    phone,
    createMatroskaFile('a.mkv', {videoOptions: '-c:v mpeg2video'}),
  );
  await runJobs(server, phone);
  expect((await phone.getSource(id)).conversion).toEqual({
    state: 'failed',
    errorCode: 'unsupportedVideo',
  });
});

test('a cancelled conversion leaves the file unchanged', async () => {
  const {server, phone} = await startFileFixture();
  const id = await importMatroska(phone, LESSON);
  await phone.syncFiles();
  await cancelConversion(phone.account.database, id);
  await runJobs(server, phone);
  expect(await phone.getSource(id)).toMatchObject({
    conversion: null,
    file: {name: 'lesson.mkv'},
  });
});

test('a cancellation while ffmpeg runs discards the output', async () => {
  const {server, phone} = await startFileFixture();
  const {config, database, jobQueue} = server.dependencies;
  const id = await importMatroska(phone, LESSON);
  await phone.syncFiles();
  // Cancels at the job's first progress report, so that no timing is involved.
  database.modify(`CREATE TEMP TRIGGER cancel_conversion AFTER UPDATE OF conversion ON sources
    WHEN new.conversion ->> 'progress' > 0
    BEGIN UPDATE sources SET conversion = NULL; END`);
  jobQueue.start();
  await jobQueue.waitUntilIdle();
  await phone.sync();
  expect(await phone.getSource(id)).toMatchObject({
    conversion: null,
    file: {name: 'lesson.mkv'},
  });
  expect(readdirSync(getPartialDirectory(config.dataDirectory))).toEqual([]);
});

test('the server keeps the Matroska file if it cannot record the conversion', async () => {
  const {server, phone, getServerPath} = await startFileFixture();
  const id = await importMatroska(phone, LESSON);
  server.dependencies.database
    .modify(`CREATE TEMP TRIGGER fail_write AFTER UPDATE ON sources
    WHEN new.file ->> 'name' = 'lesson.mp4' BEGIN SELECT raise(ABORT, 'Write failed'); END`);
  await runJobs(server, phone);
  expect(readFileSync(getServerPath(id))).toEqual(Buffer.from(LESSON.content));
});

test('a Matroska file is a duplicate of its conversion', async () => {
  const {server, phone} = await startFileFixture();
  const id = await importMatroska(phone, LESSON);
  await runJobs(server, phone);
  await expect(importMatroska(phone, LESSON)).rejects.toMatchObject({
    code: 'duplicate',
    source: {id},
  });
});

test('a Matroska file does not become the cached copy of its conversion', async () => {
  const {server, phone, tablet} = await startFileFixture();
  const id = await importMatroska(phone, LESSON);
  await runJobs(server, phone);
  await tablet.sync();
  await expect(importMatroska(tablet, LESSON)).rejects.toMatchObject({
    code: 'duplicate',
  });
  expect(await tablet.getFileStatus(id)).toBe('remote');
});

test('a conversion completes on a server that restarts from the stored data', async () => {
  const {server, phone} = await startFileFixture();
  await importMatroska(phone, LESSON);
  await phone.syncFiles();
  const dataDirectory = mkdtempSync(join(tmpdir(), 'phrasetrail-restart-'));
  onTestFinished(() => rmSync(dataDirectory, {recursive: true}));
  cpSync(server.dependencies.config.dataDirectory, dataDirectory, {
    recursive: true,
  });

  const {dependencies, close} = await startTestServer({
    config: {dataDirectory},
  });
  onTestFinished(close);
  await dependencies.jobQueue.waitUntilIdle();
  expect(
    dependencies.database.selectOne(
      "SELECT file ->> 'name' AS name FROM sources",
    ),
  ).toEqual({name: 'lesson.mp4'});
});

test("another user cannot read a Source's embedded subtitles", async () => {
  const {server, phone} = await startFileFixture();
  const id = await importMatroska(phone, LESSON);
  await runJobs(server, phone);
  const {accessToken} = await server.signIn('other@example.com');
  const response = await fetch(
    `${server.url}/sources/${id}/embedded-subtitles`,
    {headers: {Authorization: `Bearer ${accessToken}`}},
  );
  expect(response.status).toBe(404);
});
