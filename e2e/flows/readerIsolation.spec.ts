import {once} from 'node:events';
import {createServer} from 'node:http';

import {buildEpub} from '@dev/testing/epub';

import {expect, getWebView, signIn, test} from '../support';
import {openBook} from '../support/books';
import {tapBookElement, tapWord} from '../support/reader';

const SCRIPT =
  "console.log('book script');(window.ReactNativeWebView||parent.ReactNativeWebView).postMessage('book script')";

/** Every URL that must not load contains "forbidden". */
function buildActiveBook(serverUrl: string) {
  const remoteUrl = `${serverUrl}/forbidden`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="20" height="20" onload="${SCRIPT}"><script>${SCRIPT}</script><use href="${remoteUrl}#a"/><circle r="20"/></svg>`;
  const head = `<meta http-equiv="refresh" content="0;url=${remoteUrl}"/><base href="${remoteUrl}/"/>
    <script>${SCRIPT}</script><script src="forbidden.js"></script>
    <link rel="stylesheet" href="${remoteUrl}"/><link rel="preconnect" href="${remoteUrl}"/>
    <link rel="stylesheet" href="../../forbidden.css"/>
    <style>@import "${remoteUrl}"; @font-face {font-family: a; src: url(${remoteUrl})}
    p {font-family: a; background: url(../../forbidden.png)}</style>`;
  const body = `<p style="background: url(${remoteUrl})">The harbor was quiet.</p>
    <p><a href="javascript:${SCRIPT}" onclick="${SCRIPT}" onpointerdown="${SCRIPT}">Scripted</a></p>
    <p><a href="../../forbidden.html">Outside</a></p>
    <script>${SCRIPT}</script>${svg}<img src="drawing.svg" onload="${SCRIPT}" srcset="${remoteUrl}"/>
    <img src="${remoteUrl}" onerror="${SCRIPT}"/><img src="../../forbidden.png"/>
    <img src="%2E%2E%2F%2E%2E%2Fforbidden.png"/><svg><image href="${remoteUrl}"/></svg>
    <iframe src="${remoteUrl}"></iframe><iframe srcdoc="&lt;script>${SCRIPT}&lt;/script>"></iframe>
    <object data="drawing.svg"></object><embed src="drawing.svg"/><video src="${remoteUrl}" poster="${remoteUrl}"></video>
    <input autofocus="" onfocus="${SCRIPT}"/><details open="" ontoggle="${SCRIPT}"></details>`;
  return buildEpub({
    chapters: [{head, body}],
    files: {'OPS/forbidden.js': SCRIPT, 'OPS/drawing.svg': svg},
  });
}

const server = createServer((_request, response) => response.end());
test.beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
test.afterAll(() => server.close());

test('a book runs no script and loads nothing from outside its directory', async ({
  page,
  email,
  t,
}) => {
  const activity: string[] = [];
  server.on('connection', () => activity.push('forbidden connection'));
  page.context().on('request', request => activity.push(request.url()));
  page.context().on('console', message => activity.push(message.text()));
  await signIn(page, email);
  await page.evaluate(() =>
    window.addEventListener('message', ({data}) => console.log(data)),
  );

  await openBook(
    page,
    t,
    buildActiveBook(`http://127.0.0.1:${server.address().port}`),
  );
  const book = getWebView(page).locator('main');
  await tapBookElement(page, book.getByText('Scripted'));
  await tapBookElement(page, book.getByText('Outside'));
  await tapWord(page, 'harbor');

  // These show that `activity` records the page's requests and bridge messages.
  expect(activity.join()).toContain('/book/OPS/drawing.svg');
  expect(activity.join()).toContain('wordTapped');
  expect(activity.filter(entry => /forbidden|book script/.test(entry))).toEqual(
    [],
  );
  await expect(
    book.locator('script, iframe, object, embed, svg, meta, [href]'),
  ).toHaveCount(0);
  await expect(book.locator('img')).toHaveCount(2);
});
