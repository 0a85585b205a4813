const NON_BODY_SELECTOR =
  'figure:has(img), figcaption, nav, button, svg, math, rt, rp, template, video, audio, [role="doc-noteref"]';
const NON_BODY_CLASS =
  /(?:^|[\s_-])(?:share|sharing|sharedaddy|social|caption|thumbcaption|credit|newsletter|related|advert|advertisement|editsection|noprint|hatnote|infobox|navbox|reflist|references|sr-only|visually-?hidden|screen-reader-text)(?:$|[\s_-])/i;
/** An element with more of the page's text wraps the article, whatever its class. */
const MAX_TEXT_RATIO = 0.4;
const BRACKETED_MARK = /^\[[^\]]{1,30}\]$/;
const NOTE_MARK = /^[[(]?(?:[\d,–\s-]{1,20}|[*†‡↩\uFE0E¶#])[\])]?$/;

function isCitationMark(element: Element): boolean {
  const text = element.textContent.trim();
  if (element.localName === 'sup') {
    const isLinked = element.querySelector('a') ?? element.closest('a');
    return BRACKETED_MARK.test(text) || (!!isLinked && NOTE_MARK.test(text));
  }
  // A plain number that links to a figure or a section is part of its sentence.
  return (
    NOTE_MARK.test(text) &&
    (!/^\d+$/.test(text) || /note|fn/i.test(element.outerHTML))
  );
}

function countParagraphCharacters(parent: ParentNode): number {
  return [...parent.querySelectorAll('p')].reduce(
    (sum, paragraph) => sum + paragraph.textContent.length,
    0,
  );
}

/** Removes what Readability keeps inside an article: citation marks, captions and share boxes. */
export function removeBoilerplate({body}: Document): void {
  const selectAll = (selector: string) => [...body.querySelectorAll(selector)];
  const maxCharacterCount = MAX_TEXT_RATIO * countParagraphCharacters(body);
  const elements = [
    ...selectAll(NON_BODY_SELECTOR),
    ...selectAll('sup, a[href*="#"]').filter(isCitationMark),
    ...selectAll('[class]').filter(
      element =>
        NON_BODY_CLASS.test(element.getAttribute('class') ?? '') &&
        countParagraphCharacters(element) <= maxCharacterCount,
    ),
  ];
  elements.forEach(element => element.remove());
}
