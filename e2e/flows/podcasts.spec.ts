import {buildItem} from '@dev/testing/feeds';

import {expect, goOffline, goOnline, signIn, test} from '../support';
import {getSourceRow} from '../support/import';
import {tapButton} from '../support/phrases';
import {
  CHANNEL_XML,
  getEpisodeRow,
  ITEMS,
  openPodcastList,
  startPodcastHost,
  submitFeedLink,
  tapEpisodeButton,
} from '../support/podcasts';

let host;

test.beforeEach(async ({page, email, t}) => {
  host = await startPodcastHost();
  await signIn(page, email);
  await openPodcastList(page, t);
  await page.getByTestId('add-podcast-button').tap();
});

test.afterEach(() => host.close());

test('a downloaded episode opens offline with its transcript, and outlives its podcast', async ({
  page,
  t,
}) => {
  await submitFeedLink(page, t, `推荐这个播客 ${host.url}/show，快来听`);
  await tapEpisodeButton(page, 'Ferry', t('podcasts:episode.download'));
  const row = getEpisodeRow(page, 'Ferry');
  await expect(row).toContainText(t('sourceFile:status.cached'));
  await expect(
    row.getByText(t('podcasts:transcript.available'), {exact: true}),
  ).toBeVisible();

  await goOffline(page);
  await tapEpisodeButton(page, 'Ferry', t('podcasts:episode.play'));
  await expect(page.getByTestId('player-screen')).toContainText(
    'The ferry waits for the tide.',
  );
  await tapButton(page, t('back'));

  await tapButton(page, t('podcasts:remove.action'));
  await tapButton(page, t('podcasts:remove.confirm'));
  await expect(page.getByText(t('podcasts:empty.title'))).toBeVisible();
  await tapButton(page, t('back'));
  await page
    .getByTestId('import-screen')
    .getByRole('button', {name: t('close')})
    .tap();
  await expect(page.getByTestId('source-row')).toHaveCount(1);
  await expect(
    getSourceRow(page, 'Ferry').getByTestId('source-cover'),
  ).toBeVisible();
});

test('a refresh that fails offline runs when the connection returns', async ({
  page,
  t,
}) => {
  await submitFeedLink(page, t, host.feedUrl);
  await expect(getEpisodeRow(page, 'Ferry')).toBeVisible();
  await goOffline(page);
  await tapButton(page, t('podcasts:refresh'));
  await expect(page.getByText(t('podcasts:offline'))).toBeVisible();
  host.publishFeed(
    [buildItem({title: 'Spring Tides', day: 31}), ...ITEMS],
    CHANNEL_XML,
  );
  await goOnline(page);
  await expect(getEpisodeRow(page, 'Spring Tides')).toBeVisible();
});

test('a list of 2,000 episodes renders few rows and is searched in full', async ({
  page,
  t,
}) => {
  const newerItems = Array.from({length: 1995}, (_, index) =>
    buildItem({day: 40 + index}),
  );
  host.publishFeed([...newerItems, ...ITEMS], CHANNEL_XML);
  await submitFeedLink(page, t, host.feedUrl);
  await expect(getEpisodeRow(page, 'Episode 2034')).toBeVisible();
  expect(await page.getByTestId('episode-row').count()).toBeLessThan(40);
  await page.getByTestId('episode-search').pressSequentially('knots');
  await expect(page.getByTestId('episode-row')).toHaveText([
    /Knots for Beginners/,
  ]);
});
