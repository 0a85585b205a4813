import {buildXhtml} from '@dev/testing/epub';
import {importEpub} from '@dev/testing/importEpub';
import {createTestPlatform} from '@dev/testing/platform';

import {resolveHref} from '../href';

const CHAPTERS = [
  {title: 'The Harbour', body: '<p>We met. We sailed.</p>'},
  {title: 'The Storm', body: '<p>It rained.</p><p id="night">It was dark.</p>'},
];
const IMAGE = new Uint8Array([1, 2, 3]);

function importWithPackage({
  metadata = '',
  href = 'chapter1.xhtml',
  spine = '<itemref idref="a"/>',
  files = {},
}) {
  const opf = `<package><metadata>${metadata}</metadata><manifest><item id="a" href="${href}" media-type="application/xhtml+xml"/></manifest><spine>${spine}</spine></package>`;
  return importEpub({
    chapters: CHAPTERS,
    files: {'OPS/package.opf': opf, ...files},
  });
}

function importWithNav(items: string) {
  const nav = buildXhtml(
    `<nav epub:type="landmarks"><ol><li><a href="chapter1.xhtml">Start</a></li></ol></nav><nav epub:type="toc"><ol>${items}</ol></nav>`,
  );
  return importEpub({chapters: CHAPTERS, files: {'OPS/nav.xhtml': nav}});
}

describe.each([2, 3])('EPUB %i', version => {
  const book = {
    version,
    title: 'Salt &amp; Wind',
    author: 'Ada Pike',
    cover: IMAGE,
    chapters: CHAPTERS,
  };

  test('the title, author and cover are read', async () => {
    expect((await importEpub(book)).metadata).toEqual({
      type: 'epub',
      title: 'Salt & Wind',
      author: 'Ada Pike',
      coverPath: 'source/book/OPS/cover.png',
    });
  });

  test('the contents name the sections', async () => {
    expect((await importEpub(book)).sections).toMatchObject([
      {title: 'The Harbour', depth: 0, spineIndex: 0, firstSentenceIndex: 0},
      {title: 'The Storm', depth: 0, spineIndex: 1, firstSentenceIndex: 2},
    ]);
  });
});

describe('metadata', () => {
  test('the main title is preferred to that of the series', async () => {
    const {metadata} = await importWithPackage({
      metadata:
        '<dc:title id="s">Sea Tales</dc:title><meta refines="#s" property="title-type">collection</meta><dc:title>Salt</dc:title>',
    });
    expect(metadata.title).toBe('Salt');
  });

  test('an illustrator is not an author', async () => {
    const {metadata} = await importWithPackage({
      metadata:
        '<dc:creator opf:role="ill">Bo Lin</dc:creator><dc:creator opf:role="aut">Ada Pike</dc:creator>',
    });
    expect(metadata.author).toBe('Ada Pike');
  });

  test('the author "Unknown" is no author', async () => {
    const {metadata} = await importEpub({
      author: 'Unknown',
      chapters: CHAPTERS,
    });
    expect(metadata.author).toBeNull();
  });

  test('the picture inside an SVG cover is extracted', async () => {
    const platform = createTestPlatform();
    const {metadata} = await importEpub(
      {
        chapters: [{body: '<img src="front.svg"/>'}, ...CHAPTERS],
        files: {
          'OPS/front.svg':
            '<svg><image href="data:image/png;base64,AQID"/></svg>',
        },
      },
      platform,
    );
    expect(await platform.files.readBytes(metadata.coverPath)).toEqual(IMAGE);
  });

  test('a first page with only an image is the cover', async () => {
    const {metadata} = await importEpub({
      chapters: [
        {body: '<svg><image xlink:href="../art/1.jpg"/></svg>'},
        ...CHAPTERS,
      ],
      files: {'art/1.jpg': IMAGE},
    });
    expect(metadata.coverPath).toBe('source/book/art/1.jpg');
  });
});

