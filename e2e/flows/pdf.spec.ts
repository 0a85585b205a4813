import {
  expect,
  goOffline,
  goOnline,
  performSwipe,
  signIn,
  test,
} from '../support';
import {buildScanPdf, buildVoyagePdf, DAMAGED_PDF} from '../support/documents';
import {importFile} from '../support/import';
import {
  expectPdfPage,
  openPdf,
  submitPassword,
  submitPdf,
} from '../support/pdf';
import {tapButton} from '../support/phrases';
import {
  getMarkedTexts,
  getVisibleText,
  openSource,
  waitForReader,
} from '../support/reader';
import {
  openReviewTab,
  saveWord,
  showAnswer,
  startReview,
} from '../support/review';

test('a word saved from page 3 leads from its card back to that page', async ({
  page,
  email,
  t,
}) => {
  await signIn(page, email);
  await importFile(page, t, {
    name: 'Voyage.pdf',
    content: await buildVoyagePdf(),
  });
  await openSource(page);

  await test.step('find page 3 in the original and save a word of its text', async () => {
    await page.getByTestId('pdf-view-pages').tap();
    await expectPdfPage(page, 1);
    await tapButton(page, t('reader:contents.title'));
    await page.getByText('Arrival').tap();
    await expectPdfPage(page, 3);
    await page.getByTestId('pdf-view-text').tap();
    await saveWord(page, 'harbor');
    await tapButton(page, t('back'));
  });

  await openReviewTab(page, t);
  await startReview(page);
  await showAnswer(page);
  await expect(page.getByTestId('card-back')).toContainText(
    'The harbor was calm.',
  );
  await page
    .getByTestId('source-link')
    .getByText(t('pdf:page', {page: 3}))
    .tap();
  await waitForReader(page);
  await expect
    .poll(() => getMarkedTexts(page, 'highlight'))
    .toEqual(['The harbor was calm.']);
  await page.getByTestId('pdf-view-pages').tap();
  await expectPdfPage(page, 3);
});

test('a password entered once offline opens the pages, and later the text', async ({
  page,
  email,
  t,
}) => {
  await signIn(page, email);
  await goOffline(page);
  await submitPdf(page, t, 'Voyage', await buildVoyagePdf('tide'));
  await openPdf(page, 'Voyage');
  await submitPassword(page, t, 'wave');
  await expect(page.getByText(t('pdf:password.incorrect'))).toBeVisible();
  await submitPassword(page, t, 'tide');
  await expectPdfPage(page, 1);
  await performSwipe(page.getByTestId('pdf-pages'), 'left', 250);
  await expectPdfPage(page, 2);

  await page.getByRole('button', {name: t('back')}).tap();
  await openPdf(page, 'Voyage');
  await expectPdfPage(page, 2);
  await goOnline(page);
  await page.getByTestId('pdf-view-text').tap();
  await waitForReader(page);
  expect(await getVisibleText(page)).toContain('By noon');
});

test('a damaged PDF is refused, and a scan opens as pages', async ({
  page,
  email,
  t,
}) => {
  await signIn(page, email);
  await submitPdf(page, t, 'Broken', DAMAGED_PDF);
  await expect(
    page.getByText(t('pdf:refusal.damaged', {title: 'Broken'})),
  ).toBeVisible();
  await tapButton(page, t('pdf:refusal.confirm'));
  await expect(page.getByText(t('library:empty.title'))).toBeVisible();

  await submitPdf(page, t, 'Scan', await buildScanPdf());
  await openPdf(page, 'Scan');
  await expect(page.getByText(t('pdf:missingText.scan'))).toBeVisible();
  await page.getByRole('slider').tap();
  await expectPdfPage(page, 2);
});
