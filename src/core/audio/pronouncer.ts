import {createStore, type StoreApi} from 'zustand/vanilla';

import type {SpeechSynthesizer, Voice} from '@core/platform';

export interface PronouncerState {
  /** The text of the current utterance, until the engine has stopped. */
  speakingText: string | null;
  /** True if the last utterance failed because the phone has no English speech engine. */
  isUnavailable: boolean;
}

export interface Pronouncer {
  store: StoreApi<PronouncerState>;
  /** Stops the current utterance and speaks `text`. It never rejects. */
  speak(text: string): Promise<void>;
  stop(): Promise<void>;
}

export function createPronouncer(
  speech: SpeechSynthesizer,
  getVoice: () => Voice,
): Pronouncer {
  const store = createStore<PronouncerState>(() => ({
    speakingText: null,
    isUnavailable: false,
  }));
  let latestRequestId = 0;

  async function replaceUtterance(text: string | null): Promise<void> {
    const requestId = ++latestRequestId;
    if (text !== null) {
      store.setState({speakingText: text});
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

  return {
    store,
    speak: replaceUtterance,
    async stop() {
      if (store.getState().speakingText !== null) {
        await replaceUtterance(null);
      }
    },
  };
}