describe('sections', () => {
  test('nested entries keep their depth and start at their fragment', async () => {
    const {sections} = await importWithNav(
      '<li><span>Part One</span><ol><li><a href="chapter2.xhtml">Day</a></li><li><a href="chapter2.xhtml#night">Night</a></li></ol></li>',
    );
    expect(sections).toMatchObject([
      {title: null, spineIndex: 0, firstSentenceIndex: 0},
      {title: 'Part One', depth: 0, spineIndex: 1, firstSentenceIndex: 2},
      {title: 'Day', depth: 1, spineIndex: 1, firstSentenceIndex: 2},
      {
        title: 'Night',
        depth: 1,
        spineIndex: 1,
        firstSentenceIndex: 3,
        textOffset: 10,
      },
    ]);
  });

  test('entries are put in reading order', async () => {
    const {sections} = await importWithNav(
      '<li><a href="chapter2.xhtml#night">C</a></li><li><a href="chapter2.xhtml">B</a></li><li><a href="chapter1.xhtml">A</a></li>',
    );
    expect(sections.map(({title}) => title)).toEqual(['A', 'B', 'C']);
  });

  test('headings name the sections of a book without contents', async () => {
    const {sections} = await importEpub({
      chapters: [
        {body: '<h1>Day</h1><p>We met.</p><h1>Night</h1><p>We left.</p>'},
      ],
      files: {'OPS/nav.xhtml': null},
    });
    expect(sections).toMatchObject([
      {title: 'Day', firstSentenceIndex: 0},
      {title: 'Night', firstSentenceIndex: 2},
    ]);
  });

  test('a long chapter continues in untitled sections', async () => {
    const {sections} = await importEpub({
      chapters: [{title: 'Log', body: '<p>We sailed.</p>'.repeat(600)}],
    });
    expect(sections).toMatchObject([
      {title: 'Log', spineIndex: 0, textOffset: 0},
      {title: null, spineIndex: 0, firstSentenceIndex: 300, textOffset: 3000},
    ]);
  });

  test('a page without text is an empty section', async () => {
    const {sections} = await importEpub({
      chapters: [{body: '<img src="map.png"/>'}, ...CHAPTERS],
    });
    expect(sections.map(({firstSentenceIndex}) => firstSentenceIndex)).toEqual([
      0, 0, 2,
    ]);
  });

  test('entries beyond the section limit leave a section for each spine item', async () => {
    const {sections} = await importWithNav(
      '<li><a href="chapter1.xhtml">A</a></li>'.repeat(6000),
    );
    expect(sections).toHaveLength(4000);
    expect(sections.at(-1).spineIndex).toBe(1);
  });
});

describe('spine', () => {
  test('a non-linear item has sentences', async () => {
    const {sentences} = await importEpub({
      chapters: [CHAPTERS[0], {body: '<p>A note.</p>', isLinear: false}],
    });
    expect(sentences.at(-1)).toMatchObject({
      text: 'A note.',
      locator: {spineIndex: 1},
    });
  });

  test('a reference to no manifest item still counts in the spine index', async () => {
    const {sentences} = await importWithPackage({
      spine: '<itemref idref="cover"/><itemref idref="a"/>',
    });
    expect(sentences[0].locator.spineIndex).toBe(1);
  });

  test('a percent-encoded href finds its file', async () => {
    const {sentences} = await importWithPackage({
      href: '%E7%AC%AC%201.xhtml',
      files: {'OPS/第 1.xhtml': buildXhtml('<p>We left.</p>')},
    });
    expect(sentences).toMatchObject([{text: 'We left.'}]);
  });
});

describe('resolveHref', () => {
  test.each([
    ['../b.xhtml?v=1#n%201', {path: 'OPS/b.xhtml', fragment: 'n 1'}],
    ['#top', {path: 'OPS/text/a.xhtml', fragment: 'top'}],
    ['/b.xhtml', {path: 'b.xhtml', fragment: null}],
    ['./100%.xhtml', {path: 'OPS/text/100%.xhtml', fragment: null}],
  ])('%s is inside the book', (href, expected) => {
    expect(resolveHref('OPS/text/a.xhtml', href)).toEqual(expected);
  });

  test.each([
    '../../../b',
    '%2E%2E%2F%2E%2E%2F%2E%2E%2Fb',
    '..\\..\\..\\b',
    '/../b',
    'file:///b',
    '//books.test/b',
  ])('%s is outside the book', href => {
    expect(resolveHref('OPS/text/a.xhtml', href)).toBeNull();
  });
});

test('unpacking and parsing each report their progress', async () => {
  const chapter = {body: '<p>We sailed at dawn.</p>'};
  const fractions = [];
  await importEpub({chapters: [chapter, chapter]}, undefined, fraction =>
    fractions.push(fraction),
  );
  expect(fractions[0]).toBeLessThan(1);
  expect(fractions.slice(-3)).toEqual([1, 0.5, 1]);
});
