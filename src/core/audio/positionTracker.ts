import {createStore} from 'zustand/vanilla';

import type {TimeRange, VideoHandle, VideoSource} from '@core/platform';

/** How far after a seek's target the first progress event is expected. */
const SEEK_TOLERANCE_MS = 500;
/** How many events from before a seek can arrive after it. */
const MAX_STALE_EVENT_COUNT = 3;

/** Holds the player's position, which a seek changes at once and stale progress does not revert. */
export function createPositionTracker() {
  const store = createStore(() => ({positionMs: 0}));
  let videoHandle: VideoHandle | null = null;
  let range: TimeRange = {startMs: 0, endMs: null};
  let isLoaded = false;
  let isSeekDeferred = false;
  let remainingStaleEventCount = 0;
  let jumpCount = 0;

  function setPosition(positionMs: number): void {
    const {startMs, endMs} = range;
    store.setState({
      positionMs: Math.min(Math.max(positionMs, startMs), endMs ?? Infinity),
    });
  }

  function seek(positionMs: number): void {
    remainingStaleEventCount = MAX_STALE_EVENT_COUNT;
    isSeekDeferred = !isLoaded;
    jumpCount++;
    setPosition(positionMs);
    if (isLoaded) {
      videoHandle?.seek(store.getState().positionMs);
    }
  }

  return {
    store,
    seek,
    isLoaded: () => isLoaded,
    /** Increases with each seek and each new source. */
    getJumpCount: () => jumpCount,

    setVideoHandle(handle: VideoHandle | null): void {
      videoHandle = handle;
    },

    reset(source: VideoSource): void {
      range = source.range;
      isLoaded = false;
      isSeekDeferred = false;
      jumpCount++;
      remainingStaleEventCount = MAX_STALE_EVENT_COUNT;
      setPosition(source.startPositionMs);
    },

    handleLoad(): void {
      isLoaded = true;
      if (isSeekDeferred) {
        seek(store.getState().positionMs);
      }
    },

    handleProgress(positionMs: number): void {
      if (!isLoaded) {
        return;
      }
      const elapsedMs = positionMs - store.getState().positionMs;
      const isExpected = elapsedMs >= 0 && elapsedMs <= SEEK_TOLERANCE_MS;
      if (!isExpected && remainingStaleEventCount > 0) {
        remainingStaleEventCount--;
      } else {
        remainingStaleEventCount = 0;
        setPosition(positionMs);
      }
    },
  };
}
