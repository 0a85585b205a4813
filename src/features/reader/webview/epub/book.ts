import {Book} from 'epubjs';

import {resolveHref} from '@core/formats/epub/href';

import type {BookSection} from '../../bridge';
import type {BookFiles} from './bookFiles';
import {parseMarkup} from './parseMarkup';
import {indexDocument, type SpineDocument} from './spineDocument';

/** epub.js resolves paths against this URL. It is never requested. */
const VIRTUAL_ROOT_URL = 'https://book.invalid/';
const IMAGE_PATH = /\.(svg|png|jpe?g|gif|webp)$/i;

/** Returns an empty path for a remote URL. */
function getBookPath(url = ''): string {
  return resolveHref('', url.replace(VIRTUAL_ROOT_URL, ''))?.path ?? '';
}

/** Reads the container, the package and the spine with epub.js. */
export async function openBook(files: BookFiles, sections: BookSection[]) {
  const book = new Book({
    // The Reader uses neither the navigation document (type `xml`) nor Apple's display options.
    requestMethod: async (url, type) =>
      parseMarkup(
        type === 'xml' || url.endsWith('display-options.xml')
          ? ''
          : await readMarkup(getBookPath(url)),
      ),
  });
  const documents = new Map<number, Promise<SpineDocument>>();
  const spinePaths: string[] = [];

  async function readMarkup(path: string): Promise<string> {
    return path && files.readText(path);
  }

  async function readDocument(spineIndex: number): Promise<SpineDocument> {
    const path = spinePaths[spineIndex] ?? '';
    const markup = IMAGE_PATH.test(path)
      ? `<body><img src="/${encodeURIComponent(path)}"></body>`
      : await readMarkup(path);
    const sectionOffsets = sections
      .filter(section => section.spineIndex === spineIndex)
      .map(({textOffset = 0}) => textOffset);
    return indexDocument(path, parseMarkup(markup), sectionOffsets);
  }

  await book.open(VIRTUAL_ROOT_URL, 'directory');
  book.spine.each(({url}: {url?: string}) => spinePaths.push(getBookPath(url)));

  return {
    spinePaths,
    loadDocument(spineIndex: number): Promise<SpineDocument> {
      const spineDocument =
        documents.get(spineIndex) ?? readDocument(spineIndex);
      documents.set(spineIndex, spineDocument);
      return spineDocument;
    },
  };
}
