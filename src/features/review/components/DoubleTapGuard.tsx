import {type PropsWithChildren, useEffect, useState} from 'react';
import {View} from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 350;

/** Keeps the second tap of a double tap from reaching controls that the first tap mounted. */
export function DoubleTapGuard({children}: PropsWithChildren) {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View
      testID="double-tap-guard"
      pointerEvents={isBlocking ? 'none' : 'auto'}
    >
      {children}
    </View>
  );
}
