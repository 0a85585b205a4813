import type {Page} from '@playwright/test';

import {
  expect,
  getUtterances,
  goOffline,
  goOnline,
  pressAndroidBack,
  signIn,
  test,
  type Translate,
} from '../support';
import {tapButton} from '../support/phrases';
import {
  getSettingRow,
  openSettings,
  selectSetting,
  submitDailyLimit,
} from '../support/settings';

async function runSync(page: Page, t: Translate) {
  const button = page.getByRole('button', {name: t('settings:sync.syncNow')});
  await page.getByTestId('sync-row').tap();
  await Promise.all([page.waitForResponse('**/api/sync'), button.tap()]);
  await expect(button).toBeEnabled();
  await pressAndroidBack(page);
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('a guest signs in from Settings and keeps a changed setting', async ({
  page,
  email,
  t,
}) => {
  await page.getByTestId('email-input').fill(email);
  await goOffline(page);
  await page.getByTestId('request-code-button').tap();
  await tapButton(page, t('auth:continueOffline'));
  await openSettings(page);
  await submitDailyLimit(page, t, '35');
  await goOnline(page);
  await page.getByTestId('sign-in-row').tap();
  await signIn(page, email);
  await openSettings(page);
  await runSync(page, t);
  await expect(page.getByText(email)).toBeVisible();
  await expect(getSettingRow(page, t, 'dailyNewLimit')).toContainText('35');
});

test.describe('when signed in', () => {
  test.beforeEach(async ({page, email}) => {
    await signIn(page, email);
    await openSettings(page);
  });

  test('study settings changed offline reach a second device', async ({
    page,
    email,
    t,
    openDevice,
  }) => {
    await goOffline(page);
    await selectSetting(page, t, 'explanationLang', 'en');
    await page.getByRole('switch', {name: t('settings:autoPronounce')}).tap();
    await selectSetting(page, t, 'voice', 'en-GB');
    await submitDailyLimit(page, t, '35');
    await goOnline(page);
    await runSync(page, t);

    const secondPage = await openDevice();
    await signIn(secondPage, email);
    await openSettings(secondPage);
    for (const device of [page, secondPage]) {
      const getRow = (name: string) => getSettingRow(device, t, name);
      await expect(getRow('explanationLang')).toContainText(
        t('settings:explanationLang.en'),
      );
      await expect(
        device.getByRole('switch', {name: t('settings:autoPronounce')}),
      ).toBeChecked();
      await expect(getRow('voice')).toContainText(t('settings:voice.en-GB'));
      await expect(getRow('dailyNewLimit')).toContainText('35');
    }
  });

  test('a sync does not revert a setting that is still unsent', async ({
    page,
    context,
    t,
  }) => {
    await context.route('**/api/me', route =>
      route.abort('internetdisconnected'),
    );
    await submitDailyLimit(page, t, '35');
    await runSync(page, t);
    await expect(getSettingRow(page, t, 'dailyNewLimit')).toContainText('35');
  });

  test('a preset replaces an invalid daily limit', async ({page, t}) => {
    await submitDailyLimit(page, t, '201');
    await expect(page.getByRole('alert')).toBeVisible();
    await tapButton(page, '50');
    await tapButton(page, t('save'));
    await expect(getSettingRow(page, t, 'dailyNewLimit')).toContainText('50');
  });

  test('choosing a voice speaks a sample in it', async ({page, t}) => {
    await selectSetting(page, t, 'voice', 'en-GB');
    await expect
      .poll(() => getUtterances(page))
      .toMatchObject([{voice: 'en-GB'}]);
  });

  test('the interface language applies at once and after a restart', async ({
    page,
    t,
  }) => {
    const isChinese = t('settings:title') === '设置';
    const heading = page.getByRole('heading', {
      name: isChinese ? 'Settings' : '设置',
    });
    await selectSetting(page, t, 'interfaceLanguage', isChinese ? 'en' : 'zh');
    await expect(heading).toBeVisible();
    await page.reload();
    await openSettings(page);
    await expect(heading).toBeVisible();
  });

  test('the dark theme applies at once', async ({page, t}) => {
    const settingsScreen = page.getByTestId('settings-screen');
    const lightColor = await settingsScreen.evaluate(
      element => getComputedStyle(element).backgroundColor,
    );
    await selectSetting(page, t, 'theme', 'dark');
    await expect(settingsScreen).not.toHaveCSS('background-color', lightColor);
  });

  test('signing out needs a confirmation', async ({page, t}) => {
    await page.getByTestId('account-row').tap();
    await getSettingRow(page, t, 'signOut').tap();
    await tapButton(page, t('cancel'));
    await getSettingRow(page, t, 'signOut').tap();
    await page
      .getByRole('dialog')
      .getByRole('button', {name: t('settings:signOut.label')})
      .tap();
    await expect(page.getByTestId('sign-in-screen')).toBeVisible();
  });
});
