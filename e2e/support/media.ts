import {expect, type Page} from '@playwright/test';

import {pickFile} from './device';
import type {Translate} from './fixtures';
import {postponeTranscription} from './transcription';

export {
  createAudioFile,
  createMatroskaFile,
  createSubtitleFile,
  createVideoFile,
} from '../../server/dev/testing/mediaFiles';

interface MediaFile {
  name: string;
  content: string | Uint8Array;
}

/** Picks `files` together on the Import screen. */
export async function pickMediaFiles(
  page: Page,
  t: Translate,
  files: MediaFile[],
) {
  await pickFile(
    page.getByText(t('import:formats.media.description')),
    ...files,
  );
}

/** Imports one media file with its subtitles, from the Library and back to it, and waits until it is ready. */
export async function importMedia(
  page: Page,
  t: Translate,
  files: MediaFile[],
) {
  const rowCount = await page.getByTestId('source-row').count();
  await page.getByTestId('import-button').tap();
  await pickMediaFiles(page, t, files);
  await expect(page.getByTestId('import-screen')).toBeHidden();
  if (files.length === 1) {
    await postponeTranscription(page);
  }
  await expect(
    page.getByTestId('source-status-ready').nth(rowCount),
  ).toBeVisible();
}

/** Submits `text` on the Video link screen, which it opens from the Library. */
export async function submitVideoLink(page: Page, t: Translate, text: string) {
  await page.getByTestId('import-button').tap();
  await page.getByText(t('import:formats.videoLink.description')).tap();
  await page.getByTestId('link-input').fill(text);
  await page.getByTestId('submit-link-button').tap();
}
