import Undo2 from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';

import {QueryFallback, RoundButton, Screen, StackHeader} from '@ui/components';

import {Flashcard} from '../components/Flashcard';
import {SessionFinished} from '../components/SessionFinished';
import {SessionProgress} from '../components/SessionProgress';
import {useReviewSession} from '../logic/useReviewSession';

export function ReviewSessionScreen() {
  const {t} = useTranslation('review');
  const {stepQuery, isBusy, submitGrade, submitUndo} = useReviewSession();
  const step = stepQuery.data;

  if (!step) {
    return (
      <Screen testID="review-session-screen">
        <StackHeader backAction="close" />
        <QueryFallback query={stepQuery} />
      </Screen>
    );
  }
  const canUndo = step.logIds.length > 0;
  return (
    <Screen testID="review-session-screen">
      <StackHeader backAction="close">
        <SessionProgress summary={step.summary} />
        <RoundButton
          testID="undo-grade-button"
          icon={Undo2}
          label={t('session.undo')}
          aria-busy={canUndo && isBusy}
          disabled={!canUndo || isBusy}
          onPress={() => submitUndo(step)}
        />
      </StackHeader>
      {step.card ? (
        <Flashcard
          key={step.stepIndex}
          card={step.card}
          time={step.startTime}
          isInitiallyRevealed={step.card.id === step.restoredCardId}
          isBusy={isBusy}
          onGrade={grade => submitGrade(step, grade)}
        />
      ) : (
        <SessionFinished summary={step.summary} />
      )}
    </Screen>
  );
}
