import {expect, signIn, test} from '../support';
import {
  FIRST_SENTENCE,
  openAudiobook,
  waitForSpokenSentence,
} from '../support/audiobook';
import {tapButton} from '../support/phrases';
import {turnPage} from '../support/reader';
import {
  openReviewTab,
  saveWord,
  showAnswer,
  startReview,
} from '../support/review';

test('audiobook', async ({page, email, t, captureScreenshot}) => {
  await signIn(page, email);
  await openAudiobook(page, t);
  await tapButton(page, t('playback:play'));
  await expect(
    page.getByText(t('playback:audiobook.noAudioHere')),
  ).toBeVisible();
  await captureScreenshot('audiobook-no-audio');

  await turnPage(page, 'next');
  await saveWord(page, 'town');
  await expect(page.getByText(t('playback:audiobook.goToAudio'))).toBeHidden();
  await page.getByTestId('speed-button').tap();
  await expect(page.getByRole('radio', {name: '2×'})).toBeInViewport();
  await captureScreenshot('audiobook-speed');
  await page.getByRole('radio', {name: '1.25×'}).tap();

  await tapButton(page, t('playback:play'));
  await waitForSpokenSentence(page, FIRST_SENTENCE);
  await captureScreenshot('audiobook-playing');

  await turnPage(page, 'next');
  await expect(
    page.getByText(t('playback:audiobook.playFromPage')),
  ).toBeVisible();
  await captureScreenshot('audiobook-other-page');

  await tapButton(page, t('back'));
  await openReviewTab(page, t);
  await startReview(page);
  await showAnswer(page);
  await expect(page.getByTestId('clip-button')).toBeVisible();
  await captureScreenshot('review-clip');

  await page.getByTestId('clip-button').tap();
  await page.locator('video').dispatchEvent('error', {bubbles: false});
  await expect(page.getByText(t('review:clip.unavailable'))).toBeVisible();
  await captureScreenshot('review-clip-unavailable');
});
