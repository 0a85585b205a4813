import type {Page} from '@playwright/test';

import type {Translate} from './fixtures';
import {tapButton} from './phrases';
import {openSettings} from './settings';

/** Answers the preview's stand-in for the provider's sheet. */
export async function signInWithProvider(
  page: Page,
  provider: 'apple' | 'google',
  email: string,
) {
  page.once('dialog', dialog => dialog.accept(email));
  await page.getByTestId(`${provider}-button`).tap();
}

/** Goes from the Library to the Account screen. */
export async function openAccount(page: Page) {
  await openSettings(page);
  await page.getByTestId('account-row').tap();
}

export async function confirmDeletion(page: Page, t: Translate) {
  await page.getByTestId('delete-account-button').tap();
  await tapButton(page, t('settings:deletion.confirm'));
}
