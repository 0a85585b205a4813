import type {Page} from '@playwright/test';

import {serveContent, startWebSite} from '@dev/testing/webSite';

import {expect, goOffline, signIn, test} from '../support';
import {getSourceRow} from '../support/import';
import {
  createMatroskaFile,
  createSubtitleFile,
  createVideoFile,
  importMedia,
  pickMediaFiles,
  submitVideoLink,
} from '../support/media';
import {postponeTranscription} from '../support/transcription';

async function playFirstSource(page: Page) {
  await page.getByTestId('source-title').first().tap();
  await page.waitForFunction(() => {
    const video = document.querySelector('video');
    return video && video.videoWidth > 0 && video.currentTime > 0.5;
  });
}

function listSourceDirectories(page: Page) {
  return page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const documents = await root.getDirectoryHandle('documents');
    return Array.fromAsync(
      (await documents.getDirectoryHandle('sources')).keys(),
    );
  });
}

test('a cached video shows its mark and plays offline', async ({
  page,
  email,
  t,
}) => {
  const site = await startWebSite({
    '/Tides.mp4': serveContent(createVideoFile('', 20).content, 'video/mp4'),
  });
  await signIn(page, email);
  await submitVideoLink(page, t, `【潮汐】${site.url}/Tides.mp4，快来看`);
  await postponeTranscription(page);
  await expect(getSourceRow(page)).toContainText(t('sourceFile:status.cached'));

  site.close();
  await goOffline(page);
  await expect(getSourceRow(page)).toContainText(t('sourceFile:status.cached'));
  await playFirstSource(page);
});

test('deleting a video removes its extracted Phrase and frees its cache', async ({
  page,
  email,
  t,
}) => {
  const openTab = (name: string) =>
    page.getByRole('tab', {name: t(`tabs.${name}`)}).tap();
  const phraseRow = page
    .getByTestId('phrase-row')
    .filter({hasText: 'run out of'});
  await signIn(page, email);
  await importMedia(page, t, [
    createVideoFile('Tides.mp4'),
    createSubtitleFile('Tides.en.srt', [[0, 2, 'We have run out of bread.']]),
  ]);
  await openTab('Phrases');
  await expect(phraseRow).toBeVisible();
  expect(await listSourceDirectories(page)).toHaveLength(1);

  await openTab('Library');
  await page.getByLabel(t('library:source.menu')).tap();
  await page.getByRole('button', {name: t('delete')}).tap();
  await expect(page.getByText(t('library:source.deleteMessage'))).toBeVisible();
  await page.getByRole('button', {name: t('delete')}).tap();
  await expect.poll(() => listSourceDirectories(page)).toEqual([]);
  await openTab('Phrases');
  await expect(phraseRow).toHaveCount(0);
});

test('a Matroska file is converted, and plays with its embedded subtitles', async ({
  page,
  email,
  t,
}) => {
  const subtitles = [{language: 'eng', text: 'We set off at dawn.'}];
  await signIn(page, email);
  await page.getByTestId('import-button').tap();
  await pickMediaFiles(page, t, [
    createMatroskaFile('lesson.mkv', {
      seconds: 20,
      audioCodec: 'ac3',
      subtitles,
    }),
  ]);
  await page
    .getByRole('button', {name: t('import:conversion.confirm'), exact: true})
    .tap();
  await expect(page.getByTestId('phrase-count')).toBeVisible();
  await expect(getSourceRow(page)).toContainText(t('sourceFile:status.cached'));
  await playFirstSource(page);
  await expect(page.getByTestId('player-screen')).toContainText(
    'We set off at dawn.',
  );
});
