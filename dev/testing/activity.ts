import {decodeRow} from '@phrasetrail/corpus';

import {createActivityRecorder} from '@core/activity';
import type {Database} from '@core/db';

import {parseLocalTime} from './corpus';
import {createSimulatedPlayer} from './simulatedPlayer';

const STEP_MS = 100;

export async function listActivities(database: Database) {
  const rows = await database.selectAll('SELECT * FROM activities ORDER BY id');
  return rows.map(row => decodeRow('activity', row));
}

/** An ActivityRecorder on a manual clock, with a paused player of the Source `sourceId`. */
export function createTestRecorder(
  database: Database,
  sourceId: string,
  startTime = '2027-03-10T20:00+08:00',
) {
  const time = parseLocalTime(startTime);
  const errors: unknown[] = [];
  const {player, playback, advanceTime} = createSimulatedPlayer();
  player.pause();
  const recorder = createActivityRecorder({
    database,
    playback,
    getTime: () => ({...time}),
    onError: error => errors.push(error),
  });
  recorder.trackSession(player.session, {sourceId});

  function advanceClock(
    durationMs: number,
    options?: {deliversEvents: boolean},
  ) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
      time.now += STEP_MS;
      advanceTime(STEP_MS * playback.store.getState().rate, options);
    }
  }

  return {
    recorder,
    player,
    playback,
    time,
    errors,
    advanceClock,
    readPage(seenRange: [number, number], durationMs: number) {
      recorder.setVisiblePage({sourceId, seenRange});
      advanceClock(durationMs);
    },
  };
}
