import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {useTheme} from '../theme';
import {ListRow, type ListRowProps} from './ListRow';

const THUMB_OFFSET = 20;

interface Props extends Pick<
  ListRowProps,
  'label' | 'description' | 'icon' | 'tone'
> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A list row that toggles when any part of it is pressed. */
export function SwitchRow({isOn, onChange, ...props}: Props) {
  const {tw} = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: withTiming(isOn ? THUMB_OFFSET : 0, {duration: 150})},
    ],
  }));
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      accessory={
        <View
          style={tw`w-13 rounded-full p-1 ${isOn ? 'bg-primary' : 'bg-divider'}`}
        >
          <Animated.View
            style={[
              tw`size-6 rounded-full ${isOn ? 'bg-on-primary' : 'bg-text-muted'}`,
              thumbStyle,
            ]}
          />
        </View>
      }
    />
  );
}
