import {MIMEType} from 'node:util';

import {decodeBuffer} from 'encoding-sniffer';
import {parseHTML} from 'linkedom';

import {DocumentError} from '../documentError';

export const MAX_TAG_COUNT = 60_000;
export const MAX_NESTING_DEPTH = 200;

export interface ArticleInput {
  bytes: Uint8Array;
  /** The Content-Type header of the response that carried `bytes`. */
  contentType: string | null;
}

function getCharset(contentType: string | null): string | undefined {
  try {
    return new MIMEType(contentType ?? '').params.get('charset') ?? undefined;
  } catch {
    return undefined;
  }
}

function assertNestingDepth(parent: Element, depth = 0): void {
  if (depth > MAX_NESTING_DEPTH) {
    throw new DocumentError(
      'pageTooComplex',
      `The page nests more than ${MAX_NESTING_DEPTH} elements`,
    );
  }
  for (const child of parent.children) {
    assertNestingDepth(child, depth + 1);
  }
}

/** Returns the page's DOM. It runs no scripts and loads no resources. */
export function parsePage({bytes, contentType}: ArticleInput): Document {
  const html = decodeBuffer(Buffer.from(bytes), {
    transportLayerEncodingLabel: getCharset(contentType),
    defaultEncoding: 'utf-8',
    // Browsers also honor a declaration after the first 1024 bytes.
    maxBytes: bytes.length,
  });
  if ((html.match(/<[a-z]/gi)?.length ?? 0) > MAX_TAG_COUNT) {
    throw new DocumentError(
      'pageTooComplex',
      `The page has more than ${MAX_TAG_COUNT} tags`,
    );
  }
  // These three tags are optional in HTML, but linkedom does not imply them.
  const {document} = parseHTML('<html><head></head><body></body></html>');
  // A doctype in a fragment corrupts linkedom's tree. It skips other declarations.
  document.body.innerHTML = html.replace(/<!doctype/gi, '<!ignored');
  assertNestingDepth(document.body);
  for (const element of document.body.querySelectorAll('html, head, body')) {
    element.replaceWith(...element.childNodes);
  }
  document.head.append(...document.querySelectorAll('body > title'));
  return document;
}
