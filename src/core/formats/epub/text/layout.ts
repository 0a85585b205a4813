import {
  getElementText,
  type MarkupDocument,
  type MarkupElement,
} from '../elements';
import {isMarker} from './markers';
import {type DisplayRules, getDisplay} from './styleSheets';

/**
 * What an element's start and end do to the text around them, weakest first.
 * A `line` adds a space. A `paragraph` ends a block, unless a sentence clearly
 * continues after it. A `block` always does.
 */
export const BOUNDARIES = ['none', 'line', 'paragraph', 'block'] as const;
export type Boundary = (typeof BOUNDARIES)[number];

const SKIPPED_ELEMENT =
  /^(?:title|rt|rp|rtc|svg|math|audio|video|canvas|iframe|noscript|template|select|textarea)$/;
const BLOCK_ELEMENT =
  /^(?:h[1-6r]|address|article|aside|blockquote|body|caption|center|d[dlt]|details|fieldset|figcaption|figure|footer|header|hgroup|legend|li|main|nav|[ou]l|pre|section|summary|table|t[dhr])$/;
const LICENSE_TYPE = /(?:^|\s)(?:copyright-page|imprint)(?:\s|$)/;
const GUTENBERG_LICENSE_CLASS = /(?:^|\s)pg-boilerplate(?:\s|$)/;
const STANZA_TYPE = /stanza|line-?group|\blg\b|verse|poem|poetry/i;
const DROP_CAPITAL = /^\s*["'“‘]?[A-Z]\s*$/;
const MAX_DROP_CAPITAL_LENGTH = 20;
const MAX_VERSE_LINE_LENGTH = 300;

function isLicenseNotice({attributes}: MarkupElement): boolean {
  return (
    LICENSE_TYPE.test(attributes['epub:type'] ?? '') ||
    GUTENBERG_LICENSE_CLASS.test(attributes.class ?? '')
  );
}

export function isSkipped(
  document: MarkupDocument,
  element: MarkupElement,
  rules: DisplayRules,
): boolean {
  const {name, attributes, start, end} = element;
  // An unclosed <head> contains the body, which is the only element with text.
  if (name === 'head') {
    return start === end;
  }
  return (
    SKIPPED_ELEMENT.test(name) ||
    attributes.hidden !== undefined ||
    getDisplay(element, rules) === 'none' ||
    isLicenseNotice(element) ||
    isMarker(document, element)
  );
}

function isStanza(element: MarkupElement | null | undefined): boolean {
  return STANZA_TYPE.test(
    `${element?.attributes.class} ${element?.attributes['epub:type']}`,
  );
}

function isVerseLine(
  document: MarkupDocument,
  {parent, start, end, index, endIndex}: MarkupElement,
) {
  return (
    end - start <= MAX_VERSE_LINE_LENGTH &&
    (isStanza(parent) || isStanza(parent?.parent)) &&
    !document.elements
      .slice(index + 1, endIndex)
      .some(({name}) => /^(?:br|p|div)$/.test(name))
  );
}

function isDropCapital(document: MarkupDocument, element: MarkupElement) {
  return (
    element.end - element.start <= MAX_DROP_CAPITAL_LENGTH &&
    DROP_CAPITAL.test(getElementText(document, element))
  );
}

export function getBoundary(
  document: MarkupDocument,
  element: MarkupElement,
  rules: DisplayRules,
): Boundary {
  const {name} = element;
  if (name === 'p' || name === 'div') {
    return isVerseLine(document, element) ? 'line' : 'paragraph';
  }
  if (BLOCK_ELEMENT.test(name)) {
    return 'block';
  }
  const isLine =
    getDisplay(element, rules) === 'block' && !isDropCapital(document, element);
  return isLine ? 'line' : 'none';
}
