import {createStore} from 'zustand/vanilla';

import type {VideoEvents, VideoSource} from '@core/platform';

import {createPositionTracker} from './positionTracker';
import type {Pronouncer} from './pronouncer';

/** One owner's use of the player, from `start` until `stop` or the next `start`. */
export interface PlaybackSession {
  playsInBackground: boolean;
  /** True if the owner renders the `PlaybackView` itself. */
  hasPicture?: boolean;
  /** `durationMs` is null for a live stream. */
  onLoad?(durationMs: number | null): void;
  /** Called at the end of the source's range. The session stays open and paused unless it seeks or loads. */
  onEnd(): void;
  /** Called after the session has been closed by a failure. */
  onError(): void;
}

export interface PlaybackState {
  session: PlaybackSession | null;
  /** Increases with each `start`, which mounts a new player. */
  sessionCount: number;
  source: VideoSource | null;
  rate: number;
  /** The state of the play button. It stays true during a suspension. */
  isPlaying: boolean;
  isSuspended: boolean;
  isBuffering: boolean;
  isInBackground: boolean;
  repeats: boolean;
}

export type Playback = ReturnType<typeof createPlayback>;

export function isPlayerPaused(state: PlaybackState): boolean {
  return !state.isPlaying || state.isSuspended;
}

/**
 * The state of the app's one media player, which never sounds together with
 * `pronouncer`. It uses no timers, because those stop in the background.
 */
export function createPlayback(pronouncer: Pronouncer) {
  const store = createStore<PlaybackState>(() => ({
    session: null,
    sessionCount: 0,
    source: null,
    rate: 1,
    isPlaying: false,
    isSuspended: false,
    isBuffering: false,
    isInBackground: false,
    repeats: false,
  }));
  const position = createPositionTracker();
  const suspensions = new Set<symbol>();
  let resumesOnFocusGain = false;

  function updateSuspension(): void {
    const {speakingText, recording} = pronouncer.store.getState();
    const isSpeaking = speakingText !== null || recording !== null;
    store.setState({isSuspended: isSpeaking || suspensions.size > 0});
  }
  pronouncer.store.subscribe(updateSuspension);

  function play(): void {
    if (store.getState().session) {
      suspensions.clear();
      void pronouncer.stop();
      updateSuspension();
      store.setState({isPlaying: true});
    }
  }

  function pause(): void {
    resumesOnFocusGain = false;
    store.setState({isPlaying: false});
  }

  function loadSource(source: VideoSource): void {
    store.setState({source});
    position.reset(source);
  }

  function stop(session: PlaybackSession | null): void {
    if (store.getState().session === session) {
      store.setState({session: null, source: null, isPlaying: false});
    }
  }

  const videoEvents: VideoEvents = {
    onLoad(durationMs) {
      position.handleLoad();
      const isKnown = Number.isFinite(durationMs) && durationMs > 0;
      store
        .getState()
        .session?.onLoad?.(isKnown ? Math.round(durationMs) : null);
    },
    onBufferingChange: isBuffering => store.setState({isBuffering}),
    onProgress: position.handleProgress,
    onEnd() {
      // Before the source has loaded, the event is the previous source's.
      if (!position.isLoaded()) {
        return;
      }
      const {session, repeats} = store.getState();
      const jumpCount = position.getJumpCount();
      session?.onEnd();
      // A pause between two sources would let the system suspend a locked app.
      if (!repeats && position.getJumpCount() === jumpCount) {
        pause();
      }
    },
    onError() {
      const {session} = store.getState();
      if (session) {
        stop(session);
        session.onError();
      }
    },
    onPausedChange: isPaused => (isPaused ? pause() : play()),
    onAudioFocusChange(hasAudioFocus) {
      const {session, isPlaying} = store.getState();
      if (!hasAudioFocus && isPlaying) {
        pause();
        resumesOnFocusGain = true;
      } else if (hasAudioFocus && resumesOnFocusGain) {
        resumesOnFocusGain = false;
        store.setState({isPlaying: session !== null});
      }
    },
    onAudioBecomingNoisy: pause,
  };

  return {
    store,
    /** Changes ten times a second, so it is separate from `store`. */
    positionStore: position.store,
    /** For the host of the Video component. */
    videoEvents,
    setVideoHandle: position.setVideoHandle,

    /** Replaces the current session and plays `source`. Call it in the foreground. */
    start(session: PlaybackSession, source: VideoSource, rate = 1): void {
      const sessionCount = store.getState().sessionCount + 1;
      store.setState({
        session,
        sessionCount,
        source,
        rate,
        isBuffering: false,
        repeats: false,
      });
      position.reset(source);
      play();
    },
    /** Closes `session` if it is the current one. */
    stop,
    /** Replaces the source within the session, also in the background. */
    loadSource,
    play,
    pause,
    seek: position.seek,
    setRate: (rate: number) => store.setState({rate}),
    setRepeats: (repeats: boolean) => store.setState({repeats}),
    setInBackground: (isInBackground: boolean) =>
      store.setState({isInBackground}),

    /** Silences the player until the returned function or `play` is called. */
    suspend(): () => void {
      const suspension = Symbol('suspension');
      suspensions.add(suspension);
      updateSuspension();
      return () => {
        suspensions.delete(suspension);
        updateSuspension();
      };
    },
  };
}
