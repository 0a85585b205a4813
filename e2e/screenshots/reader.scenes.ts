import {
  expect,
  getWebView,
  goOffline,
  goOnline,
  performLongPress,
  pressAndroidBack,
  signIn,
  test,
} from '../support';
import {getSourceRow, importText} from '../support/import';
import {tapButton} from '../support/phrases';
import {
  openOccurrence,
  openSource,
  selectWords,
  tapWord,
} from '../support/reader';
import {BILINGUAL_TEXT, CHAPTERS_TEXT} from '../support/readerTexts';
import {SAMPLE_TEXT, SAMPLE_TITLE} from '../support/sampleText';

test('reader', async ({page, email, t, captureScreenshot}) => {
  await signIn(page, email);
  await importText(page, t, {title: '清晨的渡轮', text: BILINGUAL_TEXT});
  await importText(page, t, {title: SAMPLE_TITLE, text: CHAPTERS_TEXT});
  await openSource(page, SAMPLE_TITLE);
  await tapWord(page, 'turned');
  await page.getByTestId('lookup-save-button').tap();
  await expect(page.getByTestId('lookup-saved')).toBeVisible();
  await captureScreenshot('reader-lookup');
  await pressAndroidBack(page);
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreenshot('reader-page');

  await selectWords(page, 'run', 'about');
  await captureScreenshot('reader-selection');
  await pressAndroidBack(page);

  await tapButton(page, t('reader:textSettings.title'));
  await expect(
    page.getByText(t('reader:textSettings.normal')),
  ).toBeInViewport();
  await captureScreenshot('reader-text-settings');
  await tapButton(page, t('close'));

  await tapButton(page, t('reader:contents.title'));
  await expect(page.getByText('Chapter 3')).toBeVisible();
  await captureScreenshot('reader-contents');
  await tapButton(page, t('back'));
  await tapButton(page, t('back'));

  await openSource(page, '清晨的渡轮');
  await captureScreenshot('reader-bilingual');

  await getWebView(page).locator('body').dispatchEvent('unhandledrejection');
  await expect(page.getByText(t('loadFailed.title'))).toBeVisible();
  await captureScreenshot('reader-failed');
});

test('reader from a link', async ({
  page,
  email,
  t,
  openDevice,
  captureScreenshot,
}) => {
  await signIn(page, email);
  await importText(page, t, {title: SAMPLE_TITLE, text: SAMPLE_TEXT});
  await openOccurrence(page, t, 'figure out');
  await captureScreenshot('reader-link');

  await goOffline(page);
  const otherPage = await openDevice();
  await signIn(otherPage, email);
  await performLongPress(getSourceRow(otherPage));
  await tapButton(otherPage, t('delete'));
  await otherPage.getByText(t('library:source.deleteMessage')).waitFor();
  await Promise.all([
    otherPage.waitForResponse('**/api/sync'),
    tapButton(otherPage, t('delete')),
  ]);
  await goOnline(page);
  await expect(
    page.getByText(t('reader:unavailable.deleted.title')),
  ).toBeVisible({timeout: 45_000});
  await captureScreenshot('reader-deleted');
});
