import {afterAll, describe, expect, test} from 'vitest';

import {buildEpub, buildXhtml} from '@dev/testing/epub';
import {buildSrt} from '@dev/testing/subtitles';

import {buildMdx} from '../../../server/dev/testing/buildMdict';
import {createSandbox} from './sandbox';

const phone = createSandbox('phoneWorker.ts');
const server = createSandbox('serverWorker.ts');
afterAll(phone.stopWorker);
afterAll(server.stopWorker);

function parseBook(book, chapter = {}) {
  const chapters = [{body: '<p>The tide came in.</p>', ...chapter}];
  return phone.parseFiles('sourceFile', {
    'book.epub': buildEpub({...book, chapters}),
  });
}

describe('is read within the limits:', () => {
  test('a cue with 30,000 timed words that each start a turn', async () => {
    const files = {'a.srt': buildSrt(['<00:01.00>>> a '.repeat(30_000)])};
    expect(await phone.parseFiles('sourceFile', files)).toBeNull();
  });

  test('a word list with a word of 500,000 letters', async () => {
    const files = {'a.txt': `tide 潮水\n${'a'.repeat(500_000)}`};
    expect(await phone.parseFiles('wordList', files)).toBeNull();
  });

  test('a word list with 2,000,000 readings on one line', async () => {
    const files = {'a.txt': `tide 潮水\n${'[abc]'.repeat(2_000_000)}`};
    expect(await phone.parseFiles('wordList', files)).toBeNull();
  });

  test('a Youdao wordbook with 40,000 unclosed items', async () => {
    const files = {'a.xml': `<wordbook>${'<item><word>tide'.repeat(40_000)}`};
    expect(await phone.parseFiles('wordList', files)).toBeNull();
  });

  test('a table of contents with 50,000 nested entries', async () => {
    const entry = '<ol><li><a href="chapter1.xhtml">a</a>';
    const files = {'OPS/nav.xhtml': buildXhtml(entry.repeat(50_000))};
    expect(await parseBook({files})).toBeNull();
  });

  test('a package with 5,000 unclosed titles', async () => {
    const title = `<title>${'Café '.repeat(40)}`.repeat(5000);
    expect(await parseBook({title})).toBeNull();
  });

  test('a chapter that links its style sheet 20,000 times', async () => {
    const head = '<link rel="stylesheet" href="a.css"/>'.repeat(20_000);
    const files = {'OPS/a.css': ' '.repeat(6000)};
    expect(await parseBook({files}, {head})).toBeNull();
  });

  test('a media overlay with 100,000 unclosed clips', async () => {
    expect(await parseBook({}, {overlay: '<par>'.repeat(100_000)})).toBeNull();
  });
});

test('a book whose clips each cover the whole chapter is too large', async () => {
  const clip =
    '<par><text src="chapter1.xhtml"/><audio src="1.mp3" clipEnd="9s"/></par>';
  const errorCode = await parseBook(
    {files: {'OPS/1.mp3': 'audio'}},
    {body: '<p>We sailed.</p>'.repeat(1500), overlay: clip.repeat(1500)},
  );
  expect(errorCode).toBe('archiveTooLarge');
});

test('a book whose package path is too long for the file system is damaged', async () => {
  const container = `<rootfile full-path="${'a'.repeat(400)}"/>`;
  const files = {'META-INF/container.xml': container};
  expect(await parseBook({files})).toBe('damaged');
});

test('an LRC line whose time tags repeat it past the size limit is too large', async () => {
  const files = {'a.lrc': '[00:01.00]'.repeat(9000) + 'tide '.repeat(20_000)};
  expect(await phone.parseFiles('sourceFile', files)).toBe('tooLarge');
});

test('an MP4 track with a huge 64-bit size is not read past the file', async () => {
  const buildHugeBox = (type, firstByte) =>
    `\0\0\0\x01${type}${firstByte}${'\xff'.repeat(7)}`;
  const content = `\0\0\0\x0cftypisom\0\0\0\x28moov${buildHugeBox('trak', '\xff')}${buildHugeBox('free', '\x7f')}`;
  const files = {'a.mp4': Buffer.from(content, 'latin1')};
  expect(await phone.parseFiles('sourceFile', files)).toBeNull();
});

test.each(['1.2.3', '9'.repeat(20)])(
  'a playlist with the segment duration %s has a duration that syncs',
  async duration => {
    const files = {'a.m3u8': `#EXTINF:${duration},\n1.ts\n#EXT-X-ENDLIST`};
    expect(await phone.parseFiles('playlist', files)).toBeNull();
  },
);

test.each([
  ['an address too long to sync', `<video src="${'a'.repeat(9000)}">`],
  ['control characters from its title', '<title>Ti\x1Edes</title>'],
  [
    'an address with a lone surrogate',
    '<script type="application/ld+json">{"@type":"VideoObject","contentUrl":"\\ud800"}</script>',
  ],
])('a video page omits %s', async (_, html) => {
  expect(await phone.parseFiles('pageLinks', {'a.html': html})).toBeNull();
});

test.each([
  ['20,000 nested elements', '<b>'.repeat(20_000)],
  ['200,000 sibling nodes', 'a<!---->'.repeat(100_000)],
])('an article with %s is too complex', async (_, html) => {
  const errorCode = await server.parseFiles('article', {'a.html': html});
  expect(errorCode).toBe('pageTooComplex');
});

test.each([
  ['an unclosed doctype', '<!doctype html<html>'],
  ['two doctypes', '<!DOCTYPE html><html><!DOCTYPE html>'],
])('an article with %s is read', async (_, start) => {
  const html = `${start}<body><p>${'The tide came in, and we left. '.repeat(20)}`;
  expect(await server.parseFiles('article', {'a.html': html})).toBeNull();
});

test('a dictionary name has no control characters', async () => {
  const files = {'a.mdx': buildMdx([['tide', '潮水']], {title: 'Har\x1Ebor'})};
  expect(await server.parseFiles('dictionary', files)).toBeNull();
});

test('a UTF-8 CSV dictionary with an invalid byte is refused, not garbled', async () => {
  const rows = Buffer.from('word,translation\nset off,我们天亮出发了\nebb,');
  const files = {'a.csv': Buffer.concat([rows, Buffer.from([0xff, 0x0a])])};
  expect(await server.parseFiles('dictionary', files)).toBe('unknownEncoding');
});
