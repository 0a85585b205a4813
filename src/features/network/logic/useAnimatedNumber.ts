import {useEffect} from 'react';
import {Easing, useSharedValue, withTiming} from 'react-native-reanimated';

export const TRANSITION = {duration: 360, easing: Easing.out(Easing.cubic)};

/** Starts at 0 and follows `target`. Reanimated skips the animation under reduced motion. */
export function useAnimatedNumber(target: number) {
  const value = useSharedValue(0);
  useEffect(() => value.set(withTiming(target, TRANSITION)), [value, target]);
  return value;
}
