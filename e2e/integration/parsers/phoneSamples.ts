import {unzipSync} from 'fflate';

import {buildEpub, type TestBook} from '@dev/testing/epub';
import {buildFeed, buildItem, buildTranscriptTag} from '@dev/testing/feeds';

import {MEDIA_FILES} from './mediaFiles';
import {createSample, createSamples} from './sample';

const TEXT_FILES = {
  'novel.txt':
    'Title: The Harbor\n*** START OF THE PROJECT GUTENBERG EBOOK ***\n\nChapter 1\n\nMr. Reed walked down to the _harbor_ before the sun had\nrisen. "Is the ferry late?" he asked, and the old lighthouse-\nkeeper said it would leave at 6.30 a.m.\n\nThe tide came in.\n潮水涨了。\n\n1. Rope\n2. Sails\n',
  'lecture.srt':
    '1\n00:00:01,000 --> 00:00:03,000\n<i>The tide came in.</i>\n潮水涨了。\n\n2\n00:00:03,500 --> 00:00:06,000\n- ANN: We set off [horn]\n- (laughs) At dawn &amp; not before.\n',
  'lecture.vtt':
    'WEBVTT\n\nNOTE A draft\n\nfirst\n00:01.000 --> 00:03.000 line:0\n<v Ann>The <00:01.500><c>tide</c> <00:02.000>came in.\n\n00:03.000 --> 00:05.000\nWe set off. 我们出发了。\n',
  'lecture.ass':
    '[Script Info]\n[Events]\nFormat: Layer, Start, End, Style, Name, Text\nDialogue: 0,0:00:01.00,0:00:03.00,Default,Ann,{\\b1}The tide came in.\\N潮水涨了。\nDialogue: 0,0:00:03.00,0:00:05.00,Default,Bo,We set off, at dawn.\n',
  'song.lrc':
    '[ti:Harbor]\n[offset:200]\n[00:01.00]The tide came in\n[00:01.00]潮水涨了\n[00:04.00][00:09.00]<00:04.00>We <00:04.50>set off\n[00:12.00]\n',
  'transcript.json': JSON.stringify({
    segments: [
      {startTime: 1, endTime: 2.5, speaker: 'Ann', body: 'The tide came in.'},
      {startTime: 3, endTime: 5, speaker: 'Bo', body: 'We set off at dawn.'},
    ],
  }),
};

const FEEDS = {
  'rss.xml': buildFeed(
    [
      buildItem({
        xml: `<description><![CDATA[<p>On tides &amp; 潮水.</p>]]></description><itunes:duration>12:30</itunes:duration>${buildTranscriptTag('1.vtt', 'text/vtt')}`,
      }),
    ],
    '<title>Harbor Talk</title><description>Boats.</description><itunes:image href="cover.png"/>',
  ),
  'atom.xml':
    '<feed><title>Harbor Talk</title><author><name>Ann</name></author><entry><id>1</id><title>Tides</title><updated>2026-03-01T12:00:00Z</updated><link rel="enclosure" type="audio/mpeg" href="https://harbor.example/1.mp3?a=1"/></entry></feed>',
};

const PLAYLISTS = {
  'multivariant.m3u8':
    '#EXTM3U\n#EXT-X-STREAM-INF:BANDWIDTH=64000\nlow/index.m3u8\n',
  'media.m3u8':
    '#EXTM3U\n#EXT-X-PLAYLIST-TYPE:VOD\n#EXT-X-KEY:METHOD=AES-128,KEYFORMAT="identity"\n#EXTINF:6.0,\n1.ts\n#EXTINF:4.5,\n2.ts\n#EXT-X-ENDLIST\n',
};

const PAGES = {
  'video.html':
    '<html><head><title>Tides</title><base href="/a/"><link type="application/rss+xml" href="feed.rss"><meta property="og:video" content="1.mp4"><script type="application/ld+json">{"@type":"VideoObject","contentUrl":"2.mp4"}</script></head><body><video src="3.mp4" poster="3.png"><track src="3.vtt"></video></body></html>',
};

const WORD_LISTS = {
  'words.csv':
    'word,phonetic,definition\ntide,/taɪd/,"n. 潮水, 潮汐"\nset off,,出发\nharbor,[ˈhɑːbə],港口\n',
  'anki.txt':
    '#separator:tab\n#html:true\n#tags column:3\n<b>tide</b>\t潮水<br>[sound:tide.mp3]\tsea\nset off\t出发\tverbs\n',
  'lines.txt':
    'Unit 1\n1. tide [taɪd] n. 潮水\n2. sink (sank, sunk) v. 下沉\nharbor/harbour - 港口\nset off\n',
  'youdao.xml':
    '<wordbook><item><word>tide</word><trans><![CDATA[n. 潮水]]></trans><phonetic>[taɪd]</phonetic></item></wordbook>',
};

const BOOK: TestBook = {
  author: 'Ann Reed',
  cover: Buffer.from('89504e470d0a1a0a', 'hex'),
  chapters: [
    {
      title: 'The Harbor',
      head: '<link rel="stylesheet" href="style.css"/>',
      body: '<h1>The Harbor</h1><p id="a">The <i>tide</i> came in.<a epub:type="noteref" href="#b">1</a> We set off.</p><p>潮水涨了。</p><ul><li id="b">Rope<br/>and sails</li></ul><p class="note">Hidden.</p>',
      overlay:
        '<seq><par><text src="chapter1.xhtml#a"/><audio src="1.mp3" clipBegin="0:00:00.100" clipEnd="0.5s"/></par><par><text src="chapter1.xhtml#b"/><audio src="1.mp3" clipBegin="500ms"/></par></seq>',
    },
    {title: 'At Sea', body: '<p>The wind rose.</p>'},
  ],
  files: {
    'OPS/style.css':
      '/* Notes */ @media screen { p.note, #c { display: none; } } i { display: inline }',
    'OPS/1.mp3': MEDIA_FILES['audio.mp3'],
  },
};

function createBookSample(path: string, book = BOOK) {
  const content = unzipSync(buildEpub(book))[path];
  return createSample('sourceFile', `EPUB ${path}`, content, bytes => ({
    'book.epub': buildEpub({...book, files: {...book.files, [path]: bytes}}),
  }));
}

export const PHONE_SAMPLES = [
  ...createSamples('sourceFile', {
    ...TEXT_FILES,
    'utf16.srt': Buffer.from(`\uFEFF${TEXT_FILES['lecture.srt']}`, 'utf16le'),
    ...MEDIA_FILES,
    'book.epub': buildEpub(BOOK),
  }),
  createBookSample('META-INF/container.xml'),
  createBookSample('OPS/package.opf'),
  createBookSample('OPS/nav.xhtml'),
  createBookSample('OPS/toc.ncx', {...BOOK, version: 2}),
  createBookSample('OPS/chapter1.xhtml'),
  createBookSample('OPS/chapter1.smil'),
  createBookSample('OPS/style.css'),
  ...createSamples('feed', FEEDS),
  ...createSamples('playlist', PLAYLISTS),
  ...createSamples('pageLinks', PAGES),
  ...createSamples('wordList', WORD_LISTS),
];
