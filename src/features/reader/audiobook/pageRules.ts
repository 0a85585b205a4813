import type {Cue} from '@core/audio';

import type {PageLocation, TextPosition} from '../bridge';
import {comparePositions} from '../comparePositions';

type Page = Pick<PageLocation, 'position' | 'start' | 'end'>;

/** True also for a Sentence that is only partly on the page. */
export function isSentenceOnPage(
  {start, end}: Page,
  sentenceIndex: number,
): boolean {
  return (
    sentenceIndex >= start.sentenceIndex &&
    comparePositions({sentenceIndex, charOffset: 0}, end) < 0
  );
}

/** A Sentence that begins on the previous page does not turn the page back. */
export function needsPageTurn(page: Page, spoken: TextPosition): boolean {
  return (
    spoken.sentenceIndex < page.start.sentenceIndex ||
    comparePositions(spoken, page.end) >= 0
  );
}

/** Returns the Cue at the reading position, or else the page's first. */
export function findCueOnPage(cues: Cue[], page: Page): Cue | undefined {
  const pageCues = cues.filter(cue =>
    isSentenceOnPage(page, cue.sentenceIndex),
  );
  return findNextCue(pageCues, page.position);
}

/** Returns the first Cue from `position` on. After the last Cue it wraps around. */
export function findNextCue(
  cues: Cue[],
  {sentenceIndex}: TextPosition,
): Cue | undefined {
  return cues.find(cue => cue.sentenceIndex >= sentenceIndex) ?? cues[0];
}
