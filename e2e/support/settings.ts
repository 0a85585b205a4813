import {expect, type Page} from '@playwright/test';

import type {Translate} from './fixtures';
import {tapButton} from './phrases';

/** Goes from the Library to Settings. */
export async function openSettings(page: Page) {
  await page.getByTestId('settings-button').tap();
  await expect(page.getByTestId('settings-screen')).toBeVisible();
}

export function getSettingRow(page: Page, t: Translate, name: string) {
  return page.getByRole('button', {name: t(`settings:${name}.label`)});
}

export async function selectSetting(
  page: Page,
  t: Translate,
  name: string,
  value: string,
) {
  await getSettingRow(page, t, name).tap();
  await page.getByRole('radio', {name: t(`settings:${name}.${value}`)}).tap();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function submitDailyLimit(page: Page, t: Translate, text: string) {
  await getSettingRow(page, t, 'dailyNewLimit').tap();
  await page.getByTestId('daily-limit-input').fill(text);
  await tapButton(page, t('save'));
}
