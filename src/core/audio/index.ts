export {type AudiobookPlayer, createAudiobookPlayer} from './audiobookPlayer';
export {formatTimestamp} from './formatTimestamp';
export {type Cue, estimateCharOffset, padClipRange} from './narration';
export {
  createPlayback,
  isPlayerPaused,
  type Playback,
  type PlaybackSession,
} from './playback';
export {createPronouncer, type Pronouncer} from './pronouncer';
