import {startWebSite} from '@dev/testing/webSite';

import {expect, goOffline, goOnline, signIn, test} from '../support';
import {buildScanPdf, buildVoyagePdf, DAMAGED_PDF} from '../support/documents';
import {
  expectPdfPage,
  openPdf,
  submitPassword,
  submitPdf,
} from '../support/pdf';
import {tapButton} from '../support/phrases';
import {waitForReader} from '../support/reader';

const TITLE = 'A Short Voyage to the Outer Islands';

test('pdf', async ({page, email, t, captureScreenshot}) => {
  await signIn(page, email);
  await goOffline(page);
  await submitPdf(page, t, 'Broken', DAMAGED_PDF);
  await openPdf(page, 'Broken');
  await expect(page.getByText(t('pdf:unreadable.title'))).toBeVisible();
  await captureScreenshot('pdf-unreadable');
  await tapButton(page, t('back'));

  await submitPdf(page, t, TITLE, await buildVoyagePdf('tide'));
  await openPdf(page, TITLE);
  await submitPassword(page, t, 'wave');
  await expect(page.getByText(t('pdf:password.incorrect'))).toBeVisible();
  await captureScreenshot('pdf-password');
  await submitPassword(page, t, 'tide');
  await expectPdfPage(page, 1);
  await captureScreenshot('pdf-offline');

  await goOnline(page);
  await expect(page.getByTestId('pdf-view-text')).toBeVisible();
  await captureScreenshot('pdf-pages');
  await tapButton(page, t('reader:contents.title'));
  await expect(page.getByText('Arrival')).toBeVisible();
  await captureScreenshot('pdf-contents');
  await page.getByText('Arrival').tap();
  await page.getByTestId('pdf-view-text').tap();
  await waitForReader(page);
  await captureScreenshot('pdf-text');
  await tapButton(page, t('back'));

  await expect(page.getByText(t('pdf:refusal.title'))).toBeVisible();
  await captureScreenshot('pdf-refused');
  await tapButton(page, t('pdf:refusal.confirm'));
  await submitPdf(page, t, 'Scan', await buildScanPdf());
  await openPdf(page, 'Scan');
  await expect(page.getByText(t('pdf:missingText.scan'))).toBeVisible();
  await expectPdfPage(page, 1);
  await captureScreenshot('pdf-scan');
});

test('link', async ({page, email, t, captureScreenshot}) => {
  const site = await startWebSite({
    '/voyage.pdf': (_request, response) =>
      response
        .writeHead(200, {'Content-Length': 5 * 1024 ** 2})
        .write(Buffer.alloc(2 * 1024 ** 2)),
  });
  await signIn(page, email);
  await page.getByTestId('import-button').tap();
  await page.getByText(t('import:formats.paste.description')).tap();
  await page.getByTestId('text-input').fill(`${TITLE}\n${site.url}/voyage.pdf`);
  await captureScreenshot('link-found');
  await page.getByTestId('submit-text-button').tap();
  await expect(page.getByTestId('link-card')).toContainText('2.0 MB');
  await captureScreenshot('link-downloading');
  await tapButton(page, t('cancel'));

  await page.getByTestId('text-input').fill(`${site.url}/missing`);
  await page.getByTestId('submit-text-button').tap();
  await expect(page.getByText(t('import:link.errors.notFound'))).toBeVisible();
  await captureScreenshot('link-failed');
  site.close();
});
