export {
  computeSchedule,
  getDaysUntilDue,
  GRADES,
  type Interval,
  previewInterval,
  type Schedule,
} from './schedule';
export {getLocalTime, getStudyDay, type LocalTime} from './studyDay';
