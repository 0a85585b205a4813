import {expect, signIn, test} from '../support';
import {closePaywall, pickTexts, setStoreBehavior} from '../support/billing';
import {tapButton} from '../support/phrases';
import {openSettings} from '../support/settings';

test('the Paywall and the membership card', async ({
  page,
  t,
  email,
  captureScreenshot,
}) => {
  async function captureWithText(name: string, key: string) {
    const text = t(`billing:${key}`, {store: 'App Store'});
    await expect(page.getByText(text, {exact: true})).toBeVisible();
    await captureScreenshot(name);
  }
  const purchaseButton = page.getByTestId('purchase-button');

  await signIn(page, email);
  await pickTexts(page, t, ['Tides', 'Ferries', 'Harbors', 'Dracula', 'Sails']);
  await captureWithText('paywall', 'plans.year.title');
  await setStoreBehavior(page, 'fail');
  await page.getByTestId('plan-month').tap();
  await purchaseButton.tap();
  await captureWithText('paywall-failed', 'status.storeFailed');
  await closePaywall(page, t);
  await captureScreenshot('paywall-blocked-files');
  await tapButton(page, t('close'));

  await openSettings(page);
  await captureScreenshot('membership-free');
  await setStoreBehavior(page, 'unavailable');
  await page.getByTestId('membership-button').tap();
  await captureWithText('paywall-loading', 'plans.loading');
  await captureWithText('paywall-no-store', 'storeUnavailable.apple');
  await setStoreBehavior(page, 'pending');
  await tapButton(page, t('retry'));
  await purchaseButton.tap();
  await captureWithText('paywall-pending', 'status.pending');
  await page.evaluate('platform.storeClient.approvePendingPurchases()');
  await captureWithText('membership-active', 'card.renewing.title');

  await page.evaluate(`platform.storeClient.listTransactions().then(([{receipt}]) =>
    platform.storeClient.addTransaction({
      ...JSON.parse(receipt), purchasedAt: Date.now(), expiresAt: Date.now(),
    }))`);
  await page.reload();
  await openSettings(page);
  await captureWithText('membership-expired', 'card.expired.title');
});
