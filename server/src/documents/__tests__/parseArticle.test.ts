import {MAX_NESTING_DEPTH, MAX_TAG_COUNT} from '../article/page';
import {parseArticle} from '../article/parseArticle';

const TEXTS = [
  'The last ferry of the season left the harbor at dawn, carrying mail, flour and a piano.',
  'Most of the passengers stayed below, although the sea was calm and the air was mild.',
  'By noon the island had come into view, and the whole village was waiting on the pier.',
];
const PARAGRAPHS = TEXTS.map(text => `<p>${text}</p>`).join('');

function buildPage(content = '', head = '') {
  return `<!doctype html><html><head>${head}<title>The Last Ferry | Coast News</title></head>
    <body><nav><a href="/">Home</a></nav>
    <article><h1>The Last Ferry</h1>${PARAGRAPHS}${content}</article>
    <footer>All rights reserved.</footer></body></html>`;
}

function parseHtml(html, contentType = null) {
  return parseArticle({bytes: Buffer.from(html), contentType});
}

async function readSentenceTexts(html, contentType?) {
  return (await parseHtml(html, contentType)).sentences.map(({text}) => text);
}

test('returns the title without the name of the site', async () => {
  expect((await parseHtml(buildPage())).title).toBe('The Last Ferry');
});

test('returns the author without "By"', async () => {
  const html = buildPage('<p class="byline">By Mara Lindqvist</p>');
  expect((await parseHtml(html)).author).toBe('Mara Lindqvist');
});

test('starts a section at a heading', async () => {
  const {sections} = await parseHtml(buildPage(`<h2>Winter</h2>${PARAGRAPHS}`));
  expect(sections.at(-1)).toEqual({title: 'Winter', firstSentenceIndex: 3});
});

test.each([
  [
    'a caption',
    '<figure><img src="a.jpg"><figcaption>The pier at noon.</figcaption></figure>',
  ],
  [
    'a share box',
    '<div class="post-share"><p>Tell your friends, please.</p></div>',
  ],
  ['a script', '<script>document.write("<p>Injected text.</p>")</script>'],
  ['hidden text', '<p hidden>Subscribe to continue.</p>'],
])('omits %s', async (_name, content) => {
  expect(await readSentenceTexts(buildPage(content))).toEqual(TEXTS);
});

test.each([
  '<sup><a href="#cite-1">[1]</a></sup>',
  '<sup>[<i>citation needed</i>]</sup>',
  '<a href="#n1"><sup>1</sup></a>',
])('omits the citation mark %s', async mark => {
  const texts = await readSentenceTexts(
    buildPage(`<p>It rained all day.${mark} We stayed at home.</p>`),
  );
  expect(texts.slice(3)).toEqual(['It rained all day.', 'We stayed at home.']);
});

test('reads a page without the optional html, head and body tags', async () => {
  const article = await parseHtml(
    `<!doctype html><title>Ferry</title>${PARAGRAPHS}`,
  );
  expect(article).toMatchObject({
    title: 'Ferry',
    sentences: TEXTS.map(text => ({text})),
  });
});

describe('encoding', () => {
  const TEXT = 'The sign said 中文 in red.';
  const encodeGbk = head =>
    Buffer.from(
      buildPage('<p>The sign said \xD6\xD0\xCE\xC4 in red.</p>', head),
      'latin1',
    );

  test.each([
    ['UTF-8 without a declaration', buildPage(`<p>${TEXT}</p>`), 'text/html'],
    [
      'UTF-16 with a byte order mark',
      Buffer.from(`\uFEFF${buildPage(`<p>${TEXT}</p>`)}`, 'utf16le'),
      null,
    ],
    [
      'GBK declared in a meta tag',
      encodeGbk('<meta charset="gb2312">'),
      'text/html',
    ],
    [
      'GBK declared in the header',
      encodeGbk('<meta charset="utf-8">'),
      'text/html; charset=GBK',
    ],
  ])('decodes %s', async (_name, html, contentType) => {
    expect((await readSentenceTexts(html, contentType)).at(-1)).toBe(TEXT);
  });
});

test.each([
  ['an empty response', ''],
  [
    'an application shell',
    '<html><body><div id="root">Loading.</div></body></html>',
  ],
  [
    'a list of links',
    TEXTS.map(text => `<p><a href="/a">${text}</a></p>`).join(''),
  ],
])('finds no article in %s', async (_name, html) => {
  await expect(parseHtml(html)).rejects.toMatchObject({code: 'noArticle'});
});

test.each([
  ['nesting', '<div>'.repeat(MAX_NESTING_DEPTH)],
  ['tag', '<br>'.repeat(MAX_TAG_COUNT)],
])('rejects a page over the %s limit', async (_name, content) => {
  await expect(parseHtml(buildPage(content))).rejects.toMatchObject({
    code: 'pageTooComplex',
  });
});
