import {expect, signIn, test} from '../support';
import {importText} from '../support/import';
import {tapButton} from '../support/phrases';
import {openSource} from '../support/reader';
import {
  openReviewTab,
  saveWord,
  showAnswer,
  submitGrade,
} from '../support/review';
import {openSettings} from '../support/settings';

const TEXT =
  'The crew was skeptical. I never thought we could pull it off. We were meticulous, though. Nobody slept. By dawn we had pulled off the launch.';

test('review options', async ({page, email, t, captureScreenshot}) => {
  const answerInput = page.getByTestId('answer-input');
  await signIn(page, email);
  await importText(page, t, {title: 'The Night Launch', text: TEXT});
  await openSource(page);
  for (const word of ['pull', 'meticulous', 'crew', 'skeptical']) {
    await saveWord(page, word);
  }
  await tapButton(page, t('back'));
  await tapButton(page, t('library:source.menu'));
  await tapButton(page, t('library:source.viewDetail'));
  await expect(page.getByTestId('review-scope')).toBeVisible();
  await captureScreenshot('review-source-entry');
  await tapButton(page, t('back'));

  await openReviewTab(page, t);
  await captureScreenshot('review-tab');
  await tapButton(page, t('review:scope.title'));
  await captureScreenshot('review-scopes');
  await page.getByTestId('review-scope').tap();
  await expect(answerInput).toBeVisible();
  await captureScreenshot('review-answer-field');
  await answerInput.fill('pull it off');
  await showAnswer(page);
  await captureScreenshot('review-answer-correct');
  await page.getByTestId('other-occurrences-button').tap();
  await captureScreenshot('review-other-occurrences');
  await submitGrade(page, 'good');

  await answerInput.fill('maticulos');
  await showAnswer(page);
  await captureScreenshot('review-answer-spelling');
  await submitGrade(page, 'hard');
  await answerInput.fill('team');
  await showAnswer(page);
  await captureScreenshot('review-answer-incorrect');
  await submitGrade(page, 'again');

  await page.getByTestId('card-menu-button').tap();
  await captureScreenshot('review-menu');
  await page.getByText(t('review:menu.suspend.description')).tap();
  await expect(page.getByTestId('snackbar')).toBeVisible();
  await expect(page.getByTestId('snackbar')).toBeHidden();
  await showAnswer(page);
  await submitGrade(page, 'good');
  await captureScreenshot('review-results');

  await page.getByTestId('finish-review-button').tap();
  await tapButton(page, t('back'));
  await page.getByText(t('review:suspended.title')).tap();
  await captureScreenshot('review-suspended');
  await page.getByTestId('suspended-cards-screen').getByText('skeptical').tap();
  await captureScreenshot('review-suspended-detail');
});

test('reminder', async ({page, context, email, t, captureScreenshot}) => {
  // An empty grant denies every permission.
  await context.grantPermissions([]);
  await signIn(page, email);
  await openSettings(page);
  await page.getByTestId('reminder-row').tap();
  await captureScreenshot('reminder-off');
  await page.getByRole('switch', {name: t('reminder:enable')}).tap();
  await expect(page.getByText(t('reminder:permission.denied'))).toBeVisible();
  await captureScreenshot('reminder-denied');

  await context.grantPermissions(['notifications']);
  // The return from the system's Settings.
  await page.locator('body').dispatchEvent('visibilitychange');
  await expect(page.getByText(t('reminder:description'))).toBeVisible();
  await captureScreenshot('reminder-on');
});
