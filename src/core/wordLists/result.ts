import {truncateText} from '@phrasetrail/text';

import type {RowOutcome, WordListResult} from './types';

const MAX_EXAMPLE_COUNT = 8;
const MAX_EXAMPLE_LENGTH = 40;

export const OUTCOME_GROUPS = {
  added: ['added'],
  merged: ['existing', 'repeated'],
  skipped: ['alreadyKnown', 'stillLearning', 'noWord', 'tooLong', 'heading'],
} satisfies Record<string, RowOutcome[]>;

export type OutcomeGroup = keyof typeof OUTCOME_GROUPS;

export function recordOutcome(
  result: WordListResult,
  outcome: RowOutcome,
  text: string,
): void {
  const outcomeSummary = (result[outcome] ??= {count: 0, examples: []});
  outcomeSummary.count++;
  if (outcomeSummary.examples.length < MAX_EXAMPLE_COUNT) {
    outcomeSummary.examples.push(truncateText(text, MAX_EXAMPLE_LENGTH));
  }
}

export function countOutcomes(
  result: WordListResult,
  group: OutcomeGroup,
): number {
  return OUTCOME_GROUPS[group].reduce(
    (sum, outcome) => sum + (result[outcome]?.count ?? 0),
    0,
  );
}
