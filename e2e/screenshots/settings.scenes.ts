import {expect, goOffline, pressAndroidBack, signIn, test} from '../support';
import {tapButton} from '../support/phrases';
import {
  getSettingRow,
  openSettings,
  submitDailyLimit,
} from '../support/settings';

test('settings', async ({page, email, t, captureScreenshot}) => {
  async function captureOverlay(name: string) {
    await expect(
      page.getByRole('dialog').getByRole('heading').first(),
    ).toBeInViewport();
    await captureScreenshot(name);
    await pressAndroidBack(page);
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await signIn(page, email);
  await openSettings(page);
  await expect(page.getByTestId('dictionaries-row')).toContainText(
    t('dictionaries:core.label'),
  );
  await captureScreenshot('settings');

  await getSettingRow(page, t, 'voice').tap();
  await captureOverlay('settings-voice');
  await submitDailyLimit(page, t, '500');
  await captureOverlay('settings-daily-limit-invalid');
  await page.getByTestId('sync-row').tap();
  await captureOverlay('settings-sync');

  await goOffline(page);
  await page.getByTestId('sync-row').tap();
  await captureOverlay('settings-sync-offline');
});

test('settings of a guest', async ({page, email, t, captureScreenshot}) => {
  await page.getByTestId('email-input').fill(email);
  await goOffline(page);
  await page.getByTestId('request-code-button').tap();
  await tapButton(page, t('auth:continueOffline'));
  await openSettings(page);
  await captureScreenshot('settings-guest');

  await page.getByTestId('dictionaries-row').tap();
  await captureScreenshot('dictionaries-guest');
  await page.getByTestId('core-dictionary-row').tap();
  await expect(page.getByText('ECDICT')).toBeInViewport();
  await captureScreenshot('dictionaries-built-in-offline');
});
