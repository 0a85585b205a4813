import dayjs from 'dayjs';

export const DEFAULT_REMINDER_TIME = '21:00';

/** Returns `time`, in the form HH:mm, on the local date of `timestamp`. */
export function parseReminderTime(time: string, timestamp: number): Date {
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  return dayjs(timestamp).hour(hour).minute(minute).startOf('minute').toDate();
}

export function serializeReminderTime(date: Date): string {
  return dayjs(date).format('HH:mm');
}

export function formatReminderTime(time: string, locale: string): string {
  return parseReminderTime(time, Date.now()).toLocaleTimeString(locale, {
    hour: 'numeric',
    minute: '2-digit',
  });
}

export function getNextTriggerTime(time: string, now: number): number {
  const timeToday = parseReminderTime(time, now).getTime();
  const tomorrow = dayjs(now).add(1, 'day').valueOf();
  return timeToday > now
    ? timeToday
    : parseReminderTime(time, tomorrow).getTime();
}
