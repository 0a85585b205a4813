import dayjs from 'dayjs';

import {createLatchedEvent} from '@core/async';
import type {DailyReminder, Reminders} from '@core/platform';

/** Shows browser notifications, for as long as the preview's tab is open. */
export function createBrowserReminders(): Reminders {
  const pressEvent = createLatchedEvent();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function startTimer(reminder: DailyReminder, triggerAt: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      const notification = new Notification(reminder.title, {
        body: reminder.body,
      });
      notification.onclick = pressEvent.emit;
      startTimer(reminder, dayjs(triggerAt).add(1, 'day').valueOf());
    }, triggerAt - Date.now());
  }

  return {
    async getPermission() {
      const {state} = await navigator.permissions.query({
        name: 'notifications',
      });
      return state === 'prompt' ? 'undetermined' : state;
    },
    async requestPermission() {
      await Notification.requestPermission();
    },
    schedule: async reminder => startTimer(reminder, reminder.firstTriggerAt),
    cancel: async () => clearTimeout(timer),
    subscribeToPresses: pressEvent.subscribe,
  };
}
