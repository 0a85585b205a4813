import {expect, type Page} from '@playwright/test';

import type {Translate} from './fixtures';
import {closeLookup} from './lookup';
import {tapButton} from './phrases';

export const NETWORK_SAMPLE = {
  title: 'The Wedding',
  text: 'They put off the wedding until June. Nobody wanted to put it off again.',
};

export function openNetworkTab(page: Page, t: Translate) {
  return page.getByRole('tab', {name: t('common:tabs.Network')}).tap();
}

export function getNeighborLabel(page: Page, lemma: string) {
  return page.getByTestId('neighbor-node').getByText(lemma, {exact: true});
}

export async function searchCenter(page: Page, t: Translate, lemma: string) {
  await tapButton(page, t('network:search.open'));
  await page.getByTestId('network-search-input').fill(lemma);
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('center-node')).toHaveText(lemma);
}

/** Saves a neighbor that is not in the corpus, through its Lookup sheet. */
export async function saveNeighbor(page: Page, lemma: string) {
  await getNeighborLabel(page, lemma).tap();
  await expect(page.getByTestId('definition')).toBeVisible();
  await page.getByTestId('lookup-save-button').tap();
  await expect(page.getByTestId('lookup-saved')).toBeVisible();
  await closeLookup(page);
}
