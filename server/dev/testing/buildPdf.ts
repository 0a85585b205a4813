import {
  degrees,
  grayscale,
  PDFDict,
  PDFDocument,
  type PDFFont,
  PDFHexString,
  PDFName,
  type PDFRef,
  StandardFonts,
} from '@cantoo/pdf-lib';

export interface TextSpec {
  text: string;
  /** In points from the left edge of a 612 by 792 page. */
  x: number;
  /** The baseline, in points from the top edge. */
  y: number;
  size?: number;
  isBold?: boolean;
  angle?: number;
}

interface PdfSpec {
  /** A page without text shows a gray rectangle, as a scan shows an image. */
  pages: TextSpec[][];
  author?: string;
  password?: string;
  outline?: {title: string; page: number}[];
}

const PAGE_SIZE: [number, number] = [612, 792];

/** Positions `texts` on consecutive lines. Each leading space indents by 0.5 em. */
export function layOutLines(
  texts: string[],
  {x = 72, y = 100, size = 10, ...style}: Partial<TextSpec> = {},
): TextSpec[] {
  return texts.map((text, index) => ({
    ...style,
    text: text.trimStart(),
    x: x + ((text.length - text.trimStart().length) * size) / 2,
    y: y + index * size * 1.2,
    size,
  }));
}

function addOutline(
  pdf: PDFDocument,
  outline: NonNullable<PdfSpec['outline']>,
) {
  const {context} = pdf;
  const references = outline.map(() => context.nextRef());
  const root = context.register(
    context.obj({
      First: references[0],
      Last: references.at(-1),
      Count: outline.length,
    }),
  );
  outline.forEach(({title, page}, index) =>
    context.assign(
      references[index] as PDFRef,
      context.obj({
        Title: PDFHexString.fromText(title),
        Parent: root,
        Prev: references[index - 1],
        Next: references[index + 1],
        Dest: [pdf.getPage(page - 1).ref, 'Fit'],
      }),
    ),
  );
  pdf.catalog.set(PDFName.of('Outlines'), root);
}

/** WinAnsiEncoding has no "ﬁ" ligature, so it replaces the code of "¤". */
async function addLigature(pdf: PDFDocument, font: PDFFont) {
  await font.embed();
  const encoding = {BaseEncoding: 'WinAnsiEncoding', Differences: [0xa4, 'fi']};
  pdf.context
    .lookup(font.ref, PDFDict)
    .set(PDFName.of('Encoding'), pdf.context.obj(encoding));
}

/** Sets the text in Courier, in which every character is 0.6 em wide. */
export async function buildPdf({
  pages,
  author,
  password,
  outline,
}: PdfSpec): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const regularFont = await pdf.embedFont(StandardFonts.Courier);
  const boldFont = await pdf.embedFont(StandardFonts.CourierBold);
  for (const texts of pages) {
    const page = pdf.addPage(PAGE_SIZE);
    if (texts.length === 0) {
      page.drawRectangle({
        x: 72,
        y: 72,
        width: 468,
        height: 648,
        color: grayscale(0.8),
      });
    }
    for (const {text, x, y, size = 10, isBold, angle = 0} of texts) {
      page.drawText(text.replaceAll('ﬁ', '¤'), {
        x,
        y: page.getHeight() - y,
        size,
        font: isBold ? boldFont : regularFont,
        rotate: degrees(angle),
      });
    }
  }
  await addLigature(pdf, regularFont);
  if (author) {
    pdf.setAuthor(author);
  }
  if (outline) {
    addOutline(pdf, outline);
  }
  if (password !== undefined) {
    pdf.encrypt({userPassword: password, ownerPassword: 'owner'});
  }
  return pdf.save();
}
