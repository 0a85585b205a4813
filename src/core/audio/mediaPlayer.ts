import {createStore} from 'zustand/vanilla';

import {
  clearRepeat,
  getRepeatInterval,
  handleProgress,
  handleResume,
  INITIAL_LISTENING_STATE,
  type ListeningInput,
  type ListeningModes,
  locateSentence,
  seekTo,
  seekToSentence,
  setPointA,
  setPointB,
  type Transition,
} from './listening';
import {createMediaSession, type MediaSessionOptions} from './mediaSession';
import type {Timeline} from './timeline';

/** How far Previous and Next move without a transcript. */
export const SKIP_DURATION_MS = 10_000;

export type MediaPlayer = ReturnType<typeof createMediaPlayer>;

/** Plays a video or an episode under the rules of the listening modes. */
export function createMediaPlayer(options: MediaSessionOptions) {
  const media = createMediaSession(options);
  const {statusStore} = media;
  const listeningStore = createStore(() => INITIAL_LISTENING_STATE);
  let timeline: Timeline = [];

  function applyRule(
    getTransition: (input: ListeningInput) => Transition,
  ): void {
    const {positionMs, durationMs} = statusStore.getState();
    const {changes, seekToMs, shouldPause} = getTransition({
      state: listeningStore.getState(),
      timeline,
      positionMs,
      durationMs,
    });
    if (changes) {
      listeningStore.setState(changes);
    }
    if (shouldPause) {
      media.pause();
    }
    if (seekToMs !== undefined) {
      media.seek(seekToMs);
    }
  }

  statusStore.subscribe(({isPlaying, positionMs}, previous) => {
    if (isPlaying && positionMs !== previous.positionMs) {
      applyRule(handleProgress);
    }
  });
  listeningStore.subscribe((state, {pointAMs, pointBMs}) => {
    if (state.pointAMs !== pointAMs || state.pointBMs !== pointBMs) {
      media.setRepeatInterval(getRepeatInterval(state));
    }
  });

  function seek(positionMs: number): void {
    const maxPositionMs = statusStore.getState().durationMs ?? Infinity;
    const targetMs = Math.min(
      Math.max(Math.round(positionMs), 0),
      maxPositionMs,
    );
    applyRule(input => seekTo(input, targetMs));
  }

  function play(): void {
    applyRule(handleResume);
    const {positionMs, durationMs} = statusStore.getState();
    if (positionMs >= (durationMs ?? Infinity)) {
      seek(listeningStore.getState().pointAMs ?? 0);
    }
    media.play();
  }

  function moveToSentence(sentenceIndex: number): void {
    applyRule(input => seekToSentence(input, sentenceIndex));
  }

  function playSentence(sentenceIndex: number): void {
    moveToSentence(sentenceIndex);
    play();
  }

  return {
    session: media.session,
    /** Changes ten times a second: select from it. */
    statusStore,
    listeningStore,
    setFile: media.setFile,
    open: media.open,
    play,
    pause: media.pause,
    close: media.close,
    seek,
    moveToSentence,
    playSentence,
    /** Plays the Sentence at `offset` from the current one, or skips by time without a transcript. */
    skip(offset: number): void {
      const index = Math.max(
        listeningStore.getState().sentenceIndex + offset,
        0,
      );
      if (timeline.length === 0) {
        seek(statusStore.getState().positionMs + offset * SKIP_DURATION_MS);
      } else if (index < timeline.length) {
        playSentence(index);
      }
    },
    /** Keeps the state of the current Sentence if only texts or distant times have changed. */
    setTimeline(nextTimeline: Timeline): void {
      const {sentenceIndex} = listeningStore.getState();
      const hasChanged = [sentenceIndex, sentenceIndex + 1].some(
        index =>
          timeline[index]?.startMs !== nextTimeline[index]?.startMs ||
          timeline[index]?.endMs !== nextTimeline[index]?.endMs,
      );
      timeline = nextTimeline;
      if (hasChanged) {
        listeningStore.setState(
          locateSentence(timeline, statusStore.getState().positionMs),
        );
      }
    },
    setModes: (modes: Partial<ListeningModes>) =>
      listeningStore.setState(modes),
    setPointA: () => applyRule(setPointA),
    setPointB: () => applyRule(setPointB),
    clearRepeat: () => applyRule(clearRepeat),
  };
}
