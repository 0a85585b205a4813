import type {FlashListProps, FlashListRef} from '@shopify/flash-list';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

import type {MediaPlayer} from '@core/audio';
import type {TimedSentence} from '@core/corpus';

/** Where the current row rests, as a share of the list's free height. */
const VIEW_POSITION = 0.3;
/** A longer move is not animated. */
const MAX_ANIMATED_ROW_COUNT = 3;
/** An attempt takes at least 200 ms, so these outlast the momentum of a swipe. */
const MAX_SCROLL_ATTEMPT_COUNT = 15;

/** Keeps the current Sentence in view until the learner scrolls. */
export function useFollowing({listeningStore}: MediaPlayer) {
  const listRef = useRef<FlashListRef<TimedSentence>>(null);
  const activeScrollRef = useRef<symbol | null>(null);
  const isMotionReduced = useReducedMotion();
  const [isFollowing, setIsFollowing] = useState(true);
  const getRowIndex = () =>
    Math.max(listeningStore.getState().sentenceIndex, 0);
  const [initialScrollIndex] = useState(getRowIndex);

  function isCurrentRowHidden(): boolean {
    const range = listRef.current?.computeVisibleIndices();
    const index = getRowIndex();
    return range ? index < range.startIndex || index > range.endIndex : false;
  }

  /** A row that is taller than the list starts at its top. */
  function getViewPosition(): number {
    const rowHeight = listRef.current?.getLayout(getRowIndex())?.height ?? 0;
    const listHeight = listRef.current?.getWindowSize().height ?? 0;
    return rowHeight < listHeight ? VIEW_POSITION : 0;
  }

  function stopFollowingIfHidden(): void {
    if (!activeScrollRef.current && isCurrentRowHidden()) {
      setIsFollowing(false);
    }
  }

  /** Scrolls again while the momentum of an earlier swipe moves the list, but yields to a new drag. */
  async function scrollToCurrentRow(isAnimated: boolean): Promise<void> {
    const scroll = Symbol('scroll');
    activeScrollRef.current = scroll;
    let previousOffset: number | undefined;
    for (let count = 0; count < MAX_SCROLL_ATTEMPT_COUNT; count++) {
      await listRef.current?.scrollToIndex({
        index: getRowIndex(),
        viewPosition: getViewPosition(),
        animated: isAnimated && !isMotionReduced,
      });
      if (activeScrollRef.current !== scroll) {
        return;
      }
      const offset = listRef.current?.getAbsoluteLastScrollOffset();
      if (!isCurrentRowHidden() && (isAnimated || offset === previousOffset)) {
        break;
      }
      previousOffset = offset;
    }
    activeScrollRef.current = null;
    stopFollowingIfHidden();
  }

  const followSentence = useEffectEvent((rowCount: number) => {
    if (isFollowing && rowCount > 0) {
      void scrollToCurrentRow(rowCount <= MAX_ANIMATED_ROW_COUNT);
    }
  });
  useEffect(
    () =>
      listeningStore.subscribe((state, previous) =>
        followSentence(Math.abs(state.sentenceIndex - previous.sentenceIndex)),
      ),
    [listeningStore],
  );

  const listProps: Partial<FlashListProps<TimedSentence>> = {
    initialScrollIndex: Math.max(initialScrollIndex - 1, 0),
    // The initial scroll is not the learner's. It ends at the previous row, which can fill the list.
    onLoad() {
      setIsFollowing(true);
      if (isCurrentRowHidden()) {
        void scrollToCurrentRow(false);
      }
    },
    onScrollBeginDrag() {
      activeScrollRef.current = null;
      setIsFollowing(false);
    },
    // A screen reader, a pointer and a tap on the status bar scroll without a drag.
    onScroll: stopFollowingIfHidden,
  };

  return {
    listRef,
    listProps,
    isFollowing,
    setIsFollowing,
    resumeFollowing(): void {
      setIsFollowing(true);
      void scrollToCurrentRow(false);
    },
  };
}
