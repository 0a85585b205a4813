import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {View, type ViewProps} from 'react-native';
import {create} from 'zustand';

export const useAnchorHeight = create(() => 0);

/** Wraps the controls at the bottom of a screen's safe area. Snackbars appear above them. */
export function SnackbarAnchor(props: Omit<ViewProps, 'onLayout'>) {
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    useAnchorHeight.setState(height);
    return () => useAnchorHeight.setState(0);
  }, [height, isFocused]);

  return (
    <View
      pointerEvents="box-none"
      {...props}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
    />
  );
}
