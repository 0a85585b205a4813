import {View} from 'react-native';

import {type ColorName, type Tone, TONES, useTheme} from '../theme';
import {Icon, type IconComponent} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  tone?: Tone;
  iconColor?: ColorName;
  isFilled?: boolean;
}

export function RoundButton({
  icon,
  label,
  tone = 'plain',
  iconColor = TONES[tone].foreground,
  isFilled,
  style,
  ...props
}: Props) {
  const {tw} = useTheme();
  return (
    <Touchable aria-label={label} style={[tw`size-12 p-0.5`, style]} {...props}>
      <View
        style={tw`flex-1 items-center justify-center rounded-full bg-${TONES[tone].background}`}
      >
        <Icon icon={icon} size={22} color={iconColor} isFilled={isFilled} />
      </View>
    </Touchable>
  );
}
