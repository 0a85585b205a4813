import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text, type TextVariant} from '@ui/components';
import {useTheme} from '@ui/theme';

import {
  type ClozeAnswer,
  createCloze,
  formatCloze,
  groupIntoRuns,
} from '../logic/cloze';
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

export function ClozeSentence({answer}: {answer: ClozeAnswer}) {
  const {tw} = useTheme();
  const {t} = useTranslation('review');
  const segments = createCloze(answer);
  const variant = getSentenceVariant(answer.text);
  return (
    <View
      accessible
      testID="cloze-sentence"
      aria-label={formatCloze(segments, t('front.blank'))}
    >
      <View aria-hidden style={tw`flex-row flex-wrap`}>
        {groupIntoRuns(segments).map((run, runIndex) => (
          <View key={runIndex} style={tw`max-w-full flex-row`}>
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
}
