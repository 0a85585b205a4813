import {expect, signIn, test} from '../support';
import {
  EXPORT_FONT_URL,
  exportFile,
  tapSelectionAction,
} from '../support/export';
import {importText} from '../support/import';
import {openPhrasesTab, tapButton} from '../support/phrases';
import {SAMPLE_TEXT, SAMPLE_TITLE} from '../support/sampleText';
import {openSettings} from '../support/settings';

test('selection and export of a member', async ({
  page,
  t,
  email,
  captureScreenshot,
}) => {
  await signIn(page, `member-${email}`);
  await importText(page, t, {title: `${SAMPLE_TITLE} 🌊`, text: SAMPLE_TEXT});
  await openPhrasesTab(page, t);
  await captureScreenshot('export-phrases-tab');
  await tapButton(page, t('phrases:selection.start'));
  for (const index of [0, 1, 3]) {
    await page.getByRole('checkbox').nth(index).tap();
  }
  await captureScreenshot('export-selection');
  await tapSelectionAction(page, t, 'delete');
  await captureScreenshot('export-selection-delete');
  await tapButton(page, t('common:cancel'));

  await tapSelectionAction(page, t, 'export');
  await captureScreenshot('export-form');
  await page.getByTestId('export-scope-row').tap();
  await captureScreenshot('export-scope');
  await page.getByRole('radio', {name: t('export:scope.all')}).tap();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.context().route(EXPORT_FONT_URL, () => undefined);
  await page.getByTestId('export-button').tap();
  await captureScreenshot('export-progress');
  await tapButton(page, t('common:cancel'));
  await page
    .context()
    .route(EXPORT_FONT_URL, route => route.fulfill({body: ''}));
  await page.getByTestId('export-button').tap();
  await expect(page.getByText(t('export:failed'))).toBeVisible();
  await captureScreenshot('export-failed');

  await page.context().unroute(EXPORT_FONT_URL);
  await exportFile(page);
  await captureScreenshot('export-result');
});

test('export without a membership', async ({
  page,
  t,
  email,
  captureScreenshot,
}) => {
  await signIn(page, email);
  await openSettings(page);
  await page.getByTestId('export-row').tap();
  await expect(page.getByText(t('export:empty.title'))).toBeVisible();
  await captureScreenshot('export-empty');
  await tapButton(page, t('common:back'));
  await tapButton(page, t('common:back'));

  await importText(page, t, {title: SAMPLE_TITLE, text: SAMPLE_TEXT});
  await openPhrasesTab(page, t);
  await tapButton(page, t('export:title'));
  await page.getByTestId('export-format-selfTest').tap();
  await captureScreenshot('export-locked');
});
