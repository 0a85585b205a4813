import type {PDFContext, PDFRef} from '@cantoo/pdf-lib';

import {createTimeSlicer} from '@core/async';
import type {Platform} from '@core/platform';

import {
  type Cluster,
  createEmbeddedFont,
  type EmbeddedFont,
} from './embeddedFont';

const PRIMARY_FONTS = {
  display: 'Lexend-SemiBold',
  serif: 'Literata-Regular',
  serifBold: 'Literata-SemiBold',
  serifItalic: 'Literata-Italic',
  sans: 'NotoSans-Regular',
  chinese: 'NotoSansSC-Common',
};
const RARE_CHINESE_FONT = 'NotoSansSC-Rare';
const FALLBACK_FONTS = [
  PRIMARY_FONTS.sans,
  PRIMARY_FONTS.chinese,
  RARE_CHINESE_FONT,
];
const REPLACEMENT_CHARACTER = '□';

export type Typeface = keyof typeof PRIMARY_FONTS;
export type FontSet = Awaited<ReturnType<typeof loadFontSet>>;

export function isChineseFont({name}: EmbeddedFont): boolean {
  return name === PRIMARY_FONTS.chinese || name === RARE_CHINESE_FONT;
}

export async function loadFontSet(readFont: Platform['readFont']) {
  const fonts = new Map<string, EmbeddedFont>();
  const checkedCharacters = new Set('\t\n\r');
  const missingCharacters = new Set<string>();
  const yieldIfDue = createTimeSlicer();

  async function loadFont(name: string): Promise<void> {
    const bytes = await readFont(`${name}.ttf`);
    fonts.set(name, await createEmbeddedFont(name, bytes));
  }

  function findCluster(text: string, typeface: Typeface): Cluster | null {
    let cluster = fonts.get(PRIMARY_FONTS[typeface])?.shapeCluster(text);
    for (const name of FALLBACK_FONTS) {
      cluster ??= fonts.get(name)?.shapeCluster(text);
    }
    return cluster ?? null;
  }

  for (const name of Object.values(PRIMARY_FONTS)) {
    await loadFont(name);
  }

  return {
    /** Loads the large font of rare Chinese characters if the others do not cover `text`. */
    async loadFontsFor(text: string): Promise<void> {
      for (const character of new Set(text)) {
        if (checkedCharacters.has(character) || fonts.has(RARE_CHINESE_FONT)) {
          continue;
        }
        checkedCharacters.add(character);
        if (
          !FALLBACK_FONTS.some(name => fonts.get(name)?.hasGlyphs(character))
        ) {
          await loadFont(RARE_CHINESE_FONT);
        }
      }
    },
    /** Falls back to other fonts, then to the plain form of a styled letter, and then to a box. */
    shapeCluster(text: string, typeface: Typeface): Cluster {
      const cluster =
        findCluster(text, typeface) ??
        findCluster(text.normalize('NFKC'), typeface);
      if (cluster) {
        return cluster;
      }
      missingCharacters.add(text);
      const replacement = findCluster(REPLACEMENT_CHARACTER, 'chinese');
      if (!replacement) {
        throw new Error(`No font has a glyph for ${REPLACEMENT_CHARACTER}`);
      }
      return replacement;
    },
    listMissingCharacters: () => [...missingCharacters],
    /** Resolves with the subsets that were used, by resource name. */
    async embedSubsets(context: PDFContext): Promise<Record<string, PDFRef>> {
      const references: Record<string, PDFRef> = {};
      const subsets = [...fonts.values()].flatMap(font =>
        font.listUsedSubsets(),
      );
      for (const {resourceName, embedder} of subsets) {
        await yieldIfDue();
        references[resourceName] = await embedder.embedIntoContext(context);
      }
      return references;
    },
  };
}
