import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useStore} from 'zustand';

import {Icon, Touchable} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {MediaPlayer} from '@core/audio';

/** Every seek buffers briefly, which must not flash the spinner. */
const SPINNER_DELAY_MS = 400;

function useIsStalled(player: MediaPlayer): boolean {
  const isBuffering = useStore(
    player.statusStore,
    status => status.isPlaying && status.isBuffering,
  );
  const [isStalled, setIsStalled] = useState(false);
  useEffect(() => {
    if (isBuffering) {
      const timer = setTimeout(() => setIsStalled(true), SPINNER_DELAY_MS);
      return () => {
        clearTimeout(timer);
        setIsStalled(false);
      };
    }
  }, [isBuffering]);
  return isStalled;
}

interface Props {
  player: MediaPlayer;
  size: 'small' | 'large';
  disabled?: boolean;
}

export function PlayButton({player, size, disabled}: Props) {
  const {tw, colors} = useTheme();
  const {t} = useTranslation('playback');
  const isPlaying = useStore(player.statusStore, status => status.isPlaying);
  const isStalled = useIsStalled(player);
  return (
    <Touchable
      accessibilityRole="button"
      aria-label={t(isPlaying ? 'pause' : 'play')}
      aria-busy={isStalled}
      disabled={disabled}
      style={tw`items-center justify-center rounded-full bg-primary ${size === 'large' ? 'size-15' : 'size-12'}`}
      onPress={isPlaying ? player.pause : player.play}
    >
      {isStalled ? (
        <ActivityIndicator aria-hidden color={colors['on-primary']} />
      ) : (
        <Icon isFilled icon={isPlaying ? Pause : Play} color="on-primary" />
      )}
    </Touchable>
  );
}
