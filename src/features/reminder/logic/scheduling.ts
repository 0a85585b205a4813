import {createSerialQueue} from '@core/async';
import type {DailyReminder, Reminders} from '@core/platform';

import {getNextTriggerTime} from './reminderTime';

type ReminderTexts = Omit<DailyReminder, 'firstTriggerAt'>;

/** Returns a function that makes the system's schedule match `time`. The last call wins. */
export function createScheduleUpdater(
  reminders: Reminders,
  getNow: () => number,
) {
  const enqueueTask = createSerialQueue();
  return (time: string | null, texts: ReminderTexts) =>
    enqueueTask(async () => {
      if (time !== null && (await reminders.getPermission()) === 'granted') {
        const firstTriggerAt = getNextTriggerTime(time, getNow());
        await reminders.schedule({...texts, firstTriggerAt});
      } else {
        await reminders.cancel();
      }
    });
}
