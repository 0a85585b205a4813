import * as fontkit from '@cantoo/fontkit';

import {createFontSubsets, type FontSubset} from './fontSubsets';

/** PDF measures glyphs in thousandths of the font size. */
export const UNITS_PER_EM = 1000;
const GLYPH_CODE_LENGTH = 4;

/** A character with its combining marks, shaped in one font. */
export interface Cluster {
  text: string;
  font: EmbeddedFont;
  /** Of the subset that has its glyphs. */
  resourceName: string;
  /** In `UNITS_PER_EM`. */
  width: number;
  /** The elements of a `TJ` array that draw it. */
  operands: string;
}

export interface EmbeddedFont {
  name: string;
  hasGlyphs(text: string): boolean;
  /** Adds the glyphs of `text` to a subset. Returns null if the font lacks one. */
  shapeCluster(text: string): Cluster | null;
  /** Returns the change to the advance of `left`, in `UNITS_PER_EM`. */
  getKerning(left: string, right: string): number;
  listUsedSubsets(): FontSubset[];
}

/** Shaping is slow without a JIT, so each cluster and each kerning pair is shaped once. */
export async function createEmbeddedFont(
  name: string,
  bytes: Uint8Array,
): Promise<EmbeddedFont> {
  const face = fontkit.create(bytes) as fontkit.Font;
  const {assignSubset, listUsedSubsets} = await createFontSubsets(
    name,
    face,
    bytes,
  );
  const scale = UNITS_PER_EM / face.unitsPerEm;
  const clusters = new Map<string, Cluster | null>();
  const kerningByPair = new Map<string, number>();

  function createCluster(text: string): Cluster {
    const {embedder, resourceName} = assignSubset();
    const codes = embedder.encodeText(text).asString();
    if (text.length === 1 && codes.length === GLYPH_CODE_LENGTH) {
      const advanceWidth =
        face.glyphForCodePoint(text.charCodeAt(0))?.advanceWidth ?? 0;
      return {
        text,
        font,
        resourceName,
        width: advanceWidth * scale,
        operands: `<${codes}>`,
      };
    }
    const {glyphs, positions} = face.layout(text);
    let width = 0;
    let operands = '';
    positions?.forEach(({xAdvance, xOffset}, index) => {
      const start = index * GLYPH_CODE_LENGTH;
      const code = codes.slice(start, start + GLYPH_CODE_LENGTH);
      const excess = xOffset + (glyphs[index]?.advanceWidth ?? 0) - xAdvance;
      operands += `${formatShift(xOffset * scale)}<${code}>${formatShift(-excess * scale)}`;
      width += xAdvance * scale;
    });
    return {text, font, resourceName, width, operands};
  }

  function measureKerning(pair: string): number {
    const {glyphs, positions} = face.layout(pair, {liga: false});
    const kerning =
      (positions?.[0]?.xAdvance ?? 0) - (glyphs[0]?.advanceWidth ?? 0);
    return kerning * scale;
  }

  const font: EmbeddedFont = {
    name,
    hasGlyphs: text =>
      [...text].every(character =>
        face.hasGlyphForCodePoint(character.codePointAt(0) ?? 0),
      ),
    shapeCluster(text) {
      let cluster = clusters.get(text);
      if (cluster === undefined) {
        cluster = font.hasGlyphs(text) ? createCluster(text) : null;
        clusters.set(text, cluster);
      }
      return cluster;
    },
    getKerning(left, right) {
      const pair = left + right;
      let kerning = kerningByPair.get(pair);
      if (kerning === undefined) {
        kerning = measureKerning(pair);
        kerningByPair.set(pair, kerning);
      }
      return kerning;
    },
    listUsedSubsets,
  };
  return font;
}

/** Returns the element of a `TJ` array that moves right by `distance`, in `UNITS_PER_EM`. */
export function formatShift(distance: number): string {
  const roundedDistance = Math.round(distance);
  return roundedDistance === 0 ? '' : ` ${-roundedDistance}`;
}
