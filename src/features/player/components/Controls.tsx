import FastForward from 'lucide-react-native/icons/fast-forward';
import Repeat1 from 'lucide-react-native/icons/repeat-1';
import Rewind from 'lucide-react-native/icons/rewind';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';

import {RoundButton, RoundTextButton} from '@ui/components';
import {useTheme} from '@ui/theme';
import {formatRate, type MediaPlayer, SKIP_DURATION_MS} from '@core/audio';
import {useSetting} from '@core/services';

import {usePlayerContext} from '../logic/playerContext';
import {PlayButton} from './PlayButton';
import {SeekBar} from './SeekBar';

function LoopButton({
  player,
  disabled,
}: {
  player: MediaPlayer;
  disabled: boolean;
}) {
  const {t} = useTranslation('player');
  const loopCount = useStore(player.listeningStore, state => state.loopCount);
  const passNumber = useStore(player.listeningStore, state =>
    Math.min(state.passNumber, state.loopCount),
  );
  const isLooping = loopCount > 1;
  const props = {
    label: t('loop.title'),
    'aria-selected': isLooping,
    tone: isLooping ? 'accent' : 'neutral',
    disabled,
    onPress: () => player.setModes({loopCount: isLooping ? 1 : Infinity}),
  } as const;
  return isLooping && Number.isFinite(loopCount) ? (
    <RoundTextButton {...props} text={`${passNumber}/${loopCount}`} />
  ) : (
    <RoundButton {...props} icon={Repeat1} />
  );
}

/** Each press takes the next step: set A, set B, clear. */
function RepeatButton({player}: {player: MediaPlayer}) {
  const {t} = useTranslation('player');
  const hasPointA = useStore(
    player.listeningStore,
    state => state.pointAMs !== null,
  );
  const hasPointB = useStore(
    player.listeningStore,
    state => state.pointBMs !== null,
  );
  if (hasPointB) {
    return (
      <RoundTextButton
        text="A-B"
        tone="yellow"
        label={t('repeat.stop')}
        onPress={player.clearRepeat}
      />
    );
  }
  return hasPointA ? (
    <RoundTextButton
      text="A-…"
      tone="yellow"
      label={t('repeat.setB')}
      onPress={player.setPointB}
    />
  ) : (
    <RoundTextButton
      text="A-B"
      label={t('repeat.setA')}
      onPress={player.setPointA}
    />
  );
}

interface Props {
  hasFile: boolean;
  onOpenTools(): void;
}

export function Controls({hasFile, onOpenTools}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation(['playback', 'player']);
  const {player, sentences} = usePlayerContext();
  const isOpen = useStore(player.statusStore, status => status.isOpen);
  const rate = useSetting('playbackRate');
  const hasTranscript = sentences.length > 0;
  const seconds = SKIP_DURATION_MS / 1000;

  return (
    <View testID="player-controls" style={tw`px-2.5 pb-2`}>
      <SeekBar player={player} />
      <View
        style={tw`w-full max-w-110 flex-row items-center justify-between self-center`}
      >
        <LoopButton player={player} disabled={!hasTranscript} />
        <RoundButton
          isFilled
          icon={hasTranscript ? SkipBack : Rewind}
          label={
            hasTranscript
              ? t('previousSentence')
              : t('player:skipBack', {seconds})
          }
          onPress={() => player.skip(-1)}
        />
        <PlayButton
          player={player}
          size="large"
          disabled={!hasFile && !isOpen}
        />
        <RoundButton
          isFilled
          icon={hasTranscript ? SkipForward : FastForward}
          label={
            hasTranscript
              ? t('nextSentence')
              : t('player:skipForward', {seconds})
          }
          onPress={() => player.skip(1)}
        />
        <RepeatButton player={player} />
        <RoundTextButton
          testID="speed-button"
          text={formatRate(rate)}
          label={t('currentSpeed', {rate})}
          onPress={onOpenTools}
        />
      </View>
    </View>
  );
}
