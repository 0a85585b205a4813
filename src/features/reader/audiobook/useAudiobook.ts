import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {showSnackbar} from '@ui/overlays';
import {createAudiobookPlayer, type Cue} from '@core/audio';
import {getAudioFilePath, getSourceCoverPath, type Source} from '@core/corpus';
import {useAccount, useServices} from '@core/services';

import {findCueOnPage, findNextCue} from './pageRules';
import {useListeningPosition} from './useListeningPosition';
import {type PageControls, usePageFollowing} from './usePageFollowing';

export interface AudiobookProps extends PageControls {
  source: Source;
  /** False while the Reader shows a card's Sentence and leaves the position alone. */
  isReading: boolean;
  /** True while a page turn would take away a selection or the context of a popup. */
  isPageInUse: boolean;
}

function usePlayer(source: Source, cues: Cue[]) {
  const {t} = useTranslation('playback');
  const {playback, platform, settings} = useServices();
  const {activityRecorder} = useAccount();
  const [player] = useState(() =>
    createAudiobookPlayer({
      playback,
      cues,
      metadata: {
        title: source.title,
        artist: source.author ?? undefined,
        imageUri: source.cover
          ? platform.files.getUri(getSourceCoverPath(source))
          : undefined,
      },
      getUri: path => platform.files.getUri(getAudioFilePath(source.id, path)),
      getRate: () => settings.store.getState().playbackRate,
      onFinish: () => showSnackbar({message: t('audiobook.finished')}),
      onError: () => showSnackbar({message: t('audiobook.failed')}),
    }),
  );
  useEffect(() => {
    activityRecorder.trackSession(player.session, {
      sourceId: source.id,
      getSeenRange() {
        const {cue} = player.store.getState();
        return cue && [cue.sentenceIndex, cue.sentenceIndex + 1];
      },
    });
  }, [activityRecorder, player, source.id]);
  return player;
}

/** The state and the actions of the control bar. Playback ends with the Reader. */
export function useAudiobook(
  cues: Cue[],
  {source, isReading, isPageInUse, ...page}: AudiobookProps,
) {
  const {t} = useTranslation('playback');
  const {playback} = useServices();
  const navigation = useNavigation();
  const player = usePlayer(source, cues);
  const hasSession = useStore(player.store, ({cue}) => cue !== null);
  const isPlaying = useStore(
    playback.store,
    state => state.session === player.session && state.isPlaying,
  );
  const {isFollowing, moveToNarration} = usePageFollowing(player, page);
  useListeningPosition(player, source, isReading && isFollowing);
  useEffect(() => () => playback.stop(player.session), [playback, player]);

  const isSuspended = (!useIsFocused() || isPageInUse) && hasSession;
  useEffect(() => {
    if (isSuspended) {
      return playback.suspend();
    }
  }, [isSuspended, playback]);

  function playFromPage(): void {
    if (!page.location) {
      return;
    }
    const cue = findCueOnPage(cues, page.location);
    if (cue) {
      return player.playFrom(cue);
    }
    const nextCue = findNextCue(cues, page.location.position);
    showSnackbar({
      message: t('audiobook.noAudioHere'),
      action: nextCue && {
        label: t('audiobook.goToAudio'),
        // The snackbar can outlive the Reader.
        onPress: () => navigation.isFocused() && player.playFrom(nextCue),
      },
    });
  }

  return {
    player,
    hasSession,
    isPlaying,
    isOnOtherPage: hasSession && !isFollowing,
    moveToNarration,
    playFromPage,
    togglePlayback(): void {
      if (isPlaying) {
        playback.pause();
      } else if (hasSession && isFollowing) {
        playback.play();
      } else {
        playFromPage();
      }
    },
  };
}
