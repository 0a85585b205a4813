import {createLatchedEvent} from '@core/async';
import type {
  DailyReminder,
  NotificationPermission,
  Reminders,
} from '@core/platform';

interface FakeReminders extends Reminders {
  permission: NotificationPermission;
  /** The learner's answer to the system's prompt. */
  promptResult: NotificationPermission;
  scheduledReminder: DailyReminder | null;
  pressReminder(): void;
}

export function createFakeReminders(): FakeReminders {
  const pressEvent = createLatchedEvent();
  const reminders: FakeReminders = {
    permission: 'undetermined',
    promptResult: 'granted',
    scheduledReminder: null,
    getPermission: async () => reminders.permission,
    async requestPermission() {
      if (reminders.permission === 'undetermined') {
        reminders.permission = reminders.promptResult;
      }
    },
    async schedule(reminder) {
      reminders.scheduledReminder = reminder;
    },
    async cancel() {
      reminders.scheduledReminder = null;
    },
    subscribeToPresses: pressEvent.subscribe,
    pressReminder: pressEvent.emit,
  };
  return reminders;
}
