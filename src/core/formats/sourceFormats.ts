import type {Platform} from '@core/platform';

import {createEpubFormat} from './epub/epubFormat';
import {createMediaFormats} from './media/mediaFormats';
import {createPdfFormat} from './pdf/pdfFormat';
import type {SourceFormat} from './sourceFormat';

/** The first format that matches a file reads it. A file that has no format is plain text. */
export function createSourceFormats(
  platform: Pick<Platform, 'archives' | 'files'>,
): SourceFormat[] {
  return [
    createEpubFormat(platform),
    ...createMediaFormats(platform.files),
    createPdfFormat(platform.files),
  ];
}
