const REFERENCE_SELECTOR = '[epub-type~="noteref"], [data-role~="doc-noteref"]';
const NOTE_SELECTOR = ['footnote', 'endnote', 'rearnote', 'note']
  .map(type => `[epub-type~="${type}"], [role~="doc-${type}"]`)
  .join();
const BLOCK_SELECTOR = 'p, li, dd, div, aside, blockquote, tr';
const HEADING_SELECTOR = 'h1, h2, h3, h4, h5, h6';
/** A label such as [12], (a) or †. */
const NOTE_LABEL = /^([[(]\w{1,4}[\])]|[*†‡§]+)$/;
/** A longer target is a part of the book to go to, rather than a note. */
const MAX_NOTE_LENGTH = 10_000;

/** EPUB 2 has no semantics for notes, so the look of `link` counts too. */
export function isNoteReference(link: Element): boolean {
  return (
    link.matches(REFERENCE_SELECTOR) ||
    NOTE_LABEL.test(link.textContent.trim()) ||
    (link.closest('sup') ?? link.querySelector('sup')) !== null
  );
}

function findNote(link: Element, target: Element): Element | null {
  const note = target.closest(NOTE_SELECTOR);
  if (note || !isNoteReference(link) || target.closest(HEADING_SELECTOR)) {
    return note;
  }
  // A label that starts its paragraph is a note's link back to the text.
  const isBacklink =
    link.closest(BLOCK_SELECTOR)?.querySelector('book-text')?.closest('a') ===
    link;
  return isBacklink ? null : target.closest(BLOCK_SELECTOR);
}

function getNoteText(node: Node): string {
  if (!(node instanceof Element)) {
    return node.textContent?.replace(/\s+/g, ' ') ?? '';
  }
  if (
    node.matches(
      'script, style, [epub-type~="backlink"], [role~="doc-backlink"]',
    )
  ) {
    return '';
  }
  const text = Array.from(node.childNodes, getNoteText).join('');
  return node.matches(`br, ${BLOCK_SELECTOR}`) ? `\n${text}\n` : text;
}

/** Returns the paragraphs of the note at `target`, or none if `link` is an ordinary link. */
export function readNote(link: Element, target: Element): string[] {
  const note = findNote(link, target);
  const text = note ? getNoteText(note) : '';
  return text.length > MAX_NOTE_LENGTH
    ? []
    : text
        .split('\n')
        .map(line => line.trim())
        .filter(Boolean);
}
