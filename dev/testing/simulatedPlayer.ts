import {
  createMediaPlayer,
  createPlayback,
  createPronouncer,
  isPlayerPaused,
} from '@core/audio';
import type {VideoSource} from '@core/platform';

import {createFakeSpeechSynthesizer} from './platformFakes';

const DURATION_MS = 60_000;
const STEP_MS = 100;

/** A playing MediaPlayer on a model of the native player, which crops and repeats by itself. */
export function createSimulatedPlayer({positionMs = 0} = {}) {
  const speech = createFakeSpeechSynthesizer();
  const pronouncer = createPronouncer(speech, () => 'en-US');
  const playback = createPlayback(pronouncer);
  const player = createMediaPlayer({
    playback,
    hasPicture: false,
    positionMs,
    durationMs: null,
    getRate: () => 1,
  });
  let loadedSource: VideoSource | null = null;
  let nativePositionMs = 0;

  function loadChangedSource(): void {
    const {source} = playback.store.getState();
    if (source && source !== loadedSource) {
      loadedSource = source;
      nativePositionMs = source.startPositionMs;
      playback.videoEvents.onLoad(
        (source.range.endMs ?? DURATION_MS) - source.range.startMs,
      );
    }
  }

  function playStep(deliversEvents: boolean): void {
    loadChangedSource();
    const state = playback.store.getState();
    if (!state.source || isPlayerPaused(state)) {
      return;
    }
    const events = deliversEvents ? playback.videoEvents : null;
    const endMs = state.source.range.endMs ?? DURATION_MS;
    nativePositionMs += STEP_MS;
    if (nativePositionMs < endMs) {
      events?.onProgress(nativePositionMs);
    } else {
      nativePositionMs = state.repeats ? state.source.range.startMs : endMs;
      events?.onEnd();
    }
  }

  playback.setVideoHandle({seek: targetMs => (nativePositionMs = targetMs)});
  player.setFile({uri: 'file:///episode.mp3'});
  player.play();
  loadChangedSource();

  return {
    player,
    playback,
    pronouncer,
    speech,
    getStatus: player.statusStore.getState,
    /** Returns the native position after each step. */
    advanceTime: (durationMs: number, {deliversEvents = true} = {}) =>
      Array.from({length: durationMs / STEP_MS}, () => {
        playStep(deliversEvents);
        return nativePositionMs;
      }),
  };
}
