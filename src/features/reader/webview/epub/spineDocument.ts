import {findNextOffset} from './findNextOffset';

/** A text node, an `svg` or an element without children. */
export interface SourceLeaf {
  node: Text | Element;
  /** Where it starts in `bodyText`. */
  textOffset: number;
}

export interface SpineDocument {
  path: string;
  root: Element;
  /** The text to which the locators of Sentences refer. */
  bodyText: string;
  leaves: SourceLeaf[];
  /** By id, each element and the index of its first leaf. */
  anchors: Map<string, {element: Element; leafIndex: number}>;
}

const NON_TEXT_TAGS = new Set(['script', 'style']);

/** Splits text at the ascending `sectionOffsets`, so that no leaf is in two Sections. */
export function indexDocument(
  path: string,
  {documentElement: root}: Document,
  sectionOffsets: number[],
): SpineDocument {
  const leaves: SourceLeaf[] = [];
  const anchors: SpineDocument['anchors'] = new Map();
  let bodyText = '';

  function visitNode(node: Node, isInSvg: boolean): void {
    if (node instanceof Text) {
      const splitOffset =
        findNextOffset(sectionOffsets, bodyText.length) - bodyText.length;
      if (splitOffset < node.length) {
        node.splitText(splitOffset);
      }
      if (!isInSvg) {
        leaves.push({node, textOffset: bodyText.length});
      }
      bodyText += node.data;
    } else if (node instanceof Element && !NON_TEXT_TAGS.has(node.localName)) {
      const id = node.id || node.getAttribute('name');
      if (id && !anchors.has(id)) {
        anchors.set(id, {element: node, leafIndex: leaves.length});
      }
      const isSvg = node.localName === 'svg';
      if (!isInSvg && (isSvg || !node.hasChildNodes())) {
        leaves.push({node, textOffset: bodyText.length});
      }
      for (let child = node.firstChild; child; child = child.nextSibling) {
        visitNode(child, isInSvg || isSvg);
      }
    }
  }

  Array.from(root.querySelectorAll('body'))
    .filter(body => !body.parentElement?.closest('body'))
    .forEach(body => visitNode(body, false));
  return {path, root, bodyText, leaves, anchors};
}

export function isImage(node: Node): node is Element {
  return node.nodeName === 'img' || node.nodeName === 'svg';
}

/** Returns true for an image, and for text other than white space. */
export function hasContent({node}: SourceLeaf): boolean {
  return node instanceof Text ? /\S/.test(node.data) : isImage(node);
}
