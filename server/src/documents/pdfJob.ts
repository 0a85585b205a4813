import {setImmediate as yieldToEventLoop} from 'node:timers/promises';

import {splitIntoBatches} from '@phrasetrail/corpus';
import {v7 as createId} from 'uuid';

import {getStoredFilePath, getUserDirectory} from '../files/paths';
import type {JobContext, JobHandler} from '../jobs/types';
import type {PdfFunctions} from '../pdfWorker';
import {
  findRecord,
  hasRecord,
  insertRecords,
  updateRecord,
} from '../records/repository';
import type {DocumentErrorCode} from './documentError';
import type {ParsedPdf} from './pdf/parsePdf';

export interface PdfJobOptions {
  dataDirectory: string;
  enqueueExtraction(userId: string, sourceId: string): void;
}

export interface PdfJobHandler extends JobHandler<PdfFunctions> {
  /** Holds `password` in memory until the Source's next job has ended. */
  setPassword(userId: string, sourceId: string, password: string): void;
  deletePasswords(userId: string): void;
}

/** Skips the Sentences that an interrupted attempt has stored. */
async function storeSentences(
  context: JobContext,
  sourceId: string,
  {sentences}: ParsedPdf,
): Promise<void> {
  const {database, userId, signal} = context;
  const rows = database.selectAll<{sentenceIndex: number}>(
    'SELECT sentence_index AS sentenceIndex FROM sentences WHERE user_id = ? AND source_id = ?',
    [userId, sourceId],
  );
  const storedIndexes = new Set(rows.map(row => row.sentenceIndex));
  const entries = [...sentences.entries()].filter(
    ([sentenceIndex]) => !storedIndexes.has(sentenceIndex),
  );
  for (const batch of splitIntoBatches(entries)) {
    if (!hasRecord(context, 'source', sourceId)) {
      return;
    }
    const records = batch.map(([sentenceIndex, sentence]) => ({
      ...sentence,
      id: createId(),
      sourceId,
      sentenceIndex,
    }));
    database.write(() => insertRecords(context, 'sentence', records));
    await yieldToEventLoop(undefined, {signal});
  }
}

function storeFailure(
  context: JobContext,
  sourceId: string,
  errorCode: DocumentErrorCode,
): void {
  context.database.write(() =>
    updateRecord(context, 'source', sourceId, {status: 'failed', errorCode}),
  );
}

export function createPdfJobHandler({
  dataDirectory,
  enqueueExtraction,
}: PdfJobOptions): PdfJobHandler {
  const passwordsByFilePath = new Map<string, string>();
  const getFilePath = (userId: string, sourceId: string) =>
    getStoredFilePath(dataDirectory, userId, sourceId, 'file');

  function completeSource(
    context: JobContext,
    sourceId: string,
    pdf: ParsedPdf,
  ) {
    const source = findRecord(context, 'source', sourceId);
    if (!source) {
      return;
    }
    const sentenceCount = pdf.sentences.length;
    updateRecord(context, 'source', sourceId, {
      status: sentenceCount > 0 ? 'extracting' : 'ready',
      errorCode: null,
      author: source.author ?? pdf.author,
      pageCount: pdf.pageCount,
      sections: pdf.sections,
      wordCount: pdf.wordCount,
      sentenceCount,
    });
    if (sentenceCount > 0) {
      enqueueExtraction(context.userId, sourceId);
    }
  }

  return {
    kind: 'pdfParsing',
    maxBatchSize: 1,
    deletePasswords(userId) {
      for (const filePath of passwordsByFilePath.keys()) {
        if (filePath.startsWith(getUserDirectory(dataDirectory, userId))) {
          passwordsByFilePath.delete(filePath);
        }
      }
    },
    setPassword(userId, sourceId, password) {
      passwordsByFilePath.set(getFilePath(userId, sourceId), password);
    },
    async run(context, runInWorker) {
      for (const sourceId of context.subjectIds) {
        const filePath = getFilePath(context.userId, sourceId);
        if (hasRecord(context, 'source', sourceId)) {
          const input = {filePath, password: passwordsByFilePath.get(filePath)};
          const result = await runInWorker('parsePdf', input, context.signal);
          if ('errorCode' in result) {
            storeFailure(context, sourceId, result.errorCode);
          } else {
            await storeSentences(context, sourceId, result.document);
            context.database.write(() =>
              completeSource(context, sourceId, result.document),
            );
          }
        }
        passwordsByFilePath.delete(filePath);
      }
    },
    recordFailure(context) {
      for (const sourceId of context.subjectIds) {
        passwordsByFilePath.delete(getFilePath(context.userId, sourceId));
        storeFailure(context, sourceId, 'parsingFailed');
      }
    },
  };
}
