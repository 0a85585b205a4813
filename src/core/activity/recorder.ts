import type {Playback} from '@core/audio';
import type {Database} from '@core/db';
import type {LocalTime} from '@core/scheduler';

import {createActivityLog} from './activityLog';
import {createListeningTracker} from './listeningTracker';
import {createReadingTracker} from './readingTracker';

interface Dependencies {
  database: Database;
  playback: Playback;
  getTime(): LocalTime;
  onError(error: unknown): void;
}

export type ActivityRecorder = ReturnType<typeof createActivityRecorder>;

/** Records what the learner reads and hears, and for how long. */
export function createActivityRecorder({
  database,
  playback,
  getTime,
  onError,
}: Dependencies) {
  const log = createActivityLog(database, onError);
  const reading = createReadingTracker(log, getTime);
  const listening = createListeningTracker({
    log,
    playback,
    getTime,
    onAudibleChange(isAudible) {
      reading.setListening(isAudible);
      if (!isAudible) {
        void log.flush();
      }
    },
  });

  function stopReading(): Promise<void> {
    reading.setVisiblePage(null);
    return log.flush();
  }

  return {
    startReading: log.openSource,
    setVisiblePage: reading.setVisiblePage,
    recordInteraction: reading.recordInteraction,
    stopReading,
    trackSession: listening.trackSession,
    close(): Promise<void> {
      listening.close();
      return stopReading();
    },
  };
}
