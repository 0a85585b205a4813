import type {Grade} from '@phrasetrail/corpus';
import Eye from 'lucide-react-native/icons/eye';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useStopPronunciationOnBlur} from '@features/lookup';
import {Button, Card, ScreenFooter} from '@ui/components';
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
  isBusy: boolean;
  onGrade(grade: Grade): void;
}

/** One presentation of a Card: its front, and then its back with the grades. */
export function Flashcard({card, isInitiallyRevealed, ...gradeProps}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('review');
  const [isRevealed, setIsRevealed] = useState(isInitiallyRevealed);

  useStopPronunciationOnBlur();

  return (
    <>
      <Card style={tw`mx-4 mb-2 mt-2 flex-1`} contentStyle={tw`p-0`}>
        {isRevealed ? <CardBack card={card} /> : <CardFront card={card} />}
      </Card>
      <ScreenFooter>
        <DoubleTapGuard key={isRevealed ? 'back' : 'front'}>
          {isRevealed ? (
            <GradeButtons schedule={card.schedule} {...gradeProps} />
          ) : (
            <Button
              testID="show-answer-button"
              label={t('front.showAnswer')}
              icon={Eye}
              style={tw`min-h-16`}
              onPress={() => setIsRevealed(true)}
            />
          )}
        </DoubleTapGuard>
      </ScreenFooter>
    </>
  );
}
