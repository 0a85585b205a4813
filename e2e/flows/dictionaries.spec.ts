import {expect, goOffline, performSwipe, signIn, test} from '../support';
import {
  getArticle,
  HARBOR_FILES,
  openDictionaries,
  openNewText,
  pickDictionaryFiles,
} from '../support/dictionaries';
import {tapWord} from '../support/reader';

test.beforeEach(async ({page, t, email}) => {
  await signIn(page, email);
  await openDictionaries(page);
  await pickDictionaryFiles(page, HARBOR_FILES);
  await expect(page.getByTestId('stored-dictionary')).toBeVisible();
  await openNewText(page, t, 'Both anchors held through the night.');
  await goOffline(page);
  await tapWord(page, 'anchors');
});

test('an article shows offline with its styles, picture and links, and runs no script', async ({
  page,
}) => {
  const article = getArticle(page);
  await expect(article.getByText('an·chor')).toHaveCSS(
    'color',
    'rgb(0, 0, 139)',
  );
  await expect(article.getByAltText('An anchor')).toHaveJSProperty(
    'naturalWidth',
    150,
  );
  expect(await article.locator('body').evaluate(() => document.title)).toBe('');

  await performSwipe(article.getByText('a heavy hook'), 'up', 200);
  await article.getByRole('link', {name: 'harbor'}).tap();
  await expect(page.getByTestId('dictionary-article-screen')).toBeVisible();
  await expect(article.getByText('港口')).toBeVisible();
});

test('a recording plays until the word is pronounced', async ({page, t}) => {
  const player = page.locator('video');
  await getArticle(page)
    .getByRole('link', {name: t('dictionaries:article.playRecording')})
    .tap();
  await expect
    .poll(() => player.evaluate(video => video.currentTime))
    .toBeGreaterThan(0);

  await page.getByTestId('pronounce-button').tap();
  await expect(player).toHaveCount(0);
});
