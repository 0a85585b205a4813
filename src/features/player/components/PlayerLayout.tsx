import {useIsFocused} from '@react-navigation/native';
import {StatusBar, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';

import {TranscriptionBanner} from '@features/transcription';
import {Screen} from '@ui/components';
import {SnackbarAnchor} from '@ui/overlays';
import {ThemeProvider, useTheme} from '@ui/theme';
import type {Source} from '@core/corpus';
import {useServices, useSetting} from '@core/services';

import {usePlayerContext} from '../logic/playerContext';
import {useFullScreen} from '../logic/useFullScreen';
import {Controls} from './Controls';
import {Dictation} from './Dictation';
import {NoTranscript} from './NoTranscript';
import {PlayerHeader} from './PlayerHeader';
import {PlayerNotice} from './PlayerNotice';
import {Transcript} from './Transcript';
import {TranscriptTranslation} from './TranscriptTranslation';
import {VideoStage} from './VideoStage';

const PICTURE_ASPECT_RATIO = 16 / 9;
/** The picture's largest share of the window's height. Dictation needs room for the keyboard. */
const MAX_PICTURE_SHARE = {transcript: 0.35, dictation: 0.12};
/** In a lower window, dictation leaves the controls' space to the keyboard. */
const MIN_HEIGHT_FOR_DICTATION_CONTROLS = 740;

interface Props {
  source: Source;
  hasFile: boolean;
  onOpenTools(): void;
}

/** The picture keeps its position in the tree in both layouts, so full screen does not reload it. */
export function PlayerLayout({source, hasFile, onOpenTools}: Props) {
  const {tw} = useTheme();
  const {OrientationLock} = useServices().platform;
  const {player, sentences, isTextHidden} = usePlayerContext();
  const {width, height} = useWindowDimensions();
  const {bottom: paddingBottom} = useSafeAreaInsets();
  const showsTranslation = useSetting('showsTranslation');
  const isFocused = useIsFocused();
  const isDictating = useStore(
    player.listeningStore,
    state => state.isDictating,
  );
  const isVideo = source.type === 'video';
  const {isFullScreen, lockedOrientation, toggleFullScreen} = useFullScreen(
    isVideo && !isDictating,
  );
  const pictureHeight = Math.min(
    width / PICTURE_ASPECT_RATIO,
    height * MAX_PICTURE_SHARE[isDictating ? 'dictation' : 'transcript'],
  );
  const orientation = isDictating ? 'portrait' : lockedOrientation;
  const transcript = isDictating ? <Dictation /> : <Transcript />;
  const showsControls =
    !isDictating || height >= MIN_HEIGHT_FOR_DICTATION_CONTROLS;
  const controls = (
    <SnackbarAnchor>
      <PlayerNotice source={source} hasFile={hasFile} />
      {sentences.length > 0 && !isFullScreen && (
        <TranscriptionBanner source={source} />
      )}
      {showsControls && (
        <Controls hasFile={hasFile} onOpenTools={onOpenTools} />
      )}
    </SnackbarAnchor>
  );

  return (
    <Screen
      testID="player-screen"
      backgroundColor={isFullScreen ? 'scrim' : 'background'}
    >
      {orientation && <OrientationLock orientation={orientation} />}
      {isFullScreen ? (
        <StatusBar hidden={isFocused} />
      ) : (
        <PlayerHeader title={source.title} onOpenTools={onOpenTools} />
      )}
      {isVideo && (
        <View
          style={
            isFullScreen
              ? [tw`flex-1`, {paddingBottom}]
              : {height: pictureHeight}
          }
        >
          <ThemeProvider colorScheme="dark">
            <VideoStage
              title={source.title}
              isFullScreen={isFullScreen}
              showsSubtitle={isFullScreen || !(isTextHidden || isDictating)}
              controls={controls}
              onToggleFullScreen={isDictating ? undefined : toggleFullScreen}
            />
          </ThemeProvider>
        </View>
      )}
      {showsTranslation && sentences.length > 0 && (
        <TranscriptTranslation showsStatus={!isFullScreen && !isDictating} />
      )}
      {!isFullScreen && (
        <>
          {sentences.length > 0 ? transcript : <NoTranscript source={source} />}
          <View
            style={[
              showsControls && tw`border-t border-divider bg-surface`,
              {paddingBottom},
            ]}
          >
            {controls}
          </View>
        </>
      )}
    </Screen>
  );
}
