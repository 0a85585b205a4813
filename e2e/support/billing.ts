import {expect, type Page} from '@playwright/test';

import {pickFile} from './device';
import type {Translate} from './fixtures';

export function setStoreBehavior(page: Page, behavior: string) {
  return page.evaluate(`platform.storeClient.setBehavior('${behavior}')`);
}

/** Goes from the Library to Import, and picks one text file for each title. */
export async function pickTexts(page: Page, t: Translate, titles: string[]) {
  await page.getByTestId('import-button').tap();
  await pickFile(
    page.getByText(t('import:formats.textFile.title')),
    ...titles.map(title => ({
      name: `${title}.txt`,
      content: `${title} came up again, and nobody gave up.`,
    })),
  );
}

export async function closePaywall(page: Page, t: Translate) {
  const paywall = page.getByTestId('paywall-screen');
  await paywall.getByRole('button', {name: t('close')}).tap();
  await expect(paywall).toBeHidden();
}
