import Tts from '@iternio/react-native-tts';
import {Platform} from 'react-native';

import type {SpeechSynthesizer, Voice} from '@core/platform';

/** An engine may send no event for an utterance that is stopped before it starts. */
const STOP_TIMEOUT_MS = 300;

const FALLBACK_VOICES: Record<Voice, Voice> = {
  'en-US': 'en-GB',
  'en-GB': 'en-US',
};

interface Utterance {
  completion: Promise<void>;
  /** Resolves once the engine has reported the end of the utterance. */
  stop(): Promise<void>;
}

async function configureEngine(voice: Voice): Promise<void> {
  await Tts.getInitStatus();
  await Tts.setIgnoreSilentSwitch('ignore');
  await Tts.setDucking(true);
  await Tts.setDefaultLanguage(voice).catch(() =>
    Tts.setDefaultLanguage(FALLBACK_VOICES[voice]),
  );
}

function startUtterance(text: string): Utterance {
  let hasEnded = false;
  let endUtterance: (error?: unknown) => void;

  const completion = new Promise<void>((resolve, reject) => {
    const subscriptions = [
      Tts.addEventListener('tts-finish', () => endUtterance()),
      Tts.addEventListener('tts-cancel', () => endUtterance()),
    ];
    // iOS logs an error for a listener of an event that it does not declare.
    if (Platform.OS === 'android') {
      subscriptions.push(
        Tts.addEventListener('tts-error', () =>
          endUtterance(new Error('The speech engine reported tts-error')),
        ),
      );
    }
    endUtterance = error => {
      hasEnded = true;
      subscriptions.splice(0).forEach(subscription => subscription.remove());
      if (error) {
        reject(error);
      } else {
        resolve();
      }
    };
    Tts.speak(text).catch(endUtterance);
  });

  return {
    completion,
    async stop() {
      if (hasEnded) {
        return;
      }
      const timeout = setTimeout(() => endUtterance(), STOP_TIMEOUT_MS);
      await Promise.allSettled([Tts.stop(), completion]);
      clearTimeout(timeout);
    },
  };
}

/**
 * Starts an utterance only after the previous one has ended. On Android, the
 * library's utterance id is a hash of the text, so it cannot tell repeats
 * apart, and overlapping utterances release the audio focus twice, which throws.
 */
export function createSpeechSynthesizer(): SpeechSynthesizer {
  let latestRequestId = 0;
  let utterance: Utterance | undefined;

  return {
    async speak(text, voice) {
      const requestId = ++latestRequestId;
      await utterance?.stop();
      await configureEngine(voice);
      if (requestId === latestRequestId) {
        utterance = startUtterance(text);
        await utterance.completion;
      }
    },
    async stop() {
      latestRequestId++;
      await utterance?.stop();
    },
  };
}
