import {createTestPlatform} from '@dev/testing/platform';

import {ensurePageFile} from '../logic/pageFile';
import {READER_PAGE_HASH, READER_PAGE_HTML} from '../readerPage.generated';

test('the page of an earlier build is replaced', async () => {
  const {files} = createTestPlatform();
  await files.writeText('reader/0123.html', 'earlier build');
  const path = await ensurePageFile(files);
  expect(await files.readText(path)).toBe(READER_PAGE_HTML);
  expect(await files.listDirectory('reader')).toEqual([
    `${READER_PAGE_HASH}.html`,
  ]);
});

test('an unchanged page is not written again', async () => {
  const {files} = createTestPlatform();
  await ensurePageFile(files);
  const writeText = jest.spyOn(files, 'writeText');
  await ensurePageFile(files);
  expect(writeText).not.toHaveBeenCalled();
});

test('the page allows only its own script', () => {
  expect(READER_PAGE_HTML).toMatch(
    /"default-src 'none'; script-src 'sha256-\S+';/,
  );
});

test('the page allows no remote or file URL in markup and CSS', () => {
  expect(READER_PAGE_HTML).toContain(
    "style-src 'unsafe-inline'; font-src data:; img-src blob: data:;",
  );
});
