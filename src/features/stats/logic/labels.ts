import type {TFunction} from 'i18next';

import {getDate} from '@core/activity';
import {MINUTE_MS} from '@core/scheduler';

export type Translate = TFunction<'stats'>;

type DateFormat = 'weekday' | 'shortDay' | 'day' | 'shortMonth' | 'month';

export function formatDate(
  t: Translate,
  format: DateFormat,
  studyDay: number,
): string {
  // Without `formatParams`, i18next creates an Intl formatter for each date, which is slow on Hermes.
  return t(`date.${format}`, {
    date: getDate(studyDay),
    formatParams: {date: {timeZone: 'UTC'}},
  });
}

export function formatDuration(t: Translate, durationMs: number): string {
  const totalMinutes = Math.floor(durationMs / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours > 0) {
    return minutes > 0
      ? t('duration.hoursAndMinutes', {hours, minutes})
      : t('duration.hours', {hours});
  }
  return minutes === 0 && durationMs > 0
    ? t('duration.underMinute')
    : t('duration.minutes', {minutes});
}

/** Rounds down, but never labels a visible bar as 0. */
export function formatBarValue(t: Translate, value: number): string {
  return value > 0 && value < 1
    ? t('underOne')
    : t('number', {value: Math.floor(value)});
}
