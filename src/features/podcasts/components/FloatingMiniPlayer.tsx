import {MiniPlayer} from '@features/player';
import {FloatingBar, useBottomPadding} from '@ui/components';
import {useTheme} from '@ui/theme';

const MINI_PLAYER_HEIGHT = 80;

/** Returns the content style that keeps a list's last row clear of the mini player. */
export function useListContentStyle() {
  const {tw} = useTheme();
  const paddingBottom = useBottomPadding() + MINI_PLAYER_HEIGHT;
  return tw.style('px-4 pt-2', {paddingBottom});
}

export function FloatingMiniPlayer() {
  return (
    <FloatingBar>
      <MiniPlayer />
    </FloatingBar>
  );
}
