import {createStore} from 'zustand/vanilla';

import type {MediaMetadata} from '@core/platform';

import {type Cue, findCueAt, groupIntoTracks, type Track} from './narration';
import type {Playback, PlaybackSession} from './playback';

/** Later in a Sentence than this, skipping back restarts the Sentence. */
const RESTART_THRESHOLD_MS = 2000;

interface Options {
  playback: Playback;
  cues: Cue[];
  getUri(audioPath: string): string;
  getMetadata(): MediaMetadata;
  getRate(): number;
  /** Called after the last Cue. */
  onFinish(): void;
  onError(): void;
}

export type AudiobookPlayer = ReturnType<typeof createAudiobookPlayer>;

/** Plays a book's Cues in order. Only the player's end event advances it to the next Track. */
export function createAudiobookPlayer({playback, cues, ...options}: Options) {
  const tracks = groupIntoTracks(cues);
  /** `cue` is the spoken Sentence, or null without a session. */
  const store = createStore<{cue: Cue | null}>(() => ({cue: null}));
  let currentTrack: Track | null = null;

  const session: PlaybackSession = {
    playsInBackground: true,
    onError: options.onError,
    onEnd() {
      const nextCue = tracks[tracks.indexOf(currentTrack!) + 1]?.cues[0];
      if (nextCue) {
        moveToCue(nextCue);
      } else {
        store.setState({cue: cues.at(-1)});
        options.onFinish();
        playback.stop(session);
      }
    },
  };

  function subscribeUntilSessionCloses(): void {
    const unsubscribeFromPosition = playback.positionStore.subscribe(state => {
      const cue = findCueAt(currentTrack!, state.positionMs);
      if (cue !== store.getState().cue) {
        store.setState({cue});
      }
    });
    const unsubscribeFromState = playback.store.subscribe(state => {
      if (state.session !== session) {
        unsubscribeFromPosition();
        unsubscribeFromState();
        currentTrack = null;
        store.setState({cue: null});
      }
    });
  }

  function moveToCue(cue: Cue): void {
    const previousTrack = currentTrack;
    currentTrack = tracks.find(track => track.cues.includes(cue))!;
    if (currentTrack === previousTrack) {
      return playback.seek(cue.startMs);
    }
    const source = {
      uri: options.getUri(cue.audioPath),
      range: {startMs: currentTrack.startMs, endMs: currentTrack.endMs},
      startPositionMs: cue.startMs,
      metadata: options.getMetadata(),
    };
    if (previousTrack) {
      playback.loadSource(source);
    } else {
      playback.start(session, source, options.getRate());
      store.setState({cue});
      subscribeUntilSessionCloses();
    }
  }

  function skipCues(offset: number): void {
    const {cue} = store.getState();
    const targetCue = cue && cues[Math.max(cues.indexOf(cue) + offset, 0)];
    if (targetCue) {
      moveToCue(targetCue);
    }
  }

  return {
    store,
    session,
    playFrom(cue: Cue): void {
      moveToCue(cue);
      playback.play();
    },
    skipForward: () => skipCues(1),
    skipBackward(): void {
      const {positionMs} = playback.positionStore.getState();
      const elapsedMs = positionMs - (store.getState().cue?.startMs ?? 0);
      skipCues(elapsedMs > RESTART_THRESHOLD_MS ? 0 : -1);
    },
  };
}
