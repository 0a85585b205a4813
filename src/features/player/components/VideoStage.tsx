import Maximize from 'lucide-react-native/icons/maximize';
import Minimize from 'lucide-react-native/icons/minimize';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {useStore} from 'zustand';

import {PlaybackView, RoundButton, Text} from '@ui/components';
import {useTheme} from '@ui/theme';

import {usePlayerContext} from '../logic/playerContext';
import {SentenceText} from './SentenceText';
import {TranslationButton} from './TranslationButton';

/** How long a subtitle stays after its Sentence, so that a word can still be tapped. */
const SUBTITLE_HOLD_MS = 2000;

function Subtitle({isFullScreen}: {isFullScreen: boolean}) {
  const {tw} = useTheme();
  const {player, sentences, subtitleOffsetMs} = usePlayerContext();
  const sentence = useStore(
    player.listeningStore,
    state => sentences[state.sentenceIndex],
  );
  const hideAtMs = (sentence?.endMs ?? 0) + subtitleOffsetMs + SUBTITLE_HOLD_MS;
  const isVisible = useStore(
    player.statusStore,
    status => status.positionMs < hideAtMs,
  );
  if (!sentence || !isVisible) {
    return null;
  }
  return (
    <View
      testID="subtitle"
      pointerEvents={isFullScreen ? 'auto' : 'none'}
      style={tw`mx-4 mb-2.5 max-w-170 self-center rounded-tile bg-scrim/75 px-3 py-1.5`}
    >
      {isFullScreen ? (
        <SentenceText isCentered sentence={sentence} variant="studyStrong" />
      ) : (
        <Text
          aria-hidden
          variant="captionStrong"
          numberOfLines={3}
          maxFontSizeMultiplier={1.1}
          style={tw`text-center`}
        >
          {sentence.text}
        </Text>
      )}
    </View>
  );
}

interface Props {
  title: string;
  isFullScreen: boolean;
  showsSubtitle: boolean;
  /** Shown over the picture in full screen. */
  controls: ReactNode;
  /** Omitted while full screen is unavailable. */
  onToggleFullScreen?(): void;
}

/** The picture and what lies on it. It needs the dark theme. */
export function VideoStage({
  title,
  isFullScreen,
  showsSubtitle,
  controls,
  onToggleFullScreen,
}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('player');
  const {player} = usePlayerContext();
  const isPlaying = useStore(player.statusStore, status => status.isPlaying);
  const [areControlsPinned, setAreControlsPinned] = useState(false);
  const showsControls = isFullScreen && (areControlsPinned || !isPlaying);

  function handlePicturePress(): void {
    if (isFullScreen && isPlaying) {
      setAreControlsPinned(!areControlsPinned);
    } else if (isPlaying) {
      player.pause();
    } else {
      player.play();
    }
  }

  return (
    <View
      testID="video-stage"
      style={tw`flex-1 justify-end overflow-hidden bg-scrim`}
    >
      <View aria-hidden style={tw`absolute inset-0`}>
        <PlaybackView session={player.session} />
      </View>
      <Pressable
        role="button"
        aria-hidden={!isFullScreen}
        aria-label={t('toggleControls')}
        style={tw`absolute inset-0`}
        onPress={handlePicturePress}
      />
      {showsSubtitle && <Subtitle isFullScreen={isFullScreen} />}
      {showsControls && <View style={tw`bg-scrim/75 pt-1`}>{controls}</View>}
      <View
        pointerEvents="box-none"
        style={tw.style(
          'absolute inset-x-0 top-0 flex-row items-center justify-end gap-1 p-1',
          showsControls && 'bg-scrim/75',
        )}
      >
        {showsControls && (
          <>
            <Text
              variant="subheading"
              numberOfLines={1}
              style={tw`flex-1 pl-3`}
            >
              {title}
            </Text>
            <TranslationButton />
          </>
        )}
        {onToggleFullScreen && (
          <RoundButton
            icon={isFullScreen ? Minimize : Maximize}
            label={t(isFullScreen ? 'exitFullScreen' : 'fullScreen')}
            style={tw`rounded-full bg-scrim/40`}
            onPress={onToggleFullScreen}
          />
        )}
      </View>
    </View>
  );
}
