import {writeFileSync} from 'node:fs';
import {join} from 'node:path';

import {createEpubFormat} from '@core/formats';

import {buildEpub, type TestBook} from './epub';
import {createTestPlatform, type TestPlatform} from './platform';

/** Unpacks and parses a book on a device of its own. */
export async function importEpub(
  book: TestBook | Uint8Array,
  platform: TestPlatform = createTestPlatform(),
  onProgress?: (fraction: number) => void,
) {
  const input = {filePath: 'book.epub', directory: 'source', onProgress};
  const bytes = 'chapters' in book ? buildEpub(book) : book;
  writeFileSync(join(platform.documentDirectory, input.filePath), bytes);
  const format = createEpubFormat(platform);
  const metadata = await format.prepare(input);
  return {metadata, ...(await format.loadDocument(input))};
}
