import type {Page} from '@playwright/test';

import {expect, signIn, test, type Translate} from '../support';
import {getSourceRow, importFile} from '../support/import';
import {
  getPhraseRow,
  openPhrasesTab,
  searchPhrases,
  tapButton,
} from '../support/phrases';
import {getMarkedTexts, openSource, waitForReader} from '../support/reader';
import {
  openReviewTab,
  saveWord,
  showAnswer,
  startReview,
  submitGrade,
} from '../support/review';
import {SAMPLE_TEXT, SAMPLE_TITLE} from '../support/sampleText';

const SENTENCE =
  'A bank had offered her a steady job that week, but she turned the offer down.';

async function expectPhraseCount(page: Page, t: Translate) {
  await openPhrasesTab(page, t);
  await searchPhrases(page, 'give up');
  await expect(getPhraseRow(page, 'give up')).toContainText('2');
}

/** Opens the one Card, follows its source link and returns to its back. */
async function followSourceLink(page: Page, t: Translate) {
  await openReviewTab(page, t);
  await startReview(page);
  await expect(page.getByTestId('cloze-blank')).toHaveCount(2);
  await showAnswer(page);
  await page.getByTestId('source-link').tap();
  await waitForReader(page);
  await expect
    .poll(() => getMarkedTexts(page, 'highlight'))
    .toEqual([SENTENCE]);
  await tapButton(page, t('back'));
  await expect(page.getByRole('heading', {name: 'turn down'})).toBeVisible();
  await expect(page.getByTestId('sentence-highlight')).toHaveText([
    'turned',
    'down',
  ]);
}

test('a learner goes from a file to a review and back to the sentence, on two devices', async ({
  page,
  email,
  t,
  openDevice,
}) => {
  test.slow();
  await test.step('import a file and see its expressions', async () => {
    await signIn(page, email);
    await importFile(page, t, {
      name: `${SAMPLE_TITLE}.txt`,
      content: SAMPLE_TEXT,
    });
    await expectPhraseCount(page, t);
  });

  await test.step('read, tap a word and save its expression', async () => {
    await page.getByRole('tab', {name: t('tabs.Library')}).tap();
    await openSource(page, SAMPLE_TITLE);
    await saveWord(page, 'turned');
    await tapButton(page, t('back'));
  });

  await test.step('jump from the card to the sentence', () =>
    followSourceLink(page, t));

  const secondPage = await openDevice();
  await test.step('see the same on a second device', async () => {
    await signIn(secondPage, email);
    await expect(getSourceRow(secondPage, SAMPLE_TITLE)).toBeVisible();
    await expectPhraseCount(secondPage, t);
    await followSourceLink(secondPage, t);
  });

  await test.step('grade on one device and see the schedule on the other', async () => {
    const nextDue = t('review:nextDue.days', {count: 4});
    await submitGrade(page, 'easy');
    await expect(page.getByTestId('session-finished')).toContainText(nextDue);
    await expect(async () => {
      // A restart syncs at once, without waiting for the next poll.
      await secondPage.reload();
      await openReviewTab(secondPage, t);
      await expect(secondPage.getByText(nextDue)).toBeVisible();
    }).toPass();
  });
});
