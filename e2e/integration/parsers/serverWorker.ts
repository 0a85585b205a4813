import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';

import {createFakeLexicon} from '../../../server/dev/fakes/lexicon';
import {ConversionError} from '../../../server/src/conversion/conversionError';
import {convertMatroska} from '../../../server/src/conversion/convertMatroska';
import {convertDictionary} from '../../../server/src/dictionaries/convertDictionary';
import {DictionaryError} from '../../../server/src/dictionaries/dictionaryError';
import {parseArticle} from '../../../server/src/documents/article/parseArticle';
import {DocumentError} from '../../../server/src/documents/documentError';
import type {ParsedDocument} from '../../../server/src/documents/parsedDocument';
import {parsePdf} from '../../../server/src/documents/pdf/parsePdf';
import {
  AudioError,
  measureAudioDuration,
} from '../../../server/src/speech/decodeAudio';
import {
  assertDocument,
  assertPrintable,
  assertSourceFields,
} from './assertDocument';
import {type ParseRequest, serveParsers} from './serveParsers';

const MAX_AUDIO_DURATION_MS = 600_000;

const lexicon = createFakeLexicon([]);
const controls = {signal: new AbortController().signal, reportProgress() {}};

function assertParsedDocument(document: ParsedDocument): void {
  assertSourceFields({...document, title: document.title ?? ''});
  assertDocument(document);
}

async function checkPdf({files: [file]}: ParseRequest) {
  assertParsedDocument(await parsePdf({filePath: file.path}, lexicon));
}

async function checkArticle({files: [file]}: ParseRequest) {
  const bytes = readFileSync(file.path);
  assertParsedDocument(await parseArticle({bytes, contentType: 'text/html'}));
}

async function checkDictionary({directory, files}: ParseRequest) {
  const {name, entryCount} = await convertDictionary(
    {files, outputDirectory: directory, availableBytes: Infinity},
    controls,
  );
  assert(entryCount > 0, 'The dictionary has no entries');
  assert(name !== '', 'The dictionary has no name');
  assertPrintable('name', name);
}

async function checkAudio({files: [file]}: ParseRequest) {
  const durationMs = await measureAudioDuration(
    file.path,
    MAX_AUDIO_DURATION_MS,
    controls.signal,
  );
  assertSourceFields({durationSec: Math.round(durationMs / 1000)});
}

async function checkMatroska({directory, files: [file]}: ParseRequest) {
  const {size, durationSec} = await convertMatroska(
    {inputPath: file.path, outputDirectory: directory},
    controls,
  );
  assert(size > 0, 'The converted file is empty');
  assertSourceFields({durationSec});
}

serveParsers(
  {
    pdf: checkPdf,
    article: checkArticle,
    dictionary: checkDictionary,
    audio: checkAudio,
    matroska: checkMatroska,
  },
  [DocumentError, DictionaryError, AudioError, ConversionError],
);
