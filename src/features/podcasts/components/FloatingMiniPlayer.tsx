import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {MiniPlayer} from '@features/player';
import {useBottomPadding} from '@ui/components';
import {useTheme} from '@ui/theme';

const MINI_PLAYER_HEIGHT = 80;

/** Returns the content style that keeps a list's last row clear of the mini player. */
export function useListContentStyle() {
  const {tw} = useTheme();
  const paddingBottom = useBottomPadding() + MINI_PLAYER_HEIGHT;
  return tw.style('px-4 pt-2', {paddingBottom});
}

export function FloatingMiniPlayer() {
  const {tw} = useTheme();
  const {bottom, left, right} = useSafeAreaInsets();
  return (
    <View
      pointerEvents="box-none"
      style={[tw`absolute items-center px-4`, {bottom, left, right}]}
    >
      <MiniPlayer />
    </View>
  );
}
