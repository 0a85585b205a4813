import {expect, signIn, test} from '../support';
import {importText} from '../support/import';
import {tapButton} from '../support/phrases';
import {openSource} from '../support/reader';
import {openReviewTab, saveWord} from '../support/review';

test('reading and saving advance the daily tasks and Stats', async ({
  page,
  email,
  t,
}) => {
  const startTime = Date.parse('2026-03-10T12:00+08:00');
  await signIn(page, email);
  await importText(page, t, {text: 'The crew was meticulous.'});
  await page.clock.setFixedTime(startTime);
  await openSource(page);
  await saveWord(page, 'meticulous');
  await page.clock.setFixedTime(startTime + 120_000);
  await tapButton(page, t('back'));

  await openReviewTab(page, t);
  await expect(page.getByTestId('task-review')).toContainText('0 / 1');
  await expect(page.getByTestId('task-study')).toContainText('2 / 15');
  await expect(page.getByTestId('task-save')).toContainText('1 / 5');
  await page.getByTestId('streak-button').tap();
  await expect(page.getByTestId('reading-total')).toContainText('2 min');
});
