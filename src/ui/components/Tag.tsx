import {View} from 'react-native';

import {type Tone, TONES, useTheme} from '../theme';
import {Icon, type IconComponent} from './Icon';
import {Text} from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

/** A short, static label such as a count or a status. */
export function Tag({label, tone = 'neutral', icon}: Props) {
  const {tw} = useTheme();
  const {background, foreground} = TONES[tone];
  return (
    <View
      style={tw`max-w-full flex-row items-center gap-1 rounded-sm bg-${background} px-2 py-1`}
    >
      {icon && <Icon icon={icon} size={13} color={foreground} />}
      <Text variant="tag" color={foreground} style={tw`shrink`}>
        {label}
      </Text>
    </View>
  );
}
