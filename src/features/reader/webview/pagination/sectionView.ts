import {searchBinary} from '@phrasetrail/text';

import type {PageSection, PageSentence, TextPosition} from '../../bridge';
import {appendElement} from '../appendElement';
import type {Rect} from '../document/geometry';
import {drawMarks} from '../document/marks';
import {
  getSpanRects,
  type MappedSentence,
  type VisiblePage,
} from '../document/textMap';
import {exposeLeaves, focusLeaf} from './screenReaders';
import type {RenderSection} from './sectionContent';

export type SectionView = ReturnType<typeof createSectionView>;

/** Lays a Section out in CSS columns, one for each page. */
export function createSectionView(
  parent: HTMLElement,
  section: PageSection,
  render: RenderSection,
) {
  const element = appendElement(parent, 'section');
  element.setAttribute('aria-hidden', 'true');
  const overlay = appendElement(element, 'div', 'overlay');
  const columns = appendElement(element, 'div', 'columns');
  const {sentences, leaves, findLeaf} = render(columns);

  let markedSentences = section.sentences;
  /** For each leaf, the page of each of its lines. */
  let pageIndexesByElement = new Map<Element | null, number[]>();
  let pageCount = 1;

  function getPageIndexes(rects: Rect[]): number[] {
    const {left, width} = element.getBoundingClientRect();
    return rects.map(rect => Math.floor((rect.left - left) / width));
  }

  /** Returns undefined if nothing is visible from `charOffset` on. */
  function findOffsetPageIndex(sentence: MappedSentence, charOffset: number) {
    const rects = getSpanRects(sentence, [charOffset, sentence.text.length]);
    return getPageIndexes(rects)[0];
  }

  function getSentencePageIndexes({runs}: MappedSentence): number[] {
    return runs.flatMap(
      ({node}) => pageIndexesByElement.get(node.parentElement) ?? [],
    );
  }

  function listPageLeaves(pageIndex: number): HTMLElement[] {
    return leaves.filter(leaf =>
      pageIndexesByElement.get(leaf)?.includes(pageIndex),
    );
  }

  /** Returns null if no Sentence is on or after the page. */
  function findFirstPosition(pageIndex: number): TextPosition | null {
    const sentence = sentences.find(candidate =>
      getSentencePageIndexes(candidate).some(index => index >= pageIndex),
    );
    if (!sentence) {
      return null;
    }
    const charOffset = searchBinary(
      sentence.text.length,
      offset =>
        (findOffsetPageIndex(sentence, offset) ?? Infinity) >= pageIndex,
    );
    return {sentenceIndex: sentence.sentenceIndex, charOffset};
  }

  function measureLayout(): void {
    pageIndexesByElement = new Map();
    pageCount = 1;
    for (const leaf of leaves) {
      const pageIndexes = getPageIndexes(Array.from(leaf.getClientRects()));
      pageIndexesByElement.set(leaf, pageIndexes);
      pageCount = Math.max(pageCount, Math.max(...pageIndexes) + 1);
    }
    drawMarks(overlay, sentences, markedSentences);
  }

  measureLayout();

  return {
    element,
    isEmpty: leaves.length === 0,
    measureLayout,
    getPageCount: () => pageCount,

    updateMarks(updatedSentences: PageSentence[]): void {
      markedSentences = updatedSentences;
      drawMarks(overlay, sentences, markedSentences);
    },

    /** A position after the Section's text is on its last page. */
    findPageIndex({sentenceIndex, charOffset}: TextPosition): number {
      const sentence = sentences.find(
        candidate => candidate.sentenceIndex >= sentenceIndex,
      );
      const pageIndex =
        sentence &&
        (findOffsetPageIndex(sentence, charOffset) ??
          getSentencePageIndexes(sentence).pop());
      return pageIndex ?? (sentences.length > 0 ? pageCount - 1 : 0);
    },

    /** The range is empty on a page with only a picture or a translation. */
    findPageRange(pageIndex: number) {
      const last = sentences[sentences.length - 1];
      const sectionEnd = {
        sentenceIndex: section.firstSentenceIndex + sentences.length,
        charOffset: 0,
      };
      const lastPosition = last
        ? {sentenceIndex: last.sentenceIndex, charOffset: last.text.length}
        : sectionEnd;
      const start = findFirstPosition(pageIndex);
      return {
        start: start ?? sectionEnd,
        end: findFirstPosition(pageIndex + 1) ?? sectionEnd,
        /** Unlike `start`, it is in this Section if that has any Sentence. */
        position: start ?? lastPosition,
      };
    },

    findFragmentPageIndex(fragment: string): number {
      return pageIndexesByElement.get(findLeaf?.(fragment) ?? null)?.[0] ?? 0;
    },

    getPage(pageIndex: number): VisiblePage {
      const {left, top, bottom, width} = element.getBoundingClientRect();
      const pageLeft = left + pageIndex * width;
      return {
        sentences,
        visibleSentences: sentences.filter(sentence =>
          getSentencePageIndexes(sentence).includes(pageIndex),
        ),
        overlay,
        bounds: {left: pageLeft, top, right: pageLeft + width, bottom},
      };
    },

    /** Hides the text of all other pages from screen readers. */
    exposePage: (pageIndex: number) =>
      exposeLeaves(leaves, listPageLeaves(pageIndex)),
    focusPage: (pageIndex: number) => focusLeaf(listPageLeaves(pageIndex)[0]),
  };
}
