import {
  type ActivityRecord,
  MAX_SEEN_RANGE_COUNT,
  type SeenRange,
} from '@phrasetrail/corpus';

import {
  createId,
  type Database,
  findRecord,
  insertSyncedRecords,
  type Transaction,
  updateSyncedRecord,
} from '@core/db';

import {getAssumedRange, mergeRanges} from './seenRanges';

/** The most study time that is lost if the system ends the app. */
const MAX_UNSAVED_MS = 60_000;

interface ActivitySample {
  sourceId: string;
  studyDay: number;
  field: 'readingMs' | 'listeningMs';
  durationMs: number;
  seenRange: SeenRange | null;
}

export type ActivityLog = ReturnType<typeof createActivityLog>;

async function storeActivity(
  transaction: Transaction,
  activity: ActivityRecord,
): Promise<void> {
  const fields = {
    readingMs: Math.round(activity.readingMs),
    listeningMs: Math.round(activity.listeningMs),
    seenRanges: activity.seenRanges,
  };
  if (await findRecord(transaction, 'activity', activity.id)) {
    await updateSyncedRecord(transaction, 'activity', activity.id, fields);
  } else {
    await insertSyncedRecords(transaction, 'activity', [
      {...activity, ...fields},
    ]);
  }
}

/** Sums samples in memory into one Activity per Source and study day. */
export function createActivityLog(
  database: Database,
  onError: (error: unknown) => void,
) {
  const activitiesBySourceId = new Map<string, ActivityRecord>();
  const assumedRangesBySourceId = new Map<string, SeenRange>();
  const unsavedActivities = new Set<ActivityRecord>();
  let unsavedMs = 0;

  function getActivity({sourceId, studyDay}: ActivitySample): ActivityRecord {
    const current = activitiesBySourceId.get(sourceId);
    if (
      current?.studyDay === studyDay &&
      current.seenRanges.length < MAX_SEEN_RANGE_COUNT
    ) {
      return current;
    }
    const assumedRange = assumedRangesBySourceId.get(sourceId);
    const activity = {
      id: createId(),
      sourceId,
      studyDay,
      readingMs: 0,
      listeningMs: 0,
      seenRanges: assumedRange ? mergeRanges([assumedRange]) : [],
    };
    activitiesBySourceId.set(sourceId, activity);
    return activity;
  }

  /** After a failure, the next call writes the same totals again. */
  async function flush(): Promise<void> {
    const activities = [...unsavedActivities];
    if (activities.length === 0) {
      return;
    }
    unsavedActivities.clear();
    unsavedMs = 0;
    try {
      await database.write(async transaction => {
        for (const activity of activities) {
          await storeActivity(transaction, activity);
        }
      });
    } catch (error) {
      activities.forEach(activity => unsavedActivities.add(activity));
      onError(error);
    }
  }

  return {
    flush,
    /** Call it before the position moves, so that what counted as seen stays so after the first sample. */
    openSource(sourceId: string): void {
      getAssumedRange(database, sourceId).then(
        range => assumedRangesBySourceId.set(sourceId, range),
        onError,
      );
    },
    addSample(sample: ActivitySample): void {
      if (sample.durationMs <= 0 && !sample.seenRange) {
        return;
      }
      const activity = getActivity(sample);
      activity[sample.field] += sample.durationMs;
      if (sample.seenRange) {
        activity.seenRanges = mergeRanges([
          ...activity.seenRanges,
          sample.seenRange,
        ]);
      }
      unsavedActivities.add(activity);
      unsavedMs += sample.durationMs;
      if (unsavedMs >= MAX_UNSAVED_MS) {
        void flush();
      }
    },
  };
}
