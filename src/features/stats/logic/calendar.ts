import {
  type DayTotals,
  getDate,
  getStudyMinutes,
  isActiveDay,
} from '@core/activity';

export const WEEK_LENGTH = 7;
const MAX_LEVEL = 3;
/** Weighs a grade against reading and listening. */
const REVIEWS_PER_MINUTE = 4;

export interface CalendarCell {
  day: DayTotals;
  /** 0 for a day without study, and otherwise the tercile of its activity score, from 1. */
  level: number;
}

function getActivityScore(day: DayTotals): number {
  return getStudyMinutes(day) + day.reviewCount / REVIEWS_PER_MINUTE;
}

/** Returns the last `weekCount` weeks of `days`. A week starts on Monday, and the last can be partial. */
export function buildWeeks(
  days: DayTotals[],
  weekCount: number,
): CalendarCell[][] {
  const mondayIndexes = days
    .flatMap((day, index) =>
      getDate(day.studyDay).getUTCDay() === 1 ? [index] : [],
    )
    .slice(-weekCount);
  const scores = days
    .slice(mondayIndexes[0])
    .filter(isActiveDay)
    .map(getActivityScore)
    .sort((a, b) => a - b);

  function getLevel(day: DayTotals): number {
    const rank = scores.lastIndexOf(getActivityScore(day)) + 1;
    return rank === 0 ? 0 : Math.ceil((MAX_LEVEL * rank) / scores.length);
  }

  return mondayIndexes.map(index =>
    days
      .slice(index, index + WEEK_LENGTH)
      .map(day => ({day, level: getLevel(day)})),
  );
}
