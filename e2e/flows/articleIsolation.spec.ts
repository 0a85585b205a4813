import {once} from 'node:events';
import {writeFileSync} from 'node:fs';
import {createServer} from 'node:http';
import {pathToFileURL} from 'node:url';

import type {Locator} from '@playwright/test';

import {buildMdx} from '../../server/dev/testing/buildMdict';
import {ARTICLE_PAGE_HTML} from '../../src/features/dictionaries/articlePage.generated';
import {expect, signIn, test} from '../support';
import {
  getArticle,
  openDictionaries,
  openNewText,
  pickDictionaryFiles,
} from '../support/dictionaries';
import {tapWord} from '../support/reader';

let server;
let origin: string;
let requestedPaths: string[];

/** Unless blocked, this article sets the title and requests paths of `origin`. */
const createActiveArticle = () => `
  <p>a heavy hook</p>
  <script src="${origin}/script"></script>
  <link rel="stylesheet" href="${origin}/stylesheet.css">
  <style>
    @import "${origin}/import";
    @font-face {font-family: remote; src: url(${origin}/font)}
    p {font-family: remote; background: url(${origin}/background)}
  </style>
  <iframe src="${origin}/frame"></iframe>
  <object data="${origin}/object"></object>
  <audio src="${origin}/audio" autoplay></audio>
  <img src="${origin}/picture" onerror="document.title = 'script ran'">
  <details open ontoggle="document.title = 'script ran'"></details>`;

async function expectIsolation(body: Locator) {
  await body.evaluate(() =>
    document.fonts.ready.then(() => new Promise(requestAnimationFrame)),
  );
  expect(await body.evaluate(() => document.title)).toBe('');
  // This request shows that the browser can reach the server, and follows any of the article's.
  await body.page().goto(`${origin}/control`);
  expect(requestedPaths.filter(path => path !== '/favicon.ico')).toEqual([
    '/control',
  ]);
}

test.beforeEach(async () => {
  requestedPaths = [];
  server = createServer((request, response) => {
    requestedPaths.push(request.url);
    response.end('ok');
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  origin = `http://127.0.0.1:${server.address().port}`;
});

test.afterEach(() => {
  server.close();
  server.closeAllConnections();
});

test('an imported article runs no script and loads nothing remote', async ({
  page,
  t,
  email,
}) => {
  await signIn(page, email);
  await openDictionaries(page);
  await pickDictionaryFiles(page, [
    {
      name: 'active.mdx',
      content: buildMdx([['anchor', createActiveArticle()]]),
    },
  ]);
  await expect(page.getByTestId('stored-dictionary')).toBeVisible();
  await openNewText(page, t, 'The anchor held through the night.');
  await tapWord(page, 'anchor');
  await expect(getArticle(page).getByText('a heavy hook')).toBeVisible();

  await expectIsolation(getArticle(page).locator('body'));
});

test('the page alone blocks them in HTML that was not sanitized', async ({
  browser,
}, testInfo) => {
  const pagePath = testInfo.outputPath('article.html');
  writeFileSync(pagePath, ARTICLE_PAGE_HTML);
  const page = await browser.newPage();
  await page.addInitScript('window.ReactNativeWebView = {postMessage() {}}');
  await page.goto(pathToFileURL(pagePath).href);

  await page.evaluate(
    data => window.dispatchEvent(new MessageEvent('message', {data})),
    JSON.stringify({
      html: createActiveArticle(),
      stylesheet: '',
      colors: {},
      fontScale: 1,
    }),
  );

  await expect(page.locator('img')).toHaveJSProperty('complete', true);
  await expectIsolation(page.locator('body'));
  await page.close();
});
