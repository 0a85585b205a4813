import {expect, signIn, test} from '../support';
import {tapButton} from '../support/phrases';
import {
  CHINESE_SUBTITLES,
  ENGLISH_SUBTITLES,
  fillReplacement,
  openReplaceScreen,
  openSentenceEditor,
  openSubtitlesScreen,
  pickSubtitles,
} from '../support/transcripts';

test('transcript editing', async ({page, email, t, captureScreenshot}) => {
  async function captureWithText(name: string, text: string) {
    await expect(page.getByText(text)).toBeVisible();
    await captureScreenshot(name);
  }

  await signIn(page, email);
  await openSubtitlesScreen(page, t);
  await captureScreenshot('subtitles-empty');
  await pickSubtitles(page, CHINESE_SUBTITLES);
  await captureWithText('subtitles-refused', t('import:errors.chineseOnly'));
  await pickSubtitles(page, ENGLISH_SUBTITLES);
  await captureWithText(
    'subtitles-attached',
    t('transcript:subtitles.transcript.done'),
  );
  await pickSubtitles(page, ENGLISH_SUBTITLES);
  await captureWithText(
    'subtitles-confirm',
    t('transcript:subtitles.transcript.title'),
  );
  await tapButton(page, t('cancel'));
  await pickSubtitles(page, CHINESE_SUBTITLES);
  await tapButton(page, t('transcript:subtitles.translation.confirm'));
  await captureWithText(
    'subtitles-translated',
    t('transcript:subtitles.translation.done'),
  );
  await page.getByTestId('subtitles-done-button').tap();

  await openReplaceScreen(page, t);
  await captureWithText(
    'replace-words-empty',
    t('transcript:states.noSearchText.title'),
  );
  await fillReplacement(page, 'ferr', '');
  await captureWithText(
    'replace-words-no-match',
    t('transcript:states.noMatch.title'),
  );
  await fillReplacement(page, 'Al', 'Alice');
  await expect(page.getByTestId('replace-words-button')).toBeEnabled();
  await captureScreenshot('replace-words-preview');
  await page.getByTestId('replace-words-button').tap();
  await captureWithText('replace-words-done', t('transcript:replace.undo'));
  await tapButton(page, t('back'));

  await openSentenceEditor(page, t);
  await captureScreenshot('edit-sentence');
  await page.getByTestId('sentence-text-input').clear();
  await page.getByTestId('save-sentence-button').tap();
  await captureWithText('edit-sentence-invalid', t('transcript:edit.required'));
});
