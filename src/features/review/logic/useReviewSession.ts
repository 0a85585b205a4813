import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useEffect, useId, useReducer} from 'react';

import type {ReviewScope} from '@core/corpus';
import {useDatabaseQuery} from '@core/query';
import {useAccount, useSetting} from '@core/services';

import {
  applyAction,
  type CardAction,
  INITIAL_STATE,
  readStep,
  reloadCard,
  type SessionState,
  type SessionStep,
  undoLastAction,
} from './sessionSteps';

/** Of two transitions from one step, only the first applies. */
function selectLaterState(current: SessionState, next: SessionState) {
  return next.stepIndex > current.stepIndex ? next : current;
}

export function useReviewSession(scope?: ReviewScope) {
  const {database} = useAccount();
  const navigation = useNavigation();
  const dailyNewLimit = useSetting('dailyNewLimit');
  const sessionId = useId();
  const [state, advanceState] = useReducer(selectLaterState, INITIAL_STATE);

  const stepQuery = useDatabaseQuery({
    queryKey: ['review', 'session', sessionId, state.stepIndex],
    // No commit refetches a step, so neither a sync nor a lookup replaces the visible Card.
    tables: [],
    keepsPreviousData: true,
    read: () => readStep(database, state, dailyNewLimit, scope),
  });
  const {mutate: runTransition, isPending} = useMutation({
    mutationFn: (transition: () => Promise<SessionState>) => transition(),
    onSuccess: nextState => advanceState(nextState),
  });

  // A screen above the session can edit, merge or delete the visible Card.
  const visibleStep = stepQuery.data;
  useEffect(() => {
    if (visibleStep) {
      return navigation.addListener('focus', () =>
        runTransition(async () => reloadCard(visibleStep)),
      );
    }
  }, [navigation, runTransition, visibleStep]);

  return {
    stepQuery,
    isBusy: isPending || stepQuery.isPlaceholderData,
    submitAction: (
      step: SessionStep,
      action: CardAction,
      onSuccess?: () => void,
    ) => runTransition(() => applyAction(database, step, action), {onSuccess}),
    submitUndo: (step: SessionStep) =>
      runTransition(() => undoLastAction(step)),
  };
}
