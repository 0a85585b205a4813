import type {SeenRange} from '@phrasetrail/corpus';

import {getStudyDay, type LocalTime, MINUTE_MS} from '@core/scheduler';

import type {ActivityLog} from './activityLog';

/** A slow reader finishes a page in this time. Any longer without an interaction is idle time. */
const IDLE_TIMEOUT_MS = 3 * MINUTE_MS;
/** A page that is visible for less was skipped. */
const MIN_SEEN_DURATION_MS = 2000;

interface VisiblePage {
  sourceId: string;
  seenRange: SeenRange;
}

/** Counts the time between the learner's interactions with a visible page. */
export function createReadingTracker(
  log: ActivityLog,
  getTime: () => LocalTime,
) {
  let page: VisiblePage | null = null;
  let shownAt = 0;
  let lastSampleTime = getTime();
  let isListening = false;

  function addElapsedTime(): void {
    const startTime = lastSampleTime;
    lastSampleTime = getTime();
    if (!page) {
      return;
    }
    const elapsedMs = Math.max(lastSampleTime.now - startTime.now, 0);
    const isSeen = lastSampleTime.now - shownAt >= MIN_SEEN_DURATION_MS;
    log.addSample({
      sourceId: page.sourceId,
      studyDay: getStudyDay(startTime),
      field: 'readingMs',
      durationMs: isListening ? 0 : Math.min(elapsedMs, IDLE_TIMEOUT_MS),
      seenRange: isSeen ? page.seenRange : null,
    });
  }

  return {
    recordInteraction: addElapsedTime,
    setVisiblePage(nextPage: VisiblePage | null): void {
      addElapsedTime();
      page = nextPage;
      shownAt = lastSampleTime.now;
    },
    /** Time with audio counts as listening only. */
    setListening(isAudible: boolean): void {
      addElapsedTime();
      isListening = isAudible;
    },
  };
}
