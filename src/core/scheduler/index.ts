export {
  computeSchedule,
  getDaysUntilDue,
  GRADES,
  type Interval,
  previewInterval,
  type Schedule,
} from './schedule';
export {
  DAY_MS,
  getLocalTime,
  getStudyDay,
  getStudyDayStart,
  type LocalTime,
  MAX_STUDY_DAY_SHIFT,
  MINUTE_MS,
} from './studyDay';
