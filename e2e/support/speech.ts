import type {BrowserContext, Page} from '@playwright/test';

interface RecordedUtterance {
  text: string;
  voice: string;
  status: 'playing' | 'stopped' | 'ended';
}

declare global {
  interface Window {
    speechRecorder: {utterances: RecordedUtterance[]; finish(): void};
  }
}

/**
 * Replaces the speech engine, which headless Chromium lacks. An utterance plays
 * until the app stops it or the test calls `finishUtterances`.
 */
export async function recordUtterances(context: BrowserContext) {
  await context.addInitScript(() => {
    const utterances: RecordedUtterance[] = [];
    const playing = new Map<SpeechSynthesisUtterance, RecordedUtterance>();

    function endPlayback(status: RecordedUtterance['status']) {
      for (const [utterance, record] of [...playing]) {
        playing.delete(utterance);
        record.status = status;
        utterance.dispatchEvent(new Event('end'));
      }
    }

    speechSynthesis.speak = utterance => {
      const {text, lang: voice} = utterance;
      const record: RecordedUtterance = {text, voice, status: 'playing'};
      utterances.push(record);
      playing.set(utterance, record);
    };
    speechSynthesis.cancel = () => endPlayback('stopped');
    window.speechRecorder = {utterances, finish: () => endPlayback('ended')};
  });
}

/** Returns the utterances since the page loaded, oldest first. */
export function getUtterances(page: Page) {
  return page.evaluate(() => window.speechRecorder.utterances);
}

export function finishUtterances(page: Page) {
  return page.evaluate(() => window.speechRecorder.finish());
}
