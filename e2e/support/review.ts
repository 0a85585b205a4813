import {expect, type Page} from '@playwright/test';

import type {Translate} from './fixtures';
import {closeLookup} from './lookup';
import {tapWord} from './reader';

/** Saves the Phrase at `word` of the Reader's visible page. */
export async function saveWord(page: Page, word: string) {
  await tapWord(page, word);
  await expect(page.getByTestId('context-meaning')).toBeVisible();
  await page.getByTestId('lookup-save-button').tap();
  await expect(page.getByTestId('lookup-saved')).toBeVisible();
  await closeLookup(page);
}

export async function openReviewTab(page: Page, t: Translate) {
  await page.getByRole('tab', {name: t('tabs.Review')}).tap();
  await expect(page.getByTestId('review-screen')).toBeVisible();
}

export async function startReview(page: Page) {
  await page.getByTestId('start-review-button').tap();
  await expect(page.getByTestId('card-front')).toBeVisible();
}

export async function showAnswer(page: Page) {
  await page.getByTestId('show-answer-button').tap();
  await expect(page.getByTestId('card-back')).toBeVisible();
}

export async function submitGrade(
  page: Page,
  grade: 'again' | 'hard' | 'good' | 'easy',
) {
  await page.getByTestId(`grade-${grade}`).tap();
  await expect(page.getByTestId('card-back')).toBeHidden();
}
