import type {PageSentence} from '../../bridge';
import {copyElement} from './copyElement';
import {findNextOffset} from './findNextOffset';
import type {TextSegment} from './mapSentence';
import {hasContent, type SourceLeaf} from './spineDocument';

/** A tag of its own, so that no selector of a book matches it. */
const TEXT_TAG = 'book-text';
const TEXT_BLOCK_SELECTOR =
  'p, div, li, td, h1, h2, h3, h4, h5, h6, figure, body';

interface Options {
  sourceLeaves: SourceLeaf[];
  sentences: PageSentence[];
  images: Map<Node, HTMLImageElement | null>;
}

/** Copies `sourceLeaves` and their ancestors into `root`. Text is split where a Sentence starts. */
export function renderLeaves(
  root: ParentNode,
  {sourceLeaves, sentences, images}: Options,
) {
  const copies = new Map<Element, HTMLElement>();
  const segments: TextSegment[] = [];
  /** Each rendered leaf, with the index of its source in `sourceLeaves`. */
  const leaves: {element: HTMLElement; sourceIndex: number}[] = [];
  const sentenceStarts = sentences.flatMap(
    ({locator}) => locator?.ranges[0]?.[0] ?? [],
  );

  function getParentCopy({parentElement: source}: Node): ParentNode {
    if (!source?.parentElement) {
      return root;
    }
    const copy =
      copies.get(source) ??
      getParentCopy(source).appendChild(copyElement(source));
    copies.set(source, copy);
    return copy;
  }

  function splitText({data}: Text, textOffset: number): Text[] {
    const nodes: Text[] = [];
    const textEnd = textOffset + data.length;
    for (let start = textOffset; start < textEnd;) {
      const end = Math.min(findNextOffset(sentenceStarts, start), textEnd);
      const node = new Text(data.slice(start - textOffset, end - textOffset));
      segments.push({node, start, end});
      nodes.push(node);
      start = end;
    }
    return nodes;
  }

  function wrapText(text: Text | string): HTMLElement {
    const element = document.createElement(TEXT_TAG);
    element.append(text);
    return element;
  }

  function renderImage(source: Element): HTMLElement {
    const image = images.get(source);
    if (!image) {
      return wrapText(source.getAttribute('alt') ?? '');
    }
    const blockText = source.closest(TEXT_BLOCK_SELECTOR)?.textContent.trim();
    image.toggleAttribute(
      'data-standalone',
      blockText === source.textContent.trim(),
    );
    return copyElement(source, image);
  }

  sourceLeaves.forEach((leaf, sourceIndex) => {
    const {node, textOffset} = leaf;
    const parent = getParentCopy(node);
    if (!hasContent(leaf)) {
      return parent.append(
        ...(node instanceof Text
          ? splitText(node, textOffset)
          : [copyElement(node)]),
      );
    }
    const elements =
      node instanceof Text
        ? splitText(node, textOffset).map(wrapText)
        : [renderImage(node)];
    for (const element of elements) {
      leaves.push({element: parent.appendChild(element), sourceIndex});
    }
  });
  return {segments, leaves};
}
