import type {Point} from './geometry';

const LONG_PRESS_DURATION_MS = 400;
/** A pointer that moves further than this is not a tap. */
const TOUCH_SLOP = 10;
/** A swipe turns the page if it is this long, or this fast in points per millisecond. */
const MIN_SWIPE_DISTANCE = 64;
const MIN_SWIPE_VELOCITY = 0.2;

/** 1 is towards the next page. */
export type Direction = 1 | -1;

interface GestureHandlers {
  /** This and `onLongPress` return true to start a drag. */
  onPress(point: Point): boolean;
  onLongPress(point: Point): boolean;
  onDragMove(point: Point): void;
  onDragEnd(): void;
  onSwipeMove(offsetX: number): void;
  /** `direction` is null if the swipe was too short or was cancelled. */
  onSwipeEnd(direction: Direction | null): void;
  onTap(point: Point): void;
}

interface Gesture {
  kind: 'tap' | 'swipe' | 'drag';
  startEvent: PointerEvent;
}

function getPoint(event: PointerEvent): Point {
  return {x: event.clientX, y: event.clientY};
}

function getOffset(start: PointerEvent, end: PointerEvent): Point {
  return {x: end.clientX - start.clientX, y: end.clientY - start.clientY};
}

function getSwipeDirection(
  start: PointerEvent,
  end: PointerEvent,
): Direction | null {
  const {x, y} = getOffset(start, end);
  const distance = Math.abs(x);
  const velocity = distance / (end.timeStamp - start.timeStamp);
  const isFling = velocity >= MIN_SWIPE_VELOCITY && distance > Math.abs(y);
  if (distance < MIN_SWIPE_DISTANCE && !isFling) {
    return null;
  }
  return x < 0 ? 1 : -1;
}

export function listenToGestures(
  target: Document,
  handlers: GestureHandlers,
): void {
  let gesture: Gesture | null = null;
  let longPressTimer: number | undefined;

  function handleStart(event: PointerEvent): void {
    if (!event.isPrimary) {
      return;
    }
    const point = getPoint(event);
    const kind = handlers.onPress(point) ? 'drag' : 'tap';
    gesture = {kind, startEvent: event};
    clearTimeout(longPressTimer);
    longPressTimer = window.setTimeout(() => {
      if (gesture?.kind === 'tap' && handlers.onLongPress(point)) {
        gesture.kind = 'drag';
      }
    }, LONG_PRESS_DURATION_MS);
  }

  function handleMove(event: PointerEvent): void {
    if (!gesture || !event.isPrimary) {
      return;
    }
    const {x, y} = getOffset(gesture.startEvent, event);
    if (gesture.kind === 'drag') {
      handlers.onDragMove(getPoint(event));
    } else if (gesture.kind === 'swipe' || Math.hypot(x, y) > TOUCH_SLOP) {
      gesture.kind = 'swipe';
      handlers.onSwipeMove(x);
    }
  }

  function handleEnd(event: PointerEvent): void {
    if (!gesture || !event.isPrimary) {
      return;
    }
    const {kind, startEvent} = gesture;
    const isCancelled = event.type === 'pointercancel';
    gesture = null;
    if (kind === 'drag') {
      handlers.onDragEnd();
    } else if (kind === 'swipe') {
      handlers.onSwipeEnd(
        isCancelled ? null : getSwipeDirection(startEvent, event),
      );
    } else if (!isCancelled) {
      handlers.onTap(getPoint(startEvent));
    }
  }

  target.addEventListener('pointerdown', handleStart);
  target.addEventListener('pointermove', handleMove);
  target.addEventListener('pointerup', handleEnd);
  target.addEventListener('pointercancel', handleEnd);
  // Suppresses the WebView's own long-press menu, double tap and emulated click.
  for (const type of ['contextmenu', 'touchend']) {
    target.addEventListener(type, event => {
      if (event.cancelable) {
        event.preventDefault();
      }
    });
  }
}
