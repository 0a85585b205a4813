import {serveContent, startWebSite} from '@dev/testing/webSite';

import {expect, signIn, test} from '../support';
import {getSourceRow} from '../support/import';
import {
  createAudioFile,
  createMatroskaFile,
  createSubtitleFile,
  createVideoFile,
  pickMediaFiles,
  submitVideoLink,
} from '../support/media';
import {postponeTranscription} from '../support/transcription';

function startMediaSite() {
  const {content} = createVideoFile('', 75);
  const audio = createAudioFile('', 160).content;
  let audioRequestCount = 0;
  return startWebSite({
    '/How%20Tides%20Work.mp4': (_request, response) =>
      response
        .writeHead(200, {
          'Content-Type': 'video/mp4',
          'Content-Length': 3_000_000,
        })
        .write(Buffer.concat([content], 1_740_000)),
    '/A%20Short%20History%20of%20Tea.mp3': (_request, response) =>
      response.end(audioRequestCount++ === 0 ? audio : '<p>Sign in</p>'),
    '/harbor': serveContent(
      '<title>The Night Harbor</title><video src="/a.m3u8">',
    ),
    '/a.m3u8': serveContent('#EXTM3U\n#EXTINF:734,\na.ts\n#EXT-X-ENDLIST'),
  });
}

test('media', async ({page, email, t, captureScreenshot}) => {
  test.slow();
  const tapButton = (key: string) =>
    page
      .getByRole('button', {name: t(key), exact: true})
      .last()
      .tap();
  const expectText = (key: string) =>
    expect(page.getByText(t(key)).last()).toBeVisible();
  const site = await startMediaSite();

  await signIn(page, `member-${email}`);
  await page.getByTestId('settings-button').tap();
  await page.getByTestId('storage-row').tap();
  await expectText('settings:storage.emptyTitle');
  await captureScreenshot('media-storage-empty');
  await tapButton('back');
  await tapButton('back');

  await submitVideoLink(
    page,
    t,
    '【潮汐的秘密-哔哩哔哩】 https://b23.tv/aB3xY',
  );
  await expectText('import:link.errors.restrictedSite');
  await captureScreenshot('media-link-refused');
  await tapButton('back');
  await captureScreenshot('media-import');

  const subtitles = createSubtitleFile('Salt Roads.en.srt', [
    [0, 2, 'We set off at dawn, and nobody gave up.'],
  ]);
  await pickMediaFiles(page, t, [
    createVideoFile('Salt Roads.mp4', 42),
    subtitles,
    {...subtitles, name: 'Trailer.srt'},
    createMatroskaFile('Lesson 1.mkv', {videoOptions: '-c:v mpeg2video'}),
    createAudioFile('Lesson 2.avi', 1, '-f avi'),
  ]);
  await expectText('import:conversion.title');
  await captureScreenshot('media-conversion-offer');
  await tapButton('import:conversion.confirm');
  await expectText('import:errors.unplayableMedia');
  await captureScreenshot('media-import-result');
  await page.getByText(t('import:formats.subtitles.description')).tap();
  await expectText('import:chooseMedia.noSubtitles');
  await captureScreenshot('media-choose');
  await tapButton('back');
  await tapButton('close');

  await page.getByText(t('sourceFile:conversion.unsupportedVideo.title')).tap();
  await expectText('sourceFile:conversion.unsupportedVideo.message');
  await captureScreenshot('media-conversion-failed');
  await tapButton('back');

  await page.evaluate(() => {
    const {connection} = navigator as any;
    Object.defineProperty(connection, 'type', {value: 'cellular'});
    connection.dispatchEvent(new Event('change'));
  });
  await page.getByTestId('import-button').tap();
  await pickMediaFiles(page, t, [
    createMatroskaFile('Lesson 3.mkv', {seconds: 85, audioCodec: 'pcm_f64le'}),
  ]);
  await tapButton('import:conversion.confirm');
  await page.getByText(t('sourceFile:status.waitingForWifi')).tap();
  await expectText('sourceFile:conversion.requested.message');
  await captureScreenshot('media-conversion-waiting');
  await tapButton('back');

  for (const path of [
    '/harbor',
    '/A Short History of Tea.mp3',
    '/How Tides Work.mp4',
  ]) {
    await submitVideoLink(page, t, site.url + encodeURI(path));
    await expect(page.getByTestId('video-link-screen')).toBeHidden();
    if (path !== '/harbor') {
      await postponeTranscription(page);
    }
  }
  await expect(getSourceRow(page, 'How Tides')).toContainText('58%');
  await captureScreenshot('media-library');
  await tapButton('sourceFile:cancelTransfer');
  await expectText('sourceFile:status.linked');
  await getSourceRow(page, 'How Tides')
    .getByLabel(t('library:source.menu'))
    .tap();
  await expectText('library:source.addSubtitles');
  await captureScreenshot('media-menu');
  await tapButton('library:source.download');

  await page.getByTestId('settings-button').tap();
  await page.getByTestId('storage-row').tap();
  await expectText('settings:storage.onlyCopy');
  await captureScreenshot('media-storage');
  await page
    .getByLabel(t('settings:storage.remove', {title: 'Lesson 3'}))
    .tap();
  await expectText('sourceFile:removal.onlyCopyTitle');
  await captureScreenshot('media-remove-only-copy');
  site.close();
});
