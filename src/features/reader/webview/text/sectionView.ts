import type {PageSentence, TextPosition} from '../../bridge';
import {appendElement} from '../appendElement';
import type {Rect} from '../document/geometry';
import {drawMarks} from '../document/marks';
import {
  getSpanRects,
  type MappedSentence,
  type VisiblePage,
} from '../document/textMap';
import {renderSentences} from './renderSentences';

export type SectionView = ReturnType<typeof createSectionView>;

/** Returns the first index below `length` for which the monotonic `predicate` holds, or `length`. */
function searchBinary(length: number, predicate: (index: number) => boolean) {
  let [low, high] = [0, length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (predicate(middle)) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

/** Lays a Section out in CSS columns, one for each page. */
export function createSectionView(
  parent: HTMLElement,
  initialSentences: PageSentence[],
) {
  const element = appendElement(parent, 'section');
  element.setAttribute('aria-hidden', 'true');
  const overlay = appendElement(element, 'div', 'overlay');
  const columns = appendElement(element, 'div', 'columns');
  const sentences = renderSentences(columns, initialSentences);

  let markedSentences = initialSentences;
  /** For each span of text, the page of each of its lines. */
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

  function measureLayout(): void {
    pageIndexesByElement = new Map();
    pageCount = 1;
    for (const span of columns.querySelectorAll('span')) {
      const pageIndexes = getPageIndexes(Array.from(span.getClientRects()));
      pageIndexesByElement.set(span, pageIndexes);
      pageCount = Math.max(pageCount, Math.max(...pageIndexes) + 1);
    }
    drawMarks(overlay, sentences, markedSentences);
  }

  measureLayout();

  return {
    element,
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
      return pageIndex ?? pageCount - 1;
    },

    /** Returns the first position on or after the page, which may hold only a translation. */
    findPageStart(pageIndex: number): TextPosition {
      const sentence = sentences.find(candidate =>
        getSentencePageIndexes(candidate).some(index => index >= pageIndex),
      );
      if (!sentence) {
        const last = sentences[sentences.length - 1];
        return {
          sentenceIndex: last?.sentenceIndex ?? 0,
          charOffset: last?.text.length ?? 0,
        };
      }
      const charOffset = searchBinary(
        sentence.text.length,
        offset =>
          (findOffsetPageIndex(sentence, offset) ?? Infinity) >= pageIndex,
      );
      return {sentenceIndex: sentence.sentenceIndex, charOffset};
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
    exposePage(pageIndex: number): void {
      for (const block of columns.children) {
        let isBlockHidden = true;
        for (const span of block.children) {
          const isHidden = !pageIndexesByElement.get(span)?.includes(pageIndex);
          span.setAttribute('aria-hidden', String(isHidden));
          isBlockHidden &&= isHidden;
        }
        block.setAttribute('aria-hidden', String(isBlockHidden));
      }
    },
  };
}
