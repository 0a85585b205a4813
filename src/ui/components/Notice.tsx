import {View} from 'react-native';

import {type Tone, TONES, useTheme} from '../theme';
import {Icon, type IconComponent} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useScaledWindowSize} from './useScaledWindowSize';

/** In a narrower window, at font scale 1, the action stands below the message. */
const MIN_WIDTH_FOR_INLINE_ACTION = 300;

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
  const isInline = useScaledWindowSize().width >= MIN_WIDTH_FOR_INLINE_ACTION;
  return (
    <View
      style={tw.style(
        `rounded-md bg-${background} px-3.5`,
        isInline && 'flex-row items-center gap-2.5',
      )}
    >
      <View
        style={tw.style(
          'min-h-12 flex-row items-center gap-2.5',
          isInline && 'flex-1',
        )}
      >
        <Icon icon={icon} size={18} color={foreground} />
        <Text variant="caption" color={foreground} style={tw`flex-1 py-2.5`}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable
          accessibilityRole="button"
          style={tw.style(
            'min-h-12 min-w-12 items-end justify-center',
            isInline ? 'max-w-28' : '-mt-4 self-end',
          )}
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
