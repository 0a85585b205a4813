import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {useTheme} from '../theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button that dims while it is pressed or disabled. */
export function Touchable({style, ...props}: TouchableProps) {
  const {tw} = useTheme();
  return (
    <Pressable
      role="button"
      style={({pressed}) => [
        style,
        pressed && tw`opacity-70`,
        props.disabled && !props['aria-busy'] && tw`opacity-40`,
      ]}
      {...props}
    />
  );
}
