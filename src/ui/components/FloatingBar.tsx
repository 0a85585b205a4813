import {View, type ViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useTheme} from '../theme';
import {EdgeFade} from './EdgeFade';

const MIN_BOTTOM_MARGIN = 12;

/** Holds controls over the bottom of a screen, whose content fades out behind them. */
export function FloatingBar({
  children,
  onLayout,
}: Pick<ViewProps, 'children' | 'onLayout'>) {
  const {tw} = useTheme();
  const {bottom, left, right} = useSafeAreaInsets();
  const bottomMargin = Math.max(bottom, MIN_BOTTOM_MARGIN);
  return (
    <View
      pointerEvents="box-none"
      style={[
        tw`absolute bottom-0 items-center px-4`,
        {left, right, paddingBottom: bottomMargin},
      ]}
      onLayout={onLayout}
    >
      <EdgeFade edge="bottom" style={[tw`-top-3`, {bottom: bottomMargin}]} />
      <View
        style={[
          tw`absolute inset-x-0 bottom-0 bg-background`,
          {height: bottomMargin},
        ]}
      />
      {children}
    </View>
  );
}
