import {View} from 'react-native';

import {type Tone, TONES, useTheme} from '../theme';
import {Icon, type IconComponent} from './Icon';

const SIZES = {
  small: {classes: 'size-8 rounded-tile', iconSize: 18},
  medium: {classes: 'size-11 rounded-tile', iconSize: 22},
  large: {classes: 'size-20 rounded-lg', iconSize: 36},
};

interface Props {
  icon: IconComponent;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

export function IconBadge({icon, tone = 'neutral', size = 'small'}: Props) {
  const {tw} = useTheme();
  const {background, foreground} = TONES[tone];
  const {classes, iconSize} = SIZES[size];
  return (
    <View style={tw`items-center justify-center bg-${background} ${classes}`}>
      <Icon icon={icon} size={iconSize} color={foreground} />
    </View>
  );
}
