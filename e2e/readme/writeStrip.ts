import {mkdir, readFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';

import type {Page} from '@playwright/test';

const SCREENSHOT_DIRECTORY = join(__dirname, '../../screenshots/readme');
const IMAGE_DIRECTORY = join(__dirname, '../../docs/images');

/** Runs in the browser. Takes PNG images and resolves with one WebP image, all in base64. */
async function drawStrip(screenshots: string[]) {
  const [width, height, gap, border] = [585, 1266, 48, 9];
  const canvas = document.createElement('canvas');
  canvas.width = screenshots.length * (width + gap) - gap + 2 * border;
  canvas.height = height + 2 * border;
  const context = canvas.getContext('2d')!;
  context.imageSmoothingQuality = 'high';
  context.lineWidth = 2 * border;
  context.strokeStyle = '#30343b';
  for (const [index, screenshot] of screenshots.entries()) {
    const image = new Image();
    image.src = `data:image/png;base64,${screenshot}`;
    await image.decode();
    const x = border + index * (width + gap);
    const outline = new Path2D();
    outline.roundRect(x, border, width, height, 66);
    context.save();
    context.stroke(outline);
    context.clip(outline);
    context.drawImage(image, x, border, width, height);
    context.restore();
  }
  return canvas.toDataURL('image/webp', 0.9).split(',')[1]!;
}

/** Writes docs/images/NAME.webp, with the captured screenshots side by side. */
export async function writeStrip(
  page: Page,
  name: string,
  screenshotNames: string[],
) {
  const screenshots = await Promise.all(
    screenshotNames.map(screenshotName =>
      readFile(join(SCREENSHOT_DIRECTORY, `${screenshotName}.png`), 'base64'),
    ),
  );
  const strip = await page.evaluate(drawStrip, screenshots);
  await mkdir(IMAGE_DIRECTORY, {recursive: true});
  await writeFile(join(IMAGE_DIRECTORY, `${name}.webp`), strip, 'base64');
}
