import {expect, signIn, test} from '../support';
import {getSourceRow, importText} from '../support/import';
import {closeLookup} from '../support/lookup';
import {tapButton} from '../support/phrases';
import {getMarkedTexts, tapWord, waitForReader} from '../support/reader';
import {SAMPLE_TEXT, SAMPLE_TITLE} from '../support/sampleText';
import {getSettingRow, openSettings} from '../support/settings';
import {submitSignInCode} from '../support/signIn';

test('the level is asked once, follows the account and re-ranks a Source', async ({
  page,
  email,
  t,
  openDevice,
}) => {
  await submitSignInCode(page, email);
  await page.getByRole('radio', {name: t('settings:level.names.gre')}).tap();
  await tapButton(page, t('settings:level.confirm'));
  await importText(page, t, {text: 'She was meticulous about her work.'});

  const otherPage = await openDevice();
  await submitSignInCode(otherPage, email);
  await expect(getSourceRow(otherPage)).toContainText(
    t('library:source.noPhrases'),
  );
  await openSettings(otherPage);
  const levelRow = getSettingRow(otherPage, t, 'level');
  await expect(levelRow).toContainText(t('settings:level.names.gre'));
  await levelRow.tap();
  await otherPage
    .getByRole('radio', {name: t('settings:level.names.cet4')})
    .tap();
  await expect(levelRow).toContainText(t('settings:level.names.cet4'));
  await tapButton(otherPage, t('back'));
  await otherPage.getByTestId('phrase-count').tap();
  await expect(otherPage.getByTestId('suggested-phrase-row')).toContainText(
    'meticulous',
  );
});

test('known Phrases lose their marks, and the other marks can be hidden', async ({
  page,
  email,
  t,
}) => {
  const listUnderlinedTexts = () => getMarkedTexts(page, 'suggested');
  await signIn(page, email);
  await importText(page, t, {title: SAMPLE_TITLE, text: SAMPLE_TEXT});
  await page.getByTestId('phrase-count').tap();
  await tapButton(page, t('sourceDetail:showMore'));
  await tapButton(page, t('sourceDetail:markKnown', {lemma: 'come across'}));
  await page.getByTestId('continue-button').tap();
  await waitForReader(page);
  await expect.poll(listUnderlinedTexts).toContain('skeptical');
  expect(await listUnderlinedTexts()).not.toContain('came across');

  await tapWord(page, 'skeptical');
  await expect(page.getByTestId('entry-tags')).toContainText(
    t('lookup:examTag.toefl'),
  );
  await closeLookup(page);

  await tapWord(page, 'came');
  await page.getByTestId('known-toggle').tap();
  await closeLookup(page);
  await expect.poll(listUnderlinedTexts).toContain('came across');

  await tapButton(page, t('reader:textSettings.title'));
  await page.getByRole('switch', {name: t('showMarks')}).tap();
  await expect.poll(listUnderlinedTexts).toEqual([]);
});
