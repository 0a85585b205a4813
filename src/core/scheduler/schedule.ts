import type {Grade, ReviewLogRecord} from '@phrasetrail/corpus';

import {getStudyDay, type LocalTime, MINUTE_MS} from './studyDay';

export const GRADES = {again: 1, hard: 2, good: 3, easy: 4} as const;

const RELEARNING_DELAY_MINUTES = 10;
const INITIAL_EASE = 2.5;
const MIN_EASE = 1.3;
const AGAIN_EASE_PENALTY = 0.2;
const HARD_FACTOR = 1.2;
const EASY_FACTOR = 1.3;
const MIN_INTERVAL_DAYS = 1;
const FIRST_EASY_INTERVAL_DAYS = 4;
const MAX_INTERVAL_DAYS = 36_500;

export interface Schedule {
  /** `learning` lasts from an Again until the next passing grade. */
  state: 'new' | 'learning' | 'review';
  intervalDays: number;
  ease: number;
  /** The number of ReviewLogs. */
  reps: number;
  /** The number of times that the Card went from `review` to `learning`. */
  lapses: number;
  /** The study day on which a `review` Card is due. */
  dueDay: number | null;
  /** The time at which a `learning` Card is due. */
  relearnAt: number | null;
  firstStudyDay: number | null;
  lastStudyDay: number | null;
  lastReviewedAt: number | null;
}

export interface Interval {
  unit: 'minute' | 'day';
  count: number;
}

type Review = Pick<ReviewLogRecord, 'grade' | 'reviewedAt' | 'studyDay'>;

const NEW_SCHEDULE: Schedule = {
  state: 'new',
  intervalDays: 0,
  ease: INITIAL_EASE,
  reps: 0,
  lapses: 0,
  dueDay: null,
  relearnAt: null,
  firstStudyDay: null,
  lastStudyDay: null,
  lastReviewedAt: null,
};

/** Removes binary floating-point error, so that 2.3 - 0.2 is 2.1. */
function roundToMillionths(value: number): number {
  return Math.round(value * 1e6) / 1e6;
}

function computePassingInterval(schedule: Schedule, grade: Grade): number {
  const hasPassed = schedule.state === 'review' || schedule.lapses > 0;
  if (!hasPassed) {
    return grade === GRADES.easy ? FIRST_EASY_INTERVAL_DAYS : MIN_INTERVAL_DAYS;
  }
  const easeFactor = schedule.ease * (grade === GRADES.easy ? EASY_FACTOR : 1);
  const factor = grade === GRADES.hard ? HARD_FACTOR : easeFactor;
  return Math.min(
    roundToMillionths(schedule.intervalDays * factor),
    MAX_INTERVAL_DAYS,
  );
}

function applyReview(schedule: Schedule, review: Review): Schedule {
  const {grade, reviewedAt, studyDay} = review;
  const reviewedSchedule = {
    ...schedule,
    reps: schedule.reps + 1,
    firstStudyDay: schedule.firstStudyDay ?? studyDay,
    lastStudyDay: studyDay,
    lastReviewedAt: reviewedAt,
  };
  if (grade === GRADES.again) {
    const ease = roundToMillionths(schedule.ease - AGAIN_EASE_PENALTY);
    return {
      ...reviewedSchedule,
      state: 'learning',
      intervalDays: MIN_INTERVAL_DAYS,
      ease: Math.max(ease, MIN_EASE),
      lapses: schedule.lapses + (schedule.state === 'review' ? 1 : 0),
      dueDay: null,
      relearnAt: reviewedAt + RELEARNING_DELAY_MINUTES * MINUTE_MS,
    };
  }
  // Consecutive passing grades on one study day advance the Card once.
  // `studyDay` is less than `lastStudyDay` after a move to the west.
  const {state, lastStudyDay} = schedule;
  if (state === 'review' && lastStudyDay !== null && studyDay <= lastStudyDay) {
    return {...reviewedSchedule, lastStudyDay};
  }
  const intervalDays = computePassingInterval(schedule, grade);
  return {
    ...reviewedSchedule,
    state: 'review',
    intervalDays,
    dueDay: studyDay + Math.round(intervalDays),
    relearnAt: null,
  };
}

/** Folds SM-2 over one Card's `logs`, ordered by time and id. */
export function computeSchedule(logs: readonly ReviewLogRecord[]): Schedule {
  return [...logs]
    .sort((a, b) => a.reviewedAt - b.reviewedAt || (a.id < b.id ? -1 : 1))
    .reduce(applyReview, NEW_SCHEDULE);
}

/** Returns 0 for a Card that is due, new or in `learning`. */
export function getDaysUntilDue(schedule: Schedule, time: LocalTime): number {
  const today = getStudyDay(time);
  return Math.max((schedule.dueDay ?? today) - today, 0);
}

/** Returns the delay until the Card is due again if it gets `grade` at `time`. */
export function previewInterval(
  schedule: Schedule,
  grade: Grade,
  time: LocalTime,
): Interval {
  const nextSchedule = applyReview(schedule, {
    grade,
    reviewedAt: time.now,
    studyDay: getStudyDay(time),
  });
  return nextSchedule.state === 'learning'
    ? {unit: 'minute', count: RELEARNING_DELAY_MINUTES}
    : {unit: 'day', count: getDaysUntilDue(nextSchedule, time)};
}
