import {expect, goOffline, test} from '../support';
import {getSourceRow, importText, submitText} from '../support/import';
import {closeLookup} from '../support/lookup';
import {openWordDetail, tapButton} from '../support/phrases';
import {tapWord, waitForReader} from '../support/reader';
import {SAMPLE_TEXT, SAMPLE_TITLE} from '../support/sampleText';
import {submitSignInCode} from '../support/signIn';

test('the level question, Source detail and known Phrases', async ({
  page,
  email,
  t,
  captureScreenshot,
}) => {
  await submitSignInCode(page, email);
  await expect(page.getByTestId('level-question-screen')).toBeVisible();
  await captureScreenshot('level-question');
  await tapButton(page, t('settings:level.confirm'));

  await importText(page, t, {text: 'We could not make ends meet.'});
  await page.getByTestId('phrase-count').tap();
  await page.getByTestId('add-top-button').tap();
  await expect(page.getByTestId('add-top-button')).toBeHidden();
  await captureScreenshot('source-detail-done');
  await tapButton(page, t('back'));

  await importText(page, t, {title: SAMPLE_TITLE, text: SAMPLE_TEXT});
  await getSourceRow(page, SAMPLE_TITLE).getByTestId('phrase-count').tap();
  await expect(page.getByTestId('stat-recurring')).toHaveText('1');
  await expect(page.getByTestId('snackbar')).toBeHidden();
  await captureScreenshot('source-detail');
  await page.getByTestId('saved-phrase-row').scrollIntoViewIfNeeded();
  await captureScreenshot('source-detail-recurring');

  await page.getByTestId('continue-button').tap();
  await waitForReader(page);
  await tapWord(page, 'bakery');
  await expect(page.getByTestId('definition')).toBeVisible();
  await captureScreenshot('level-lookup');
  await closeLookup(page);
  await tapWord(page, 'came');
  await page.getByTestId('known-toggle').tap();
  await closeLookup(page);
  await tapButton(page, t('back'));
  await tapButton(page, t('sourceDetail:viewAll'));
  await tapButton(page, t('phrases:filter.known'));
  await captureScreenshot('level-known-phrases');
  await openWordDetail(page, 'come across');
  await captureScreenshot('level-known-detail');
  await tapButton(page, t('back'));

  await goOffline(page);
  await page.getByRole('tab', {name: t('tabs.Library')}).tap();
  await submitText(page, t, {title: 'Offline', text: 'The ferry set off.'});
  await getSourceRow(page, 'Offline')
    .getByRole('button', {name: t('library:source.menu')})
    .tap();
  await tapButton(page, t('library:source.viewDetail'));
  await expect(page.getByTestId('continue-button')).toBeVisible();
  await captureScreenshot('source-detail-offline');
});
