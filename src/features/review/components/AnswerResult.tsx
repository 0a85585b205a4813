import type {Span} from '@phrasetrail/corpus';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {Icon, Text, useAnnouncement} from '@ui/components';
import {TONES, useTheme} from '@ui/theme';
import {checkClozeAnswer, type ClozeAnswer} from '@core/answers';
import {splitIntoSegments} from '@core/corpus';

import {listBlanks} from '../logic/cloze';

const VERDICTS = {
  correct: {icon: CircleCheck, tone: TONES.accent},
  inflection: {icon: CircleAlert, tone: TONES.neutral},
  spelling: {icon: CircleAlert, tone: TONES.neutral},
  incorrect: {icon: CircleX, tone: TONES.coral},
};
const MARKS = {
  typed: {color: 'coral-text', classes: 'line-through'},
  expected: {color: 'primary', classes: 'underline'},
} as const;
/** At font scale 1. It aligns the two answers letter by letter. */
const LABEL_WIDTH = 64;
/** In a narrower window, at font scale 1, each label stands above its answer. */
const MIN_WIDTH_FOR_INLINE_LABEL = 300;

interface LineProps {
  kind: keyof typeof MARKS;
  text: string;
  spans: Span[];
}

function AnswerLine({kind, text, spans}: LineProps) {
  const {tw} = useTheme();
  const {t} = useTranslation('review');
  const {width, fontScale} = useWindowDimensions();
  const {color, classes} = MARKS[kind];
  return (
    <View
      accessible
      style={
        width / fontScale >= MIN_WIDTH_FOR_INLINE_LABEL &&
        tw`flex-row items-baseline gap-x-2`
      }
    >
      <Text
        variant="caption"
        color="text-secondary"
        style={{minWidth: LABEL_WIDTH * fontScale}}
      >
        {t(`answer.${kind}`)}
      </Text>
      <Text variant="study" style={tw`shrink`}>
        {splitIntoSegments(text, spans).map(segment =>
          segment.isMarked ? (
            <Text
              key={segment.charStart}
              testID={`${kind}-difference`}
              variant="studyStrong"
              color={color}
              style={tw`${classes}`}
            >
              {segment.text}
            </Text>
          ) : (
            segment.text
          ),
        )}
      </Text>
    </View>
  );
}

export function AnswerResult({
  answer,
  typedText,
}: {
  answer: ClozeAnswer;
  typedText: string;
}) {
  const {tw} = useTheme();
  const {t} = useTranslation('review');
  const result = checkClozeAnswer(answer, typedText, listBlanks(answer));
  const {icon, tone} = VERDICTS[result.verdict];
  const title = t(`answer.${result.verdict}`);
  useAnnouncement(title);
  return (
    <View
      testID="answer-result"
      style={tw`rounded-md bg-${tone.background} px-3.5 py-2.5`}
    >
      <View style={tw`flex-row items-center gap-2`}>
        <Icon icon={icon} size={18} color={tone.foreground} />
        <Text variant="label" color={tone.foreground} style={tw`flex-1`}>
          {title}
        </Text>
      </View>
      {result.verdict !== 'correct' && (
        <View style={tw`mt-1`}>
          <AnswerLine kind="typed" text={typedText} spans={result.extraSpans} />
          <AnswerLine
            kind="expected"
            text={result.expectedText}
            spans={result.missedSpans}
          />
        </View>
      )}
    </View>
  );
}
