import type {Grade} from '@phrasetrail/corpus';
import {useMutation} from '@tanstack/react-query';
import {useId, useState} from 'react';

import {
  getNextCard,
  getReviewCard,
  getReviewSummary,
  gradeCard,
  type ReviewCard,
  type ReviewSummary,
  undoGrade,
} from '@core/corpus';
import type {Database} from '@core/db';
import {useDatabaseQuery} from '@core/query';
import {getLocalTime, type LocalTime} from '@core/scheduler';
import {useAccount, useSetting} from '@core/services';

interface SessionState {
  /** Increases with each grade and each undo. */
  stepIndex: number;
  /** The ReviewLogs that undo can delete, oldest first. */
  logIds: string[];
  /** The Card whose grade the previous step undid. */
  restoredCardId: string | null;
}

/** A snapshot of the queue, which later writes do not change. */
export interface SessionStep extends SessionState {
  /** Null when the queue is empty. */
  card: ReviewCard | null;
  summary: ReviewSummary;
  startTime: LocalTime;
}

const INITIAL_STATE: SessionState = {
  stepIndex: 0,
  logIds: [],
  restoredCardId: null,
};

async function readStep(
  database: Database,
  state: SessionState,
  dailyNewLimit: number,
): Promise<SessionStep> {
  const startTime = getLocalTime(Date.now());
  const restoredCard = state.restoredCardId
    ? await getReviewCard(database, state.restoredCardId)
    : null;
  return {
    ...state,
    startTime,
    card:
      restoredCard ?? (await getNextCard(database, startTime, dailyNewLimit)),
    summary: await getReviewSummary(database, startTime, dailyNewLimit),
  };
}

async function gradeStep(
  database: Database,
  {card, startTime, stepIndex, logIds}: SessionStep,
  grade: Grade,
): Promise<SessionState> {
  const time = getLocalTime(Date.now());
  const durationMs = time.now - startTime.now;
  const logId =
    card && (await gradeCard(database, {card, grade, durationMs}, time));
  return {
    stepIndex: stepIndex + 1,
    logIds: logId ? [...logIds, logId] : logIds,
    restoredCardId: null,
  };
}

async function undoLastGrade(
  database: Database,
  {stepIndex, logIds}: SessionStep,
): Promise<SessionState> {
  const logId = logIds.at(-1);
  return {
    stepIndex: stepIndex + 1,
    logIds: logIds.slice(0, -1),
    restoredCardId: logId ? await undoGrade(database, logId) : null,
  };
}

export function useReviewSession() {
  const {database} = useAccount();
  const dailyNewLimit = useSetting('dailyNewLimit');
  const sessionId = useId();
  const [state, setState] = useState(INITIAL_STATE);

  const stepQuery = useDatabaseQuery({
    queryKey: ['review', 'session', sessionId, state.stepIndex],
    // No commit refetches a step, so neither a sync nor a lookup replaces the visible Card.
    tables: [],
    keepsPreviousData: true,
    read: () => readStep(database, state, dailyNewLimit),
  });
  const transition = useMutation({
    mutationFn: (write: () => Promise<SessionState>) => write(),
    // Of two transitions from one step, only the first applies.
    onSuccess: nextState =>
      setState(current =>
        nextState.stepIndex > current.stepIndex ? nextState : current,
      ),
  });

  return {
    stepQuery,
    isBusy: transition.isPending || stepQuery.isPlaceholderData,
    submitGrade: (step: SessionStep, grade: Grade) =>
      transition.mutate(() => gradeStep(database, step, grade)),
    submitUndo: (step: SessionStep) =>
      transition.mutate(() => undoLastGrade(database, step)),
  };
}
