import type {Font} from '@cantoo/fontkit';
import {CustomFontSubsetEmbedder} from '@cantoo/pdf-lib';

/** Writing a subset is one synchronous step, whose duration grows with its glyph count. */
const MAX_CLUSTERS_PER_SUBSET = 256;
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

export interface FontSubset {
  /** Its key in the font resources of a page. */
  resourceName: string;
  embedder: CustomFontSubsetEmbedder;
}

/** PDF tells the subsets of one font apart by six capital letters before its name. */
function createSubsetTag(index: number): string {
  const high = LETTERS.charAt(Math.floor(index / LETTERS.length));
  return `PHRA${high}${LETTERS.charAt(index % LETTERS.length)}`;
}

/** Spreads the used glyphs of `face` over subsets that can be written one at a time. */
export async function createFontSubsets(
  name: string,
  face: Font,
  bytes: Uint8Array,
) {
  const createSubset = async (index: number): Promise<FontSubset> => ({
    resourceName: `${name}-${index}`,
    embedder: await CustomFontSubsetEmbedder.for(
      {create: () => face},
      bytes,
      `${createSubsetTag(index)}+${name}`,
    ),
  });
  // Layout is synchronous and pdf-lib's factory is not, so all subsets exist beforehand.
  const firstSubset = await createSubset(0);
  const subsets = [firstSubset];
  while (subsets.length * MAX_CLUSTERS_PER_SUBSET < face.numGlyphs) {
    subsets.push(await createSubset(subsets.length));
  }
  let clusterCount = 0;

  return {
    /** Returns the subset for a new cluster. With combining marks, clusters can outnumber glyphs. */
    assignSubset: (): FontSubset =>
      subsets[Math.floor(clusterCount++ / MAX_CLUSTERS_PER_SUBSET)] ??
      firstSubset,
    listUsedSubsets: (): FontSubset[] =>
      subsets.slice(0, Math.ceil(clusterCount / MAX_CLUSTERS_PER_SUBSET)),
  };
}
