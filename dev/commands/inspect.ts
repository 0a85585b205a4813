import {copyFile, mkdtemp, readFile, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {parseArgs} from 'node:util';

import {
  assertTextSize,
  createEpubFormat,
  decodeText,
  detectFormat,
  FeedError,
  ImportError,
  listWords,
  type ParsedDocument,
  parseFeed,
  parseFile,
  readFileHeader,
  readWordTable,
  removeExtension,
} from '@core/formats';

import {createNodeArchiveReader} from '../node/archiveReader';
import {createNodeFileStore} from '../node/fileStore';

const INPUT = {filePath: 'input', directory: 'source'};
const FEED_EXTENSION = /\.(xml|rss|atom)$/i;
const FEED_HEADER = /^\W*<[^]*?(?<=<)(rss|feed)[\s>]/i;

/** Resolves with null if the input is not meant as a feed. */
async function inspectFeed(documentDirectory: string, fileName: string) {
  const files = createNodeFileStore(documentDirectory);
  const header = await readFileHeader(files, INPUT.filePath);
  if (!FEED_EXTENSION.test(fileName) && !FEED_HEADER.test(header)) {
    return null;
  }
  const feed = await parseFeed({files, path: INPUT.filePath});
  return {
    title: feed.title,
    episodes: feed.episodes.map(({title, url}) => ({title, url})),
  };
}

async function parseInput(
  documentDirectory: string,
  fileName: string,
): Promise<ParsedDocument> {
  const files = createNodeFileStore(documentDirectory);
  const archives = createNodeArchiveReader(documentDirectory);
  const formats = [createEpubFormat({files, archives})];
  const format = await detectFormat({files, formats}, INPUT.filePath, fileName);
  if (!format?.loadDocument) {
    return parseFile(fileName, await files.readBytes(INPUT.filePath));
  }
  const {title} = await format.prepare(INPUT);
  const document = await format.loadDocument(INPUT);
  return {...document, title: title ?? removeExtension(fileName)};
}

async function inspectWordList(filePath: string) {
  const bytes = await readFile(filePath);
  assertTextSize(bytes.length);
  const table = readWordTable(decodeText(bytes));
  const {words} = await listWords(table, table.likelyColumns);
  return {words: words.map(({word, definition}) => ({word, definition}))};
}

async function inspectSource(filePath: string) {
  const directory = await mkdtemp(path.join(tmpdir(), 'phrasetrail-inspect-'));
  try {
    await copyFile(filePath, path.join(directory, INPUT.filePath));
    const feed = await inspectFeed(directory, filePath);
    if (feed) {
      return feed;
    }
    const {title, sentences} = await parseInput(
      directory,
      path.basename(filePath),
    );
    return {
      title,
      sentences: sentences.map(({text, translation, startMs, endMs, page}) => ({
        text,
        translation,
        startMs,
        endMs,
        page,
      })),
    };
  } finally {
    await rm(directory, {recursive: true, force: true});
  }
}

async function inspectFile() {
  const {values, positionals} = parseArgs({
    options: {'word-list': {type: 'boolean'}},
    allowPositionals: true,
  });
  if (!positionals[0]) {
    throw new Error('Usage: npm run -s inspect -- [--word-list] FILE');
  }
  // npm runs scripts in the project root, and INIT_CWD is the caller's directory.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', positionals[0]);
  return values['word-list']
    ? inspectWordList(filePath)
    : inspectSource(filePath);
}

function printJson(value: unknown): void {
  console.log(JSON.stringify(value, null, 2));
}

function printError(error: Error): void {
  const prefix =
    error instanceof ImportError || error instanceof FeedError
      ? `${error.code}: `
      : '';
  printJson({error: prefix + error.message});
  process.exitCode = 1;
}

inspectFile().then(printJson, printError);
