import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';

import {createLemmaKey} from '@phrasetrail/corpus';

import {
  createSourceFormats,
  decodeText,
  detectFormat,
  FeedError,
  findFeedLinks,
  ImportError,
  listWords,
  parseFeed,
  parseFile,
  readWordTable,
} from '@core/formats';
import {LinkError, resolveUrl} from '@core/links';
import {parseHlsPlaylist} from '@core/media/hlsPlaylist';
import {parseVideoPage} from '@core/media/videoPage';
import {createPhraseContents} from '@core/wordLists/phraseContents';
import {createNodeArchiveReader} from '@dev/node/archiveReader';
import {createNodeFileStore} from '@dev/node/fileStore';

import {RECORD_SCHEMAS} from '../../../server/src/sync/recordSchemas';
import {
  assertDocument,
  assertPrintable,
  assertSourceFields,
} from './assertDocument';
import {type ParseRequest, serveParsers} from './serveParsers';

/** Only resolves relative addresses. Nothing is requested. */
const BASE_URL = 'https://harbor.example/shows/';

const feedFieldsSchema = RECORD_SCHEMAS.feed.partial();
const phraseFieldsSchema = RECORD_SCHEMAS.phrase.partial();

async function checkSourceFile({directory, files: [file]}: ParseRequest) {
  const files = createNodeFileStore(directory);
  const archives = createNodeArchiveReader(directory);
  const formats = createSourceFormats({files, archives});
  const format = await detectFormat({files, formats}, file.name, file.name);
  const input = {filePath: file.name, directory: 'source'};
  if (format) {
    const metadata = await format.prepare(input);
    assertSourceFields({...metadata, title: metadata.title ?? ''});
  }
  const document = format
    ? await format.loadDocument?.(input)
    : await parseFile(file.name, readFileSync(file.path));
  if (document) {
    assert(document.sentences.length > 0, 'The document has no sentences');
    assertSourceFields({title: document.title});
    assertDocument(document);
  }
}

async function checkFeed({directory, files: [file]}: ParseRequest) {
  const feed = await parseFeed(
    {files: createNodeFileStore(directory), path: file.name},
    href => resolveUrl(href, BASE_URL),
  );
  feedFieldsSchema.parse(feed);
  assertPrintable('description', feed.description);
  for (const {title, durationSec, url, isHls, publishedAt} of feed.episodes) {
    assertSourceFields({title, durationSec, mediaLink: {url, isHls}});
    assert(Number.isSafeInteger(publishedAt ?? 0), 'publishedAt is invalid');
  }
}

async function checkPlaylist({files: [file]}: ParseRequest) {
  const playlist = parseHlsPlaylist(readFileSync(file.path, 'utf8'));
  if ('durationSec' in playlist) {
    assertSourceFields({durationSec: Math.round(playlist.durationSec)});
  }
}

async function checkPageLinks({directory, files: [file]}: ParseRequest) {
  await findFeedLinks({files: createNodeFileStore(directory), path: file.name});
  const page = parseVideoPage(readFileSync(file.path, 'utf8'), BASE_URL);
  assertPrintable('title', page.title);
  for (const url of page.mediaUrls) {
    assertSourceFields({mediaLink: {url, isHls: false}});
  }
}

async function checkWordList({files: [file]}: ParseRequest) {
  const table = readWordTable(decodeText(readFileSync(file.path)));
  const {words} = await listWords(table, table.likelyColumns);
  const phrases = await createPhraseContents(
    words.map(entry => ({...entry, lemma: createLemmaKey(entry.word)})),
    {findEntries: async () => []},
    'zh',
  );
  for (const phrase of phrases) {
    assertPrintable('text', phraseFieldsSchema.parse(phrase).text);
  }
}

serveParsers(
  {
    sourceFile: checkSourceFile,
    feed: checkFeed,
    playlist: checkPlaylist,
    pageLinks: checkPageLinks,
    wordList: checkWordList,
  },
  [ImportError, FeedError, LinkError],
);
