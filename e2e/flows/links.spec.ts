import {serveContent, startWebSite} from '@dev/testing/webSite';

import {expect, signIn, test} from '../support';
import {ARTICLE_HTML, ARTICLE_TITLE} from '../support/documents';
import {importText} from '../support/import';
import {getVisibleText, openSource} from '../support/reader';

let site;

test.beforeAll(async () => {
  site = await startWebSite({
    '/ferry': serveContent(ARTICLE_HTML, 'text/html; charset=utf-8'),
  });
});

test.afterAll(() => site.close());

test('share text imports the article that it links to', async ({
  page,
  email,
  t,
}) => {
  await signIn(page, email);
  await importText(page, t, {
    text: `【渡轮为什么晚点】${site.url}/ferry，快来看`,
  });
  await openSource(page, ARTICLE_TITLE);
  expect(await getVisibleText(page)).toContain(
    'The morning ferry has not left',
  );
});

test("the preview's proxy refuses a request from another origin", async ({
  request,
}) => {
  const response = await request.post('/public-url', {
    headers: {Origin: site.url},
    data: {url: `${site.url}/ferry`, headers: {}},
  });
  expect(response.status()).toBe(403);
});
