import type {
  PageLocation,
  PageSection,
  PageTarget,
  TextPosition,
} from '../../bridge';
import type {Direction} from '../document/gestures';
import type {VisiblePage} from '../document/textMap';
import type {RenderSection} from './sectionContent';
import {createSectionView, type SectionView} from './sectionView';
import {createTrack} from './track';

interface CurrentPage {
  view: SectionView;
  sectionIndex: number;
  pageIndex: number;
  position: TextPosition;
  pageOffset: number;
}

interface PaginatorListeners {
  onSectionsRequest(sectionIndexes: number[]): void;
  onLocationChange(location: PageLocation, isMove: boolean): void;
}

/**
 * Shows one page of one Section. Once it is visible, the adjacent Sections are
 * laid out beside it on a sliding track, so that a swipe runs into them.
 */
export function createPaginator(
  container: HTMLElement,
  {onSectionsRequest, onLocationChange}: PaginatorListeners,
) {
  const views = new Map<number, SectionView>();
  let pageWidth = 0;
  let current: CurrentPage | null = null;
  /** A navigation that waits for its Section. */
  let pending: {sectionIndex: number; resume(): void} | null = null;
  const track = createTrack(
    container,
    () => -(current?.pageIndex ?? 0) * pageWidth,
  );

  /** Skips empty Sections, such as a part that starts where its first chapter does. */
  function getAdjacentIndex(
    sectionIndex: number,
    direction: Direction,
  ): number {
    const index = sectionIndex + direction;
    return views.get(index)?.isEmpty
      ? getAdjacentIndex(index, direction)
      : index;
  }

  function arrangeSections({sectionIndex, view: currentView}: CurrentPage) {
    const first = Math.max(getAdjacentIndex(sectionIndex, -1), 0);
    const last = getAdjacentIndex(sectionIndex, 1);
    views.forEach((view, index) => {
      const side = Math.sign(index - sectionIndex);
      const pageCount = (side < 0 ? view : currentView).getPageCount();
      view.element.style.transform = `translateX(${side * pageCount * pageWidth}px)`;
      view.element.setAttribute('aria-hidden', String(side !== 0));
      view.element.classList.toggle('visible', first <= index && index <= last);
    });
    const indexes = Array.from(
      {length: last - first + 1},
      (_, offset) => first + offset,
    );
    if (!pending || indexes.includes(pending.sectionIndex)) {
      onSectionsRequest(indexes);
    }
  }

  function showPage(page: CurrentPage, isMove: boolean): void {
    const {view, ...location} = page;
    current = page;
    arrangeSections(page);
    view.exposePage(page.pageIndex);
    track.setOffsetX(0);
    const {start, end} = view.findPageRange(page.pageIndex);
    onLocationChange(
      {...location, start, end, pageCount: view.getPageCount()},
      isMove,
    );
  }

  function showPageAt(
    view: SectionView,
    sectionIndex: number,
    pageIndex: number,
    isMove: boolean,
  ): void {
    const {position} = view.findPageRange(pageIndex);
    const pageOffset = pageIndex - view.findPageIndex(position);
    showPage({view, sectionIndex, pageIndex, position, pageOffset}, isMove);
  }

  function showAnchoredPage(
    page: Omit<CurrentPage, 'pageIndex'>,
    isMove: boolean,
  ): void {
    const {view, position, pageOffset} = page;
    const pageIndex = Math.min(
      Math.max(view.findPageIndex(position) + pageOffset, 0),
      view.getPageCount() - 1,
    );
    showPage({...page, pageIndex}, isMove);
  }

  /** Calls `navigate` once the Section is laid out, unless another navigation comes first. */
  function requestSection(
    sectionIndex: number,
    navigate: (view: SectionView) => void,
  ): void {
    const view = views.get(sectionIndex);
    if (view) {
      pending = null;
      navigate(view);
    } else {
      pending = {
        sectionIndex,
        resume: () => requestSection(sectionIndex, navigate),
      };
      onSectionsRequest([...views.keys(), sectionIndex]);
    }
  }

  function showFirstPage(sectionIndex: number, isMove: boolean): void {
    requestSection(sectionIndex, view =>
      view.isEmpty
        ? showFirstPage(sectionIndex + 1, isMove)
        : showPageAt(view, sectionIndex, 0, isMove),
    );
  }

  function turnPage(direction: Direction): void {
    if (!current) {
      return;
    }
    let {sectionIndex} = current;
    let pageIndex = current.pageIndex + direction;
    if (pageIndex < 0 || pageIndex >= current.view.getPageCount()) {
      sectionIndex = getAdjacentIndex(sectionIndex, direction);
      const pageCount = views.get(sectionIndex)?.getPageCount() ?? 1;
      pageIndex = direction > 0 ? 0 : pageCount - 1;
    }
    const view = views.get(sectionIndex);
    if (view) {
      pending = null;
      const offsetX = track.getOffsetX();
      showPageAt(view, sectionIndex, pageIndex, true);
      track.setOffsetX(offsetX + direction * pageWidth);
    } else {
      pending = {sectionIndex, resume: () => turnPage(direction)};
    }
    track.animateToRest();
  }

  return {
    turnPage,
    dragPage: track.setOffsetX,
    releasePage: track.animateToRest,

    getPage: (): VisiblePage | null =>
      current && current.view.getPage(current.pageIndex),

    focusPage: () => current?.view.focusPage(current.pageIndex),
    getSectionIndex: () => current?.sectionIndex ?? 0,
    getView: (sectionIndex: number) => views.get(sectionIndex),

    showTarget(
      {sectionIndex, position, pageOffset}: PageTarget,
      isMove: boolean,
    ): void {
      if (!position) {
        return showFirstPage(sectionIndex, isMove);
      }
      requestSection(sectionIndex, view =>
        showAnchoredPage({view, sectionIndex, position, pageOffset}, isMove),
      );
    },

    showFragment(sectionIndex: number, fragment: string): void {
      requestSection(sectionIndex, view =>
        showPageAt(
          view,
          sectionIndex,
          view.findFragmentPageIndex(fragment),
          true,
        ),
      );
    },

    addSection(section: PageSection, render: RenderSection): void {
      const {sectionIndex} = section;
      views.set(
        sectionIndex,
        createSectionView(track.element, section, render),
      );
      if (pending?.sectionIndex === sectionIndex) {
        pending.resume();
      } else if (current) {
        arrangeSections(current);
      }
    },

    removeSection(sectionIndex: number): void {
      // The learner may have returned to the Section since it was released.
      if (sectionIndex !== current?.sectionIndex) {
        views.get(sectionIndex)?.element.remove();
        views.delete(sectionIndex);
      }
    },

    /** Paginates again, and shows the page that now has the same position. */
    updateLayout(): void {
      // A whole number, because fractional column widths accumulate rounding errors.
      pageWidth = container.clientWidth;
      track.element.style.width = `${pageWidth}px`;
      views.forEach(view => view.measureLayout());
      if (current) {
        showAnchoredPage(current, false);
      }
    },
  };
}
