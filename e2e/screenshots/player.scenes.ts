import {serveContent} from '@dev/testing/webSite';

import {
  expect,
  goOffline,
  goOnline,
  performLongPress,
  performSwipe,
  signIn,
  test,
} from '../support';
import {closeLookup} from '../support/lookup';
import {createAudioFile, importMedia} from '../support/media';
import {tapButton} from '../support/phrases';
import {
  closeTools,
  getCurrentWord,
  openMedia,
  openPlayer,
  openTools,
  saveCurrentWord,
  seekTo,
} from '../support/player';
import {
  getEpisodeRow,
  openPodcastList,
  startPodcastHost,
  submitFeedLink,
  tapEpisodeButton,
} from '../support/podcasts';
import {openReviewTab, showAnswer, startReview} from '../support/review';

test('video player', async ({page, email, t, captureScreenshot}) => {
  await signIn(page, email);
  await openMedia(page, t, 'video');
  await tapButton(page, t('playback:pause'));
  await seekTo(page, 2);
  await saveCurrentWord(page, 'freak');
  await seekTo(page, 6);
  await tapButton(page, t('player:repeat.setA'));
  await seekTo(page, 19);
  await tapButton(page, t('player:repeat.setB'));
  await seekTo(page, 12);
  await captureScreenshot('player-video');
  await getCurrentWord(page, 'pull').tap();
  await expect(page.getByTestId('context-meaning')).toBeVisible();
  await captureScreenshot('player-lookup');
  await closeLookup(page);

  const {width, height} = page.viewportSize()!;
  await page.setViewportSize({width: height, height: width});
  await expect(page.getByLabel(t('player:exitFullScreen'))).toBeVisible();
  await captureScreenshot('player-full-screen');
  await page.setViewportSize({width, height});

  await openTools(page);
  await page
    .getByRole('radio', {name: t('player:loop.times', {loopCount: 3})})
    .tap();
  await page.getByText(t('player:offset.title')).tap();
  await captureScreenshot('player-tools');
  await page.getByRole('switch', {name: t('player:hideText')}).tap();
  await closeTools(page, t);
  await performSwipe(page.getByTestId('transcript'), 'up', 250);
  await captureScreenshot('player-blind-scrolled');

  await openTools(page);
  await tapButton(page, t('player:dictation.title'));
  await page
    .getByRole('textbox')
    .fill('I never fought the bakery could pull off');
  await captureScreenshot('player-dictation');
  await tapButton(page, t('player:dictation.check'));
  await captureScreenshot('player-dictation-result');

  await tapButton(page, t('back'));
  await openReviewTab(page, t);
  await startReview(page);
  await showAnswer(page);
  await page.getByTestId('clip-button').tap();
  await page
    .locator('video')
    .evaluate((video: HTMLVideoElement) => video.pause());
  await captureScreenshot('review-video-clip');
});

test('podcast player', async ({page, email, t, captureScreenshot}) => {
  await signIn(page, email);
  await importMedia(page, t, [createAudioFile('Why Bread Rises.mp3', 100)]);
  await openPlayer(page);
  await captureScreenshot('player-no-transcript');
  await tapButton(page, t('back'));
  await captureScreenshot('player-mini');

  await openPlayer(page);
  await page.locator('video').dispatchEvent('error', {bubbles: false});
  await captureScreenshot('player-failed');
});

test('linked episode', async ({page, email, t, captureScreenshot}) => {
  const host = await startPodcastHost();
  const sourceRow = page.getByTestId('source-row');
  await signIn(page, email);
  await openPodcastList(page, t);
  await page.getByTestId('add-podcast-button').tap();
  await submitFeedLink(page, t, host.feedUrl);
  await tapEpisodeButton(page, 'Ferry', t('podcasts:episode.download'));
  await expect(getEpisodeRow(page, 'Ferry')).toContainText(
    t('sourceFile:status.cached'),
  );
  await page.reload();
  await sourceRow.getByLabel(t('library:source.menu')).tap();
  await page.getByText(t('sourceFile:removal.action')).tap();
  await tapButton(page, t('sourceFile:removal.confirm'));
  await expect(sourceRow).toContainText(t('sourceFile:status.linked'));

  await goOffline(page);
  await sourceRow.getByText('Ferry').tap();
  await expect(page.getByText(t('player:notice.offline'))).toBeVisible();
  await captureScreenshot('player-offline');
  await tapButton(page, t('back'));

  await goOnline(page);
  host.routes['/audio.mp3'] = serveContent(
    createAudioFile('audio.mp3', 75).content,
    'audio/mpeg',
  );
  await sourceRow.getByLabel(t('library:source.menu')).tap();
  await tapButton(page, t('library:source.download'));
  await expect(sourceRow).toContainText(t('sourceFile:status.cached'));
  await sourceRow.getByText('Ferry').tap();
  await expect(page.getByText(t('player:notice.staleTimings'))).toBeVisible();
  await captureScreenshot('player-stale-timings');

  await performLongPress(page.getByText('tide'));
  await expect(page.getByTestId('snackbar')).toBeVisible();
  await captureScreenshot('player-sentence-saved');
  host.close();
});
