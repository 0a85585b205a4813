import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Button, Icon, RoundButton, Text, Touchable} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {Cue} from '@core/audio';
import {listCues} from '@core/corpus';
import {useDatabaseQuery} from '@core/query';

import {SpeedButton} from './SpeedButton';
import {type AudiobookProps, useAudiobook} from './useAudiobook';

/** Without the bottom inset. Fixed, because a change would paginate the book again. */
export const AUDIOBOOK_BAR_HEIGHT = 76;

interface PageActionProps {
  label: string;
  onPress(): void;
}

function PageAction({label, ...props}: PageActionProps) {
  const {tw} = useTheme();
  return (
    <Touchable
      style={tw`h-12 flex-1 justify-center rounded-full bg-accent-soft px-3`}
      {...props}
    >
      <Text
        variant="captionStrong"
        color="primary"
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        style={tw`text-center`}
      >
        {label}
      </Text>
    </Touchable>
  );
}

function Controls({cues, ...props}: AudiobookProps & {cues: Cue[]}) {
  const {tw} = useTheme();
  const {t} = useTranslation('playback');
  const {player, hasSession, isPlaying, isOnOtherPage, ...actions} =
    useAudiobook(cues, props);

  return (
    <>
      {isOnOtherPage ? (
        <PageAction
          label={t('audiobook.returnToNarration')}
          onPress={actions.moveToNarration}
        />
      ) : (
        <>
          <RoundButton
            icon={RotateCcw}
            tone="neutral"
            label={t('replaySentence')}
            disabled={!hasSession}
            onPress={() => player.skipSentences(0)}
          />
          <RoundButton
            isFilled
            icon={SkipBack}
            label={t('previousSentence')}
            disabled={!hasSession}
            onPress={() => player.skipSentences(-1)}
          />
        </>
      )}
      <Touchable
        accessibilityRole="button"
        aria-label={t(isPlaying ? 'pause' : 'play')}
        disabled={!props.location}
        style={tw`size-15 items-center justify-center rounded-full bg-primary`}
        onPress={actions.togglePlayback}
      >
        <Icon
          isFilled
          icon={isPlaying ? Pause : Play}
          size={24}
          color="on-primary"
        />
      </Touchable>
      {isOnOtherPage ? (
        <PageAction
          label={t('audiobook.playFromPage')}
          onPress={actions.playFromPage}
        />
      ) : (
        <>
          <RoundButton
            isFilled
            icon={SkipForward}
            label={t('nextSentence')}
            disabled={!hasSession}
            onPress={() => player.skipSentences(1)}
          />
          <SpeedButton />
        </>
      )}
    </>
  );
}

export function AudiobookBar(props: AudiobookProps) {
  const {tw} = useTheme();
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const sourceId = props.source.id;
  const cuesQuery = useDatabaseQuery({
    queryKey: ['reader', 'cues', sourceId],
    // The timings of a readable book never change.
    tables: [],
    read: database => listCues(database, sourceId),
  });

  return (
    <View
      testID="audiobook-bar"
      style={[
        tw`items-center border-t border-divider bg-surface`,
        {
          height: AUDIOBOOK_BAR_HEIGHT + insets.bottom,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <View
        style={tw`w-full max-w-110 flex-1 flex-row items-center justify-between gap-2 px-4`}
      >
        {cuesQuery.data && <Controls cues={cuesQuery.data} {...props} />}
        {cuesQuery.isLoadingError && (
          <Button
            variant="text"
            label={t('retry')}
            style={tw`flex-1`}
            onPress={() => cuesQuery.refetch()}
          />
        )}
      </View>
    </View>
  );
}
