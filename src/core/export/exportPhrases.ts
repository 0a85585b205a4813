import {type ExplanationLanguage, splitIntoBatches} from '@phrasetrail/corpus';
import dayjs from 'dayjs';

import {createTimeSlicer, throwIfAborted} from '@core/async';
import {type BulkOptions, listPhraseIds, type PhraseQuery} from '@core/corpus';
import type {Queryable} from '@core/db';
import type {Platform, SharedFile} from '@core/platform';

import {createCsvWriter} from './csv';
import {listEntries} from './entries';
import {
  type EntryWriter,
  type ExportFormat,
  type ExportLabels,
  type FileContent,
  isPdfFormat,
  type PdfColors,
} from './types';

export interface ExportRequest {
  format: ExportFormat;
  query: PhraseQuery;
  /** Restricts the result of `query` to these Phrases. */
  phraseIds?: readonly string[];
  language: ExplanationLanguage;
  labels: ExportLabels;
  colors: PdfColors;
  now: number;
}

export interface ExportedFile extends SharedFile, FileContent {
  entryCount: number;
}

interface ExportDependencies extends Pick<Platform, 'readFont'> {
  database: Queryable;
}

/** Keeps a file name within 255 bytes of UTF-8. */
const MAX_NAME_TITLE_LENGTH = 50;
/** The share of the progress that precedes `finishFile`. */
const ENTRY_PROGRESS = 0.9;

function createFileName({format, labels, now}: ExportRequest): string {
  const words = labels.title.match(/[\p{L}\p{N}]+/gu) ?? [];
  const title = [...words.join('-')].slice(0, MAX_NAME_TITLE_LENGTH).join('');
  const parts = [
    'Phrasetrail',
    title,
    labels.formatName,
    dayjs(now).format('YYYYMMDD'),
  ];
  return `${parts.filter(Boolean).join('-')}.${isPdfFormat(format) ? 'pdf' : 'csv'}`;
}

async function createWriter(
  {readFont}: ExportDependencies,
  {format, labels, colors}: ExportRequest,
): Promise<EntryWriter> {
  if (!isPdfFormat(format)) {
    return createCsvWriter(format, labels);
  }
  // The PDF libraries decompress their Unicode tables when they load.
  const {createPdfWriter} = await import('./pdf/pdfWriter');
  return createPdfWriter({format, labels, colors, readFont});
}

async function listRequestedIds(
  database: Queryable,
  {query, phraseIds}: ExportRequest,
): Promise<string[]> {
  const sortedIds = await listPhraseIds(database, query);
  const selectedIds = new Set(phraseIds);
  return phraseIds ? sortedIds.filter(id => selectedIds.has(id)) : sortedIds;
}

/** Builds the file in memory, without a connection. It rejects once `signal` aborts. */
export async function exportPhrases(
  dependencies: ExportDependencies,
  request: ExportRequest,
  {signal, onProgress}: BulkOptions = {},
): Promise<ExportedFile> {
  const {database} = dependencies;
  const {format, query, language} = request;
  const yieldIfDue = createTimeSlicer(signal);
  const phraseIds = await listRequestedIds(database, request);
  const writer = await createWriter(dependencies, request);
  let entryCount = 0;
  for (const batch of splitIntoBatches(phraseIds)) {
    for (const entry of await listEntries(database, batch, query, language)) {
      await yieldIfDue();
      await writer.addEntry(entry);
      entryCount++;
    }
    onProgress?.((entryCount / phraseIds.length) * ENTRY_PROGRESS);
  }
  const content = await writer.finishFile();
  throwIfAborted(signal);
  return {
    ...content,
    entryCount,
    name: createFileName(request),
    mimeType: isPdfFormat(format) ? 'application/pdf' : 'text/csv',
  };
}
