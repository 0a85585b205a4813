import type {Grade} from '@phrasetrail/corpus';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text, Touchable} from '@ui/components';
import {TONES, useTheme} from '@ui/theme';
import {
  GRADES,
  type LocalTime,
  previewInterval,
  type Schedule,
} from '@core/scheduler';
import {useServices} from '@core/services';

import {formatInterval} from '../logic/labels';

const BUTTONS = [
  {name: 'again', tone: 'coral', hapticEffect: 'warning'},
  {name: 'hard', tone: 'yellow', hapticEffect: 'impact'},
  {name: 'good', tone: 'primary', hapticEffect: 'impact'},
  {name: 'easy', tone: 'accent', hapticEffect: 'success'},
] as const;
/** Four labels must fit side by side at 320 pt. */
const MAX_FONT_SCALE = 1.15;

interface Props {
  schedule: Schedule;
  time: LocalTime;
  isBusy: boolean;
  onGrade(grade: Grade): void;
}

export function GradeButtons({schedule, time, isBusy, onGrade}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('review');
  const {haptics} = useServices().platform;
  return (
    <View style={tw`flex-row gap-2`}>
      {BUTTONS.map(({name, tone, hapticEffect}) => {
        const {background, foreground} = TONES[tone];
        const textProps = {
          color: foreground,
          maxFontSizeMultiplier: MAX_FONT_SCALE,
          style: tw`text-center`,
        };
        return (
          <Touchable
            key={name}
            role="button"
            testID={`grade-${name}`}
            aria-busy={isBusy}
            disabled={isBusy}
            style={tw`min-h-16 flex-1 justify-center rounded-md border-2 border-outline bg-${background} py-1`}
            onPress={() => {
              haptics.trigger(hapticEffect);
              onGrade(GRADES[name]);
            }}
          >
            <Text variant="subheading" {...textProps}>
              {t(`grade.${name}`)}
            </Text>
            <Text variant="caption" {...textProps}>
              {formatInterval(t, previewInterval(schedule, GRADES[name], time))}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
