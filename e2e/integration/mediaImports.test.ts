import {readFileSync, renameSync, rmSync} from 'node:fs';
import {fileURLToPath} from 'node:url';

import {MAX_FILE_BYTES} from '@phrasetrail/corpus';

import {getSourceFilePath, saveDuration} from '@core/corpus';

import {startFileFixture} from './support/fileFixture';
import {
  createAudioFile,
  createSubtitleFile,
  createVideoFile,
  getMedia,
  importPicked,
  listSentences,
  startGuestDevice,
} from './support/mediaFixture';

const VIDEO = createVideoFile('Dawn.mp4');
const ENGLISH = createSubtitleFile('Dawn.en.srt', [[0, 1, 'We set off.']]);
const CHINESE = createSubtitleFile('Dawn.zh.srt', [[0, 1, '我们出发了。']]);

test('a video without subtitles is ready and cached', async () => {
  const phone = await startGuestDevice();
  expect(await phone.getSource(await phone.importFile(VIDEO))).toMatchObject({
    type: 'video',
    title: 'Dawn',
    status: 'ready',
    durationSec: 2,
    sentenceCount: 0,
    cacheState: 'cached',
  });
});

test('an import rounds the duration down, as the Player does', async () => {
  const phone = await startGuestDevice();
  const id = await phone.importFile(createVideoFile('Dusk.mp4', 2.6));
  expect((await phone.getSource(id)).durationSec).toBe(2);
});

test("the Player's duration is stored rounded down", async () => {
  const phone = await startGuestDevice();
  const id = await phone.importFile(VIDEO);
  await saveDuration(phone.account.database, id, 43.6);
  expect((await phone.getSource(id)).durationSec).toBe(43);
});

test.each([
  ['mp3', '-f mp3'],
  ['mp3', '-id3v2_version 0 -f mp3'],
  ['m4a', '-f ipod'],
  ['mp4', '-f mp4'],
  ['mov', '-f mov'],
  ['aac', '-f adts'],
  ['wav', '-f wav'],
  ['flac', '-f flac'],
])(
  'audio is recognized as %s by its content (%s)',
  async (extension, options) => {
    const phone = await startGuestDevice();
    const id = await phone.importFile(createAudioFile('Talk.avi', 1, options));
    expect(await phone.getSource(id)).toMatchObject({
      type: 'podcast',
      file: {name: `Talk.${extension}`},
    });
  },
);

test.each([
  ['over 2 GB', {size: MAX_FILE_BYTES + 1}, 'fileTooLarge'],
  ['truncated', {content: VIDEO.content.subarray(0, -100)}, 'damaged'],
  ['an HTML page', {content: '<html>Sign in</html>'}, 'damaged'],
  ['AVI', createAudioFile('a.mp4', 1, '-f avi'), 'unplayableMedia'],
  [
    'a transport stream',
    createAudioFile('a.mp4', 1, '-f mpegts'),
    'unplayableMedia',
  ],
  [
    'Ogg on an iPhone',
    createAudioFile('a.ogg', 1, '-f ogg'),
    'unplayableMedia',
  ],
])(
  'a file that is %s is refused and leaves nothing',
  async (_name, fields, code) => {
    const phone = await startGuestDevice();
    await expect(phone.importFile({...VIDEO, ...fields})).rejects.toMatchObject(
      {code},
    );
    expect(await phone.files.listDirectory('sources')).toEqual([]);
  },
);

test('paired English and Chinese subtitles become text and translation', async () => {
  const phone = await startGuestDevice();
  await importPicked(phone, [CHINESE, ENGLISH, VIDEO]);
  expect(await listSentences(phone)).toEqual([
    {text: 'We set off.', translation: '我们出发了。'},
  ]);
});

test('refused subtitles are reported, and their video is imported', async () => {
  const phone = await startGuestDevice();
  const refusals = await importPicked(phone, [
    VIDEO,
    {name: 'Dawn.srt', content: 'Not found'},
  ]);
  expect(refusals).toMatchObject([{fileName: 'Dawn.srt'}]);
  expect(await phone.files.listDirectory('sources')).toHaveLength(1);
});

test('a video that is picked again with subtitles receives them', async () => {
  const phone = await startGuestDevice();
  const id = await phone.importFile(VIDEO);
  await importPicked(phone, [VIDEO, ENGLISH]);
  expect((await phone.getSource(id)).sentenceCount).toBe(1);
});

test('a video plays from its own copy after the picked file is gone and the document directory has moved', async () => {
  const [phone, updatedPhone] = [
    await startGuestDevice(),
    await startGuestDevice(),
  ];
  const id = await phone.importFile(VIDEO);
  const {documentDirectory} = updatedPhone.platform;
  await updatedPhone.restart(() =>
    phone.restart(() => {
      rmSync(documentDirectory, {recursive: true});
      renameSync(phone.platform.documentDirectory, documentDirectory);
    }),
  );
  await updatedPhone.account.sourceFiles.flush();
  const {uri} = await getMedia(updatedPhone, id);
  expect(readFileSync(fileURLToPath(uri))).toEqual(VIDEO.content);
});

test('a lost video is missing until it is imported again', async () => {
  const phone = await startGuestDevice();
  const id = await phone.importFile(VIDEO);
  await phone.files.delete(getSourceFilePath(await phone.getSource(id)));
  await phone.ensureFile(id);
  expect(await getMedia(phone, id)).toEqual({reason: 'missing'});
  await phone.importFile(VIDEO);
  expect(await getMedia(phone, id)).toMatchObject({isLocal: true});
});

describe('on mobile data', () => {
  const LARGE_AUDIO = createAudioFile('Lecture.wav', 340, '-f wav');

  async function importOnMobileData(file) {
    const {phone} = await startFileFixture();
    phone.platform.connectivity.setMetered(true);
    const id = await phone.importFile(file);
    await phone.syncFiles();
    return {phone, id};
  }

  test('a small file is uploaded', async () => {
    const {phone, id} = await importOnMobileData(VIDEO);
    expect(await phone.getFileStatus(id)).toBe('cached');
  });

  test.each([
    ['Wi-Fi returns', phone => phone.platform.connectivity.setMetered(false)],
    [
      'the learner allows it',
      (phone, id) => phone.account.sourceFiles.allowMobileData(id),
    ],
    [
      'the setting allows it',
      phone => phone.services.settings.update({uploadsOnMobileData: true}),
    ],
  ])('a large upload waits until %s', async (_name, allowUpload) => {
    const {phone, id} = await importOnMobileData(LARGE_AUDIO);
    expect(await phone.getFileStatus(id)).toBe('uploadWaiting');
    await allowUpload(phone, id);
    await phone.syncFiles();
    expect(await phone.getFileStatus(id)).toBe('cached');
  });

  test('a large upload that began on Wi-Fi stops', async () => {
    const {phone} = await startFileFixture();
    const stalledRequest = phone.stallOnce('upload');
    await phone.importFile(LARGE_AUDIO);
    const transfers = phone.syncFiles();
    const {signal} = await stalledRequest;
    phone.platform.connectivity.setMetered(true);
    await transfers;
    expect(signal.aborted).toBe(true);
  });
});
