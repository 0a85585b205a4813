import {writeFileSync} from 'node:fs';
import {join} from 'node:path';

import {createEpubFormat} from '@core/formats';

import {buildEpub, type TestBook} from './epub';
import {createTestPlatform, type TestPlatform} from './platform';

const INPUT = {filePath: 'book.epub', directory: 'source'};

/** Unpacks and parses a book on a device of its own. */
export async function importEpub(
  book: TestBook | Uint8Array,
  platform: TestPlatform = createTestPlatform(),
) {
  const bytes = 'chapters' in book ? buildEpub(book) : book;
  writeFileSync(join(platform.documentDirectory, INPUT.filePath), bytes);
  const format = createEpubFormat(platform);
  const metadata = await format.prepare(INPUT);
  return {metadata, ...(await format.loadDocument(INPUT))};
}
