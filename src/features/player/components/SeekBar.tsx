import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';

import {Slider, Text} from '@ui/components';
import {useTheme} from '@ui/theme';
import {formatTimestamp, type MediaPlayer} from '@core/audio';

/** The bar renders once for each step, and not for each progress event. */
const POSITION_STEP_MS = 250;

export function SeekBar({player}: {player: MediaPlayer}) {
  const {tw} = useTheme();
  const {t} = useTranslation('player');
  const positionMs = useStore(
    player.statusStore,
    status => status.positionMs - (status.positionMs % POSITION_STEP_MS),
  );
  const durationMs = useStore(
    player.statusStore,
    status => status.durationMs ?? 0,
  );
  const pointAMs = useStore(player.listeningStore, state => state.pointAMs);
  const pointBMs = useStore(player.listeningStore, state => state.pointBMs);
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const getShare = (timeMs: number) => (durationMs ? timeMs / durationMs : 0);
  const time = formatTimestamp(
    draggedValue === null ? positionMs : draggedValue * durationMs,
  );
  const textProps = {
    variant: 'caption',
    color: 'text-secondary',
    maxFontSizeMultiplier: 1.3,
    style: tw`min-w-9 text-center tabular-nums`,
  } as const;

  return (
    <View style={tw`-my-1.5 flex-row items-center gap-3.5`}>
      <Text {...textProps} testID="player-time">
        {time}
      </Text>
      <Slider
        label={t('position')}
        value={getShare(positionMs)}
        valueText={time}
        markedRange={
          pointAMs === null
            ? undefined
            : [getShare(pointAMs), getShare(pointBMs ?? pointAMs)]
        }
        style={tw`flex-1`}
        onValueChange={setDraggedValue}
        onSlidingComplete={value =>
          durationMs > 0 && player.seek(value * durationMs)
        }
      />
      <Text {...textProps}>
        {durationMs ? formatTimestamp(durationMs) : '–:––'}
      </Text>
    </View>
  );
}
