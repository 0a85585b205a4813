import {buildEpub} from '@dev/testing/epub';

import {
  expect,
  getWebView,
  performSwipe,
  pressAndroidBack,
  signIn,
  test,
} from '../support';
import {
  EXTERNAL_URL,
  NOTE_TEXT,
  openBook,
  openIllustratedBook,
} from '../support/books';
import {closeLookup} from '../support/lookup';
import {tapButton} from '../support/phrases';
import {
  dragProgress,
  getMarkedTexts,
  getVisibleText,
  openSource,
  tapBookElement,
  tapWord,
  turnPage,
  waitForReader,
} from '../support/reader';
import {
  openReviewTab,
  saveWord,
  showAnswer,
  startReview,
} from '../support/review';

test.beforeEach(({page, email}) => signIn(page, email));

test('a book answers taps on its words, notes, pictures and links', async ({
  page,
  t,
}) => {
  await openIllustratedBook(page, t);
  const book = getWebView(page);
  const tapLink = (name: string) =>
    tapBookElement(page, book.getByRole('link', {name}));
  await expect(book.getByRole('img')).toBeInViewport({ratio: 0.99});
  await performSwipe(page.locator('iframe'), 'left');

  await test.step('the italics are the book’s, and the font is the Reader’s', async () => {
    const word = book.getByText('turned');
    await expect(word).toHaveCSS('font', /^italic 19px \/ 32.3px Literata/);
    await expect(word).not.toHaveCSS('color', 'rgb(255, 0, 0)');
  });

  await test.step('a phrase that crosses elements is looked up', async () => {
    await tapWord(page, 'turned');
    await expect
      .poll(() => getMarkedTexts(page, 'lookup'))
      .toEqual(['turned', 'down']);
    await closeLookup(page);
  });

  await test.step('a note opens in a sheet', async () => {
    await tapLink('1');
    await expect(
      page.getByRole('dialog').getByLabel(NOTE_TEXT),
    ).toBeInViewport();
    await tapButton(page, t('close'));
  });

  await test.step('a picture opens larger', async () => {
    await tapBookElement(page, book.getByAltText('A lighthouse'));
    await expect(page.getByTestId('image-viewer')).toBeVisible();
    await pressAndroidBack(page);
  });

  await test.step('an external link asks first', async () => {
    await tapLink('museum');
    await expect(page.getByRole('dialog')).toContainText(EXTERNAL_URL);
    await tapButton(page, t('cancel'));
    expect(page.context().pages()).toHaveLength(1);
  });

  await test.step('an internal link has a way back', async () => {
    await tapLink('logbook');
    await expect
      .poll(() => getVisibleText(page))
      .toContain('Nothing to report');
    await tapButton(page, t('reader:returnToPage'));
    await expect.poll(() => getVisibleText(page)).toContain('The Keeper');
  });
});

test('a card opens spine item 350 of 400 and leaves the position alone', async ({
  page,
  t,
}) => {
  test.slow();
  const sentence = 'Martha turned the offer down.';
  const chapters = Array.from({length: 400}, (_, index) => ({
    title: `Day ${index + 1}`,
    body: `<h1>Day ${index + 1}</h1><p>The tide was high. ${index === 349 ? sentence : ''}</p>`,
  }));
  const footer = page.getByTestId('reader-footer');
  await openBook(page, t, buildEpub({chapters}));

  await test.step('a search finds the sentence', async () => {
    await tapButton(page, t('reader:search.title'));
    await page.getByTestId('reader-search-input').fill('THE OFFER');
    await page.getByTestId('search-result').tap();
    await expect
      .poll(() => getMarkedTexts(page, 'highlight'))
      .toEqual(['the offer']);
    await saveWord(page, 'turned');
  });

  await test.step('the slider names its chapter during a drag', async () => {
    const touch = await dragProgress(page, -0.1);
    await expect(page.getByTestId('seek-preview')).toHaveText(/^Day 1\s*0%$/);
    await touch.end();
    await expect.poll(() => getVisibleText(page)).toContain('Day 1 ');
    await turnPage(page, 'next');
    await tapButton(page, t('back'));
  });

  await openReviewTab(page, t);
  await startReview(page);
  await showAnswer(page);
  const chapterRequests = new Set<string | undefined>();
  page.on('request', request =>
    chapterRequests.add(/chapter(\d+)/.exec(request.url())?.[1]),
  );
  await page.getByTestId('source-link').tap();
  await waitForReader(page);
  await expect
    .poll(() => getMarkedTexts(page, 'highlight'))
    .toEqual([sentence]);
  await expect(footer).toContainText('87%');
  await tapWord(page, 'offer');
  await closeLookup(page);
  // Generating locations would read every spine item.
  expect([...chapterRequests].filter(Boolean).sort()).toEqual([
    '349',
    '350',
    '351',
  ]);

  await page.reload();
  await openSource(page);
  expect(await getVisibleText(page)).toContain('Day 2 ');
});
