import type {BrowserContext, Page} from '@playwright/test';

interface RecordedUtterance {
  text: string;
  voice: string;
  status: 'playing' | 'stopped';
}

declare global {
  interface Window {
    recordedUtterances: RecordedUtterance[];
  }
}

/**
 * Replaces the speech engine, which headless Chromium lacks. An utterance plays
 * until the app stops it.
 */
export async function recordUtterances(context: BrowserContext) {
  await context.addInitScript(() => {
    const utterances: RecordedUtterance[] = [];
    const playing = new Map<SpeechSynthesisUtterance, RecordedUtterance>();

    function stopPlayback() {
      for (const [utterance, record] of [...playing]) {
        playing.delete(utterance);
        record.status = 'stopped';
        utterance.dispatchEvent(new Event('end'));
      }
    }

    speechSynthesis.speak = utterance => {
      const {text, lang: voice} = utterance;
      const record: RecordedUtterance = {text, voice, status: 'playing'};
      utterances.push(record);
      playing.set(utterance, record);
    };
    speechSynthesis.cancel = stopPlayback;
    window.recordedUtterances = utterances;
  });
}

/** Returns the utterances since the page loaded, oldest first. */
export function getUtterances(page: Page) {
  return page.evaluate(() => window.recordedUtterances);
}
