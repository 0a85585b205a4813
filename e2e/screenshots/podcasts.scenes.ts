import {expect, goOffline, signIn, test} from '../support';
import {tapButton} from '../support/phrases';
import {
  getEpisodeRow,
  openPodcastList,
  startPodcastHost,
  submitFeedLink,
  tapEpisodeButton,
} from '../support/podcasts';

test('podcasts', async ({page, email, t, captureScreenshot}) => {
  const host = await startPodcastHost();
  async function captureWithText(name, key) {
    await expect(page.getByText(t(`podcasts:${key}`))).toBeVisible();
    await captureScreenshot(name);
  }

  await signIn(page, email);
  await openPodcastList(page, t);
  await captureWithText('podcasts-empty', 'empty.title');
  await page.getByTestId('add-podcast-button').tap();
  await submitFeedLink(page, t, `${host.url}/about`);
  await captureWithText('podcasts-add-error', 'errors.notFeed');
  await submitFeedLink(page, t, host.feedUrl);
  await expect(
    page.getByTestId('podcast-screen').getByTestId('podcast-artwork'),
  ).toBeVisible();
  await captureScreenshot('podcast');

  await getEpisodeRow(page, 'Ferry').tap();
  await captureWithText('podcast-episode', 'episode.hint');
  await page
    .getByTestId('episode-sheet')
    .getByRole('button', {name: t('podcasts:episode.play')})
    .tap();
  await page.waitForFunction(
    () => document.querySelector('video')?.currentTime > 2,
  );
  await tapButton(page, t('back'));
  await page
    .getByTestId('mini-player')
    .getByRole('button', {name: t('playback:pause')})
    .tap();
  await expect(
    getEpisodeRow(page, 'Ferry').getByRole('progressbar'),
  ).toBeVisible();
  await tapEpisodeButton(page, 'Ferry', t('sourceFile:download'));
  await expect(getEpisodeRow(page, 'Ferry')).toContainText(
    t('sourceFile:status.cached'),
  );
  host.routes['/audio.mp3'] = (_request, response) =>
    response
      .writeHead(200, {'Content-Length': 100_000})
      .write(Buffer.alloc(40_000));
  await tapEpisodeButton(page, 'Lighthouse', t('podcasts:episode.download'));
  await captureWithText('podcast-picked', 'transcript.failed');

  await page.getByTestId('episode-search').fill('the');
  await captureScreenshot('podcast-search');
  await page.getByTestId('episode-search').fill('submarine');
  await captureWithText('podcast-no-results', 'search.emptyTitle');
  await tapButton(page, t('clearSearch'));
  await goOffline(page);
  await tapButton(page, t('podcasts:refresh'));
  await captureWithText('podcast-offline', 'offline');
  await tapButton(page, t('podcasts:remove.action'));
  await captureWithText('podcast-remove', 'remove.title');
  await tapButton(page, t('cancel'));
  await tapButton(page, t('back'));
  await captureScreenshot('podcasts');
  host.close();
});
