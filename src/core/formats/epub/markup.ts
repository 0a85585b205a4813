import {Parser} from 'htmlparser2';

export interface MarkupHandler {
  onOpenTag(name: string, attributes: Record<string, string>): void;
  onText(text: string): void;
  onCloseTag(name: string): void;
}

const MAX_DECLARATION_BYTES = 1024;
const XML_MARKER = /<\?xml|\sxmlns\s*=/;
const XML_ENCODING = /<\?xml[^>]*\sencoding\s*=\s*["']([\w.:-]+)/i;
const HTML_ENCODING = /<meta[^>]*charset\s*=\s*["']?([\w.:-]+)/i;
/** A document that declares UTF-16 in ASCII, or an unknown name, is read as UTF-8. */
const LEGACY_ENCODING =
  /^(?:gb(?:k|2312|18030)|big5|shift_jis|euc-(?:jp|kr)|(?:windows-|cp)125[0-8]|iso-8859-(?:[1-9]|15)|latin1)$/i;
const BODY_CONTENT = /^(?:p|div|h[1-6]|section|article|pre|table|[ou]l)$/;

/** Returns the WHATWG label of a document's encoding, from its first bytes. */
export function getMarkupEncoding(bytes: Uint8Array): string {
  const start = String.fromCharCode(
    ...bytes.subarray(0, MAX_DECLARATION_BYTES),
  );
  if (start.startsWith('\xFF\xFE') || /^[<\s]\0/.test(start)) {
    return 'utf-16le';
  }
  if (start.startsWith('\xFE\xFF') || /^\0[<\s]/.test(start)) {
    return 'utf-16be';
  }
  // XML ignores <meta>, which converted books often keep from their source.
  const pattern = XML_MARKER.test(start) ? XML_ENCODING : HTML_ENCODING;
  const label = pattern.exec(start)?.[1] ?? '';
  const hasUtf8Bom = start.startsWith('\xEF\xBB\xBF');
  return !hasUtf8Bom && LEGACY_ENCODING.test(label) ? label : 'utf-8';
}

/** XML and HTML parsers do this before parsing, but htmlparser2 does not. */
export function normalizeLineEndings(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

/**
 * Parses a book's XHTML, well-formed or not, into balanced events. Import and
 * the Reader's page both use it, so they count the same text.
 */
export function createMarkupParser(handler: MarkupHandler): Parser {
  let hasBody = false;
  let isImpliedBodyOpen = false;
  let isIgnoredTagOpen = false;

  function closeImpliedBody() {
    if (isImpliedBodyOpen) {
      isImpliedBodyOpen = false;
      handler.onCloseTag('body');
    }
  }

  return new Parser(
    {
      onopentag(name, attributes, isImplied) {
        // HTML reads <br></br> as two line breaks, and XHTML as one.
        isIgnoredTagOpen = isImplied && name === 'br';
        if (isIgnoredTagOpen) {
          return;
        }
        if (!hasBody && BODY_CONTENT.test(name)) {
          isImpliedBodyOpen = true;
          handler.onOpenTag('body', {});
        }
        hasBody ||= isImpliedBodyOpen || name === 'body';
        handler.onOpenTag(name, attributes);
      },
      ontext: text => handler.onText(text),
      onclosetag(name) {
        if (isIgnoredTagOpen) {
          isIgnoredTagOpen = false;
          return;
        }
        if (name === 'html') {
          closeImpliedBody();
        }
        handler.onCloseTag(name);
      },
      onend: closeImpliedBody,
    },
    {recognizeSelfClosing: true, recognizeCDATA: true},
  );
}
