/** Creates an element as the last child of `parent`. */
export function appendElement(
  parent: ParentNode,
  tagName: keyof HTMLElementTagNameMap,
  className?: string,
): HTMLElement {
  const element = document.createElement(tagName);
  if (className) {
    element.className = className;
  }
  return parent.appendChild(element);
}
