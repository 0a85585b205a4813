import type {LookupMark, PageCommand, PageEvent} from '../bridge';
import type {Point} from './document/geometry';
import {type Direction, listenToGestures} from './document/gestures';
import {findWordAt} from './document/hitTesting';
import {drawLookupMark} from './document/marks';
import {createSelection} from './document/selection';
import {createPageFrame} from './pageFrame';
import {createTextRenderer} from './text/textRenderer';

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

/** Connects the renderer, the gestures and the selection to the bridge. */
export function createReaderPage(postEvent: (event: PageEvent) => void) {
  let lookupMark: LookupMark | null = null;

  const frame = createPageFrame(direction => renderer.turnPage(direction));
  const renderer = createTextRenderer(frame.content, {
    onSectionsRequest: sectionIndexes =>
      postEvent({type: 'sectionsRequested', sectionIndexes}),
    onLocationChange(location, isMove) {
      selection.redraw();
      showLookupMark();
      postEvent({type: 'locationChanged', location, isMove});
    },
  });
  const selection = createSelection(renderer.getPage, pageSelection =>
    postEvent({type: 'selectionChanged', selection: pageSelection}),
  );

  function showLookupMark(): void {
    const page = renderer.getPage();
    frame.shiftContentUp(page ? drawLookupMark(page, lookupMark) : 0);
  }

  function updateLayout(): void {
    // A WebView that another screen covers can have no size.
    if (frame.content.clientWidth > 0 && frame.content.clientHeight > 0) {
      renderer.updateLayout();
    }
  }

  function handleTap(point: Point): void {
    const page = renderer.getPage();
    if (!page || selection.isActive()) {
      return selection.clear();
    }
    const direction = getEdgeDirection(point);
    const word = findWordAt(page, point, direction ? EDGE_HIT_SLOP : HIT_SLOP);
    if (word) {
      postEvent({type: 'wordTapped', word});
    } else if (direction) {
      renderer.turnPage(direction);
    }
  }

  function executeCommand(command: PageCommand): void {
    switch (command.type) {
      case 'setAppearance':
        frame.setAppearance(command.appearance);
        return updateLayout();
      case 'setSection':
        return renderer.setSection(command.sectionIndex, command.sentences);
      case 'removeSection':
        return renderer.removeSection(command.sectionIndex);
      case 'showPosition':
        return renderer.showPosition(command);
      case 'setLookupMark':
        lookupMark = command.mark;
        return showLookupMark();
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
      renderer.dragPage(0);
      return selection.startHandleDrag(point);
    },
    onLongPress: selection.startWordDrag,
    onDragMove: selection.moveDrag,
    onDragEnd: selection.endDrag,
    onSwipeMove: renderer.dragPage,
    onSwipeEnd: direction =>
      direction ? renderer.turnPage(direction) : renderer.releasePage(),
    onTap: handleTap,
  });

  return {executeCommand};
}
