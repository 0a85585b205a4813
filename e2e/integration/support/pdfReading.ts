import {getDocument, OPS} from 'pdfjs-dist/legacy/build/pdf.mjs';

async function readPage(page) {
  const {items} = await page.getTextContent({disableNormalization: true});
  const {fnArray, argsArray} = await page.getOperatorList();
  const runs = items
    .filter(item => item.str.trim() !== '')
    .map(({str, transform, width, fontName}) => ({
      text: str,
      left: transform[4],
      right: transform[4] + width,
      baseline: transform[5],
      font: page.commonObjs.get(fontName),
    }));
  const glyphs = argsArray
    .filter((_, index) => fnArray[index] === OPS.showText)
    .flatMap(([elements]) =>
      elements.filter(element => typeof element !== 'number'),
    );
  const text = items.map(item => item.str + (item.hasEOL ? '\n' : '')).join('');
  return {runs, glyphs, text};
}

/** Reads a PDF with pdf.js. A run is text in one font, and its baseline is measured from the bottom. */
export async function readPdf(bytes: Uint8Array) {
  const document = await getDocument({data: bytes.slice(), stopAtErrors: true})
    .promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
    pages.push(await readPage(await document.getPage(pageNumber)));
  }
  return {
    pages,
    runs: pages.flatMap(page => page.runs),
    glyphs: pages.flatMap(page => page.glyphs),
    text: pages.map(page => page.text).join('\n'),
  };
}
