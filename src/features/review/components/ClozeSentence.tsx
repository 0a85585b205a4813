import {memo, type RefObject} from 'react';
import {useTranslation} from 'react-i18next';
import {type LayoutChangeEvent, View} from 'react-native';

import {Text, type TextVariant} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {ClozeAnswer} from '@core/answers';

import {createCloze, formatCloze, groupIntoRuns} from '../logic/cloze';
import {getSentenceVariant} from '../logic/sentenceVariant';

const MIN_BLANK_LENGTH = 3;
const MAX_BLANK_LENGTH = 9;

/** Invisible filler letters size the blank, so that it follows the phone's text size. */
function Blank({length, variant}: {length: number; variant: TextVariant}) {
  const {tw} = useTheme();
  const fillerLength = Math.min(
    Math.max(length, MIN_BLANK_LENGTH),
    MAX_BLANK_LENGTH,
  );
  return (
    <View testID="cloze-blank" style={tw`px-1.5`}>
      <View
        style={tw`absolute inset-x-0 inset-y-0.5 rounded-[6px] border-b-2 border-text bg-highlight`}
      />
      <Text variant={variant} style={tw`opacity-0`}>
        {'n'.repeat(fillerLength)}
      </Text>
    </View>
  );
}

interface Props {
  answer: ClozeAnswer;
  /** Receives the top edge of the line with the first blank. */
  blankOffsetRef: RefObject<number>;
}

/** Memoized, because each keystroke of the answer renders its parent. */
export const ClozeSentence = memo(function ClozeSentenceView({
  answer,
  blankOffsetRef,
}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('review');
  const segments = createCloze(answer);
  const variant = getSentenceVariant(answer.text);
  const runs = groupIntoRuns(segments);
  const firstBlankRun = runs.find(run => run.some(({isMarked}) => isMarked));

  function storeBlankOffset(event: LayoutChangeEvent): void {
    blankOffsetRef.current = event.nativeEvent.layout.y;
  }

  return (
    <View
      accessible
      testID="cloze-sentence"
      aria-label={formatCloze(segments, t('front.blank'))}
    >
      <View aria-hidden style={tw`flex-row flex-wrap`}>
        {runs.map((run, runIndex) => (
          <View
            key={runIndex}
            style={tw`max-w-full flex-row`}
            onLayout={run === firstBlankRun ? storeBlankOffset : undefined}
          >
            {run.map(({text, charStart, isMarked}) =>
              isMarked ? (
                <Blank key={charStart} length={text.length} variant={variant} />
              ) : (
                <Text key={charStart} variant={variant} style={tw`shrink`}>
                  {text}
                </Text>
              ),
            )}
          </View>
        ))}
      </View>
    </View>
  );
});
