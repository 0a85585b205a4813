import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {BackHandler} from 'react-native';

/** Gives Android's back button to `action` while the screen has focus and `isEnabled` holds. */
export function useBackAction(isEnabled: boolean, action: () => void): void {
  const isActive = useIsFocused() && isEnabled;
  const runAction = useEffectEvent(action);
  useEffect(() => {
    if (!isActive) {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        runAction();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isActive]);
}
