import type {BookFiles} from './bookFiles';
import type {EpubPackage, SpineItem} from './epubPackage';
import {resolveHref} from './href';

const RASTER_IMAGE_PATH = /\.(?:jpe?g|png|gif|webp)$/i;

/** Returns the image of a page that has no text. */
async function findPageImage(book: BookFiles, {path, isMarkup}: SpineItem) {
  if (!isMarkup) {
    return path;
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
  return path && RASTER_IMAGE_PATH.test(path) && (await book.hasFile(path))
    ? path
    : null;
}
