import {expect, goOffline, goOnline, signIn, test} from '../support';
import {tapButton} from '../support/phrases';
import {openReviewTab} from '../support/review';
import {pushStudyHistory} from '../support/studyHistory';

test('stats', async ({page, email, t, captureScreenshot}) => {
  const scrollTo = (testId: string, block = 'start') =>
    page
      .getByTestId(testId)
      .evaluate((element, options) => element.scrollIntoView(options), {block});
  const syncRequest = page.waitForRequest('**/sync');
  await signIn(page, email);
  await openReviewTab(page, t);
  await captureScreenshot('stats-tasks-first-day');
  await page.getByTestId('stats-button').tap();
  await expect(page.getByText(t('stats:empty.title'))).toBeVisible();
  await captureScreenshot('stats-empty');

  await goOffline(page);
  await pushStudyHistory(await syncRequest);
  await goOnline(page);
  await expect(page.getByTestId('chart-time').getByRole('img')).toBeVisible();
  for (const range of ['week', 'month', 'year']) {
    await tapButton(page, t(`stats:range.${range}`));
    await scrollTo('stat-streak', 'end');
    await captureScreenshot(`stats-${range}`);
    await scrollTo('chart-time');
    await captureScreenshot(`stats-${range}-time`);
  }

  await tapButton(page, t('stats:range.week'));
  await page
    .getByTestId('chart-forecast')
    .getByTestId('chart-point')
    .nth(1)
    .tap();
  await scrollTo('chart-forecast');
  await captureScreenshot('stats-forecast-selected');
  await page.getByTestId('calendar-grid').tap();
  await tapButton(page, t('stats:showTable', {title: t('stats:time.title')}));
  await scrollTo('chart-calendar');
  await captureScreenshot('stats-table');

  await tapButton(page, t('back'));
  await expect(page.getByTestId('streak-button')).toBeVisible();
  await scrollTo('task-save', 'center');
  await captureScreenshot('stats-tasks');
});
