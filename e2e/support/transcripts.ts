import {expect, type Page} from '@playwright/test';

import {pickFile} from './device';
import type {Translate} from './fixtures';
import {getSourceRow} from './import';
import {createAudioFile, createSubtitleFile, importMedia} from './media';
import {tapButton} from './phrases';

export const ENGLISH_SUBTITLES = createSubtitleFile('Night Ferry.en.srt', [
  [1, 4, 'Al also said Al would back out.'],
  [5, 8, 'We set off before dawn, but Al'],
  [8, 11, 'had left the tickets at the inn.'],
  [12, 15, 'Whose idea was the night ferry?'],
  [16, 18, "It was Al's, of course."],
]);

export const CHINESE_SUBTITLES = createSubtitleFile('Night Ferry.zh.srt', [
  [1, 4, '艾尔还说自己要退出。'],
  [5, 11, '我们天没亮就出发了，可艾尔把票落在了旅馆。'],
  [12, 15, '坐夜班渡轮是谁的主意？'],
]);

/** Imports audio without subtitles, and opens the Subtitles screen from its Player. */
export async function openSubtitlesScreen(page: Page, t: Translate) {
  await importMedia(page, t, [createAudioFile('Night Ferry.mp3', 20)]);
  await getSourceRow(page).getByText('Night Ferry').tap();
  await tapButton(page, t('player:addSubtitles'));
  await expect(page.getByTestId('pick-subtitles-button')).toBeVisible();
}

export function pickSubtitles(
  page: Page,
  file: Parameters<typeof pickFile>[1],
) {
  return pickFile(page.getByTestId('pick-subtitles-button'), file);
}

export async function openReplaceScreen(page: Page, t: Translate) {
  await page.getByTestId('player-menu-button').tap();
  await page.getByText(t('player:tools'), {exact: true}).tap();
  await page.getByText(t('player:replaceWords'), {exact: true}).tap();
  await expect(page.getByTestId('search-text-input')).toBeVisible();
}

export async function fillReplacement(
  page: Page,
  searchText: string,
  replacementText: string,
) {
  await page.getByTestId('search-text-input').fill(searchText);
  await page.getByTestId('replacement-text-input').fill(replacementText);
}

export async function openSentenceEditor(page: Page, t: Translate) {
  await expect(page.getByTestId('transcript-row').first()).toBeVisible();
  await page.getByTestId('player-menu-button').tap();
  await tapButton(page, t('player:editSentence'));
  await expect(page.getByTestId('sentence-text-input')).toBeVisible();
}
