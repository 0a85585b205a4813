/** The exams whose vocabulary a learner may have mastered, the easiest first. */
export const LEVELS = [
  'gaokao',
  'cet4',
  'cet6',
  'kaoyan',
  'ielts',
  'gre',
] as const;
export type Level = (typeof LEVELS)[number];

export const DEFAULT_LEVEL: Level = 'cet4';

export const MAX_USEFULNESS = 100;
