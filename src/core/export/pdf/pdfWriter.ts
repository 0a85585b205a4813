import {PDFDocument, PDFName} from '@cantoo/pdf-lib';

import type {Platform} from '@core/platform';

import type {EntryWriter} from '../types';
import {layOutEntry} from './entryLayout';
import {loadFontSet} from './fontSet';
import {PAGE_HEIGHT, PAGE_WIDTH} from './geometry';
import {createPageRenderer, type PageOptions} from './pageRenderer';
import {createPaginator} from './pagination';

/** Compresses each page as soon as it is full, so only one page's layout is in memory. */
export async function createPdfWriter(
  options: PageOptions & Pick<Platform, 'readFont'>,
): Promise<EntryWriter> {
  const {format, labels} = options;
  const fonts = await loadFontSet(options.readFont);
  await fonts.loadFontsFor(Object.values(labels).join(''));
  const document = await PDFDocument.create();
  const {context} = document;
  document.setTitle(labels.title);
  document.setCreator(labels.brand);

  const {getBodyTop, renderPage} = createPageRenderer(fonts, options);
  const paginator = createPaginator({
    getBodyTop,
    onPage(fragments, pageIndex) {
      const content = context.flateStream(renderPage(fragments, pageIndex));
      const page = document.addPage([PAGE_WIDTH, PAGE_HEIGHT]);
      page.node.set(PDFName.Contents, context.register(content));
    },
  });

  return {
    async addEntry(entry) {
      await fonts.loadFontsFor(Object.values(entry).join(''));
      paginator.addEntry(
        entry.headword,
        layOutEntry(fonts, entry, format, labels),
      );
    },
    async finishFile() {
      paginator.finishPage();
      const resources = context.register(
        context.obj({Font: await fonts.embedSubsets(context)}),
      );
      for (const page of document.getPages()) {
        page.node.set(PDFName.Resources, resources);
      }
      return {
        bytes: await document.save(),
        pageCount: document.getPageCount(),
        missingCharacters: fonts.listMissingCharacters(),
      };
    },
  };
}
