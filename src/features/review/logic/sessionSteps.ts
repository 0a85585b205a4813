import type {Grade} from '@phrasetrail/corpus';

import {
  getNextCard,
  getReviewCard,
  getReviewSummary,
  gradeCard,
  markKnown,
  type ReviewCard,
  type ReviewScope,
  type ReviewSummary,
  setCardSuspended,
  undoGrade,
  unmarkKnown,
} from '@core/corpus';
import type {Database} from '@core/db';
import {getLocalTime, type LocalTime} from '@core/scheduler';

/** What ends the presentation of a Card. */
export type CardAction =
  {kind: 'grade'; grade: Grade} | {kind: 'suspend'} | {kind: 'markKnown'};

interface HistoryEntry {
  kind: CardAction['kind'];
  phraseId: string;
  revertWrite(): Promise<unknown>;
}

export interface SessionState {
  /** Increases with each read of the queue. */
  stepIndex: number;
  /** Increases with each action and each undo. */
  presentationIndex: number;
  /** The actions that undo can revert, oldest first. */
  history: HistoryEntry[];
  /** The Card to show instead of the first of the queue. */
  pinnedCard: {phraseId: string; isRevealed: boolean} | null;
}

/** A snapshot of the queue, which later writes do not change. */
export interface SessionStep extends SessionState {
  /** Null when the queue is empty. */
  card: ReviewCard | null;
  isInitiallyRevealed: boolean;
  summary: ReviewSummary;
  startTime: LocalTime;
}

export const INITIAL_STATE: SessionState = {
  stepIndex: 0,
  presentationIndex: 0,
  history: [],
  pinnedCard: null,
};

export async function readStep(
  database: Database,
  state: SessionState,
  dailyNewLimit: number,
  scope?: ReviewScope,
): Promise<SessionStep> {
  const startTime = getLocalTime(Date.now());
  const {pinnedCard} = state;
  const card =
    pinnedCard && (await getReviewCard(database, pinnedCard.phraseId));
  return {
    ...state,
    startTime,
    card:
      card ?? (await getNextCard(database, startTime, dailyNewLimit, scope)),
    isInitiallyRevealed: Boolean(card && pinnedCard?.isRevealed),
    summary: await getReviewSummary(database, startTime, dailyNewLimit, scope),
  };
}

/** Resolves with the function that reverts the write, or with null if nothing was written. */
async function writeAction(
  database: Database,
  card: ReviewCard,
  action: CardAction,
  startTime: LocalTime,
): Promise<HistoryEntry['revertWrite'] | null> {
  const time = getLocalTime(Date.now());
  switch (action.kind) {
    case 'grade': {
      const durationMs = time.now - startTime.now;
      const answer = {card, grade: action.grade, durationMs};
      const logId = await gradeCard(database, answer, time);
      return logId ? () => undoGrade(database, logId) : null;
    }
    case 'suspend':
      await setCardSuspended(database, card.phraseId, true);
      return () => setCardSuspended(database, card.phraseId, false);
    case 'markKnown':
      await markKnown(database, card.phrase, time.now);
      return () => unmarkKnown(database, card.phrase.lemma, Date.now());
  }
}

export async function applyAction(
  database: Database,
  {card, startTime, stepIndex, presentationIndex, history}: SessionStep,
  action: CardAction,
): Promise<SessionState> {
  const revertWrite =
    card && (await writeAction(database, card, action, startTime));
  return {
    stepIndex: stepIndex + 1,
    presentationIndex: presentationIndex + 1,
    history:
      card && revertWrite
        ? [
            ...history,
            {kind: action.kind, phraseId: card.phraseId, revertWrite},
          ]
        : history,
    pinnedCard: null,
  };
}

export async function undoLastAction({
  stepIndex,
  presentationIndex,
  history,
}: SessionStep): Promise<SessionState> {
  const entry = history.at(-1);
  await entry?.revertWrite();
  return {
    stepIndex: stepIndex + 1,
    presentationIndex: presentationIndex + 1,
    history: history.slice(0, -1),
    pinnedCard: entry
      ? {phraseId: entry.phraseId, isRevealed: entry.kind === 'grade'}
      : null,
  };
}

/** Returns the state that reads the visible Card again, within the same presentation. */
export function reloadCard({
  card,
  stepIndex,
  presentationIndex,
  history,
}: SessionStep): SessionState {
  return {
    stepIndex: stepIndex + 1,
    presentationIndex,
    history,
    pinnedCard: card && {phraseId: card.phraseId, isRevealed: false},
  };
}
