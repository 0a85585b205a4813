import {mkdir, writeFile} from 'node:fs/promises';
import {dirname} from 'node:path';

import type {Page} from '@playwright/test';

/** Bounds the wait on a screen with an endless animation. */
const MAX_CAPTURE_COUNT = 8;
const CAPTURE_INTERVAL_MS = 100;

/** Captures `page` until two consecutive images are equal, and writes the last. */
export async function writeStableScreenshot(page: Page, outputPath: string) {
  let image = Buffer.alloc(0);
  for (let count = 0; count < MAX_CAPTURE_COUNT; count++) {
    const previousImage = image;
    await page.waitForTimeout(CAPTURE_INTERVAL_MS);
    image = await page.screenshot({animations: 'disabled'});
    if (image.equals(previousImage)) {
      break;
    }
  }
  await mkdir(dirname(outputPath), {recursive: true});
  await writeFile(outputPath, image);
}
