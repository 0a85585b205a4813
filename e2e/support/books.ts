/** Model-written books for the Reader's flows and scenes. */
import type {Page} from '@playwright/test';

import {buildEpub, buildXhtml} from '@dev/testing/epub';

import {pickFile} from './device';
import type {Translate} from './fixtures';
import {openSource} from './reader';

export const NOTE_TEXT =
  'The lamp burned whale oil until the year of the great storm.';
export const EXTERNAL_URL = 'https://museum.test/lighthouse';

const CHAPTER_1 = `<h1>The Keeper</h1>
<p><span class="initial">M</span>artha <em>turned</em> the offer down<a epub:type="noteref" href="chapter4.xhtml#lamp"><sup>1</sup></a> and stayed on the rock.
She kept a <a href="chapter3.xhtml#log">logbook</a> that is now in a <a href="${EXTERNAL_URL}">museum</a>.</p>
<figure><img src="cover.png" alt="A lighthouse"/><figcaption>The north light</figcaption></figure>`;
const CHAPTER_2 = `<h1>Winter</h1>
${'<p>The wind came up at dusk, and the boats ran for the harbor one after another.</p>'.repeat(8)}
<p id="log">Nothing to report but fog.</p><h2 id="thaw">The Thaw</h2><p>In March the ice gave way.</p>`;
const CONTENTS = `<nav epub:type="toc"><ol>
<li><a href="chapter2.xhtml">Part One</a><ol><li><a href="chapter2.xhtml">The Keeper</a></li></ol></li>
<li><a href="chapter3.xhtml">Winter</a><ol><li><a href="chapter3.xhtml#thaw">The Thaw</a></li></ol></li>
<li><a href="chapter4.xhtml">Notes</a></li></ol></nav>`;

async function drawLighthouse(page: Page): Promise<Uint8Array> {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), {
      width: 900,
      height: 600,
    });
    const context = canvas.getContext('2d')!;
    for (const [color, path] of [
      ['midnightblue', 'M0 0H900V600H0Z'],
      ['gold', 'M300 170 900 40V300Z'],
      ['ivory', 'M270 140H330L360 500H240Z'],
      ['teal', 'M0 480H900V600H0Z'],
    ]) {
      context.fillStyle = color;
      context.fill(new Path2D(path));
    }
    return canvas.toDataURL();
  });
  return Buffer.from(dataUrl.split(',')[1]!, 'base64');
}

export async function openBook(page: Page, t: Translate, content: Uint8Array) {
  await page.getByTestId('import-button').tap();
  await pickFile(
    page.getByText(t('import:formats.epub.title'), {exact: true}),
    {name: 'book.epub', content},
  );
  // The preview's file system takes long to unpack hundreds of files.
  await page.getByTestId('source-status-ready').waitFor({timeout: 0});
  await openSource(page);
}

/** Opens, at its cover, a book with a note, links, a picture and nested contents. */
export async function openIllustratedBook(page: Page, t: Translate) {
  const book = buildEpub({
    title: 'The North Light',
    cover: await drawLighthouse(page),
    chapters: [
      {body: '<svg viewBox="0 0 9 6"><image xlink:href="cover.png"/></svg>'},
      {
        head: '<style>p {font: 9px/1 Courier; color: red} .initial {font-size: 150%}</style>',
        body: CHAPTER_1,
      },
      {body: CHAPTER_2},
      {
        body: `<aside epub:type="footnote" id="lamp"><p>${NOTE_TEXT}</p></aside>`,
      },
    ],
    files: {'OPS/nav.xhtml': buildXhtml(CONTENTS)},
  });
  await openBook(page, t, book);
}
