import {createStore} from 'zustand/vanilla';

import type {TimeRange, VideoSource} from '@core/platform';

import type {Playback, PlaybackSession, PlaybackState} from './playback';
import type {Interval} from './timeline';

const WHOLE_FILE: TimeRange = {startMs: 0, endMs: null};

export type MediaFile = Pick<VideoSource, 'uri' | 'isHls' | 'metadata'>;

export interface MediaStatus {
  isOpen: boolean;
  isPlaying: boolean;
  isBuffering: boolean;
  hasFailed: boolean;
  positionMs: number;
  /** Null until it is known, and for a live stream. */
  durationMs: number | null;
}

export interface MediaSessionOptions extends Pick<
  MediaStatus,
  'positionMs' | 'durationMs'
> {
  playback: Playback;
  hasPicture: boolean;
  getRate(): number;
}

/**
 * One file's use of the app's player. It keeps its position while it is closed,
 * so it can continue after a failure or after another session.
 */
export function createMediaSession({
  playback,
  hasPicture,
  getRate,
  ...initialStatus
}: MediaSessionOptions) {
  const statusStore = createStore<MediaStatus>(() => ({
    isOpen: false,
    isPlaying: false,
    isBuffering: false,
    hasFailed: false,
    ...initialStatus,
  }));
  let file: MediaFile | null = null;
  let repeatInterval: Interval | null = null;

  const session: PlaybackSession = {
    playsInBackground: true,
    hasPicture,
    onLoad(durationMs) {
      // Android reports the duration of a crop.
      if (
        durationMs &&
        playback.store.getState().source?.range === WHOLE_FILE
      ) {
        statusStore.setState({durationMs});
      }
    },
    onEnd() {
      const {durationMs, positionMs} = statusStore.getState();
      if (!repeatInterval) {
        statusStore.setState({positionMs: durationMs ?? positionMs});
      } else if (!playback.store.getState().isInBackground) {
        playback.seek(repeatInterval.startMs);
      }
    },
    onError: () => statusStore.setState({hasFailed: true}),
  };

  function buildSource(mediaFile: MediaFile, range: TimeRange): VideoSource {
    const {positionMs} = statusStore.getState();
    const isInRange =
      range.startMs <= positionMs && positionMs < (range.endMs ?? Infinity);
    return {
      ...mediaFile,
      range,
      startPositionMs: isInRange ? positionMs : range.startMs,
    };
  }

  /** In the background no event is certain to arrive, so the native player crops and repeats. */
  function updateCrop({isInBackground, source}: PlaybackState): void {
    const range = (isInBackground && repeatInterval) || WHOLE_FILE;
    if (source && source.range !== range) {
      playback.loadSource(buildSource(source, range));
    }
  }

  function subscribeUntilClosed(): void {
    const unsubscribeFromPosition = playback.positionStore.subscribe(
      ({positionMs}) => statusStore.setState({positionMs}),
    );
    const unsubscribeFromState = playback.store.subscribe(state => {
      if (state.session === session) {
        const {isPlaying, isBuffering} = state;
        statusStore.setState({isPlaying, isBuffering});
        updateCrop(state);
      } else {
        unsubscribeFromPosition();
        unsubscribeFromState();
        statusStore.setState({
          isOpen: false,
          isPlaying: false,
          isBuffering: false,
        });
      }
    });
  }

  function startSession(isPlaying: boolean): void {
    if (file) {
      playback.start(session, buildSource(file, WHOLE_FILE), getRate());
      playback.setRepeats(repeatInterval !== null);
      if (!isPlaying) {
        playback.pause();
      }
      subscribeUntilClosed();
      statusStore.setState({isOpen: true, isPlaying, hasFailed: false});
    }
  }

  return {
    session,
    statusStore,
    /** Loads the file without playing it, unless the session is open. */
    open(): void {
      if (!statusStore.getState().isOpen) {
        startSession(false);
      }
    },
    play: () =>
      statusStore.getState().isOpen ? playback.play() : startSession(true),
    pause(): void {
      if (statusStore.getState().isOpen) {
        playback.pause();
      }
    },
    close: () => playback.stop(session),
    seek(positionMs: number): void {
      if (statusStore.getState().isOpen) {
        playback.seek(positionMs);
      } else {
        statusStore.setState({positionMs});
      }
    },
    /** Applies from the next opening, so that a finished download interrupts nothing. */
    setFile(nextFile: MediaFile | null): void {
      file = nextFile;
    },
    /** Call it in the foreground: Android ignores a change of `repeats` in the background. */
    setRepeatInterval(interval: Interval | null): void {
      repeatInterval = interval;
      if (statusStore.getState().isOpen) {
        playback.setRepeats(interval !== null);
      }
    },
  };
}
