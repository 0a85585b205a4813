import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {BackHandler, useWindowDimensions} from 'react-native';

import type {Orientation} from '@core/platform';

/** Follows the phone's rotation until the learner presses the button, which locks the orientation. */
export function useFullScreen(isAvailable: boolean) {
  const {width, height} = useWindowDimensions();
  const [lockedOrientation, setLockedOrientation] =
    useState<Orientation | null>(null);
  const isLandscape = lockedOrientation
    ? lockedOrientation === 'landscape'
    : width > height;
  const isFullScreen = isAvailable && isLandscape;

  useFocusEffect(
    useCallback(() => {
      if (isFullScreen) {
        const subscription = BackHandler.addEventListener(
          'hardwareBackPress',
          () => {
            setLockedOrientation('portrait');
            return true;
          },
        );
        return () => subscription.remove();
      }
    }, [isFullScreen]),
  );

  return {
    isFullScreen,
    lockedOrientation,
    toggleFullScreen: () =>
      setLockedOrientation(isFullScreen ? 'portrait' : 'landscape'),
  };
}
