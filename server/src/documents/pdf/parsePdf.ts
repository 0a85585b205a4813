import {setImmediate as yieldToEventLoop} from 'node:timers/promises';

import {splitIntoBatches} from '@phrasetrail/corpus';
import type {PDFDocumentProxy} from 'pdfjs-dist';

import type {JobControls} from '../../jobs/types';
import type {Lexicon} from '../../lexicon/types';
import {MINUTE_MS} from '../../time';
import {DocumentError} from '../documentError';
import {
  buildContent,
  normalizeMetadata,
  type ParsedDocument,
} from '../parsedDocument';
import {createBlocks} from './blocks';
import {createFragments} from './fragments';
import {removeGarbledText} from './garbledText';
import {applyOutline, readOutline} from './outline';
import {openPdf, readTextRuns} from './pdfFile';
import type {TextBox} from './textBox';

export const MAX_PAGE_COUNT = 5000;
/** Streams are inflated on other threads, so one page at a time would leave this one idle. */
const CONCURRENT_PAGE_COUNT = 16;
const TIMEOUT_MS = 5 * MINUTE_MS;
/** Account names and programs, which authoring tools enter by default. */
const PLACEHOLDER_AUTHOR =
  /^(?:admin(?:istrator)?|(?:windows |office )?user|owner|unknown|anonymous|author|pc|dell|hp|lenovo|asus|apple|\P{L}*)$|microsoft|adobe|python-docx|用户|www\.|[@\\]/iu;

export interface PdfInput {
  filePath: string;
  password?: string;
}

export interface ParsedPdf extends ParsedDocument {
  pageCount: number;
}

/** An unreadable page counts as empty, provided that another page has text. */
async function readPages(pdf: PDFDocumentProxy, controls?: JobControls) {
  if (pdf.numPages > MAX_PAGE_COUNT) {
    throw new DocumentError(
      'tooManyPages',
      `The PDF has ${pdf.numPages} pages, and the limit is ${MAX_PAGE_COUNT}`,
    );
  }
  const deadline = performance.now() + TIMEOUT_MS;
  const pages: TextBox[][] = [];
  let pageError: unknown;

  async function readFragments(pageNumber: number): Promise<TextBox[]> {
    const runs = await readTextRuns(pdf, pageNumber).catch(error => {
      pageError = error;
      return [];
    });
    controls?.reportProgress(pageNumber / pdf.numPages);
    return removeGarbledText(createFragments(runs));
  }

  const pageNumbers = Array.from(
    {length: pdf.numPages},
    (_, index) => index + 1,
  );
  for (const batch of splitIntoBatches(pageNumbers, CONCURRENT_PAGE_COUNT)) {
    pages.push(...(await Promise.all(batch.map(readFragments))));
    await yieldToEventLoop(undefined, {signal: controls?.signal});
    if (performance.now() > deadline) {
      throw new DocumentError(
        'parsingFailed',
        `Parsing exceeded ${TIMEOUT_MS} ms`,
      );
    }
  }
  if (pageError && pages.every(fragments => fragments.length === 0)) {
    throw new DocumentError('damaged', String(pageError));
  }
  return pages;
}

async function readMetadata(pdf: PDFDocumentProxy) {
  const {info}: {info: {Title?: unknown; Author?: unknown}} =
    await pdf.getMetadata();
  const author = normalizeMetadata(info.Author);
  return {
    title: normalizeMetadata(info.Title),
    author: PLACEHOLDER_AUTHOR.test(author ?? '') ? null : author,
  };
}

/** A PDF without a text layer has no sentences. Throws DocumentError. */
export async function parsePdf(
  {filePath, password}: PdfInput,
  lexicon: Lexicon,
  controls?: JobControls,
): Promise<ParsedPdf> {
  const pdf = await openPdf(filePath, password);
  try {
    const pages = await readPages(pdf, controls);
    const blocks = createBlocks(pages, lexicon);
    const outline = await readOutline(pdf);
    return {
      ...(await buildContent(applyOutline(blocks, outline))),
      ...(await readMetadata(pdf)),
      pageCount: pdf.numPages,
    };
  } finally {
    await pdf.destroy();
  }
}
