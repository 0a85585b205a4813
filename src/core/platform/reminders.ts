import type {ReactNode} from 'react';

import type {Unsubscribe} from './device';

/** Only the system's Settings can change `denied`. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface DailyReminder {
  /** A future timestamp. The reminder then repeats at its local time of day. */
  firstTriggerAt: number;
  title: string;
  body: string;
  /** The name in Android's notification settings. */
  channelName: string;
}

/** The app's one local notification. */
export interface Reminders {
  getPermission(): Promise<NotificationPermission>;
  /** Resolves when the learner has answered, or at once if the system shows no prompt. */
  requestPermission(): Promise<void>;
  /** Replaces the scheduled reminder. */
  schedule(reminder: DailyReminder): Promise<void>;
  cancel(): Promise<void>;
  /** A press that had no listener, such as the one that launched the app, reaches the next one. */
  subscribeToPresses(listener: () => void): Unsubscribe;
}

/** A button that shows a time of day and opens the system's picker. */
export interface TimePickerProps {
  date: Date;
  /** Read by screen readers. */
  label: string;
  locale: string;
  onChange(date: Date): void;
  /** Draws the button where the system has none of its own. */
  renderButton(openPicker: () => void): ReactNode;
}
