import {MIN_LINK_SCORE} from '@phrasetrail/corpus';
import Animated, {interpolate, useAnimatedProps} from 'react-native-reanimated';
import {Path} from 'react-native-svg';

import {useTheme} from '@ui/theme';
import type {Neighbor, NodeFrame} from '@core/network';

import {useAnimatedNumber} from '../logic/useAnimatedNumber';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const STROKE_WIDTH_RANGE = [1.5, 6];

export function GraphEdge({
  neighbor,
  frame,
}: {
  neighbor: Neighbor;
  frame: NodeFrame;
}) {
  const {colors} = useTheme();
  // It ends in the node's inner half, so that it passes between the nearer nodes.
  const x = useAnimatedNumber(frame.x - (Math.sign(frame.x) * frame.width) / 4);
  const y = useAnimatedNumber(frame.y);
  const animatedProps = useAnimatedProps(() => ({
    d: `M0 0L${x.get()} ${y.get()}`,
  }));
  return (
    <AnimatedPath
      animatedProps={animatedProps}
      stroke={neighbor.isOpposite ? colors['coral-text'] : colors.primary}
      strokeOpacity={0.5}
      strokeDasharray={neighbor.isOpposite ? '6 5' : undefined}
      strokeWidth={interpolate(
        neighbor.score,
        [MIN_LINK_SCORE, 1],
        STROKE_WIDTH_RANGE,
      )}
    />
  );
}
