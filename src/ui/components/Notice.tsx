import {View} from 'react-native';

import {type Tone, TONES, useTheme} from '../theme';
import {Icon, type IconComponent} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  icon: IconComponent;
  message: string;
  tone?: Tone;
  action?: {label: string; onPress(): void};
}

/** An inline message about a lasting state, such as being offline. */
export function Notice({icon, message, tone = 'yellow', action}: Props) {
  const {tw} = useTheme();
  const {background, foreground} = TONES[tone];
  return (
    <View
      style={tw`min-h-12 flex-row items-center gap-2.5 rounded-md bg-${background} px-3.5`}
    >
      <Icon icon={icon} size={18} color={foreground} />
      <Text variant="caption" color={foreground} style={tw`flex-1 py-2.5`}>
        {message}
      </Text>
      {action && (
        <Touchable
          accessibilityRole="button"
          style={tw`min-h-12 min-w-12 max-w-28 items-end justify-center`}
          onPress={() => action.onPress()}
        >
          <Text
            variant="captionStrong"
            color={foreground}
            style={tw`underline`}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
