/** Hides all `leaves` but `visibleLeaves`, and the paragraphs and headings that this leaves empty. */
export function exposeLeaves(
  leaves: HTMLElement[],
  visibleLeaves: HTMLElement[],
): void {
  const addBlocks = (elements: Element[]) =>
    elements.flatMap(leaf => [
      leaf,
      leaf.closest('p,h1,h2,h3,h4,h5,h6') ?? leaf,
    ]);
  const visibleElements = new Set(addBlocks(visibleLeaves));
  for (const element of new Set(addBlocks(leaves))) {
    element.setAttribute('aria-hidden', String(!visibleElements.has(element)));
  }
}

export function focusLeaf(leaf: HTMLElement | undefined): void {
  leaf?.setAttribute('tabindex', '-1');
  leaf?.focus({preventScroll: true});
}
