import notifee, {
  AlarmType,
  AuthorizationStatus,
  type Event,
  EventType,
  RepeatFrequency,
  TriggerType,
} from 'react-native-notify-kit';

import {createLatchedEvent} from '@core/async';
import type {
  DailyReminder,
  NotificationPermission,
  Reminders,
} from '@core/platform';

/** The id of both the notification and its Android channel. */
const REMINDER_ID = 'daily-review';

async function getPermission(): Promise<NotificationPermission> {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  const isDenied =
    authorizationStatus === AuthorizationStatus.DENIED ||
    (await notifee.isChannelBlocked(REMINDER_ID));
  return isDenied ? 'denied' : 'granted';
}

async function scheduleReminder({
  firstTriggerAt,
  title,
  body,
  channelName,
}: DailyReminder): Promise<void> {
  await notifee.createChannel({
    id: REMINDER_ID,
    name: channelName,
    sound: 'default',
  });
  await notifee.createTriggerNotification(
    {
      id: REMINDER_ID,
      title,
      body,
      android: {
        channelId: REMINDER_ID,
        smallIcon: 'ic_notification',
        pressAction: {id: 'default'},
      },
      ios: {sound: 'default'},
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: firstTriggerAt,
      repeatFrequency: RepeatFrequency.DAILY,
      // This alarm is inexact, so it needs no permission, and it also fires in Doze mode.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    },
  );
}

/** Call it when the bundle loads: Android can deliver an event before any component mounts. */
export function createReminders(): Reminders {
  const pressEvent = createLatchedEvent();
  let isLaunchChecked = false;

  async function handleEvent({type}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      pressEvent.emit();
    }
  }

  /** Runs once, because Android reports the same launch on each call. */
  async function checkLaunch(): Promise<void> {
    if (isLaunchChecked) {
      return;
    }
    isLaunchChecked = true;
    if (await notifee.getInitialNotification()) {
      pressEvent.emit();
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return {
    getPermission,
    async requestPermission() {
      await notifee.requestPermission();
    },
    schedule: scheduleReminder,
    cancel: () => notifee.cancelTriggerNotification(REMINDER_ID),
    subscribeToPresses(listener) {
      checkLaunch().catch(console.error);
      return pressEvent.subscribe(listener);
    },
  };
}
