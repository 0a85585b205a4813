import type {
  Clipboard,
  Connectivity,
  Haptics,
  KeyValueStore,
  ScreenWakeLock,
  SpeechSynthesizer,
} from '@core/platform';

export function createLocalStorageStore(prefix: string): KeyValueStore {
  return {
    getItem: async key => localStorage.getItem(`${prefix}:${key}`),
    setItem: async (key, value) =>
      localStorage.setItem(`${prefix}:${key}`, value),
    removeItem: async key => localStorage.removeItem(`${prefix}:${key}`),
  };
}

/** The Network Information API, which only Chromium has. */
const {connection} = navigator as {connection?: EventTarget & {type?: string}};

export const connectivity: Connectivity = {
  subscribe(listener) {
    const notifyListener = () => listener(navigator.onLine);
    window.addEventListener('online', notifyListener);
    window.addEventListener('offline', notifyListener);
    notifyListener();
    return () => {
      window.removeEventListener('online', notifyListener);
      window.removeEventListener('offline', notifyListener);
    };
  },
  subscribeToMetering(listener) {
    const notifyListener = () => listener(connection?.type === 'cellular');
    connection?.addEventListener('change', notifyListener);
    notifyListener();
    return () => connection?.removeEventListener('change', notifyListener);
  },
};

export const speech: SpeechSynthesizer = {
  speak: (text, voice) =>
    new Promise((resolve, reject) => {
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.lang = voice;
      utterance.onend = () => resolve();
      utterance.onerror = ({error}) => {
        if (error === 'interrupted' || error === 'canceled') {
          resolve();
        } else {
          reject(new Error(`Speech synthesis failed: ${error}`));
        }
      };
      speechSynthesis.speak(utterance);
    }),
  stop: async () => speechSynthesis.cancel(),
};

export const haptics: Haptics = {
  trigger: effect => console.debug(`Haptic effect: ${effect}`),
};

export const screenWakeLock: ScreenWakeLock = {
  acquire: () => console.debug('Screen wake lock acquired'),
  release: () => console.debug('Screen wake lock released'),
};

export const clipboard: Clipboard = {
  // iOS also returns an empty string when the paste permission is denied.
  getText: () => navigator.clipboard.readText().catch(() => ''),
  setText(text) {
    void navigator.clipboard.writeText(text);
  },
};
