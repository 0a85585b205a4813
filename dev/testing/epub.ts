import {strToU8, zipSync} from 'fflate';

export interface TestChapter {
  /** Its entry in the contents. A chapter without a title has none. */
  title?: string;
  /** The markup inside <body>. */
  body: string;
  /** The markup inside <head>. */
  head?: string;
  /** The markup inside the <body> of its media overlay. */
  overlay?: string;
  isLinear?: boolean;
}

export interface TestBook {
  title?: string;
  author?: string;
  version?: 2 | 3;
  /** Stored as OPS/chapter1.xhtml, OPS/chapter1.smil and so on. */
  chapters: TestChapter[];
  /** Stored as OPS/cover.png. */
  cover?: Uint8Array;
  /** Entries to add or replace, by their path in the archive. Null removes one. */
  files?: Record<string, string | Uint8Array | null>;
}

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';
const CONTAINER = `${XML_DECLARATION}<container version="1.0" xmlns="urn:oasis:names:tc:opendocument:xmlns:container"><rootfiles><rootfile full-path="OPS/package.opf" media-type="application/oebps-package+xml"/></rootfiles></container>`;

export function buildXhtml(body: string, head = ''): string {
  return `${XML_DECLARATION}<html xmlns="http://www.w3.org/1999/xhtml" xmlns:epub="http://www.idpf.org/2007/ops"><head><title>Page</title>${head}</head><body>${body}</body></html>`;
}

function joinChapters(
  chapters: TestChapter[],
  renderChapter: (chapter: TestChapter, name: string) => string,
): string {
  return chapters
    .map((chapter, index) => renderChapter(chapter, `chapter${index + 1}`))
    .join('');
}

function buildPackage(book: TestBook): string {
  const {title = 'Test Book', author, version = 3, chapters, cover} = book;
  const metadata = [
    `<dc:identifier id="id">urn:test:book</dc:identifier><dc:title>${title}</dc:title><dc:language>en</dc:language>`,
    author ? `<dc:creator>${author}</dc:creator>` : '',
    cover && version === 2 ? '<meta name="cover" content="image"/>' : '',
  ];
  const manifest = [
    version === 2
      ? '<item id="ncx" href="toc.ncx" media-type="application/x-dtbncx+xml"/>'
      : '<item id="nav" href="nav.xhtml" media-type="application/xhtml+xml" properties="nav"/>',
    cover
      ? `<item id="image" href="cover.png" media-type="image/png"${version === 3 ? ' properties="cover-image"' : ''}/>`
      : '',
    joinChapters(chapters, ({overlay}, name) =>
      overlay
        ? `<item id="${name}" href="${name}.xhtml" media-type="application/xhtml+xml" media-overlay="${name}-overlay"/><item id="${name}-overlay" href="${name}.smil" media-type="application/smil+xml"/>`
        : `<item id="${name}" href="${name}.xhtml" media-type="application/xhtml+xml"/>`,
    ),
  ];
  const spine = joinChapters(
    chapters,
    ({isLinear = true}, name) =>
      `<itemref idref="${name}"${isLinear ? '' : ' linear="no"'}/>`,
  );
  return `${XML_DECLARATION}<package xmlns="http://www.idpf.org/2007/opf" version="${version}.0" unique-identifier="id"><metadata xmlns:dc="http://purl.org/dc/elements/1.1/">${metadata.join('')}</metadata><manifest>${manifest.join('')}</manifest><spine${version === 2 ? ' toc="ncx"' : ''}>${spine}</spine></package>`;
}

function buildContentsFile({version, chapters}: TestBook) {
  const entries = joinChapters(chapters, ({title}, name) => {
    if (!title) {
      return '';
    }
    return version === 2
      ? `<navPoint id="${name}"><navLabel><text>${title}</text></navLabel><content src="${name}.xhtml"/></navPoint>`
      : `<li><a href="${name}.xhtml">${title}</a></li>`;
  });
  return version === 2
    ? `${XML_DECLARATION}<ncx xmlns="http://www.daisy.org/z3986/2005/ncx/" version="2005-1"><navMap>${entries}</navMap></ncx>`
    : buildXhtml(`<nav epub:type="toc"><ol>${entries}</ol></nav>`);
}

/** Builds a small EPUB file. The same `book` always gives the same bytes. */
export function buildEpub(book: TestBook): Uint8Array {
  const files: NonNullable<TestBook['files']> = {
    mimetype: 'application/epub+zip',
    'META-INF/container.xml': CONTAINER,
    'OPS/package.opf': buildPackage(book),
    [book.version === 2 ? 'OPS/toc.ncx' : 'OPS/nav.xhtml']:
      buildContentsFile(book),
    'OPS/cover.png': book.cover ?? null,
  };
  book.chapters.forEach(({body, head, overlay}, index) => {
    files[`OPS/chapter${index + 1}.xhtml`] = buildXhtml(body, head);
    files[`OPS/chapter${index + 1}.smil`] = overlay
      ? `<smil xmlns="http://www.w3.org/ns/SMIL" xmlns:epub="http://www.idpf.org/2007/ops" version="3.0"><body>${overlay}</body></smil>`
      : null;
  });
  const entries: Record<string, Uint8Array> = {};
  for (const [path, content] of Object.entries({...files, ...book.files})) {
    if (content !== null) {
      entries[path] = typeof content === 'string' ? strToU8(content) : content;
    }
  }
  return zipSync(entries, {level: 0, mtime: new Date(2020, 0, 1)});
}
