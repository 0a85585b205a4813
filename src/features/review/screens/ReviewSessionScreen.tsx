import Undo2 from 'lucide-react-native/icons/undo-2';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {QueryFallback, RoundButton, Screen, StackHeader} from '@ui/components';
import type {ScreenProps} from '@core/navigation';
import {useServices} from '@core/services';

import {CardMenu} from '../components/CardMenu';
import {Flashcard} from '../components/Flashcard';
import {SessionFinished} from '../components/SessionFinished';
import {SessionProgress} from '../components/SessionProgress';
import {useReviewSession} from '../logic/useReviewSession';

export function ReviewSessionScreen({route}: ScreenProps<'ReviewSession'>) {
  const {t} = useTranslation('review');
  const scope = route.params?.scope;
  const {stepQuery, isBusy, submitAction, submitUndo} = useReviewSession(scope);
  const [wasAnswerTyped, setWasAnswerTyped] = useState(false);
  const {playback} = useServices();
  const step = stepQuery.data;

  // This screen covers the mini player, whose episode could not be paused from here.
  useEffect(() => playback.pause(), [playback]);

  if (!step) {
    return (
      <Screen testID="review-session-screen">
        <StackHeader backAction="close" />
        <QueryFallback query={stepQuery} />
      </Screen>
    );
  }
  const {card} = step;
  const lastAction = step.history.at(-1);
  return (
    <Screen testID="review-session-screen">
      <StackHeader backAction="close">
        <SessionProgress summary={step.summary} />
        <RoundButton
          testID="undo-button"
          icon={Undo2}
          label={t(`session.undo.${lastAction?.kind ?? 'grade'}`)}
          aria-busy={Boolean(lastAction) && isBusy}
          disabled={!lastAction || isBusy}
          onPress={() => submitUndo(step)}
        />
        {card && (
          <CardMenu
            phrase={card.phrase}
            isBusy={isBusy}
            onAction={(action, onSuccess) =>
              submitAction(step, action, onSuccess)
            }
          />
        )}
      </StackHeader>
      {card ? (
        <Flashcard
          key={`${step.presentationIndex}:${card.phraseId}`}
          card={card}
          time={step.startTime}
          isInitiallyRevealed={step.isInitiallyRevealed}
          opensKeyboard={wasAnswerTyped}
          isBusy={isBusy}
          onReveal={setWasAnswerTyped}
          onGrade={grade => submitAction(step, {kind: 'grade', grade})}
        />
      ) : (
        <SessionFinished summary={step.summary} scope={scope} />
      )}
    </Screen>
  );
}
