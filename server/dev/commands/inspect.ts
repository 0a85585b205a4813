import {readFile} from 'node:fs/promises';
import {parse, resolve} from 'node:path';

import {DictionaryError} from '../../src/dictionaries/dictionaryError';
import {parseArticle} from '../../src/documents/article/parseArticle';
import {DocumentError} from '../../src/documents/documentError';
import {parsePdf} from '../../src/documents/pdf/parsePdf';
import {AudioError} from '../../src/speech/decodeAudio';
import {prepareSpeechModel} from '../../src/speech/prepareModel';
import {transcribeFile} from '../../src/speech/transcribeFile';
import {loadLexicon} from '../loadLexicon';
import {inspectDictionary, isDictionaryPath} from './inspectDictionary';

const MEDIA_EXTENSION =
  /\.(?:3gp|aac|aiff?|avi|caf|flac|flv|m4[abv]|mk[av]|mov|mp[34]|og[agv]|opus|ts|wav|webm|wm[av])$/i;

async function transcribeMedia(filePath: string) {
  const model = await prepareSpeechModel(
    process.env.SPEECH_MODEL_DIRECTORY || undefined,
  );
  const {sentences} = await transcribeFile(
    filePath,
    {modelDirectory: model.directory},
    {signal: new AbortController().signal, reportProgress() {}},
  );
  return {
    title: null,
    sentences: sentences.map(sentence => ({
      ...sentence,
      translation: null,
      page: null,
    })),
  };
}

async function parseFile(filePath: string, password: string | undefined) {
  if (MEDIA_EXTENSION.test(filePath)) {
    return transcribeMedia(filePath);
  }
  const bytes = await readFile(filePath);
  const isPdf =
    /\.pdf$/i.test(filePath) || bytes.toString('latin1', 0, 5) === '%PDF-';
  return isPdf
    ? parsePdf({filePath, password}, await loadLexicon())
    : parseArticle({bytes, contentType: null});
}

async function inspectFile(path?: string, password?: string) {
  if (!path) {
    throw new Error(
      'Usage: npm run -s inspect --prefix server -- FILE [PASSWORD]',
    );
  }
  // npm runs scripts in the package's directory, and INIT_CWD is the caller's.
  const filePath = resolve(process.env.INIT_CWD ?? '', path);
  if (isDictionaryPath(filePath)) {
    return inspectDictionary(filePath);
  }
  const {title, sentences} = await parseFile(filePath, password);
  return {title: title ?? parse(filePath).name, sentences};
}

const PRINTED_KEYS = [
  'error',
  'name',
  'entryCount',
  'title',
  'sentences',
  'text',
  'translation',
  'startMs',
  'endMs',
  'page',
];

const result = await inspectFile(...process.argv.slice(2)).catch(
  (error: Error) => {
    process.exitCode = 1;
    const prefix =
      error instanceof DocumentError ||
      error instanceof AudioError ||
      error instanceof DictionaryError
        ? `${error.code}: `
        : '';
    return {error: prefix + error.message};
  },
);
console.log(JSON.stringify(result, PRINTED_KEYS, 2));
