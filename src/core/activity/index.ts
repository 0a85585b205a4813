export {type DailyTask, getDailyTasks} from './dailyTasks';
export {
  ACTIVITY_TABLES,
  type DayTotals,
  getRetentionPercent,
  getStudyMinutes,
  isActiveDay,
  type Totals,
} from './dayTotals';
export type {ForecastDay} from './forecast';
export {
  getDate,
  STATS_RANGES,
  type StatsRange,
  summarizeRange,
  type RangeSummary,
} from './periods';
export {type ActivityRecorder, createActivityRecorder} from './recorder';
export {listSeenOccurrences} from './seenRanges';
export {getStats, type Stats} from './stats';
export {getStreak} from './streak';
