declare module 'subset-font' {
  /** Resolves with a font that has only the glyphs for `text`. */
  export default function subsetFont(
    font: Buffer,
    text: string,
    options: {targetFormat: 'sfnt' | 'woff' | 'woff2'},
  ): Promise<Buffer>;
}
