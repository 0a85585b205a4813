import {statfsSync, statSync} from 'node:fs';
import {join, posix} from 'node:path';

import {
  classifyDictionaryFiles,
  type DictionaryFiles,
} from '@phrasetrail/corpus';
import Sqlite from 'better-sqlite3';

import type {JobControls} from '../jobs/types';
import {readCsv} from './csv/readCsv';
import {DictionaryError} from './dictionaryError';
import {extractZip} from './input/archives';
import {readWholeFile} from './input/binaryFile';
import {
  createExpansionCounter,
  MAX_BUFFER_BYTES,
  MAX_OUTPUT_BYTES,
} from './limits';
import {readMdd, readMdx} from './mdict/readMdict';
import {type DictionaryWriter, openDictionaryWriter} from './output/writer';
import {
  createProgressReporter,
  runStages,
  scaleProgress,
  type Stage,
} from './progress';
import {readStarDict} from './starDict/readStarDict';
import type {ConversionContext, InputFile} from './types';

const EXTRACTION_PROGRESS = 0.1;
/** How much longer a byte of entries takes than a byte of resources. */
const ENTRY_WEIGHT = 10;

export interface ConversionInput {
  files: InputFile[];
  /** An empty directory for the result and temporary files. The caller deletes it. */
  outputDirectory: string;
  /** The user's free storage. */
  availableBytes: number;
}

export type ConvertedDictionary = Awaited<ReturnType<typeof convertDictionary>>;

type ExtractedFiles = Exclude<DictionaryFiles<InputFile>, {format: 'zip'}>;

const isZip = ({name}: InputFile) => /\.zip$/i.test(name);

/** Replaces each ZIP with its members. A ZIP inside a ZIP stays closed. */
async function extractZips(files: InputFile[], context: ConversionContext) {
  const groups = [files.filter(file => !isZip(file))];
  await runStages(
    context,
    files.filter(isZip).map(zip => ({
      weight: zip.size,
      async run(stage) {
        groups.push(await extractZip(zip, stage));
      },
    })),
  );
  return groups.flat();
}

function requireDictionary(files: InputFile[]): ExtractedFiles {
  const result = classifyDictionaryFiles(files);
  if ('errorCode' in result || result.format === 'zip') {
    const names = files.slice(0, 10).map(({name}) => name);
    throw new DictionaryError(
      'errorCode' in result ? result.errorCode : 'unsupportedFormat',
      `Expected one .mdx, one CSV, or one .ifo with its .idx and .dict; got ${names.join(', ')}`,
    );
  }
  return result;
}

/** Returns the file that holds the entries, and the function that reads them. */
function selectReader(dictionary: ExtractedFiles, writer: DictionaryWriter) {
  const createReader = (file: InputFile, run: Stage['run']) => ({file, run});
  switch (dictionary.format) {
    case 'mdx':
      return createReader(dictionary.mdx, stage =>
        readMdx(dictionary.mdx, writer, stage),
      );
    case 'starDict':
      return createReader(dictionary.dict, stage =>
        readStarDict(dictionary, writer, stage),
      );
    case 'csv':
      return createReader(dictionary.csv, stage =>
        readCsv(dictionary.csv, writer, stage),
      );
  }
}

async function writeDictionary(
  files: InputFile[],
  writer: DictionaryWriter,
  context: ConversionContext,
) {
  const {resources, stylesheets} = writer;
  const dictionary = requireDictionary(files);
  const reader = selectReader(dictionary, writer);
  const {dir: directory, name} = posix.parse(
    reader.file.name.replace(/\.[dg]z$/i, ''),
  );
  const mdds = dictionary.format === 'mdx' ? dictionary.mdds : [];
  const formatFiles = Object.values(dictionary).flat();
  const standaloneFiles = files.filter(
    file => !formatFiles.includes(file) && file.size <= MAX_BUFFER_BYTES,
  );
  // StarDict's entries name their files relative to res/.
  const getResourcePath = (file: InputFile) =>
    posix
      .relative(`/${directory}`, `/${file.name}`)
      .replace(dictionary.format === 'starDict' ? /^res\// : '', '');

  // As in MDict, a loose file takes precedence over its namesake in an MDD.
  await runStages(context, [
    ...standaloneFiles.map(file => ({
      weight: file.size,
      run: () => resources.addFile(getResourcePath(file), readWholeFile(file)),
    })),
    ...mdds.map<Stage>(mdd => ({
      weight: mdd.size,
      run: stage => readMdd(mdd, writer, stage),
    })),
    {weight: 0, run: resources.flushRecordings},
    {weight: reader.file.size * ENTRY_WEIGHT, run: reader.run},
  ]);

  const missingFileNames = stylesheets.listMissingNames();
  if (dictionary.format === 'mdx' && !mdds[0] && resources.hasMissingFiles()) {
    missingFileNames.push(`${name}.mdd`);
  }
  return {...writer.commit(name), missingFileNames};
}

/** SQLite reports a full disk with the same code as its page limit. */
function isSizeLimitError(
  error: unknown,
  path: string,
  maxBytes: number,
): boolean {
  if (!(error instanceof Sqlite.SqliteError && error.code === 'SQLITE_FULL')) {
    return false;
  }
  const {bavail, bsize} = statfsSync(path);
  return statSync(path).size + bavail * bsize >= maxBytes;
}

/** Converts the files of one dictionary to an SQLite file in `outputDirectory`. */
export async function convertDictionary(
  {files, outputDirectory, availableBytes}: ConversionInput,
  controls: JobControls,
) {
  let pathCount = 0;
  const context: ConversionContext = {
    signal: controls.signal,
    createTemporaryPath: () => join(outputDirectory, String(++pathCount)),
    countExpandedBytes: createExpansionCounter(
      files.reduce((sum, {size}) => sum + size, 0),
    ),
    reportProgress: createProgressReporter(controls),
  };
  const start = files.some(isZip) ? EXTRACTION_PROGRESS : 0;
  const allFiles = await extractZips(files, scaleProgress(context, 0, start));
  const path = context.createTemporaryPath();
  const maxBytes = Math.min(availableBytes, MAX_OUTPUT_BYTES);
  const writer = openDictionaryWriter(path, maxBytes, context);
  try {
    const stage = scaleProgress(context, start, 1);
    return {path, ...(await writeDictionary(allFiles, writer, stage))};
  } catch (error) {
    if (isSizeLimitError(error, path, maxBytes)) {
      throw new DictionaryError(
        maxBytes < MAX_OUTPUT_BYTES ? 'storageLimit' : 'tooLarge',
        `Converted size exceeds ${maxBytes} bytes`,
      );
    }
    throw error;
  } finally {
    writer.close();
  }
}
