import {MAX_DICTIONARY_ENTRIES} from '@phrasetrail/corpus';

import {assertIntact} from '../dictionaryError';
import {decompressFile} from '../input/archives';
import {createCursor, readWholeFile, withOpenFile} from '../input/binaryFile';
import {decodeText} from '../input/decodeText';
import {assertWithinLimit, MAX_TEXT_LENGTH} from '../limits';
import type {DictionaryWriter} from '../output/writer';
import {scaleProgress} from '../progress';
import type {ConversionContext, InputFile} from '../types';
import {convertTextField, isTextType, splitFields} from './fields';
import {formatResource} from './markup';

/** By field type. The content decides a recording's format, and WebViews detect a picture's. */
const EMBEDDED_FILE_EXTENSIONS: Record<string, string> = {P: 'png', W: 'wav'};

type StarDictFiles = Record<'ifo' | 'idx' | 'dict', InputFile> & {
  syn?: InputFile;
};

function readInfo(ifo: InputFile) {
  const text = decodeText(readWholeFile(ifo, MAX_TEXT_LENGTH));
  assertIntact(
    text.trimStart().startsWith("StarDict's dict ifo file"),
    `${ifo.name} has no StarDict signature`,
  );
  const getValue = (name: string) =>
    new RegExp(`^${name} *=(.*)`, 'm').exec(text)?.[1]?.trim();
  return {
    title: getValue('bookname'),
    wordCount: Number(getValue('wordcount')),
    indexSize: Number(getValue('idxfilesize')),
    offsetSize: getValue('idxoffsetbits') === '64' ? 8 : 4,
    typeSequence: getValue('sametypesequence') ?? '',
  };
}

/** Returns a function that converts a record to HTML and stores its embedded files. */
function createRecordConverter(
  typeSequence: string,
  {resources}: DictionaryWriter,
) {
  let fileCount = 0;
  return async (record: Buffer): Promise<string> => {
    let html = '';
    for (const field of splitFields(record, typeSequence)) {
      const extension = EMBEDDED_FILE_EXTENSIONS[field.type];
      if (extension) {
        const path = `embedded/${++fileCount}.${extension}`;
        await resources.addFile(path, field.content);
        await resources.flushRecordings();
        html += formatResource(path);
      } else if (isTextType(field.type)) {
        html += convertTextField(field);
      }
    }
    return html;
  };
}

async function readSynonyms(
  syn: InputFile,
  writer: DictionaryWriter,
  context: ConversionContext,
): Promise<void> {
  const file = await decompressFile(syn, scaleProgress(context, 0, 0));
  const cursor = createCursor(readWholeFile(file));
  while (!cursor.isAtEnd()) {
    const word = cursor.readNullTerminated().toString();
    writer.addSynonym(word, cursor.readInteger(4));
    await context.reportProgress(cursor.getOffset() / file.size);
  }
}

export async function readStarDict(
  files: StarDictFiles,
  writer: DictionaryWriter,
  context: ConversionContext,
): Promise<void> {
  const info = readInfo(files.ifo);
  assertWithinLimit('Entry count', info.wordCount, MAX_DICTIONARY_ENTRIES);
  writer.setTitle(info.title);
  const idx = await decompressFile(files.idx, scaleProgress(context, 0, 0));
  const dict = await decompressFile(files.dict, scaleProgress(context, 0, 0.1));
  const {reportProgress} = scaleProgress(context, 0.1, 0.95);
  const convertRecord = createRecordConverter(info.typeSequence, writer);
  const index = createCursor(readWholeFile(idx));
  let wordCount = 0;
  await withOpenFile(dict, async readRange => {
    for (; !index.isAtEnd(); wordCount++) {
      const headword = index.readNullTerminated().toString();
      const offset = index.readInteger(info.offsetSize);
      const record = readRange(offset, index.readInteger(4));
      assertWithinLimit('Entry size', record.length, MAX_TEXT_LENGTH);
      // Many rows of the index may name the same range.
      context.countExpandedBytes(record.length);
      writer.addEntry({headword, html: await convertRecord(record)});
      await reportProgress(index.getOffset() / idx.size);
    }
  });
  // Published dictionaries often have one of the two values wrong.
  assertIntact(
    wordCount === info.wordCount || idx.size === info.indexSize,
    `${idx.name} has ${wordCount} words, and wordcount is ${info.wordCount}`,
  );
  if (files.syn) {
    await readSynonyms(files.syn, writer, scaleProgress(context, 0.95, 1));
  }
}
