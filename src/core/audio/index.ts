export {type AudiobookPlayer, createAudiobookPlayer} from './audiobookPlayer';
export {subscribeToCheckpoints} from './checkpoints';
export {formatTimestamp} from './formatTimestamp';
export {getRepeatInterval} from './listening';
export {
  createMediaPlayer,
  type MediaPlayer,
  SKIP_DURATION_MS,
} from './mediaPlayer';
export {type Cue, estimateCharOffset, padClipRange} from './narration';
export {
  createPlayback,
  isPlayerPaused,
  type Playback,
  type PlaybackSession,
} from './playback';
export {createPronouncer, type Pronouncer} from './pronouncer';
export {formatRate, PLAYBACK_RATES} from './rates';
export {hasOverlap, shiftInterval} from './timeline';
