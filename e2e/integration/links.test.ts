import {countSources} from '@core/corpus';
import {importLink} from '@core/links';
import {serveContent, startWebSite} from '@dev/testing/webSite';

import {
  ARTICLE_HTML,
  ARTICLE_PARAGRAPHS,
  ARTICLE_TITLE,
  buildVoyagePdf,
} from '../support/documents';
import {createBookFile, startFileFixture} from './support/fileFixture';

function startDevices() {
  return startFileFixture({startJobs: true});
}

/** Imports what `handleRequest` serves, and resolves with its Source. */
async function importServedLink(device, handleRequest, path = '/ferry') {
  const site = await startWebSite({[path]: handleRequest});
  onTestFinished(site.close);
  const {importer} = device.account;
  const id = await importLink(
    {...device.services, importer},
    {url: site.url + path},
  );
  await importer.waitUntilIdle();
  return device.getSource(id);
}

test('a page becomes a text with its title and address', async () => {
  const {phone} = await startDevices();
  expect(
    await importServedLink(phone, serveContent(ARTICLE_HTML)),
  ).toMatchObject({
    type: 'text',
    title: ARTICLE_TITLE,
    uri: expect.stringMatching(/^http:.*\/ferry$/),
    isReadable: true,
  });
});

test('a page is decoded by the charset of its header', async () => {
  const {phone} = await startDevices();
  await importServedLink(
    phone,
    serveContent(
      Buffer.from(ARTICLE_HTML, 'latin1'),
      'text/html; charset=iso-8859-1',
    ),
  );
  const rows = await phone.account.database.selectAll(
    'SELECT text FROM sentences WHERE is_heading = 0 ORDER BY sentence_index',
  );
  expect(rows.map(({text}) => text)).toEqual(ARTICLE_PARAGRAPHS);
});

test("the site does not receive the account's token", async () => {
  const {phone} = await startDevices();
  const handleRequest = vi.fn(
    serveContent(ARTICLE_PARAGRAPHS[0], 'text/plain'),
  );
  await importServedLink(phone, handleRequest);
  expect(handleRequest.mock.calls[0][0].headers).not.toHaveProperty(
    'authorization',
  );
});

test('a guest imports a linked PDF, whatever its Content-Type', async () => {
  const guest = await (await startDevices()).addGuestDevice();
  const source = await importServedLink(
    guest,
    serveContent(await buildVoyagePdf(), 'text/html'),
    '/The%20Voyage.pdf',
  );
  expect(source).toMatchObject({
    type: 'pdf',
    title: 'The Voyage',
    cacheState: 'cached',
  });
});

test('a link without an extension imports an EPUB', async () => {
  const {phone} = await startDevices();
  const source = await importServedLink(
    phone,
    serveContent(createBookFile('Tides').content, 'application/octet-stream'),
  );
  expect(source).toMatchObject({type: 'epub', title: 'Tides'});
});

test('a guest needs to sign in for an article', async () => {
  const guest = await (await startDevices()).addGuestDevice();
  await expect(
    importServedLink(guest, serveContent(ARTICLE_HTML)),
  ).rejects.toMatchObject({code: 'signInRequired'});
});

test('a page without an article leaves nothing behind', async () => {
  const {phone} = await startDevices();
  await expect(
    importServedLink(phone, serveContent('<div id="app"></div>')),
  ).rejects.toMatchObject({code: 'noArticle'});
  expect(await countSources(phone.account.database)).toBe(0);
  expect(await phone.files.listDirectory('links')).toEqual([]);
});

test('a page in an undeclared legacy encoding is refused', async () => {
  const {phone} = await startDevices();
  await expect(
    importServedLink(phone, serveContent(Buffer.from(ARTICLE_HTML, 'latin1'))),
  ).rejects.toMatchObject({code: 'unknownEncoding'});
});

test('a file larger than the free space is refused before it arrives', async () => {
  const {phone} = await startDevices();
  phone.files.getFreeBytes = async () => 50_000_000;
  const headers = {
    'Content-Type': 'application/pdf',
    'Content-Length': 60_000_000,
  };
  await expect(
    importServedLink(phone, (_request, response) =>
      response.writeHead(200, headers).flushHeaders(),
    ),
  ).rejects.toMatchObject({code: 'diskFull'});
});
