/** Writes the fonts that only PDF export uses into generated/fonts, which both native projects package. */
import {copyFileSync, mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

import subsetFont from 'subset-font';

const PACKAGE_DIRECTORY = join(__dirname, '../node_modules/@expo-google-fonts');
const OUTPUT_DIRECTORY = join(__dirname, '../generated/fonts');
const LAST_IDEOGRAPH = 0x323af;

function listRange(first: number, last: number): number[] {
  return Array.from({length: last - first + 1}, (_, index) => first + index);
}

/** Returns the 6,763 ideographs and the symbols of GB 2312. */
function getCommonCharacters(): string {
  const bytes = listRange(0xa1, 0xf7).flatMap(leadByte =>
    listRange(0xa1, 0xfe).flatMap(trailByte => [leadByte, trailByte]),
  );
  return new TextDecoder('gbk').decode(Uint8Array.from(bytes));
}

function copyPackageFile(path: string, outputName: string): void {
  copyFileSync(
    join(PACKAGE_DIRECTORY, path),
    join(OUTPUT_DIRECTORY, outputName),
  );
}

async function writeChineseSubset(outputName: string, characters: string) {
  const font = readFileSync(
    join(
      PACKAGE_DIRECTORY,
      'noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
    ),
  );
  writeFileSync(
    join(OUTPUT_DIRECTORY, outputName),
    await subsetFont(font, characters, {targetFormat: 'sfnt'}),
  );
}

async function buildFonts(): Promise<void> {
  mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  copyPackageFile(
    'noto-sans/400Regular/NotoSans_400Regular.ttf',
    'NotoSans-Regular.ttf',
  );
  copyPackageFile('noto-sans/LICENSE_FONT', 'NotoSans-LICENSE.txt');
  copyPackageFile('noto-sans-sc/LICENSE_FONT', 'NotoSansSC-LICENSE.txt');

  // Most exports then read only the smaller file into memory.
  const commonCharacters = getCommonCharacters();
  const commonSet = new Set(commonCharacters);
  const rareCharacters = listRange(0x2000, LAST_IDEOGRAPH)
    .map(codePoint => String.fromCodePoint(codePoint))
    .filter(character => !commonSet.has(character));
  await writeChineseSubset('NotoSansSC-Common.ttf', commonCharacters);
  await writeChineseSubset('NotoSansSC-Rare.ttf', rareCharacters.join(''));
}

buildFonts().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
