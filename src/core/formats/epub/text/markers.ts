import {
  getElementText,
  type MarkupDocument,
  type MarkupElement,
} from '../elements';

/** Includes the whitespace around a marker's text. */
const MAX_MARKER_LENGTH = 80;

/** "12", "[Pg 12]", "(a)", "xiv", "†", "①", "↩" */
const MARKER_TEXT =
  /^[[({【〔]?\s*(?:(?:p|pg|page|fn|note|注)\.?\s*)?(?:\d{1,4}[a-z]?|(?=[ivxl])(?:xl|l?x{0,3})(?:ix|iv|v?i{0,3})|[a-z]|[*†‡§¶注①-⑳↩↑←\uFE0E\uFE0F]{1,3})\s*[\])}】〕]?\.?$/i;
const BRACKETED_OR_SYMBOL = /^[[【〔*†‡§¶①-⑳↩↑←]/;
/** Matches `epub:type`, `role` and the class names in common use. */
const MARKER_TYPE =
  /note-?ref|backlink|page[-_]?(?:break|n[ou])|\bl(?:ine)?[-_]?n(?:um|o\b)|(?:foot|end)note|\bfn(?:anchor|ref)|verse-?num/i;
/** The base of a power: "10", "x", "km". */
const POWER_BASE = /(?:\d|(?:^|[^a-z’'])(?:[a-z]|[cmk]m|ft|mc))$/i;

function isNoteLink(
  document: MarkupDocument,
  link: MarkupElement,
  text: string,
) {
  const descendants = document.elements.slice(link.index + 1, link.endIndex);
  const isSuperscript = [link.parent, ...descendants].some(
    element => element?.name === 'sup',
  );
  const isAttachedNumber =
    /^\d/.test(text) &&
    /[a-z.,;!?”’"]/.test(document.text.charAt(link.start - 1));
  return isSuperscript || isAttachedNumber || BRACKETED_OR_SYMBOL.test(text);
}

/** Tells whether `element` is a note reference, a link back from a note, or a page or line number. */
export function isMarker(
  document: MarkupDocument,
  element: MarkupElement,
): boolean {
  const {name, attributes, start, end} = element;
  if (start === end || end - start > MAX_MARKER_LENGTH) {
    return false;
  }
  const text = getElementText(document, element).trim();
  if (!MARKER_TEXT.test(text)) {
    return false;
  }
  if (
    MARKER_TYPE.test(
      `${attributes['epub:type']} ${attributes.role} ${attributes.class}`,
    )
  ) {
    return true;
  }
  if (name === 'a') {
    return (
      Boolean(attributes.href?.includes('#')) &&
      isNoteLink(document, element, text)
    );
  }
  return (
    name === 'sup' &&
    (BRACKETED_OR_SYMBOL.test(text) ||
      !POWER_BASE.test(document.text.slice(Math.max(start - 3, 0), start)))
  );
}
