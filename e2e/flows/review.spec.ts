import {expect, signIn, test} from '../support';
import {importText} from '../support/import';
import {closeLookup} from '../support/lookup';
import {tapButton} from '../support/phrases';
import {openSource, tapWord} from '../support/reader';
import {
  openReviewTab,
  saveWord,
  showAnswer,
  startReview,
  submitGrade,
} from '../support/review';

test.beforeEach(async ({page, email, t}) => {
  await signIn(page, email);
  await importText(page, t, {
    text: 'The harbor was calm. A lantern swung above the pier.',
  });
  await openSource(page);
  await saveWord(page, 'harbor');
});

test('"Add to review now" puts a new card first in the queue', async ({
  page,
  t,
}) => {
  await tapWord(page, 'lantern');
  await page.getByTestId('lookup-review-button').tap();
  await expect(page.getByTestId('lookup-added')).toBeVisible();
  await closeLookup(page);
  await tapButton(page, t('back'));

  await openReviewTab(page, t);
  await startReview(page);
  await showAnswer(page);
  await expect(page.getByTestId('headword')).toHaveText('lantern');
});

test('a word added from the back of a card follows that card', async ({
  page,
  t,
}) => {
  await tapButton(page, t('back'));
  await openReviewTab(page, t);
  await startReview(page);
  await showAnswer(page);

  await page.getByTestId('card-back').getByText('lantern', {exact: true}).tap();
  await page.getByTestId('lookup-review-button').tap();
  await expect(page.getByTestId('lookup-added')).toBeVisible();
  await closeLookup(page);
  await expect(page.getByTestId('headword')).toHaveText('harbor');

  await submitGrade(page, 'good');
  await showAnswer(page);
  await expect(page.getByTestId('headword')).toHaveText('lantern');
});

test('a typed answer is compared with the original sentence', async ({
  page,
  t,
}) => {
  await tapButton(page, t('back'));
  await tapButton(page, t('library:source.menu'));
  await tapButton(page, t('review:scope.start.source'));
  await page.getByTestId('answer-input').fill('harber');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('typed-difference')).toHaveText('e');
  await expect(page.getByTestId('expected-difference')).toHaveText('o');
});
