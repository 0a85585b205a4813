import type {Ref} from 'react';

export interface TimeRange {
  startMs: number;
  /** Null for the end of the file. */
  endMs: number | null;
}

/** What the lock screen shows. */
export interface MediaMetadata {
  title: string;
  artist?: string;
  imageUri?: string;
}

/** Every position counts from the start of the file, also inside a `range`. */
export interface VideoSource {
  uri: string;
  /** Android recognizes a playlist only by the extension in `uri`. */
  isHls?: boolean;
  /** The part to play. The player ends there without help from JavaScript. */
  range: TimeRange;
  startPositionMs: number;
  metadata?: MediaMetadata;
}

export interface VideoHandle {
  seek(positionMs: number): void;
}

export interface VideoEvents {
  /** `durationMs` is not a positive, finite number for a live stream. */
  onLoad(durationMs: number): void;
  onBufferingChange(isBuffering: boolean): void;
  onProgress(positionMs: number): void;
  onEnd(): void;
  onError(): void;
  /** Called when the lock screen, a headset or the system pauses or resumes the player. */
  onPausedChange(isPaused: boolean): void;
  onAudioFocusChange(hasAudioFocus: boolean): void;
  /** Called when headphones are disconnected. */
  onAudioBecomingNoisy(): void;
}

/** An audio or video player that fills its parent. */
export interface VideoProps extends VideoEvents {
  ref?: Ref<VideoHandle>;
  /** A new object loads, also in the background. Its values must differ from the previous one's. */
  source: VideoSource;
  isPaused: boolean;
  rate: number;
  /** Restarts the source's range at its end, without help from JavaScript. Change it in the foreground. */
  repeats: boolean;
  /** Keeps playing in the background, with lock-screen controls. It is fixed at mount. */
  playsInBackground: boolean;
  /** Leaves Android's audio focus with the app's other player. */
  sharesAudioFocus?: boolean;
}
