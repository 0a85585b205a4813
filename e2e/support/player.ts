import {expect, type Page} from '@playwright/test';

import type {Translate} from './fixtures';
import {closeLookup} from './lookup';
import {
  createAudioFile,
  createSubtitleFile,
  createVideoFile,
  importMedia,
} from './media';
import {tapButton} from './phrases';

const DURATION_SEC = 100;
/** Model-written. */
const LINES = [
  'Don’t freak out, okay?\n别慌，好吗？',
  'We are running out of bread.\n我们的面包快没了。',
  'I never thought the bakery could pull it off.\n我从没想过这家面包店能做成。',
  'On second thought, let’s wait for the oven.\n转念一想，还是等等烤箱吧。',
  'The first customers will turn up any minute.\n第一批顾客随时会到。',
  'Somebody has to look after the counter.\n总得有人照看柜台。',
  'We can figure out the prices later.\n价格可以晚点再定。',
  'Just keep an eye on the clock.\n留意着点时间就行。',
];

/** Imports 100 s of media in which Sentence N lasts from 5N s to 5N + 4 s, and opens it. */
export async function openMedia(
  page: Page,
  t: Translate,
  kind: 'audio' | 'video',
) {
  const name = 'The Corner Bakery';
  await importMedia(page, t, [
    kind === 'audio'
      ? createAudioFile(`${name}.mp3`, DURATION_SEC)
      : createVideoFile(`${name}.mp4`, DURATION_SEC),
    createSubtitleFile(
      `${name}.srt`,
      [...LINES, ...LINES].map((text, index) => [
        index * 5,
        index * 5 + 4,
        text,
      ]),
    ),
  ]);
  await openPlayer(page);
}

/** Opens the first Source of the Library and waits until it plays. */
export async function openPlayer(page: Page) {
  await page.getByTestId('source-row').first().tap();
  await expect(page.getByTestId('player-screen')).toBeVisible();
  await expect
    .poll(() =>
      page
        .locator('video')
        .evaluate((video: HTMLVideoElement) => video.played.length),
    )
    .toBeGreaterThan(0);
}

export function getMediaTimeSec(page: Page) {
  return page
    .locator('video')
    .evaluate((video: HTMLVideoElement) => video.currentTime);
}

export async function seekTo(page: Page, timeSec: number) {
  const slider = page.getByRole('slider');
  const {width, height} = (await slider.boundingBox())!;
  await slider.tap({
    position: {x: (width * timeSec) / DURATION_SEC, y: height / 2},
  });
}

export function getCurrentWord(page: Page, word: string) {
  return page
    .getByTestId('current-sentence')
    .getByTestId('tappable-sentence')
    .getByText(word);
}

export async function saveCurrentWord(page: Page, word: string) {
  await getCurrentWord(page, word).tap();
  await expect(page.getByTestId('context-meaning')).toBeVisible();
  await page.getByTestId('lookup-save-button').tap();
  await expect(page.getByTestId('lookup-saved')).toBeVisible();
  await closeLookup(page);
}

export async function openTools(page: Page) {
  await page.getByTestId('speed-button').tap();
  await expect(page.getByRole('radio', {name: '2×'})).toBeInViewport();
}

export async function closeTools(page: Page, t: Translate) {
  await tapButton(page, t('close'));
  await expect(page.getByRole('dialog')).toBeHidden();
}
