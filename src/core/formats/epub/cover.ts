import type {BookFiles} from './bookFiles';
import type {EpubPackage, SpineItem} from './epubPackage';
import {resolveHref} from './href';

const MAX_COVER_PAGE_BYTES = 20_000;

/** Image cannot display SVG, but most SVG covers wrap a picture in a data URL. */
async function extractEmbeddedImage(book: BookFiles, svgPath: string) {
  const svg = await book.readText(svgPath);
  for (const extension of ['jpeg', 'png']) {
    const prefix = `"data:image/${extension};base64,`;
    const prefixOffset = svg.indexOf(prefix);
    if (prefixOffset >= 0) {
      const start = prefixOffset + prefix.length;
      const imagePath = `${svgPath}.${extension}`;
      await book.writeBase64(
        imagePath,
        svg.slice(start, svg.indexOf('"', start)),
      );
      return imagePath;
    }
  }
  return null;
}

/** Returns the image of a page that has no text. */
async function findPageImage(book: BookFiles, {path, isMarkup}: SpineItem) {
  if (!isMarkup) {
    return path;
  }
  if (Number(await book.getSize(path)) > MAX_COVER_PAGE_BYTES) {
    return undefined;
  }
  const {text, elements} = await book.readXhtml(path);
  const image = elements.find(({name}) => name === 'img' || name === 'image');
  const {src, href, 'xlink:href': xlinkHref} = image?.attributes ?? {};
  return text.trim() === ''
    ? resolveHref(path, src ?? href ?? xlinkHref)?.path
    : undefined;
}

/** Returns the cover that the package declares, or else the first page if it is an image. */
export async function findCoverPath(
  book: BookFiles,
  {coverPath, spine: [firstItem]}: EpubPackage,
): Promise<string | null> {
  const path =
    coverPath ?? (firstItem && (await findPageImage(book, firstItem)));
  if (!path || !(await book.hasFile(path))) {
    return null;
  }
  // A book is readable without its cover.
  return path.endsWith('.svg')
    ? extractEmbeddedImage(book, path).catch(() => null)
    : path;
}
