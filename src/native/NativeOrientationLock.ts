import {type ParamListBase, useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import {useLayoutEffect} from 'react';

import type {OrientationLockProps} from '@core/platform';

/** react-native-screens applies a screen's orientation only while that screen is on top. */
export function NativeOrientationLock({orientation}: OrientationLockProps) {
  const navigation = useNavigation<NativeStackNavigationProp<ParamListBase>>();
  useLayoutEffect(() => {
    navigation.setOptions({
      orientation: orientation === 'portrait' ? 'portrait_up' : 'landscape',
    });
    return () => navigation.setOptions({orientation: 'default'});
  }, [navigation, orientation]);
  return null;
}
