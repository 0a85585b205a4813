import type {LookupMark, PageCommand, PageEvent, PageSection} from '../bridge';
import type {Point} from './document/geometry';
import {type Direction, listenToGestures} from './document/gestures';
import {findWordAt} from './document/hitTesting';
import {drawLookupMark, drawSpokenSentence} from './document/marks';
import {createSelection} from './document/selection';
import {createEpubRenderer, type EpubRenderer} from './epub/epubRenderer';
import {createPageFrame} from './pageFrame';
import {createPaginator} from './pagination/paginator';
import {renderSentences} from './text/renderSentences';

/** The share of the width, on each side, in which a tap turns the page. */
const EDGE_RATIO = 0.22;
/** How far from a word a tap still hits it. */
const HIT_SLOP = 12;
const EDGE_HIT_SLOP = 4;

function getEdgeDirection({x}: Point): Direction | null {
  const ratio = x / window.innerWidth;
  if (ratio < EDGE_RATIO) {
    return -1;
  }
  return ratio > 1 - EDGE_RATIO ? 1 : null;
}

/** Connects the renderers, the pages, the gestures and the selection to the bridge. */
export function createReaderPage(postEvent: (event: PageEvent) => void) {
  let lookupMark: LookupMark | null = null;
  let spokenSentenceIndex: number | null = null;
  let epubRenderer: EpubRenderer | null = null;
  /** The latest content of each Section whose files are being read. */
  const loadingSections = new Map<number, PageSection>();

  const frame = createPageFrame(direction => {
    paginator.turnPage(direction);
    paginator.focusPage();
  });
  const paginator = createPaginator(frame.content, {
    onSectionsRequest: sectionIndexes =>
      postEvent({type: 'sectionsRequested', sectionIndexes}),
    onLocationChange(location, isMove) {
      selection.redraw();
      showLookupMark();
      showSpokenSentence();
      postEvent({type: 'locationChanged', location, isMove});
    },
  });
  const selection = createSelection(paginator.getPage, pageSelection =>
    postEvent({type: 'selectionChanged', selection: pageSelection}),
  );

  function postSentenceList(): void {
    const sentences = (paginator.getPage()?.visibleSentences ?? []).map(
      ({id, text}) => ({sentenceId: id, text}),
    );
    postEvent({type: 'popupRequested', popup: {kind: 'sentences', sentences}});
  }

  function showLookupMark(): void {
    const page = paginator.getPage();
    frame.shiftContentUp(page ? drawLookupMark(page, lookupMark) : 0);
  }

  function showSpokenSentence(): void {
    const page = paginator.getPage();
    if (page) {
      drawSpokenSentence(page, spokenSentenceIndex);
    }
  }

  async function setSection(section: PageSection): Promise<void> {
    const {sectionIndex, sentences} = section;
    const view = paginator.getView(sectionIndex);
    if (view) {
      return view.updateMarks(sentences);
    }
    if (!epubRenderer) {
      return paginator.addSection(section, columns =>
        renderSentences(columns, sentences),
      );
    }
    loadingSections.set(sectionIndex, section);
    const render = await epubRenderer.loadSection(section);
    if (loadingSections.get(sectionIndex) === section) {
      loadingSections.delete(sectionIndex);
      paginator.addSection(section, render);
    }
  }

  function updateLayout(): void {
    // A WebView that another screen covers can have no size.
    if (frame.content.clientWidth > 0 && frame.content.clientHeight > 0) {
      paginator.updateLayout();
    }
  }

  function handleTap(point: Point): void {
    const page = paginator.getPage();
    if (!page || selection.isActive()) {
      return selection.clear();
    }
    if (epubRenderer?.openLinkAt(point, paginator.getSectionIndex())) {
      return;
    }
    const direction = getEdgeDirection(point);
    const word = findWordAt(page, point, direction ? EDGE_HIT_SLOP : HIT_SLOP);
    if (word) {
      postEvent({type: 'wordTapped', word});
    } else if (direction) {
      paginator.turnPage(direction);
    } else {
      epubRenderer?.openImageAt(point);
    }
  }

  function executeCommand(command: PageCommand): void {
    switch (command.type) {
      case 'setAppearance':
        frame.setAppearance(command.appearance);
        return updateLayout();
      case 'openBook':
        epubRenderer = createEpubRenderer(command, {
          postEvent,
          showFragment: paginator.showFragment,
        });
        return;
      case 'setSection':
        void setSection(command);
        return;
      case 'removeSection':
        loadingSections.delete(command.sectionIndex);
        return paginator.removeSection(command.sectionIndex);
      case 'showPosition':
        return paginator.showTarget(command, command.isMove);
      case 'setSpokenSentence':
        spokenSentenceIndex = command.sentenceIndex;
        return showSpokenSentence();
      case 'setLookupMark':
        lookupMark = command.mark;
        return showLookupMark();
      case 'listSentences':
        return postSentenceList();
      case 'expandSelection':
        return selection.expand();
      case 'clearSelection':
        return selection.clear();
    }
  }

  window.addEventListener('resize', updateLayout);
  listenToGestures(document, {
    onPress(point) {
      // Ends a page turn, so that a quick second tap does not hit a moving word.
      paginator.dragPage(0);
      return selection.startHandleDrag(point);
    },
    onLongPress: selection.startWordDrag,
    onDragMove: selection.moveDrag,
    onDragEnd: selection.endDrag,
    onSwipeMove: paginator.dragPage,
    onSwipeEnd: direction =>
      direction ? paginator.turnPage(direction) : paginator.releasePage(),
    onTap: handleTap,
  });

  return {executeCommand};
}
