import {expect, type Page} from '@playwright/test';

import {createWav} from '@dev/testing/audio';

import {buildMdd, buildMdx} from '../../server/dev/testing/buildMdict';
import {pickFile} from './device';
import type {Translate} from './fixtures';
import {importText} from './import';
import {tapButton} from './phrases';
import {openSource} from './reader';
import {openSettings} from './settings';

interface DictionaryFile {
  name: string;
  content: string | Buffer;
}

/** Model-written, as is the rest of this dictionary. Its colors suit a white page only. */
const STYLESHEET = `
body {color: #000; background: #fff; font-size: 15px}
.word {color: #00008b; font: bold 20px serif}
.sound {color: #555}
.class {background: #b22222; color: #fff; padding: 0 5px; border-radius: 4px}
.sense {margin-top: 8px; counter-increment: sense}
.sense::before {content: counter(sense) " "; color: #000; font-weight: bold}
.example {color: #1a4d8f; font-style: italic; margin-left: 14px}
.note {background: #fff8dc; border-left: 3px solid #daa520; padding: 8px; margin: 8px 0}`;
const ANCHOR_PICTURE =
  '<svg xmlns="http://www.w3.org/2000/svg" width="150" height="150" viewBox="0 0 24 24" fill="none" stroke="#222"><circle cx="12" cy="5" r="2"/><path d="M12 7v14M8 10h8M4 14c1 9 15 9 16 0"/></svg>';
const ANCHOR_ARTICLE = `<link rel="stylesheet" href="harbor.css">
<script>document.title = 'script ran'</script>
<span class="word">an·chor</span> <span class="sound">/ˈæŋkə(r)/</span>
<a href="sound://anchor.wav"><span class="icon"></span></a>
<span class="class">noun</span> <a href="#verb">verb</a>
<div class="sense">a heavy hook that keeps a boat from drifting 锚</div>
<div class="example">We let the anchor down near the reef. 我们在礁石旁抛了锚。</div>
<div class="sense">someone who makes others feel steady 支柱，依靠</div>
<div class="example">Her aunt was the anchor of the household. 姑妈是全家的支柱。</div>
<div class="note">See also <a href="entry://harbor">harbor</a></div>
<img src="anchor.svg" alt="An anchor" onload="document.title = 'script ran'">
<p id="verb"><span class="class">verb</span></p>
<div class="sense">to stop a boat by lowering its hook 抛锚，停泊</div>
<div class="example">They anchored for the night. 他们抛锚过夜。</div>`;

export const HARBOR_FILES: DictionaryFile[] = [
  {
    name: 'harbor.mdx',
    content: buildMdx(
      [
        ['anchor', ANCHOR_ARTICLE],
        [
          'harbor',
          '<span class="word">har·bor</span><div class="sense">calm water where boats shelter 港口</div>',
        ],
      ],
      {title: '港湾英汉双解词典'},
    ),
  },
  {name: 'harbor.css', content: STYLESHEET},
  {
    name: 'harbor.mdd',
    content: buildMdd([
      ['anchor.svg', Buffer.from(ANCHOR_PICTURE)],
      ['anchor.wav', createWav(30_000)],
    ]),
  },
];

/** Goes from the Library to the Dictionaries screen. */
export async function openDictionaries(page: Page) {
  await openSettings(page);
  await page.getByTestId('dictionaries-row').tap();
}

export async function pickDictionaryFiles(page: Page, files: DictionaryFile[]) {
  await pickFile(page.getByTestId('import-dictionary-button'), ...files);
}

/** Goes from the Dictionaries screen to a new text in the Reader. */
export async function openNewText(page: Page, t: Translate, text: string) {
  await tapButton(page, t('back'));
  await expect(page.getByTestId('dictionaries-screen')).toBeHidden();
  await tapButton(page, t('back'));
  await importText(page, t, {title: 'The Bay', text});
  await openSource(page);
}

export function getArticle(page: Page) {
  return page.getByTestId('article').locator('iframe:visible').contentFrame();
}
