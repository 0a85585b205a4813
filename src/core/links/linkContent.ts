import {MAX_ARTICLE_BYTES} from '@phrasetrail/corpus';

import {assertFileSize} from '@core/corpus';
import type {PublicResponse} from '@core/platform';

import {LinkError} from './linkError';

const HTML_TYPE = /^\s*(text\/html|application\/xhtml\+xml)/i;
const UNSUPPORTED_TYPE =
  /^\s*((audio|video|image)\/|[^;]*(json|mpegurl|rss|atom))/i;
const HTML_HEADER = /<(!doctype\s+html|html|head|body)[\s>]/i;
const PDF_OR_ZIP_HEADER = /^(%PDF-|PK)/;

export function assertPageSize(byteCount: number): void {
  if (byteCount > MAX_ARTICLE_BYTES) {
    throw new LinkError(
      'pageTooLarge',
      `The page size ${byteCount} exceeds the limit of ${MAX_ARTICLE_BYTES} bytes.`,
    );
  }
}

/** Refuses what the headers already rule out, before the rest of the body is fetched. */
export function assertReadableContent(
  {headers}: PublicResponse,
  byteCount: number,
): void {
  const contentType = headers['content-type'] ?? '';
  if (UNSUPPORTED_TYPE.test(contentType)) {
    throw new LinkError('unsupported', `The Content-Type is ${contentType}.`);
  }
  assertFileSize(byteCount);
  // Download scripts often leave the default type on an attachment.
  if (HTML_TYPE.test(contentType) && !headers['content-disposition']) {
    assertPageSize(byteCount);
  }
}

/** `header` has one character for each of the body's first bytes. */
export function isWebPage({headers}: PublicResponse, header: string): boolean {
  return (
    !PDF_OR_ZIP_HEADER.test(header) &&
    (HTML_TYPE.test(headers['content-type'] ?? '') || HTML_HEADER.test(header))
  );
}
