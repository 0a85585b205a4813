import {readFileSync} from 'node:fs';

import {expect, performLongPress, signIn, test} from '../support';
import {exportFile, tapSelectionAction} from '../support/export';
import {importText} from '../support/import';
import {openPhrasesTab, tapButton} from '../support/phrases';
import {SAMPLE_TEXT} from '../support/sampleText';

test.beforeEach(async ({page, t, email}) => {
  await signIn(page, `member-${email}`);
  await importText(page, t, {text: SAMPLE_TEXT});
  await openPhrasesTab(page, t);
  await performLongPress(page.getByTestId('phrase-text').first());
});

test('a member shares the selected Phrases as a PDF', async ({page, t}) => {
  await page.getByRole('checkbox', {checked: false}).first().tap();
  await tapSelectionAction(page, t, 'export');

  const download = await exportFile(page);

  expect(readFileSync(await download.path(), 'latin1')).toMatch(/^%PDF-/);
  await expect(page.getByTestId('export-result')).toContainText(
    t('phrases:total', {count: 2}),
  );
});

test('deleting all Phrases empties the list', async ({page, t}) => {
  await tapButton(page, t('phrases:selection.all'));
  await expect(page.getByRole('checkbox', {checked: false})).toHaveCount(0);
  await tapSelectionAction(page, t, 'delete');

  await page
    .getByRole('dialog')
    .getByRole('button', {name: t('phrases:selection.delete.confirm')})
    .tap();

  await expect(page.getByTestId('phrase-row')).toHaveCount(0);
  await expect(page.getByRole('tablist')).toBeVisible();
});
