import {MAX_TITLE_LENGTH} from '@phrasetrail/corpus';
import {normalizeText, truncateText} from '@phrasetrail/text';

import {ImportError} from '../importError';
import type {BookFiles} from './bookFiles';
import {
  findElements,
  getElementText,
  type MarkupDocument,
  type MarkupElement,
} from './elements';
import {resolveHref} from './href';
import {assertBookLimit, MAX_CHAPTER_COUNT} from './limits';

export const CONTAINER_PATH = 'META-INF/container.xml';

export interface SpineItem {
  /** The index of its `itemref`. One that names no manifest item leaves a gap. */
  index: number;
  path: string;
  isMarkup: boolean;
  overlayPath: string | null;
}

/** Every path is relative to the book's directory. */
export interface EpubPackage {
  title: string | null;
  author: string | null;
  coverPath: string | null;
  navPath: string | null;
  ncxPath: string | null;
  spine: SpineItem[];
}

interface ManifestItem {
  id: string;
  /** Null if its `href` leads out of the book. */
  path: string | null;
  mediaType: string;
  properties: string[];
  overlayId: string;
}

/** What conversion tools write for a missing title or author. */
const PLACEHOLDER_NAME = /^(?:unknown(?: author)?|untitled|未知)$/i;
/** Leaves room for indentation. An unclosed label contains the rest of its file. */
const MAX_RAW_LABEL_LENGTH = 5 * MAX_TITLE_LENGTH;

/** Returns the text of `element` as a title, or null if it has none. */
export function readLabel(
  document: MarkupDocument,
  element: MarkupElement,
): string | null {
  const text = normalizeText(
    truncateText(getElementText(document, element), MAX_RAW_LABEL_LENGTH),
  );
  return truncateText(text, MAX_TITLE_LENGTH) || null;
}

async function readManifest(book: BookFiles, opf: MarkupDocument) {
  const items: ManifestItem[] = [];
  for (const {attributes} of findElements(opf, 'item')) {
    if (attributes.id) {
      items.push({
        id: attributes.id,
        path: resolveHref(opf.path, attributes.href)?.path ?? null,
        mediaType: attributes['media-type'] ?? '',
        properties: attributes.properties?.split(/\s+/) ?? [],
        overlayId: attributes['media-overlay'] ?? '',
      });
    }
    await book.yieldIfDue();
  }
  return items;
}

function readSpine(opf: MarkupDocument, manifest: ManifestItem[]): SpineItem[] {
  const itemsById = new Map(manifest.map(item => [item.id, item]));
  const references = findElements(opf, 'itemref');
  assertBookLimit('The spine length', references.length, MAX_CHAPTER_COUNT);
  return references.flatMap(({attributes}, index) => {
    const item = itemsById.get(attributes.idref ?? '');
    if (!item) {
      return [];
    }
    if (!item.path) {
      throw new ImportError(
        'damaged',
        `The spine item "${item.id}" is outside the book.`,
      );
    }
    return {
      index,
      path: item.path,
      isMarkup: !/^(?:image|audio|video)\/|pdf$/.test(item.mediaType),
      overlayPath: itemsById.get(item.overlayId)?.path ?? null,
    };
  });
}

/** Returns the values of a Dublin Core element, preferring those whose `property` is `expected`. */
function readMetadata(
  opf: MarkupDocument,
  name: string,
  {property, expected}: {property: string; expected: string},
): string[] {
  const refinements = new Map(
    findElements(opf, 'meta')
      .filter(({attributes}) => attributes.property === property)
      .map(meta => [meta.attributes.refines, readLabel(opf, meta)]),
  );
  const entries = findElements(opf, name).flatMap(element => {
    const {attributes} = element;
    const value = readLabel(opf, element);
    const actual =
      attributes[`opf:${property}`] ?? refinements.get(`#${attributes.id}`);
    return value && !PLACEHOLDER_NAME.test(value)
      ? {value, isPreferred: !actual || actual === expected}
      : [];
  });
  const preferred = entries.filter(({isPreferred}) => isPreferred);
  return (preferred.length > 0 ? preferred : entries).map(({value}) => value);
}

function findCover(opf: MarkupDocument, manifest: ManifestItem[]) {
  const images = manifest.filter(({mediaType}) =>
    mediaType.startsWith('image/'),
  );
  const coverId = findElements(opf, 'meta').find(
    ({attributes}) => attributes.name === 'cover',
  )?.attributes.content;
  return (
    images.find(({properties}) => properties.includes('cover-image')) ??
    images.find(({id}) => id === coverId) ??
    images.find(({path}) => /(?:^|\/)(?:front.?)?cover[^/]*$/i.test(path ?? ''))
  );
}

async function findPackagePath(book: BookFiles): Promise<string> {
  const [rootFile] = findElements(
    await book.readXml(CONTAINER_PATH),
    'rootfile',
  );
  const target = resolveHref('', rootFile?.attributes['full-path']);
  if (!target?.path) {
    throw new ImportError(
      'damaged',
      `${CONTAINER_PATH} names no package document inside the book.`,
    );
  }
  return target.path;
}

export async function readPackage(book: BookFiles): Promise<EpubPackage> {
  const opf = await book.readXml(await findPackagePath(book));
  const manifest = await readManifest(book, opf);
  const spine = readSpine(opf, manifest);
  if (spine.length === 0) {
    throw new ImportError('damaged', `The spine of "${opf.path}" is empty.`);
  }
  await book.yieldIfDue();
  const titles = readMetadata(opf, 'title', {
    property: 'title-type',
    expected: 'main',
  });
  const authors = readMetadata(opf, 'creator', {
    property: 'role',
    expected: 'aut',
  });
  const nav = manifest.find(({properties}) => properties.includes('nav'));
  const ncx = manifest.find(
    ({mediaType, path}) =>
      mediaType === 'application/x-dtbncx+xml' || path?.endsWith('.ncx'),
  );
  return {
    title: titles[0] ?? null,
    author: truncateText(authors.join(', '), MAX_TITLE_LENGTH) || null,
    coverPath: findCover(opf, manifest)?.path ?? null,
    navPath: nav?.path ?? null,
    ncxPath: ncx?.path ?? null,
    spine,
  };
}
