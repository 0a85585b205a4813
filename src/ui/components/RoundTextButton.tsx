import {View} from 'react-native';

import {type Tone, TONES, useTheme} from '../theme';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  /** At most five characters. */
  text: string;
  /** Read by screen readers. */
  label: string;
  tone?: Tone;
}

export function RoundTextButton({
  text,
  label,
  tone = 'neutral',
  ...props
}: Props) {
  const {tw} = useTheme();
  const {background, foreground} = TONES[tone];
  return (
    <Touchable aria-label={label} style={tw`size-12 p-0.5`} {...props}>
      <View
        style={tw`flex-1 items-center justify-center rounded-full bg-${background}`}
      >
        <Text
          variant="captionStrong"
          color={foreground}
          maxFontSizeMultiplier={1}
        >
          {text}
        </Text>
      </View>
    </Touchable>
  );
}
