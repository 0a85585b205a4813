import {useIsFocused} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';

import {SourceCover} from '@features/sourceFile';
import {RoundButton, SourceTypeIcon, Text, Touchable} from '@ui/components';
import {showSnackbar} from '@ui/overlays';
import {useTheme} from '@ui/theme';
import {formatTimestamp, type MediaPlayer} from '@core/audio';
import {useOpenSource} from '@core/navigation';
import {useServices} from '@core/services';

import {type EpisodePlayer, findEpisodePlayer} from '../logic/episodePlayers';
import {useMediaSourceQuery} from '../logic/queries';
import {PlayButton} from './PlayButton';

function ElapsedTime({player}: {player: MediaPlayer}) {
  const {tw} = useTheme();
  const text = useStore(player.statusStore, ({positionMs, durationMs}) =>
    (durationMs ? [positionMs, durationMs] : [positionMs])
      .map(formatTimestamp)
      .join(' / '),
  );
  return (
    <Text
      variant="caption"
      color="text-secondary"
      numberOfLines={1}
      maxFontSizeMultiplier={1.2}
      style={tw`tabular-nums`}
    >
      {text}
    </Text>
  );
}

function EpisodeBar({sourceId, player}: EpisodePlayer) {
  const {tw} = useTheme();
  const {t} = useTranslation(['player', 'common']);
  const openSource = useOpenSource();
  const {data: source} = useMediaSourceQuery(sourceId);

  const isDeleted = source === null;
  useEffect(() => {
    if (isDeleted) {
      player.close();
    }
  }, [isDeleted, player]);

  // A failure closes the session, and this bar with it.
  useEffect(
    () =>
      player.statusStore.subscribe(({hasFailed}, previous) => {
        if (hasFailed && !previous.hasFailed) {
          showSnackbar({
            message: t('mini.failed'),
            action: {label: t('common:retry'), onPress: player.play},
          });
        }
      }),
    [player, t],
  );

  if (!source) {
    return null;
  }
  return (
    <View
      testID="mini-player"
      style={tw`mb-2 w-full max-w-110 flex-row items-center rounded-md border border-outline bg-accent-soft pr-1`}
    >
      <Touchable
        accessibilityRole="button"
        aria-label={t('mini.open', {title: source.title})}
        style={tw`flex-1 flex-row items-center gap-2.5 p-2`}
        onPress={() => openSource(source.type, {sourceId})}
      >
        <SourceCover
          source={source}
          width={52}
          fallback={<SourceTypeIcon type={source.type} size="large" />}
        />
        <View style={tw`flex-1`}>
          <Text
            variant="subheading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {source.title}
          </Text>
          <ElapsedTime player={player} />
        </View>
      </Touchable>
      <PlayButton player={player} size="small" />
      <RoundButton icon={X} label={t('mini.close')} onPress={player.close} />
    </View>
  );
}

/** The episode that plays on after its Player was left. */
export function MiniPlayer() {
  const {playback} = useServices();
  const isFocused = useIsFocused();
  const episode = useStore(playback.store, state =>
    findEpisodePlayer(state.session),
  );
  return episode && isFocused ? <EpisodeBar {...episode} /> : null;
}
