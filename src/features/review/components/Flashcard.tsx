import type {Grade} from '@phrasetrail/corpus';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {useStopPronunciationOnBlur} from '@features/lookup';
import {Button, Card, ScreenFooter, useIsKeyboardOpen} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {ReviewCard} from '@core/corpus';
import type {LocalTime} from '@core/scheduler';

import {CardBack} from './CardBack';
import {CardFront} from './CardFront';
import {DoubleTapGuard} from './DoubleTapGuard';
import {GradeButtons} from './GradeButtons';

interface Props {
  card: ReviewCard;
  time: LocalTime;
  isInitiallyRevealed: boolean;
  opensKeyboard: boolean;
  isBusy: boolean;
  onReveal(isAnswerTyped: boolean): void;
  onGrade(grade: Grade): void;
}

/** One presentation of a Card: its front, and then its back with the grades. */
export function Flashcard({
  card,
  isInitiallyRevealed,
  opensKeyboard,
  onReveal,
  ...gradeProps
}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('review');
  const isKeyboardOpen = useIsKeyboardOpen();
  const [isRevealed, setIsRevealed] = useState(isInitiallyRevealed);
  const [inputText, setInputText] = useState('');
  const typedText = inputText.trim();

  useStopPronunciationOnBlur();

  function revealBack(): void {
    Keyboard.dismiss();
    setIsRevealed(true);
    onReveal(typedText !== '');
  }

  return (
    <>
      <Card style={tw`mx-4 mb-3 mt-1 flex-1`} contentStyle={tw`p-0`}>
        {isRevealed ? (
          <CardBack card={card} typedText={typedText} />
        ) : (
          <CardFront
            card={card}
            input={{
              value: inputText,
              autoFocus: opensKeyboard,
              isKeyboardOpen,
              onChangeText: setInputText,
              onSubmit: revealBack,
            }}
          />
        )}
      </Card>
      <ScreenFooter>
        <DoubleTapGuard key={isRevealed ? 'back' : 'front'}>
          {isRevealed && (
            <GradeButtons schedule={card.schedule} {...gradeProps} />
          )}
          {!isRevealed && !isKeyboardOpen && (
            <Button
              testID="show-answer-button"
              label={t(typedText ? 'front.checkAnswer' : 'front.showAnswer')}
              icon={typedText ? Check : Eye}
              style={tw`min-h-16`}
              onPress={revealBack}
            />
          )}
        </DoubleTapGuard>
      </ScreenFooter>
    </>
  );
}
