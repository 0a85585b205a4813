import {createStore, type StoreApi} from 'zustand/vanilla';

import type {SpeechSynthesizer, Voice} from '@core/platform';

export interface PronouncerState {
  /** The text of the current utterance, until the engine has stopped. */
  speakingText: string | null;
  /** The dictionary recording that is playing. Each request has a new `id`. */
  recording: {id: number; uri: string} | null;
  /** True if the last utterance failed because the phone has no English speech engine. */
  isUnavailable: boolean;
}

export interface Pronouncer {
  store: StoreApi<PronouncerState>;
  /** Stops the current sound and speaks `text`. It never rejects. */
  speak(text: string): Promise<void>;
  /** Stops the current sound and publishes `recording`. Its player calls `stop` at the end. */
  playRecording(uri: string): void;
  stop(): Promise<void>;
}

export function createPronouncer(
  speech: SpeechSynthesizer,
  getVoice: () => Voice,
): Pronouncer {
  const store = createStore<PronouncerState>(() => ({
    speakingText: null,
    recording: null,
    isUnavailable: false,
  }));
  let latestRequestId = 0;
  let recordingCount = 0;

  async function replaceUtterance(text: string | null): Promise<void> {
    const requestId = ++latestRequestId;
    if (text !== null) {
      store.setState({speakingText: text, recording: null});
    }
    try {
      await speech.stop();
      if (text !== null && requestId === latestRequestId) {
        await speech.speak(text, getVoice());
        store.setState({isUnavailable: false});
      }
    } catch {
      store.setState({isUnavailable: true});
    }
    if (requestId === latestRequestId) {
      store.setState({speakingText: null});
    }
  }

  async function stopUtterance(): Promise<void> {
    if (store.getState().speakingText !== null) {
      await replaceUtterance(null);
    }
  }

  return {
    store,
    speak: replaceUtterance,
    playRecording(uri) {
      void stopUtterance();
      store.setState({recording: {id: ++recordingCount, uri}});
    },
    stop() {
      if (store.getState().recording) {
        store.setState({recording: null});
      }
      return stopUtterance();
    },
  };
}
