import type {BookFiles} from './bookFiles';
import {
  findElements,
  type MarkupDocument,
  type MarkupElement,
} from './elements';
import {type EpubPackage, readLabel} from './epubPackage';
import {type HrefTarget, resolveHref} from './href';

export interface ContentsEntry extends HrefTarget {
  title: string;
  depth: number;
}

/** The element and attribute names of one kind of contents file. */
interface ContentsSyntax {
  item: string;
  labels: string[];
  link: string;
  hrefAttribute: string;
}

interface ContentsItem {
  element: MarkupElement;
  depth: number;
  title: string | null;
  target: HrefTarget | null;
}

const NAV_SYNTAX: ContentsSyntax = {
  item: 'li',
  labels: ['a', 'span'],
  link: 'a',
  hrefAttribute: 'href',
};
const NCX_SYNTAX: ContentsSyntax = {
  item: 'navpoint',
  labels: ['navlabel'],
  link: 'content',
  hrefAttribute: 'src',
};

/** A group without a link of its own starts at its first child. */
function assignTarget(openItems: ContentsItem[], target: HrefTarget): void {
  let item = openItems.at(-1);
  while (item && !item.target) {
    item.target = target;
    item = openItems[item.depth - 1];
  }
}

async function readEntries(
  book: BookFiles,
  document: MarkupDocument,
  root: MarkupElement | undefined,
  syntax: ContentsSyntax,
): Promise<ContentsEntry[]> {
  const items: ContentsItem[] = [];
  const openItems: ContentsItem[] = [];
  for (const element of document.elements.slice(root?.index, root?.endIndex)) {
    while ((openItems.at(-1)?.element.endIndex ?? Infinity) <= element.index) {
      openItems.pop();
    }
    const currentItem = openItems.at(-1);
    if (element.name === syntax.item) {
      const item = {
        element,
        depth: openItems.length,
        title: null,
        target: null,
      };
      items.push(item);
      openItems.push(item);
      await book.yieldIfDue();
    } else if (currentItem && syntax.labels.includes(element.name)) {
      currentItem.title ??= readLabel(document, element);
    }
    if (element.name === syntax.link) {
      const href = element.attributes[syntax.hrefAttribute];
      const target = resolveHref(document.path, href);
      if (target) {
        assignTarget(openItems, target);
      }
    }
  }
  return items.flatMap(({title, depth, target}) =>
    title && target ? {title, depth, ...target} : [],
  );
}

async function readNav(book: BookFiles, path: string) {
  const document = await book.readXhtml(path);
  const navs = findElements(document, 'nav');
  const toc = navs.find(({attributes}) =>
    /\btoc\b/.test(`${attributes['epub:type']} ${attributes.role}`),
  );
  return readEntries(book, document, toc ?? navs[0], NAV_SYNTAX);
}

async function readNcx(book: BookFiles, path: string) {
  // Labels often contain HTML entities, which the XML parser does not decode.
  const document = await book.readXhtml(path, 'all');
  const [navMap] = findElements(document, 'navmap');
  return readEntries(book, document, navMap, NCX_SYNTAX);
}

/** Reads the EPUB 3 navigation document, or else the EPUB 2 NCX. */
export async function readContents(
  book: BookFiles,
  {navPath, ncxPath}: EpubPackage,
): Promise<ContentsEntry[]> {
  const navEntries =
    navPath && (await book.hasFile(navPath))
      ? await readNav(book, navPath)
      : [];
  return navEntries.length === 0 && ncxPath && (await book.hasFile(ncxPath))
    ? readNcx(book, ncxPath)
    : navEntries;
}
