import type {FileStore} from '@core/platform';

import {READER_PAGE_HASH, READER_PAGE_HTML} from '../readerPage.generated';

const PAGE_DIRECTORY = 'reader';
const PAGE_PATH = `${PAGE_DIRECTORY}/${READER_PAGE_HASH}.html`;
const TEMPORARY_PATH = `${PAGE_DIRECTORY}/page.tmp`;

/** Replaces the page of any other build with this build's, and resolves with its path. */
export async function ensurePageFile(files: FileStore): Promise<string> {
  if ((await files.getSize(PAGE_PATH)) === null) {
    await files.delete(PAGE_DIRECTORY);
    await files.writeText(TEMPORARY_PATH, READER_PAGE_HTML);
    await files.move(TEMPORARY_PATH, PAGE_PATH);
  }
  return PAGE_PATH;
}
