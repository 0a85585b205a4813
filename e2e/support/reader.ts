import {expect, type Locator, type Page} from '@playwright/test';

import type {Translate} from './fixtures';
import {startTouch} from './gestures';
import {getSourceRow} from './import';
import {getMarkedTexts, getVisibleText, locateWord} from './readerPage';

export {getMarkedTexts, getVisibleText, locateWord};

/** Returns the footer's "page / pages". */
export function getPageNumber(page: Page) {
  return page.getByTestId('page-number').filter({visible: true});
}

export async function waitForReader(page: Page) {
  await expect(getPageNumber(page)).toBeVisible();
}

/** Opens the Library's Source with `title`, or else its first one. */
export async function openSource(page: Page, title?: string) {
  await getSourceRow(page, title).getByTestId('source-title').tap();
  await waitForReader(page);
}

/** Goes from any tab to the first Occurrence of `lemma` in the Reader. */
export async function openOccurrence(page: Page, t: Translate, lemma: string) {
  await page.getByRole('tab', {name: t('tabs.Phrases')}).tap();
  await page.getByTestId('phrase-search-input').fill(lemma);
  await page.getByTestId('phrase-text').filter({hasText: lemma}).tap();
  await page.getByTestId('occurrence-link').first().tap();
  await waitForReader(page);
}

/** Taps the first `word` of the visible page. It is case-sensitive and has no hyphen. */
export async function tapWord(page: Page, word: string) {
  await waitForReader(page);
  const {x, y} = await locateWord(page, word);
  await page.touchscreen.tap(x, y);
  await expect(page.getByTestId('lookup-sheet')).toBeVisible();
}

/** Long-presses `firstWord` and drags to `lastWord`. */
export async function selectWords(
  page: Page,
  firstWord: string,
  lastWord = firstWord,
) {
  const endPoint = await locateWord(page, lastWord);
  const touch = await startTouch(page, await locateWord(page, firstWord));
  await expect.poll(() => getMarkedTexts(page, 'selection')).not.toEqual([]);
  await touch.moveTo(endPoint);
  await touch.end();
  await expect(page.getByTestId('selection-bar')).toBeVisible();
}

export function tapSelectionAction(page: Page, t: Translate, action: string) {
  return page
    .getByTestId('selection-bar')
    .getByRole('button', {name: t(`reader:selection.${action}`)})
    .tap();
}

export async function saveSentenceSnippet(
  page: Page,
  t: Translate,
  word: string,
) {
  await selectWords(page, word);
  await tapSelectionAction(page, t, 'sentence');
  await expect(page.getByText(t('reader:selection.paragraph'))).toBeVisible();
  await tapSelectionAction(page, t, 'saveSnippet');
  await expect(page.getByTestId('selection-bar')).toBeHidden();
}

/** Taps the margin, and waits for the other page. */
export async function turnPage(page: Page, direction: 'next' | 'previous') {
  const previousText = await getVisibleText(page);
  const x = direction === 'next' ? page.viewportSize()!.width - 6 : 6;
  await page.locator('iframe:visible').tap({position: {x, y: 100}});
  await expect.poll(() => getVisibleText(page)).not.toBe(previousText);
}

/** Taps a book's link or image without scrolling to it. */
export async function tapBookElement(page: Page, element: Locator) {
  await page
    .locator('iframe:visible')
    .hover({trial: true, position: {x: 1, y: 1}});
  // Reading the text waits for the end of a page turn.
  await getVisibleText(page);
  const {x, y, width, height} = (await element.boundingBox())!;
  await page.touchscreen.tap(x + width / 2, y + height / 2);
}

/** Drags the footer's slider to `progress`, and returns the unfinished touch. */
export async function dragProgress(page: Page, progress: number) {
  const slider = page.getByTestId('reader-footer').getByRole('slider');
  await slider.hover({trial: true});
  const {x, y, width, height} = (await slider.boundingBox())!;
  const touch = await startTouch(page, {x: x + width / 2, y: y + height / 2});
  await touch.moveTo({x: x + width * progress, y: y + height / 2});
  return touch;
}
