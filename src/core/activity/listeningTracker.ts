import type {SeenRange} from '@phrasetrail/corpus';

import {isPlayerPaused, type Playback, type PlaybackSession} from '@core/audio';
import {getStudyDay, type LocalTime} from '@core/scheduler';

import type {ActivityLog} from './activityLog';

/** How far progress may be ahead of the clock, as when events arrive in a burst. More is a seek. */
const PROGRESS_TOLERANCE_MS = 1000;

interface TrackedSource {
  sourceId: string;
  /** Returns the spoken Sentences of an audiobook. Without it, the played milliseconds are recorded. */
  getSeenRange?(): SeenRange | null;
}

interface Dependencies {
  log: ActivityLog;
  playback: Playback;
  getTime(): LocalTime;
  onAudibleChange(isAudible: boolean): void;
}

/** Counts the real time for which a Source's audio advances. It uses no timers, because those stop in the background. */
export function createListeningTracker({
  log,
  playback,
  getTime,
  onAudibleChange,
}: Dependencies) {
  const sourcesBySession = new WeakMap<PlaybackSession, TrackedSource>();
  let state = playback.store.getState();
  let lastEventAt = getTime().now;
  /** The time with sound since the last position, and its part in the background. */
  let audibleMs = 0;
  let backgroundMs = 0;

  const getSource = () => state.session && sourcesBySession.get(state.session);
  const isAudible = () =>
    Boolean(getSource()) && !isPlayerPaused(state) && !state.isBuffering;

  function advanceClock(): void {
    const {now} = getTime();
    const elapsedMs = isAudible() ? Math.max(now - lastEventAt, 0) : 0;
    lastEventAt = now;
    audibleMs += elapsedMs;
    backgroundMs += state.isInBackground ? elapsedMs : 0;
  }

  function addSample(durationMs: number, playedRange: SeenRange | null): void {
    const source = getSource();
    if (source) {
      log.addSample({
        sourceId: source.sourceId,
        studyDay: getStudyDay(getTime()),
        field: 'listeningMs',
        durationMs,
        seenRange:
          playedRange && source.getSeenRange
            ? source.getSeenRange()
            : playedRange,
      });
    }
    audibleMs = 0;
    backgroundMs = 0;
  }

  const unsubscribeFromPosition = playback.positionStore.subscribe(
    ({positionMs}, previous) => {
      advanceClock();
      const playedMs = (positionMs - previous.positionMs) / state.rate;
      const maxPlayedMs = audibleMs + (isAudible() ? PROGRESS_TOLERANCE_MS : 0);
      const mayHaveLooped = state.repeats && backgroundMs > 0;
      if (playedMs >= 0 && playedMs <= maxPlayedMs && !mayHaveLooped) {
        addSample(
          playedMs,
          playedMs > 0
            ? [Math.round(previous.positionMs), Math.round(positionMs)]
            : null,
        );
      } else {
        // In the background a loop or a Track can end without progress events, so only the clock knows the time.
        addSample(backgroundMs, null);
      }
    },
  );

  const unsubscribeFromState = playback.store.subscribe(() => {
    const nextState = playback.store.getState();
    const wasAudible = isAudible();
    advanceClock();
    if (nextState.session !== state.session) {
      addSample(backgroundMs, null);
    }
    state = nextState;
    if (isAudible() !== wasAudible) {
      onAudibleChange(isAudible());
    }
  });

  return {
    /** Counts the playback of `session`, which must not have started, as listening. */
    trackSession(session: PlaybackSession, source: TrackedSource): void {
      log.openSource(source.sourceId);
      sourcesBySession.set(session, source);
    },
    close(): void {
      unsubscribeFromPosition();
      unsubscribeFromState();
    },
  };
}
