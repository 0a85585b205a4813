import {buildMdx} from '../../server/dev/testing/buildMdict';
import {expect, goOffline, pressAndroidBack, signIn, test} from '../support';
import {
  getArticle,
  HARBOR_FILES,
  openDictionaries,
  openNewText,
  pickDictionaryFiles,
} from '../support/dictionaries';
import {tapButton} from '../support/phrases';
import {tapWord} from '../support/reader';

const GLOSSARY = {
  name: '航海词汇.csv',
  content:
    'word,definition,词根\nanchor,n. 锚,ank 弯钩\nkeel,n. 龙骨,\nquay,,\n',
};
const LONG_TITLE =
  'The Lighthouse Dictionary of Contemporary Usage, 6th Edition';
const UNSTYLED = {
  name: 'lighthouse.mdx',
  content: buildMdx(
    [['anchor', '<link rel="stylesheet" href="lighthouse.css">a heavy hook']],
    {title: LONG_TITLE},
  ),
};

test('dictionaries', async ({page, t, email, captureScreenshot}) => {
  const openMenu = (name: string) =>
    tapButton(page, t('dictionaries:menu.open', {name}));
  await signIn(page, email);
  await openDictionaries(page);
  await captureScreenshot('dictionaries-empty');

  await pickDictionaryFiles(page, [...HARBOR_FILES, UNSTYLED, GLOSSARY]);
  await expect(page.getByTestId('stored-dictionary')).toHaveCount(3);
  await captureScreenshot('dictionaries-notices');
  await tapButton(page, t('back'));
  await page.getByTestId('storage-row').tap();
  await expect(page.getByTestId('dictionary-storage-row')).toBeVisible();
  await captureScreenshot('dictionaries-storage');
  await page.getByTestId('dictionary-storage-row').tap();
  await openMenu('航海词汇');
  await captureScreenshot('dictionaries-menu');
  await page.getByText(t('dictionaries:menu.removeDownload')).tap();
  await expect(page.getByTestId('offered-dictionary')).toBeVisible();
  await captureScreenshot('dictionaries-list');
  await openMenu(LONG_TITLE);
  await tapButton(page, t('delete'));
  await expect(page.getByText(t('dictionaries:delete.title'))).toBeVisible();
  await captureScreenshot('dictionaries-delete');
  await pressAndroidBack(page);

  await page.route('**/api/dictionaries/*', route =>
    route.request().method() === 'GET'
      ? route.fulfill({json: {state: 'converting', progress: 0.6}})
      : route.continue(),
  );
  await pickDictionaryFiles(page, [
    {name: 'langdao.ifo', content: ''},
    {name: 'idioms.csv', content: 'at sea,茫然\n'},
    {name: 'knots.csv', content: 'hitch,结\n'},
  ]);
  await expect(page.getByText('60%')).toBeVisible();
  await captureScreenshot('dictionaries-importing');
  await goOffline(page);
  await page.unrouteAll();
  await expect(page.getByTestId('dictionary-paused')).toHaveCount(2);
  await captureScreenshot('dictionaries-offline');
});

test('articles', async ({page, t, email, captureScreenshot}) => {
  const article = getArticle(page);
  await signIn(page, email);
  await openDictionaries(page);
  await pickDictionaryFiles(page, [...HARBOR_FILES, GLOSSARY]);
  await expect(page.getByTestId('stored-dictionary')).toHaveCount(2);
  await openNewText(
    page,
    t,
    'Both anchors of the ship held through the night.',
  );
  await tapWord(page, 'anchors');
  await expect(article.getByText('an·chor')).toBeVisible();
  await captureScreenshot('article-lookup');
  await page.getByTestId('lookup-review-button').tap();
  await page.getByRole('tab', {name: '航海词汇'}).tap();
  await expect(article.getByText('n. 锚')).toBeVisible();
  await captureScreenshot('article-lookup-plain');

  await page.getByTestId('open-details-button').tap();
  await expect(page.getByTestId('word-detail-screen')).toBeVisible();
  await expect(article.getByText('an·chor')).toBeVisible();
  await captureScreenshot('article-word-detail');
  await page.getByTestId('open-article-button').tap();
  await expect(page.getByTestId('word-detail-screen')).toBeHidden();
  await expect(article.getByText('an·chor')).toBeVisible();
  await captureScreenshot('article-screen');
});
