export type Unsubscribe = () => void;

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state and then on each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
  /** Like `subscribe`, for whether the connection is metered, as mobile data is. */
  subscribeToMetering(listener: (isMetered: boolean) => void): Unsubscribe;
}

export type Voice = 'en-US' | 'en-GB';

export interface SpeechSynthesizer {
  /**
   * Resolves when the utterance ends or is stopped. Rejects if the device has
   * no speech engine or no English voice.
   */
  speak(text: string, voice: Voice): Promise<void>;
  stop(): Promise<void>;
}

export type HapticEffect = 'selection' | 'impact' | 'success' | 'warning';

export interface Haptics {
  trigger(effect: HapticEffect): void;
}

/** Keeps the screen on while the app is visible. One `release` ends any number of `acquire` calls. */
export interface ScreenWakeLock {
  acquire(): void;
  release(): void;
}

export interface Clipboard {
  getText(): Promise<string>;
  setText(text: string): void;
}
