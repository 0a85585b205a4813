import {expect, type Page} from '@playwright/test';

import type {Translate} from './fixtures';

export async function openPhrasesTab(page: Page, t: Translate) {
  await page.getByRole('tab', {name: t('common:tabs.Phrases')}).tap();
  await expect(page.getByTestId('phrases-screen')).toBeVisible();
}

export function searchPhrases(page: Page, searchText: string) {
  return page.getByTestId('phrase-search-input').fill(searchText);
}

export async function sortPhrasesByCount(page: Page, t: Translate) {
  const choice = page.getByRole('radio', {name: t('phrases:sort.count')});
  await tapButton(page, t('phrases:sort.title'));
  await choice.tap();
  await expect(choice).toBeHidden();
}

export function getPhraseRow(page: Page, lemma: string) {
  return page
    .getByTestId('phrase-row')
    .filter({has: page.getByText(lemma, {exact: true})});
}

export function getWordDetail(page: Page) {
  return page.getByTestId('word-detail-screen').filter({visible: true});
}

/** Goes from the Phrases tab to the Word detail of `lemma`, through a search. */
export async function openWordDetail(page: Page, lemma: string) {
  await searchPhrases(page, lemma);
  // The list recycles its rows, so the results must have replaced the old rows before the tap.
  await expect(page.getByTestId('look-up-button')).toBeVisible();
  await expect(async () => {
    const row = await getPhraseRow(page, lemma).boundingBox();
    const button = await page.getByTestId('look-up-button').boundingBox();
    expect(row!.y - button!.y - button!.height).toBeLessThan(row!.height);
  }).toPass();
  await getPhraseRow(page, lemma).getByTestId('phrase-text').tap();
  await expect(getWordDetail(page).getByTestId('headword')).toHaveText(lemma);
}

export function tapButton(page: Page, name: string) {
  return page.getByRole('button', {name, exact: true}).tap();
}
