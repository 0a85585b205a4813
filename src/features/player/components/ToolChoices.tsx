import Flag from 'lucide-react-native/icons/flag';
import FlagTriangleLeft from 'lucide-react-native/icons/flag-triangle-left';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {useStore} from 'zustand';

import {Icon, type IconComponent, Text, Touchable} from '@ui/components';
import {TONES, useTheme} from '@ui/theme';
import {
  formatRate,
  formatTimestamp,
  type MediaPlayer,
  PLAYBACK_RATES,
} from '@core/audio';
import {usePlaybackRate} from '@core/services';

const LOOP_COUNTS = [1, 2, 3, 5, Infinity];
/** Of a choice with its gap and its share of the sheet's margins. Below it, the choices form rows of three. */
const MIN_WINDOW_WIDTH_PER_CHOICE = 59;

function ToolSection({title, children}: PropsWithChildren<{title: string}>) {
  const {tw} = useTheme();
  return (
    <View style={tw`gap-1.5`}>
      <Text role="heading" variant="label">
        {title}
      </Text>
      <View style={tw`flex-row flex-wrap gap-1.5`}>{children}</View>
    </View>
  );
}

interface ChoicesProps {
  title: string;
  values: number[];
  selectedValue: number;
  getLabel(value: number): string;
  onSelect(value: number): void;
}

function Choices({
  title,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: ChoicesProps) {
  const {tw} = useTheme();
  const {width} = useWindowDimensions();
  const fitsOneRow = width / values.length >= MIN_WINDOW_WIDTH_PER_CHOICE;
  return (
    <ToolSection title={title}>
      {values.map(value => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === selectedValue}
          style={tw.style(
            'min-h-12 grow items-center justify-center rounded-full border',
            value === selectedValue ? 'border-text bg-text' : 'border-outline',
            fitsOneRow ? 'basis-0' : 'basis-1/4',
          )}
          onPress={() => onSelect(value)}
        >
          <Text
            variant="captionStrong"
            color={value === selectedValue ? 'background' : 'text'}
            maxFontSizeMultiplier={1.1}
          >
            {getLabel(value)}
          </Text>
        </Touchable>
      ))}
    </ToolSection>
  );
}

export function LoopChoices({player}: {player: MediaPlayer}) {
  const {t} = useTranslation('player', {keyPrefix: 'loop'});
  const selectedCount = useStore(
    player.listeningStore,
    state => state.loopCount,
  );
  function getLabel(loopCount: number): string {
    if (loopCount === Infinity) {
      return '∞';
    }
    return loopCount === 1 ? t('off') : t('times', {loopCount});
  }
  return (
    <Choices
      title={t('title')}
      values={LOOP_COUNTS}
      selectedValue={selectedCount}
      getLabel={getLabel}
      onSelect={loopCount => player.setModes({loopCount})}
    />
  );
}

export function SpeedChoices() {
  const {t} = useTranslation('playback');
  const {rate, selectRate} = usePlaybackRate();
  return (
    <Choices
      title={t('speed')}
      values={PLAYBACK_RATES}
      selectedValue={rate}
      getLabel={formatRate}
      onSelect={selectRate}
    />
  );
}

interface RepeatActionProps {
  label: string;
  icon?: IconComponent;
  isActive?: boolean;
  disabled?: boolean;
  onPress(): void;
}

function RepeatAction({label, icon, isActive, ...props}: RepeatActionProps) {
  const {tw} = useTheme();
  const {background, foreground} = TONES[isActive ? 'yellow' : 'neutral'];
  return (
    <Touchable
      {...props}
      style={tw.style(
        `min-h-12 flex-row items-center justify-center gap-1.5 rounded-full bg-${background}`,
        icon ? 'flex-1' : 'px-4',
      )}
    >
      {icon && (
        <Icon icon={icon} size={16} color={foreground} isFilled={isActive} />
      )}
      <Text variant="label" color={foreground} maxFontSizeMultiplier={1.1}>
        {label}
      </Text>
    </Touchable>
  );
}

export function RepeatPoints({player}: {player: MediaPlayer}) {
  const {t} = useTranslation('player', {keyPrefix: 'repeat'});
  const {pointAMs, pointBMs} = useStore(player.listeningStore);
  return (
    <ToolSection title={t('title')}>
      <RepeatAction
        icon={Flag}
        isActive={pointAMs !== null}
        label={pointAMs === null ? t('setA') : `A ${formatTimestamp(pointAMs)}`}
        onPress={player.setPointA}
      />
      <RepeatAction
        icon={FlagTriangleLeft}
        isActive={pointBMs !== null}
        label={pointBMs === null ? t('setB') : `B ${formatTimestamp(pointBMs)}`}
        onPress={player.setPointB}
      />
      <RepeatAction
        label={t('clear')}
        disabled={pointAMs === null}
        onPress={player.clearRepeat}
      />
    </ToolSection>
  );
}
