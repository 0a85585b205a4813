import {useId} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {type ColorName, useTheme} from '../theme';

const EDGES = {
  bottom: {classes: 'inset-x-0', x2: '0', y2: '1'},
  right: {classes: 'inset-y-0', x2: '1', y2: '0'},
};

interface Props {
  /** The side on which the gradient is opaque. */
  edge: keyof typeof EDGES;
  color?: ColorName;
  /** Sets the absolute position and the size along the gradient. */
  style: StyleProp<ViewStyle>;
}

/** A gradient from transparent to `color`, drawn over the edge that clips scrolling content. */
export function EdgeFade({edge, color = 'background', style}: Props) {
  const {tw, colors} = useTheme();
  const gradientId = useId();
  const {classes, ...endPoint} = EDGES[edge];
  return (
    <View
      aria-hidden
      pointerEvents="none"
      style={[tw`absolute ${classes}`, style]}
    >
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" {...endPoint}>
            <Stop offset={0} stopColor={colors[color]} stopOpacity={0} />
            <Stop offset={1} stopColor={colors[color]} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
