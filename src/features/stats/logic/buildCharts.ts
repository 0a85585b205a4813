import {
  type ForecastDay,
  getRetentionPercent,
  type RangeSummary,
  type Totals,
} from '@core/activity';
import {MINUTE_MS} from '@core/scheduler';

import {type Chart, type ChartPoint, sumValues} from './chart';
import {formatDate, formatDuration, type Translate} from './labels';

type Measurement = Pick<ChartPoint, 'values' | 'texts'>;

const AXIS_FORMATS = {
  week: 'weekday',
  month: 'shortDay',
  year: 'shortMonth',
} as const;

function measureCounts(t: Translate, values: number[]): Measurement {
  return {values, texts: values.map(value => t('number', {value}))};
}

function buildPoints(
  t: Translate,
  {range, periods}: RangeSummary,
  measurePeriod: (totals: Totals) => Measurement,
): ChartPoint[] {
  return periods.map(period => ({
    label: formatDate(t, range === 'year' ? 'month' : 'day', period.firstDay),
    axisLabel: formatDate(t, AXIS_FORMATS[range], period.firstDay),
    ...measurePeriod(period),
  }));
}

export function buildReviewChart(t: Translate, summary: RangeSummary): Chart {
  const {reviewCount: count, newCount} = summary.totals;
  return {
    name: 'reviews',
    title: t(
      summary.range === 'year' ? 'reviews.monthlyTitle' : 'reviews.title',
    ),
    summary:
      count > 0 ? t('reviews.summary', {count, newCount}) : t('reviews.empty'),
    series: [
      {label: t('reviews.repeated'), color: 'chart-main'},
      {label: t('reviews.new'), color: 'chart-new'},
    ],
    points: buildPoints(t, summary, period =>
      measureCounts(t, [period.reviewCount - period.newCount, period.newCount]),
    ),
  };
}

export function buildTimeChart(t: Translate, summary: RangeSummary): Chart {
  const totalMs = summary.totals.readingMs + summary.totals.listeningMs;
  const isInHours = summary.range === 'year';
  const unitMs = isInHours ? 60 * MINUTE_MS : MINUTE_MS;
  return {
    name: 'time',
    title: t('time.title'),
    summary:
      totalMs > 0
        ? t('time.summary', {
            total: formatDuration(t, totalMs),
            average: formatDuration(t, totalMs / summary.dayCount),
          })
        : t('time.empty'),
    unitLabel: t(isInHours ? 'time.inHours' : 'time.inMinutes'),
    series: [
      {label: t('time.reading'), color: 'chart-main'},
      {label: t('time.listening'), color: 'coral'},
    ],
    points: buildPoints(t, summary, ({readingMs, listeningMs}) => ({
      values: [readingMs / unitMs, listeningMs / unitMs],
      texts: [formatDuration(t, readingMs), formatDuration(t, listeningMs)],
    })),
  };
}

export function formatRetention(t: Translate, totals: Totals): string {
  const value = getRetentionPercent(totals);
  return value === null ? t('noValue') : t('percent', {value});
}

export function buildRetentionChart(
  t: Translate,
  summary: RangeSummary,
): Chart {
  const {recallCount: count, passedRecallCount: passedCount} = summary.totals;
  return {
    name: 'retention',
    title: t('retention.title'),
    summary:
      count > 0
        ? t('retention.summary', {count, passedCount})
        : t('retention.empty'),
    series: [{label: t('retention.title'), color: 'primary'}],
    points: buildPoints(t, summary, period => {
      const percent = getRetentionPercent(period);
      return {
        values: percent === null ? [] : [percent],
        texts: [formatRetention(t, period)],
      };
    }),
  };
}

export function buildSavedChart(t: Translate, summary: RangeSummary): Chart {
  const count = summary.totals.savedCount;
  return {
    name: 'saved',
    title: t('saved.title'),
    summary: count > 0 ? t('saved.summary', {count}) : t('saved.empty'),
    series: [{label: t('saved.series'), color: 'chart-saved'}],
    points: buildPoints(t, summary, period =>
      measureCounts(t, [period.savedCount]),
    ),
  };
}

export function buildForecastChart(t: Translate, days: ForecastDay[]): Chart {
  const points = days.map(({studyDay, dueCount, newCount}, index) => ({
    label: formatDate(t, 'day', studyDay),
    axisLabel:
      index === 0 ? t('date.today') : formatDate(t, 'weekday', studyDay),
    ...measureCounts(t, [dueCount, newCount]),
  }));
  const count = sumValues(points.flatMap(point => point.values));
  return {
    name: 'forecast',
    title: t('forecast.title'),
    summary: count > 0 ? t('forecast.summary', {count}) : t('forecast.empty'),
    series: [
      {label: t('forecast.due'), color: 'chart-main'},
      {label: t('forecast.new'), color: 'chart-new'},
    ],
    points,
  };
}

export function formatCalendarTexts(t: Translate, totals: Totals): string[] {
  return [
    t('number', {value: totals.reviewCount}),
    formatDuration(t, totals.readingMs + totals.listeningMs),
  ];
}

/** Its points serve only the table, because the calendar draws single days in every range. */
export function buildCalendarChart(
  t: Translate,
  summary: RangeSummary,
  longestDayCount: number,
): Chart {
  const {range, dayCount, activeDayCount} = summary;
  const summaryKey = range === 'year' ? 'yearSummary' : 'summary';
  return {
    name: 'calendar',
    title: t('calendar.title'),
    summary: t(`calendar.${summaryKey}`, {
      dayCount,
      activeDayCount,
      longestDayCount,
    }),
    series: [
      {label: t('calendar.reviewCount'), color: 'primary'},
      {label: t('calendar.studyTime'), color: 'primary'},
    ],
    points: buildPoints(t, summary, period => ({
      values: [],
      texts: formatCalendarTexts(t, period),
    })),
  };
}
