import {expect, signIn, test} from '../support';
import {importText} from '../support/import';
import {tapButton} from '../support/phrases';
import {openSource, saveSentenceSnippet} from '../support/reader';
import {
  openReviewTab,
  saveWord,
  showAnswer,
  startReview,
  submitGrade,
} from '../support/review';
import {submitDailyLimit} from '../support/settings';

const KEYBOARD_HEIGHT = 300;

const TEXT =
  'The crew was skeptical. I never thought we could pull it off. We were meticulous, though.';

const LONG_TEXT = [
  'For most of that winter the keeper of the lighthouse had written to the harbor office every week, asking for oil, rope and a second pair of hands.',
  'When the supply boat finally came, it could not run close enough to the rocks to unload, and so the men ran lines through the surf and hauled each barrel ashore, one after another, until it was too dark to see the water.',
  'Nobody who was there that evening ever complained again about the price of anything that had to be carried across the sea.',
].join(' ');

test('review', async ({page, email, t, captureScreenshot}) => {
  const openLibraryTab = () =>
    page.getByRole('tab', {name: t('tabs.Library')}).tap();
  await signIn(page, email);
  await openReviewTab(page, t);
  await expect(page.getByText(t('review:empty.import'))).toBeVisible();
  await captureScreenshot('review-empty');

  await openLibraryTab();
  await importText(page, t, {title: 'The Night Launch', text: TEXT});
  await openReviewTab(page, t);
  await expect(page.getByText(t('review:empty.save'))).toBeVisible();
  await captureScreenshot('review-empty-suggestions');

  await openLibraryTab();
  await openSource(page);
  await saveWord(page, 'pull');
  await saveWord(page, 'crew');
  await saveSentenceSnippet(page, t, 'never');
  await saveWord(page, 'meticulous');
  await tapButton(page, t('back'));
  await openReviewTab(page, t);
  await page.getByText(t('review:dailyNewLimit')).tap();
  await submitDailyLimit(page, t, '3');
  await tapButton(page, t('back'));
  await expect(page.getByText(t('reader:selection.snippetSaved'))).toBeHidden();

  await startReview(page);
  await captureScreenshot('review-cloze-front');
  await showAnswer(page);
  await captureScreenshot('review-back');
  await submitGrade(page, 'again');
  await tapButton(page, t('close'));
  await captureScreenshot('review-today');

  await tapButton(page, t('review:mode.recall'));
  await startReview(page);
  await captureScreenshot('review-recall-front');
  await showAnswer(page);
  await captureScreenshot('review-word-back');
  await submitGrade(page, 'easy');
  await captureScreenshot('review-snippet-front');
  await showAnswer(page);
  await captureScreenshot('review-snippet-back');
  await submitGrade(page, 'good');
  await showAnswer(page);
  await submitGrade(page, 'good');
  await captureScreenshot('review-finished');

  await page.getByTestId('finish-review-button').tap();
  await captureScreenshot('review-all-done');
});

test('review of a long sentence', async ({
  page,
  email,
  t,
  captureScreenshot,
}) => {
  await signIn(page, email);
  await importText(page, t, {
    title:
      'Letters from the Northern Lighthouse, with Notes on the Winter Supply Run',
    text: LONG_TEXT,
  });
  await openSource(page);
  await saveWord(page, 'run');
  await tapButton(page, t('back'));
  await openReviewTab(page, t);
  await startReview(page);
  await captureScreenshot('review-long-front');
  const viewport = page.viewportSize();
  await page.getByTestId('answer-input').fill('ran');
  await page.setViewportSize({
    ...viewport,
    height: viewport.height - KEYBOARD_HEIGHT,
  });
  await expect(page.getByTestId('submit-answer-button')).toBeVisible();
  await captureScreenshot('review-long-keyboard');
  await page.setViewportSize(viewport);
  await showAnswer(page);
  await captureScreenshot('review-long-back');
  await tapButton(page, t('close'));

  await page.getByRole('tab', {name: t('tabs.Library')}).tap();
  await tapButton(page, t('library:source.menu'));
  await tapButton(page, t('delete'));
  await expect(page.getByText(t('library:source.deleteMessage'))).toBeVisible();
  await tapButton(page, t('delete'));
  await openReviewTab(page, t);
  await startReview(page);
  await showAnswer(page);
  await captureScreenshot('review-source-deleted');
});
