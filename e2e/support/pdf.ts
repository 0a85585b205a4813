import {expect, type Page} from '@playwright/test';

import {pickFile} from './device';
import type {Translate} from './fixtures';
import {getSourceRow} from './import';

/** Picks a PDF, from the Library and back to it, without waiting for its text. */
export async function submitPdf(
  page: Page,
  t: Translate,
  title: string,
  content: Uint8Array | string,
) {
  await page.getByTestId('import-button').tap();
  await pickFile(page.getByText(t('import:formats.pdf.description')), {
    name: `${title}.pdf`,
    content,
  });
  await expect(page.getByTestId('import-screen')).toBeHidden();
}

export function openPdf(page: Page, title: string) {
  return getSourceRow(page, title).getByTestId('source-title').tap();
}

/** Waits until that page of the file is drawn. */
export async function expectPdfPage(page: Page, pageNumber: number) {
  await expect(page.getByTestId(`pdf-page-${pageNumber}`)).toBeVisible();
  await expect(page.getByTestId('pdf-page-number')).toContainText(
    `${pageNumber} /`,
  );
}

export async function submitPassword(
  page: Page,
  t: Translate,
  password: string,
) {
  await page.getByTestId('pdf-password-input').fill(password);
  await page.getByRole('button', {name: t('pdf:password.submit')}).tap();
}
