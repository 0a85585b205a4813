import {buildFeed, buildItem, buildTranscriptTag} from '@dev/testing/feeds';
import {createTestPlatform} from '@dev/testing/platform';

import {FEED_LIMITS} from '../limits';
import {parseFeed} from '../parseFeed';

const {files} = createTestPlatform();

async function parseContent(content) {
  await files.writeBase64('feed', Buffer.from(content).toString('base64'));
  return parseFeed({files, path: 'feed'});
}

async function parseItem(options) {
  return (await parseContent(buildFeed([buildItem(options)]))).episodes[0];
}

test("reads the channel's own title, author, description and artwork", async () => {
  const channelXml = `<image><title>Logo</title><url>/logo.png</url></image>
    <title>Harbor Talk</title><itunes:author>Ada Pier</itunes:author>
    <description><![CDATA[<p>Boats <b>and</b> tides.</p><p>Weekly.</p>]]></description>`;
  expect(
    await parseContent(buildFeed([buildItem()], channelXml)),
  ).toMatchObject({
    title: 'Harbor Talk',
    author: 'Ada Pier',
    description: 'Boats and tides. Weekly.',
    artworkUrl: '/logo.png',
  });
});

test('reads the enclosures of an Atom feed', async () => {
  const {episodes} =
    await parseContent(`<feed><entry><id>a</id><title>Tides</title>
    <link href="/page"/><link rel="enclosure" href="/a.m4a"/></entry></feed>`);
  expect(episodes).toMatchObject([{guid: 'a', title: 'Tides', url: '/a.m4a'}]);
});

test('a live item is not an episode', async () => {
  const liveItem = buildItem({day: 2}).replaceAll('item>', 'podcast:liveItem>');
  const {episodes} = await parseContent(buildFeed([liveItem, buildItem()]));
  expect(episodes).toMatchObject([{title: 'Episode 1'}]);
});

test.each([
  ['a warning before the declaration', xml => `<br /><b>Warning</b>\n${xml}`],
  ['unclosed enclosures', xml => xml.replaceAll('"/>', '">')],
  ['unclosed items', xml => xml.replaceAll('</item>', '')],
  ['uppercase tags', xml => xml.replaceAll('item>', 'ITEM>')],
  ['text after the root', xml => `${xml}\nCached in 0.2 s`],
])('a feed with %s reads like a well-formed one', async (_name, changeXml) => {
  const xml = buildFeed([buildItem({day: 2}), buildItem()]);
  expect(await parseContent(changeXml(xml))).toEqual(await parseContent(xml));
});

test.each([
  ['Q&A', 'Q&A'],
  ['It&rsquo;s&nbsp;late', 'It’s late'],
  ['Salt &amp;amp; rope', 'Salt & rope'],
  ['<![CDATA[The <b> tag]]>', 'The <b> tag'],
  ['\r\n  Two\r\n  lines ', 'Two lines'],
])('the title %j reads as %j', async (title, expected) => {
  expect((await parseItem({title})).title).toBe(expected);
});

test('an unescaped ampersand stays in a URL', async () => {
  const url = '/a.mp3?id=1&copy=2';
  expect((await parseItem({url})).url).toBe(url);
});

test('unescaped HTML in a description is its text', async () => {
  const xml = '<description>One<br>two<p>three</description>';
  expect(await parseItem({xml})).toMatchObject({
    summary: 'One two three',
    title: 'Episode 1',
  });
});

test.each([
  ['UTF-16', xml => Buffer.from(`\ufeff${xml}`, 'utf16le')],
  ['UTF-16LE', xml => Buffer.from(`\n${xml}`, 'utf16le')],
  ['ISO-8859-1', xml => Buffer.from(xml, 'latin1')],
])('decodes %s', async (encoding, encodeXml) => {
  const xml = buildFeed([buildItem()], '<title>Café</title>').replace(
    'UTF-8',
    encoding,
  );
  expect((await parseContent(encodeXml(xml))).title).toBe('Café');
});

test.each([
  ['/play?id=1', 'audio/mp3', false],
  ['/a.MP3?from=rss', 'application/octet-stream', false],
  ['/a.m4a', 'video/mp4', false],
  ['/a.mp4', '', true],
])('%s of type %j is media, with isVideo %s', async (url, type, isVideo) => {
  expect(await parseItem({url, type})).toMatchObject({url, isVideo});
});

test('audio is preferred to an image or a video of the same item', async () => {
  const xml =
    '<enclosure url="/a.jpg" type="image/jpeg"/><enclosure url="/a.mp4"/>';
  expect((await parseItem({xml})).url).toBe('/audio/1.mp3');
});

test('lists the timed English transcripts, the best first', async () => {
  const xml = [
    buildTranscriptTag('/a.html', 'text/html'),
    buildTranscriptTag('/words', 'application/json'),
    buildTranscriptTag('/a.srt', 'text/plain'),
    '<podcast:transcript url="/es.vtt" type="text/vtt" language="es"/>',
    buildTranscriptTag('/captions', 'text/vtt'),
  ].join('');
  expect((await parseItem({xml})).transcriptUrls).toEqual([
    '/captions',
    '/a.srt',
    '/words',
  ]);
});

test.each([
  ['an empty file', '', 'notFeed'],
  ['a web page', '<html><body><feed></feed></body></html>', 'notFeed'],
  [
    'a blog feed',
    buildFeed([buildItem({url: '/a.jpg', type: 'image/jpeg'})]),
    'noEpisodes',
  ],
  [
    'Latin-1 that is declared as UTF-8',
    Buffer.from(
      buildFeed([buildItem({title: 'Café 1'}), buildItem({title: 'Café 2'})]),
      'latin1',
    ),
    'wrongEncoding',
  ],
  ['a truncated feed', buildFeed().slice(0, -20), 'truncated'],
  [
    'deep nesting',
    `<rss>${'<a>'.repeat(FEED_LIMITS.nestingDepth)}`,
    'tooLarge',
  ],
  [
    'too many episodes',
    buildFeed([buildItem().repeat(FEED_LIMITS.episodeCount + 1)]),
    'tooLarge',
  ],
])('refuses %s', async (_name, content, code) => {
  await expect(parseContent(content)).rejects.toMatchObject({code});
});

test('one invalid byte does not garble the rest', async () => {
  const bytes = Buffer.from(buildFeed([buildItem({title: 'Café *'})]));
  bytes[bytes.indexOf('*')] = 0x92;
  expect((await parseContent(bytes)).episodes[0].title).toBe('Café \ufffd');
});

test('does not expand a declared entity', async () => {
  const xml = buildFeed([buildItem()], '<title>&name;</title>');
  const {title} = await parseContent(
    `<!DOCTYPE rss [<!ENTITY name "value">]>${xml}`,
  );
  expect(title).toBe('&name;');
});
