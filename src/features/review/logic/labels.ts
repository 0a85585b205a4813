import type {TFunction} from 'i18next';

import type {ReviewSummary} from '@core/corpus';
import type {Interval} from '@core/scheduler';

const DAYS_PER_YEAR = 365;
const SECONDS_PER_NEW_CARD = 20;
const SECONDS_PER_OTHER_CARD = 12;

export function formatInterval(
  t: TFunction<'review'>,
  {unit, count}: Interval,
): string {
  return unit === 'day' && count >= DAYS_PER_YEAR
    ? t('interval.year', {count: Number((count / DAYS_PER_YEAR).toFixed(1))})
    : t(`interval.${unit}`, {count});
}

export function formatTimeEstimate(
  t: TFunction<'review'>,
  {newCount, remainingCount}: ReviewSummary,
): string {
  const seconds =
    newCount * SECONDS_PER_NEW_CARD +
    (remainingCount - newCount) * SECONDS_PER_OTHER_CARD;
  return t('today.estimate', {count: Math.ceil(seconds / 60)});
}

export function formatNextDue(
  t: TFunction<'review'>,
  {daysUntilNextCard}: ReviewSummary,
): string {
  if (daysUntilNextCard === null) {
    return t('nextDue.none');
  }
  return daysUntilNextCard === 1
    ? t('nextDue.tomorrow')
    : t('nextDue.days', {count: daysUntilNextCard});
}

export function formatQueueState(
  t: TFunction<'review'>,
  summary: ReviewSummary,
): string {
  const count = summary.remainingCount;
  return count > 0
    ? `${t('today.remaining', {count})} · ${formatTimeEstimate(t, summary)}`
    : formatNextDue(t, summary);
}
