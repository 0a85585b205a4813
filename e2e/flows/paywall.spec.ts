import {expect, goOffline, goOnline, signIn, test} from '../support';
import {closePaywall, pickTexts, setStoreBehavior} from '../support/billing';
import {getSourceRow} from '../support/import';
import {tapButton} from '../support/phrases';
import {
  getEpisodeRow,
  openPodcastList,
  startPodcastHost,
  submitFeedLink,
} from '../support/podcasts';
import {submitSignInCode} from '../support/signIn';

const FREE_TITLES = ['Tides', 'Ferries', 'Harbors'];

test('a fourth import opens the Paywall, and proceeds after the purchase', async ({
  page,
  t,
  email,
}) => {
  await signIn(page, email);
  await pickTexts(page, t, [...FREE_TITLES, 'Anchors', 'Sails']);
  await expect(page.getByTestId('paywall-reason')).toHaveText(
    t('billing:reasons.sourceLimit', {count: 3, title: 'Anchors'}),
  );

  await page.getByTestId('purchase-button').tap();

  await expect(page.getByTestId('library-screen')).toBeVisible();
  await expect(page.getByTestId('source-status-ready')).toHaveCount(5);
});

test('a cancelled, a failed and a timed-out purchase leave Network locked', async ({
  page,
  t,
  email,
}) => {
  async function startPurchase(behavior: string) {
    await setStoreBehavior(page, behavior);
    await page.getByTestId('purchase-button').tap();
  }
  const getNotice = (status: string) =>
    page.getByText(t(`billing:status.${status}`, {store: 'App Store'}));
  await signIn(page, email);
  await page.getByRole('tab', {name: t('tabs.Network')}).tap();
  await page.getByTestId('unlock-network-button').tap();

  await startPurchase('cancel');
  await expect(getNotice('cancelled')).toBeVisible();

  await startPurchase('fail');
  await expect(getNotice('storeFailed')).toBeVisible();

  await page.clock.install();
  const paymentSheet = page.evaluate(`new Promise(resolve => {
    const {requestPurchase} = platform.storeClient;
    platform.storeClient.requestPurchase = (...order) => {
      resolve();
      return requestPurchase(...order);
    };
  })`);
  await startPurchase('timeOut');
  await paymentSheet;
  await page.clock.fastForward('02:00');
  await expect(getNotice('timeout')).toBeVisible();

  await closePaywall(page, t);
  await expect(page.getByTestId('network-locked')).toBeVisible();
});

test('a guest signs in from the Paywall, and the typed text is imported', async ({
  page,
  t,
  email,
}) => {
  await page.getByTestId('email-input').fill(email);
  await goOffline(page);
  await page.getByTestId('request-code-button').tap();
  await tapButton(page, t('auth:continueOffline'));
  await pickTexts(page, t, FREE_TITLES);
  await page.getByTestId('import-button').tap();
  await page.getByText(t('import:formats.paste.description')).tap();
  await page.getByTestId('title-input').fill('Logbook');
  await page.getByTestId('text-input').fill('We set off before dawn.');
  await page.getByTestId('submit-text-button').tap();
  await goOnline(page);

  await tapButton(page, t('billing:signIn'));
  await submitSignInCode(page, email);
  await page.getByTestId('skip-level-button').tap();
  await page.getByTestId('purchase-button').tap();

  await expect(
    getSourceRow(page, 'Logbook').getByTestId('source-status-ready'),
  ).toBeVisible();
  await expect(page.getByTestId('source-row')).toHaveCount(4);
});

test('an episode over the limit plays after the purchase', async ({
  page,
  t,
  email,
}) => {
  const host = await startPodcastHost();
  try {
    await signIn(page, email);
    await pickTexts(page, t, FREE_TITLES);
    await openPodcastList(page, t);
    await page.getByTestId('add-podcast-button').tap();
    await submitFeedLink(page, t, `${host.url}/show`);
    await getEpisodeRow(page, 'Ferry').tap();
    await page
      .getByTestId('episode-sheet')
      .getByRole('button', {name: t('podcasts:episode.play')})
      .tap();

    await page.getByTestId('purchase-button').tap();

    await expect(page.getByTestId('player-screen')).toContainText(
      'The ferry waits for the tide.',
    );
  } finally {
    await host.close();
  }
});
