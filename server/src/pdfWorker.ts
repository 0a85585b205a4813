import {workerData} from 'node:worker_threads';

import {captureDocumentError} from './documents/documentError';
import {parsePdf, type PdfInput} from './documents/pdf/parsePdf';
import {preloadParser} from './documents/pdf/pdfFile';
import type {JobControls} from './jobs/types';
import {createTaskHandler} from './jobs/workerTask';
import {openLexicon} from './lexicon/openLexicon';

preloadParser();
const lexicon = openLexicon(workerData.lexiconDirectory);

const functions = {
  parsePdf: (input: PdfInput, controls: JobControls) =>
    captureDocumentError(parsePdf(input, lexicon, controls)),
};

export type PdfFunctions = typeof functions;

export default createTaskHandler(functions);
