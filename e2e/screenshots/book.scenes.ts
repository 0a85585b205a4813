import {expect, getWebView, signIn, test} from '../support';
import {openIllustratedBook} from '../support/books';
import {tapButton} from '../support/phrases';
import {dragProgress, tapBookElement, turnPage} from '../support/reader';

test('book', async ({page, email, t, captureScreenshot}) => {
  test.slow();
  await signIn(page, email);
  await openIllustratedBook(page, t);
  const book = getWebView(page);
  await captureScreenshot('book-cover');
  await tapBookElement(page, book.getByRole('img'));
  await expect(page.getByTestId('image-viewer')).toBeVisible();
  await captureScreenshot('book-image');
  await tapButton(page, t('close'));

  await turnPage(page, 'next');
  await captureScreenshot('book-page');
  await tapBookElement(page, book.getByRole('link', {name: '1'}));
  await expect(page.getByTestId('tappable-sentence')).toBeInViewport();
  await captureScreenshot('book-note');
  await tapButton(page, t('close'));
  await tapBookElement(page, book.getByRole('link', {name: 'museum'}));
  await expect(page.getByText(t('reader:externalLink.title'))).toBeVisible();
  await captureScreenshot('book-external-link');
  await tapButton(page, t('cancel'));

  await tapButton(page, t('reader:contents.title'));
  await expect(page.getByText('The Thaw')).toBeVisible();
  await captureScreenshot('book-contents');
  await tapButton(page, t('back'));

  await tapButton(page, t('reader:search.title'));
  await expect(page.getByText(t('reader:search.idle.title'))).toBeVisible();
  await captureScreenshot('book-search-idle');
  await page.getByTestId('reader-search-input').fill('volcano');
  await expect(page.getByText(t('reader:search.noMatch.title'))).toBeVisible();
  await captureScreenshot('book-search-no-match');
  await page.getByTestId('reader-search-input').fill('harbor');
  await expect(page.getByTestId('search-result').first()).toBeVisible();
  await captureScreenshot('book-search');
  await page.getByTestId('search-result').first().tap();

  const touch = await dragProgress(page, 0.15);
  await captureScreenshot('book-seek');
  await touch.end();
  await tapButton(page, t('reader:textSettings.title'));
  await expect(page.getByRole('radiogroup')).toBeInViewport();
  await page
    .getByRole('radio', {name: t('reader:textSettings.themes.sepia')})
    .tap();
  await captureScreenshot('book-themes');
});
