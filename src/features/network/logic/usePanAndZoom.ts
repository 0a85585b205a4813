import {useEffect} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type {Layout} from '@core/network';

import {TRANSITION} from './useAnimatedNumber';

const MIN_ZOOM = 0.5;
const MAX_ZOOM = 2.5;

/** The transform returns to the fitted one when `centerLemma` changes. */
export function usePanAndZoom(
  {width, height, scale}: Layout,
  centerLemma: string,
) {
  const zoom = useSharedValue(scale);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useEffect(() => {
    zoom.set(withTiming(scale, TRANSITION));
    offsetX.set(withTiming(0, TRANSITION));
    offsetY.set(withTiming(0, TRANSITION));
  }, [centerLemma, scale, zoom, offsetX, offsetY]);

  /** Keeps a part of the graph under the middle of the viewport. */
  const setOffset = (x: number, y: number) => {
    'worklet';
    const maxX = (width * zoom.get()) / 2;
    const maxY = (height * zoom.get()) / 2;
    offsetX.set(clamp(x, -maxX, maxX));
    offsetY.set(clamp(y, -maxY, maxY));
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({changeX, changeY}) =>
        setOffset(offsetX.get() + changeX, offsetY.get() + changeY),
      ),
    Gesture.Pinch().onChange(({scaleChange}) => {
      const nextZoom = clamp(zoom.get() * scaleChange, MIN_ZOOM, MAX_ZOOM);
      const ratio = nextZoom / zoom.get();
      zoom.set(nextZoom);
      setOffset(offsetX.get() * ratio, offsetY.get() * ratio);
    }),
  );
  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: offsetX.get()},
      {translateY: offsetY.get()},
      {scale: zoom.get()},
    ],
  }));
  return {gesture, transformStyle};
}
