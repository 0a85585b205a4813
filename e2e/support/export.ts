import type {Page} from '@playwright/test';

import type {Translate} from './fixtures';

/** Matches the request for a font that only PDF export reads. */
export const EXPORT_FONT_URL = /NotoSansSC-Common.*\.ttf$/;

export function tapSelectionAction(page: Page, t: Translate, action: string) {
  return page
    .getByTestId('selection-bar')
    .getByRole('button', {name: t(`phrases:selection.${action}.label`)})
    .tap();
}

/** Starts the export, and resolves with the download that stands in for the share sheet. */
export async function exportFile(page: Page) {
  const download = page.waitForEvent('download');
  await page.getByTestId('export-button').tap();
  return download;
}
