import {expect, type Page} from '@playwright/test';

import {buildEpub} from '@dev/testing/epub';

import {pickFile} from './device';
import type {Translate} from './fixtures';

export const FILE_URL = '**/api/sources/*/file';

async function drawCover(page: Page, title: string, color: string) {
  const dataUrl = await page.evaluate(
    cover => {
      const canvas = Object.assign(document.createElement('canvas'), {
        width: 300,
        height: 435,
      });
      const context = canvas.getContext('2d')!;
      context.fillStyle = cover.color;
      context.fillRect(0, 0, 300, 435);
      context.fillStyle = 'cornsilk';
      context.arc(150, 290, 70, 0, 2 * Math.PI);
      context.fill();
      context.font = 'bold 44px serif';
      context.textAlign = 'center';
      context.fillText(cover.title, 150, 120, 260);
      return canvas.toDataURL();
    },
    {title, color},
  );
  return Buffer.from(dataUrl.split(',')[1]!, 'base64');
}

/** Builds an EPUB with an author and a cover. */
export async function createBookFile(
  page: Page,
  title: string,
  coverColor = 'midnightblue',
) {
  const content = buildEpub({
    title,
    author: 'Ada Marsh',
    cover: await drawCover(page, title, coverColor),
    chapters: [
      {
        title: 'The Harbor',
        body: '<p>We set off at dawn, and nobody gave up.</p>',
      },
      {title: 'Open Water', body: '<p>By noon we had run out of bread.</p>'},
    ],
  });
  return {name: `${title}.epub`, content};
}

/** Picks `file`, from the Library and back to it, without waiting for its upload. */
export async function submitBook(
  page: Page,
  t: Translate,
  file: Parameters<typeof pickFile>[1],
) {
  await page.getByTestId('import-button').tap();
  await pickFile(page.getByText(t('import:formats.epub.description')), file);
  await expect(page.getByTestId('import-screen')).toBeHidden();
}
