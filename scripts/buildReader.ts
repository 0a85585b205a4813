/** Builds the WebView pages: the Reader's, and the one for the articles of imported dictionaries. */
import {readFileSync} from 'node:fs';
import {join} from 'node:path';

import subsetFont from 'subset-font';

import {buildPage} from './buildPage';

const FEATURE_DIRECTORY = join(__dirname, '../src/features');
const FONT_DIRECTORY = join(__dirname, '../assets/fonts');

/** Latin with its diacritics, punctuation, currency signs and ligatures. */
const CODE_POINT_RANGES = [
  [0x20, 0x36f],
  [0x1e00, 0x1eff],
  [0x2000, 0x2122],
  [0xfb00, 0xfb06],
] as const;

async function createFontFace(
  fileName: string,
  weight: number,
  style = 'normal',
) {
  const characters = CODE_POINT_RANGES.flatMap(([first, last]) =>
    Array.from({length: last - first + 1}, (_, index) =>
      String.fromCodePoint(first + index),
    ),
  );
  const font = await subsetFont(
    readFileSync(join(FONT_DIRECTORY, fileName)),
    characters.join(''),
    {targetFormat: 'woff2'},
  );
  return `@font-face{font-family:Literata;font-weight:${weight};font-style:${style};src:url(data:font/woff2;base64,${font.toString('base64')})}`;
}

async function buildPages(): Promise<void> {
  await buildPage({
    directory: join(FEATURE_DIRECTORY, 'dictionaries'),
    name: 'article',
    directives: ["font-src 'self' file: data:", "img-src 'self' file: data:"],
  });
  await buildPage({
    directory: join(FEATURE_DIRECTORY, 'reader'),
    name: 'reader',
    directives: [
      'font-src data:',
      // Only the page's script reads files, so a book's markup and CSS can load none.
      'img-src blob: data:',
      "connect-src 'self' file:",
    ],
    fontFaces:
      (await createFontFace('Literata-Regular.ttf', 400)) +
      (await createFontFace('Literata-Italic.ttf', 400, 'italic')) +
      (await createFontFace('Literata-SemiBold.ttf', 600)),
  });
}

buildPages().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
