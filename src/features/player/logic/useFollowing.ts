import type {FlashListProps, FlashListRef} from '@shopify/flash-list';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

import type {MediaPlayer} from '@core/audio';
import type {TimedSentence} from '@core/corpus';

/** Where the current row rests, as a share of the list's free height. */
const VIEW_POSITION = 0.3;
/** A longer move is not animated. */
const MAX_ANIMATED_ROW_COUNT = 3;

/** Keeps the current Sentence in view until the learner scrolls. */
export function useFollowing({listeningStore}: MediaPlayer) {
  const listRef = useRef<FlashListRef<TimedSentence>>(null);
  const scrollCountRef = useRef(0);
  const isMotionReduced = useReducedMotion();
  const [isFollowing, setIsFollowing] = useState(true);
  const getRowIndex = () =>
    Math.max(listeningStore.getState().sentenceIndex, 0);
  const [initialScrollIndex] = useState(getRowIndex);

  async function scrollToCurrentRow(isAnimated: boolean): Promise<void> {
    scrollCountRef.current++;
    await listRef.current?.scrollToIndex({
      index: getRowIndex(),
      viewPosition: VIEW_POSITION,
      animated: isAnimated && !isMotionReduced,
    });
    scrollCountRef.current--;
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
    onScrollBeginDrag: () => setIsFollowing(false),
    // A screen reader, a pointer and a tap on the status bar scroll without a drag.
    onViewableItemsChanged({changed}) {
      const hasLeftView = changed.some(
        row => row.index === getRowIndex() && !row.isViewable,
      );
      if (hasLeftView && scrollCountRef.current === 0) {
        setIsFollowing(false);
      }
    },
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
