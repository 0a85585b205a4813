import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';

import {useTheme} from '@ui/theme';

const SIZE = 96;
const STROKE_WIDTH = 11;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = {
  cx: CENTER,
  cy: CENTER,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};

/** A decorative ring around `children`. `progress` is from 0 to 1. */
export function ProgressRing({
  progress,
  children,
}: PropsWithChildren<{progress: number}>) {
  const {tw, colors} = useTheme();
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE}>
        <Circle {...CIRCLE} stroke={colors.divider} />
        {progress > 0 && (
          <Circle
            {...CIRCLE}
            stroke={colors.primary}
            strokeLinecap="round"
            strokeDasharray={[progress * CIRCUMFERENCE, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <View style={tw`absolute inset-0 items-center justify-center`}>
        {children}
      </View>
    </View>
  );
}
