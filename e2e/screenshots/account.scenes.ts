import {expect, goOffline, goOnline, signIn, test} from '../support';
import {confirmDeletion} from '../support/account';
import {tapButton} from '../support/phrases';
import {
  getSettingRow,
  openSettings,
  submitDailyLimit,
} from '../support/settings';

test('the account and its deletion', async ({
  page,
  email,
  t,
  captureScreenshot,
}) => {
  await signIn(page, email);
  await openSettings(page);
  await page.getByTestId('membership-button').tap();
  await page.getByTestId('purchase-button').tap();
  await expect(page.getByTestId('paywall-screen')).toBeHidden();
  // Clears the purchase's snackbar.
  await page.reload();
  await openSettings(page);
  await goOffline(page);
  await submitDailyLimit(page, t, '35');
  await page.getByTestId('account-row').scrollIntoViewIfNeeded();
  await captureScreenshot('account-row');
  await page.getByTestId('account-row').tap();
  await captureScreenshot('account');

  await getSettingRow(page, t, 'signOut').tap();
  await expect(
    page.getByText(t('settings:signOut.unsentChanges', {count: 1})),
  ).toBeVisible();
  await captureScreenshot('account-sign-out');
  await tapButton(page, t('cancel'));

  await page.getByTestId('delete-account-row').tap();
  await page.getByTestId('delete-account-button').tap();
  await captureScreenshot('account-deletion-dialog');
  await tapButton(page, t('settings:deletion.confirm'));
  await expect(
    page.getByText(t('settings:deletion.unreachable')),
  ).toBeVisible();
  await captureScreenshot('account-deletion-offline');

  await goOnline(page);
  await confirmDeletion(page, t);
  await expect(page.getByText(t('auth:accountDeleted'))).toBeVisible();
  await captureScreenshot('account-deleted');
});
