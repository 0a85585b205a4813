import {expect, signIn, test} from '../support';
import {tapButton} from '../support/phrases';
import {
  ENGLISH_SUBTITLES,
  fillReplacement,
  openReplaceScreen,
  openSentenceEditor,
  openSubtitlesScreen,
  pickSubtitles,
} from '../support/transcripts';

test.beforeEach(async ({page, email, t}) => {
  await signIn(page, email);
  await openSubtitlesScreen(page, t);
  await pickSubtitles(page, ENGLISH_SUBTITLES);
  await page.getByTestId('subtitles-done-button').tap();
});

test('the Player shows a replacement, and not one that was undone', async ({
  page,
  t,
}) => {
  await openReplaceScreen(page, t);
  await fillReplacement(page, 'Al', 'Alice');
  await tapButton(page, t('transcript:replace.submit', {count: 4}));
  await expect(page.getByTestId('search-text-input')).toBeEmpty();
  await fillReplacement(page, 'back', 'drop');
  await tapButton(page, t('transcript:replace.submit', {count: 1}));
  await expect(page.getByTestId('search-text-input')).toBeEmpty();
  await tapButton(page, t('transcript:replace.undo'));
  await tapButton(page, t('back'));

  await expect(page.getByTestId('transcript')).toContainText(
    'Alice also said Alice would back out.',
  );
});

test('the Player shows an edited sentence', async ({page, t}) => {
  await openSentenceEditor(page, t);
  await page.getByTestId('sentence-text-input').fill('Nobody would back out.');
  await page.getByTestId('save-sentence-button').tap();

  await expect(page.getByTestId('edit-sentence-screen')).toBeHidden();
  await expect(page.getByTestId('transcript')).toContainText(
    'Nobody would back out.',
  );
});
