import type * as Pdfjs from 'pdfjs-dist';

import type {PdfOutlineEntry} from '@core/platform';

import {readFileBytes} from '../files/opfs';

const PDFJS_URL = `${location.origin}/pdfjs`;

export type PdfDocument = Pdfjs.PDFDocumentProxy;
type OutlineItems = Awaited<ReturnType<PdfDocument['getOutline']>>;

async function fetchScriptUrl(name: string): Promise<string> {
  const response = await fetch(`${PDFJS_URL}/legacy/build/${name}.min.mjs`);
  return URL.createObjectURL(await response.blob());
}

// Fetched at start, so that the first PDF opens offline too, but evaluated on first use.
const libraryUrl = fetchScriptUrl('pdf');
const workerUrl = fetchScriptUrl('pdf.worker');

/** The document stays open until `signal` aborts. */
export async function openPdfDocument(
  path: string,
  password: string | null,
  signal: AbortSignal,
): Promise<PdfDocument> {
  const pdfjs: typeof Pdfjs = await import(/* @vite-ignore */ await libraryUrl);
  pdfjs.GlobalWorkerOptions.workerSrc = await workerUrl;
  const data = await readFileBytes(path);
  signal.throwIfAborted();
  const task = pdfjs.getDocument({
    data,
    password: password ?? undefined,
    cMapUrl: `${PDFJS_URL}/cmaps/`,
    standardFontDataUrl: `${PDFJS_URL}/standard_fonts/`,
    wasmUrl: `${PDFJS_URL}/wasm/`,
  });
  signal.addEventListener('abort', () => task.destroy());
  return task.promise;
}

async function resolvePage(
  pdf: PdfDocument,
  destination: OutlineItems[number]['dest'],
): Promise<number> {
  const target =
    typeof destination === 'string'
      ? await pdf.getDestination(destination)
      : destination;
  return (await pdf.getPageIndex(target?.[0])) + 1;
}

export async function readOutline(pdf: PdfDocument) {
  const entries: PdfOutlineEntry[] = [];
  async function appendEntries(items: OutlineItems, depth: number) {
    for (const {title, dest, items: children} of items) {
      const page = await resolvePage(pdf, dest).catch(() => null);
      if (page !== null && title.trim() !== '') {
        entries.push({title: title.trim(), page, depth});
      }
      await appendEntries(children, depth + 1);
    }
  }
  await appendEntries((await pdf.getOutline()) ?? [], 0);
  return entries;
}

/** Resolves with a new canvas that is `width` pixels wide. */
export async function renderPage(
  pdf: PdfDocument,
  pageNumber: number,
  width: number,
): Promise<HTMLCanvasElement> {
  const page = await pdf.getPage(pageNumber);
  const scale = width / page.getViewport({scale: 1}).width;
  const viewport = page.getViewport({scale});
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  await page.render({canvas, viewport}).promise;
  return canvas;
}
