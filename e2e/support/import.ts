import {expect, type Page} from '@playwright/test';

import {pickFile} from './device';
import type {Translate} from './fixtures';

interface PastedText {
  title?: string;
  text: string;
}

/** Returns the Library's row with `title`, or else its first row. */
export function getSourceRow(page: Page, title?: string) {
  return page.getByTestId('source-row').filter({hasText: title}).first();
}

/** Pastes `text`, from the Library and back to it, without waiting for extraction. */
export async function submitText(
  page: Page,
  t: Translate,
  {title = '', text}: PastedText,
) {
  await page.getByTestId('import-button').tap();
  await page
    .getByTestId('import-screen')
    .getByText(t('import:formats.paste.title'), {exact: true})
    .tap();
  await page.getByTestId('title-input').fill(title);
  await page.getByTestId('text-input').fill(text);
  await page.getByTestId('submit-text-button').tap();
  await expect(page.getByTestId('paste-text-screen')).toBeHidden();
}

/** Like `submitText`, and waits until every Source in view is ready. */
export async function importText(
  page: Page,
  t: Translate,
  pastedText: PastedText,
) {
  const rowCount = await page.getByTestId('source-row').count();
  await submitText(page, t, pastedText);
  await expect(
    page.getByTestId('source-status-ready').nth(rowCount),
  ).toBeVisible();
}

/** Picks `file`, from the Library and back to it, and waits until every Source in view is ready. */
export async function importFile(
  page: Page,
  t: Translate,
  file: Parameters<typeof pickFile>[1],
) {
  const rowCount = await page.getByTestId('source-row').count();
  await page.getByTestId('import-button').tap();
  await pickFile(page.getByText(t('import:formats.textFile.title')), file);
  await expect(
    page.getByTestId('source-status-ready').nth(rowCount),
  ).toBeVisible();
}
