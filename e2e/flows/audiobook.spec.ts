import {expect, signIn, test} from '../support';
import {
  FIRST_SENTENCE,
  LAST_SENTENCE,
  openAudiobook,
  SECOND_SENTENCE,
  waitForMediaState,
  waitForSpokenSentence,
} from '../support/audiobook';
import {closeLookup} from '../support/lookup';
import {tapButton} from '../support/phrases';
import {getVisibleText, openSource, tapWord, turnPage} from '../support/reader';
import {
  openReviewTab,
  saveWord,
  showAnswer,
  startReview,
  submitGrade,
} from '../support/review';

test.beforeEach(async ({page, email, t}) => {
  await signIn(page, email);
  await openAudiobook(page, t);
  await tapButton(page, t('playback:play'));
  await tapButton(page, t('playback:audiobook.goToAudio'));
  await waitForSpokenSentence(page, FIRST_SENTENCE);
  await waitForMediaState(page, {fileName: 'chapter2.wav', isPlaying: true});
});

test('an audiobook plays across pages, chapters and files', async ({
  page,
  t,
}) => {
  await page.getByTestId('speed-button').tap();
  await page.getByRole('radio', {name: '1.5×'}).tap();
  await waitForMediaState(page, {rate: 1.5});

  await tapWord(page, 'town');
  await waitForMediaState(page, {isPlaying: false});
  await closeLookup(page);
  await waitForMediaState(page, {isPlaying: true});

  await turnPage(page, 'next');
  await tapButton(page, t('playback:audiobook.returnToNarration'));
  await waitForSpokenSentence(page, FIRST_SENTENCE);

  await tapButton(page, t('playback:nextSentence'));
  await waitForSpokenSentence(page, SECOND_SENTENCE);
  await tapButton(page, t('playback:nextSentence'));
  await waitForSpokenSentence(page, LAST_SENTENCE);
  await waitForMediaState(page, {
    fileName: 'chapter4.wav',
    isPlaying: true,
    rate: 1.5,
  });

  await tapButton(page, t('back'));
  await expect(page.locator('video')).toHaveCount(0);
  await openSource(page);
  await expect.poll(() => getVisibleText(page)).toContain(LAST_SENTENCE);
});

test('a card from an audiobook plays its clip', async ({page, t}) => {
  await saveWord(page, 'town');
  await tapButton(page, t('back'));
  await openReviewTab(page, t);
  await startReview(page);
  await showAnswer(page);

  await page.getByTestId('clip-button').tap();
  await waitForMediaState(page, {fileName: 'chapter2.wav', isPlaying: true});

  await submitGrade(page, 'easy');
  await expect(page.locator('video')).toHaveCount(0);
});
