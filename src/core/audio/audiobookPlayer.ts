import {createStore} from 'zustand/vanilla';

import type {MediaMetadata} from '@core/platform';

import {type Cue, findCueAt, groupIntoTracks, type Track} from './narration';
import type {Playback, PlaybackSession} from './playback';

interface Options {
  playback: Playback;
  cues: Cue[];
  getUri(audioPath: string): string;
  metadata: MediaMetadata;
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
      const trackIndex = tracks.findIndex(track => track === currentTrack);
      const nextCue = tracks[trackIndex + 1]?.cues[0];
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
      const cue = currentTrack && findCueAt(currentTrack, state.positionMs);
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

  function getTrack(cue: Cue): Track {
    const track = tracks.find(candidate => candidate.cues.includes(cue));
    if (!track) {
      throw new Error(
        `The Cue of Sentence ${cue.sentenceIndex} is not in cues`,
      );
    }
    return track;
  }

  function moveToCue(cue: Cue): void {
    const previousTrack = currentTrack;
    currentTrack = getTrack(cue);
    if (currentTrack === previousTrack) {
      return playback.seek(cue.startMs);
    }
    const source = {
      uri: options.getUri(cue.audioPath),
      range: {startMs: currentTrack.startMs, endMs: currentTrack.endMs},
      startPositionMs: cue.startMs,
      metadata: options.metadata,
    };
    if (previousTrack) {
      playback.loadSource(source);
    } else {
      playback.start(session, source, options.getRate());
      store.setState({cue});
      subscribeUntilSessionCloses();
    }
  }

  function playFrom(cue: Cue): void {
    moveToCue(cue);
    playback.play();
  }

  return {
    store,
    session,
    playFrom,
    /** Moves to the start of the Sentence at `offset` from the spoken one, and plays it. */
    skipSentences(offset: number): void {
      const {cue} = store.getState();
      const targetCue = cue && cues[Math.max(cues.indexOf(cue) + offset, 0)];
      if (targetCue) {
        playFrom(targetCue);
      }
    },
  };
}
