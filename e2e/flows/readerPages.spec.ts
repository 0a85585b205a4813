import {expect, getWebView, performSwipe, signIn, test} from '../support';
import {importText} from '../support/import';
import {tapButton} from '../support/phrases';
import {
  getMarkedTexts,
  getPageNumber,
  getVisibleText,
  openOccurrence,
  openSource,
  turnPage,
} from '../support/reader';
import {
  BILINGUAL_TEXT,
  CHAPTERS_TEXT,
  createNumberedText,
} from '../support/readerTexts';

async function openText(page, t, text: string) {
  await importText(page, t, {title: 'Harbor Log', text});
  await openSource(page);
}

async function openChapter(page, t, title: string) {
  await tapButton(page, t('reader:contents.title'));
  await page.getByTestId('contents-screen').getByText(title).tap();
  await expect(page.getByTestId('reader-footer')).toContainText(title);
}

test.beforeEach(({page, email}) => signIn(page, email));

test('a swipe turns the page in each direction', async ({page, t}) => {
  await openText(page, t, CHAPTERS_TEXT);
  await performSwipe(page.locator('iframe'), 'left');
  await expect(getPageNumber(page)).toHaveText('2 / 2');
  await performSwipe(page.locator('iframe'), 'right');
  await expect(getPageNumber(page)).toHaveText('1 / 2');
});

test('the pages of all chapters show the whole text once and end at 100%', async ({
  page,
  t,
}) => {
  await openText(page, t, CHAPTERS_TEXT);
  const pageTexts = [await getVisibleText(page)];
  while (pageTexts.length < 6) {
    await turnPage(page, 'next');
    pageTexts.push(await getVisibleText(page));
  }
  expect(pageTexts.join(' ')).toBe(CHAPTERS_TEXT.replace(/\s+/g, ' ').trim());
  await expect(
    page.getByTestId('reader-footer').getByRole('slider'),
  ).toHaveAttribute('aria-valuenow', '100');
});

test('the page before a chapter is the last page of the previous one', async ({
  page,
  t,
}) => {
  await openText(page, t, CHAPTERS_TEXT);
  await openChapter(page, t, 'Chapter 3');
  await turnPage(page, 'previous');
  expect(await getVisibleText(page)).toContain('Entry214');
});

test('the position survives a larger font, rotation and reopening', async ({
  page,
  t,
}) => {
  await page.emulateMedia({reducedMotion: 'reduce'});
  await page.reload();
  await openText(page, t, createNumberedText(0, 300));
  while (!(await getVisibleText(page)).includes('Entry240 ')) {
    await turnPage(page, 'next');
  }
  const pageText = await getVisibleText(page);
  const firstSentence = getWebView(page)
    .locator('span[aria-hidden="false"]')
    .first();
  const sentence = getWebView(page).getByText(await firstSentence.innerText());
  async function changeFontSize(direction: 'larger' | 'smaller') {
    await tapButton(page, t('reader:textSettings.title'));
    for (let step = 0; step < 7; step++) {
      await tapButton(page, t(`reader:textSettings.${direction}`));
    }
    await tapButton(page, t('close'));
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await changeFontSize('larger');
  await expect(sentence).toHaveCSS('font-size', '38px');
  await expect(sentence).toBeInViewport();
  await page.setViewportSize({width: 480, height: 390});
  for (let count = 0; count < 5; count++) {
    await expect(sentence).toBeInViewport();
    await tapButton(page, t('back'));
    await openSource(page);
  }

  await page.setViewportSize({width: 390, height: 844});
  await changeFontSize('smaller');
  await expect.poll(() => getVisibleText(page)).toBe(pageText);
});

test('a link highlights its sentence and leaves the position alone', async ({
  page,
  t,
}) => {
  await openText(page, t, CHAPTERS_TEXT);
  await openChapter(page, t, 'Chapter 2');
  await tapButton(page, t('back'));
  await openOccurrence(page, t, 'pull off');
  await expect
    .poll(() => getMarkedTexts(page, 'highlight'))
    .toEqual(['Nobody had thought that she could pull it off.']);
  await turnPage(page, 'next');

  await tapButton(page, t('back'));
  await tapButton(page, t('back'));
  await page.getByRole('tab', {name: t('tabs.Library')}).tap();
  await openSource(page);
  expect(await getVisibleText(page)).toMatch(/^Chapter 2/);
});

test('a screen reader reads one page and can turn it', async ({page, t}) => {
  await openText(page, t, CHAPTERS_TEXT);
  const content = getWebView(page).getByRole('main');
  expect(await content.ariaSnapshot()).not.toContain('Entry104');
  await getWebView(page)
    .getByRole('button', {name: t('reader:nextPage')})
    .press('Enter');
  await expect.poll(() => content.ariaSnapshot()).toContain('Entry104');
  expect(await content.ariaSnapshot()).not.toMatch(/Chapter|Entry200/);
});

test('a screen reader lists the Sentences of the page for lookup', async ({
  page,
  t,
}) => {
  await openText(page, t, 'The fog lifted. We set off.');
  await page
    .getByRole('button', {name: t('reader:lookUpOnPage')})
    .press('Enter');
  await expect(page.getByTestId('tappable-sentence')).toHaveText([
    'The fog lifted.',
    'We set off.',
  ]);
});

test('markup in the text stays text', async ({page, t}) => {
  const text = 'She typed <b>bold</b> and </script><img src=x> into the box.';
  await openText(page, t, text);
  expect(await getVisibleText(page)).toBe(text);
});

test('a translation follows its paragraph', async ({page, t}) => {
  await openText(page, t, BILINGUAL_TEXT);
  await expect(getWebView(page).locator('p')).toHaveText(
    BILINGUAL_TEXT.split('\n\n'),
  );
});
