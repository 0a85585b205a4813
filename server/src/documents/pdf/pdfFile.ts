import {readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {dirname} from 'node:path';

import {
  getDocument,
  type PDFDocumentProxy,
  PDFWorker,
  Util,
  VerbosityLevel,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

import {DocumentError, type DocumentErrorCode} from '../documentError';
import {findMode, type TextBox} from './textBox';

const PDFJS_DIRECTORY = dirname(
  createRequire(import.meta.url).resolve('pdfjs-dist/package.json'),
);
/** Coarse enough that the skewed lines of a scan's text layer share one angle. */
const ANGLE_STEP_DEGREES = 15;

function getErrorCode(error: Error, password?: string): DocumentErrorCode {
  if (error.name === 'PasswordException') {
    return password ? 'passwordIncorrect' : 'passwordRequired';
  }
  return /encryption/.test(error.message) ? 'drmProtected' : 'damaged';
}

/** Starts to load the parser module of pdf.js, which otherwise waits for the first document. */
export function preloadParser(): void {
  const worker = new PDFWorker();
  void worker.promise.then(() => worker.destroy());
}

/** The caller must call `destroy` on the result. */
export async function openPdf(
  filePath: string,
  password: string | undefined,
): Promise<PDFDocumentProxy> {
  const {buffer, byteOffset, length} = await readFile(filePath);
  const loadingTask = getDocument({
    data: new Uint8Array(buffer, byteOffset, length),
    password,
    isEvalSupported: false,
    useWasm: false,
    cMapUrl: `${PDFJS_DIRECTORY}/cmaps/`,
    standardFontDataUrl: `${PDFJS_DIRECTORY}/standard_fonts/`,
    verbosity: VerbosityLevel.ERRORS,
  });
  return loadingTask.promise.catch(async (error: Error) => {
    await loadingTask.destroy();
    throw new DocumentError(getErrorCode(error, password), error.message);
  });
}

/** Converts a text matrix to coordinates in which the text runs from left to right. */
function decomposeMatrix([a = 1, b = 0, c = 0, d = 1, x = 0, y = 0]: number[]) {
  const degrees = (Math.atan2(b, a) * 180) / Math.PI + 360;
  const angle =
    (Math.round(degrees / ANGLE_STEP_DEGREES) * ANGLE_STEP_DEGREES) % 360;
  const cosine = Math.cos((angle * Math.PI) / 180);
  const sine = Math.sin((angle * Math.PI) / 180);
  return {
    angle,
    left: x * cosine + y * sine,
    baseline: y * cosine - x * sine,
    fontSize: Math.round(Math.abs(d * cosine - c * sine) * 10) / 10,
  };
}

/**
 * Returns the text runs of a page in drawing order. Text at another angle than
 * most of the page, such as a watermark or an axis label, is omitted.
 */
export async function readTextRuns(
  pdf: PDFDocumentProxy,
  pageNumber: number,
): Promise<TextBox[]> {
  const page = await pdf.getPage(pageNumber);
  const {transform} = page.getViewport({scale: 1});
  const {items} = await page.getTextContent();
  page.cleanup();

  const runs: (TextBox & {angle: number})[] = [];
  for (const item of items.filter(candidate => 'str' in candidate)) {
    const previous = runs.at(-1);
    if (item.str.trim() !== '') {
      const origin = decomposeMatrix(Util.transform(transform, item.transform));
      const right = origin.left + item.width * page.userUnit;
      runs.push({...origin, right, text: item.str, fontName: item.fontName});
    } else if (previous) {
      previous.text += item.str;
    }
  }
  const mainAngle = findMode(runs.map(run => [run.angle, run.text.length]));
  return runs.filter(run => run.angle === mainAngle && run.fontSize > 0);
}
