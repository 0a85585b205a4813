import {zipSync} from 'fflate';

import {buildMdd, buildMdx} from '../../../server/dev/testing/buildMdict';
import {buildStarDict} from '../../../server/dev/testing/buildStarDict';
import {MEDIA_FILES} from './mediaFiles';
import {createSample, createSamples} from './sample';
import type {InputFiles} from './sandbox';

const FFMPEG_RUN_RATIO = 0.1;

const PAGE_CONTENT =
  'BT /F1 18 Tf 72 700 Td (The Harbor) Tj /F1 10 Tf 0 -30 Td (The tide came in before the light-) Tj 0 -12 Td [(house was lit. We) -600 (set off.)] TJ 1 0 0 1 300 40 Tm (1) Tj ET';

/** Uncompressed, so that mutations reach its syntax. */
function buildPlainPdf(pageContent: string): Buffer {
  const objects = [
    '<</Type/Catalog/Pages 2 0 R/Outlines<</First 5 0 R/Last 5 0 R/Count 1>>>>',
    '<</Type/Pages/Kids[3 0 R]/Count 1>>',
    '<</Type/Page/Parent 2 0 R/MediaBox[0 0 612 792]/Contents 4 0 R/Resources<</Font<</F1<</Type/Font/Subtype/Type1/BaseFont/Courier>>>>>>>>',
    `<</Length ${pageContent.length}>>\nstream\n${pageContent}\nendstream`,
    '<</Title(The Harbor)/Dest[3 0 R/XYZ 0 720 0]>>',
    '<</Title(Tides)/Author(Ann Reed)>>',
  ];
  let body = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<</Size ${objects.length + 1}/Root 1 0 R/Info 6 0 R>>\nstartxref\n${body.length}\n%%EOF`;
  return Buffer.from(body + table + trailer, 'latin1');
}

const PARAGRAPH =
  '<p>The tide came in before dawn, and the <a href="/boats">boats</a> rose with it. We set off at six, while the harbor was <em>still</em> asleep &amp; the gulls were quiet.</p>';
const ARTICLE = `<!doctype html><html><head><meta charset="utf-8"><title>Tides | Harbor News</title><meta name="author" content="Ann Reed"></head><body><nav>Home</nav><article><h1>Tides</h1>${PARAGRAPH.repeat(3)}<p>潮水涨了。</p><ul><li>Rope<br>Sails</li></ul><pre>high 6.30</pre></article></body></html>`;

const ENTRY =
  '<link rel="stylesheet" href="harbor.css"><b style="color:red">tide</b> <i>n.</i> 潮水 <img src="tide.png"><a href="entry://ebb">ebb</a>';
const MDICT_FILES = {
  'harbor.mdx': buildMdx([
    ['tide', ENTRY],
    ['tides', '@@@LINK=tide'],
  ]),
  'harbor.mdd': buildMdd([
    ['tide.png', Buffer.from('89504e470d0a1a0a', 'hex')],
  ]),
  'harbor.css': Buffer.from(
    '@media screen { b:not(.a) { color: rgb(1, 2, 3); background: url("tide.png") } }',
  ),
};
const STARDICT_ENTRIES: [string, string][] = [
  ['ebb', 'v. 退潮\nto flow back'],
  ['tide', 'n. 潮水'],
];

/** Creates one sample for each of `files`, in which the other files stay intact. */
function createDictionarySamples(
  files: InputFiles,
  names = Object.keys(files),
) {
  return names.map(name =>
    createSample('dictionary', name, files[name], bytes => ({
      ...files,
      [name]: bytes,
    })),
  );
}

export const SERVER_SAMPLES = [
  createSample('pdf', 'paper.pdf', buildPlainPdf(PAGE_CONTENT)),
  createSample('pdf', 'PDF page content', PAGE_CONTENT, bytes => ({
    'paper.pdf': buildPlainPdf(bytes.toString('latin1')),
  })),
  createSample('article', 'article.html', ARTICLE),
  ...createDictionarySamples(MDICT_FILES),
  createSample('dictionary', 'MDX entry', ENTRY, bytes => ({
    'harbor.mdx': buildMdx([['tide', String(bytes)]]),
  })),
  createSample('dictionary', 'MDX title and headword', 'tide 1', bytes => ({
    'harbor.mdx': buildMdx(
      ['ebb', String(bytes), 'wave'].map(headword => [headword, ENTRY]),
      {title: String(bytes)},
    ),
  })),
  ...createDictionarySamples(
    buildStarDict(STARDICT_ENTRIES, {synonyms: [['tides', 'tide']]}),
  ),
  ...createDictionarySamples(
    buildStarDict(STARDICT_ENTRIES, {isCompressed: true}),
    ['harbor.idx.gz', 'harbor.dict.dz'],
  ),
  createSample(
    'dictionary',
    'StarDict record',
    'ttaɪd\0m潮水\0x<k>tide</k><kref>ebb</kref>\0g<span color="red">n.</span>\0',
    bytes => buildStarDict([['tide', bytes]], {typeSequence: ''}),
  ),
  ...createSamples('dictionary', {
    'harbor.zip': zipSync(MDICT_FILES, {mtime: new Date(2020, 0, 1)}),
    'harbor.csv':
      'word,phonetic,definition,translation\ntide,taɪd,"the rise, and fall",n. 潮水\\n潮汐\nebb,eb,to flow back,退潮\n',
  }),
];

export const FFMPEG_SAMPLES = [
  ...createSamples('audio', MEDIA_FILES),
  createSample('matroska', 'conversion.mkv', MEDIA_FILES['video.mkv']),
].map(sample => ({...sample, runRatio: FFMPEG_RUN_RATIO}));
