import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {parsePdf} from '../../src/documents/pdf/parsePdf';
import {createFakeLexicon} from '../fakes/lexicon';
import {buildPdf, type TextSpec} from './buildPdf';

const lexicon = createFakeLexicon([
  {lemma: 'significant'},
  {lemma: 'self-taught'},
  {lemma: 'tomorrow'},
]);

export async function parsePdfBytes(bytes: Uint8Array, password?: string) {
  const directory = await mkdtemp(join(tmpdir(), 'phrasetrail-pdf-'));
  const filePath = join(directory, 'document.pdf');
  try {
    await writeFile(filePath, bytes);
    return await parsePdf({filePath, password}, lexicon);
  } finally {
    await rm(directory, {recursive: true});
  }
}

export async function parsePages(...pages: TextSpec[][]) {
  return parsePdfBytes(await buildPdf({pages}));
}

export async function readSentenceTexts(...pages: TextSpec[][]) {
  return (await parsePages(...pages)).sentences.map(({text}) => text);
}
